package httpapi

import (
	"context"
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/route"
)

// IncidentHandlers serves the report and incident operations.
type IncidentHandlers struct {
	Incidents *incident.Service
	Routes    *route.Service
}

func (h IncidentHandlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	result, err := h.Incidents.CreateReport(ctx, getUser(ctx), *request.Body)
	return CreateReport200JSONResponse(result), err
}

func (h IncidentHandlers) ListIncidents(ctx context.Context, request ListIncidentsRequestObject) (ListIncidentsResponseObject, error) {
	var bounds *geo.Bounds
	if request.Params.Bbox != nil {
		parsed, err := parseBbox(*request.Params.Bbox)
		if err != nil {
			return nil, err
		}
		bounds = &parsed
	}
	if request.Params.RouteID == nil {
		return ListIncidents200JSONResponse{Items: h.Incidents.ListInBounds(bounds)}, nil
	}

	path, err := h.Routes.FindPath(ctx, getUser(ctx).ID, *request.Params.RouteID)
	if err != nil {
		return nil, err
	}
	incidents := slices.DeleteFunc(h.Incidents.ListOnPath(path), func(i api.Incident) bool {
		return bounds != nil && !bounds.Contains(geo.Point{Lat: i.Lat, Lng: i.Lng})
	})
	return ListIncidents200JSONResponse{Items: incidents}, nil
}

func (h IncidentHandlers) GetIncident(ctx context.Context, request GetIncidentRequestObject) (GetIncidentResponseObject, error) {
	detail, err := h.Incidents.FindDetail(ctx, getUser(ctx).ID, request.ID)
	return GetIncident200JSONResponse(detail), err
}

func (h IncidentHandlers) VoteOnIncident(ctx context.Context, request VoteOnIncidentRequestObject) (VoteOnIncidentResponseObject, error) {
	detail, err := h.Incidents.SetVote(ctx, getUser(ctx), request.ID, request.Body.Vote)
	return VoteOnIncident200JSONResponse(detail), err
}

func (h IncidentHandlers) FlagIncident(ctx context.Context, request FlagIncidentRequestObject) (FlagIncidentResponseObject, error) {
	return FlagIncident204Response{}, h.Incidents.AddFlag(ctx, getUser(ctx), request.ID, request.Body.Reason)
}

func (h IncidentHandlers) AcknowledgeIncidentAlert(ctx context.Context, request AcknowledgeIncidentAlertRequestObject) (AcknowledgeIncidentAlertResponseObject, error) {
	return AcknowledgeIncidentAlert204Response{}, h.Incidents.AcknowledgeAlert(ctx, getUser(ctx), request.ID)
}
