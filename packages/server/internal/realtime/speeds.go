package realtime

import (
	"slices"
	"sync"

	"covey.app/server/internal/api"
)

// speedChangeLog numbers the changes of speeds. A connection asks which of its segments changed
// since its last update, so changes coalesce and the hub needs no index from segments to clients.
type speedChangeLog struct {
	mutex    sync.RWMutex
	revision uint64
	// revisions has the revision of each segment's last change.
	revisions map[string]uint64
}

func (l *speedChangeLog) record(segmentIDs []string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.revision++
	for _, segmentID := range segmentIDs {
		l.revisions[segmentID] = l.revision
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
		for _, segmentID := range channel.segmentIDs {
			if l.revisions[segmentID] > since {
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
