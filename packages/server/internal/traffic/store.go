package traffic

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"covey.app/server/internal/phoenixtime"
)

const (
	probeRetention = 24 * time.Hour
	// historyRetention covers the previous four weekdays from any day.
	historyRetention = 7 * 24 * time.Hour
)

// insertProbes writes one row per segment. Passing columns as arrays makes any batch one statement.
func insertProbes(tx *gorm.DB, probes []Probe) error {
	var times, segmentIDs pq.StringArray
	var pseudonyms, ordinals pq.Int64Array
	var speeds pq.Float64Array
	for _, probe := range probes {
		recordedAt := probe.RecordedAt.Format(time.RFC3339Nano)
		for ordinal, segmentID := range probe.SegmentIDs {
			times = append(times, recordedAt)
			pseudonyms = append(pseudonyms, int64(probe.Driver))
			ordinals = append(ordinals, int64(ordinal))
			segmentIDs = append(segmentIDs, segmentID)
			speeds = append(speeds, probe.Mph)
		}
	}
	return tx.Exec(`
		INSERT INTO probes (recorded_at, pseudonym, ordinal, segment_id, mph)
		SELECT * FROM unnest(?::timestamptz[], ?::bigint[], ?::smallint[], ?::text[], ?::float8[])
		ON CONFLICT DO NOTHING`,
		times, pseudonyms, ordinals, segmentIDs, speeds).Error
}

func selectProbes(db *gorm.DB, since time.Time) ([]Probe, error) {
	var rows []struct {
		Pseudonym  Pseudonym
		SegmentIDs pq.StringArray `gorm:"type:text[]"`
		Mph        float64
		RecordedAt time.Time
	}
	err := db.Raw(`
		SELECT recorded_at, pseudonym, min(mph) AS mph, array_agg(segment_id ORDER BY ordinal) AS segment_ids
		FROM probes WHERE recorded_at >= ? GROUP BY recorded_at, pseudonym`, since).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("select probes: %w", err)
	}
	probes := make([]Probe, len(rows))
	for index, row := range rows {
		probes[index] = Probe{Driver: row.Pseudonym, SegmentIDs: row.SegmentIDs, Mph: row.Mph, RecordedAt: row.RecordedAt}
	}
	return probes, nil
}

func upsertPublicSpeeds(db *gorm.DB, records []PublicSpeed) error {
	var segmentIDs, times pq.StringArray
	var speeds pq.Float64Array
	for _, record := range records {
		segmentIDs = append(segmentIDs, record.SegmentID)
		speeds = append(speeds, record.Mph)
		times = append(times, record.UpdatedAt.Format(time.RFC3339Nano))
	}
	// Of two records with one time the later wins, as in the engine.
	return db.Exec(`
		INSERT INTO public_speeds (segment_id, mph, updated_at)
		SELECT DISTINCT ON (segment_id) segment_id, mph, updated_at
		FROM unnest(?::text[], ?::float8[], ?::timestamptz[]) WITH ORDINALITY AS record (segment_id, mph, updated_at, ordinal)
		ORDER BY segment_id, updated_at DESC, ordinal DESC
		ON CONFLICT (segment_id) DO UPDATE SET mph = excluded.mph, updated_at = excluded.updated_at
		WHERE public_speeds.updated_at <= excluded.updated_at`,
		segmentIDs, speeds, times).Error
}

func selectPublicSpeeds(db *gorm.DB, since time.Time) ([]PublicSpeed, error) {
	var records []PublicSpeed
	if err := db.Find(&records, "updated_at >= ?", since).Error; err != nil {
		return nil, fmt.Errorf("select public speeds: %w", err)
	}
	return records, nil
}

// DeleteExpiredData deletes probes after 24 hours, pseudonym keys after their date,
// and public speeds and history that no answer uses any more.
func (s *Service) DeleteExpiredData(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	return errors.Join(
		// Skipping locked keys avoids a deadlock with an account deletion.
		db.Exec(`DELETE FROM pseudonym_keys WHERE (user_id, date) IN (
			SELECT user_id, date FROM pseudonym_keys WHERE date < ? FOR UPDATE SKIP LOCKED)`, phoenixtime.FormatDate(now)).Error,
		db.Exec("DELETE FROM probes WHERE recorded_at <= ?", now.Add(-probeRetention)).Error,
		db.Exec("DELETE FROM public_speeds WHERE updated_at < ?", now.Add(-MaxPublicSpeedAge)).Error,
		db.Exec("DELETE FROM speed_history WHERE hour_start < ?", now.Add(-historyRetention)).Error,
	)
}
