package api_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/test/harness"
)

const (
	bannerQuery = "kind=banner"
	audioQuery  = "kind=audio"
)

// Points of the bundled network. Each pair is 8 miles apart on one straight street.
var (
	elliotEast = api.Point{Lat: 33.3493, Lng: -111.7897}
	elliotWest = api.Point{Lat: 33.3493, Lng: -111.9262}
	warnerEast = api.Point{Lat: 33.3349, Lng: -111.7897}
	warnerWest = api.Point{Lat: 33.3349, Lng: -111.9262}
)

// adFixture has an operator, and a driver whose route runs west on Elliot Rd.
type adFixture struct {
	*harness.Server
	operator *harness.Client
	driver   *harness.Client
	route    api.Route
}

func startAdFixture(t *testing.T) adFixture {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	return adFixture{server, server.CreateUser(api.RoleAdOperator), driver, driver.CreateRoute("Commute", elliotEast, elliotWest)}
}

func (f adFixture) createCommuter() *harness.Client {
	driver := f.CreateDriver()
	driver.CreateRoute("Commute", elliotEast, elliotWest)
	return driver
}

// buildAdInput returns an ad on the driver's whole route, for 30 days from now.
func (f adFixture) buildAdInput(overrides harness.Object) harness.Object {
	input := harness.Object{
		"title": "Mesquite Coffee", "audioText": "Cold brew is two dollars.", "imageUrl": "", "segmentIds": f.route.SegmentIds,
		"startsAt": f.Clock.Now(), "endsAt": f.Clock.Now().AddDate(0, 0, 30), "active": true,
	}
	maps.Copy(input, overrides)
	return input
}

func (f adFixture) createAd(overrides harness.Object) api.Ad {
	return harness.Decode[api.Ad](f.operator.Post("/admin/ads", f.buildAdInput(overrides)))
}

func (f adFixture) getReport(created api.Ad) api.AdReport {
	return harness.Decode[api.AdReport](f.operator.Get(getAdPath(created) + "/report"))
}

// findSegmentIDAt returns the segment of the driver's route at offsetMi.
func (f adFixture) findSegmentIDAt(offsetMi float64) string {
	segments := harness.DecodeItems[api.RouteSegment](f.driver.Get("/routes/" + f.route.ID.String() + "/segments"))
	index := slices.IndexFunc(segments, func(segment api.RouteSegment) bool { return segment.OffsetMi+segment.LengthMi > offsetMi })
	return *segments[index].SegmentID
}

// advanceTo moves the clock to a Phoenix time in January 2027, whose 12th is a Tuesday.
func (f adFixture) advanceTo(day, hour, minute int) {
	f.Clock.Advance(f.Clock.Until(time.Date(2027, time.January, day, hour, minute, 0, 0, phoenixtime.Location)))
}

func getAdPath(created api.Ad) string { return "/admin/ads/" + created.ID.String() }

// requestAd returns nil when no ad fits.
func requestAd(client *harness.Client, query string) *api.AdDelivery {
	response := client.Get("/ads/next?" + query)
	if response.Status == http.StatusNoContent {
		return nil
	}
	return new(harness.Decode[api.AdDelivery](response))
}

func postImpression(client *harness.Client, delivery api.AdDelivery) *harness.Response {
	return client.Post("/ads/impression", harness.Object{"deliveryId": delivery.DeliveryID})
}

// consumeAd requests an ad that must exist, and counts it.
func consumeAd(t *testing.T, client *harness.Client, query string) api.AdDelivery {
	t.Helper()
	delivery := requestAd(client, query)
	require.NotNil(t, delivery, "no ad for %s", query)
	postImpression(client, *delivery).RequireStatus(http.StatusNoContent)
	return *delivery
}
