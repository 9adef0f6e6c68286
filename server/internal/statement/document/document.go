// Package document decodes CSV and XLSX files into grids of text, and PDF files into positioned words.
package document

import (
	"bytes"
	"context"
	"errors"
	"strings"
	"time"
	"unicode"

	"cloud.google.com/go/civil"
	"golang.org/x/text/unicode/norm"

	"beres/server/internal/domain"
)

// The limits of a statement file.
const (
	MaxFileBytes   = 10 << 20
	MaxColumnCount = 256
)

const (
	maxRowCount   = 300_000
	maxCellCount  = 2_500_000
	decodeTimeout = 25 * time.Second
	// A PDF's signature can follow up to this many bytes of other data.
	pdfSignatureWindow = 1024
)

var (
	pdfSignature = []byte("%PDF-")
	zipSignature = []byte("PK\x03\x04")
	// Both binary XLS and encrypted XLSX are compound files.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1")
)

// Document is the text of a file. It has Sheets or Pages.
type Document struct {
	Format domain.StatementFormat
	Sheets []Sheet
	Pages  [][]Word
	// Uses1904Dates is true for a workbook whose serial dates count from 1904.
	Uses1904Dates bool
}

// Sheet is a CSV file or a worksheet. Its rows are not empty and do not end in an empty cell.
type Sheet struct {
	Name string
	Rows [][]string
}

// Word is a run of characters on a PDF page, in points.
type Word struct {
	Text        string
	Left, Right float64
	// Y is the vertical centre. It grows down the page.
	Y, Height float64
	// SpaceWidth is the width of the space character after the word, or 0 if the file has none.
	SpaceWidth float64
}

// GetSerialEpoch returns the date of serial number 0.
func (d Document) GetSerialEpoch() civil.Date {
	if d.Uses1904Dates {
		return civil.Date{Year: 1904, Month: time.January, Day: 1}
	}
	return civil.Date{Year: 1899, Month: time.December, Day: 30}
}

// DetectFormat returns the format that content's signature names. Any other file is tried as CSV.
func DetectFormat(content []byte) domain.StatementFormat {
	switch {
	case bytes.HasPrefix(content, zipSignature), bytes.HasPrefix(content, compoundFileSignature):
		return domain.StatementFormatXlsx
	case bytes.Contains(content[:min(len(content), pdfSignatureWindow)], pdfSignature):
		return domain.StatementFormatPdf
	default:
		return domain.StatementFormatCsv
	}
}

// Decode returns the text of content. password is "" if the user gave none.
func Decode(ctx context.Context, content []byte, password string) (document Document, err error) {
	if len(content) > MaxFileBytes {
		return Document{}, newLimitError("file size in bytes", MaxFileBytes)
	}
	defer func() {
		// The format libraries index into untrusted data. The panic's value can quote the file.
		if recover() != nil {
			err = newFormatError("the file is malformed")
		}
	}()
	switch DetectFormat(content) {
	case domain.StatementFormatXlsx:
		document, err = decodeWorkbook(ctx, content, password)
	case domain.StatementFormatPdf:
		document, err = decodePDF(ctx, content, password)
	case domain.StatementFormatCsv:
		document, err = decodeCSV(content)
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return Document{}, newLimitError("decoding time in seconds", int(decodeTimeout.Seconds()))
	}
	return document, err
}

func newLimitError(quantity string, limit int) error {
	return domain.Errorf(domain.ErrorCodeTooLarge, "%s exceeds the limit of %d", quantity, limit)
}

func newFormatError(reason string) error {
	return domain.Errorf(domain.ErrorCodeUnsupportedFormat, "expected CSV, XLSX or PDF: %s", reason)
}

func newPasswordError(password string) error {
	if password == "" {
		return domain.Errorf(domain.ErrorCodePasswordRequired, "the file is encrypted and password is empty")
	}
	return domain.Errorf(domain.ErrorCodeWrongPassword, "password does not decrypt the file")
}

// normalizeText composes accents, and collapses white space and control characters.
func normalizeText(text string) string {
	isBlank := func(char rune) bool {
		return unicode.IsSpace(char) || unicode.IsControl(char) || char == '\u200b' || char == '\ufeff'
	}
	return norm.NFC.String(strings.Join(strings.FieldsFunc(text, isBlank), " "))
}
