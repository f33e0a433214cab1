package route

import (
	"context"
	"runtime"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"covey.app/server/internal/api"
	"covey.app/server/internal/region"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

// DescribeRoutes adds the current conditions to stored routes, with one query for all of them.
func (s *Service) DescribeRoutes(ctx context.Context, routes []Route) ([]api.Route, error) {
	routeIDs := make([]uuid.UUID, len(routes))
	for index, route := range routes {
		routeIDs[index] = route.ID
	}
	typicalMinByRouteID, err := s.deps.Trips.GetTypicalMinutes(ctx, routeIDs)
	if err != nil {
		return nil, err
	}
	descriptions := make([]api.Route, len(routes))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, route := range routes {
		group.Go(func() error {
			path, err := s.loadPath(ctx, &route)
			if err == nil {
				descriptions[index] = s.describeConditions(route, path, typicalMinByRouteID)
			}
			return err
		})
	}
	return descriptions, group.Wait()
}

// DescribeRoute is DescribeRoutes for one route.
func (s *Service) DescribeRoute(ctx context.Context, route Route) (api.Route, error) {
	descriptions, err := s.DescribeRoutes(ctx, []Route{route})
	if err != nil {
		return api.Route{}, err
	}
	return descriptions[0], nil
}

// ListSegments returns the spans of one of the user's routes in driving order.
func (s *Service) ListSegments(ctx context.Context, userID, routeID uuid.UUID) (api.RouteSegmentList, error) {
	path, err := s.FindPath(ctx, userID, routeID)
	if err != nil {
		return api.RouteSegmentList{}, err
	}
	segments := make([]api.RouteSegment, len(path.Spans))
	for index, span := range path.Spans {
		segments[index] = describeSpan(span)
	}
	return api.RouteSegmentList{Items: segments, Regions: region.ListForPath(path.Geometry)}, nil
}

func (s *Service) describeConditions(route Route, path roadgraph.Path, typicalMinByRouteID map[uuid.UUID]float64) api.Route {
	speeds := s.deps.Traffic.GetSpeeds()
	incidents := s.deps.Incidents.ListOnPath(path)
	current := sumDrivingTime(path, lookUpLiveSpeeds(speeds))
	estimateMin := current.minutes + sumIncidentMinutes(incidents)
	typicalMin, hasTrips := typicalMinByRouteID[route.ID]
	if !hasTrips {
		typicalMin = current.freeFlowMinutes
	}
	return api.Route{
		ID:             route.ID,
		GroupID:        route.GroupID,
		Name:           route.Name,
		Color:          route.Color,
		Mode:           route.Mode,
		Geometry:       route.Geometry,
		SegmentIds:     route.SegmentIDs,
		NetworkVersion: route.NetworkVersion,
		Waypoints:      route.Waypoints,
		LengthMi:       route.LengthMi,
		MainRoads:      path.FindMainRoads(),
		Regions:        region.ListForPath(path.Geometry),
		TypicalMin:     typicalMin,
		EstimateMin:    estimateMin,
		DelayMin:       estimateMin - typicalMin,
		IncidentCount:  len(incidents),
		IsClosed:       slices.ContainsFunc(incidents, func(incident api.Incident) bool { return incident.IsClosure }),
		LiveShare:      current.knownShare,
		TrafficRuns:    listTrafficRuns(path, speeds),
		DriversToday:   s.deps.CountDriversToday(path),
		CreatedAt:      route.CreatedAt,
		UpdatedAt:      route.UpdatedAt,
	}
}

func listTrafficRuns(path roadgraph.Path, speeds traffic.Speeds) []api.TrafficRun {
	runs := []api.TrafficRun{}
	for _, span := range path.Spans {
		color := api.TrafficColorGrey
		if span.Segment != nil {
			color = speeds.GetColor(span.Segment.ID, span.Segment.FreeFlowMph)
		}
		if len(runs) == 0 || runs[len(runs)-1].Color != color {
			runs = append(runs, api.TrafficRun{Color: color})
		}
		runs[len(runs)-1].LengthMi += span.LengthMi
	}
	return runs
}

func describeSpan(span roadgraph.Span) api.RouteSegment {
	description := api.RouteSegment{
		OffsetMi:    span.OffsetMi,
		LengthMi:    span.LengthMi,
		FreeFlowMph: span.FreeFlowMph(),
		Road:        api.Road{RoadClass: api.RoadClassResidential},
	}
	if segment := span.Segment; segment != nil {
		description.SegmentID = &segment.ID
		description.Road = segment.Road.ToAPI()
		description.IsTunnel = segment.IsTunnel
	}
	return description
}
