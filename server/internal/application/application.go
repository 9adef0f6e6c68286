// Package application assembles the server from its packages and runs it.
package application

import (
	"context"
	"time"
	_ "time/tzdata" // The server must not depend on the time zone files of its host.

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"beres/server/internal/auth"
	"beres/server/internal/config"
	"beres/server/internal/encryption"
	"beres/server/internal/events"
	"beres/server/internal/httpapi"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// Dependencies holds what the dev server and tests replace.
type Dependencies struct {
	Now        func() time.Time
	CodeSender auth.CodeSender
}

// Application is one replica of the server.
type Application struct {
	Pool     *pgxpool.Pool
	Keyring  *encryption.Keyring
	Store    *records.Store
	Handlers *httpapi.Handlers
	Router   *gin.Engine
	Jobs     []jobs.Job

	// workers run for as long as the server does.
	workers []func(ctx context.Context)
}

// Open connects to the database, migrates it and builds the services. The caller must call Close.
func Open(ctx context.Context, settings config.Config, dependencies Dependencies) (*Application, error) {
	keyring, err := encryption.NewKeyring(settings.MasterKeys, settings.MasterKeyVersion, settings.LookupKey)
	if err != nil {
		return nil, err
	}
	pool, err := postgres.OpenPool(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	publisher := events.NewPublisher(postgres.New(pool))
	app := &Application{
		Pool:    pool,
		Keyring: keyring,
		Store:   records.NewStore(pool, keyring, publisher, dependencies.Now),
		workers: []func(context.Context){publisher.Run},
	}
	if err := app.initialize(settings, dependencies); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the database connections.
func (a *Application) Close() {
	a.Pool.Close()
}

func (a *Application) initialize(settings config.Config, dependencies Dependencies) (err error) {
	if err := postgres.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	a.buildServices(settings, dependencies)
	a.Router, err = httpapi.NewRouter(a.Handlers, settings.TrustedProxies)
	return err
}
