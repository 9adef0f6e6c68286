package application

import (
	"context"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"beres/server/internal/jobs"
	"beres/server/internal/statement/document"
)

const (
	readHeaderTimeout = 10 * time.Second
	// requestTimeout lets a 10 MB upload finish on a slow mobile connection.
	requestTimeout  = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Serve runs handler on listener, with the workers and the scheduled jobs, until ctx is done. It
// then lets the requests in progress finish.
func (a *Application) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	stopWorkers := a.StartWorkers()
	defer stopWorkers()
	go document.WarmUpPDFEngine()

	server := &http.Server{
		Handler:           withRequestTimeout(handler),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return jobs.RunScheduler(ctx, a.Jobs) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

// StartWorkers starts the background workers. stop ends them and waits.
func (a *Application) StartWorkers() (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	for _, runWorker := range a.workers {
		running.Go(func() { runWorker(ctx) })
	}
	return func() {
		cancel()
		running.Wait()
	}
}

// withRequestTimeout also bounds the queries of a request, which the connection's deadlines do not.
func withRequestTimeout(handler http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
		defer cancel()
		handler.ServeHTTP(writer, request.WithContext(ctx))
	})
}
