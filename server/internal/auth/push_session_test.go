package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

// A push checks its session in its own transaction, unlike every other request.

func getPushErrorCode(device *servertest.Device) domain.ErrorCode {
	mutations := []domain.Mutation{device.NewMutation(servertest.NewTask("task"))}
	return device.SendJSON(http.MethodPost, "/sync", domain.PushRequest{SentAt: device.Server.Clock.Now(), Mutations: mutations}).GetErrorCode()
}

func TestPushAfterSignOutWritesNothing(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.SendJSON(http.MethodDelete, "/auth/session", nil).RequireSuccess()

	assert.Equal(t, domain.ErrorCodeUnauthorized, getPushErrorCode(phone))
	assert.Empty(t, servertest.List[domain.Item](tablet))
}

func TestPushAfterAccountDeletionReportsIt(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	tablet.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()

	assert.Equal(t, domain.ErrorCodeAccountDeleted, getPushErrorCode(phone))
}

func TestPushOfUserMissingFromDatabaseIsNotReportedAsDeleted(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)

	phone.Server = servertest.Start(t)

	assert.Equal(t, domain.ErrorCodeUnauthorized, getPushErrorCode(phone))
}

func TestPushRenewsOnlyActiveSession(t *testing.T) {
	const sixtyDays = 60 * 24 * time.Hour
	server := servertest.Start(t)
	activeDevice, idleDevice := server.SignIn(email), server.SignIn(email)

	server.Clock.Advance(sixtyDays)
	activeDevice.Create(servertest.NewTask("task"))
	server.Clock.Advance(sixtyDays)

	assert.Empty(t, getPushErrorCode(activeDevice))
	assert.Equal(t, domain.ErrorCodeUnauthorized, getPushErrorCode(idleDevice))
}
