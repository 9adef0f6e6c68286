package document

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"sync"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/samber/lo"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"

	"beres/server/internal/domain"
)

const (
	maxPageCount          = 200
	maxPageCharacterCount = 50_000
	maxPDFInstanceCount   = 2
	// 256 MiB, in WebAssembly pages of 64 KiB.
	maxPDFMemoryPages = 4096
	// A scanner's stamp or a page number is not a text layer.
	minPDFWordCount = 10
)

var getPool = sync.OnceValues(createPool)

// WarmUpPDFEngine does the several seconds of work that the first PDF would otherwise wait for.
func WarmUpPDFEngine() {
	if _, err := getPool(); err != nil {
		slog.Error("PDFium failed to compile", "error", err)
	}
}

// createPool sets PDFium up in a WebAssembly sandbox with no file system and one instance per file.
func createPool() (pdfium.Pool, error) {
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(maxPDFMemoryPages).
		WithCloseOnContextDone(true)
	// Without a writable cache directory, each process compiles PDFium again.
	if directory, err := os.UserCacheDir(); err == nil {
		if cache, err := wazero.NewCompilationCacheWithDir(filepath.Join(directory, "beres", "pdfium")); err == nil {
			runtimeConfig = runtimeConfig.WithCompilationCache(cache)
		}
	}
	return webassembly.Init(webassembly.Config{
		MaxIdle:       maxPDFInstanceCount,
		MaxTotal:      maxPDFInstanceCount,
		FSConfig:      wazero.NewFSConfig(),
		RuntimeConfig: runtimeConfig,
		Stdout:        io.Discard,
		Stderr:        io.Discard,
	})
}

func decodePDF(ctx context.Context, content []byte, password string) (Document, error) {
	pool, err := getPool()
	if err != nil {
		return Document{}, err
	}
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return Document{}, fmt.Errorf("get PDFium instance: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()
	// Kill interrupts a call in progress at the timeout, and frees the instance after a normal return.
	context.AfterFunc(ctx, func() { _ = instance.Kill() })

	pages, err := readPages(instance, content, password)
	switch {
	case ctx.Err() != nil:
		return Document{}, ctx.Err()
	case errors.Is(err, pdfiumerrors.ErrPassword):
		return Document{}, newPasswordError(password)
	case domain.HasErrorCode(err, domain.ErrorCodeTooLarge):
		return Document{}, err
	case err != nil:
		return Document{}, newFormatError("the PDF is malformed")
	case !lo.SomeBy(pages, func(words []Word) bool { return len(words) >= minPDFWordCount }):
		return Document{}, domain.Errorf(domain.ErrorCodeNoReadableText, "no page has %d words of text", minPDFWordCount)
	}
	return Document{Format: domain.StatementFormatPdf, Pages: pages}, nil
}

func readPages(instance pdfium.Pdfium, content []byte, password string) ([][]Word, error) {
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &content, Password: lo.EmptyableToPtr(password)})
	if err != nil {
		return nil, err
	}
	count, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return nil, err
	}
	if count.PageCount > maxPageCount {
		return nil, newLimitError("page count", maxPageCount)
	}
	pages := make([][]Word, count.PageCount)
	for index := range pages {
		page := requests.Page{ByIndex: &requests.PageByIndex{Document: opened.Document, Index: index}}
		if pages[index], err = readPageWords(instance, page); err != nil {
			return nil, err
		}
	}
	return pages, nil
}
