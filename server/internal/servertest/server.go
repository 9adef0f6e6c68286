// Package servertest runs the whole server, on a database of its own, for a test or a benchmark.
package servertest

import (
	"log/slog"
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"beres/server/dev/localdb"
	"beres/server/dev/standin"
	"beres/server/internal/application"
	"beres/server/internal/config"
	"beres/server/internal/domain"
)

// TimeZone is the zone of every account that SignIn creates.
const TimeZone = "Asia/Jakarta"

// StartTime is Monday 11 January 2027 at 10:00 in TimeZone.
var StartTime = time.Date(2027, time.January, 11, 10, 0, 0, 0, lo.Must(domain.LoadLocation(TimeZone)))

func init() {
	slog.SetLogLoggerLevel(slog.LevelError)
}

// Server is a replica whose jobs run only when the test calls RunJobs.
type Server struct {
	*application.Application
	URL         string
	Environment map[string]string
	Clock       *standin.Clock
	Mailbox     *standin.Mailbox

	tb testing.TB
}

// Start runs a server on a new database, with its clock at StartTime. Each of overrides is a set
// of environment variables.
func Start(tb testing.TB, overrides ...map[string]string) *Server {
	tb.Helper()
	databaseURL, dropDatabase, err := localdb.CreateTemporary(tb.Context())
	require.NoError(tb, err)
	tb.Cleanup(dropDatabase)

	httpServer := httptest.NewUnstartedServer(nil)
	environment := standin.BuildEnvironment(databaseURL, "http://"+httpServer.Listener.Addr().String())
	// Test packages run in parallel and share PostgreSQL's 100 connections.
	environment["DATABASE_MAX_CONNECTIONS"] = "4"
	server := &Server{Environment: environment, Clock: &standin.Clock{}, Mailbox: &standin.Mailbox{}, tb: tb}
	server.serve(httpServer, overrides)
	server.Clock.Set(StartTime)
	return server
}

// StartReplica runs another server with the same database, clock and public URL.
func (s *Server) StartReplica(overrides ...map[string]string) *Server {
	s.tb.Helper()
	replica := &Server{Environment: maps.Clone(s.Environment), Clock: s.Clock, Mailbox: s.Mailbox, tb: s.tb}
	replica.serve(httptest.NewUnstartedServer(nil), overrides)
	return replica
}

// RunJobs runs every scheduled job once.
func (s *Server) RunJobs() {
	s.tb.Helper()
	for _, job := range s.Jobs {
		if err := job.Run(s.tb.Context()); err != nil {
			s.tb.Errorf("job %q: %v", job.Name, err)
		}
	}
}

func (s *Server) serve(httpServer *httptest.Server, overrides []map[string]string) {
	s.tb.Helper()
	maps.Copy(s.Environment, lo.Assign(overrides...))
	settings, err := config.Parse(s.Environment)
	require.NoError(s.tb, err)
	s.Application, err = application.Open(s.tb.Context(), settings, application.Dependencies{Now: s.Clock.Now, CodeSender: s.Mailbox})
	require.NoError(s.tb, err)
	s.tb.Cleanup(s.Close)
	s.tb.Cleanup(s.StartWorkers())

	httpServer.Config.Handler = s.Router
	httpServer.Start()
	s.tb.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
}
