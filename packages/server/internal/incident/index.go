package incident

import (
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/api"
)

// tombstoneLifetime is how long the index remembers an ended incident's version, which stops a
// delayed older event from restoring it.
const tombstoneLifetime = 10 * time.Minute

// ChangeKind says how a Change affects the set of active incidents.
type ChangeKind int

// A restored incident is new again; a cleared, expired or hidden one is removed.
const (
	ChangeNew ChangeKind = iota
	ChangeUpdate
	ChangeRemoved
)

// Change is the state of an incident after a commit on any node.
type Change struct {
	Kind     ChangeKind
	Incident api.Incident
}

// entry is the part of a record that nodes exchange and index. It names no user.
type entry struct {
	Incident api.Incident
	Anchors  []anchor
}

func createEntries(records []*record, now time.Time) []entry {
	entries := make([]entry, len(records))
	for i, r := range records {
		entries[i] = entry{r.toAPI(now), r.Anchors}
	}
	return entries
}

type tombstone struct {
	version int
	endedAt time.Time
}

// Index holds the active incidents of one node.
type Index struct {
	clock clockwork.Clock

	// applyMutex is held while listeners run, so that they see changes in order and can read the
	// index. It guards the next three fields and is taken before mutex.
	applyMutex       sync.Mutex
	changeListeners  []func(Change)
	closureListeners []func()
	tombstones       map[uuid.UUID]tombstone

	mutex     sync.RWMutex
	byID      map[uuid.UUID]*entry
	bySegment map[string][]*entry
}

func newIndex(clock clockwork.Clock) *Index {
	return &Index{
		clock:      clock,
		tombstones: map[uuid.UUID]tombstone{},
		byID:       map[uuid.UUID]*entry{},
		bySegment:  map[string][]*entry{},
	}
}

// OnChange registers a listener for every change, in version order. It must not block.
func (x *Index) OnChange(listener func(Change)) {
	x.applyMutex.Lock()
	defer x.applyMutex.Unlock()
	x.changeListeners = append(x.changeListeners, listener)
}

// OnClosuresChange registers a listener for when ListClosedSegmentIDs may have changed.
// It must not block.
func (x *Index) OnClosuresChange(listener func()) {
	x.applyMutex.Lock()
	defer x.applyMutex.Unlock()
	x.closureListeners = append(x.closureListeners, listener)
}

// applyEntries ignores an entry that is no newer than what the index has seen.
func (x *Index) applyEntries(entries []entry) {
	x.applyMutex.Lock()
	defer x.applyMutex.Unlock()
	now := x.clock.Now()
	maps.DeleteFunc(x.tombstones, func(_ uuid.UUID, t tombstone) bool { return now.Sub(t.endedAt) > tombstoneLifetime })

	hasClosureChange := false
	for _, next := range entries {
		id, version := next.Incident.ID, next.Incident.Version
		previous := x.byID[id]
		if version <= x.tombstones[id].version || (previous != nil && version <= previous.Incident.Version) {
			continue
		}

		change := Change{ChangeUpdate, next.Incident}
		if next.Incident.Status != api.IncidentStatusActive {
			change.Kind = ChangeRemoved
			x.tombstones[id] = tombstone{version, now}
			x.replaceEntry(previous, nil)
		} else {
			if previous == nil {
				change.Kind = ChangeNew
			}
			x.replaceEntry(previous, &next)
		}
		if change.Kind == ChangeRemoved && previous == nil {
			continue
		}
		hasClosureChange = hasClosureChange || next.Incident.IsClosure || (previous != nil && previous.Incident.IsClosure)
		for _, listener := range x.changeListeners {
			listener(change)
		}
	}
	if hasClosureChange {
		for _, listener := range x.closureListeners {
			listener()
		}
	}
}

// replaceEntry accepts nil for either entry.
func (x *Index) replaceEntry(previous, next *entry) {
	x.mutex.Lock()
	defer x.mutex.Unlock()
	if previous != nil {
		delete(x.byID, previous.Incident.ID)
		for _, segmentID := range previous.Incident.SegmentIds {
			x.bySegment[segmentID] = slices.DeleteFunc(x.bySegment[segmentID], func(e *entry) bool { return e == previous })
			if len(x.bySegment[segmentID]) == 0 {
				delete(x.bySegment, segmentID)
			}
		}
	}
	if next != nil {
		x.byID[next.Incident.ID] = next
		for _, segmentID := range next.Incident.SegmentIds {
			x.bySegment[segmentID] = append(x.bySegment[segmentID], next)
		}
	}
}

func (x *Index) listIDs() []string {
	x.mutex.RLock()
	defer x.mutex.RUnlock()
	ids := make([]string, 0, len(x.byID))
	for id := range x.byID {
		ids = append(ids, id.String())
	}
	return ids
}
