package httpapi

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/ratelimit"
	"covey.app/server/internal/roadgraph"
)

// slowPathRateLimit covers matching and alternates, which cost about a hundred times a plain suggestion.
var slowPathRateLimit = ratelimit.Rule{Name: "slow-path", Limit: 30, Window: time.Minute}

func (h RoadHandlers) SuggestPath(ctx context.Context, request SuggestPathRequestObject) (SuggestPathResponseObject, error) {
	waypoints := make([]geo.Point, len(request.Body.Waypoints))
	for index, waypoint := range request.Body.Waypoints {
		waypoints[index] = geo.Point(waypoint)
	}
	var path roadgraph.Path
	var err error
	if routeIDs := request.Body.AvoidRouteIds; routeIDs != nil && len(*routeIDs) > 0 {
		path, err = h.findAlternatePath(ctx, waypoints, *routeIDs)
	} else {
		path, err = h.Routing.GetPlanner().FindPath(waypoints)
	}
	if err != nil {
		return nil, err
	}
	return SuggestPath200JSONResponse(h.describePath(path)), nil
}

func (h RoadHandlers) MatchRecording(ctx context.Context, request MatchRecordingRequestObject) (MatchRecordingResponseObject, error) {
	if err := h.Limiter.CountRequest(ctx, slowPathRateLimit, getUser(ctx).ID.String()); err != nil {
		return nil, err
	}
	fixes := make([]mapmatch.Fix, len(request.Body.Fixes))
	for index, fix := range request.Body.Fixes {
		fixes[index] = mapmatch.Fix{Point: geo.Point{Lat: fix.Lat, Lng: fix.Lng}, AccuracyM: fix.AccuracyM, RecordedAt: fix.RecordedAt}
	}
	path, err := mapmatch.Match(h.Roads.Current(), fixes)
	if err != nil {
		return nil, err
	}
	return MatchRecording200JSONResponse(h.describePath(path)), nil
}

// findAlternatePath ignores an id that is not one of the caller's routes, such as one that was just deleted.
func (h RoadHandlers) findAlternatePath(ctx context.Context, waypoints []geo.Point, routeIDs []uuid.UUID) (roadgraph.Path, error) {
	userID := getUser(ctx).ID
	if err := h.Limiter.CountRequest(ctx, slowPathRateLimit, userID.String()); err != nil {
		return roadgraph.Path{}, err
	}
	routes, err := h.Routes.ListRoutes(ctx, userID)
	if err != nil {
		return roadgraph.Path{}, err
	}
	var avoidedRoutes [][]string
	for _, route := range routes {
		if slices.Contains(routeIDs, route.ID) {
			avoidedRoutes = append(avoidedRoutes, route.SegmentIDs)
		}
	}
	return h.Routing.GetPlanner().FindAlternatePath(waypoints, avoidedRoutes)
}

func (h RoadHandlers) describePath(path roadgraph.Path) api.SuggestedPath {
	return api.SuggestedPath{
		Geometry:     geo.EncodePolyline(path.Geometry),
		SegmentIds:   path.SegmentIDs(),
		LengthMi:     path.LengthMi(),
		EstimateMin:  h.Routes.EstimatePath(path),
		MainRoads:    path.FindMainRoads(),
		OffNetworkMi: path.OffNetworkMi(),
	}
}
