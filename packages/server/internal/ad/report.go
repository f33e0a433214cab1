package ad

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

// dailyResult is a row of ad_daily_results.
type dailyResult struct {
	Date             string
	BannerCount      int
	AudioCount       int
	CompletedCount   int
	InterruptedCount int
	TapCount         int
	DriverCount      int
}

// BuildReport returns the results of a period that ends today, or on the
// last day of an ended ad. Its cost does not depend on the number of impressions.
func (s *Service) BuildReport(ctx context.Context, adID uuid.UUID, requestedDayCount *int) (api.AdReport, error) {
	dayCount := getValue(requestedDayCount, DefaultReportDayCount)
	db := s.db.WithContext(ctx)
	row, err := findAd(db.Omit("targets", "segment_ids"), adID)
	if err != nil {
		return api.AdReport{}, err
	}
	lastDay, err := s.findLastReportDay(ctx, row)
	if err != nil {
		return api.AdReport{}, err
	}
	firstDay := lastDay.AddDate(0, 0, 1-dayCount)

	var results []dailyResult
	err = db.Raw(`SELECT day::text AS date, * FROM ad_daily_results WHERE ad_id = ? AND day >= ?`,
		adID, phoenixtime.FormatDate(firstDay)).Scan(&results).Error
	if err != nil {
		return api.AdReport{}, fmt.Errorf("read daily results of ad %s: %w", adID, err)
	}
	// No impression follows lastDay, so a driver is in the period exactly when their last day is.
	var driverCount int
	err = db.Raw(`SELECT count(*) FROM ad_drivers WHERE ad_id = ? AND last_day >= ?`,
		adID, phoenixtime.FormatDate(firstDay)).Scan(&driverCount).Error
	if err != nil {
		return api.AdReport{}, fmt.Errorf("count drivers of ad %s: %w", adID, err)
	}

	resultsByDate := make(map[string]dailyResult, len(results))
	total := dailyResult{DriverCount: driverCount}
	for _, result := range results {
		resultsByDate[result.Date] = result
		total.BannerCount += result.BannerCount
		total.AudioCount += result.AudioCount
		total.CompletedCount += result.CompletedCount
		total.InterruptedCount += result.InterruptedCount
		total.TapCount += result.TapCount
	}
	report := api.AdReport{Title: row.Title, Total: total.toAPI()}
	for index := range dayCount {
		date := phoenixtime.FormatDate(firstDay.AddDate(0, 0, index))
		report.Days = append(report.Days, api.AdReportDay{Date: date, Results: resultsByDate[date].toAPI()})
	}
	return report, nil
}

func (s *Service) findLastReportDay(ctx context.Context, row Ad) (time.Time, error) {
	now := s.clock.Now()
	if now.Before(row.EndsAt) {
		return phoenixtime.StartOfDay(now), nil
	}
	// An end date that was moved back can precede the last results.
	var lastDate string
	err := s.db.WithContext(ctx).Raw(`SELECT greatest(max(day), ?::date)::text FROM ad_daily_results WHERE ad_id = ?`,
		phoenixtime.FormatDate(row.EndsAt.Add(-time.Nanosecond)), row.ID).Scan(&lastDate).Error
	if err != nil {
		return time.Time{}, fmt.Errorf("find last day of ad %s: %w", row.ID, err)
	}
	return time.ParseInLocation(time.DateOnly, lastDate, phoenixtime.Location)
}

func (r dailyResult) toAPI() api.AdResults {
	return api.AdResults{
		BannerCount: r.BannerCount, AudioCount: r.AudioCount,
		CompletedCount: r.CompletedCount, InterruptedCount: r.InterruptedCount,
		TapCount: r.TapCount, DriverCount: suppressSmallCount(r.DriverCount),
	}
}

func suppressSmallCount(driverCount int) *int {
	if driverCount < MinReportedDrivers {
		return nil
	}
	return &driverCount
}
