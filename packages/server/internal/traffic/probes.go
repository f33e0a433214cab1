package traffic

import (
	"context"
	"sync"
	"time"

	"gorm.io/gorm"

	"covey.app/server/internal/apperror"
)

const (
	// maxQueuedProbes is 5 minutes of probes from 10,000 drivers.
	maxQueuedProbes = 100_000
	flushTimeout    = 10 * time.Second
)

var errQueueFull = apperror.Unavailable("probe_queue_full", "The server cannot store speeds right now.")

// Probe is one driver's mean speed over consecutive segments.
type Probe struct {
	Driver Pseudonym
	// SegmentIDs is in driving order.
	SegmentIDs []string
	Mph        float64
	RecordedAt time.Time
}

// GetCurrentSegmentID returns the segment where the probe ended, or "" when it has none.
func (p Probe) GetCurrentSegmentID() string {
	if len(p.SegmentIDs) == 0 {
		return ""
	}
	return p.SegmentIDs[len(p.SegmentIDs)-1]
}

// ProbeWriter stores data derived from probes in the transaction that stores them.
type ProbeWriter func(tx *gorm.DB, probes []Probe) error

// probeQueue holds accepted probes until they are stored.
type probeQueue struct {
	// flushMutex is held for a whole flush, and is taken before mutex.
	flushMutex sync.Mutex
	mutex      sync.Mutex
	probes     []Probe
}

// AddProbeWriter registers a writer for the probes that this node stores.
func (s *Service) AddProbeWriter(writer ProbeWriter) {
	s.listenerMutex.Lock()
	defer s.listenerMutex.Unlock()
	s.probeWriters = append(s.probeWriters, writer)
}

// OnProbes registers a listener for the probes that any node has stored. It must not block.
func (s *Service) OnProbes(listener func([]Probe)) { s.probeTopic.Subscribe(listener) }

// QueueProbe makes a validated probe its driver's last one, and stores it with the next batch.
func (s *Service) QueueProbe(probe Probe) error {
	probe = truncateToStoredPrecision(probe)
	s.queue.mutex.Lock()
	isFull := len(s.queue.probes) >= maxQueuedProbes
	if !isFull {
		s.queue.probes = append(s.queue.probes, probe)
	}
	s.queue.mutex.Unlock()
	if isFull {
		return errQueueFull
	}
	s.engine.lastProbes.addProbe(probe)
	return nil
}

// FlushProbes stores the queued probes, even when ctx has ended. After a failure they stay queued.
func (s *Service) FlushProbes(ctx context.Context) {
	s.queue.flushMutex.Lock()
	defer s.queue.flushMutex.Unlock()
	s.queue.mutex.Lock()
	probes := s.queue.probes
	s.queue.mutex.Unlock()
	if len(probes) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), flushTimeout)
	defer cancel()
	if err := s.StoreProbes(ctx, probes); err != nil {
		s.logger.Error("store probes", "count", len(probes), "error", err)
		return
	}
	s.queue.mutex.Lock()
	s.queue.probes = s.queue.probes[len(probes):]
	s.queue.mutex.Unlock()
}

// StoreProbes stores and shares probes of any past time, without validating them.
func (s *Service) StoreProbes(ctx context.Context, probes []Probe) error {
	storedProbes := make([]Probe, len(probes))
	for index, probe := range probes {
		storedProbes[index] = truncateToStoredPrecision(probe)
	}
	s.listenerMutex.RLock()
	writers := append([]ProbeWriter{insertProbes}, s.probeWriters...)
	s.listenerMutex.RUnlock()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, write := range writers {
			if err := write(tx, storedProbes); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	s.probeTopic.Publish(ctx, storedProbes)
	s.recomputeSpeeds()
	return nil
}

// truncateToStoredPrecision makes a probe equal to its copy in PostgreSQL.
func truncateToStoredPrecision(probe Probe) Probe {
	probe.RecordedAt = probe.RecordedAt.UTC().Truncate(time.Microsecond)
	return probe
}

// GetLastProbe returns a driver's newest probe of the last ProbeWindow.
func (s *Service) GetLastProbe(driver Pseudonym) (Probe, bool) {
	probe, isFound := s.engine.lastProbes.getProbe(driver)
	return probe, isFound && !isOutsideWindow(probe.RecordedAt, s.clock.Now())
}

// ListLastProbes returns the newest probe of each driver of about the last ProbeWindow.
func (s *Service) ListLastProbes() []Probe { return s.engine.lastProbes.listProbes() }

// ListSamples returns a copy of the segments' samples of the last ProbeWindow, grouped by driver.
func (s *Service) ListSamples(segmentIDs []string) []Sample {
	s.recomputeStaleSpeeds()
	return s.engine.listSamples(segmentIDs)
}
