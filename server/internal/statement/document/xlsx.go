package document

import (
	"archive/zip"
	"bytes"
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/richardlehane/mscfb"
	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"beres/server/internal/domain"
)

const (
	maxUnzippedBytes      = 64 << 20
	maxSheetCount         = 100
	maxSharedStringsBytes = 12 << 20
	maxMetadataBytes      = 4 << 20
)

var (
	threeDecimalsPattern = regexp.MustCompile(`^-?\d{1,3}\.\d{3}$`)
	rawNumberPattern     = regexp.MustCompile(`^-?[1-9]\d{3,}(\.\d+)?$`)
)

func decodeWorkbook(ctx context.Context, content []byte, password string) (Document, error) {
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()
	workbook, err := openWorkbook(content, password)
	if err != nil {
		return Document{}, err
	}
	defer workbook.Close() //nolint:errcheck // It only removes temporary files, and there are none.
	names := workbook.GetSheetList()
	properties, err := workbook.GetWorkbookProps()
	if err != nil || len(names) == 0 {
		return Document{}, newFormatError("the archive holds no workbook")
	}
	if len(names) > maxSheetCount {
		return Document{}, newLimitError("sheet count", maxSheetCount)
	}
	var grid gridBuilder
	for _, name := range names {
		if isVisible, err := workbook.GetSheetVisible(name); err == nil && !isVisible {
			continue
		}
		if err := readSheet(ctx, workbook, name, &grid); err != nil {
			return Document{}, err
		}
	}
	for _, sheet := range grid.sheets {
		padThreeDecimals(sheet.Rows)
	}
	return Document{Format: domain.StatementFormatXlsx, Sheets: grid.sheets, Uses1904Dates: lo.FromPtr(properties.Date1904)}, nil
}

func openWorkbook(content []byte, password string) (*excelize.File, error) {
	var err error
	if bytes.HasPrefix(content, compoundFileSignature) {
		if content, err = decryptWorkbook(content, password); err != nil {
			return nil, err
		}
	}
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	// With equal limits excelize writes no part to a temporary file.
	options := excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return nil, newFormatError("the workbook is malformed")
	}
	return workbook, nil
}

func decryptWorkbook(content []byte, password string) ([]byte, error) {
	container, err := mscfb.New(bytes.NewReader(content))
	if err != nil || !slices.ContainsFunc(container.File, func(stream *mscfb.File) bool { return stream.Name == "EncryptedPackage" }) {
		return nil, newFormatError("the file is in a binary Office format such as XLS")
	}
	archive, err := excelize.Decrypt(content, &excelize.Options{Password: password})
	if err != nil || !bytes.HasPrefix(archive, zipSignature) {
		return nil, newPasswordError(password)
	}
	return archive, nil
}

// checkUnzippedSize can trust the declared sizes: archive/zip fails a part that exceeds its own.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newFormatError("the archive is malformed")
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return newLimitError("unzipped size in bytes", maxUnzippedBytes)
		}
		if limit := getPartLimit(part.Name); part.UncompressedSize64 > uint64(limit) {
			return newLimitError("unzipped size of a workbook part in bytes", limit)
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

// getPartLimit is lower for the XML parts that excelize unmarshals whole, at many times their size.
func getPartLimit(name string) int {
	switch name = strings.ToLower(name); {
	case strings.Contains(name, "worksheets"), strings.Contains(name, "media"):
		return maxUnzippedBytes
	case strings.Contains(name, "sharedstrings"):
		return maxSharedStringsBytes
	default:
		return maxMetadataBytes
	}
}

func readSheet(ctx context.Context, workbook *excelize.File, name string, grid *gridBuilder) error {
	rows, err := workbook.Rows(name)
	if err != nil {
		return newFormatError("a worksheet is missing")
	}
	grid.addSheet(name)
	for rows.Next() {
		cells, err := rows.Columns()
		if err != nil {
			return newFormatError("a worksheet row is malformed")
		}
		if err := cmp.Or(ctx.Err(), grid.addRow(cells)); err != nil {
			return err
		}
	}
	if rows.Close() != nil {
		return newFormatError("a worksheet is malformed")
	}
	return nil
}

// padThreeDecimals rewrites 12.345 as 12.3450 in columns of numeric cells, so that it does not parse
// as the text for twelve thousand. The row iterator does not expose cell types.
func padThreeDecimals(rows [][]string) {
	var numericVotes [MaxColumnCount]int
	for _, row := range rows {
		for index, text := range row {
			if rawNumberPattern.MatchString(text) {
				numericVotes[index]++
			} else if threeDecimalsPattern.MatchString(text) {
				numericVotes[index]--
			}
		}
	}
	for _, row := range rows {
		for index, text := range row {
			// A numeric cell is stored without trailing zeros.
			if numericVotes[index] >= 0 && !strings.HasSuffix(text, "0") && threeDecimalsPattern.MatchString(text) {
				row[index] += "0"
			}
		}
	}
}
