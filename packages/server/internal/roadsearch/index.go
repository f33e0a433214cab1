// Package roadsearch finds streets and intersections by name, and names points.
package roadsearch

import (
	"context"
	"slices"
	"sync"
	"sync/atomic"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// street is every segment with one name.
type street struct {
	name         string
	words        []nameWord
	segments     []roadgraph.SegmentIndex
	classPenalty int // of its largest road class
	isFreeway    bool
}

// Index is the searchable names of one network. It is immutable.
type Index struct {
	network *roadgraph.Network
	streets []*street
	// disconnectedStreets are the roads that no suggested path can use. Search leaves them out.
	disconnectedStreets []*street
}

// NewIndex indexes the names of network.
func NewIndex(network *roadgraph.Network) *Index {
	return &Index{network: network, streets: listStreets(network, true), disconnectedStreets: listStreets(network, false)}
}

// listStreets groups by name the segments whose IsConnected equals isConnected.
func listStreets(network *roadgraph.Network, isConnected bool) []*street {
	var streets []*street
	streetsByName := map[string]*street{}
	for position := range network.Segments() {
		segment := network.Segment(roadgraph.SegmentIndex(position))
		road := segment.Road
		if road.Name == "" || segment.IsConnected != isConnected {
			continue
		}
		named := streetsByName[road.Name]
		if named == nil {
			named = &street{name: road.Name, words: splitName(road.Name), classPenalty: classPenalties[road.Class]}
			streetsByName[road.Name] = named
			streets = append(streets, named)
		}
		named.segments = append(named.segments, segment.Index)
		named.classPenalty = min(named.classPenalty, classPenalties[road.Class])
		named.isFreeway = named.isFreeway || road.Class == api.RoadClassFreeway
	}
	return streets
}

// Network returns the network that the index's segments belong to.
func (x *Index) Network() *roadgraph.Network { return x.network }

// FindSegments returns the segments of every street whose name matches query, by the rules of Search.
func (x *Index) FindSegments(query string) []*roadgraph.Segment {
	words := splitWords(query)
	var segments []*roadgraph.Segment
	for _, street := range slices.Concat(x.streets, x.disconnectedStreets) {
		if _, isMatch := matchStreet(words, street); isMatch {
			for _, index := range street.segments {
				segments = append(segments, x.network.Segment(index))
			}
		}
	}
	return segments
}

// Service searches the current network of a store.
type Service struct {
	// getIndex builds the index on its first call, which keeps the build out of a node's start.
	getIndex atomic.Pointer[func() *Index]
}

// NewService returns a service that follows store.
func NewService(store *roadgraph.Store) *Service {
	service := &Service{}
	service.setNetwork(store.Current())
	store.OnChange(func(_ context.Context, network *roadgraph.Network) { service.setNetwork(network) })
	return service
}

// GetIndex returns the index of the current network.
func (s *Service) GetIndex() *Index { return (*s.getIndex.Load())() }

// Search calls Index.Search on the current network.
func (s *Service) Search(query string, near *geo.Point) []api.SearchResult {
	return s.GetIndex().Search(query, near)
}

func (s *Service) setNetwork(network *roadgraph.Network) {
	s.getIndex.Store(new(sync.OnceValue(func() *Index { return NewIndex(network) })))
}
