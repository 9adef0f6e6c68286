package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"beres/server/internal/auth"
	"beres/server/internal/domain"
)

const (
	pingInterval       = 30 * time.Second
	pongTimeout        = 2 * pingInterval
	socketWriteTimeout = 10 * time.Second
	socketBufferBytes  = 256
)

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{"beres"},
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// The token is explicit, not a cookie, so a page of another origin cannot authenticate as the user.
	CheckOrigin: func(*http.Request) bool { return true },
}

// StreamEvents handles GET /events.
func (h *Handlers) StreamEvents(c *gin.Context) {
	session := getSession(c)
	// The device syncs when the socket opens, so subscribing first leaves no gap.
	events, unsubscribe := h.Events.Subscribe(session.UserID)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		unsubscribe()
		return // Upgrade has responded.
	}
	// The handler returns at once, which frees the request's buffers and its large stack.
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		defer cancel()
		readUntilClosed(socket)
	}()
	go func() {
		defer unsubscribe()
		defer socket.Close()
		h.forwardEvents(ctx, socket, session, events)
	}()
}

func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(socketBufferBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}

func (h *Handlers) forwardEvents(ctx context.Context, socket *websocket.Conn, session auth.Session, events <-chan domain.EventType) {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-pings.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case eventType, isOpen := <-events:
			if !isOpen {
				return
			}
			err = writeEvent(socket, eventType)
			if err == nil && eventType == domain.EventTypeSessionEnded {
				err = h.Auth.CheckSession(ctx, session)
			}
		}
		if err != nil {
			return
		}
	}
}

func writeEvent(socket *websocket.Conn, eventType domain.EventType) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(domain.ServerEvent{Type: eventType})
}
