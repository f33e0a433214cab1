package restarts_test

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/region"
	"covey.app/server/test/apiclient"
	"covey.app/server/test/deployment"
	"covey.app/server/test/harness"
)

// subscriber is a driver on a trip whose socket reconnects to the same node, as the app's does.
type subscriber struct {
	client   apiclient.Client
	channels []string

	mutex           sync.Mutex
	connectionCount int
	// newEventCounts has each incident that the driver knows, with 0 for one that was only fetched.
	newEventCounts map[string]int
	colors         map[string]api.TrafficColor
}

// startSubscriber returns once the driver is subscribed to the commute's speeds and to every report.
func (f *fixture) startSubscriber(node *deployment.Node) *subscriber {
	s := &subscriber{
		client: f.startTrip(node), channels: []string{"segments:" + strings.Join(f.commute.SegmentIds, ",")},
		newEventCounts: map[string]int{}, colors: map[string]api.TrafficColor{},
	}
	regionNames, _ := region.ListForBounds(geo.NewBounds(geo.Point(harness.Downtown)).Pad(reportRadiusMi + 1))
	for _, name := range regionNames {
		s.channels = append(s.channels, "incidents:"+name)
	}
	var running sync.WaitGroup
	f.b.Cleanup(running.Wait)
	running.Go(func() {
		for ctx := f.b.Context(); ctx.Err() == nil; time.Sleep(retryDelay) {
			s.runConnection(ctx)
		}
	})
	f.waitUntil("the first connection", func() bool { return s.getConnectionCount() > 0 })
	return s
}

// runConnection subscribes, fetches the incidents, and returns at the first failure.
func (s *subscriber) runConnection(ctx context.Context) {
	socket, err := s.client.OpenSocket(ctx, s.recordEvent)
	if err != nil {
		return
	}
	defer socket.Close()
	for _, channel := range s.channels {
		if socket.Send(ctx, api.SubscriptionMessage{Type: api.SubscriptionMessageTypeSubscribe, Channel: channel}) != nil {
			return
		}
	}
	var list api.IncidentList
	if s.client.Send(ctx, http.MethodGet, "/incidents", nil, &list) != nil {
		return
	}
	s.recordConnection(list.Items)
	select {
	case <-socket.Done():
	case <-ctx.Done():
	}
}

func (s *subscriber) recordConnection(fetched []api.Incident) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.connectionCount++
	for _, incident := range fetched {
		if _, isKnown := s.newEventCounts[incident.ID.String()]; !isKnown {
			s.newEventCounts[incident.ID.String()] = 0
		}
	}
}

func (s *subscriber) recordEvent(eventType string, message []byte) {
	var event struct {
		Incident api.Incident
		Speeds   []api.SegmentSpeed
	}
	if json.Unmarshal(message, &event) != nil {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if eventType == string(api.IncidentEventTypeIncidentNew) {
		s.newEventCounts[event.Incident.ID.String()]++
	}
	for _, speed := range event.Speeds {
		s.colors[speed.SegmentID] = speed.Color
	}
}

func (s *subscriber) getConnectionCount() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.connectionCount
}

func (s *subscriber) getColor(segmentID string) api.TrafficColor {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.colors[segmentID]
}

func (s *subscriber) hasIncidents(ids ...string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return !slices.ContainsFunc(ids, func(id string) bool {
		_, isKnown := s.newEventCounts[id]
		return !isKnown
	})
}

func (s *subscriber) listRepeatedIncidentIDs() (ids []string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for id, eventCount := range s.newEventCounts {
		if eventCount > 1 {
			ids = append(ids, id)
		}
	}
	return ids
}
