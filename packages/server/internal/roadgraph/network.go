// Package roadgraph holds the road network: directed segments, their labels,
// a spatial index, and paths along them.
package roadgraph

import "covey.app/server/internal/geo"

// MetroPhoenix is the default coverage area.
var MetroPhoenix = geo.Bounds{West: -112.8, South: 33.0, East: -111.35, North: 34.0}

// Metadata describes a network as a whole.
type Metadata struct {
	Version     int64 // increases with each import; 0 until the network is saved
	Name        string
	Attribution string // the credit to show wherever the data is drawn
	Coverage    geo.Bounds
}

// Network is an immutable road graph, safe for concurrent use.
type Network struct {
	Metadata
	segments      []Segment
	junctionCount int
	restrictions  [][]SegmentIndex
	// byID is a hash table, which takes an eighth of the memory of a map.
	byID     buckets
	outgoing buckets
	incoming buckets
	grid     *spatialGrid
}

// newNetwork indexes segments, whose every field but the labels is final.
func newNetwork(metadata Metadata, segments []Segment, restrictions [][]SegmentIndex) *Network {
	network := &Network{Metadata: metadata, segments: segments, restrictions: restrictions}
	for index := range segments {
		segment := &segments[index]
		network.junctionCount = max(network.junctionCount, int(segment.From)+1, int(segment.To)+1)
	}
	network.byID = newBuckets(len(segments)+1, func(add func(int, SegmentIndex)) {
		for index := range segments {
			add(network.getIDBucket(segments[index].ID), SegmentIndex(index))
		}
	})
	network.outgoing = newBuckets(network.junctionCount, func(add func(int, SegmentIndex)) {
		for index := range segments {
			add(int(segments[index].From), SegmentIndex(index))
		}
	})
	network.incoming = newBuckets(network.junctionCount, func(add func(int, SegmentIndex)) {
		for index := range segments {
			add(int(segments[index].To), SegmentIndex(index))
		}
	})
	network.grid = newSpatialGrid(metadata.Coverage, segments, func(*Segment) bool { return true })
	return network
}

// Covers reports whether point is in the coverage area.
func (n *Network) Covers(point geo.Point) bool {
	return len(n.segments) > 0 && n.Coverage.Contains(point)
}

// Segments returns every segment, by SegmentIndex. The caller must not modify them.
func (n *Network) Segments() []Segment { return n.segments }

// Segment returns the segment at index.
func (n *Network) Segment(index SegmentIndex) *Segment { return &n.segments[index] }

// FindSegment returns the segment with the given id.
func (n *Network) FindSegment(id string) (*Segment, bool) {
	for _, index := range n.byID.get(n.getIDBucket(id)) {
		if segment := &n.segments[index]; segment.ID == id {
			return segment, true
		}
	}
	return nil, false
}

func (n *Network) getIDBucket(id string) int {
	return int(NewSegmentKey(id) % SegmentKey(len(n.segments)+1))
}

// JunctionCount returns the number of junctions.
func (n *Network) JunctionCount() int { return n.junctionCount }

// Outgoing returns the segments that start at junction.
func (n *Network) Outgoing(junction JunctionIndex) []SegmentIndex {
	return n.outgoing.get(int(junction))
}

// Incoming returns the segments that end at junction.
func (n *Network) Incoming(junction JunctionIndex) []SegmentIndex {
	return n.incoming.get(int(junction))
}

// TurnRestrictions returns the sequences of two or more segments that may not be driven in order.
func (n *Network) TurnRestrictions() [][]SegmentIndex { return n.restrictions }
