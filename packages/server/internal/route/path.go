package route

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/trip"
)

const rematchBatchSize = 100

// pathSQL reads only what a path needs, since every driver's requests repeat it.
// One string of ids is parsed with far fewer allocations than an array.
const pathSQL = `
SELECT name, geometry, array_to_string(segment_ids, ' '), network_version FROM routes WHERE id = ? AND user_id = ?`

// FindPath returns the path of one of the user's routes on the current road network.
func (s *Service) FindPath(ctx context.Context, userID, routeID uuid.UUID) (roadgraph.Path, error) {
	_, path, err := s.FindNamedPath(ctx, userID, routeID)
	return path, err
}

// FindNamedPath is FindPath with the route's name.
func (s *Service) FindNamedPath(ctx context.Context, userID, routeID uuid.UUID) (string, roadgraph.Path, error) {
	route := Route{ID: routeID}
	var segmentIDs string
	err := s.deps.DB.WithContext(ctx).Raw(pathSQL, routeID, userID).Row().
		Scan(&route.Name, &route.Geometry, &segmentIDs, &route.NetworkVersion)
	if errors.Is(err, sql.ErrNoRows) {
		return "", roadgraph.Path{}, trip.ErrRouteNotFound
	}
	if err != nil {
		return "", roadgraph.Path{}, fmt.Errorf("read path of route %s: %w", routeID, err)
	}
	route.SegmentIDs = strings.Fields(segmentIDs)
	path, err := s.loadPath(ctx, &route)
	return route.Name, path, err
}

// RematchRoutes moves every route of an older road network to the current one.
func (s *Service) RematchRoutes(ctx context.Context) error {
	for {
		network := s.deps.Roads.Current()
		var routes []Route
		err := s.deps.DB.WithContext(ctx).Select("id").Limit(rematchBatchSize).
			Find(&routes, "network_version < ?", network.Version).Error
		if err != nil || len(routes) == 0 {
			return err
		}
		for _, route := range routes {
			if _, err := s.rematchRoute(ctx, network, &route); err != nil && !errors.Is(err, trip.ErrRouteNotFound) {
				return err
			}
		}
	}
}

// loadPath returns the route's path on the current network. A route of another network is
// rematched first, so no answer waits for RematchRoutes.
func (s *Service) loadPath(ctx context.Context, route *Route) (roadgraph.Path, error) {
	network := s.deps.Roads.Current()
	if route.NetworkVersion != network.Version {
		return s.rematchRoute(ctx, network, route)
	}
	geometry, err := geo.DecodePolyline(route.Geometry)
	if err != nil {
		return roadgraph.Path{}, fmt.Errorf("decode geometry of route %s: %w", route.ID, err)
	}
	return network.AlignPath(geometry, route.SegmentIDs)
}

func (s *Service) rematchRoute(ctx context.Context, network *roadgraph.Network, route *Route) (roadgraph.Path, error) {
	db := s.deps.DB.WithContext(ctx)
	err := db.Select("saved_geometry", "path_changed_at").Take(route).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return roadgraph.Path{}, trip.ErrRouteNotFound
	}
	if err != nil {
		return roadgraph.Path{}, fmt.Errorf("read saved geometry of route %s: %w", route.ID, err)
	}
	geometry, err := geo.DecodePolyline(route.SavedGeometry)
	if err != nil {
		return roadgraph.Path{}, fmt.Errorf("decode saved geometry of route %s: %w", route.ID, err)
	}
	path := mapmatch.Rematch(network, geometry)
	route.setPath(network, path)
	// The condition keeps a concurrent edit, and the result of a node with a newer network.
	err = db.Model(route).
		Where("network_version < ? AND path_changed_at = ?", network.Version, route.PathChangedAt).
		Select("SegmentIDs", "Geometry", "LengthMi", "NetworkVersion", "UpdatedAt").Updates(route).Error
	return path, err
}

func (r *Route) setPath(network *roadgraph.Network, path roadgraph.Path) {
	r.SegmentIDs = path.SegmentIDs()
	r.Geometry = geo.EncodePolyline(path.Geometry)
	r.LengthMi = path.LengthMi()
	r.NetworkVersion = network.Version
}

// parsePath checks a client's geometry and segment ids against each other and the network.
func parsePath(network *roadgraph.Network, input api.RouteInput) (roadgraph.Path, error) {
	geometry, err := geo.DecodePolyline(input.Geometry)
	if err != nil || geo.LengthMi(geometry) == 0 {
		return roadgraph.Path{}, errInvalidGeometry
	}
	if geo.LengthMi(geometry) > MaxLengthMi {
		return roadgraph.Path{}, errRouteTooLong
	}
	if !slices.ContainsFunc(geometry, network.Covers) {
		return roadgraph.Path{}, roadgraph.ErrOutsideCoverage
	}
	path, err := network.AlignPath(geometry, input.SegmentIds)
	if err != nil {
		return roadgraph.Path{}, err
	}
	if input.Mode == api.RouteModePlanned && path.OffNetworkMi() > 0 {
		return roadgraph.Path{}, roadgraph.ErrSegmentsDisconnected
	}
	return path, nil
}

// labelEnds returns the ends of a path as waypoints that are named after their roads.
func labelEnds(path roadgraph.Path) []api.Waypoint {
	start, end := path.Geometry[0], path.Geometry[len(path.Geometry)-1]
	sections := path.SplitSections()
	return []api.Waypoint{
		{Lat: start.Lat, Lng: start.Lng, Label: cmp.Or(sections[0].Road.Name, "Start")},
		{Lat: end.Lat, Lng: end.Lng, Label: cmp.Or(sections[len(sections)-1].Road.Name, "End")},
	}
}
