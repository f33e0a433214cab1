package api_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/harness"
)

// trafficFixture is a node on the test grid, whose 5.5 miles of eastbound I-10 most drivers save.
// A two-way highway continues Baseline Rd from east 6 to 8.
type trafficFixture struct {
	*harness.Server
	t         *testing.T
	network   *roadgraph.Network
	eastbound roadgraph.Path
}

// commuter is a driver with a route and an open socket.
type commuter struct {
	*harness.Client
	route  api.Route
	trip   api.Trip
	socket *harness.Socket
}

func startTrafficFixture(t *testing.T) *trafficFixture {
	t.Parallel()
	builder := roadgraphtest.NewGridBuilder()
	builder.AddWay(map[string]string{"highway": "trunk", "name": "Beeline Highway", "maxspeed": "55 mph"},
		roadgraphtest.At(6, 0), roadgraphtest.At(8, 0))
	network := builder.Build(t)
	return &trafficFixture{
		Server: harness.StartOnNetwork(t, network), t: t, network: network,
		eastbound: roadgraphtest.TracePath(t, network, getEastboundPoint(0), getEastboundPoint(5.5)),
	}
}

// getEastboundPoint returns the point offsetMi along the freeway, which starts at east 0.25.
func getEastboundPoint(offsetMi float64) geo.Point {
	return roadgraphtest.At(0.25+offsetMi, roadgraphtest.EastboundNorthMi)
}

// onNode returns the fixture with new commuters connecting to server.
func (f trafficFixture) onNode(server *harness.Server) *trafficFixture {
	f.Server = server
	return &f
}

// listSegmentIDs returns the eastbound segments whose middle lies between two offsets.
func (f *trafficFixture) listSegmentIDs(fromMi, toMi float64) []string {
	var segmentIDs []string
	for _, span := range f.eastbound.Spans {
		if middleMi := span.OffsetMi + span.LengthMi/2; fromMi < middleMi && middleMi < toMi {
			segmentIDs = append(segmentIDs, span.Segment.ID)
		}
	}
	require.NotEmpty(f.t, segmentIDs)
	return segmentIDs
}

func (f *trafficFixture) getFirstSegmentID() string { return f.eastbound.Spans[0].Segment.ID }

// createViewer returns a commuter on path who has not started a trip.
func (f *trafficFixture) createViewer(path roadgraph.Path) *commuter {
	client := f.CreateDriver()
	route := harness.Decode[api.Route](client.Post("/routes", api.RouteInput{
		Name: "Commute", Color: "#0761E0", Mode: api.RouteModePlanned,
		Geometry: geo.EncodePolyline(path.Geometry), SegmentIds: path.SegmentIDs(),
	}))
	return &commuter{Client: client, route: route, socket: client.OpenSocket()}
}

// createCommuter returns a commuter on path with an active trip.
func (f *trafficFixture) createCommuter(path roadgraph.Path) *commuter {
	result := f.createViewer(path)
	result.trip = result.StartTrip(result.route)
	return result
}

// driveEastbound has driverCount new commuters send one probe each, and stores the probes.
func (f *trafficFixture) driveEastbound(driverCount int, mph float64, segmentIDs ...string) []*commuter {
	commuters := make([]*commuter, driverCount)
	for index := range commuters {
		commuters[index] = f.createCommuter(f.eastbound)
		require.Empty(f.t, commuters[index].socket.SendProbe(mph, segmentIDs...))
	}
	f.App.Traffic.FlushProbes(f.t.Context())
	return commuters
}

// listStoredSegmentIDs returns the segment of each row of the table probes.
func (f *trafficFixture) listStoredSegmentIDs() []string {
	f.App.Traffic.FlushProbes(f.t.Context())
	var segmentIDs []string
	require.NoError(f.t, f.App.DB.Table("probes").Order("recorded_at, ordinal").Pluck("segment_id", &segmentIDs).Error)
	return segmentIDs
}

// watchRoute subscribes to every channel of the route, as a drive does.
func (c *commuter) watchRoute() *commuter {
	c.socket.Subscribe("segments:"+strings.Join(c.route.SegmentIds, ","), "community:"+c.route.ID.String())
	for _, name := range c.route.Regions {
		c.socket.Subscribe("incidents:" + name)
	}
	return c
}

func (c *commuter) turnSharingOff() *commuter {
	c.Patch("/me", harness.Object{"sharingEnabled": false}).RequireStatus(200)
	return c
}

func (c *commuter) getSpeeds() []api.SegmentSpeed {
	return harness.DecodeItems[api.SegmentSpeed](c.Get("/routes/" + c.route.ID.String() + "/speeds"))
}

func (c *commuter) getCommunity() api.RouteCommunity {
	return harness.Decode[api.RouteCommunity](c.Get("/routes/" + c.route.ID.String() + "/community"))
}

func (c *commuter) waitForSpeeds() []api.SegmentSpeed {
	return harness.WaitForMessage[api.SegmentSpeedEvent](c.socket, "segment_speed").Speeds
}

func (c *commuter) reportCrash(offsetMi float64) api.Incident {
	point := getEastboundPoint(offsetMi)
	return harness.Decode[api.ReportResult](c.Post("/reports", harness.Object{
		"clientReportId": uuid.NewString(), "type": "crash", "lat": point.Lat, "lng": point.Lng, "headingDeg": 90,
	})).Incident
}
