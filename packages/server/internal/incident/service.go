// Package incident stores community reports and public incidents, with their votes and flags.
//
// PostgreSQL holds the truth. Each node keeps the active incidents in an index, which follows the
// changes that every node publishes after commit.
package incident

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/pubsub"
	"covey.app/server/internal/ratelimit"
	"covey.app/server/internal/roadgraph"
)

// mergeLockID names the advisory lock held by a transaction that can create an incident or locks
// several. The lock order is account.BlockDeletions, this lock, incidents, then any other row.
const mergeLockID = 0x696e636964656e74

// Service is safe for concurrent use. Its Index methods make no query.
type Service struct {
	*Index
	db       *gorm.DB
	clock    clockwork.Clock
	networks *roadgraph.Store
	limiter  *ratelimit.Limiter
	changes  *pubsub.Topic[[]entry]
}

// NewService returns a service whose index is empty until Reload.
func NewService(db *gorm.DB, clock clockwork.Clock, networks *roadgraph.Store, bus *pubsub.Bus, limiter *ratelimit.Limiter) *Service {
	s := &Service{
		Index:    newIndex(clock),
		db:       db,
		clock:    clock,
		networks: networks,
		limiter:  limiter,
		changes:  pubsub.NewTopic[[]entry](bus, "incidents"),
	}
	s.changes.Subscribe(s.applyEntries)
	bus.OnReconnect(s.Reload)
	return s
}

// Reload brings the index up to date with PostgreSQL and notifies listeners of each difference.
func (s *Service) Reload(ctx context.Context) error {
	var records []*record
	err := s.db.WithContext(ctx).
		Where("status = 'active' OR id = ANY(?::uuid[])", pq.StringArray(s.listIDs())).
		Find(&records).Error
	if err != nil {
		return fmt.Errorf("load active incidents: %w", err)
	}
	s.applyEntries(createEntries(records, s.clock.Now()))
	return nil
}

// PublishAnonymized sends every node the active reports without a reporter. An account deletion
// erases their notes with a trigger, which publishes nothing.
func (s *Service) PublishAnonymized(ctx context.Context) error {
	var records []*record
	err := s.db.WithContext(ctx).Find(&records, "status = 'active' AND source = 'community' AND reporter_id IS NULL").Error
	if err != nil {
		return fmt.Errorf("load anonymized incidents: %w", err)
	}
	s.changes.Publish(ctx, createEntries(records, s.clock.Now()))
	return nil
}

// Run reloads the index every ReloadInterval until ctx ends, because pub/sub can lose a change
// without a reconnect on this node.
func (s *Service) Run(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(ReloadInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := s.Reload(ctx); err != nil && ctx.Err() == nil {
				logger.Error("reload incidents", "error", err)
			}
		}
	}
}

// transaction collects the records to publish after the commit, such as those that it saves.
type transaction struct {
	db          *gorm.DB
	now         time.Time
	unpublished []*record
}

func (s *Service) runTransaction(ctx context.Context, run func(*transaction) error) error {
	// PostgreSQL rounds nanoseconds, and the index must agree with it.
	tx := &transaction{now: s.clock.Now().UTC().Truncate(time.Microsecond)}
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := account.BlockDeletions(db); err != nil {
			return err
		}
		tx.db = db
		return run(tx)
	})
	if err == nil && len(tx.unpublished) > 0 {
		s.changes.Publish(ctx, createEntries(tx.unpublished, tx.now))
	}
	return err
}

// runExclusively is runTransaction under the merge lock.
func (s *Service) runExclusively(ctx context.Context, run func(*transaction) error) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		if err := tx.db.Exec("SELECT pg_advisory_xact_lock(?)", int64(mergeLockID)).Error; err != nil {
			return fmt.Errorf("take the merge lock: %w", err)
		}
		return run(tx)
	})
}

func (tx *transaction) selectForUpdate() *gorm.DB {
	return tx.db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}

func (tx *transaction) saveRecord(r *record) error {
	r.Version++
	tx.unpublished = append(tx.unpublished, r)
	if r.Version == 1 {
		return tx.db.Create(r).Error
	}
	return tx.db.Save(r).Error
}

func findRecord(db *gorm.DB, id uuid.UUID) (*record, error) {
	var r record
	err := db.Take(&r, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrNotFound
	}
	return &r, err
}

// findVisibleRecord is findRecord for drivers, who cannot see hidden and removed reports.
func findVisibleRecord(db *gorm.DB, id uuid.UUID) (*record, error) {
	return findRecord(db.Where("NOT is_hidden AND status <> ?", api.IncidentStatusRemoved), id)
}
