package httpapi

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"billwren/internal/account"
	"billwren/internal/event"
	"billwren/internal/httpapi/openapi"
)

const (
	streamPingInterval = 25 * time.Second
	streamReadTimeout  = 3 * streamPingInterval
	streamWriteTimeout = 10 * time.Second
	// streamReadLimit is small because the app sends only control frames.
	streamReadLimit = 512
)

var errMembershipsChanged = errors.New("the user's memberships changed")

// eventStream is one websocket. It is the operation's response, because upgrading needs the Fiber context.
type eventStream struct {
	handlers    *handlers
	caller      caller
	businessIDs []uuid.UUID
}

func (h *handlers) StreamEvents(ctx context.Context, _ openapi.StreamEventsRequestObject) (openapi.StreamEventsResponseObject, error) {
	stream := &eventStream{handlers: h, caller: getCaller(ctx)}
	businessIDs, err := stream.listBusinessIDs(ctx)
	if err != nil {
		return nil, err
	}
	stream.businessIDs = businessIDs
	return stream, nil
}

// VisitStreamEventsResponse subscribes before the handshake completes, so a client that refetches when
// its socket opens misses no change.
func (s *eventStream) VisitStreamEventsResponse(c fiber.Ctx) error {
	hub := s.handlers.hub
	subscription := hub.Subscribe(s.caller.identity.UserID, s.businessIDs)
	// Fiber never calls the handler when the handshake cannot be written.
	handshakeTimer := time.AfterFunc(streamWriteTimeout, func() { hub.Unsubscribe(subscription) })
	return websocket.New(func(connection *websocket.Conn) {
		handshakeTimer.Stop()
		defer hub.Unsubscribe(subscription)
		s.serveConnection(connection, subscription)
	}, websocket.Config{Subprotocols: []string{"bearer"}})(c)
}

func (s *eventStream) serveConnection(connection *websocket.Conn, subscription *event.Subscription) {
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		discardMessages(connection)
	}()
	s.writeEvents(connection, subscription, readerDone)

	// The client may already be gone, and nothing can be done about a failure to close.
	closeMessage := websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")
	_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(streamWriteTimeout))
	_ = connection.Close()
	<-readerDone
}

// writeEvents is the connection's only writer. It returns when the stream must close.
func (s *eventStream) writeEvents(connection *websocket.Conn, subscription *event.Subscription, readerDone <-chan struct{}) {
	pingTicker := time.NewTicker(streamPingInterval)
	defer pingTicker.Stop()
	// The first check covers a change between authentication and the subscription.
	for err := s.checkAccess(); err == nil; {
		select {
		case <-readerDone:
			return
		case <-pingTicker.C:
			// A session's expiry publishes no event.
			err = errors.Join(s.checkAccess(), connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(streamWriteTimeout)))
		case change, isOpen := <-subscription.Events:
			switch {
			case !isOpen:
				return
			case change.Type == event.TypeAccess:
				err = s.checkAccess()
			default:
				message := openapi.ServerEvent{BusinessId: change.BusinessID, Type: openapi.ServerEventType(change.Type), Id: change.ID}
				err = errors.Join(connection.SetWriteDeadline(time.Now().Add(streamWriteTimeout)), connection.WriteJSON(message))
			}
		}
	}
}

// checkAccess fails when the session has ended or the user's businesses differ from the subscribed ones.
func (s *eventStream) checkAccess() error {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	if _, err := s.handlers.Auth.Authenticate(ctx, s.caller.token, uuid.Nil); err != nil {
		return err
	}
	businessIDs, err := s.listBusinessIDs(ctx)
	if err == nil && !slices.Equal(businessIDs, s.businessIDs) {
		return errMembershipsChanged
	}
	return err
}

func (s *eventStream) listBusinessIDs(ctx context.Context) ([]uuid.UUID, error) {
	return account.ListUserBusinessIDs(s.handlers.DB.WithContext(ctx), s.caller.identity.UserID)
}

// discardMessages reads until the connection fails. Reading is what processes pongs and the close frame.
func discardMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(streamReadTimeout)) }
	connection.SetReadLimit(streamReadLimit)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}
