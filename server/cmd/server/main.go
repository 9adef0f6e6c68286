// Command server runs the Beres API. With the argument rotate-master-key it rewraps every user's
// data key and exits.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"beres/server/internal/account"
	"beres/server/internal/application"
	"beres/server/internal/config"
	"beres/server/internal/mail"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	if err := runCommand(strings.Join(os.Args[1:], " ")); err != nil {
		slog.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runCommand(command string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.ParseProduction(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("read configuration: %w", err)
	}
	app, err := application.Open(ctx, settings, application.Dependencies{Now: time.Now, CodeSender: mail.NewSender(settings.SMTP)})
	if err != nil {
		return err
	}
	defer app.Close()

	switch command {
	case "":
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		slog.Info("listening", "address", listener.Addr().String())
		return app.Serve(ctx, listener, app.Router)
	case "rotate-master-key":
		rotatedCount, err := account.RotateMasterKey(ctx, app.Store.Queries, app.Keyring)
		slog.Info("rewrapped data keys", "count", rotatedCount, "masterKeyVersion", settings.MasterKeyVersion)
		return err
	default:
		return fmt.Errorf("unknown command %q: expected no argument or rotate-master-key", command)
	}
}
