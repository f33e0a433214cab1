package harness

import (
	"github.com/google/uuid"

	"covey.app/server/internal/api"
)

// The ends of a commute on the bundled network, by Loop 202 and I-10.
var (
	Chandler = api.Point{Lat: 33.301, Lng: -111.859}
	Downtown = api.Point{Lat: 33.450, Lng: -112.074}
)

// PlanRoute returns an unsaved route on the suggested path through waypoints, which default to
// Chandler and Downtown.
func (c *Client) PlanRoute(name string, waypoints ...api.Point) api.RouteInput {
	if len(waypoints) == 0 {
		waypoints = []api.Point{Chandler, Downtown}
	}
	path := Decode[api.SuggestedPath](c.Post("/routes/suggest", Object{"waypoints": waypoints}))
	return api.RouteInput{Name: name, Color: "#0761E0", Mode: api.RouteModePlanned, Geometry: path.Geometry, SegmentIds: path.SegmentIds}
}

// CreateRoute saves the result of PlanRoute.
func (c *Client) CreateRoute(name string, waypoints ...api.Point) api.Route {
	return Decode[api.Route](c.Post("/routes", c.PlanRoute(name, waypoints...)))
}

// StartTrip registers a trip that starts now.
func (c *Client) StartTrip(route api.Route) api.Trip {
	return Decode[api.Trip](c.Put("/trips/"+uuid.NewString(), api.TripInput{RouteID: route.ID, StartedAt: c.server.Clock.Now()}))
}

// EndTrip ends a trip now, after it covered the given share of its route.
func (c *Client) EndTrip(trip api.Trip, coveredShare float64) api.Trip {
	input := api.TripInput{RouteID: trip.RouteID, StartedAt: trip.StartedAt, EndedAt: new(c.server.Clock.Now()), CoveredShare: &coveredShare}
	return Decode[api.Trip](c.Put("/trips/"+trip.ID.String(), input))
}
