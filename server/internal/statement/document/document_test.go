package document_test

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"beres/server/internal/statement/document"
)

func loadSample(name string) []byte {
	return lo.Must(os.ReadFile("../testdata/samples/" + name))
}

func buildArchive(name string, size int) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	lo.Must(lo.Must(archive.Create(name)).Write(make([]byte, size)))
	lo.Must0(archive.Close())
	return buffer.Bytes()
}

func buildPDF(pageCount, lineCount int) []byte {
	stream := "BT /F 1 Tf 1 TL 0 9000 Td " + strings.Repeat("(one two six) ' (ten nine) ' ", lineCount/2) + "ET"
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count %d/Kids[%s]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Courier>>>>>>>> endobj
4 0 obj <</Length %d>> stream
%s
endstream endobj
trailer <</Root 1 0 R>>`, pageCount, strings.Repeat("3 0 R ", pageCount), len(stream), stream)
}

func TestFilesPastALimitAreTooLarge(t *testing.T) {
	for quantity, content := range map[string][]byte{
		"file size":       make([]byte, document.MaxFileBytes+1),
		"row count":       bytes.Repeat([]byte("a\n"), 300_001),
		"column count":    bytes.Repeat([]byte("a,"), 300),
		"line length":     bytes.Repeat([]byte("a"), 100_000),
		"cell count":      bytes.Repeat([]byte(",,,,,,,,,\n"), 500_000),
		"unzipped size":   buildArchive("xl/worksheets/sheet1.xml", 65<<20),
		"workbook part":   buildArchive("xl/styles.xml", 5<<20),
		"page count":      buildPDF(201, 2),
		"character count": buildPDF(1, 8000),
	} {
		_, err := document.Decode(t.Context(), content, "")
		require.ErrorContains(t, err, "too_large", quantity)
		require.ErrorContains(t, err, quantity)
	}
}

func TestOtherFilesAreUnsupported(t *testing.T) {
	for name, content := range map[string][]byte{
		"image":              []byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x01"),
		"web page":           []byte("<html><table><tr><td>1</td></tr></table>"),
		"other archive":      buildArchive("word/document.xml", 10),
		"truncated workbook": loadSample("mandiri-livin.xlsx")[:5000],
		"truncated PDF":      loadSample("jago.pdf")[:100],
	} {
		_, err := document.Decode(t.Context(), content, "")
		require.ErrorContains(t, err, "unsupported_format", name)
	}
}

func TestEncryptedFilesNeedTheirPassword(t *testing.T) {
	for _, name := range []string{"mandiri-livin-password.xlsx", "mandiri-livin-password.pdf"} {
		for password, expected := range map[string]string{"": "password_required", "01011990": "wrong_password"} {
			_, err := document.Decode(t.Context(), loadSample(name), password)
			require.ErrorContains(t, err, expected, name)
		}
	}
}

func TestPDFEngineIsUsableAfterTimeouts(t *testing.T) {
	document.WarmUpPDFEngine()
	for range 3 {
		ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
		_, err := document.Decode(ctx, buildPDF(200, 3000), "")
		cancel()
		require.ErrorContains(t, err, "decoding time")
	}
	_, err := document.Decode(t.Context(), loadSample("seabank.pdf"), "")
	require.NoError(t, err)
}

func TestNumericCellWithThreeDecimalsIsNotThousands(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetCol("Sheet1", "A1", &[]any{25000, 12.345}))
	require.NoError(t, workbook.SetSheetCol("Sheet1", "B1", &[]any{"25.000", "12.345"}))

	actual, err := document.Decode(t.Context(), lo.Must(workbook.WriteToBuffer()).Bytes(), "")

	require.NoError(t, err)
	assert.Equal(t, []string{"12.3450", "12.345"}, actual.Sheets[0].Rows[1])
}
