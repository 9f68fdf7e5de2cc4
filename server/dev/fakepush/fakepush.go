// Package fakepush answers gorush's POST /api/push on loopback, and records each push.
package fakepush

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
)

// Push is what one phone would have received.
type Push struct {
	ID    string `json:"id"`
	Token string `json:"token"`
	// Platform is gorush's number: 1 for iOS and 2 for Android.
	Platform int               `json:"platform"`
	Topic    string            `json:"topic"`
	Title    string            `json:"title"`
	Body     string            `json:"body"`
	Data     map[string]string `json:"data"`
}

type pushNotification struct {
	Tokens   []string          `json:"tokens"`
	Platform int               `json:"platform"`
	Topic    string            `json:"topic"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Data     map[string]string `json:"data"`
}

// Server is a running gateway.
type Server struct {
	httpServer    *httptest.Server
	isUnavailable atomic.Bool

	mutex  sync.Mutex
	pushes []Push
}

// Start listens on a free port.
func Start() *Server {
	server := &Server{}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", server.handlePush)
	server.httpServer = httptest.NewServer(mux)
	return server
}

// GetEnvironment returns the settings that point the server's pushes at this gateway.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{"PUSH_GATEWAY_URL": s.httpServer.URL, "PUSH_IOS_BUNDLE_ID": "test.billwren.app"}
}

// ListPushes returns the pushes sent to a device token, oldest first. It is never nil.
func (s *Server) ListPushes(token string) []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(append([]Push{}, s.pushes...), func(push Push) bool { return push.Token != token })
}

// SetAvailable simulates an outage: while false, every request fails.
func (s *Server) SetAvailable(isAvailable bool) {
	s.isUnavailable.Store(!isAvailable)
}

// Close stops the gateway.
func (s *Server) Close() {
	s.httpServer.Close()
}

func (s *Server) handlePush(writer http.ResponseWriter, request *http.Request) {
	if s.isUnavailable.Load() {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	var body struct {
		Notifications []pushNotification `json:"notifications"`
	}
	isIncomplete := func(notification pushNotification) bool {
		return len(notification.Tokens) == 0 || notification.Platform == 0
	}
	if json.NewDecoder(request.Body).Decode(&body) != nil || len(body.Notifications) == 0 || slices.ContainsFunc(body.Notifications, isIncomplete) {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	previousCount := len(s.pushes)
	for _, notification := range body.Notifications {
		for _, token := range notification.Tokens {
			s.pushes = append(s.pushes, Push{
				ID: uuid.NewString(), Token: token, Platform: notification.Platform, Topic: notification.Topic,
				Title: notification.Title, Body: notification.Message, Data: notification.Data,
			})
		}
	}
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(map[string]any{"success": "ok", "counts": len(s.pushes) - previousCount, "logs": []any{}})
}
