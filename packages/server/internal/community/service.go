// Package community counts the sharing drivers of a route. Everything that it returns is an
// aggregate of at least traffic.MinDriverCount drivers.
package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/pubsub"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

// Service answers from memory. The table daily_visits restores that memory after a restart.
type Service struct {
	db        *gorm.DB
	traffic   *traffic.Service
	clock     clockwork.Clock
	summary   dailySummary
	positions positionCache
}

// NewService returns a service that records the probes of trafficService. Call Load before use.
func NewService(db *gorm.DB, bus *pubsub.Bus, trafficService *traffic.Service, clock clockwork.Clock) *Service {
	service := &Service{db: db, traffic: trafficService, clock: clock}
	trafficService.AddProbeWriter(upsertVisits)
	trafficService.OnProbes(func(probes []traffic.Probe) {
		service.summary.addProbes(probes, clock.Now())
		service.positions.invalidate()
	})
	bus.OnReconnect(service.Load)
	return service
}

// CountDriversToday returns the size of today's community of path, or nil when it is under 3.
func (s *Service) CountDriversToday(path roadgraph.Path) *api.DriverCount {
	counts := s.summary.countMembers(newCountedRoute(path), nil, s.clock.Now())
	return traffic.SuppressSmallCount(counts.today)
}

// Describe returns the community of a user's route, without its sections and reports.
func (s *Service) Describe(ctx context.Context, userID uuid.UUID, path roadgraph.Path) (api.RouteCommunity, error) {
	viewer, err := s.traffic.GetPseudonym(ctx, userID)
	if err != nil {
		return api.RouteCommunity{}, err
	}
	route := newCountedRoute(path)
	return api.RouteCommunity{
		Daily:    s.getDailyCounts(route),
		Ahead:    listDriversAhead(route, s.getPositions(), viewer),
		Sections: []api.CommunitySection{},
		Reports:  []api.CommunityReport{},
		AsOf:     s.clock.Now().UTC(),
	}, nil
}

func (s *Service) getDailyCounts(route countedRoute) api.DailyCounts {
	now := s.clock.Now()
	counts := s.summary.countMembers(route, s.getPositions(), now)
	result := api.DailyCounts{
		DriversToday: traffic.SuppressSmallCount(counts.today),
		DriversNow:   traffic.SuppressSmallCount(counts.now),
		QuarterHours: []api.QuarterHourCount{},
	}
	for quarter := range getQuarterOfDay(now) + 1 {
		drivers := traffic.SuppressSmallCount(counts.byQuarter[quarter])
		// Starting at a suppressed count would reveal when one car drove.
		if drivers != nil || len(result.QuarterHours) > 0 {
			startsAt := phoenixtime.StartOfDay(now).Add(time.Duration(quarter) * quarterHour).UTC()
			result.QuarterHours = append(result.QuarterHours, api.QuarterHourCount{StartsAt: startsAt, Drivers: drivers})
		}
	}
	return result
}

// Load adds today's stored visits to the summary.
func (s *Service) Load(ctx context.Context) error {
	now := s.clock.Now()
	var rows []struct {
		QuarterStart time.Time
		Pseudonym    traffic.Pseudonym
		SegmentIDs   pq.StringArray `gorm:"type:text[]"`
	}
	batchEnd := phoenixtime.StartOfDay(now)
	// One query per hour bounds the memory that the rows take.
	for !batchEnd.After(now) {
		batchStart := batchEnd
		batchEnd = batchStart.Add(time.Hour)
		err := s.db.WithContext(ctx).Table("daily_visits").
			Find(&rows, "quarter_start >= ? AND quarter_start < ?", batchStart, batchEnd).Error
		if err != nil {
			return fmt.Errorf("select daily visits: %w", err)
		}
		probes := make([]traffic.Probe, len(rows))
		for index, row := range rows {
			probes[index] = traffic.Probe{Driver: row.Pseudonym, SegmentIDs: row.SegmentIDs, RecordedAt: row.QuarterStart}
		}
		s.summary.addProbes(probes, now)
	}
	s.positions.invalidate()
	return nil
}

// DeleteExpiredVisits deletes the summary of earlier dates.
func (s *Service) DeleteExpiredVisits(ctx context.Context) error {
	return s.db.WithContext(ctx).
		Exec("DELETE FROM daily_visits WHERE quarter_start < ?", phoenixtime.StartOfDay(s.clock.Now())).Error
}

func upsertVisits(tx *gorm.DB, probes []traffic.Probe) error {
	var quarterStarts, segmentIDs pq.StringArray
	var pseudonyms pq.Int64Array
	for _, probe := range probes {
		quarterStart := probe.RecordedAt.Truncate(quarterHour).Format(time.RFC3339)
		for _, segmentID := range probe.SegmentIDs {
			quarterStarts = append(quarterStarts, quarterStart)
			pseudonyms = append(pseudonyms, int64(probe.Driver))
			segmentIDs = append(segmentIDs, segmentID)
		}
	}
	// One row order on every node prevents deadlocks.
	return tx.Exec(`
		INSERT INTO daily_visits (quarter_start, pseudonym, segment_ids)
		SELECT quarter_start, pseudonym, array_agg(DISTINCT segment_id)
		FROM unnest(?::timestamptz[], ?::bigint[], ?::text[]) AS visit (quarter_start, pseudonym, segment_id)
		GROUP BY quarter_start, pseudonym ORDER BY quarter_start, pseudonym
		ON CONFLICT (quarter_start, pseudonym) DO UPDATE
		SET segment_ids = ARRAY(SELECT DISTINCT unnest(daily_visits.segment_ids || excluded.segment_ids))`,
		quarterStarts, pseudonyms, segmentIDs).Error
}
