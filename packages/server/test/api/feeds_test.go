package api_test

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/feed"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/jobs"
	"covey.app/server/test/fakefeed"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

type feedFixture struct {
	*harness.Server
	t    *testing.T
	feed *fakefeed.Server
}

// startWithFeeds leaves out the feeds whose variables are named in disabledVariables.
func startWithFeeds(t *testing.T, disabledVariables ...string) feedFixture {
	t.Parallel()
	fake := fakefeed.Start()
	t.Cleanup(fake.Close)
	environment := fake.GetEnvironment()
	for _, name := range disabledVariables {
		delete(environment, name)
	}
	return feedFixture{harness.Start(t, environment), t, fake}
}

func (f feedFixture) pollAfter(delay time.Duration) error {
	f.Clock.Advance(delay)
	return f.App.Jobs.RunTask(f.t.Context(), jobs.TaskPollFeeds)
}

func (f feedFixture) newCommuteEvent(subtype, headline string) fakefeed.Event {
	return fakefeed.NewADOTEvent(1, subtype, headline, "I-10", "West", tempeI10, f.Clock.Now())
}

func TestPolledCrashIsOnTheRouteUntilASuccessfulPollOmitsIt(t *testing.T) {
	f := startWithFeeds(t)
	driver := f.CreateDriver()
	query := "?routeId=" + driver.CreateRoute("Commute", rayRoad, harness.Downtown).ID.String()
	f.feed.Events.SetRecords(
		fakefeed.NewCityEvent(2, "injury accident", "I10 @ W GUADALUPE RD WB SO ,TMP", tempeI10.Translate(0, 0.1), f.Clock.Now()),
		f.newCommuteEvent("crashLlane", "Crash blocking the left lane"),
	)
	require.NoError(t, f.pollAfter(0))

	f.feed.Events.SetReply(http.StatusTooManyRequests, "")
	require.Error(t, f.pollAfter(time.Hour))
	actual := listActiveIncidents(driver, query)
	require.Len(t, actual, 1)
	assert.Equal(t, api.IncidentSourcePublic, actual[0].Source)
	assert.Equal(t, "Blocking the left lane", actual[0].Note)

	f.feed.Events.SetRecords()
	require.NoError(t, f.pollAfter(feed.PollInterval))
	assert.Empty(t, listActiveIncidents(driver, query))
}

func TestPolledClosureIsAvoidedByRouting(t *testing.T) {
	f := startWithFeeds(t)
	driver := f.CreateDriver()
	f.feed.Events.SetRecords(f.newCommuteEvent("RoadClosedDueToCrash", "Road closed due to a crash"))
	usualSegmentIDs := driver.PlanRoute("Usual", rayRoad, harness.Downtown).SegmentIds

	require.NoError(t, f.pollAfter(0))

	closedSegmentID := listActiveIncidents(driver, "")[0].SegmentID
	require.Contains(t, usualSegmentIDs, closedSegmentID)
	testenv.WaitUntil(t, func() bool {
		path, err := f.App.Routing.GetPlanner().FindPath([]geo.Point{geo.Point(rayRoad), geo.Point(harness.Downtown)})
		require.NoError(t, err)
		return !slices.Contains(path.SegmentIDs(), closedSegmentID)
	})
}

func TestEventsAreDelayedOnEveryNodeFifteenMinutesAfterTheLastSuccessfulPoll(t *testing.T) {
	f := startWithFeeds(t, "SPEED_FEED_URL")
	require.NoError(t, f.pollAfter(time.Minute))
	f.feed.Events.SetReply(http.StatusInternalServerError, "")

	require.Error(t, f.pollAfter(feed.MaxDataAge))
	assert.False(t, f.App.Feeds.IsOfficialDataDelayed())
	f.Clock.Advance(time.Second)
	other := f.StartNode()
	assert.True(t, f.App.Feeds.IsOfficialDataDelayed())
	assert.True(t, other.App.Feeds.IsOfficialDataDelayed())

	f.feed.Events.SetRecords()
	require.NoError(t, f.pollAfter(feed.PollInterval))
	testenv.WaitUntil(t, func() bool { return !other.App.Feeds.IsOfficialDataDelayed() })
}

