package httpapi

import (
	"context"
	"strings"

	"covey.app/server/internal/account"
)

// AccountHandlers serves /auth, /me and /places.
type AccountHandlers struct {
	Accounts *account.Service
}

func (h AccountHandlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	session, err := h.Accounts.SignUp(ctx, *request.Body)
	return SignUp201JSONResponse(session), err
}

func (h AccountHandlers) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	session, err := h.Accounts.LogIn(ctx, *request.Body)
	return LogIn200JSONResponse(session), err
}

func (h AccountHandlers) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(session), err
}

func (h AccountHandlers) LogOut(ctx context.Context, request LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Accounts.LogOut(ctx, request.Body.RefreshToken)
}

func (h AccountHandlers) SendMagicLink(ctx context.Context, request SendMagicLinkRequestObject) (SendMagicLinkResponseObject, error) {
	return SendMagicLink204Response{}, h.Accounts.SendMagicLink(ctx, *request.Body)
}

func (h AccountHandlers) GetMagicLinkPage(ctx context.Context, request GetMagicLinkPageRequestObject) (GetMagicLinkPageResponseObject, error) {
	var token string
	if request.Params.Token != nil {
		token = *request.Params.Token
	}
	page, err := h.Accounts.RenderMagicLinkPage(ctx, token)
	return GetMagicLinkPage200TextHTMLResponse{Body: strings.NewReader(page)}, err
}

func (h AccountHandlers) RedeemMagicLink(ctx context.Context, request RedeemMagicLinkRequestObject) (RedeemMagicLinkResponseObject, error) {
	session, err := h.Accounts.RedeemMagicLink(ctx, request.Body.Token)
	return RedeemMagicLink200JSONResponse(session), err
}

func (h AccountHandlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	return GetCurrentUser200JSONResponse(getUser(ctx).ToAPI()), nil
}

func (h AccountHandlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getUser(ctx).ID, *request.Body)
	return UpdateCurrentUser200JSONResponse(user.ToAPI()), err
}

func (h AccountHandlers) DeleteCurrentUser(ctx context.Context, _ DeleteCurrentUserRequestObject) (DeleteCurrentUserResponseObject, error) {
	return DeleteCurrentUser204Response{}, h.Accounts.DeleteUser(ctx, getUser(ctx))
}

func (h AccountHandlers) SetPassword(ctx context.Context, request SetPasswordRequestObject) (SetPasswordResponseObject, error) {
	user, err := h.Accounts.SetPassword(ctx, getIdentity(ctx), *request.Body)
	return SetPassword200JSONResponse(user.ToAPI()), err
}

func (h AccountHandlers) ListPlaces(ctx context.Context, _ ListPlacesRequestObject) (ListPlacesResponseObject, error) {
	places, err := h.Accounts.ListPlaces(ctx, getUser(ctx).ID)
	return ListPlaces200JSONResponse{Items: places}, err
}

func (h AccountHandlers) SavePlace(ctx context.Context, request SavePlaceRequestObject) (SavePlaceResponseObject, error) {
	place, err := h.Accounts.SavePlace(ctx, getUser(ctx).ID, *request.Body)
	return SavePlace200JSONResponse(place), err
}

func (h AccountHandlers) DeletePlace(ctx context.Context, request DeletePlaceRequestObject) (DeletePlaceResponseObject, error) {
	return DeletePlace204Response{}, h.Accounts.DeletePlace(ctx, getUser(ctx).ID, request.ID)
}
