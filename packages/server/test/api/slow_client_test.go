package api_test

import (
	"context"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/region"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

// openUnreadSocket returns a connection that has subscribed to channel and reads nothing more.
func (f *trafficFixture) openUnreadSocket(channel string) *websocket.Conn {
	header := http.Header{"Authorization": {"Bearer " + f.CreateDriver().AccessToken()}}
	connection, _, err := websocket.Dial(f.t.Context(), f.URL+"/ws", &websocket.DialOptions{HTTPHeader: header}) //nolint:bodyclose // Dial closes the body.
	require.NoError(f.t, err)
	f.t.Cleanup(func() { _ = connection.CloseNow() })
	connection.SetReadLimit(-1)
	require.NoError(f.t, wsjson.Write(f.t.Context(), connection, harness.Object{"type": "subscribe", "channel": channel}))
	for message := (struct{ Type string }{}); message.Type != "ack"; {
		require.NoError(f.t, wsjson.Read(f.t.Context(), connection, &message))
	}
	return connection
}

// publishLargeEvent sets a 128 kB note on one public incident, so that few events fill the TCP buffers.
func (f *trafficFixture) publishLargeEvent(revision int) {
	position, _ := f.network.Snap(getEastboundPoint(1), nil, incident.SnapRadiusMi)
	require.NoError(f.t, f.App.Incidents.SyncPublic(f.t.Context(), []incident.PublicIncident{{
		FeedID: "a", Checksum: strconv.Itoa(revision), Type: api.IncidentTypeCrash, Note: strings.Repeat("a", 128<<10),
		Origin: position.Point, Positions: []roadgraph.Position{position},
	}}, f.network.Version))
}

// listCloseCodes returns the codes with which the node has closed sockets.
func (f *trafficFixture) listCloseCodes() (codes []string) {
	families, err := f.App.Metrics.Gather()
	require.NoError(f.t, err)
	for _, family := range families {
		for _, metric := range family.GetMetric() {
			if family.GetName() == "covey_sockets_closed_total" {
				codes = append(codes, metric.GetLabel()[0].GetValue())
			}
		}
	}
	return codes
}

func TestClientThatStopsReadingIsDroppedWhileOthersReceiveEvents(t *testing.T) {
	const maxEventCount = 500
	f := startTrafficFixture(t)
	channel := "incidents:" + region.GetName(getEastboundPoint(1))
	unread, reader := f.openUnreadSocket(channel), f.CreateDriver().OpenSocket().Subscribe(channel)

	for version := 1; len(f.listCloseCodes()) == 0 && version <= maxEventCount; version++ {
		f.publishLargeEvent(version)
		require.Equal(t, version, harness.WaitForMessage[api.IncidentEvent](reader, "incident_new", "incident_update").Incident.Version)
	}

	// The close frame cannot pass the full TCP buffers, so its code is read from the node's metrics.
	assert.Equal(t, []string{"4408"}, f.listCloseCodes())
	ctx, cancel := context.WithTimeout(t.Context(), testenv.WaitTimeout)
	defer cancel()
	for err := error(nil); err == nil; {
		_, _, err = unread.Read(ctx)
	}
	assert.NoError(t, ctx.Err(), "the socket is still open")
	assert.Empty(t, reader.Send(harness.Object{"type": "ping"}))
}
