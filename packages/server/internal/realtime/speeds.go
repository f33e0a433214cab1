package realtime

import (
	"math"
	"slices"
	"strings"
	"sync"

	"covey.app/server/internal/api"
	"covey.app/server/internal/traffic"
)

// minSpeedChangeRatio is the least relative change that is pushed while the color and the source
// stay the same. Nearly every probe moves a median a little, so this saves most of a drive's data.
const minSpeedChangeRatio = 0.05

// speedChange is the last pushed state of a segment. A grey segment has no mph and no source.
type speedChange struct {
	mph      float64
	source   api.SpeedSource
	color    api.TrafficColor
	revision uint64
}

func (c speedChange) differsFrom(previous speedChange) bool {
	return c.color != previous.color || c.source != previous.source || math.Abs(c.mph-previous.mph) >= minSpeedChangeRatio*previous.mph
}

// speedChangeLog numbers the changes of speeds. A connection asks which of its segments changed
// since its last update, so changes coalesce and the hub needs no index from segments to clients.
type speedChangeLog struct {
	mutex    sync.RWMutex
	revision uint64
	changes  map[string]speedChange
}

func (h *Hub) recordSpeedChanges(speeds traffic.Speeds, segmentIDs []string) {
	network, changes := h.deps.Roads.Current(), make(map[string]speedChange, len(segmentIDs))
	for _, segmentID := range segmentIDs {
		if segment, isFound := network.FindSegment(segmentID); isFound {
			speed, _ := speeds.Get(segmentID)
			changes[segmentID] = speedChange{mph: speed.Mph, source: speed.Source, color: speeds.GetColor(segmentID, segment.FreeFlowMph)}
		}
	}
	h.speedChanges.record(changes)
}

// record gives the next revision to those of changes that are large enough.
func (l *speedChangeLog) record(changes map[string]speedChange) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.revision++
	for segmentID, change := range changes {
		if change.differsFrom(l.changes[segmentID]) {
			change.revision = l.revision
			l.changes[segmentID] = change
		}
	}
}

func (l *speedChangeLog) getRevision() uint64 {
	l.mutex.RLock()
	defer l.mutex.RUnlock()
	return l.revision
}

// listChanges returns the segments of channels that changed after revision since, and the current revision.
func (l *speedChangeLog) listChanges(channels map[string]channel, since uint64) (segmentIDs []string, revision uint64) {
	l.mutex.RLock()
	defer l.mutex.RUnlock()
	if l.revision == since {
		return nil, since
	}
	for _, channel := range channels {
		for segmentID := range strings.SplitSeq(channel.segmentList, ",") {
			if l.changes[segmentID].revision > since {
				segmentIDs = append(segmentIDs, segmentID)
			}
		}
	}
	slices.Sort(segmentIDs)
	return slices.Compact(segmentIDs), l.revision
}

func (c *connection) queueSpeedChanges() {
	deps, state := c.hub.deps, &c.subscriptions
	state.mutex.Lock()
	segmentIDs, revision := c.hub.speedChanges.listChanges(state.channels, state.speedRevision)
	state.speedRevision = revision
	state.mutex.Unlock()
	if len(segmentIDs) == 0 {
		return
	}
	// Read after the revision, the speeds are at least as new as it.
	speeds, network := deps.Traffic.GetSpeeds(), deps.Roads.Current()
	event := api.SegmentSpeedEvent{Type: api.SegmentSpeedEventTypeSegmentSpeed, AsOf: deps.Clock.Now().UTC()}
	for _, segmentID := range segmentIDs {
		if segment, isFound := network.FindSegment(segmentID); isFound {
			event.Speeds = append(event.Speeds, speeds.Describe(segmentID, segment.FreeFlowMph))
		}
	}
	if len(event.Speeds) > 0 {
		c.outbox.add(encodeMessage(event))
	}
}
