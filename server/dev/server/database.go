package main

import (
	"context"
	"os"

	"beres/server/dev/localdb"
)

const devDatabaseName = "beres_dev"

// prepareDatabase returns the address of the database to use, and a function to call on exit.
func prepareDatabase(ctx context.Context, isTemporary bool) (databaseURL string, release func(), err error) {
	if isTemporary {
		return localdb.CreateTemporary(ctx)
	}
	if databaseURL = os.Getenv("DATABASE_URL"); databaseURL == "" {
		databaseURL, err = localdb.Ensure(ctx, devDatabaseName)
	}
	return databaseURL, func() {}, err
}
