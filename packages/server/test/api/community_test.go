package api_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/community"
	"covey.app/server/internal/jobs"
	"covey.app/server/test/harness"
)

func TestHomeAndTodayCountTheSameDrivers(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.createViewer(f.eastbound)

	f.driveEastbound(4, 60, f.listSegmentIDs(0, 1.5)...)

	assert.Equal(t, new(4), harness.DecodeItems[api.Route](viewer.Get("/routes"))[0].DriversToday)
	assert.Equal(t, api.DailyCounts{
		DriversToday: new(4), DriversNow: new(4), QuarterHours: []api.QuarterHourCount{{StartsAt: f.Clock.Now(), Drivers: new(4)}},
	}, viewer.getCommunity().Daily)
}

func TestWithoutDetailsTheCommunityHasOnlyItsCounts(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.createViewer(f.eastbound)
	f.driveEastbound(3, 60, f.listSegmentIDs(0, 1.5)...)[0].reportCrash(1)
	expected := viewer.getCommunity()
	require.NotEmpty(t, expected.Sections)

	actual := harness.Decode[api.RouteCommunity](viewer.Get("/routes/" + viewer.route.ID.String() + "/community?includeDetails=false"))

	expected.Sections, expected.Reports = []api.CommunitySection{}, []api.CommunityReport{}
	assert.Equal(t, expected, actual)
}

func TestCommunityUpdatesArePushedToAnotherNode(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.onNode(f.StartNode()).createViewer(f.eastbound).watchRoute()
	f.driveEastbound(3, 14, f.listSegmentIDs(0, 1.5)...)
	viewer.waitForSpeeds()

	f.Clock.Advance(community.DailyUpdateInterval)

	update := harness.WaitForMessage[api.CommunityUpdateEvent](viewer.socket, "community_update")
	assert.Equal(t, viewer.route.ID, update.RouteID)
	assert.Equal(t, &[]api.DriversAhead{{OffsetMi: 0, Drivers: 3, Mph: 14}, {OffsetMi: 1, Drivers: 3, Mph: 14}}, update.Ahead)
	assert.Equal(t, new(3), update.Daily.DriversToday)
}

func TestTodayListsReportsWithClearedOnesAndSuppressesSmallWarnedCounts(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.createViewer(f.eastbound)
	expired := viewer.reportCrash(1)
	f.CreateDriver().Post("/incidents/"+expired.ID.String()+"/alerts", nil).RequireStatus(204)
	f.Clock.Advance(time.Hour)
	active := f.createViewer(f.eastbound).reportCrash(5)
	for range 3 {
		f.CreateDriver().Post("/incidents/"+active.ID.String()+"/alerts", nil).RequireStatus(204)
	}

	expired.Status = api.IncidentStatusCleared
	expected := []api.CommunityReport{{Incident: active, WarnedDrivers: new(3)}, {Incident: expired, IsOwn: true}}
	assert.Equal(t, expected, viewer.getCommunity().Reports)

	f.Clock.Advance(24 * time.Hour)
	assert.Empty(t, viewer.getCommunity().Reports)
}

func TestNothingThatAnotherUserReceivesIdentifiesOrLocatesALoneDriver(t *testing.T) {
	f := startTrafficFixture(t)
	observer := f.createViewer(f.eastbound).watchRoute()
	routePath := "/routes/" + observer.route.ID.String()
	routeBefore, communityBefore := observer.Get(routePath).Body, observer.getCommunity()
	driver := f.createCommuter(f.eastbound)
	driver.Patch("/me", harness.Object{"displayName": "Lone Driver"}).RequireStatus(200)
	for _, segmentID := range f.listSegmentIDs(0, 3) {
		for range 3 {
			require.Empty(t, driver.socket.SendProbe(20, segmentID))
			f.Clock.Advance(20 * time.Second)
		}
	}
	require.NotEmpty(t, f.listStoredSegmentIDs())

	communityBefore.AsOf = f.Clock.Now()
	assert.Equal(t, communityBefore, observer.getCommunity())
	assert.Equal(t, string(routeBefore), string(observer.Get(routePath).Body))
	assert.Empty(t, observer.getSpeeds())
	update := harness.WaitForMessage[api.CommunityUpdateEvent](observer.socket, "community_update")
	assert.Empty(t, *update.Ahead)
	assert.Empty(t, observer.socket.ListMessages("segment_speed"))

	crash := driver.reportCrash(3.2)
	received := ""
	for _, path := range []string{routePath + "/community", "/incidents", "/incidents/" + crash.ID.String()} {
		received += string(observer.Get(path).RequireStatus(200).Body)
	}
	for _, message := range observer.socket.ListMessages() {
		received += string(message)
	}
	pseudonym, err := f.App.Traffic.GetPseudonym(t.Context(), driver.User.ID)
	require.NoError(t, err)
	require.Contains(t, received, "incident_new")
	for _, secret := range []string{
		driver.User.ID.String(), driver.User.Email, "Lone Driver", driver.trip.ID.String(), driver.route.ID.String(),
		strconv.FormatInt(int64(pseudonym), 10), "reporterId", "sampleCount",
	} {
		assert.NotContains(t, received, secret)
	}
}

func TestDeletingAnAccountClosesItsSocketAndUnlinksItsProbes(t *testing.T) {
	f := startTrafficFixture(t)
	driver := f.driveEastbound(1, 60, f.getFirstSegmentID())[0]
	require.Equal(t, 1, f.countRows("pseudonym_keys"))

	driver.Delete("/me").RequireStatus(204)

	assert.Equal(t, 4401, driver.socket.WaitForClose())
	assert.Zero(t, f.countRows("pseudonym_keys"))
}

func TestKeysAndTheDailySummaryAreDeletedAfterTheirDate(t *testing.T) {
	f := startTrafficFixture(t)
	f.driveEastbound(1, 60, f.getFirstSegmentID())
	countAfter := func(duration time.Duration) []int {
		f.Clock.Advance(duration)
		require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskDeleteExpiredTraffic))
		require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskDeleteExpiredVisits))
		return []int{f.countRows("pseudonym_keys"), f.countRows("daily_visits")}
	}

	assert.Equal(t, []int{1, 1}, countAfter(17*time.Hour-time.Second))
	assert.Equal(t, []int{0, 0}, countAfter(time.Second))
}

func (f *trafficFixture) countRows(table string) int {
	var rowCount int64
	require.NoError(f.t, f.App.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
