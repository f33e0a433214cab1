package httpapi

import (
	"bytes"
	"context"

	"covey.app/server/internal/ad"
)

// AdHandlers serves ads to drivers here, and their administration in ads_admin.go.
type AdHandlers struct {
	Ads *ad.Service
}

func (h AdHandlers) GetNextAd(ctx context.Context, request GetNextAdRequestObject) (GetNextAdResponseObject, error) {
	delivery, err := h.Ads.ReserveNextAd(ctx, getUser(ctx), request.Params)
	if delivery == nil {
		return GetNextAd204Response{}, err
	}
	return GetNextAd200JSONResponse(*delivery), err
}

func (h AdHandlers) RecordAdImpression(ctx context.Context, request RecordAdImpressionRequestObject) (RecordAdImpressionResponseObject, error) {
	return RecordAdImpression204Response{}, h.Ads.RecordImpression(ctx, getUser(ctx).ID, request.Body.DeliveryID)
}

func (h AdHandlers) RecordAdOutcome(ctx context.Context, request RecordAdOutcomeRequestObject) (RecordAdOutcomeResponseObject, error) {
	return RecordAdOutcome204Response{}, h.Ads.RecordOutcome(ctx, getUser(ctx).ID, request.ID, request.Body.Outcome)
}

func (h AdHandlers) RecordAdTap(ctx context.Context, request RecordAdTapRequestObject) (RecordAdTapResponseObject, error) {
	return RecordAdTap204Response{}, h.Ads.RecordTap(ctx, getUser(ctx).ID, request.ID)
}

func (h AdHandlers) ListHeardAds(ctx context.Context, request ListHeardAdsRequestObject) (ListHeardAdsResponseObject, error) {
	heard, err := h.Ads.ListHeardAds(ctx, getUser(ctx).ID, request.Params.TripID)
	return ListHeardAds200JSONResponse{Items: heard}, err
}

func (h AdHandlers) HideAd(ctx context.Context, request HideAdRequestObject) (HideAdResponseObject, error) {
	return HideAd204Response{}, h.Ads.HideAd(ctx, getUser(ctx).ID, request.ID)
}

func (h AdHandlers) GetAdImage(ctx context.Context, request GetAdImageRequestObject) (GetAdImageResponseObject, error) {
	jpeg, err := h.Ads.FindImage(ctx, request.ID)
	return GetAdImage200ImageJpegResponse{
		Body:          bytes.NewReader(jpeg),
		ContentLength: int64(len(jpeg)),
		Headers:       GetAdImage200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, err
}
