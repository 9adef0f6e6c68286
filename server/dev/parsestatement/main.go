// Command parsestatement prints the transactions of a statement file, or an error code, as JSON.
//
//	parsestatement [-password PASSWORD] [-verbose] FILE
//
// The plain output has no field for the preview's warnings. A file that would show one prints the
// error unreadable_rows or not_reconciled; -verbose prints its rows and warnings.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"log"
	"os"
	"path/filepath"

	"beres/server/internal/domain"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/reader"
)

type output struct {
	Transactions []reader.Row   `json:"transactions,omitempty"`
	Error        string         `json:"error,omitempty"`
	Result       *reader.Result `json:"result,omitempty"`
}

func main() {
	password := flag.String("password", "", "password of an encrypted file")
	isVerbose := flag.Bool("verbose", false, "print the reader's whole result")
	flag.Parse()
	if flag.NArg() != 1 {
		log.Fatal("usage: parsestatement [-password PASSWORD] [-verbose] FILE")
	}

	var printed output
	result, err := readFile(flag.Arg(0), *password)
	switch apiError, isAPIError := errors.AsType[*domain.APIError](err); {
	case isAPIError:
		printed.Error = string(apiError.Code)
	case err != nil:
		log.Fatal(err)
	case result.CountSkipped(domain.SkipReasonUnreadable) > 0:
		printed.Error = "unreadable_rows"
	case result.Reconciliation.Status == domain.ReconciliationStatusMismatched:
		printed.Error = "not_reconciled"
	default:
		printed.Transactions = result.Rows
	}
	if *isVerbose {
		printed.Transactions, printed.Result = nil, &result
	}
	if err := json.NewEncoder(os.Stdout).Encode(printed); err != nil || printed.Error != "" {
		os.Exit(1)
	}
}

func readFile(path, password string) (reader.Result, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return reader.Result{}, err
	}
	source, err := document.Decode(context.Background(), content, password)
	if err != nil {
		return reader.Result{}, err
	}
	return reader.Read(source, domain.StatementOptions{})
}
