package traffic

import (
	"context"
	"fmt"
	"maps"
	"sync"
	"time"

	"github.com/lib/pq"

	"covey.app/server/internal/phoenixtime"
)

const (
	// HistorySampleInterval is the period at which current speeds are added to the history.
	HistorySampleInterval = 5 * time.Minute
	historyWeekdayCount   = 4
)

// historyCache holds typical speeds by the Unix time of the hour. They come from earlier dates,
// which no longer change.
type historyCache struct {
	// mutex is held while an hour loads, so concurrent requests share one query.
	mutex  sync.Mutex
	byHour map[int64]map[string]float64
}

func (c *historyCache) clear() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.byHour = nil
}

// GetTypicalSpeeds returns, by segment id, the average mph in the hour of at on the previous four
// Monday-to-Friday dates. A segment without history is absent. The caller must not change the map.
func (s *Service) GetTypicalSpeeds(ctx context.Context, at time.Time) (map[string]float64, error) {
	hourStart, cache := at.Truncate(time.Hour), &s.historyCache
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if speeds, isCached := cache.byHour[hourStart.Unix()]; isCached {
		return speeds, nil
	}

	var rows []struct {
		SegmentID string
		Mph       float64
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT segment_id, avg(mph_sum / sample_count) AS mph
		FROM speed_history WHERE hour_start IN ? GROUP BY segment_id`,
		ListHistoryHours(hourStart)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("select speed history: %w", err)
	}
	speeds := make(map[string]float64, len(rows))
	for _, row := range rows {
		speeds[row.SegmentID] = max(MinMph, row.Mph)
	}

	if cache.byHour == nil {
		cache.byHour = map[int64]map[string]float64{}
	}
	currentHour := s.clock.Now().Truncate(time.Hour).Unix()
	maps.DeleteFunc(cache.byHour, func(hour int64, _ map[string]float64) bool { return hour < currentHour })
	cache.byHour[hourStart.Unix()] = speeds
	return speeds, nil
}

// ListHistoryHours returns the time of day of hourStart on the previous four Monday-to-Friday dates.
func ListHistoryHours(hourStart time.Time) []time.Time {
	var hours []time.Time
	for hour := hourStart.In(phoenixtime.Location); len(hours) < historyWeekdayCount; {
		if hour = hour.AddDate(0, 0, -1); isWeekday(hour) {
			hours = append(hours, hour)
		}
	}
	return hours
}

func isWeekday(instant time.Time) bool {
	weekday := phoenixtime.Weekday(instant)
	return weekday != time.Saturday && weekday != time.Sunday
}

// RecordHistory adds the current speeds of a weekday to their hour's average.
// Further calls in the same HistorySampleInterval, on any node, add nothing.
func (s *Service) RecordHistory(ctx context.Context) error {
	now := s.clock.Now()
	if !isWeekday(now) {
		return nil
	}
	mphBySegmentID := map[string]float64{}
	for segmentID, speed := range s.GetSpeeds().All() {
		mphBySegmentID[segmentID] = speed.Mph
	}
	return s.upsertHistory(ctx, now.Truncate(HistorySampleInterval), mphBySegmentID)
}

// StoreHistory adds speeds measured at an earlier time, in ascending order within an hour.
func (s *Service) StoreHistory(ctx context.Context, sampledAt time.Time, mphBySegmentID map[string]float64) error {
	if err := s.upsertHistory(ctx, sampledAt, mphBySegmentID); err != nil {
		return err
	}
	s.historyTopic.Publish(ctx, struct{}{})
	return nil
}

func (s *Service) upsertHistory(ctx context.Context, sampledAt time.Time, mphBySegmentID map[string]float64) error {
	var segmentIDs pq.StringArray
	var speeds pq.Float64Array
	for segmentID, mph := range mphBySegmentID {
		segmentIDs, speeds = append(segmentIDs, segmentID), append(speeds, mph)
	}
	// One row order on every node prevents deadlocks.
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO speed_history (hour_start, segment_id, mph_sum, sample_count, sampled_at)
		SELECT ?, segment_id, mph, 1, ? FROM unnest(?::text[], ?::float8[]) AS sample (segment_id, mph)
		ORDER BY segment_id
		ON CONFLICT (hour_start, segment_id) DO UPDATE SET
			mph_sum = speed_history.mph_sum + excluded.mph_sum,
			sample_count = speed_history.sample_count + 1,
			sampled_at = excluded.sampled_at
		WHERE speed_history.sampled_at < excluded.sampled_at`,
		sampledAt.Truncate(time.Hour), sampledAt, segmentIDs, speeds).Error
}
