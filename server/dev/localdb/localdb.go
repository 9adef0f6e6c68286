// Package localdb creates databases for the dev server and for tests.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultServerURL      = "postgres://postgres@127.0.0.1:5432/postgres"
	duplicateDatabaseCode = "42P04"
)

// Ensure creates the database name unless it exists, and returns its address. It uses the
// PostgreSQL server of DATABASE_URL, or else the local one.
func Ensure(ctx context.Context, name string) (string, error) {
	err := executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); err != nil && (!ok || databaseError.Code != duplicateDatabaseCode) {
		return "", err
	}
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// CreateTemporary creates an empty database and returns its address and a function that drops it.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func(), err error) {
	name := "beres_test_" + strings.ToLower(rand.Text())
	databaseURL, err = Ensure(ctx, name)
	return databaseURL, func() {
		if err := executeStatement(context.WithoutCancel(ctx), "DROP DATABASE "+name+" WITH (FORCE)"); err != nil {
			slog.Error("drop temporary database", "name", name, "error", err)
		}
	}, err
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

func executeStatement(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable: start it, or set DATABASE_URL to its address: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
