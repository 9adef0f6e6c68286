// Package llmtest runs a local HTTP server in place of the model providers.
package llmtest

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/samber/lo"

	"beres/server/internal/domain"
)

// Response is one answer of the server.
type Response struct {
	Status int
	Body   string
	Header http.Header
	// Release, if set, delays the answer until it is closed or the caller disconnects.
	Release chan struct{}
}

// Request is one call that the server received.
type Request struct {
	URL    string
	Header http.Header
	Body   string
}

// Server answers for all three providers.
type Server struct {
	*httptest.Server

	mutex     sync.Mutex
	responses []Response
	requests  []Request
}

var replyFormats = map[domain.AiProvider]string{
	domain.AiProviderGemini:     `{"candidates":[{"content":{"role":"model","parts":[{"text":%s}]},"finishReason":"STOP"}]}`,
	domain.AiProviderClaude:     `{"type":"message","role":"assistant","content":[{"type":"thinking","thinking":"","signature":"s"},{"type":"text","text":%s}],"stop_reason":"end_turn"}`,
	domain.AiProviderOpenrouter: `{"choices":[{"message":{"role":"assistant","content":%s},"finish_reason":"stop"}]}`,
}

// NewReply returns the response in which provider delivers the model's complete text.
func NewReply(provider domain.AiProvider, text string) Response {
	return Response{Status: http.StatusOK, Body: fmt.Sprintf(replyFormats[provider], lo.Must(json.Marshal(text)))}
}

// Start runs a server that sends responses in order and then repeats the last.
func Start(tb testing.TB, responses ...Response) *Server {
	server := &Server{responses: responses}
	server.Server = httptest.NewServer(http.HandlerFunc(server.handleRequest))
	tb.Cleanup(server.Close)
	return server
}

// GetEnvironment returns the settings that direct every provider to the server.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{"GEMINI_BASE_URL": s.URL, "ANTHROPIC_BASE_URL": s.URL, "OPENROUTER_BASE_URL": s.URL}
}

// Reset replaces the responses and clears the recorded requests.
func (s *Server) Reset(responses ...Response) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.responses, s.requests = responses, nil
}

// ListRequests returns the requests since the last Reset.
func (s *Server) ListRequests() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func (s *Server) handleRequest(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	s.mutex.Lock()
	response := s.responses[min(len(s.requests), len(s.responses)-1)]
	s.requests = append(s.requests, Request{URL: request.URL.String(), Header: request.Header, Body: string(body)})
	s.mutex.Unlock()

	if response.Release != nil {
		select {
		case <-response.Release:
		case <-request.Context().Done():
		}
	}
	writer.Header().Set("Content-Type", "application/json")
	maps.Copy(writer.Header(), response.Header)
	writer.WriteHeader(response.Status)
	_, _ = io.WriteString(writer, response.Body)
}
