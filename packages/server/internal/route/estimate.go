package route

import (
	"context"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

// speedLookup returns the speed of a segment, or false when it is unknown.
type speedLookup func(segmentID string) (mph float64, isKnown bool)

// drivingTime is the time to drive a path, without incidents.
type drivingTime struct {
	minutes         float64
	freeFlowMinutes float64
	// knownShare is the share of the path's length that had a known speed.
	knownShare float64
}

// EstimatePath returns the minutes to drive path now.
func (s *Service) EstimatePath(path roadgraph.Path) float64 {
	current := sumDrivingTime(path, lookUpLiveSpeeds(s.deps.Traffic.GetSpeeds()))
	return current.minutes + sumIncidentMinutes(s.deps.Incidents.ListOnPath(path))
}

// GetForecast estimates a route for departures in 30 and 60 minutes from hourly history.
func (s *Service) GetForecast(ctx context.Context, userID, routeID uuid.UUID) (forecast api.RouteForecast, err error) {
	path, err := s.FindPath(ctx, userID, routeID)
	if err != nil {
		return forecast, err
	}
	if forecast.In30Min, err = s.forecastPath(ctx, path, 30*time.Minute); err != nil {
		return forecast, err
	}
	forecast.In60Min, err = s.forecastPath(ctx, path, time.Hour)
	return forecast, err
}

// forecastPath returns nil when too little of path has history for the hour of departure.
func (s *Service) forecastPath(ctx context.Context, path roadgraph.Path, departureDelay time.Duration) (*float64, error) {
	mphBySegmentID, err := s.deps.Traffic.GetTypicalSpeeds(ctx, s.deps.Clock.Now().Add(departureDelay))
	if err != nil {
		return nil, err
	}
	typical := sumDrivingTime(path, func(segmentID string) (float64, bool) {
		mph, isKnown := mphBySegmentID[segmentID]
		return mph, isKnown
	})
	if typical.knownShare < minHistoryShare {
		return nil, nil
	}
	return &typical.minutes, nil
}

func lookUpLiveSpeeds(speeds traffic.Speeds) speedLookup {
	return func(segmentID string) (float64, bool) {
		speed, isKnown := speeds.Get(segmentID)
		return speed.Mph, isKnown
	}
}

// sumDrivingTime counts a span with no known speed at free flow.
func sumDrivingTime(path roadgraph.Path, lookUp speedLookup) drivingTime {
	var total drivingTime
	var knownMi, lengthMi float64
	for _, span := range path.Spans {
		mph := span.FreeFlowMph()
		if span.Segment != nil {
			if knownMph, isKnown := lookUp(span.Segment.ID); isKnown {
				mph = knownMph
				knownMi += span.LengthMi
			}
		}
		lengthMi += span.LengthMi
		total.minutes += span.LengthMi / mph * 60
		total.freeFlowMinutes += span.LengthMi / span.FreeFlowMph() * 60
	}
	if lengthMi > 0 {
		total.knownShare = knownMi / lengthMi
	}
	return total
}

func sumIncidentMinutes(incidents []api.Incident) float64 {
	var minutes float64
	for _, incident := range incidents {
		if incident.Type == api.IncidentTypeCrash || incident.Type == api.IncidentTypeStalledVehicle {
			minutes += BlockingIncidentMin
		}
	}
	return minutes
}
