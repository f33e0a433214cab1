package jobs

import (
	"time"

	"covey.app/server/internal/route"
	"covey.app/server/internal/trip"
)

const (
	// TaskRematchRoutes moves saved routes to a newly imported road network.
	TaskRematchRoutes = "routes:rematch"
	// TaskCloseIdleTrips ends the trips whose app has stopped reporting.
	TaskCloseIdleTrips = "trips:close_idle"
)

// RegisterRouteTasks registers the tasks of routes and trips.
func RegisterRouteTasks(runner *Runner, routes *route.Service, trips *trip.Service) {
	runner.Register(TaskRematchRoutes, time.Minute, routes.RematchRoutes)
	runner.Register(TaskCloseIdleTrips, 5*time.Minute, trips.CloseIdleTrips)
}
