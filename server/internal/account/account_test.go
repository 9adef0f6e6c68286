package account_test

import (
	"encoding/hex"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/dev/demo"
	"beres/server/dev/standin"
	"beres/server/internal/account"
	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

const email = "sari@example.com"

func signInWithDemoData(t *testing.T) *servertest.Device {
	t.Helper()
	server := servertest.Start(t)
	require.NoError(t, demo.SeedAccount(t.Context(), server.Application, email))
	return server.SignIn(email)
}

func TestDatabaseDumpHoldsNoUserText(t *testing.T) {
	phone := signInWithDemoData(t)
	phone.SendJSON(http.MethodPost, "/auth/code", domain.SignInCodeRequest{Email: email}).RequireSuccess()
	export := string(phone.SendJSON(http.MethodGet, "/account/export", nil).Body)

	dump := phone.Server.DumpDatabase()

	for _, text := range []string{email, "STNK", "Jakarta Marathon", "Alergi kacang", "Umroh", "3500000000", "Superindo", "meeting sama klien", "unpaid bills"} {
		require.Contains(t, export, text)
		assert.False(t, strings.Contains(dump, text) || strings.Contains(dump, hex.EncodeToString([]byte(text))), text)
	}
}

func TestExportHoldsOnlyTheUsersRecords(t *testing.T) {
	phone := signInWithDemoData(t).Server.SignIn("budi@example.com")
	created := phone.Push(phone.NewMutation(servertest.NewTask("bayar kos")))

	export := servertest.DecodeBody[domain.AccountExport](phone.SendJSON(http.MethodGet, "/account/export", nil))

	assert.Equal(t, created.Records[domain.EntityItem], export.Records[domain.EntityItem])
}

func TestDeletionSignsOutOtherDevices(t *testing.T) {
	phone := signInWithDemoData(t)
	tablet := phone.Server.SignIn(email)
	socket := tablet.OpenSocket()

	phone.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()

	require.NoError(t, servertest.WaitForEvent(socket, domain.EventTypeSessionEnded))
	assert.Equal(t, domain.ErrorCodeAccountDeleted, tablet.SendJSON(http.MethodGet, "/sync", nil).GetErrorCode())
}

func TestDeletionFreesEmailForEmptyAccount(t *testing.T) {
	phone := signInWithDemoData(t)

	phone.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()

	assert.Empty(t, servertest.List[domain.Item](phone.Server.SignIn(email)))
}

func TestNoTableKeepsRowOfDeletedUser(t *testing.T) {
	phone := signInWithDemoData(t)
	otherUser := phone.Server.SignIn("budi@example.com")

	phone.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()
	phone.Server.RunJobs()

	dump := phone.Server.DumpDatabase()
	assert.Zero(t, strings.Count(dump, phone.UserID.String()))
	assert.NotZero(t, strings.Count(dump, otherUser.UserID.String()))
}

func TestDataDecryptsWithoutOldMasterKeyAfterRotation(t *testing.T) {
	phone := signInWithDemoData(t)
	expected := servertest.List[domain.Item](phone)
	newKey := "2:" + standin.BuildSecret("new master key")
	rotating := phone.Server.StartReplica(map[string]string{
		"MASTER_KEYS": phone.Server.Environment["MASTER_KEYS"] + "," + newKey, "MASTER_KEY_VERSION": "2",
	})

	rotatedCount, err := account.RotateMasterKey(t.Context(), rotating.Store.Queries, rotating.Keyring)

	require.NoError(t, err)
	require.Equal(t, 1, rotatedCount)
	rotated := rotating.StartReplica(map[string]string{"MASTER_KEYS": newKey})
	assert.Equal(t, expected, servertest.List[domain.Item](rotated.SignIn(email)))
}
