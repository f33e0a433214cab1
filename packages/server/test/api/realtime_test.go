package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/realtime"
	"covey.app/server/test/harness"
)

func TestTheHandshakeNeedsAValidToken(t *testing.T) {
	f := startTrafficFixture(t)
	for _, subprotocols := range [][]string{nil, {"bearer"}, {"bearer", "expired"}} {
		_, response, err := websocket.Dial(t.Context(), f.URL+"/ws", &websocket.DialOptions{Subprotocols: subprotocols})
		require.Error(t, err)
		assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
		require.NoError(t, response.Body.Close())
	}
}

func TestTheHandshakeAcceptsAnAuthorizationHeader(t *testing.T) {
	f := startTrafficFixture(t)
	header := http.Header{"Authorization": {"Bearer " + f.CreateDriver().AccessToken()}}

	socket := harness.DialSocket(t, f.URL+"/ws", &websocket.DialOptions{HTTPHeader: header})

	assert.Empty(t, socket.Send(harness.Object{"type": "ping"}))
}

func TestHeartbeatsComeOnConnectionAndThenAtIntervals(t *testing.T) {
	f := startTrafficFixture(t)
	socket := f.CreateDriver().OpenSocket()
	assert.Equal(t, f.Clock.Now(), harness.WaitForMessage[api.HeartbeatMessage](socket, "heartbeat").AsOf)

	f.Clock.Advance(realtime.HeartbeatInterval)

	assert.Equal(t, f.Clock.Now(), harness.WaitForMessage[api.HeartbeatMessage](socket, "heartbeat").AsOf)
}

func TestAnAnswerCarriesTheMessagesID(t *testing.T) {
	socket := startTrafficFixture(t).CreateDriver().OpenSocket()

	require.NoError(t, socket.Write([]byte(`{"type":"ping","id":7}`)))
	require.NoError(t, socket.Write([]byte(`{"type":"subscribe","id":8,"channel":5}`)))

	assert.Equal(t, new(7), harness.WaitForMessage[api.AckMessage](socket, "ack").ID)
	assert.Equal(t, new(8), harness.WaitForMessage[api.RefusalMessage](socket, "refusal").ID)
}

func TestABadMessageIsRefusedAndTheSocketStaysOpen(t *testing.T) {
	socket := startTrafficFixture(t).CreateDriver().OpenSocket()

	assert.Equal(t, "malformed_message", socket.SendText(`{"type":`))
	assert.Equal(t, "unknown_message_type", socket.SendText(`{"type":"publish"}`))
	assert.Equal(t, "invalid_channel", socket.SendText(`{"type":"subscribe","channel":"users:all"}`))
	assert.Equal(t, "message_too_large", socket.SendText(strings.Repeat(" ", realtime.MaxMessageBytes+1)))
	assert.Empty(t, socket.SendText(`{"type":"ping"}`))
}

func TestAHugeMessageClosesTheSocket(t *testing.T) {
	socket := startTrafficFixture(t).CreateDriver().OpenSocket()

	// The server can close before it has read everything, which fails the write.
	_ = socket.Write(make([]byte, 5*realtime.MaxMessageBytes))

	assert.Contains(t, []int{1009, -1}, socket.WaitForClose())
}

func TestTooFrequentMessagesAreRefused(t *testing.T) {
	socket := startTrafficFixture(t).CreateDriver().OpenSocket()

	for range 2000 {
		require.NoError(t, socket.Write([]byte(`{"type":"ping"}`)))
	}

	assert.Equal(t, "rate_limited", harness.WaitForMessage[api.RefusalMessage](socket, "refusal").Code)
}

func TestChannelsBeyondTheLimitAreRefused(t *testing.T) {
	socket := startTrafficFixture(t).CreateDriver().OpenSocket()

	for index := range realtime.MaxChannelCount + 1 {
		require.NoError(t, socket.Write(fmt.Appendf(nil, `{"type":"subscribe","id":%d,"channel":"segments:s%[1]d"}`, index)))
	}

	refusal := harness.WaitForMessage[api.RefusalMessage](socket, "refusal")
	assert.Equal(t, "subscription_limit_reached", refusal.Code)
	assert.Equal(t, new(realtime.MaxChannelCount), refusal.ID)
}

