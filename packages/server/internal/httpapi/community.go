package httpapi

import (
	"context"

	"covey.app/server/internal/api"
	"covey.app/server/internal/community"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/route"
	"covey.app/server/internal/traffic"
)

// CommunityHandlers serves the community operations.
type CommunityHandlers struct {
	Community *community.Service
	Incidents *incident.Service
	Routes    *route.Service
}

func (h CommunityHandlers) GetRouteCommunity(ctx context.Context, request GetRouteCommunityRequestObject) (GetRouteCommunityResponseObject, error) {
	userID := getUser(ctx).ID
	path, err := h.Routes.FindPath(ctx, userID, request.ID)
	if err != nil {
		return nil, err
	}
	result, err := h.Community.Describe(ctx, userID, path)
	if err != nil {
		return nil, err
	}
	if includeDetails := request.Params.IncludeDetails; includeDetails != nil && !*includeDetails {
		return GetRouteCommunity200JSONResponse(result), nil
	}
	result.Sections = h.Community.ListSections(path)
	summaries, err := h.Incidents.ListReportsSince(ctx, userID, path.SegmentIDs(), phoenixtime.StartOfDay(result.AsOf))
	if err != nil {
		return nil, err
	}
	for _, summary := range summaries {
		result.Reports = append(result.Reports, api.CommunityReport{
			Incident: summary.Incident, IsOwn: summary.IsOwn, WarnedDrivers: traffic.SuppressSmallCount(summary.WarnedCount),
		})
	}
	return GetRouteCommunity200JSONResponse(result), nil
}
