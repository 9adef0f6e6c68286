package token

import (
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
		kind, size = Number, measureRun(text, isDigit, ".,:/")
	}
	return newToken(kind, text[:size], lexicon.Lookup(text[:size]))
}

// readWord keeps digits inside a code ("A3") and dots inside an address, but splits "jam9" and "Rp5.000".
func readWord(text string) Token {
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
	case strings.HasPrefix(rest, "://"):
		size = measureRun(text, func(r rune) bool { return unicode.IsGraphic(r) && !unicode.IsSpace(r) }, "")
	case startsWith(rest, isDigit) && !word.Node.CanReach(lexicon.NumberPrefix), continuesAddress(rest):
		size = measureRun(text, func(r rune) bool { return isLetter(r) || isDigit(r) }, ".@_'’")
	default:
		return newToken(Word, text[:size], word)
	}
	return newToken(Word, text[:size], lexicon.Normalize(text[:size]))
}

func newToken(kind Kind, text string, word lexicon.Word) Token {
	return Token{Kind: kind, Text: text, Normal: word.Normal, wordID: word.ID, node: word.Node}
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

func isEmoji(r rune) bool {
	return r > unicode.MaxLatin1 && (unicode.In(r, unicode.So, unicode.Sk) || r == zeroWidthJoiner || isEmojiModifier(r))
}

func isEmojiModifier(r rune) bool {
	return r > unicode.MaxLatin1 && unicode.In(r, unicode.Variation_Selector, unicode.Me)
}
