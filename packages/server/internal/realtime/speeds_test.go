package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
)

func createGreenSpeed(segmentID string, mph float64) api.SegmentSpeed {
	return api.SegmentSpeed{SegmentID: segmentID, Mph: &mph, Color: api.TrafficColorGreen, Source: new(api.SpeedSourceCommunity)}
}

func parseChannels(t *testing.T, names ...string) map[string]channel {
	channels := map[string]channel{}
	for _, name := range names {
		parsed, err := parseChannel(name)
		require.NoError(t, err)
		channels[name] = *parsed
	}
	return channels
}

func TestSpeedIsPushedOnlyWhenItDiffersEnoughFromTheLastPush(t *testing.T) {
	yellow, blended := createGreenSpeed("a", 59), createGreenSpeed("a", 60)
	yellow.Color, blended.Source = api.TrafficColorYellow, new(api.SpeedSourceBlended)
	for name, testCase := range map[string]struct {
		updates       []api.SegmentSpeed
		expectedCount int
	}{
		"small change":         {[]api.SegmentSpeed{createGreenSpeed("a", 58)}, 0},
		"small changes add up": {[]api.SegmentSpeed{createGreenSpeed("a", 58), createGreenSpeed("a", 56)}, 1},
		"new color":            {[]api.SegmentSpeed{yellow}, 1},
		"new source":           {[]api.SegmentSpeed{blended}, 1},
		"grey":                 {[]api.SegmentSpeed{{SegmentID: "a", Color: api.TrafficColorGrey}}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			log := newSpeedChangeLog()
			log.record(createGreenSpeed("a", 60))
			since := log.getRevision()

			for _, update := range testCase.updates {
				log.record(update)
			}

			changes, _ := log.listChanges(parseChannels(t, "segments:a"), since)
			assert.Len(t, changes, testCase.expectedCount)
		})
	}
}

func TestSpeedChangesCoalescePerSubscribedSegment(t *testing.T) {
	log, channels := newSpeedChangeLog(), parseChannels(t, "segments:a,b", "segments:b,c")
	log.record(createGreenSpeed("a", 60))
	since := log.getRevision()
	log.record(createGreenSpeed("b", 60), createGreenSpeed("unsubscribed", 60))
	log.record(createGreenSpeed("b", 30), createGreenSpeed("c", 60))

	changes, revision := log.listChanges(channels, since)
	repeatedChanges, _ := log.listChanges(channels, revision)

	require.Len(t, changes, 2)
	assert.Equal(t, createGreenSpeed("b", 30), changes[0].speed)
	assert.Equal(t, createGreenSpeed("c", 60), changes[1].speed)
	assert.Empty(t, repeatedChanges)
}
