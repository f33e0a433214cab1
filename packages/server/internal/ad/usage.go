package ad

import (
	"iter"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

// usageSQL is one statement, so a delivery that is being counted appears exactly once.
const usageSQL = `
SELECT 'pending' AS state, ad_id, day = @day AS is_today, true AS is_recent
FROM ad_deliveries WHERE user_id = @user_id AND kind = @kind
UNION ALL
SELECT 'counted', ad_id, day = @day, at > @interval_start
FROM ad_impressions WHERE user_id = @user_id AND kind = @kind AND at >= @since
UNION ALL
SELECT 'hidden', ad_id, false, false FROM hidden_ads WHERE user_id = @user_id`

// userUsage is what limits one user's next ad of one kind.
type userUsage struct {
	kind api.AdKind
	// todayCounts holds impressions and reservations by ad id.
	todayCounts map[uuid.UUID]int
	// isExcluded holds the ads that the user hid, or that this request failed to reserve.
	isExcluded   map[uuid.UUID]bool
	pendingCount int
	// hasRecentAd is true when an ad is reserved or started within AudioInterval.
	hasRecentAd bool
}

func lockAndReadUsage(tx *gorm.DB, userID uuid.UUID, kind api.AdKind, now time.Time) (userUsage, error) {
	if err := lockReservations(tx, userID); err != nil {
		return userUsage{}, err
	}
	var rows []struct {
		State    string
		AdID     uuid.UUID
		IsToday  bool
		IsRecent bool
	}
	err := tx.Raw(usageSQL, map[string]any{
		"user_id": userID, "kind": string(kind), "day": phoenixtime.FormatDate(now),
		"interval_start": now.Add(-AudioInterval), "since": phoenixtime.StartOfDay(now).Add(-AudioInterval),
	}).Scan(&rows).Error

	usage := userUsage{kind: kind, todayCounts: map[uuid.UUID]int{}, isExcluded: map[uuid.UUID]bool{}}
	for _, row := range rows {
		switch row.State {
		case "hidden":
			usage.isExcluded[row.AdID] = true
		case "pending":
			usage.pendingCount++
		}
		if row.IsToday {
			usage.todayCounts[row.AdID]++
		}
		usage.hasRecentAd = usage.hasRecentAd || row.IsRecent
	}
	return usage, err
}

// filterCandidates yields the candidates that the user may still have, with their userCount.
func (u userUsage) filterCandidates(candidates iter.Seq[candidate]) iter.Seq[candidate] {
	return func(yield func(candidate) bool) {
		if u.pendingCount >= MaxPendingDeliveries || (u.kind == api.AdKindAudio && u.hasRecentAd) {
			return
		}
		for item := range candidates {
			item.userCount = u.todayCounts[item.ad.ID]
			if !u.isExcluded[item.ad.ID] && item.userCount < item.ad.getCap(u.kind) && !yield(item) {
				return
			}
		}
	}
}
