package api_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/jobs"
	"covey.app/server/test/harness"
)

// consumeAdsConcurrently has each driver request and count ads on two nodes at once, and returns the number served.
func consumeAdsConcurrently(f adFixture, drivers []*harness.Client, query string) int {
	const requestsPerNode = 6
	nodes := []*harness.Server{f.Server, f.StartNode()}
	var servedCount atomic.Int64
	var group sync.WaitGroup
	for _, driver := range drivers {
		for index := range requestsPerNode * len(nodes) {
			client := driver.OnNode(nodes[index%len(nodes)])
			group.Go(func() {
				if delivery := requestAd(client, query); delivery != nil {
					servedCount.Add(1)
					postImpression(client, *delivery).RequireStatus(http.StatusNoContent)
				}
			})
		}
	}
	group.Wait()
	return int(servedCount.Load())
}

func TestBannerCapHoldsUnderConcurrentRequests(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)

	require.Equal(t, ad.DefaultBannerCap, consumeAdsConcurrently(f, []*harness.Client{f.driver}, bannerQuery))
}

func TestAudioAdIntervalHoldsUnderConcurrentRequests(t *testing.T) {
	f := startAdFixture(t)
	for range 3 {
		f.createAd(nil)
	}

	require.Equal(t, 1, consumeAdsConcurrently(f, []*harness.Client{f.driver}, audioQuery))
}

func TestAdDailyLimitHoldsUnderConcurrentRequests(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(harness.Object{"dailyLimit": 7})
	drivers := []*harness.Client{f.driver, f.createCommuter(), f.createCommuter(), f.createCommuter(), f.createCommuter()}

	require.Equal(t, 7, consumeAdsConcurrently(f, drivers, bannerQuery))
	require.Equal(t, 7, f.getReport(created).Total.BannerCount)
}

func TestRepeatedAdEventsCountOnce(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	delivery := requestAd(f.driver, audioQuery)
	path := "/ads/deliveries/" + delivery.DeliveryID.String()

	var group sync.WaitGroup
	for range 6 {
		group.Go(func() {
			postImpression(f.driver, *delivery).RequireStatus(http.StatusNoContent)
			f.driver.Put(path+"/outcome", harness.Object{"outcome": "interrupted"}).RequireStatus(http.StatusNoContent)
			f.driver.Put(path+"/tap", nil).RequireStatus(http.StatusNoContent)
		})
	}
	group.Wait()
	f.driver.Put(path+"/outcome", harness.Object{"outcome": "completed"}).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.AdResults{AudioCount: 1, InterruptedCount: 1, TapCount: 1}, f.getReport(created).Total)
}

func TestForgedDeliveryIDsCountNothing(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	delivery := requestAd(f.driver, bannerQuery)

	postImpression(f.driver, api.AdDelivery{DeliveryID: uuid.New()}).RequireStatus(http.StatusNotFound)
	postImpression(f.createCommuter(), *delivery).RequireStatus(http.StatusNotFound)
	f.driver.Put("/ads/deliveries/"+delivery.DeliveryID.String()+"/tap", nil).RequireStatus(http.StatusNotFound)

	require.Zero(t, f.getReport(created).Total)
}

func TestAdReportSuppressesFewerThanFiveDrivers(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	drivers := []*harness.Client{f.driver, f.createCommuter(), f.createCommuter(), f.createCommuter()}
	for _, driver := range append(drivers, f.driver) {
		consumeAd(t, driver, bannerQuery)
	}
	f.advanceTo(13, 7, 0)
	for _, driver := range append(drivers, f.createCommuter()) {
		consumeAd(t, driver, bannerQuery)
	}

	report := f.getReport(created)

	require.Len(t, report.Days, ad.DefaultReportDayCount)
	require.Equal(t, []api.AdReportDay{
		{Date: "2027-01-11"},
		{Date: "2027-01-12", Results: api.AdResults{BannerCount: 5}},
		{Date: "2027-01-13", Results: api.AdResults{BannerCount: 5, DriverCount: new(5)}},
	}, report.Days[11:])
	require.Equal(t, api.AdResults{BannerCount: 10, DriverCount: new(5)}, report.Total)
}

func TestReportOfAnEndedAdEndsOnItsLastDay(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(harness.Object{"endsAt": "2027-01-14T00:00:00-07:00"})
	consumeAd(t, f.driver, bannerQuery)
	f.advanceTo(31, 7, 0)

	report := f.getReport(created)

	require.Equal(t, "2027-01-13", report.Days[len(report.Days)-1].Date)
	require.Equal(t, 1, report.Total.BannerCount)
}

func TestAdReportKeepsItsCountsWhenADriverDeletesTheAccount(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	consumeAd(t, f.driver, bannerQuery)

	f.driver.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, 1, f.getReport(created).Total.BannerCount)
}

func TestAdReportExportsAsCSV(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	consumeAd(t, f.driver, bannerQuery)

	response := f.operator.Get(getAdPath(created) + "/report.csv?dayCount=1").RequireStatus(http.StatusOK)

	require.Contains(t, response.Header.Get("Content-Type"), "text/csv")
	require.Equal(t, "Mesquite Coffee,2027-01-12,1,0,0,0,0,Fewer than 5", strings.Split(string(response.Body), "\r\n")[1])
}

func TestTripListsOnlyTheAudioAdsHeardInIt(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)
	f.createAd(nil)
	consumeAd(t, f.driver, audioQuery)
	f.Clock.Advance(time.Hour)
	trip := f.driver.StartTrip(f.route)
	f.Clock.Advance(5 * time.Minute)
	heard := consumeAd(t, f.driver, audioQuery)
	consumeAd(t, f.driver, bannerQuery)
	f.driver.EndTrip(trip, 1)
	path := "/ads/heard?tripId=" + trip.ID.String()

	actual := harness.DecodeItems[api.SponsoredAd](f.driver.Get(path))

	require.Len(t, actual, 1)
	require.Equal(t, heard.DeliveryID, actual[0].DeliveryID)
	require.Equal(t, heard.Ad, actual[0].Ad)
	require.Empty(t, harness.DecodeItems[api.SponsoredAd](f.createCommuter().Get(path)))
}

func TestImpressionIsDeletedAfterItsRetentionAndStaysInTheReport(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(harness.Object{"endsAt": f.Clock.Now().Add(time.Hour)})
	consumeAd(t, f.driver, bannerQuery)
	countImpressionsAfter := func(delay time.Duration) (impressionCount int64) {
		f.Clock.Advance(delay)
		require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskDeleteOldAdImpressions))
		require.NoError(t, f.App.DB.Table("ad_impressions").Count(&impressionCount).Error)
		return impressionCount
	}

	require.EqualValues(t, 1, countImpressionsAfter(ad.ImpressionRetention))
	require.Zero(t, countImpressionsAfter(time.Second))
	require.Equal(t, 1, f.getReport(created).Total.BannerCount)
}
