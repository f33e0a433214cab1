package route

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/roadgraph"
)

const rematchBatchSize = 100

// FindPath returns the path of one of the user's routes on the current road network.
func (s *Service) FindPath(ctx context.Context, userID, routeID uuid.UUID) (roadgraph.Path, error) {
	route, err := s.FindRoute(ctx, userID, routeID)
	if err != nil {
		return roadgraph.Path{}, err
	}
	return s.LoadPath(ctx, &route)
}

// RematchRoutes moves every route of an older road network to the current one.
func (s *Service) RematchRoutes(ctx context.Context) error {
	for {
		var routes []Route
		err := s.deps.DB.WithContext(ctx).Limit(rematchBatchSize).
			Find(&routes, "network_version < ?", s.deps.Roads.Current().Version).Error
		if err != nil || len(routes) == 0 {
			return err
		}
		for _, route := range routes {
			if _, err := s.LoadPath(ctx, &route); err != nil {
				return err
			}
		}
	}
}

// LoadPath returns the route's path on the current network. A route of another network is
// rematched first, so no answer waits for RematchRoutes.
func (s *Service) LoadPath(ctx context.Context, route *Route) (roadgraph.Path, error) {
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
	geometry, err := geo.DecodePolyline(route.SavedGeometry)
	if err != nil {
		return roadgraph.Path{}, fmt.Errorf("decode saved geometry of route %s: %w", route.ID, err)
	}
	path := mapmatch.Rematch(network, geometry)
	route.setPath(network, path)
	// The condition keeps a concurrent edit, and the result of a node with a newer network.
	err = s.deps.DB.WithContext(ctx).Model(route).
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
