package httpapi

import (
	"context"

	"covey.app/server/internal/route"
)

// RouteHandlers serves the operations on routes, their groups and their reminders.
type RouteHandlers struct {
	Routes *route.Service
}

func (h RouteHandlers) ListRoutes(ctx context.Context, _ ListRoutesRequestObject) (ListRoutesResponseObject, error) {
	routes, err := h.Routes.ListRoutes(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	descriptions, err := h.Routes.DescribeRoutes(ctx, routes)
	return ListRoutes200JSONResponse{Items: descriptions}, err
}

func (h RouteHandlers) CreateRoute(ctx context.Context, request CreateRouteRequestObject) (CreateRouteResponseObject, error) {
	saved, err := h.Routes.CreateRoute(ctx, getUser(ctx).ID, *request.Body)
	if err != nil {
		return nil, err
	}
	description, err := h.Routes.DescribeRoute(ctx, saved)
	return CreateRoute201JSONResponse(description), err
}

func (h RouteHandlers) GetRoute(ctx context.Context, request GetRouteRequestObject) (GetRouteResponseObject, error) {
	saved, err := h.Routes.FindRoute(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	description, err := h.Routes.DescribeRoute(ctx, saved)
	return GetRoute200JSONResponse(description), err
}

func (h RouteHandlers) UpdateRoute(ctx context.Context, request UpdateRouteRequestObject) (UpdateRouteResponseObject, error) {
	saved, err := h.Routes.UpdateRoute(ctx, getUser(ctx).ID, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	description, err := h.Routes.DescribeRoute(ctx, saved)
	return UpdateRoute200JSONResponse(description), err
}

func (h RouteHandlers) DeleteRoute(ctx context.Context, request DeleteRouteRequestObject) (DeleteRouteResponseObject, error) {
	return DeleteRoute204Response{}, h.Routes.DeleteRoute(ctx, getUser(ctx).ID, request.ID)
}

func (h RouteHandlers) ListRouteSegments(ctx context.Context, request ListRouteSegmentsRequestObject) (ListRouteSegmentsResponseObject, error) {
	segments, err := h.Routes.ListSegments(ctx, getUser(ctx).ID, request.ID)
	return ListRouteSegments200JSONResponse(segments), err
}

func (h RouteHandlers) GetRouteForecast(ctx context.Context, request GetRouteForecastRequestObject) (GetRouteForecastResponseObject, error) {
	forecast, err := h.Routes.GetForecast(ctx, getUser(ctx).ID, request.ID)
	return GetRouteForecast200JSONResponse(forecast), err
}

func (h RouteHandlers) ListRouteGroups(ctx context.Context, _ ListRouteGroupsRequestObject) (ListRouteGroupsResponseObject, error) {
	groups, err := h.Routes.ListGroups(ctx, getUser(ctx).ID)
	return ListRouteGroups200JSONResponse{Items: groups}, err
}

func (h RouteHandlers) CreateRouteGroup(ctx context.Context, request CreateRouteGroupRequestObject) (CreateRouteGroupResponseObject, error) {
	group, err := h.Routes.CreateGroup(ctx, getUser(ctx).ID, *request.Body)
	return CreateRouteGroup201JSONResponse(group), err
}

func (h RouteHandlers) UpdateRouteGroup(ctx context.Context, request UpdateRouteGroupRequestObject) (UpdateRouteGroupResponseObject, error) {
	group, err := h.Routes.UpdateGroup(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return UpdateRouteGroup200JSONResponse(group), err
}

func (h RouteHandlers) DeleteRouteGroup(ctx context.Context, request DeleteRouteGroupRequestObject) (DeleteRouteGroupResponseObject, error) {
	return DeleteRouteGroup204Response{}, h.Routes.DeleteGroup(ctx, getUser(ctx).ID, request.ID)
}

func (h RouteHandlers) ListReminders(ctx context.Context, _ ListRemindersRequestObject) (ListRemindersResponseObject, error) {
	reminders, err := h.Routes.ListReminders(ctx, getUser(ctx).ID)
	return ListReminders200JSONResponse{Items: reminders}, err
}

func (h RouteHandlers) CreateReminder(ctx context.Context, request CreateReminderRequestObject) (CreateReminderResponseObject, error) {
	reminder, err := h.Routes.CreateReminder(ctx, getUser(ctx).ID, *request.Body)
	return CreateReminder201JSONResponse(reminder), err
}

func (h RouteHandlers) UpdateReminder(ctx context.Context, request UpdateReminderRequestObject) (UpdateReminderResponseObject, error) {
	reminder, err := h.Routes.UpdateReminder(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return UpdateReminder200JSONResponse(reminder), err
}

func (h RouteHandlers) DeleteReminder(ctx context.Context, request DeleteReminderRequestObject) (DeleteReminderResponseObject, error) {
	return DeleteReminder204Response{}, h.Routes.DeleteReminder(ctx, getUser(ctx).ID, request.ID)
}
