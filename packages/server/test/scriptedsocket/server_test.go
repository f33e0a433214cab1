package scriptedsocket_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
	"covey.app/server/test/scriptedsocket"
)

func newSpeedEvent(mph float64, color api.TrafficColor) api.SegmentSpeedEvent {
	return api.SegmentSpeedEvent{
		Type:   api.SegmentSpeedEventTypeSegmentSpeed,
		Speeds: []api.SegmentSpeed{{SegmentID: "az-i10-112", Mph: &mph, Color: color}},
	}
}

func TestAReconnectingClientReceivesEachScriptInOrder(t *testing.T) {
	const channel = "segments:az-i10-112"
	free, slow, jammed := newSpeedEvent(60, "green"), newSpeedEvent(41, "yellow"), newSpeedEvent(9, "darkRed")
	url := scriptedsocket.Start(t,
		scriptedsocket.Script{channel: {Events: []any{free, slow}, CloseCode: 1001}},
		scriptedsocket.Script{channel: {Events: []any{jammed}}},
	)

	first := harness.DialSocket(t, url, nil).Subscribe(channel)
	assert.Equal(t, free, harness.WaitForMessage[api.SegmentSpeedEvent](first, "segment_speed"))
	assert.Equal(t, slow, harness.WaitForMessage[api.SegmentSpeedEvent](first, "segment_speed"))
	assert.Equal(t, 1001, first.WaitForClose())

	second := harness.DialSocket(t, url, nil).Subscribe(channel)
	assert.Equal(t, jammed, harness.WaitForMessage[api.SegmentSpeedEvent](second, "segment_speed"))
}

func TestAnotherChannelReceivesNoScriptedEvent(t *testing.T) {
	url := scriptedsocket.Start(t, scriptedsocket.Script{"segments:a": {Events: []any{newSpeedEvent(60, "green")}}})

	socket := harness.DialSocket(t, url, nil).Subscribe("segments:b")

	assert.Empty(t, socket.ListMessages("segment_speed"))
}
