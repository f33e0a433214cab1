package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/harness"
)

func TestInboundWeekdayMorningAdIsServedOnlyThereAndThen(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"weekdays": []int{1, 2, 3, 4, 5}, "timeWindow": harness.Object{"start": "05:30", "end": "10:00"}})
	outbound := f.driver.CreateRoute("Home", elliotWest, elliotEast)
	other := f.driver.CreateRoute("Back way", warnerEast, warnerWest)
	requestOn := func(route api.Route) *api.AdDelivery {
		return requestAd(f.driver, bannerQuery+"&routeId="+route.ID.String())
	}

	require.NotNil(t, requestOn(f.route), "inbound on Tuesday at 07:00")
	require.Nil(t, requestOn(outbound), "outbound")
	require.Nil(t, requestOn(other), "on another route")
	f.advanceTo(12, 18, 0)
	require.Nil(t, requestOn(f.route), "at 18:00")
	f.advanceTo(16, 7, 0)
	require.Nil(t, requestOn(f.route), "on Saturday")
}

func TestAdComesWithTheRoadAndRouteThatMatched(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)

	actual := requestAd(f.driver, bannerQuery).Reason

	require.Equal(t, api.AdReason{Basis: api.AdReasonBasisSavedRoute, RoadLabel: "Elliot Rd West", RouteName: "Commute"}, actual)
}

func TestAdOnTheRouteDrivenAtThisHourComesFirst(t *testing.T) {
	f := startAdFixture(t)
	homeward := f.driver.CreateRoute("Home", elliotWest, elliotEast)
	f.createAd(harness.Object{"title": "Breakfast"})
	f.createAd(harness.Object{"title": "Dinner", "segmentIds": homeward.SegmentIds})
	f.driver.EndTrip(f.driver.StartTrip(f.route), 1)
	f.advanceTo(12, 17, 0)
	f.driver.EndTrip(f.driver.StartTrip(homeward), 1)

	f.advanceTo(13, 7, 30)
	morning := requestAd(f.driver, bannerQuery)
	f.advanceTo(13, 16, 30)
	evening := requestAd(f.driver, bannerQuery)

	require.Equal(t, "Breakfast", morning.Ad.Title)
	require.Equal(t, "Dinner", evening.Ad.Title)
	require.Equal(t, api.AdReasonBasisUsualRoute, evening.Reason.Basis)
}

func storeProbe(t *testing.T, f adFixture, segmentIDs ...string) {
	pseudonym, err := f.App.Traffic.GetPseudonym(t.Context(), f.driver.User.ID)
	require.NoError(t, err)
	probe := traffic.Probe{Driver: pseudonym, SegmentIDs: segmentIDs, Mph: 40, RecordedAt: f.Clock.Now()}
	require.NoError(t, f.App.Traffic.StoreProbes(t.Context(), []traffic.Probe{probe}))
}

// startDriveAt starts a trip whose last probe ended on the last of segmentIDs, and returns its ad query.
func startDriveAt(t *testing.T, f adFixture, segmentIDs ...string) string {
	trip := f.driver.StartTrip(f.route)
	f.Clock.Advance(3 * time.Minute)
	storeProbe(t, f, segmentIDs...)
	return bannerQuery + "&tripId=" + trip.ID.String()
}

func TestDriveGetsOnlyTargetsAheadOfItsLastProbe(t *testing.T) {
	f := startAdFixture(t)
	for title, offsetMi := range map[string]float64{"Passed": 1.2, "Next block": 3.7, "Two miles": 5.2, "Four miles": 7.2} {
		f.createAd(harness.Object{"title": title, "segmentIds": []string{f.findSegmentIDAt(offsetMi)}, "bannerCap": 1})
	}
	query := startDriveAt(t, f, f.findSegmentIDAt(3.2))

	var actual []string
	for delivery := requestAd(f.driver, query); delivery != nil; delivery = requestAd(f.driver, query) {
		actual = append(actual, delivery.Ad.Title)
	}

	require.Equal(t, []string{"Two miles", "Four miles", "Next block"}, actual)
}

func TestDriveSkipsTargetsThatItCanHavePassedSinceItsLastProbe(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"title": "Reachable", "segmentIds": []string{f.findSegmentIDAt(3.2)}})
	f.createAd(harness.Object{"title": "Still ahead", "segmentIds": []string{f.findSegmentIDAt(7.7)}})
	query := startDriveAt(t, f, f.findSegmentIDAt(1.2))

	f.Clock.Advance(4 * time.Minute)

	require.Equal(t, "Still ahead", requestAd(f.driver, query).Ad.Title)
}

func TestDriveWithoutARecentProbeGetsNoAd(t *testing.T) {
	f := startAdFixture(t)
	f.route = f.driver.CreateRoute("Long way", elliotEast, elliotWest, harness.Downtown)
	f.createAd(nil)
	query := startDriveAt(t, f, f.findSegmentIDAt(f.route.LengthMi-1))

	f.Clock.Advance(traffic.ProbeWindow + time.Second)

	require.Nil(t, requestAd(f.driver, query))
}

func TestProbeWhoseSegmentsWereDiscardedDoesNotPutPassedTargetsAhead(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)

	require.Nil(t, requestAd(f.driver, startDriveAt(t, f)))
}

