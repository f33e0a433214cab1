package httpapi

import (
	"context"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/ratelimit"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadsearch"
	"covey.app/server/internal/route"
	"covey.app/server/internal/routing"
)

var roadSearchRateLimit = ratelimit.Rule{Name: "road-search", Limit: 300, Window: time.Minute}

// RoadHandlers serves /roads, /routes/suggest and /routes/match.
type RoadHandlers struct {
	Roads   *roadgraph.Store
	Routing *routing.Router
	Search  *roadsearch.Service
	Routes  *route.Service
	Limiter *ratelimit.Limiter
}

func (h RoadHandlers) GetRoadNetwork(context.Context, GetRoadNetworkRequestObject) (GetRoadNetworkResponseObject, error) {
	network := h.Roads.Current()
	response := GetRoadNetwork200JSONResponse{
		Version:      network.Version,
		Name:         network.Name,
		Coverage:     api.Bounds(network.Coverage),
		SegmentCount: len(network.Segments()),
	}
	if network.Attribution != "" {
		response.Attribution = &network.Attribution
	}
	return response, nil
}

func (h RoadHandlers) SearchRoads(ctx context.Context, request SearchRoadsRequestObject) (SearchRoadsResponseObject, error) {
	if err := h.Limiter.CountRequest(ctx, roadSearchRateLimit, getUser(ctx).ID.String()); err != nil {
		return nil, err
	}
	var near *geo.Point
	if request.Params.Lat != nil && request.Params.Lng != nil {
		near = &geo.Point{Lat: *request.Params.Lat, Lng: *request.Params.Lng}
	}
	return SearchRoads200JSONResponse{Items: h.Search.Search(request.Params.Q, near)}, nil
}

func (h RoadHandlers) GetPointLabel(_ context.Context, request GetPointLabelRequestObject) (GetPointLabelResponseObject, error) {
	label, err := roadsearch.LabelPoint(h.Roads.Current(), geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	return GetPointLabel200JSONResponse{Label: label}, err
}
