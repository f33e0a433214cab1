// Package scriptedsocket is an in-process stand-in for GET /ws that replays scripted events.
// It needs no database and accepts any token.
package scriptedsocket

import (
	"context"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"covey.app/server/internal/api"
)

// Step is what follows the ack of a subscription.
type Step struct {
	// Events are encoded as JSON and sent in order.
	Events []any
	// CloseCode, unless 0, then closes the socket.
	CloseCode int
}

// Script is one connection's steps by channel name.
type Script map[string]Step

// Start returns the URL of a server that stops after the test. The first connection follows the
// first script, the second the second, and later ones only get acks.
func Start(t testing.TB, scripts ...Script) string {
	var connectionCount atomic.Int64
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var script Script
		if index := int(connectionCount.Add(1)) - 1; index < len(scripts) {
			script = scripts[index]
		}
		connection, err := websocket.Accept(writer, request, &websocket.AcceptOptions{Subprotocols: []string{"bearer"}})
		if err != nil {
			return
		}
		defer connection.CloseNow() //nolint:errcheck // The client may have closed first.
		for err == nil {
			err = answerMessage(t.Context(), connection, script)
		}
	}))
	t.Cleanup(server.Close)
	return server.URL + "/ws"
}

func answerMessage(ctx context.Context, connection *websocket.Conn, script Script) error {
	var message api.SubscriptionMessage
	if err := wsjson.Read(ctx, connection, &message); err != nil {
		return err
	}
	var step Step
	if message.Type == api.SubscriptionMessageTypeSubscribe {
		step = script[message.Channel]
	}
	for _, reply := range append([]any{api.AckMessage{Type: api.AckMessageTypeAck, ID: message.ID}}, step.Events...) {
		if err := wsjson.Write(ctx, connection, reply); err != nil {
			return err
		}
	}
	if step.CloseCode != 0 {
		return connection.Close(websocket.StatusCode(step.CloseCode), "scripted close")
	}
	return nil
}
