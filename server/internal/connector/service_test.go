package connector_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/modelcontextprotocol/go-sdk/mcp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func newMessage(method string, parameters object) object {
	return object{"jsonrpc": "2.0", "id": 1, "method": method, "params": parameters}
}

func (f fixture) postMessage(message any, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodPost, "/mcp", bytes.NewReader(lo.Must(json.Marshal(message))))
	request.Header = lo.Assign(header, http.Header{
		"Authorization": {"Bearer " + f.accessToken}, "Content-Type": {"application/json"}, "Accept": {"application/json, text/event-stream"},
	})
	response := httptest.NewRecorder()
	f.server.Router.ServeHTTP(response, request)
	return response
}

func TestCurrentProtocolRevisionIsNegotiated(t *testing.T) {
	assert.Equal(t, "2026-07-28", newFixture(t).session.InitializeResult().ProtocolVersion)
}

func TestOlderProtocolRevisionsCallToolsWithoutSession(t *testing.T) {
	f := newFixture(t)
	for _, revision := range []string{"2025-03-26", "2025-06-18", "2025-11-25"} {
		initialized := f.postMessage(newMessage("initialize", object{"protocolVersion": revision}), nil)
		called := f.postMessage(newMessage("tools/call", object{"name": "get_summary"}), http.Header{"Mcp-Protocol-Version": {revision}})

		assert.Contains(t, initialized.Body.String(), `"protocolVersion":"`+revision+`"`)
		assert.Contains(t, called.Body.String(), "Nothing due today", revision)
	}
}

func TestOnlySummaryToolIsMarkedReadOnly(t *testing.T) {
	result, err := newFixture(t).session.ListTools(t.Context(), nil)
	require.NoError(t, err)

	actual := lo.SliceToMap(result.Tools, func(tool *mcp.Tool) (string, bool) { return tool.Name, tool.Annotations.ReadOnlyHint })

	assert.Equal(t, map[string]bool{"get_summary": true, "create_proposal": false, "submit_checkin": false}, actual)
}

func TestMissingScopeIsForbidden(t *testing.T) {
	phone := servertest.Start(t).SignIn("ayu@example.com")
	for toolName, grantedScope := range map[string]string{
		"get_summary": "proposals:create", "create_proposal": "summary:read", "submit_checkin": "summary:read",
	} {
		response := linkClient(t, phone, url.Values{"scope": {grantedScope}}).postMessage(newMessage("tools/call", object{"name": toolName}), nil)

		assert.Equal(t, http.StatusForbidden, response.Code, toolName)
		assert.Contains(t, response.Header().Get("WWW-Authenticate"), `error="insufficient_scope"`, toolName)
	}
}

func TestMissingScopeFailsInBatch(t *testing.T) {
	f := newFixture(t, url.Values{"scope": {"proposals:create"}})

	response := f.postMessage([]object{newMessage("tools/call", object{"name": "get_summary"})}, nil)

	assert.Contains(t, response.Body.String(), "access token lacks scope summary:read")
}

func TestOriginMustBeHTTPSOrLoopback(t *testing.T) {
	f := newFixture(t)
	for origin, expected := range map[string]int{
		"https://claude.ai": http.StatusOK, "http://localhost:6274": http.StatusOK, "http://site.example": http.StatusForbidden, "null": http.StatusForbidden,
	} {
		assert.Equal(t, expected, f.postMessage(newMessage("tools/list", object{}), http.Header{"Origin": {origin}}).Code, origin)
	}
}

func TestToolCallRecordsLastUse(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(30 * time.Minute)

	f.requireOutput("get_summary", nil)

	assert.WithinDuration(t, f.server.Clock.Now(), lo.FromPtr(servertest.GetOnly[domain.ConnectedClient](f.phone).LastUsedAt), time.Minute)
}

func TestToolCallsAreRateLimitedPerConnection(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		f.requireOutput("get_summary", nil)
	}

	assert.Contains(t, f.requireError("get_summary", nil), "rate_limited")
	linkClient(t, f.phone).requireOutput("get_summary", nil)
}
