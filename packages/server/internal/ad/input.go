package ad

import (
	"net/http"
	"net/url"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/plaintext"
	"covey.app/server/internal/roadgraph"
)

const messageUploadImage = "Upload the picture again. Links to pictures can’t be used."

// applyInput overwrites everything but the ad's id and creation time, and reports
// every invalid field at once. The API contract has checked lengths and ranges.
func (a *Ad) applyInput(input api.AdInput, network *roadgraph.Network) error {
	fieldErrors := map[string]string{}
	a.applyCreative(input, fieldErrors)
	a.applySchedule(input, fieldErrors)

	targets, targetErr := resolveTargets(network, input, a.Targets)
	a.setTargets(targets, network.Version)
	targetField := fieldSegmentIDs
	if input.Targets != nil {
		targetField = "targets"
	}
	switch {
	case targetErr != nil:
		fieldErrors[targetField] = targetErr.Message
	case len(a.SegmentIDs) == 0:
		fieldErrors[targetField] = "Add at least one road."
	case len(a.SegmentIDs) > MaxSegmentCount:
		fieldErrors[targetField] = "That’s too much road for one ad. Remove some."
	}

	a.BannerCap, a.AudioCap = getValue(input.BannerCap, DefaultBannerCap), getValue(input.AudioCap, DefaultAudioCap)
	a.DailyLimit = input.DailyLimit
	if a.getCap(api.AdKindBanner)+a.getCap(api.AdKindAudio) == 0 {
		fieldErrors["bannerCap"] = "Allow at least one banner, or an audio ad with a script."
	}

	if len(fieldErrors) == 0 {
		return nil
	}
	return &apperror.Error{
		Status: http.StatusBadRequest, Code: apperror.CodeInvalidRequest,
		Message: "Some details need a fix.", FieldErrors: fieldErrors,
	}
}

func (a *Ad) applyCreative(input api.AdInput, fieldErrors map[string]string) {
	a.Title = plaintext.CollapseSpaces(input.Title)
	if a.Title == "" {
		fieldErrors["title"] = "Enter the business name."
	}
	a.OfferText = plaintext.CollapseSpaces(getValue(input.OfferText, ""))
	a.AudioText = plaintext.CollapseSpaces(getValue(input.AudioText, ""))

	var isValid bool
	if a.ImageID, isValid = parseImageURL(getValue(input.ImageURL, "")); !isValid {
		fieldErrors["imageUrl"] = messageUploadImage
	}
	if a.LinkURL, isValid = normalizeLink(getValue(input.LinkURL, "")); !isValid {
		fieldErrors["linkUrl"] = "Enter a web address, like example.com."
	}
}

func (a *Ad) applySchedule(input api.AdInput, fieldErrors map[string]string) {
	a.Schedule = Schedule{Active: getValue(input.Active, true), StartsAt: input.StartsAt.UTC(), EndsAt: input.EndsAt.UTC()}
	if !a.EndsAt.After(a.StartsAt) {
		fieldErrors["endsAt"] = "The end can’t be before the start."
	}
	for _, weekday := range getValue(input.Weekdays, nil) {
		a.WeekdayMask |= 1 << weekday
	}
	if a.WeekdayMask == 0 {
		a.WeekdayMask = everyDay
	}
	if input.TimeWindow == nil {
		return
	}
	startMinute, startErr := phoenixtime.ParseMinuteOfDay(input.TimeWindow.Start)
	endMinute, endErr := phoenixtime.ParseMinuteOfDay(input.TimeWindow.End)
	if startErr != nil || endErr != nil || startMinute == endMinute {
		fieldErrors["timeWindow"] = "Choose different start and end times."
	}
	a.StartMinute, a.EndMinute = startMinute, endMinute
}

// normalizeLink accepts a web address with or without its scheme. Other schemes
// are invalid, because the driver's phone would hand them to other apps.
func normalizeLink(link string) (normalized string, isValid bool) {
	if link = strings.TrimSpace(link); link == "" {
		return "", true
	}
	if !strings.Contains(link, "://") {
		link = "https://" + link
	}
	parsed, err := url.Parse(link)
	if err != nil {
		return "", false
	}
	isWeb := parsed.Scheme == "https" || parsed.Scheme == "http"
	return parsed.String(), isWeb && parsed.User == nil && strings.Contains(parsed.Hostname(), ".")
}

func getValue[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}
