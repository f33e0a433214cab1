package realtime

import (
	"bytes"
	"cmp"
	"fmt"
	"math"
	"slices"
	"sync"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

// minSpeedChangeRatio is the least relative change that is pushed while the color and the source
// stay the same. Nearly every probe moves a median a little, so this saves most of a drive's data.
const minSpeedChangeRatio = 0.05

// speedChange is the last pushed state of a segment.
type speedChange struct {
	speed api.SegmentSpeed
	// encoded is speed as JSON, which all of the segment's subscribers share.
	encoded []byte
}

// loggedChange is small, so that the table that every connection scans stays in the CPU's cache.
type loggedChange struct {
	revision uint64
	*speedChange
}

// isLargeChange accepts grey speeds, which have no mph and no source.
func isLargeChange(previous, current api.SegmentSpeed) bool {
	if previous.Mph == nil || current.Mph == nil {
		return previous.Color != current.Color
	}
	return previous.Color != current.Color || *previous.Source != *current.Source ||
		math.Abs(*current.Mph-*previous.Mph) >= minSpeedChangeRatio**previous.Mph
}

// speedChangeLog numbers the changes of speeds. A connection asks which of its segments changed
// since its last update, so changes coalesce and the hub needs no index from segments to clients.
type speedChangeLog struct {
	mutex    sync.RWMutex
	revision uint64
	changes  map[roadgraph.SegmentKey]loggedChange
}

func newSpeedChangeLog() *speedChangeLog {
	return &speedChangeLog{changes: map[roadgraph.SegmentKey]loggedChange{}}
}

func (h *Hub) recordSpeedChanges(speeds traffic.Speeds, segmentIDs []string) {
	network, changed := h.deps.Roads.Current(), make([]api.SegmentSpeed, 0, len(segmentIDs))
	for _, segmentID := range segmentIDs {
		if segment, isFound := network.FindSegment(segmentID); isFound {
			changed = append(changed, speeds.Describe(segment.ID, segment.FreeFlowMph))
		}
	}
	h.speedChanges.record(changed...)
}

// record gives the next revision to those of speeds that changed enough.
func (l *speedChangeLog) record(speeds ...api.SegmentSpeed) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.revision++
	for _, speed := range speeds {
		segment := roadgraph.NewSegmentKey(speed.SegmentID)
		if previous, isLogged := l.changes[segment]; !isLogged || isLargeChange(previous.speed, speed) {
			l.changes[segment] = loggedChange{l.revision, &speedChange{speed, encodeMessage(speed)}}
		}
	}
}

func (l *speedChangeLog) getRevision() uint64 {
	l.mutex.RLock()
	defer l.mutex.RUnlock()
	return l.revision
}

// listChanges returns once each change of the channels' segments after revision since, and the current revision.
func (l *speedChangeLog) listChanges(channels map[string]channel, since uint64) (changes []*speedChange, revision uint64) {
	l.mutex.RLock()
	defer l.mutex.RUnlock()
	if l.revision == since {
		return nil, since
	}
	for _, channel := range channels {
		for _, segment := range channel.segments {
			if change := l.changes[segment]; change.revision > since {
				changes = append(changes, change.speedChange)
			}
		}
	}
	slices.SortFunc(changes, func(a, b *speedChange) int { return cmp.Compare(a.speed.SegmentID, b.speed.SegmentID) })
	return slices.Compact(changes), l.revision
}

func (c *connection) queueSpeedChanges() {
	state := &c.subscriptions
	state.mutex.Lock()
	changes, revision := c.hub.speedChanges.listChanges(state.channels, state.speedRevision)
	state.speedRevision = revision
	state.mutex.Unlock()
	if len(changes) == 0 {
		return
	}
	speeds := make([][]byte, len(changes))
	for index, change := range changes {
		speeds[index] = change.encoded
	}
	// This is an api.SegmentSpeedEvent, assembled from parts that are already encoded.
	c.outbox.add(fmt.Appendf(nil, `{"type":%q,"asOf":%s,"speeds":[%s]}`,
		api.SegmentSpeedEventTypeSegmentSpeed, encodeMessage(c.hub.deps.Clock.Now().UTC()), bytes.Join(speeds, []byte(","))))
}
