package community_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/community"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/testenv"
)

type fixture struct {
	*community.Service
	t        *testing.T
	clock    *clockwork.FakeClock
	traffic  *traffic.Service
	network  *roadgraph.Network
	viewerID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	clock := testenv.NewClock()
	db := testenv.OpenDatabase(t, clock)
	client, prefix := testenv.OpenRedis(t)
	bus := testenv.StartBus(t, client, prefix)
	trafficService := traffic.NewService(db, bus, clock, testenv.NewLogger(t))
	return fixture{
		Service: community.NewService(db, bus, trafficService, clock), t: t, clock: clock, traffic: trafficService,
		network: roadgraphtest.NewGrid(t), viewerID: testenv.CreateUser(t, db, api.RoleDriver).ID,
	}
}

// traceBaseline returns a part of Baseline Rd, an arterial with a free-flow speed of 30 mph.
func (f fixture) traceBaseline(fromMi, toMi float64) roadgraph.Path {
	return roadgraphtest.TracePath(f.t, f.network, roadgraphtest.At(fromMi, 0), roadgraphtest.At(toMi, 0))
}

// drive stores one probe over path for each of drivers.
func (f fixture) drive(path roadgraph.Path, mph float64, drivers ...traffic.Pseudonym) {
	var probes []traffic.Probe
	for _, driver := range drivers {
		probes = append(probes, traffic.Probe{Driver: driver, SegmentIDs: path.SegmentIDs(), Mph: mph, RecordedAt: f.clock.Now()})
	}
	require.NoError(f.t, f.traffic.StoreProbes(f.t.Context(), probes))
}

func (f fixture) describe(path roadgraph.Path) api.RouteCommunity {
	result, err := f.Describe(f.t.Context(), f.viewerID, path)
	require.NoError(f.t, err)
	result.Sections = f.ListSections(path)
	return result
}

func TestAMemberDroveAMileOfTheRouteInItsDirection(t *testing.T) {
	f := newFixture(t)
	f.drive(f.traceBaseline(0, 1), 30, 1, 2)
	f.drive(f.traceBaseline(3, 6), 30, 3)
	f.drive(f.traceBaseline(3.7, 6), 30, 4)
	f.drive(f.traceBaseline(4, 0), 30, 5)

	assert.Equal(t, new(3), f.CountDriversToday(f.traceBaseline(0, 4)))
}

func TestRepeatingOneSegmentDoesNotAddUpToAMile(t *testing.T) {
	f := newFixture(t)
	for range 4 {
		f.drive(f.traceBaseline(0, 0.3), 30, 1, 2, 3)
		f.clock.Advance(15 * time.Minute)
	}

	assert.Nil(t, f.CountDriversToday(f.traceBaseline(0, 4)))
}

func TestHalfOfARouteUnderAMileIsEnough(t *testing.T) {
	f := newFixture(t)

	f.drive(f.traceBaseline(0, 0.3), 30, 1, 2, 3)

	assert.Equal(t, new(3), f.CountDriversToday(f.traceBaseline(0, 0.6)))
}

func TestTwoDriversShowNowhere(t *testing.T) {
	f := newFixture(t)
	path := f.traceBaseline(0, 4)
	expected := f.describe(path)

	f.drive(path, 30, 1, 2)

	assert.Equal(t, expected, f.describe(path))
}

func TestResidentialStreetsAreLeftOutOfEverything(t *testing.T) {
	f := newFixture(t)
	palmLane := roadgraphtest.TracePath(t, f.network, roadgraphtest.At(0, 1), roadgraphtest.At(3, 1))

	f.drive(palmLane, 25, 1, 2, 3, 4)

	actual := f.describe(palmLane)
	assert.Equal(t, api.DailyCounts{QuarterHours: []api.QuarterHourCount{}}, actual.Daily)
	assert.Empty(t, actual.Ahead)
	assert.Empty(t, actual.Sections)
}

func TestTheCountStartsAgainAtPhoenixMidnight(t *testing.T) {
	f := newFixture(t)
	path := f.traceBaseline(0, 2)
	f.drive(path, 30, 1, 2, 3, 4)

	f.clock.Advance(17*time.Hour - time.Second)
	assert.Equal(t, new(4), f.CountDriversToday(path))
	f.clock.Advance(time.Second)
	assert.Nil(t, f.CountDriversToday(path))
	f.drive(path, 30, 5, 6, 7)
	assert.Equal(t, new(3), f.CountDriversToday(path))
}

func TestQuarterHoursStartAtTheFirstWithThreeDriversAndSuppressSmallOnes(t *testing.T) {
	f := newFixture(t)
	path, start := f.traceBaseline(0, 2), f.clock.Now()
	for _, drivers := range [][]traffic.Pseudonym{{1}, {2, 3, 4}, {5, 6}, {1, 7, 8, 9}} {
		f.drive(path, 30, drivers...)
		f.clock.Advance(15 * time.Minute)
	}

	assert.Equal(t, api.DailyCounts{DriversToday: new(9), QuarterHours: []api.QuarterHourCount{
		{StartsAt: start.Add(15 * time.Minute), Drivers: new(3)},
		{StartsAt: start.Add(30 * time.Minute)},
		{StartsAt: start.Add(45 * time.Minute), Drivers: new(4)},
		{StartsAt: start.Add(60 * time.Minute)},
	}}, f.describe(path).Daily)
}

