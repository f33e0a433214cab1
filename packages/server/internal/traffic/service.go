package traffic

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"covey.app/server/internal/pubsub"
)

const (
	// batchInterval is the period of storing queued probes and recomputing speeds.
	// It paces I/O and is no rule, so it runs on the system clock.
	batchInterval = 250 * time.Millisecond
	// maxSnapshotAge is the age at which a read recomputes the speeds itself.
	maxSnapshotAge = time.Second
)

// Service is a node's traffic engine. PostgreSQL holds the measurements, every node holds the
// recent ones in memory, and nodes share new ones through the bus.
type Service struct {
	db     *gorm.DB
	clock  clockwork.Clock
	logger *slog.Logger
	engine *engine

	probeTopic       *pubsub.Topic[[]Probe]
	publicSpeedTopic *pubsub.Topic[[]PublicSpeed]
	historyTopic     *pubsub.Topic[struct{}]

	queue        probeQueue
	historyCache historyCache

	// recomputeMutex is held while changeListeners run, so that they see snapshots in order.
	recomputeMutex sync.Mutex
	// recomputedAt is on the system clock.
	recomputedAt    time.Time
	changeListeners []func(speeds Speeds, segmentIDs []string)

	listenerMutex sync.RWMutex
	probeWriters  []ProbeWriter
}

// NewService returns an empty engine. Call Load, then Run.
func NewService(db *gorm.DB, bus *pubsub.Bus, clock clockwork.Clock, logger *slog.Logger) *Service {
	service := &Service{
		db:               db,
		clock:            clock,
		logger:           logger,
		engine:           newEngine(),
		probeTopic:       pubsub.NewTopic[[]Probe](bus, "probes"),
		publicSpeedTopic: pubsub.NewTopic[[]PublicSpeed](bus, "public-speeds"),
		historyTopic:     pubsub.NewTopic[struct{}](bus, "speed-history"),
	}
	service.probeTopic.Subscribe(func(probes []Probe) { service.engine.addProbes(probes, clock.Now()) })
	service.publicSpeedTopic.Subscribe(service.engine.addPublicSpeeds)
	service.historyTopic.Subscribe(func(struct{}) { service.historyCache.clear() })
	bus.OnReconnect(service.Load)
	return service
}

// Load adds the stored measurements that are still current.
func (s *Service) Load(ctx context.Context) error {
	now := s.clock.Now()
	probes, probeErr := selectProbes(s.db.WithContext(ctx), now.Add(-ProbeWindow))
	publicSpeeds, publicErr := selectPublicSpeeds(s.db.WithContext(ctx), now.Add(-MaxPublicSpeedAge))
	if err := errors.Join(probeErr, publicErr); err != nil {
		return err
	}
	s.engine.addProbes(probes, now)
	s.engine.addPublicSpeeds(publicSpeeds)
	s.recomputeSpeeds()
	return nil
}

// Run stores queued probes and ages speeds until ctx ends.
func (s *Service) Run(ctx context.Context) {
	var loops sync.WaitGroup
	// Separate loops keep speeds ageing while PostgreSQL is slow.
	loops.Go(func() { repeatUntilDone(ctx, s.recomputeIdleSpeeds) })
	loops.Go(func() { repeatUntilDone(ctx, func() { s.FlushProbes(ctx) }) })
	loops.Wait()
}

func repeatUntilDone(ctx context.Context, action func()) {
	for ticks := time.Tick(batchInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			action()
		}
	}
}

// GetSpeeds returns the current speeds.
func (s *Service) GetSpeeds() Speeds {
	s.recomputeStaleSpeeds()
	return *s.engine.snapshot.Load()
}

// recomputeStaleSpeeds keeps a read correct when Run is late.
func (s *Service) recomputeStaleSpeeds() {
	if !s.isSnapshotStale() {
		return
	}
	s.recomputeMutex.Lock()
	defer s.recomputeMutex.Unlock()
	// Of the reads that waited together, only the first recomputes.
	if s.isSnapshotStale() {
		s.recomputeSpeedsLocked()
	}
}

func (s *Service) isSnapshotStale() bool {
	return s.clock.Since(s.engine.snapshot.Load().asOf) > maxSnapshotAge
}

// OnChange registers a listener for the segments whose speed changed or aged out.
// It must not block or call the service.
func (s *Service) OnChange(listener func(speeds Speeds, segmentIDs []string)) {
	s.recomputeMutex.Lock()
	defer s.recomputeMutex.Unlock()
	s.changeListeners = append(s.changeListeners, listener)
}

func (s *Service) recomputeSpeeds() {
	s.recomputeMutex.Lock()
	defer s.recomputeMutex.Unlock()
	s.recomputeSpeedsLocked()
}

// recomputeIdleSpeeds covers expiry and other nodes' probes while no batch of this node does.
func (s *Service) recomputeIdleSpeeds() {
	s.recomputeMutex.Lock()
	defer s.recomputeMutex.Unlock()
	if time.Since(s.recomputedAt) > batchInterval {
		s.recomputeSpeedsLocked()
	}
}

func (s *Service) recomputeSpeedsLocked() {
	s.recomputedAt = time.Now()
	changedSegmentIDs := s.engine.recomputeSpeeds(s.clock.Now())
	if len(changedSegmentIDs) == 0 {
		return
	}
	for _, listener := range s.changeListeners {
		listener(*s.engine.snapshot.Load(), changedSegmentIDs)
	}
}

// StorePublicSpeeds stores and shares a feed's records. Each segment keeps its newest record.
func (s *Service) StorePublicSpeeds(ctx context.Context, records []PublicSpeed) error {
	if err := upsertPublicSpeeds(s.db.WithContext(ctx), records); err != nil {
		return err
	}
	s.publicSpeedTopic.Publish(ctx, records)
	s.recomputeSpeeds()
	return nil
}
