package ad

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"covey.app/server/internal/api"
)

// Ad is a row of the ads table.
type Ad struct {
	ID        uuid.UUID
	Title     string
	OfferText string
	AudioText string
	LinkURL   string
	ImageID   *uuid.UUID
	// SegmentIDs and TargetLabels are derived from Targets by setTargets.
	Targets        []api.AdTarget `gorm:"serializer:json"`
	SegmentIDs     pq.StringArray `gorm:"column:segment_ids;type:text[]"`
	TargetLabels   pq.StringArray `gorm:"type:text[]"`
	NetworkVersion int64
	Schedule
	BannerCap  int
	AudioCap   int
	DailyLimit *int
	CreatedAt  time.Time
}

func (a *Ad) setTargets(targets []api.AdTarget, networkVersion int64) {
	a.Targets, a.NetworkVersion = targets, networkVersion
	a.SegmentIDs, a.TargetLabels = pq.StringArray{}, pq.StringArray{}
	for _, target := range targets {
		a.SegmentIDs = append(a.SegmentIDs, target.SegmentIds...)
		a.TargetLabels = append(a.TargetLabels, target.Label)
	}
	a.SegmentIDs = removeDuplicates(a.SegmentIDs)
}

// getCap returns how many impressions of kind one user may have per day.
func (a *Ad) getCap(kind api.AdKind) int {
	if kind == api.AdKindBanner {
		return a.BannerCap
	}
	if a.AudioText == "" {
		return 0
	}
	return a.AudioCap
}

func (a *Ad) toCreative() api.AdCreative {
	return api.AdCreative{
		ID: a.ID, Title: a.Title, OfferText: a.OfferText, AudioText: a.AudioText,
		ImageURL: formatImageURL(a.ImageID), LinkURL: a.LinkURL,
	}
}

func (a *Ad) toAPI(now time.Time) api.Ad {
	return api.Ad{
		ID: a.ID, Title: a.Title, OfferText: a.OfferText, AudioText: a.AudioText,
		ImageURL: formatImageURL(a.ImageID), LinkURL: a.LinkURL,
		Targets: a.Targets, SegmentIds: a.SegmentIDs,
		Active: a.Active, Status: a.getStatus(now), StartsAt: a.StartsAt, EndsAt: a.EndsAt,
		Weekdays: a.listWeekdays(), TimeWindow: a.getTimeWindow(),
		BannerCap: a.BannerCap, AudioCap: a.AudioCap, DailyLimit: a.DailyLimit,
	}
}

// removeDuplicates returns the first occurrence of each value, in order. The result is never nil.
func removeDuplicates(values []string) []string {
	isSeen := make(map[string]bool, len(values))
	result := make([]string, 0, len(values))
	for _, value := range values {
		if !isSeen[value] {
			isSeen[value] = true
			result = append(result, value)
		}
	}
	return result
}
