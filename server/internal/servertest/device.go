package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
)

// Device calls the HTTP API with one session.
type Device struct {
	domain.Session
	Server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// NewAnonymousDevice returns a device with no session.
func (s *Server) NewAnonymousDevice() *Device {
	return &Device{Server: s}
}

// SignIn returns a new device of the user with email, creating the account on first use.
func (s *Server) SignIn(email string) *Device {
	s.tb.Helper()
	userID, err := s.Handlers.Auth.EnsureAccount(s.tb.Context(), email, domain.LocaleEn, TimeZone)
	require.NoError(s.tb, err)
	session, err := s.Handlers.Auth.StartSession(s.tb.Context(), userID)
	require.NoError(s.tb, err)
	return &Device{Session: session, Server: s}
}

// SendJSON sends body, which may be nil, as JSON.
func (d *Device) SendJSON(method, path string, body any) Response {
	d.Server.tb.Helper()
	if body == nil {
		return d.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(d.Server.tb, err)
	return d.SendBytes(method, path, "application/json", encoded)
}

// SendBytes sends body with contentType.
func (d *Device) SendBytes(method, path, contentType string, body []byte) Response {
	tb := d.Server.tb
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), method, d.Server.URL+path, bytes.NewReader(body))
	require.NoError(tb, err)
	request.Header.Set("Content-Type", contentType)
	if d.Token != "" {
		request.Header.Set("Authorization", "Bearer "+d.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(tb, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(tb, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, tb: tb}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.tb.Helper()
	require.Less(r.tb, r.Status, http.StatusMultipleChoices, "%s", r.Body)
}

// GetErrorCode returns the code of a failed response, or "" for a successful one.
func (r Response) GetErrorCode() domain.ErrorCode {
	r.tb.Helper()
	var apiError domain.APIError
	if r.Status >= http.StatusBadRequest {
		require.NoError(r.tb, json.Unmarshal(r.Body, &apiError), "%s", r.Body)
	}
	return apiError.Code
}

// DecodeBody returns the JSON body of a successful response.
func DecodeBody[Body any](response Response) Body {
	response.tb.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}
