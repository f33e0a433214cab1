package api_test

import (
	"bytes"
	"image/color"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/jobs"
	"covey.app/server/test/harness"
)

func TestOnlyAdOperatorsReachAdAdministration(t *testing.T) {
	f := startAdFixture(t)
	moderator := f.CreateUser(api.RoleModerator)
	specification, err := httpapi.GetSpec()
	require.NoError(t, err)

	operationCount := 0
	for template, item := range specification.Paths.Map() {
		if !strings.HasPrefix(template, "/admin/ad") {
			continue
		}
		path := strings.ReplaceAll(template, "{id}", uuid.NewString())
		for method := range item.Operations() {
			f.Anonymous().Send(method, path, nil).RequireStatus(http.StatusUnauthorized)
			f.driver.Send(method, path, nil).RequireStatus(http.StatusForbidden)
			moderator.Send(method, path, nil).RequireStatus(http.StatusForbidden)
			operationCount++
		}
	}
	require.NotZero(t, operationCount)
}

func TestAdFromBareSegmentIDsGetsNamedTargetsAndDefaults(t *testing.T) {
	f := startAdFixture(t)

	actual := f.createAd(harness.Object{"title": "  Mesquite \n Coffee ", "linkUrl": "mesquite.test/menu"})

	require.Equal(t, "Mesquite Coffee", actual.Title)
	require.Equal(t, "https://mesquite.test/menu", actual.LinkURL)
	require.Equal(t, "Elliot Rd West", actual.Targets[0].Label)
	require.ElementsMatch(t, f.route.SegmentIds, actual.SegmentIds)
	require.Equal(t, []int{3, 1, 7}, []int{actual.BannerCap, actual.AudioCap, len(actual.Weekdays)})
	require.Equal(t, actual, harness.Decode[api.Ad](f.operator.Get(getAdPath(actual))))
}

func TestInvalidAdGetsAnErrorBesideItsField(t *testing.T) {
	f := startAdFixture(t)
	for field, invalidValues := range map[string][]any{
		"segmentIds": {[]string{}, []string{f.route.SegmentIds[0], "unknown"}},
		"targets":    {[]harness.Object{{"label": "Elliot Rd", "segmentIds": []string{"unknown"}}}},
		"endsAt":     {f.Clock.Now(), f.Clock.Now().Add(-time.Hour)},
		"title":      {" ", strings.Repeat("é", 41)},
		"offerText":  {strings.Repeat("a", 61)},
		"audioText":  {strings.Repeat("a", 241)},
		"imageUrl":   {"https://tracker.test/pixel.png", "/ad-images/" + uuid.NewString()},
		"linkUrl":    {"tel:6025550100", "covey://magic.test", "mailto:shop@mesquite.test", "two words.test"},
		"timeWindow": {harness.Object{"start": "07:00", "end": "07:00"}},
		"weekdays":   {[]int{}},
		"dailyLimit": {0},
	} {
		for _, value := range invalidValues {
			f.operator.Post("/admin/ads", f.buildAdInput(harness.Object{field: value})).RequireFieldError(field)
		}
	}
	require.Empty(t, harness.Decode[api.AdPage](f.operator.Get("/admin/ads")).Items)
}

func TestAdUpdateCanClearAndZeroFields(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(harness.Object{"offerText": "$2 cold brew", "dailyLimit": 50, "timeWindow": harness.Object{"start": "05:30", "end": "10:00"}})

	f.operator.Put(getAdPath(created), f.buildAdInput(harness.Object{"active": false, "audioCap": 0})).RequireStatus(http.StatusOK)

	actual := harness.Decode[api.Ad](f.operator.Get(getAdPath(created)))
	require.Equal(t, api.AdStatusPaused, actual.Status)
	require.Zero(t, actual.OfferText)
	require.Zero(t, actual.AudioCap)
	require.Nil(t, actual.DailyLimit)
	require.Nil(t, actual.TimeWindow)
}

func TestDuplicatedAdIsPausedAndHasNoResults(t *testing.T) {
	f := startAdFixture(t)
	original := f.createAd(nil)
	consumeAd(t, f.driver, bannerQuery)

	duplicate := harness.Decode[api.Ad](f.operator.Post(getAdPath(original)+"/duplicate", nil))

	require.Equal(t, api.AdStatusPaused, duplicate.Status)
	require.Equal(t, original.Targets, duplicate.Targets)
	require.Zero(t, f.getReport(duplicate).Total)
}

