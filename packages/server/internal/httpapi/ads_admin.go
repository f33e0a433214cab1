package httpapi

import (
	"context"
	"encoding/base64"
	"strings"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

func (h AdHandlers) ListAds(ctx context.Context, request ListAdsRequestObject) (ListAdsResponseObject, error) {
	page, err := h.Ads.ListAds(ctx, request.Params)
	return ListAds200JSONResponse(page), err
}

func (h AdHandlers) CreateAd(ctx context.Context, request CreateAdRequestObject) (CreateAdResponseObject, error) {
	created, err := h.Ads.CreateAd(ctx, *request.Body)
	return CreateAd201JSONResponse(created), err
}

func (h AdHandlers) GetAd(ctx context.Context, request GetAdRequestObject) (GetAdResponseObject, error) {
	found, err := h.Ads.FindAd(ctx, request.ID)
	return GetAd200JSONResponse(found), err
}

func (h AdHandlers) UpdateAd(ctx context.Context, request UpdateAdRequestObject) (UpdateAdResponseObject, error) {
	updated, err := h.Ads.UpdateAd(ctx, request.ID, *request.Body)
	return UpdateAd200JSONResponse(updated), err
}

func (h AdHandlers) DeleteAd(ctx context.Context, request DeleteAdRequestObject) (DeleteAdResponseObject, error) {
	return DeleteAd204Response{}, h.Ads.DeleteAd(ctx, request.ID)
}

func (h AdHandlers) SetAdActive(ctx context.Context, request SetAdActiveRequestObject) (SetAdActiveResponseObject, error) {
	updated, err := h.Ads.SetActive(ctx, request.ID, request.Body.Active)
	return SetAdActive200JSONResponse(updated), err
}

func (h AdHandlers) DuplicateAd(ctx context.Context, request DuplicateAdRequestObject) (DuplicateAdResponseObject, error) {
	duplicate, err := h.Ads.DuplicateAd(ctx, request.ID)
	return DuplicateAd201JSONResponse(duplicate), err
}

func (h AdHandlers) GetAdReport(ctx context.Context, request GetAdReportRequestObject) (GetAdReportResponseObject, error) {
	report, err := h.Ads.BuildReport(ctx, request.ID, request.Params.DayCount)
	return GetAdReport200JSONResponse(report), err
}

func (h AdHandlers) ExportAdReport(ctx context.Context, request ExportAdReportRequestObject) (ExportAdReportResponseObject, error) {
	report, err := h.Ads.BuildReport(ctx, request.ID, request.Params.DayCount)
	if err != nil {
		return nil, err
	}
	content, err := ad.FormatCSV(report)
	return ExportAdReport200TextCsvResponse{Body: strings.NewReader(content)}, err
}

func (h AdHandlers) UploadAdImage(ctx context.Context, request UploadAdImageRequestObject) (UploadAdImageResponseObject, error) {
	upload, err := base64.StdEncoding.DecodeString(request.Body.Image)
	if err != nil {
		return nil, ad.ErrImageFormat
	}
	imageURL, err := h.Ads.StoreImage(ctx, upload)
	return UploadAdImage201JSONResponse{ImageURL: imageURL}, err
}

func (h AdHandlers) FindAdTargetsBetween(_ context.Context, request FindAdTargetsBetweenRequestObject) (FindAdTargetsBetweenResponseObject, error) {
	targets, err := h.Ads.FindTargetsBetween(geo.Point(request.Body.From), geo.Point(request.Body.To))
	return FindAdTargetsBetween200JSONResponse{Items: targets}, err
}

func (h AdHandlers) FindAdTargetAround(_ context.Context, request FindAdTargetAroundRequestObject) (FindAdTargetAroundResponseObject, error) {
	target, err := h.Ads.FindTargetAround(*request.Body)
	return FindAdTargetAround200JSONResponse{Items: []api.AdTarget{target}}, err
}

func (h AdHandlers) SearchAdRoads(_ context.Context, request SearchAdRoadsRequestObject) (SearchAdRoadsResponseObject, error) {
	return SearchAdRoads200JSONResponse{Items: h.Ads.SearchRoads(request.Params.Search)}, nil
}

func (h AdHandlers) DescribeAdSegments(_ context.Context, request DescribeAdSegmentsRequestObject) (DescribeAdSegmentsResponseObject, error) {
	targets, err := h.Ads.DescribeSegments(request.Body.SegmentIds)
	return DescribeAdSegments200JSONResponse{Items: targets}, err
}

func (h AdHandlers) GetAdAudience(ctx context.Context, request GetAdAudienceRequestObject) (GetAdAudienceResponseObject, error) {
	audience, err := h.Ads.MeasureAudience(ctx, request.Body.SegmentIds)
	return GetAdAudience200JSONResponse(audience), err
}
