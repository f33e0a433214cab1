package ad

import (
	"context"
	"errors"
	"fmt"
	"iter"
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

var errDailyLimitReached = errors.New("the ad's daily limit is reached")

// adDelivery is a row of ad_deliveries: one reserved impression.
type adDelivery struct {
	ID        uuid.UUID
	AdID      uuid.UUID
	UserID    uuid.UUID
	Kind      api.AdKind
	Day       string
	RoadLabel string
	ExpiresAt time.Time
}

// reserveBest reserves the best of candidates that the user may still have, or returns nil.
// Each attempt is its own transaction, so none holds the locks of two ads.
func (s *Service) reserveBest(ctx context.Context, ads *catalog, candidates iter.Seq[candidate], userID uuid.UUID, kind api.AdKind, now time.Time) (*api.AdDelivery, error) {
	if err := s.releaseExpiredDeliveries(ctx, now); err != nil {
		return nil, err
	}
	day, isAttempted := phoenixtime.FormatDate(now), map[uuid.UUID]bool{}
	for {
		var delivery *api.AdDelivery
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			usage, err := lockAndReadUsage(tx, userID, kind, now)
			if err != nil {
				return err
			}
			maps.Copy(usage.isExcluded, isAttempted)
			chosen, isFound := s.rotation.chooseCandidate(usage.filterCandidates(candidates), kind)
			if !isFound {
				return nil
			}
			isAttempted[chosen.ad.ID] = true
			if err := lockAndCheckDailyLimit(tx, ads, chosen.ad, day); err != nil {
				return err
			}
			reason := s.explainChoice(chosen)
			row := adDelivery{
				ID: uuid.New(), AdID: chosen.ad.ID, UserID: userID, Kind: kind, Day: day,
				RoadLabel: reason.RoadLabel, ExpiresAt: now.Add(DeliveryLifetime),
			}
			delivery = &api.AdDelivery{
				DeliveryID: row.ID, Ad: chosen.ad.toCreative(), Reason: reason, ExpiresInSeconds: int(DeliveryLifetime.Seconds()),
			}
			return tx.Create(&row).Error
		})
		// A foreign key violation means that the ad was deleted after the catalog was read.
		if errors.Is(err, errDailyLimitReached) || errors.Is(err, gorm.ErrForeignKeyViolated) {
			continue
		}
		if err != nil {
			return nil, fmt.Errorf("reserve %s ad: %w", kind, err)
		}
		return delivery, nil
	}
}

// releaseExpiredDeliveries frees reserved shares by deleting their rows. Limits
// count every remaining row, so they hold even when the nodes' clocks disagree.
// The commit skips the disk flush: a release lost in a crash is repeated by the next request.
func (s *Service) releaseExpiredDeliveries(ctx context.Context, now time.Time) error {
	err := s.db.WithContext(ctx).Exec(`WITH released AS (
		DELETE FROM ad_deliveries WHERE id = ANY (ARRAY (SELECT id FROM ad_deliveries WHERE expires_at <= ? FOR UPDATE SKIP LOCKED))
	) SELECT set_config('synchronous_commit', 'off', true)`, now).Error
	if err != nil {
		return fmt.Errorf("release expired ad deliveries: %w", err)
	}
	return nil
}

// lockReservations serializes, on all nodes, the reservations of one user or one ad.
// The commit skips the disk flush: a reservation lost in a crash is merely never counted.
func lockReservations(tx *gorm.DB, id uuid.UUID) error {
	return tx.Exec(`SELECT pg_advisory_xact_lock(hashtextextended(?, 0)), set_config('synchronous_commit', 'off', true)`,
		"ad-reservations:"+id.String()).Error
}

func lockAndCheckDailyLimit(tx *gorm.DB, ads *catalog, chosen *Ad, day string) error {
	if chosen.DailyLimit == nil {
		return nil
	}
	if err := lockReservations(tx, chosen.ID); err != nil {
		return err
	}
	var used struct{ ImpressionCount, PendingCount int }
	err := tx.Raw(`SELECT
		coalesce((SELECT banner_count + audio_count FROM ad_daily_results WHERE ad_id = @ad_id AND day = @day), 0) AS impression_count,
		(SELECT count(*) FROM ad_deliveries WHERE ad_id = @ad_id AND day = @day) AS pending_count`,
		map[string]any{"ad_id": chosen.ID, "day": day}).Scan(&used).Error
	if err != nil {
		return err
	}
	if used.ImpressionCount >= *chosen.DailyLimit {
		ads.exhaustedDays.Store(chosen.ID, day)
	}
	if used.ImpressionCount+used.PendingCount >= *chosen.DailyLimit {
		return errDailyLimitReached
	}
	return nil
}
