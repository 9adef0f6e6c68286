// Command server is the development server. It logs sign-in codes and seeds a demo account.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"beres/server/dev/demo"
	"beres/server/dev/standin"
	"beres/server/internal/application"
	"beres/server/internal/config"
)

var (
	previewDirectory = flag.String("preview", "", "directory of an exported browser preview to serve")
	isForTests       = flag.Bool("test", false, "use a temporary database and serve the /dev/ endpoints of the end-to-end tests")
)

func main() {
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	databaseURL, releaseDatabase, err := prepareDatabase(ctx, *isForTests)
	if err != nil {
		return err
	}
	defer releaseDatabase()
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080"))
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}

	localURL := fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
	environment := standin.BuildEnvironment(databaseURL, localURL)
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = databaseURL
	settings, err := config.Parse(environment)
	if err != nil {
		return fmt.Errorf("read configuration: %w", err)
	}
	clock, mailbox := &standin.Clock{}, &standin.Mailbox{}
	app, err := application.Open(ctx, settings, application.Dependencies{Now: clock.Now, CodeSender: mailbox})
	if err != nil {
		return err
	}
	defer app.Close()

	if *isForTests {
		registerTestRoutes(app, clock, mailbox)
	} else if err := prepareDemoAccount(ctx, app); err != nil {
		return fmt.Errorf("seed %s: %w", demo.Email, err)
	}
	fmt.Printf("Listening on %s. Sign in as %s or with any email; the code is logged here.\n", localURL, demo.Email)
	return app.Serve(ctx, listener, buildPreviewHandler(app.Router, *previewDirectory))
}

func prepareDemoAccount(ctx context.Context, app *application.Application) error {
	if err := demo.SeedAccount(ctx, app, demo.Email); err != nil {
		return err
	}
	return demo.WriteMorningSummary(ctx, app, demo.Email)
}
