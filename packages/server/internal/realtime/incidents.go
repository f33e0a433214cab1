package realtime

import (
	"slices"
	"sync"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/region"
)

// PublishIncident sends a change to the subscribers of every region that the incident touches.
// It queues the event before it returns, and does not wait for the writes.
func (h *Hub) PublishIncident(change incident.Change) {
	message := encodeMessage(newIncidentEvent(change))
	var unflushed []*outbox
	for _, subscriber := range h.regions.listSubscribers(h.listRegions(change.Incident)) {
		if isFirst := subscriber.add(message); isFirst {
			unflushed = append(unflushed, subscriber)
		}
	}
	go flushOutboxes(unflushed)
}

func newIncidentEvent(change incident.Change) any {
	switch change.Kind {
	case incident.ChangeNew:
		return api.IncidentEvent{Type: api.IncidentEventTypeIncidentNew, Incident: change.Incident}
	case incident.ChangeUpdate:
		return api.IncidentEvent{Type: api.IncidentEventTypeIncidentUpdate, Incident: change.Incident}
	default:
		return api.IncidentRemovedEvent{
			Type: api.IncidentRemovedEventTypeIncidentRemoved, IncidentID: change.Incident.ID, Version: change.Incident.Version,
		}
	}
}

// listRegions includes the regions of every segment, since a closure can be miles long.
func (h *Hub) listRegions(changed api.Incident) []string {
	names := []string{region.GetName(geo.Point{Lat: changed.Lat, Lng: changed.Lng})}
	network := h.deps.Roads.Current()
	for _, segmentID := range changed.SegmentIds {
		if segment, isFound := network.FindSegment(segmentID); isFound {
			names = append(names, region.GetName(segment.Midpoint()))
		}
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// regionIndex holds the outboxes that are subscribed to each region.
type regionIndex struct {
	mutex       sync.RWMutex
	subscribers map[string]map[*outbox]bool
}

func (x *regionIndex) add(name string, subscriber *outbox) {
	x.mutex.Lock()
	defer x.mutex.Unlock()
	if x.subscribers[name] == nil {
		x.subscribers[name] = map[*outbox]bool{}
	}
	x.subscribers[name][subscriber] = true
}

func (x *regionIndex) remove(name string, subscriber *outbox) {
	x.mutex.Lock()
	defer x.mutex.Unlock()
	delete(x.subscribers[name], subscriber)
	if len(x.subscribers[name]) == 0 {
		delete(x.subscribers, name)
	}
}

// listSubscribers returns once each outbox that is subscribed to any of names.
func (x *regionIndex) listSubscribers(names []string) []*outbox {
	x.mutex.RLock()
	defer x.mutex.RUnlock()
	var subscribers []*outbox
	for index, name := range names {
		subscribers = slices.Grow(subscribers, len(x.subscribers[name]))
		for subscriber := range x.subscribers[name] {
			if !slices.ContainsFunc(names[:index], func(earlier string) bool { return x.subscribers[earlier][subscriber] }) {
				subscribers = append(subscribers, subscriber)
			}
		}
	}
	return subscribers
}
