package httpapi_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/api"
	"beres/server/dev/standin"
	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestOperationsNeedSessionAsContractSays(t *testing.T) {
	device := servertest.Start(t).NewAnonymousDevice()
	contract, err := openapi3.NewLoader().LoadFromData(api.OpenAPI)
	require.NoError(t, err)

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			status := device.SendJSON(method, strings.ReplaceAll(path, "{id}", uuid.NewString()), nil).Status
			assert.Equal(t, operation.Security == nil, status == http.StatusUnauthorized, "%s %s answered %d", method, path, status)
		}
	}
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	server := servertest.Start(t)
	device := server.SignIn("sari@example.com")

	device.Server = server.StartReplica(map[string]string{"SESSION_KEY": standin.BuildSecret("other key")})

	assert.Equal(t, domain.ErrorCodeUnauthorized, device.SendJSON(http.MethodGet, "/sync", nil).GetErrorCode())
}

func TestOversizedBodyIsRefused(t *testing.T) {
	device := servertest.Start(t).SignIn("sari@example.com")

	response := device.SendBytes(http.MethodPost, "/sync", "application/json", bytes.Repeat([]byte(" "), 4<<20+1))

	assert.Equal(t, domain.ErrorCodeTooLarge, response.GetErrorCode())
}

func TestReadinessFollowsDatabase(t *testing.T) {
	server := servertest.Start(t)
	device := server.NewAnonymousDevice()
	require.Equal(t, http.StatusNoContent, device.SendJSON(http.MethodGet, "/health/ready", nil).Status)

	server.Pool.Close()

	assert.Equal(t, http.StatusServiceUnavailable, device.SendJSON(http.MethodGet, "/health/ready", nil).Status)
}

func TestDatabaseFailureDoesNotSignOut(t *testing.T) {
	server := servertest.Start(t)
	device := server.SignIn("sari@example.com")

	server.Pool.Close()

	response := device.SendJSON(http.MethodGet, "/sync", nil)
	assert.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, string(response.Body))
}
