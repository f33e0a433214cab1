package feed_test

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/feed"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/fakefeed"
	"covey.app/server/test/testenv"
)

// recordingStore keeps what the last poll stored.
type recordingStore struct {
	callCount int
	incidents []incident.PublicIncident
	speeds    []traffic.PublicSpeed
}

func (s *recordingStore) SyncPublic(_ context.Context, listed []incident.PublicIncident, _ int64) error {
	s.callCount++
	s.incidents = listed
	return nil
}

func (s *recordingStore) StorePublicSpeeds(_ context.Context, speeds []traffic.PublicSpeed) error {
	s.callCount++
	s.speeds = speeds
	return nil
}

type pollFixture struct {
	server         *fakefeed.Server
	store          *recordingStore
	events, speeds feed.PublicFeed
	segmentID      string
}

func newPollFixture(t testing.TB) pollFixture {
	t.Helper()
	f := pollFixture{server: fakefeed.Start(), store: &recordingStore{}}
	t.Cleanup(f.server.Close)
	networks := roadgraph.NewStore(roadgraphtest.NewGrid(t))
	f.segmentID = networks.Current().Segments()[0].ID
	var err error
	f.events, err = feed.NewEventFeed(f.server.Events.URL, fakefeed.Key, testenv.NewClock(), networks, f.store)
	require.NoError(t, err)
	f.speeds, err = feed.NewSpeedFeed(f.server.Speeds.URL, testenv.NewClock(), networks, f.store)
	require.NoError(t, err)
	return f
}

func TestBadRecordIsSkippedAndCounted(t *testing.T) {
	f := newPollFixture(t)
	f.server.Events.SetRecords(newCrash(nil), 7, newFreewayEvent("Graffiti", "Graffiti"))

	result, err := f.events.Poll(t.Context())

	require.NoError(t, err)
	assert.Equal(t, map[feed.Outcome]int{feed.OutcomeKept: 1, feed.OutcomeRejected: 1, feed.OutcomeIgnoredType: 1}, result.RecordCounts)
	assert.Len(t, f.store.incidents, 1)
}

func TestFailedReplyStoresNothingAndRevealsNoKey(t *testing.T) {
	replyWith := func(status int, body string) func(*fakefeed.Server) {
		return func(server *fakefeed.Server) { server.Events.SetReply(status, body) }
	}
	redirectTo := func(location string) func(*fakefeed.Server) {
		return func(server *fakefeed.Server) {
			server.Events.SetHandler(func(w http.ResponseWriter, _ *http.Request) {
				w.Header().Set("Location", location)
				w.WriteHeader(http.StatusFound)
			})
		}
	}
	for name, breakFeed := range map[string]func(*fakefeed.Server){
		"throttled":             replyWith(http.StatusTooManyRequests, "[]"),
		"error quoting the key": replyWith(http.StatusBadRequest, "Invalid Key "+fakefeed.Key),
		"HTML":                  replyWith(http.StatusOK, "<html>"),
		"truncated":             replyWith(http.StatusOK, `[{"ID": 1`),
		"object":                replyWith(http.StatusOK, "{}"),
		"null":                  replyWith(http.StatusOK, "null"),
		"only bad records":      replyWith(http.StatusOK, `[{"id": 1}, {"id": 2}]`),
		"oversized":             replyWith(http.StatusOK, "["+strings.Repeat(" ", feed.MaxReplyBytes)+"]"),
		"redirect":              redirectTo("/speeds"),
		"malformed redirect":    redirectTo("/%zz?key=" + fakefeed.Key),
		"connection dropped": func(server *fakefeed.Server) {
			server.Events.SetHandler(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newPollFixture(t)
			breakFeed(f.server)

			_, err := f.events.Poll(t.Context())

			require.Error(t, err)
			assert.NotContains(t, err.Error(), fakefeed.Key)
			assert.Zero(t, f.store.callCount)
		})
	}
}

func TestStalledPollEndsWithItsContext(t *testing.T) {
	f := newPollFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	f.server.Events.SetHandler(func(_ http.ResponseWriter, r *http.Request) {
		cancel()
		<-r.Context().Done()
	})

	_, err := f.events.Poll(ctx)

	assert.ErrorContains(t, err, "context canceled")
}

func TestInvalidURLIsRefusedWithoutBeingQuoted(t *testing.T) {
	_, err := feed.NewEventFeed("feed.test/event?key=secret", "", nil, nil, nil)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}

func TestSpeedRecordsAreValidated(t *testing.T) {
	f := newPollFixture(t)
	newSpeed := func(segmentID string, mph float64, age time.Duration) fakefeed.Speed {
		return fakefeed.Speed{SegmentID: segmentID, Mph: mph, UpdatedAt: now.Add(-age)}
	}
	f.server.Speeds.SetRecords(
		newSpeed(f.segmentID, 41, time.Minute),
		newSpeed(f.segmentID, 55, 2*time.Minute),
		newSpeed(f.segmentID, 30, traffic.MaxPublicSpeedAge+time.Second),
		newSpeed("unknown", 30, 0),
		newSpeed(f.segmentID, -1, 0),
		newSpeed(f.segmentID, feed.MaxMph+1, 0),
		newSpeed(f.segmentID, 30, -feed.MaxClockSkew-time.Second),
		fields{"segmentId": f.segmentID, "updatedAt": now},
	)

	result, err := f.speeds.Poll(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []traffic.PublicSpeed{{SegmentID: f.segmentID, Mph: 41, UpdatedAt: now.Add(-time.Minute)}}, f.store.speeds)
	assert.Equal(t, feed.PollResult{DataAt: now.Add(-time.Minute), RecordCounts: map[feed.Outcome]int{
		feed.OutcomeKept: 2, feed.OutcomeIgnoredTime: 1, feed.OutcomeIgnoredRoad: 1, feed.OutcomeRejected: 4,
	}}, result)
}

func FuzzSpeedReply(f *testing.F) {
	fixture := newPollFixture(f)
	seed, err := json.Marshal([]fakefeed.Speed{{SegmentID: fixture.segmentID, Mph: 41, UpdatedAt: now}})
	require.NoError(f, err)
	f.Add(string(seed))
	f.Fuzz(func(t *testing.T, body string) {
		fixture.server.Speeds.SetReply(http.StatusOK, body)

		_, _ = fixture.speeds.Poll(t.Context())

		for _, speed := range fixture.store.speeds {
			require.True(t, speed.Mph >= 0 && speed.Mph <= feed.MaxMph)
			require.WithinRange(t, speed.UpdatedAt, now.Add(-traffic.MaxPublicSpeedAge), now.Add(feed.MaxClockSkew))
		}
	})
}
