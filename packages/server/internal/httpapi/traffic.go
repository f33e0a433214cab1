package httpapi

import (
	"context"

	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/feed"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/route"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trafficmap"
)

// TrafficHandlers serves the traffic operations.
type TrafficHandlers struct {
	Clock      clockwork.Clock
	Feeds      *feed.Service
	Routes     *route.Service
	Traffic    *traffic.Service
	TrafficMap *trafficmap.Service
}

func (h TrafficHandlers) GetRouteSpeeds(ctx context.Context, request GetRouteSpeedsRequestObject) (GetRouteSpeedsResponseObject, error) {
	path, err := h.Routes.FindPath(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetRouteSpeeds200JSONResponse{
		Items:                 h.Traffic.GetSpeeds().DescribePath(path),
		AsOf:                  h.Clock.Now().UTC(),
		IsOfficialDataDelayed: h.Feeds.IsOfficialDataDelayed(),
	}, nil
}

func (h TrafficHandlers) GetTrafficMap(_ context.Context, request GetTrafficMapRequestObject) (GetTrafficMapResponseObject, error) {
	viewport, err := parseBbox(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	result := h.TrafficMap.Render(h.Traffic.GetSpeeds(), viewport, request.Params.Zoom)
	result.AsOf, result.IsOfficialDataDelayed = h.Clock.Now().UTC(), h.Feeds.IsOfficialDataDelayed()
	return GetTrafficMap200JSONResponse(result), nil
}

func parseBbox(bbox string) (geo.Bounds, error) {
	bounds, err := geo.ParseBounds(bbox)
	if err != nil {
		return geo.Bounds{}, apperror.InvalidField("bbox", "Give the area as west,south,east,north in degrees.")
	}
	return bounds, nil
}
