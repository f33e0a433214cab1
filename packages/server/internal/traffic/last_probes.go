package traffic

import (
	"maps"
	"slices"
	"sync"
	"time"
)

// lastProbeTable holds each driver's newest probe. It has its own lock, so that a request does not
// wait for a recomputation of speeds.
type lastProbeTable struct {
	mutex    sync.RWMutex
	byDriver map[Pseudonym]Probe
}

// addProbe ignores a probe that is not newer than its driver's last one.
func (t *lastProbeTable) addProbe(probe Probe) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if probe.RecordedAt.After(t.byDriver[probe.Driver].RecordedAt) {
		t.byDriver[probe.Driver] = probe
	}
}

func (t *lastProbeTable) deleteExpiredProbes(now time.Time) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	maps.DeleteFunc(t.byDriver, func(_ Pseudonym, probe Probe) bool { return isOutsideWindow(probe.RecordedAt, now) })
}

func (t *lastProbeTable) getProbe(driver Pseudonym) (Probe, bool) {
	t.mutex.RLock()
	defer t.mutex.RUnlock()
	probe, isFound := t.byDriver[driver]
	return probe, isFound
}

func (t *lastProbeTable) listProbes() []Probe {
	t.mutex.RLock()
	defer t.mutex.RUnlock()
	return slices.AppendSeq(make([]Probe, 0, len(t.byDriver)), maps.Values(t.byDriver))
}