func TestDeletedAdIsNeitherServedNorCounted(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	delivery := requestAd(f.driver, bannerQuery)

	f.operator.Delete(getAdPath(created)).RequireStatus(http.StatusNoContent)

	require.Nil(t, requestAd(f.driver, bannerQuery))
	postImpression(f.driver, *delivery).RequireStatus(http.StatusNotFound)
	f.operator.Get(getAdPath(created)).RequireProblem(http.StatusNotFound, "ad_not_found")
}

func TestAdListFiltersByStatusAndSearch(t *testing.T) {
	f := startAdFixture(t)
	now := f.Clock.Now()
	f.createAd(harness.Object{"title": "Sam's Tacos"})
	f.createAd(harness.Object{"title": "Paused", "active": false, "offerText": "20% off"})
	f.createAd(harness.Object{"title": "Scheduled", "startsAt": now.Add(time.Second)})
	f.createAd(harness.Object{"title": "Ended", "startsAt": now.Add(-time.Hour), "endsAt": now})

	for query, expected := range map[string][]string{
		"status=live": {"Sam's Tacos"}, "status=paused": {"Paused"}, "status=scheduled": {"Scheduled"}, "status=ended": {"Ended"},
		"search=" + url.QueryEscape(" TACOS  sam’s "): {"Sam's Tacos"},
		"search=" + url.QueryEscape("%"):              {"Paused"},
		"search=elliot&status=ended":                  {"Ended"},
		"search=warner":                               nil,
	} {
		var actual []string
		for _, item := range harness.Decode[api.AdPage](f.operator.Get("/admin/ads?" + query)).Items {
			actual = append(actual, item.Title)
		}
		require.Equal(t, expected, actual, query)
	}
	expectedCounts := api.AdStatusCounts{Live: 1, Scheduled: 1, Paused: 1, Ended: 1}
	require.Equal(t, expectedCounts, harness.Decode[api.AdPage](f.operator.Get("/admin/ads?status=live")).StatusCounts)
}

func TestAdListContinuesOnTheNextPage(t *testing.T) {
	f := startAdFixture(t)
	oldest := f.createAd(nil)
	consumeAd(t, f.driver, bannerQuery)
	f.Clock.Advance(time.Second)
	for range ad.PageSize {
		f.createAd(nil)
	}

	firstPage := harness.Decode[api.AdPage](f.operator.Get("/admin/ads"))
	lastPage := harness.Decode[api.AdPage](f.operator.Get("/admin/ads?offset=50"))

	require.Equal(t, new(ad.PageSize), firstPage.NextOffset)
	require.Nil(t, lastPage.NextOffset)
	require.Equal(t, oldest.ID, lastPage.Items[0].ID)
	require.Equal(t, 1, lastPage.Items[0].TodayImpressionCount)
}

func uploadAdImage(t *testing.T, f adFixture) string {
	var png bytes.Buffer
	require.NoError(t, imaging.Encode(&png, imaging.New(8, 8, color.Black), imaging.PNG))
	return harness.Decode[struct{ ImageURL string }](f.operator.Post("/admin/ad-images", harness.Object{"image": png.Bytes()})).ImageURL
}

func TestAdImageIsServedByThisServer(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(harness.Object{"imageUrl": uploadAdImage(t, f)})

	response := f.Anonymous().Get(requestAd(f.driver, bannerQuery).Ad.ImageURL).RequireStatus(http.StatusOK)

	require.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
	require.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestAdUploadThatIsNoImageGetsAFieldError(t *testing.T) {
	f := startAdFixture(t)

	f.operator.Post("/admin/ad-images", harness.Object{"image": []byte("%PDF-1.7")}).RequireFieldError("image")
	f.operator.Post("/admin/ad-images", harness.Object{"image": "not base64!"}).RequireFieldError("image")
}

func TestOnlyUnusedAdImagesAreDeleted(t *testing.T) {
	f := startAdFixture(t)
	usedURL, unusedURL := uploadAdImage(t, f), uploadAdImage(t, f)
	f.createAd(harness.Object{"imageUrl": usedURL})
	f.advanceTo(20, 7, 0)

	require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskDeleteUnusedAdImages))

	f.Anonymous().Get(usedURL).RequireStatus(http.StatusOK)
	f.Anonymous().Get(unusedURL).RequireStatus(http.StatusNotFound)
}
