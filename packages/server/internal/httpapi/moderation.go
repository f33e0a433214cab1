package httpapi

import (
	"context"

	"covey.app/server/internal/moderation"
)

// ModerationHandlers serves /moderation.
type ModerationHandlers struct {
	Moderation *moderation.Service
}

func (h ModerationHandlers) ListModerationCases(ctx context.Context, _ ListModerationCasesRequestObject) (ListModerationCasesResponseObject, error) {
	cases, err := h.Moderation.ListCases(ctx)
	return ListModerationCases200JSONResponse{Items: cases}, err
}

func (h ModerationHandlers) GetModerationCase(ctx context.Context, request GetModerationCaseRequestObject) (GetModerationCaseResponseObject, error) {
	detail, err := h.Moderation.FindCase(ctx, request.ID)
	return GetModerationCase200JSONResponse(detail), err
}

func (h ModerationHandlers) DecideModerationCase(ctx context.Context, request DecideModerationCaseRequestObject) (DecideModerationCaseResponseObject, error) {
	return DecideModerationCase204Response{}, h.Moderation.DecideCase(ctx, getUser(ctx).ID, request.ID, request.Body.Decision)
}

func (h ModerationHandlers) ListSuspendedUsers(ctx context.Context, request ListSuspendedUsersRequestObject) (ListSuspendedUsersResponseObject, error) {
	page, err := h.Moderation.ListSuspendedUsers(ctx, request.Params.After)
	return ListSuspendedUsers200JSONResponse(page), err
}

func (h ModerationHandlers) SuspendUser(ctx context.Context, request SuspendUserRequestObject) (SuspendUserResponseObject, error) {
	return SuspendUser204Response{}, h.Moderation.SuspendUser(ctx, getUser(ctx).ID, request.ID)
}

func (h ModerationHandlers) ReinstateUser(ctx context.Context, request ReinstateUserRequestObject) (ReinstateUserResponseObject, error) {
	return ReinstateUser204Response{}, h.Moderation.ReinstateUser(ctx, getUser(ctx).ID, request.ID)
}

func (h ModerationHandlers) ListModerationLog(ctx context.Context, request ListModerationLogRequestObject) (ListModerationLogResponseObject, error) {
	page, err := h.Moderation.ListLog(ctx, request.Params.Before)
	return ListModerationLog200JSONResponse(page), err
}
