package token

import (
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"beres/server/internal/parser/lexicon"
)

const (
	zeroWidthJoiner      = '\u200d'
	estimatedTokenLength = 4
)

// Tokenize splits text into normalized tokens. Invalid UTF-8 and control characters count as spaces.
func Tokenize(text string) List {
	return TokenizeInto(make(List, 0, len(text)/estimatedTokenLength+2), text)
}

// TokenizeInto is Tokenize with the storage of buffer.
func TokenizeInto(buffer List, text string) List {
	if !utf8.ValidString(text) {
		text = strings.ToValidUTF8(text, " ")
	}
	tokens := buffer[:0]
	var separator byte
	for text != "" {
		first, size := utf8.DecodeRuneInString(text)
		switch {
		case first == ' ', first != '\n' && (unicode.IsSpace(first) || !unicode.IsGraphic(first)):
			separator = ' '
		case first == '-' && separator == 0 && tokens.At(len(tokens)-1).Kind == Word && startsWith(text[size:], unicode.IsLetter):
			separator = '-'
		default:
			next := readToken(text)
			next.Separator = separator
			if next.node.CanReach(lexicon.GivenName) && isNameInSentence(tokens.At(len(tokens)-1), &next) {
				next.node, next.wordID = nil, 0
			}
			tokens = append(tokens, next)
			separator, size = 0, len(next.Text)
			if strings.HasPrefix(text[size:], ".") && (tokens.Is(len(tokens)-1, lexicon.Abbreviation) || endsWithInitial(tokens, text[size+1:])) {
				size++
				tokens[len(tokens)-1].Text = text[:size]
			}
		}
		text = text[size:]
	}
	return tokens
}

// isNameInSentence reports whether word is capitalized without starting a sentence, or is possessive: "call Dan", "dan's".
func isNameInSentence(previous, word *Token) bool {
	return word.IsTitleCase() && previous.Kind == Word && !previous.IsCapitalized() || word.IsPossessive()
}

// endsWithInitial reports whether the last token is one of several dotted letters: "C. F. O.". rest follows its period.
func endsWithInitial(tokens List, rest string) bool {
	isInitial := func(text string) bool { return len(text) > 1 && isASCIILetter(text[0]) && text[1] == '.' }
	last := tokens.At(len(tokens) - 1)
	return last.Kind == Word && len(last.Text) == 1 && (isInitial(tokens.At(len(tokens)-2).Text) || isInitial(strings.TrimPrefix(rest, " ")))
}

func readToken(text string) Token {
	first, size := utf8.DecodeRuneInString(text)
	kind := Punctuation
	switch {
	case first == '\n':
		kind = LineBreak
	case unicode.IsLetter(first):
		return readWord(text)
	case isEmoji(first), startsWith(text[size:], isEmojiModifier):
		kind, size = Emoji, size+measureRun(text[size:], isEmoji, "")
	case isDigit(first):
		return readNumber(text)
	}
	return newToken(kind, text[:size], lexicon.Lookup(text[:size]))
}

func readNumber(text string) Token {
	text = text[:measureRun(text, isDigit, ".,:/")]
	number := newToken(Number, text, lexicon.Lookup(text))
	number.Value = -1
	if !strings.ContainsAny(text, ".,:/") { // ParseInt would allocate an error.
		if value, err := strconv.ParseInt(text, 10, 32); err == nil {
			number.Value = value
		}
	}
	return number
}

// readWord keeps digits inside a code ("A3") and dots inside an address, but splits "jam9" and "Rp5.000".
func readWord(text string) Token {
	const maxGradeLength = 2
	size := 0
	for size < len(text) && isASCIILetter(text[size]) {
		size++
	}
	if size < len(text) && text[size] != ' ' { // Most words end here and need no decoding.
		size = measureRun(text, isLetter, "'’")
	}
	if strings.HasPrefix(text[size-1:], "s' ") {
		size++ // A plural possessive: "parents' evening".
	}
	word, rest := lexicon.Normalize(text[:size]), text[size:]
	switch {
	case size <= maxGradeLength && strings.HasPrefix(rest, "+") && text[size-1] <= 'Z' && !startsWith(rest[1:], isAlphanumeric):
		size++ // "O+"
	case strings.HasPrefix(rest, "://"):
		size = measureRun(text, func(r rune) bool { return unicode.IsGraphic(r) && !unicode.IsSpace(r) }, "")
	case startsWith(rest, isDigit) && !word.Node.CanReach(lexicon.NumberPrefix) && !startsWithAmount(rest), continuesAddress(rest):
		size = measureRun(text, isAlphanumeric, ".@_'’")
	default:
		return newToken(Word, text[:size], word)
	}
	return newToken(Word, text[:size], lexicon.Normalize(text[:size]))
}

func newToken(kind Kind, text string, word lexicon.Word) Token {
	return Token{Kind: kind, Text: text, Normal: word.Normal, wordID: word.ID, node: word.Node}
}

// startsWithAmount recognizes the "45rb" of "makan45rb". "k" is left out, because "4k" ends many codes.
func startsWithAmount(text string) bool {
	text = text[measureRun(text, isDigit, ".,"):]
	size := measureRun(text, isLetter, "")
	return size > 1 && lexicon.Normalize(text[:size]).Node.CanReach(lexicon.Scale)
}

// continuesAddress separates ".pdf" and "@mail" from a sentence typed without a space: ".besok".
func continuesAddress(text string) bool {
	const maxExtensionLength = 3
	if text == "" || !strings.ContainsRune(".@_", rune(text[0])) || !startsWith(text[1:], unicode.IsLower) {
		return false
	}
	word := text[1 : 1+measureRun(text[1:], isLetter, "@")]
	return text[0] != '.' || len(word) <= maxExtensionLength || lexicon.Normalize(word).Node == nil
}

// measureRun returns the byte length of the leading members of text. A joiner between two members is included.
func measureRun(text string, isMember func(rune) bool, joiners string) int {
	for offset, current := range text {
		if isMember(current) {
			continue
		}
		if !strings.ContainsRune(joiners, current) || !startsWith(text[offset+utf8.RuneLen(current):], isMember) {
			return offset
		}
	}
	return len(text)
}

func startsWith(text string, predicate func(rune) bool) bool {
	first, size := utf8.DecodeRuneInString(text)
	return size > 0 && predicate(first)
}

func isDigit(r rune) bool {
	return '0' <= r && r <= '9'
}

func isASCIILetter(b byte) bool {
	return 'a' <= b && b <= 'z' || 'A' <= b && b <= 'Z'
}

func isLetter(r rune) bool {
	return unicode.IsLetter(r) || r > unicode.MaxLatin1 && unicode.IsMark(r)
}

func isAlphanumeric(r rune) bool {
	return isLetter(r) || isDigit(r)
}

func isEmoji(r rune) bool {
	return r > unicode.MaxLatin1 && (unicode.In(r, unicode.So, unicode.Sk) || r == zeroWidthJoiner || isEmojiModifier(r))
}

func isEmojiModifier(r rune) bool {
	return r > unicode.MaxLatin1 && unicode.In(r, unicode.Variation_Selector, unicode.Me)
}