func TestSegmentsBeyondTheLimitAreRefusedUntilOthersAreReleased(t *testing.T) {
	socket := startTrafficFixture(t).CreateDriver().OpenSocket()
	largeChannel := "segments:" + strings.Join(slices.Repeat([]string{"a"}, realtime.MaxSegmentCount), ",")
	socket.Subscribe(largeChannel, largeChannel)

	assert.Equal(t, "subscription_limit_reached", socket.Send(harness.Object{"type": "subscribe", "channel": "segments:b"}))
	assert.Empty(t, socket.Send(harness.Object{"type": "unsubscribe", "channel": largeChannel}))
	socket.Subscribe("segments:b")
}

func TestSocketsBeyondAnAccountsLimitAreClosed(t *testing.T) {
	driver := startTrafficFixture(t).CreateDriver()
	for range realtime.MaxSocketsPerUser {
		harness.WaitForMessage[api.HeartbeatMessage](driver.OpenSocket(), "heartbeat")
	}

	assert.Equal(t, 4429, driver.OpenSocket().WaitForClose())
}

func TestAReportOnOneNodeReachesADriverOnAnotherWithItsUpdateAndRemoval(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.onNode(f.StartNode()).createViewer(f.eastbound).watchRoute()
	waitForEvent := func() api.IncidentEvent {
		return harness.WaitForMessage[api.IncidentEvent](viewer.socket, "incident_new", "incident_update")
	}

	crash := f.createViewer(f.eastbound).reportCrash(2)
	assert.Equal(t, api.IncidentEvent{Type: api.IncidentEventTypeIncidentNew, Incident: crash}, waitForEvent())

	for range 3 {
		f.CreateDriver().Put("/incidents/"+crash.ID.String()+"/vote", harness.Object{"vote": "gone"}).RequireStatus(200)
	}
	update := waitForEvent()
	assert.Equal(t, api.IncidentEventTypeIncidentUpdate, update.Type)
	assert.Equal(t, 1, update.Incident.Dismisses)
	assert.Equal(t, crash.ID, harness.WaitForMessage[api.IncidentRemovedEvent](viewer.socket, "incident_removed").IncidentID)
}

func TestAnIncidentReachesOnlyTheCurrentSubscribersOfItsRegion(t *testing.T) {
	f := startTrafficFixture(t)
	reporter, former := f.createViewer(f.eastbound).watchRoute(), f.createViewer(f.eastbound).watchRoute()
	distant := f.CreateDriver().OpenSocket().Subscribe("incidents:r1c1")
	for _, name := range former.route.Regions {
		require.Empty(t, former.socket.Send(harness.Object{"type": "unsubscribe", "channel": "incidents:" + name}))
	}

	reporter.reportCrash(2)

	assert.Len(t, reporter.socket.ListMessages("incident_new"), 1)
	assert.Empty(t, former.socket.ListMessages("incident_new"))
	assert.Empty(t, distant.ListMessages("incident_new"))
}

func TestShutdownSendsEachClientACloseFrame(t *testing.T) {
	f := startTrafficFixture(t)
	first, second := f.createViewer(f.eastbound).watchRoute(), f.createViewer(f.eastbound).watchRoute()

	f.Stop()

	assert.Equal(t, 1001, first.socket.WaitForClose())
	assert.Equal(t, 1001, second.socket.WaitForClose())
}

func TestASocketClosesWhenItsTokenExpires(t *testing.T) {
	f := startTrafficFixture(t)
	socket := f.CreateDriver().OpenSocket()
	f.Clock.Advance(account.AccessTokenLifetime - time.Second)
	require.Empty(t, socket.Send(harness.Object{"type": "ping"}))

	f.Clock.Advance(time.Second)

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestSignOutClosesThatSessionsSocketOnAnotherNode(t *testing.T) {
	f := startTrafficFixture(t)
	otherNode := f.onNode(f.StartNode())
	leaving, staying := otherNode.createViewer(f.eastbound).watchRoute(), otherNode.createViewer(f.eastbound)

	f.Anonymous().Post("/auth/logout", harness.Object{"refreshToken": leaving.Session().RefreshToken}).RequireStatus(204)

	assert.Equal(t, 4401, leaving.socket.WaitForClose())
	assert.Empty(t, staying.socket.Send(harness.Object{"type": "ping"}))
}
