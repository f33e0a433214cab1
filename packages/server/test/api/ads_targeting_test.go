package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/harness"
)

func TestTwoTapsTargetChandlerBlvdAndLoop101Inbound(t *testing.T) {
	f := startAdFixture(t)

	targets := harness.DecodeItems[api.AdTarget](f.operator.Post("/admin/ad-targets/section", harness.Object{
		"from": api.Point{Lat: 33.3065, Lng: -111.863}, "to": api.Point{Lat: 33.331, Lng: -111.894},
	}))

	require.Len(t, targets, 2)
	require.Equal(t, []string{"Chandler Blvd West", "Loop 101 North"}, []string{targets[0].Label, targets[1].Label})
}

func TestSearchedRoadBecomesATargetBetweenTwoCrossStreets(t *testing.T) {
	f := startAdFixture(t)
	road := harness.DecodeItems[api.AdRoad](f.operator.Get("/admin/ad-targets/roads?search=i10+westbound"))[0]
	segmentIndexes := map[string]int{}
	for _, street := range road.CrossStreets {
		segmentIndexes[street.Name] = street.SegmentIndex
	}
	selection := harness.Object{"segmentIds": road.SegmentIds[segmentIndexes["Ray Rd"]:segmentIndexes["Elliot Rd"]]}

	targets := harness.DecodeItems[api.AdTarget](f.operator.Post("/admin/ad-targets/segments", selection))

	require.Equal(t, "I-10 West", targets[0].Label)
	require.InDelta(t, 2, harness.Decode[api.AdAudience](f.operator.Post("/admin/ad-targets/audience", selection)).LengthMi, 0.5)
}

func TestAdAudienceCountsEachDriverOnceAndIsSuppressedUnderFive(t *testing.T) {
	f := startAdFixture(t)
	f.driver.CreateRoute("Same roads", elliotEast, elliotWest)
	f.CreateDriver().CreateRoute("Opposite direction", elliotWest, elliotEast)
	for range 3 {
		f.createCommuter()
	}
	getDriverCount := func() *int {
		return harness.Decode[api.AdAudience](f.operator.Post("/admin/ad-targets/audience", harness.Object{"segmentIds": f.route.SegmentIds})).DriverCount
	}

	require.Nil(t, getDriverCount())
	f.createCommuter()
	require.Equal(t, new(5), getDriverCount())
}

func TestAdAudienceOfALargeTargetCountsDriversOnAnyPartOfIt(t *testing.T) {
	f := startAdFixture(t)
	for range 4 {
		f.CreateDriver().CreateRoute("Commute", harness.Chandler, harness.Downtown)
	}
	var segmentIDs []string
	for _, segment := range harness.GetBundledNetwork(t).Segments() {
		segmentIDs = append(segmentIDs, segment.ID)
	}

	actual := harness.Decode[api.AdAudience](f.operator.Post("/admin/ad-targets/audience", harness.Object{"segmentIds": segmentIDs}))

	require.Equal(t, new(5), actual.DriverCount)
}

// importElliotRoad replaces the network with one street that is a few meters north of the old one.
// highway is its OpenStreetMap class.
func importElliotRoad(t *testing.T, f adFixture, highway string) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": highway, "name": "Elliot Road"},
		geo.Point(elliotEast).Translate(0.1, 0.003), geo.Point(elliotWest).Translate(-0.1, 0.003))
	f.ImportNetwork(builder.Build(t))
	require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskRematchRoutes))
	require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskRematchAds))
}

func TestAdTargetsFollowANewRoadNetwork(t *testing.T) {
	f := startAdFixture(t)
	circle := harness.DecodeItems[api.AdTarget](f.operator.Post("/admin/ad-targets/radius", api.AdCircle{Center: elliotWest, RadiusMi: 1}))
	f.createAd(harness.Object{"title": "Section"})
	f.createAd(harness.Object{"title": "Circle", "segmentIds": []string{}, "targets": circle})

	importElliotRoad(t, f, "secondary")

	actual := []string{consumeAd(t, f.driver, bannerQuery).Ad.Title, consumeAd(t, f.driver, bannerQuery).Ad.Title}
	require.ElementsMatch(t, []string{"Section", "Circle"}, actual)
}

func TestAdTargetMissingFromOneNetworkReturnsWithTheNext(t *testing.T) {
	f := startAdFixture(t)
	warnerIDs := f.driver.PlanRoute("Back way", warnerEast, warnerWest).SegmentIds
	created := f.createAd(harness.Object{"segmentIds": append(warnerIDs, f.route.SegmentIds...)})

	importElliotRoad(t, f, "secondary")
	rematched := harness.Decode[api.Ad](f.operator.Get(getAdPath(created)))
	require.Empty(t, rematched.Targets[0].SegmentIds)
	f.operator.Put(getAdPath(created), rematched).RequireStatus(http.StatusOK)

	f.ImportNetwork(harness.GetBundledNetwork(t))
	require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskRematchAds))
	require.Equal(t, created.Targets, harness.Decode[api.Ad](f.operator.Get(getAdPath(created))).Targets)
}

func TestAdTargetLosesARoadThatBecomesResidential(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)

	importElliotRoad(t, f, "residential")

	require.Empty(t, harness.Decode[api.Ad](f.operator.Get(getAdPath(created))).SegmentIds)
}

// importNeighborhood replaces the network with a main road and a residential street, and returns a segment of each.
func importNeighborhood(t *testing.T, f adFixture) (mainRoadID, residentialID string) {
	builder, corner := roadgraphtest.NewSourceBuilder(), geo.Point(elliotWest)
	builder.AddWay(map[string]string{"highway": "secondary", "name": "Elliot Road"}, corner, corner.Translate(1, 0))
	builder.AddWay(map[string]string{"highway": "residential", "name": "Quail Lane"}, corner, corner.Translate(0, 1))
	network := builder.Build(t)
	f.ImportNetwork(network)
	return network.FindNearby(corner.Translate(0.7, 0), 0.1)[0].Segment.ID, network.FindNearby(corner.Translate(0, 0.7), 0.1)[0].Segment.ID
}

func TestAdTargetLeavesOutResidentialStreets(t *testing.T) {
	f := startAdFixture(t)
	mainRoadID, residentialID := importNeighborhood(t, f)

	created := f.createAd(harness.Object{"segmentIds": []string{residentialID, mainRoadID}})

	require.Equal(t, []string{mainRoadID}, created.SegmentIds)
}

func TestAdTargetOfOnlyResidentialStreetsIsRefused(t *testing.T) {
	f := startAdFixture(t)
	_, residentialID := importNeighborhood(t, f)
	segmentIDs := []string{residentialID}
	circle := api.AdCircle{Center: elliotWest, RadiusMi: 1}
	responses := map[string]*harness.Response{
		"segment ids": f.operator.Post("/admin/ads", f.buildAdInput(harness.Object{"segmentIds": segmentIDs})),
		"section":     f.operator.Post("/admin/ads", f.buildAdInput(harness.Object{"segmentIds": []string{}, "targets": []api.AdTargetInput{{Label: "Section", SegmentIds: segmentIDs}}})),
		"circle":      f.operator.Post("/admin/ads", f.buildAdInput(harness.Object{"segmentIds": []string{}, "targets": []api.AdTargetInput{{Label: "Circle", SegmentIds: segmentIDs, Circle: &circle}}})),
		"description": f.operator.Post("/admin/ad-targets/segments", harness.Object{"segmentIds": segmentIDs}),
	}

	for name, response := range responses {
		require.Contains(t, string(response.RequireStatus(http.StatusBadRequest).Body), "residential streets", name)
	}
}
