package connector_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/modelcontextprotocol/go-sdk/mcp"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"beres/server/internal/domain"
	"beres/server/internal/oauth/oauthtest"
	"beres/server/internal/servertest"
)

type object = map[string]any

var (
	location = servertest.StartTime.Location()
	today    = domain.ToLocalDate(servertest.StartTime, location)
	addTask  = object{"action": "add_task", "title": "Call the dentist"}
)

// fixture is a user with a linked client, which is the official Go SDK.
type fixture struct {
	server      *servertest.Server
	phone       *servertest.Device
	session     *mcp.ClientSession
	accessToken string
	t           *testing.T
}

func newFixture(t *testing.T, overrides ...url.Values) fixture {
	t.Helper()
	return linkClient(t, servertest.Start(t).SignIn("ayu@example.com"), overrides...)
}

func linkClient(t *testing.T, phone *servertest.Device, overrides ...url.Values) fixture {
	t.Helper()
	accessToken := oauthtest.NewClient(t, phone.Server).LinkUser(phone, overrides...).AccessToken
	session, err := mcp.NewClient(&mcp.Implementation{Name: "test", Version: "1"}, nil).Connect(t.Context(), &mcp.StreamableClientTransport{
		Endpoint:   phone.Server.URL + "/mcp",
		HTTPClient: oauth2.NewClient(t.Context(), oauth2.StaticTokenSource(&oauth2.Token{AccessToken: accessToken})),
	}, nil)
	require.NoError(t, err)
	t.Cleanup(func() { session.Close() })
	return fixture{server: phone.Server, phone: phone, session: session, accessToken: accessToken, t: t}
}

func (f fixture) callTool(name string, arguments object) (text string, isError bool) {
	f.t.Helper()
	result, err := f.session.CallTool(f.t.Context(), &mcp.CallToolParams{Name: name, Arguments: arguments})
	require.NoError(f.t, err)
	return result.Content[0].(*mcp.TextContent).Text, result.IsError
}

func (f fixture) requireOutput(name string, arguments object) object {
	f.t.Helper()
	text, isError := f.callTool(name, arguments)
	require.False(f.t, isError, text)
	var output object
	require.NoError(f.t, json.Unmarshal([]byte(text), &output))
	return output
}

func (f fixture) requireError(name string, arguments object) string {
	f.t.Helper()
	text, isError := f.callTool(name, arguments)
	require.True(f.t, isError, "%v: %s", arguments, text)
	return text
}

func (f fixture) proposeAndDecide(decision string, changes ...object) {
	f.t.Helper()
	proposalID := f.requireOutput("create_proposal", newProposal(changes...))["proposalId"].(string)
	f.phone.SendJSON(http.MethodPost, "/proposals/"+proposalID+"/"+decision, nil).RequireSuccess()
}

func newProposal(changes ...object) object {
	return object{"summary": "A suggestion.", "changes": changes}
}
