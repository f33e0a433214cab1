package httpapi

import (
	"context"

	"covey.app/server/internal/api"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trip"
)

// TripHandlers serves the trip operations.
type TripHandlers struct {
	Trips     *trip.Service
	Incidents *incident.Service
}

func (h TripHandlers) SaveTrip(ctx context.Context, request SaveTripRequestObject) (SaveTripResponseObject, error) {
	saved, err := h.Trips.SaveTrip(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return SaveTrip200JSONResponse(saved.ToAPI()), err
}

func (h TripHandlers) GetTrip(ctx context.Context, request GetTripRequestObject) (GetTripResponseObject, error) {
	found, err := h.Trips.FindTrip(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	summaries, err := h.Incidents.ListTripReports(ctx, found.UserID, found.ID)
	reports := make([]api.TripReport, len(summaries))
	for index, summary := range summaries {
		reports[index] = api.TripReport{Incident: summary.Incident, WarnedCount: traffic.SuppressSmallCount(summary.WarnedCount)}
	}
	return GetTrip200JSONResponse{Trip: found.ToAPI(), Reports: reports}, err
}

func (h TripHandlers) ListRouteTrips(ctx context.Context, request ListRouteTripsRequestObject) (ListRouteTripsResponseObject, error) {
	trips, err := h.Trips.ListRouteTrips(ctx, getUser(ctx).ID, request.ID)
	items := make([]api.Trip, len(trips))
	for index, listed := range trips {
		items[index] = listed.ToAPI()
	}
	return ListRouteTrips200JSONResponse{Items: items}, err
}
