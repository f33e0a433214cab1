package ad

import (
	"context"
	"fmt"
	"strings"

	"github.com/lib/pq"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

// searchSQL holds when every one of @words is in the ad's text. strpos has no wildcards to escape.
const searchSQL = `NOT EXISTS (SELECT FROM unnest(CAST(@words AS text[])) AS word WHERE strpos(
	replace(replace(lower(concat_ws(' ', title, offer_text, array_to_string(target_labels, ' '))), '‘', ''''), '’', ''''), word) = 0)`

const listSQL = `
SELECT page.*, results.* FROM (
	SELECT id, title, offer_text, audio_text, link_url, image_id, target_labels, active,
		starts_at, ends_at, weekday_mask, start_minute, end_minute, daily_limit, created_at
	FROM ads WHERE ` + searchSQL + ` AND @status IN ('', ` + statusSQL + `)
	ORDER BY created_at DESC, id OFFSET @offset LIMIT @limit
) AS page, LATERAL (
	SELECT coalesce(sum(banner_count + audio_count), 0) AS impression_count,
		coalesce(sum(banner_count + audio_count) FILTER (WHERE day = @day), 0) AS today_impression_count
	FROM ad_daily_results WHERE ad_id = page.id
) AS results ORDER BY created_at DESC, id`

const statusCountsSQL = `
SELECT count(*) FILTER (WHERE status = 'live') AS live, count(*) FILTER (WHERE status = 'scheduled') AS scheduled,
	count(*) FILTER (WHERE status = 'paused') AS paused, count(*) FILTER (WHERE status = 'ended') AS ended
FROM (SELECT ` + statusSQL + ` AS status FROM ads WHERE ` + searchSQL + `) AS matches`

var apostropheReplacer = strings.NewReplacer("‘", "'", "’", "'")

// ListAds returns one page of ads, newest first.
func (s *Service) ListAds(ctx context.Context, filter api.ListAdsParams) (api.AdPage, error) {
	db, now, offset := s.db.WithContext(ctx), s.clock.Now(), getValue(filter.Offset, 0)
	parameters := map[string]any{
		"words":  pq.StringArray(strings.Fields(apostropheReplacer.Replace(strings.ToLower(getValue(filter.Search, ""))))),
		"status": string(getValue(filter.Status, "")),
		"now":    now, "day": phoenixtime.FormatDate(now), "offset": offset, "limit": PageSize + 1,
	}
	var rows []struct {
		Ad
		ImpressionCount      int
		TodayImpressionCount int
	}
	if err := db.Raw(listSQL, parameters).Scan(&rows).Error; err != nil {
		return api.AdPage{}, fmt.Errorf("list ads: %w", err)
	}
	page := api.AdPage{Items: []api.AdSummary{}}
	if err := db.Raw(statusCountsSQL, parameters).Scan(&page.StatusCounts).Error; err != nil {
		return api.AdPage{}, fmt.Errorf("count ads by status: %w", err)
	}
	if len(rows) > PageSize {
		rows, page.NextOffset = rows[:PageSize], new(offset+PageSize)
	}
	for _, row := range rows {
		page.Items = append(page.Items, api.AdSummary{
			ID: row.ID, Title: row.Title, OfferText: row.OfferText, AudioText: row.AudioText,
			ImageURL: formatImageURL(row.ImageID), LinkURL: row.LinkURL, TargetLabels: row.TargetLabels,
			Status: row.getStatus(now), StartsAt: row.StartsAt, EndsAt: row.EndsAt,
			Weekdays: row.listWeekdays(), TimeWindow: row.getTimeWindow(), DailyLimit: row.DailyLimit,
			ImpressionCount: row.ImpressionCount, TodayImpressionCount: row.TodayImpressionCount,
		})
	}
	return page, nil
}