func TestAdRankingIgnoresPositionWithSharingOff(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"segmentIds": []string{f.findSegmentIDAt(1.2)}})
	query := startDriveAt(t, f, f.findSegmentIDAt(3.2))
	f.driver.Patch("/me", harness.Object{"sharingEnabled": false}).RequireStatus(http.StatusOK)

	require.Equal(t, api.AdReasonBasisSavedRoute, consumeAd(t, f.driver, query).Reason.Basis)
}

func TestAnotherUsersTripOrRouteGetsNoAd(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)
	trip, other := f.driver.StartTrip(f.route), f.createCommuter()

	require.Nil(t, requestAd(other, bannerQuery+"&tripId="+trip.ID.String()))
	other.Get("/ads/next?kind=banner&routeId=" + f.route.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestAudioAdsStartTwoMinutesIntoADriveAndTenMinutesApart(t *testing.T) {
	f := startAdFixture(t)
	for range 3 {
		f.createAd(nil)
	}
	trip := f.driver.StartTrip(f.route)

	var actualMinutes []int
	for minute := range 25 {
		storeProbe(t, f, f.findSegmentIDAt(0.25*float64(minute)))
		if delivery := requestAd(f.driver, audioQuery+"&tripId="+trip.ID.String()); delivery != nil {
			postImpression(f.driver, *delivery).RequireStatus(http.StatusNoContent)
			actualMinutes = append(actualMinutes, minute)
		}
		f.Clock.Advance(time.Minute)
	}

	require.Equal(t, []int{2, 12, 22}, actualMinutes)
}

func TestAudioAdIntervalSpansMidnight(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)
	f.advanceTo(12, 23, 55)
	consumeAd(t, f.driver, audioQuery)

	f.advanceTo(13, 0, 4)
	require.Nil(t, requestAd(f.driver, audioQuery))
	f.advanceTo(13, 0, 5)
	require.NotNil(t, requestAd(f.driver, audioQuery))
}

func TestAudioAdIntervalOutlastsTheDeletionOfTheAd(t *testing.T) {
	f := startAdFixture(t)
	heard := f.createAd(nil)
	consumeAd(t, f.driver, audioQuery)
	f.createAd(nil)

	f.operator.Delete(getAdPath(heard)).RequireStatus(http.StatusNoContent)

	require.Nil(t, requestAd(f.driver, audioQuery))
}

func TestAudioAdNeedsAScriptAndAudioOn(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"audioText": ""})
	require.Nil(t, requestAd(f.driver, audioQuery), "without a script")

	f.createAd(nil)
	f.driver.Patch("/me", harness.Object{"audioEnabled": false}).RequireStatus(http.StatusOK)
	require.Nil(t, requestAd(f.driver, audioQuery), "with audio off")
}

func TestBannerCapResetsAtPhoenixMidnight(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)
	for range ad.DefaultBannerCap {
		consumeAd(t, f.driver, bannerQuery)
	}

	f.advanceTo(12, 23, 59)
	require.Nil(t, requestAd(f.driver, bannerQuery))
	f.advanceTo(13, 0, 0)
	require.NotNil(t, requestAd(f.driver, bannerQuery))
}

func TestAdDeliveryReservesItsShareUntilItExpires(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"dailyLimit": 1})
	other := f.createCommuter()
	unseen := requestAd(f.driver, bannerQuery)
	require.Nil(t, requestAd(other, bannerQuery))

	f.Clock.Advance(ad.DeliveryLifetime)

	postImpression(f.driver, *unseen).RequireProblem(http.StatusNotFound, "delivery_not_found")
	require.NotNil(t, requestAd(other, bannerQuery))
}

func TestNextAdTakesOverWhenADailyLimitIsReached(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"title": "Limited", "dailyLimit": 1})
	consumeAd(t, f.createCommuter(), bannerQuery)
	f.createAd(harness.Object{"title": "Unlimited"})

	for range ad.DefaultBannerCap {
		require.Equal(t, "Unlimited", consumeAd(t, f.driver, bannerQuery).Ad.Title)
	}
}

func TestOneUserCannotReserveEveryAd(t *testing.T) {
	f := startAdFixture(t)
	for range 2 {
		f.createAd(harness.Object{"bannerCap": 10})
	}
	for range ad.MaxPendingDeliveries {
		require.NotNil(t, requestAd(f.driver, bannerQuery))
	}

	require.Nil(t, requestAd(f.driver, bannerQuery))
}

func TestHiddenAdIsServedOnlyToOthers(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)

	f.driver.Put("/ads/hidden/"+created.ID.String(), nil).RequireStatus(http.StatusNoContent)

	require.Nil(t, requestAd(f.driver, bannerQuery))
	require.Nil(t, requestAd(f.driver, audioQuery))
	require.NotNil(t, requestAd(f.createCommuter(), bannerQuery))
}

func TestPausedAdStopsAtOnceOnEveryNode(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	driverOnSecondNode := f.driver.OnNode(f.StartNode())
	require.NotNil(t, requestAd(driverOnSecondNode, bannerQuery))

	f.operator.Put(getAdPath(created)+"/active", harness.Object{"active": false}).RequireStatus(http.StatusOK)

	require.Nil(t, requestAd(driverOnSecondNode, bannerQuery))
}