func TestDriversAreOnTheRouteUntilTheyLeaveItOrFallSilent(t *testing.T) {
	f := newFixture(t)
	path := f.traceBaseline(0, 2)
	f.drive(path, 30, 1, 2, 3, 4)
	f.clock.Advance(time.Minute)

	f.drive(f.traceBaseline(2, 3), 30, 4)
	assert.Equal(t, new(3), f.describe(path).Daily.DriversNow)
	f.clock.Advance(time.Minute + 2*time.Second)
	assert.Nil(t, f.describe(path).Daily.DriversNow)
}

func TestDriversAheadAreTheOthersInTheNextFiveMiles(t *testing.T) {
	f := newFixture(t)
	viewer, err := f.traffic.GetPseudonym(t.Context(), f.viewerID)
	require.NoError(t, err)
	f.drive(f.traceBaseline(1, 1.3), 40, 1, 2, viewer)
	f.drive(f.traceBaseline(5, 5.3), 10, 3, 4, 5)

	assert.Equal(t, []api.DriversAhead{
		{OffsetMi: 1, Drivers: 5, Mph: 10}, {OffsetMi: 2, Drivers: 3, Mph: 10}, {OffsetMi: 3, Drivers: 3, Mph: 10},
		{OffsetMi: 4, Drivers: 3, Mph: 10}, {OffsetMi: 5, Drivers: 3, Mph: 10},
	}, f.describe(f.traceBaseline(0, 6)).Ahead)
}

func TestSectionsFollowRoadsAndDivideWhereTheColorChanges(t *testing.T) {
	f := newFixture(t)
	f.drive(f.traceBaseline(0, 2), 40, 1, 2, 3, 4)
	f.drive(f.traceBaseline(2, 4), 5, 5, 6, 7)
	path := roadgraphtest.TracePath(t, f.network, roadgraphtest.At(0, 0), roadgraphtest.At(4, 0), roadgraphtest.At(4, 4))

	sections := f.describe(path).Sections

	var actual []string
	for _, section := range sections {
		actual = append(actual, fmt.Sprintf("%s %.0f mi %s", section.Road.Name, section.LengthMi, section.Color))
	}
	require.Equal(t, []string{"Baseline Rd 2 mi green", "Baseline Rd 2 mi darkRed", "N 5th St 4 mi grey"}, actual)
	assert.Equal(t, []*int{new(4), new(40), new(3), new(5), nil, nil}, []*int{
		sections[0].Drivers, sections[0].Mph, sections[1].Drivers, sections[1].Mph, sections[2].Drivers, sections[2].Mph,
	})
	assert.Equal(t, sections[1].FromStreet, sections[0].ToStreet)
	assert.Equal(t, new("N 5th St"), sections[1].ToStreet)
	assert.Equal(t, new("Baseline Rd"), sections[2].FromStreet)
}

func TestTheTrendComparesTheLastFiveMinutesWithTheFiveBefore(t *testing.T) {
	f := newFixture(t)
	for index := range 4 {
		f.drive(f.traceBaseline(float64(index), float64(index+1)), 30, 1, 2, 3)
		f.clock.Advance(time.Second)
	}
	f.clock.Advance(6 * time.Minute)
	f.drive(f.traceBaseline(0, 1), 25, 4, 5, 6)
	f.drive(f.traceBaseline(1, 2), 34, 7, 8, 9)
	f.drive(f.traceBaseline(2, 3), 35, 10, 11, 12)
	f.drive(f.traceBaseline(3, 4), 5, 13, 14)

	for index, expected := range []*api.SpeedTrend{new(api.SpeedTrendSlowing), new(api.SpeedTrendSteady), new(api.SpeedTrendImproving), nil} {
		assert.Equal(t, expected, f.describe(f.traceBaseline(float64(index), float64(index+1))).Sections[0].Trend, "mile %d", index)
	}
}

func TestAWatchSendsChangesAtMostEveryFiveSecondsAndDailyCountsOnceAMinute(t *testing.T) {
	f := newFixture(t)
	path := f.traceBaseline(0, 2)
	watch := f.NewWatch(f.viewerID, uuid.New(), path)
	f.drive(path, 30, 1, 2, 3)

	var aheadSeconds, dailySeconds []int
	for second := 1; second <= 120; second++ {
		f.clock.Advance(time.Second)
		if second <= 12 {
			f.drive(path, 30, traffic.Pseudonym(100+second))
		}
		update, err := watch.GetUpdate(t.Context())
		require.NoError(t, err)
		if update != nil && update.Ahead != nil {
			aheadSeconds = append(aheadSeconds, second)
		}
		if update != nil && update.Daily != nil {
			dailySeconds = append(dailySeconds, second)
		}
	}

	assert.Equal(t, []int{5, 10, 15}, aheadSeconds)
	assert.Equal(t, []int{60}, dailySeconds)
}
