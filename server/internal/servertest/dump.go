package servertest

import (
	"os/exec"
	"strings"

	"github.com/stretchr/testify/require"

	"beres/server/dev/localdb"
)

// DumpDatabase returns the output of pg_dump.
func (s *Server) DumpDatabase() string {
	s.tb.Helper()
	dump, err := exec.CommandContext(s.tb.Context(), "pg_dump", s.Environment["DATABASE_URL"]).Output()
	require.NoError(s.tb, err)
	return string(dump)
}

// StartFromDump runs a server with the same keys on a new database restored from dump.
func (s *Server) StartFromDump(dump string) *Server {
	s.tb.Helper()
	databaseURL, dropDatabase, err := localdb.CreateTemporary(s.tb.Context())
	require.NoError(s.tb, err)
	s.tb.Cleanup(dropDatabase)
	restore := exec.CommandContext(s.tb.Context(), "psql", "--set=ON_ERROR_STOP=1", "--single-transaction", "--file=-", databaseURL)
	restore.Stdin = strings.NewReader(dump)
	output, err := restore.CombinedOutput()
	require.NoError(s.tb, err, "%s", output)
	return s.StartReplica(map[string]string{"DATABASE_URL": databaseURL})
}
