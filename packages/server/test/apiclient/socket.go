package apiclient

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
)

const statusUnauthorized websocket.StatusCode = 4401

// Socket is an open connection to GET /ws. One goroutine at a time may call Send.
type Socket struct {
	connection *websocket.Conn
	// answers carries nil for an ack and an error for a refusal.
	answers chan error
	// closed ends with the connection; its cause is the read error.
	closed context.Context
}

// OpenSocket connects and passes each message that is not an answer to onEvent, which may be nil.
func (c Client) OpenSocket(ctx context.Context, onEvent func(eventType string, message []byte)) (*Socket, error) {
	options := &websocket.DialOptions{HTTPClient: c.HTTP, Subprotocols: []string{"bearer", c.AccessToken}}
	connection, _, err := websocket.Dial(ctx, c.BaseURL+"/ws", options) //nolint:bodyclose // The connection owns the body.
	if err != nil {
		return nil, err
	}
	connection.SetReadLimit(-1)
	closed, setClosed := context.WithCancelCause(context.Background())
	socket := &Socket{connection: connection, answers: make(chan error, 1), closed: closed}
	go func() { setClosed(socket.readMessages(onEvent)) }()
	return socket, nil
}

// Send sends a client message and waits for its answer. A refusal is returned as an *apperror.Error.
func (s *Socket) Send(ctx context.Context, message any) error {
	if err := wsjson.Write(ctx, s.connection, message); err != nil {
		return err
	}
	select {
	case err := <-s.answers:
		return err
	case <-s.closed.Done():
		return context.Cause(s.closed)
	case <-ctx.Done():
		return ctx.Err()
	}
}

// Done is closed when the connection has ended.
func (s *Socket) Done() <-chan struct{} { return s.closed.Done() }

// HasTokenExpired reports whether the server closed the connection because of its access token.
func (s *Socket) HasTokenExpired() bool {
	return websocket.CloseStatus(context.Cause(s.closed)) == statusUnauthorized
}

// Close ends the connection without a closing handshake.
func (s *Socket) Close() { _ = s.connection.CloseNow() }

func (s *Socket) readMessages(onEvent func(eventType string, message []byte)) error {
	for {
		_, message, err := s.connection.Read(context.Background())
		if err != nil {
			return err
		}
		// Every server message has a type, and only a refusal has the other fields.
		var envelope api.RefusalMessage
		if err := json.Unmarshal(message, &envelope); err != nil {
			return fmt.Errorf("decode socket message: %w", err)
		}
		switch {
		case envelope.Type == "ack":
			s.answers <- nil
		case envelope.Type == api.RefusalMessageTypeRefusal:
			s.answers <- apperror.Unprocessable(envelope.Code, envelope.Reason)
		case onEvent != nil:
			onEvent(string(envelope.Type), message)
		}
	}
}
