package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"brackish/server/internal/domain"
)

const (
	// bearerProtocol precedes the access token in the client's list of subprotocols. A browser's
	// WebSocket cannot set a header, and a token in the URL would reach logs.
	bearerProtocol      = "bearer"
	pingInterval        = 25 * time.Second
	pongTimeout         = 60 * time.Second
	writeTimeout        = 10 * time.Second
	maxMessageByteCount = 512
)

// RevisionReader returns the farm's revision, or an error once the caller has lost access.
type RevisionReader func(ctx context.Context) (int64, error)

// GetBearerToken returns the token in a WebSocket handshake, or "".
func GetBearerToken(request *http.Request) string {
	if protocols := websocket.Subprotocols(request); len(protocols) == 2 && protocols[0] == bearerProtocol {
		return protocols[1]
	}
	return ""
}

// Serve upgrades request and sends the revisions of the caller's farm until either side
// closes. It returns an error only before the upgrade, when a reply can still be written.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, caller domain.Caller, readRevision RevisionReader) error {
	// Subscribing precedes the read, so that no write or revocation falls between them.
	subscriber, err := h.subscribe(caller)
	if err != nil {
		return err
	}
	defer h.unsubscribe(subscriber)
	revision, err := readRevision(request.Context())
	if err != nil {
		return err
	}

	upgrader := websocket.Upgrader{
		Subprotocols: []string{bearerProtocol},
		// The token is the only credential, so a foreign page gains nothing by connecting.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) {},
	}
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return &domain.Error{Code: domain.CodeInvalidRequest, Message: err.Error()}
	}
	defer socket.Close()

	ctx, cancel := context.WithCancel(request.Context())
	defer cancel()
	go func() {
		defer cancel()
		readUntilClosed(socket)
	}()
	closeCode := sendRevisions(ctx, socket, subscriber, revision, readRevision)
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	return nil
}

// sendRevisions is the socket's only writer. It returns the code to close it with.
func sendRevisions(ctx context.Context, socket *websocket.Conn, subscriber *subscription, revision int64, readRevision RevisionReader) int {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err := writeRevision(socket, revision); err == nil; {
		select {
		case <-ctx.Done():
			return websocket.CloseNormalClosure
		case <-subscriber.closed:
			return websocket.CloseServiceRestart
		case <-subscriber.accessChanges:
			if _, err := readRevision(ctx); err != nil {
				return websocket.ClosePolicyViolation
			}
		case latestRevision := <-subscriber.revisions:
			if latestRevision > revision {
				revision = latestRevision
				err = writeRevision(socket, revision)
			}
		case <-pingTicker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
	return websocket.CloseGoingAway
}

func writeRevision(socket *websocket.Conn, revision int64) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(map[string]int64{"revision": revision})
}

// readUntilClosed discards messages; reading is what processes pongs and the client's close frame.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxMessageByteCount)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
