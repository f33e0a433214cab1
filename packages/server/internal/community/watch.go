package community

import (
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

const (
	// AheadUpdateInterval is the shortest time between two updates of the drivers ahead.
	AheadUpdateInterval = 5 * time.Second
	// DailyUpdateInterval is the shortest time between two updates of the daily counts.
	DailyUpdateInterval = time.Minute
)

// Watch produces the community_update events of one user's route. It is not safe for concurrent use.
type Watch struct {
	service         *Service
	userID, routeID uuid.UUID
	route           countedRoute
	viewer          traffic.Pseudonym
	viewerDate      string

	ahead                  []api.DriversAhead
	daily                  *api.DailyCounts
	aheadDueAt, dailyDueAt time.Time
}

// NewWatch returns a watch whose first updates come one interval from now, changed or not,
// because the state that the subscriber fetches meanwhile is not known here.
func (s *Service) NewWatch(userID, routeID uuid.UUID, path roadgraph.Path) *Watch {
	now := s.clock.Now()
	return &Watch{
		service: s, userID: userID, routeID: routeID, route: newCountedRoute(path),
		aheadDueAt: now.Add(AheadUpdateInterval), dailyDueAt: now.Add(DailyUpdateInterval),
	}
}

// GetUpdate returns the parts that are due and have changed, or nil when there are none.
func (w *Watch) GetUpdate(ctx context.Context) (*api.CommunityUpdateEvent, error) {
	now := w.service.clock.Now()
	event := api.CommunityUpdateEvent{Type: api.CommunityUpdateEventTypeCommunityUpdate, RouteID: w.routeID}
	if !now.Before(w.aheadDueAt) {
		w.aheadDueAt = now.Add(AheadUpdateInterval)
		if err := w.renewViewer(ctx, now); err != nil {
			return nil, err
		}
		if ahead := listDriversAhead(w.route, w.service.getPositions(), w.viewer); w.ahead == nil || !slices.Equal(ahead, w.ahead) {
			w.ahead, event.Ahead = ahead, &ahead
		}
	}
	if !now.Before(w.dailyDueAt) {
		w.dailyDueAt = now.Add(DailyUpdateInterval)
		if daily := new(w.service.getDailyCounts(w.route)); !reflect.DeepEqual(daily, w.daily) {
			w.daily, event.Daily = daily, daily
		}
	}
	if event.Ahead == nil && event.Daily == nil {
		return nil, nil
	}
	return &event, nil
}

// renewViewer loads the user's pseudonym once per date.
func (w *Watch) renewViewer(ctx context.Context, now time.Time) error {
	date := phoenixtime.FormatDate(now)
	if date == w.viewerDate {
		return nil
	}
	viewer, err := w.service.traffic.GetPseudonym(ctx, w.userID)
	if err == nil {
		w.viewer, w.viewerDate = viewer, date
	}
	return err
}
