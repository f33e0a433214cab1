package traffic

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"
)

// engine holds a node's recent measurements and the speeds computed from them.
// Adding a measurement twice has no effect, so a reload can overlap with live events.
type engine struct {
	snapshot   atomic.Pointer[Speeds]
	lastProbes lastProbeTable

	mutex    sync.RWMutex
	segments map[string]*segmentState
}

type segmentState struct {
	// samples are sorted by compareSamples.
	samples []Sample
	public  *PublicSpeed
	// validUntil is when the computed speed must be recomputed; zero after a new measurement.
	validUntil time.Time
}

func newEngine() *engine {
	result := &engine{segments: map[string]*segmentState{}, lastProbes: lastProbeTable{byDriver: map[Pseudonym]Probe{}}}
	result.snapshot.Store(new(NewSpeeds(map[string]Speed{})))
	return result
}

func (e *engine) addProbes(probes []Probe, now time.Time) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	for _, probe := range probes {
		if isOutsideWindow(probe.RecordedAt, now) {
			continue
		}
		e.lastProbes.addProbe(probe)
		sample := newSample(probe)
		for _, segmentID := range probe.SegmentIDs {
			state := e.invalidateSegmentLocked(segmentID)
			if index, isDuplicate := slices.BinarySearchFunc(state.samples, sample, compareSamples); !isDuplicate {
				state.samples = slices.Insert(state.samples, index, sample)
			}
		}
	}
}

func (e *engine) addPublicSpeeds(records []PublicSpeed) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	for _, record := range records {
		state := e.invalidateSegmentLocked(record.SegmentID)
		if state.public == nil || !record.UpdatedAt.Before(state.public.UpdatedAt) {
			state.public = &record
		}
	}
}

func (e *engine) invalidateSegmentLocked(segmentID string) *segmentState {
	state := e.segments[segmentID]
	if state == nil {
		state = &segmentState{}
		e.segments[segmentID] = state
	}
	state.validUntil = time.Time{}
	return state
}

// recomputeSpeeds drops expired measurements, replaces the snapshot and returns the segments
// whose speed or source changed.
func (e *engine) recomputeSpeeds(now time.Time) (changedSegmentIDs []string) {
	e.lastProbes.deleteExpiredProbes(now)
	e.mutex.Lock()
	defer e.mutex.Unlock()
	speeds, isCopied := e.snapshot.Load().bySegmentID, false
	for segmentID, state := range e.segments {
		if !now.After(state.validUntil) {
			continue
		}
		if !isCopied {
			speeds, isCopied = maps.Clone(speeds), true
		}
		state.dropExpiredMeasurements(now)
		previous := speeds[segmentID]
		if speed, isKnown := blendSpeed(state.samples, state.public); isKnown {
			speeds[segmentID] = speed
		} else {
			delete(speeds, segmentID)
		}
		if current := speeds[segmentID]; current.Mph != previous.Mph || current.Source != previous.Source {
			changedSegmentIDs = append(changedSegmentIDs, segmentID)
		}
		if len(state.samples) == 0 && state.public == nil {
			delete(e.segments, segmentID)
		}
	}
	e.snapshot.Store(&Speeds{bySegmentID: speeds, asOf: now})
	return changedSegmentIDs
}

// dropExpiredMeasurements also sets validUntil to the next expiry.
func (s *segmentState) dropExpiredMeasurements(now time.Time) {
	windowStartMicro := now.Add(-ProbeWindow).UnixMicro()
	s.samples = slices.DeleteFunc(s.samples, func(sample Sample) bool { return sample.recordedAtMicro < windowStartMicro })
	if s.public != nil && now.Sub(s.public.UpdatedAt) > MaxPublicSpeedAge {
		s.public = nil
	}
	s.validUntil = now.Add(MaxPublicSpeedAge)
	if s.public != nil {
		s.validUntil = s.public.UpdatedAt.Add(MaxPublicSpeedAge)
	}
	if len(s.samples) > 0 {
		oldest := slices.MinFunc(s.samples, compareSampleTimes)
		if expiresAt := oldest.GetRecordedAt().Add(ProbeWindow); expiresAt.Before(s.validUntil) {
			s.validUntil = expiresAt
		}
	}
}

func isOutsideWindow(recordedAt, now time.Time) bool { return now.Sub(recordedAt) > ProbeWindow }

func (e *engine) listSamples(segmentIDs []string) []Sample {
	e.mutex.RLock()
	defer e.mutex.RUnlock()
	sampleLists := make([][]Sample, 0, len(segmentIDs))
	for _, segmentID := range segmentIDs {
		if state := e.segments[segmentID]; state != nil {
			sampleLists = append(sampleLists, state.samples)
		}
	}
	return groupByDriver(sampleLists)
}
