package document

import (
	"math"
	"slices"
	"unicode"
	"unicode/utf16"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
	"golang.org/x/text/unicode/norm"
)

const (
	// PDFium reports a hyphen at the end of a line as this control character.
	lineEndHyphen = '\x02'
	// In line heights: the widest gap between the letters of a word, by how much one of its gaps can
	// exceed the one before, and how far a letter can be off the word's line.
	maxLetterSpacing = 0.17
	maxSpacingChange = 0.11
	maxLetterOffset  = 0.25
	// Text further than this many quarter turns from an axis is a watermark.
	maxSkew = 0.05
	// skewedTurn stands for such text, after the four quarter turns.
	skewedTurn = 4
)

// wordCollector joins the characters of one page into words, per writing direction.
type wordCollector struct {
	instance    pdfium.Pdfium
	textPage    references.FPDF_TEXTPAGE
	wordsByTurn [skewedTurn + 1][]Word
	// The word in progress, its UTF-16 code units and its rotation in quarter turns.
	word  Word
	units []uint16
	turn  int
	// maxGap is the widest gap before the next letter of word, in points.
	maxGap float64
}

// readPageWords returns the words in the page's main writing direction, turned upright.
func readPageWords(instance pdfium.Pdfium, page requests.Page) ([]Word, error) {
	loaded, err := instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return nil, err
	}
	characters, err := instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: loaded.TextPage})
	if err != nil {
		return nil, err
	}
	if characters.Count > maxPageCharacterCount {
		return nil, newLimitError("character count of a page", maxPageCharacterCount)
	}
	collector := wordCollector{instance: instance, textPage: loaded.TextPage}
	for index := range characters.Count {
		if err := collector.addCharacter(index); err != nil {
			return nil, err
		}
	}
	collector.finishWord()
	_, err = instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return slices.MaxFunc(collector.wordsByTurn[:skewedTurn], func(a, b []Word) int { return len(a) - len(b) }), err
}

func (c *wordCollector) addCharacter(index int) error {
	code, err := c.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: c.textPage, Index: index})
	if err != nil {
		return err
	}
	box, err := c.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: c.textPage, Index: index})
	if err != nil {
		return err
	}
	char, bounds := rune(code.Unicode), rotateUpright(box.Rect, c.turn)
	if unicode.IsSpace(char) {
		// A space without width is PDFium's guess, which on some pages follows every letter.
		if width := bounds.Right - bounds.Left; width > 0 {
			c.word.SpaceWidth = min(width, c.word.Height)
			c.finishWord()
		}
		return nil
	}
	if c.isAdjacent(bounds) {
		c.maxGap = max(bounds.Left-c.word.Right, 0) + maxSpacingChange*c.word.Height
	} else {
		c.finishWord()
		if c.turn, err = c.getTurn(index); err != nil {
			return err
		}
		bounds = rotateUpright(box.Rect, c.turn)
		c.word, c.maxGap = bounds, maxLetterSpacing*bounds.Height
	}
	if char == lineEndHyphen {
		char = '-'
	}
	c.units = utf16.AppendRune(c.units, char)
	if utf16.IsSurrogate(char) {
		c.units[len(c.units)-1] = uint16(char)
	}
	c.word.Right = max(c.word.Right, bounds.Right)
	return nil
}

// isAdjacent allows an overlap because the letters of a ligature share one box.
func (c *wordCollector) isAdjacent(bounds Word) bool {
	tolerance := maxLetterOffset * c.word.Height
	return len(c.units) > 0 && math.Abs(bounds.Y-c.word.Y) <= tolerance &&
		bounds.Left <= c.word.Right+c.maxGap && bounds.Right >= c.word.Right-tolerance
}

func (c *wordCollector) finishWord() {
	c.word.Text = normalizeText(norm.NFKC.String(string(utf16.Decode(c.units))))
	if c.word.Text != "" && c.word.Height > 0 {
		c.wordsByTurn[c.turn] = append(c.wordsByTurn[c.turn], c.word)
	}
	c.word, c.units = Word{}, c.units[:0]
}

func (c *wordCollector) getTurn(index int) (int, error) {
	response, err := c.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: c.textPage, Index: index})
	if err != nil {
		return 0, err
	}
	turns := math.Atan2(float64(response.Matrix.B), float64(response.Matrix.A)) / (math.Pi / 2)
	if math.Abs(turns-math.Round(turns)) <= maxSkew {
		return (int(math.Round(turns)) + 4) % 4, nil
	}
	return skewedTurn, nil
}

// rotateUpright returns the bounds of box after turn clockwise quarter turns about the origin.
func rotateUpright(box structs.FPDF_FS_RECTF, turn int) Word {
	left, top, right, bottom := float64(box.Left), float64(box.Top), float64(box.Right), float64(box.Bottom)
	for range turn {
		left, top, right, bottom = bottom, -left, top, -right
	}
	return Word{Left: left, Right: right, Y: -(top + bottom) / 2, Height: math.Abs(top - bottom)}
}
