package harness

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"billwren/internal/httpapi/openapi"
)

// EventStream is an open GET /events websocket.
type EventStream struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenEventStream connects as the app does. Every event committed afterwards is received.
func (c *Client) OpenEventStream() *EventStream {
	c.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Token}, HandshakeTimeout: waitTimeout}
	connection, response, err := dialer.DialContext(c.t.Context(), strings.Replace(c.baseURL, "http", "ws", 1)+"/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.Equal(c.t, "bearer", connection.Subprotocol())
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return &EventStream{t: c.t, connection: connection}
}

// ReadEvent waits for the next event.
func (s *EventStream) ReadEvent() openapi.ServerEvent {
	s.t.Helper()
	var serverEvent openapi.ServerEvent
	require.NoError(s.t, s.connection.ReadJSON(&serverEvent))
	return serverEvent
}

// RequireClosed waits for the server to close the stream, with no event before that.
func (s *EventStream) RequireClosed() {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, websocket.CloseNormalClosure), "message=%s error=%v", message, err)
}
