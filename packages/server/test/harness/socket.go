package harness

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/httpapi"
	"covey.app/server/test/testenv"
)

var getSpecification = sync.OnceValues(httpapi.GetSpec)

// Socket is a WebSocket client that records what it receives. Use it from the test's goroutine.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
	// takenIndexes marks the messages that takeMessage has returned.
	takenIndexes map[int]bool

	mutex     sync.Mutex
	messages  []json.RawMessage
	readError error
}

// OpenSocket connects to GET /ws as the app does.
func (c *Client) OpenSocket() *Socket {
	return DialSocket(c.server.t, c.server.URL+"/ws", &websocket.DialOptions{Subprotocols: []string{"bearer", c.AccessToken()}})
}

// DialSocket returns a socket that closes after the test.
func DialSocket(t testing.TB, url string, options *websocket.DialOptions) *Socket {
	t.Helper()
	connection, _, err := websocket.Dial(t.Context(), url, options) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)
	connection.SetReadLimit(-1)
	socket := &Socket{t: t, connection: connection, takenIndexes: map[int]bool{}}
	t.Cleanup(socket.Close)
	go socket.recordMessages()
	return socket
}

func (s *Socket) recordMessages() {
	for {
		_, message, err := s.connection.Read(context.Background())
		s.mutex.Lock()
		if s.readError = err; err == nil {
			s.messages = append(s.messages, message)
		}
		s.mutex.Unlock()
		if err != nil {
			return
		}
	}
}

// Close drops the connection.
func (s *Socket) Close() { _ = s.connection.CloseNow() }

// Write sends payload without waiting for an answer.
func (s *Socket) Write(payload []byte) error {
	return s.connection.Write(s.t.Context(), websocket.MessageText, payload)
}

// SendText sends a message and returns the code of its refusal, or "" for an ack.
func (s *Socket) SendText(text string) string {
	s.t.Helper()
	require.NoError(s.t, s.Write([]byte(text)))
	return WaitForMessage[api.RefusalMessage](s, "ack", "refusal").Code
}

// Send is SendText for a message that is encoded as JSON.
func (s *Socket) Send(message any) string {
	s.t.Helper()
	encoded, err := json.Marshal(message)
	require.NoError(s.t, err)
	return s.SendText(string(encoded))
}

// SendProbe is Send for a probe on a route.
func (s *Socket) SendProbe(mph float64, segmentIDs ...string) string {
	s.t.Helper()
	return s.Send(Object{"type": "probe", "mph": mph, "segmentIds": segmentIDs})
}

// Subscribe requires an ack for each channel.
func (s *Socket) Subscribe(channels ...string) *Socket {
	s.t.Helper()
	for _, channel := range channels {
		require.Empty(s.t, s.Send(Object{"type": "subscribe", "channel": channel}), channel)
	}
	return s
}

// ListMessages returns everything that the server had queued when it answered a ping sent now,
// or with messageTypes only the messages of those types.
func (s *Socket) ListMessages(messageTypes ...string) []json.RawMessage {
	s.t.Helper()
	require.Empty(s.t, s.Send(Object{"type": "ping"}))
	messages, _ := s.getState()
	return slices.DeleteFunc(messages, func(message json.RawMessage) bool {
		return len(messageTypes) > 0 && !hasType(message, messageTypes)
	})
}

// WaitForMessage returns the oldest message of one of messageTypes that it has not returned before.
// The message must match the schema ServerMessage.
func WaitForMessage[Message any](s *Socket, messageTypes ...string) Message {
	s.t.Helper()
	var payload json.RawMessage
	testenv.WaitUntil(s.t, func() bool {
		payload = s.takeMessage(messageTypes)
		return payload != nil
	})
	var message Message
	var value any
	require.NoError(s.t, json.Unmarshal(payload, &message))
	require.NoError(s.t, json.Unmarshal(payload, &value))
	specification, err := getSpecification()
	require.NoError(s.t, err)
	require.NoError(s.t, specification.Components.Schemas["ServerMessage"].Value.VisitJSON(value))
	return message
}

// takeMessage returns nil when no such message has arrived yet.
func (s *Socket) takeMessage(messageTypes []string) json.RawMessage {
	s.t.Helper()
	messages, readError := s.getState()
	for index, message := range messages {
		if !s.takenIndexes[index] && hasType(message, messageTypes) {
			s.takenIndexes[index] = true
			return message
		}
	}
	require.NoError(s.t, readError, "the socket closed before a message of type %v", messageTypes)
	return nil
}

// WaitForClose returns the code of the server's close frame, or -1 when the socket ended without one.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	var readError error
	testenv.WaitUntil(s.t, func() bool {
		_, readError = s.getState()
		return readError != nil
	})
	return int(websocket.CloseStatus(readError))
}

func (s *Socket) getState() ([]json.RawMessage, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages), s.readError
}

func hasType(message json.RawMessage, messageTypes []string) bool {
	var header struct{ Type string }
	return json.Unmarshal(message, &header) == nil && slices.Contains(messageTypes, header.Type)
}
