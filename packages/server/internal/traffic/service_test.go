package traffic_test

import (
	"errors"
	"maps"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/testenv"
)

const day = 24 * time.Hour

type fixture struct {
	*traffic.Service
	t     *testing.T
	db    *gorm.DB
	clock *clockwork.FakeClock
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	clock := testenv.NewClock()
	return fixture{t: t, db: testenv.OpenDatabase(t, clock), clock: clock}.addIsolatedNode()
}

// addIsolatedNode returns a service on the same database that receives no events.
func (f fixture) addIsolatedNode() fixture {
	client, prefix := testenv.OpenRedis(f.t)
	f.Service = traffic.NewService(f.db, testenv.StartBus(f.t, client, prefix), f.clock, testenv.NewLogger(f.t))
	return f
}

func (f fixture) setPublicSpeed(mph float64) {
	require.NoError(f.t, f.StorePublicSpeeds(f.t.Context(), []traffic.PublicSpeed{{SegmentID: "a", Mph: mph, UpdatedAt: f.clock.Now()}}))
}

func (f fixture) getTypicalSpeeds(at time.Time) map[string]float64 {
	speeds, err := f.GetTypicalSpeeds(f.t.Context(), at)
	require.NoError(f.t, err)
	return speeds
}

func TestLoadCatchesUpOnMissedEvents(t *testing.T) {
	f := newFixture(t)
	other, now := f.addIsolatedNode(), f.clock.Now()
	require.NoError(t, f.StorePublicSpeeds(t.Context(), []traffic.PublicSpeed{
		{SegmentID: "a", Mph: 40, UpdatedAt: now}, {SegmentID: "a", Mph: 50, UpdatedAt: now}, {SegmentID: "a", Mph: 9, UpdatedAt: now.Add(-time.Minute)},
	}))
	for driver := range traffic.Pseudonym(3) {
		require.NoError(t, f.StoreProbes(t.Context(), []traffic.Probe{{Driver: driver, SegmentIDs: []string{"b", "a"}, Mph: 20, RecordedAt: now}}))
	}

	require.NoError(t, other.Load(t.Context()))

	assert.Len(t, maps.Collect(other.GetSpeeds().All()), 2)
	assert.Equal(t, maps.Collect(f.GetSpeeds().All()), maps.Collect(other.GetSpeeds().All()))
	assert.ElementsMatch(t, f.ListLastProbes(), other.ListLastProbes())
}

func TestEmptyBatchesAreAccepted(t *testing.T) {
	f := newFixture(t)

	assert.NoError(t, f.StorePublicSpeeds(t.Context(), nil))
	assert.NoError(t, f.StoreProbes(t.Context(), []traffic.Probe{{Driver: 1, RecordedAt: f.clock.Now()}}))
	assert.NoError(t, f.RecordHistory(t.Context()))
}

func TestQueuedProbesSurviveAFailedWrite(t *testing.T) {
	f := newFixture(t)
	writeError := errors.New("database is unavailable")
	f.AddProbeWriter(func(*gorm.DB, []traffic.Probe) error { return writeError })
	require.NoError(t, f.QueueProbe(traffic.Probe{Driver: 1, SegmentIDs: []string{"a"}, Mph: 20, RecordedAt: f.clock.Now()}))

	f.FlushProbes(t.Context())
	assert.Empty(t, f.ListSamples([]string{"a"}))

	writeError = nil
	f.FlushProbes(t.Context())
	assert.Len(t, f.ListSamples([]string{"a"}), 1)
}

func TestAPseudonymIsTheSameOnEveryNodeAndChangesAtPhoenixMidnight(t *testing.T) {
	f := newFixture(t)
	user, otherUser := testenv.CreateUser(t, f.db, api.RoleDriver), testenv.CreateUser(t, f.db, api.RoleDriver)
	morning, err := f.GetPseudonym(t.Context(), user.ID)
	require.NoError(t, err)
	other, err := f.GetPseudonym(t.Context(), otherUser.ID)
	require.NoError(t, err)

	f.clock.Advance(17*time.Hour - time.Second)
	evening, err := f.addIsolatedNode().GetPseudonym(t.Context(), user.ID)
	require.NoError(t, err)
	f.clock.Advance(time.Second)
	nextDay, err := f.GetPseudonym(t.Context(), user.ID)
	require.NoError(t, err)

	assert.Equal(t, morning, evening)
	assert.NotEqual(t, morning, nextDay)
	assert.NotEqual(t, morning, other)
}

func TestTypicalSpeedsAverageThePreviousFourWeekdaysAtThatHour(t *testing.T) {
	f := newFixture(t)
	tuesday := f.clock.Now()
	assert.Empty(t, f.getTypicalSpeeds(tuesday))
	// Monday, Friday, Thursday and Wednesday count; today, the weekend and last Tuesday do not.
	for daysAgo, mph := range []float64{99, 10, 99, 99, 20, 30, 40, 99} {
		require.NoError(t, f.StoreHistory(t.Context(), tuesday.AddDate(0, 0, -daysAgo), map[string]float64{"a": mph}))
	}

	assert.Equal(t, map[string]float64{"a": 25}, f.getTypicalSpeeds(tuesday.Add(59*time.Minute)))
	assert.Empty(t, f.getTypicalSpeeds(tuesday.Add(time.Hour)))
}

func TestHistoryAddsEachSamplingPeriodOnce(t *testing.T) {
	f := newFixture(t)
	f.setPublicSpeed(60)
	require.NoError(t, f.RecordHistory(t.Context()))
	require.NoError(t, f.RecordHistory(t.Context()))
	f.clock.Advance(traffic.HistorySampleInterval)
	f.setPublicSpeed(20)
	require.NoError(t, f.RecordHistory(t.Context()))

	assert.Equal(t, map[string]float64{"a": 40}, f.getTypicalSpeeds(f.clock.Now().Add(day)))
}

func TestCleanupKeepsTheOldestHistoryInUse(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.StoreHistory(t.Context(), f.clock.Now().Add(-6*day), map[string]float64{"a": 30}))
	f.clock.Advance(59 * time.Minute)

	require.NoError(t, f.DeleteExpiredData(t.Context()))

	assert.Equal(t, map[string]float64{"a": 30}, f.getTypicalSpeeds(f.clock.Now()))
}
