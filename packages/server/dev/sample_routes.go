package main

import (
	"context"
	"errors"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"covey.app/server/dev/simulator"
	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/route"
	"covey.app/server/internal/routing"
)

const sampleTripDayCount = 21

// sampleRoute is a route of the main test login, driven on every dayInterval-th weekday.
type sampleRoute struct {
	name, color string
	commute     simulator.Commute
	waypoints   []api.Waypoint
	isAlternate bool
	departure   time.Duration
	dayInterval int
}

var (
	homeWaypoint = api.Waypoint{Lat: simulator.Home.Lat, Lng: simulator.Home.Lng, Label: "Home"}
	workWaypoint = api.Waypoint{Lat: simulator.Work.Lat, Lng: simulator.Work.Lng, Label: "Work"}
	toWork       = []api.Waypoint{homeWaypoint, workWaypoint}
	toHome       = []api.Waypoint{workWaypoint, homeWaypoint}

	sampleRoutes = []sampleRoute{
		{"Commute", "#0761E0", simulator.SampleCommutes[0], toWork, false, 7*time.Hour + 10*time.Minute, 1},
		{"Price Freeway", "#8A4FD8", simulator.SampleCommutes[1], toWork, true, 8*time.Hour + 20*time.Minute, 4},
		{"Back roads", "#0E8FA3", simulator.SampleCommutes[2], toWork, true, 9*time.Hour + 30*time.Minute, 9},
		{"Drive home", "#D6409F", simulator.SampleCommutes[0].Reverse(), toHome, false, 17*time.Hour + 5*time.Minute, 1},
	}
)

// seedRoutes gives the main test login places, routes and trips, unless it has a route.
func (s *devServer) seedRoutes(ctx context.Context, planner *routing.Planner) error {
	user, err := s.findUserByEmail(ctx, driverEmail)
	if err != nil {
		return err
	}
	if routes, err := s.Routes.ListRoutes(ctx, user.ID); err != nil || len(routes) > 0 {
		return err
	}
	var firstRouteID *uuid.UUID
	for _, sample := range sampleRoutes {
		path, err := sample.commute.Plan(s.Roads.Current(), planner)
		if errors.Is(err, roadgraph.ErrOutsideCoverage) {
			return nil
		}
		if err != nil {
			return err
		}
		input := simulator.NewRouteInput(sample.name, sample.color, path)
		input.Waypoints = &sample.waypoints
		if sample.isAlternate {
			input.AlternateOfRouteID = firstRouteID
		}
		saved, err := s.Routes.CreateRoute(ctx, user.ID, input)
		if err != nil {
			return err
		}
		if firstRouteID == nil {
			firstRouteID = &saved.ID
		}
		if err := s.seedTrips(ctx, saved, sample, s.Routes.EstimatePath(path)); err != nil {
			return err
		}
	}
	_, homeError := s.Accounts.SavePlace(ctx, user.ID, newPlaceInput(homeWaypoint, "Chandler"))
	_, workError := s.Accounts.SavePlace(ctx, user.ID, newPlaceInput(workWaypoint, "Downtown Phoenix"))
	return errors.Join(homeError, workError)
}

func (s *devServer) seedTrips(ctx context.Context, saved route.Route, sample sampleRoute, freeFlowMin float64) error {
	firstDay := phoenixtime.StartOfDay(s.Clock.Now()).AddDate(0, 0, -sampleTripDayCount)
	// Only trips after the last change of path count toward the typical time.
	if err := s.DB.WithContext(ctx).Model(&saved).UpdateColumn("path_changed_at", firstDay).Error; err != nil {
		return err
	}
	for dayIndex := 0; dayIndex < sampleTripDayCount; dayIndex += sample.dayInterval {
		startedAt := firstDay.AddDate(0, 0, dayIndex).Add(sample.departure + rand.N(15*time.Minute))
		if weekday := phoenixtime.Weekday(startedAt); weekday == time.Saturday || weekday == time.Sunday {
			continue
		}
		duration := time.Duration(freeFlowMin * (1.05 + 0.2*rand.Float64()) * float64(time.Minute))
		input := api.TripInput{
			RouteID:      saved.ID,
			StartedAt:    startedAt,
			EndedAt:      new(startedAt.Add(duration)),
			DistanceMi:   &saved.LengthMi,
			CoveredShare: new(1.0),
		}
		if _, err := s.Trips.SaveTrip(ctx, saved.UserID, uuid.New(), input); err != nil {
			return err
		}
	}
	return nil
}

func newPlaceInput(waypoint api.Waypoint, address string) api.PlaceInput {
	return api.PlaceInput{Label: waypoint.Label, Lat: waypoint.Lat, Lng: waypoint.Lng, Address: &address}
}