func TestSpeedsAreDelayedAndDroppedWhenTheirRecordsStopAdvancing(t *testing.T) {
	f := startWithFeeds(t, "AZ511_URL")
	driver := f.CreateDriver()
	route := driver.CreateRoute("Commute")
	f.feed.Speeds.SetRecords(fakefeed.Speed{SegmentID: route.SegmentIds[5], Mph: 41, UpdatedAt: f.Clock.Now()})
	pollSpeeds := func(delay time.Duration) api.RouteSpeeds {
		require.NoError(t, f.pollAfter(delay))
		return harness.Decode[api.RouteSpeeds](driver.Get("/routes/" + route.ID.String() + "/speeds"))
	}

	fresh, stale := pollSpeeds(14*time.Minute), pollSpeeds(2*time.Minute)

	require.Len(t, fresh.Items, 1)
	assert.False(t, fresh.IsOfficialDataDelayed)
	assert.Empty(t, stale.Items)
	assert.True(t, stale.IsOfficialDataDelayed)
}

func TestDataIsNeverDelayedWithoutAFeed(t *testing.T) {
	f := startWithFeeds(t, "AZ511_URL", "SPEED_FEED_URL")

	require.NoError(t, f.pollAfter(time.Hour))

	assert.False(t, f.App.Feeds.IsOfficialDataDelayed())
}

func TestOnlyANodeWithJobsEndsTheIncidentsOfAFeedThatItLacks(t *testing.T) {
	f := startWithFeeds(t)
	driver := f.CreateDriver()
	f.feed.Events.SetRecords(f.newCommuteEvent("crashLlane", "Crash blocking the left lane"))
	require.NoError(t, f.pollAfter(0))
	storage := harness.Environment{"DATABASE_URL": f.App.Config.DatabaseURL, "REDIS_PREFIX": f.App.Config.RedisPrefix}

	withoutJobs := harness.Start(t, storage)
	assert.Len(t, listActiveIncidents(driver.OnNode(withoutJobs), ""), 1)

	withJobs := harness.Start(t, storage, harness.Environment{"JOBS_ENABLED": "true"})
	assert.Empty(t, listActiveIncidents(driver.OnNode(withJobs), ""))
}

func TestTwoNodesPollOncePerPeriod(t *testing.T) {
	f := startWithFeeds(t)
	nodes := []*harness.Server{f.Server, f.StartNode()}

	for range 20 {
		var group sync.WaitGroup
		for _, node := range nodes {
			group.Go(func() { assert.NoError(t, node.App.Jobs.RunTask(t.Context(), jobs.TaskPollFeeds)) })
		}
		group.Wait()
		f.Clock.Advance(feed.PollInterval / 2)
	}

	assert.Equal(t, 10, f.feed.Events.GetRequestCount())
	assert.Equal(t, 10, f.feed.Speeds.GetRequestCount())
}

func TestStalledEventFeedDoesNotDelaySpeeds(t *testing.T) {
	f := startWithFeeds(t)
	segmentID := harness.GetBundledNetwork(t).Segments()[0].ID
	f.feed.Speeds.SetRecords(fakefeed.Speed{SegmentID: segmentID, Mph: 41, UpdatedAt: f.Clock.Now()})
	f.feed.Events.SetHandler(func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
	ctx, cancel := context.WithCancel(t.Context())
	failures := make(chan error)

	go func() { failures <- f.App.Jobs.RunTask(ctx, jobs.TaskPollFeeds) }()

	testenv.WaitUntil(t, func() bool {
		_, isKnown := f.App.Traffic.GetSpeeds().Get(segmentID)
		return isKnown
	})
	cancel()
	assert.ErrorContains(t, <-failures, `poll feed "events"`)
}

func TestSampleFeedYieldsIncidentsAndCongestion(t *testing.T) {
	f := startWithFeeds(t)
	network := harness.GetBundledNetwork(t)
	f.feed.Events.SetSource(func() any { return fakefeed.ListSampleEvents(f.Clock.Now()) })
	f.feed.Speeds.SetSource(func() any { return fakefeed.ListSampleSpeeds(network, f.Clock.Now()) })
	driver := f.CreateDriver()
	freeFlow := driver.CreateRoute("Commute")

	require.NoError(t, f.pollAfter(0))

	assert.Len(t, listActiveIncidents(driver, ""), 7)
	assert.Greater(t, harness.Decode[api.Route](driver.Get("/routes/"+freeFlow.ID.String())).EstimateMin, freeFlow.EstimateMin+3)
}
