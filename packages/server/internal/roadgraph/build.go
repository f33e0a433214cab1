package roadgraph

import (
	"encoding/binary"
	"errors"
	"fmt"
	"hash/fnv"
	"math"
	"slices"
	"strconv"

	"covey.app/server/internal/geo"
)

const (
	// MaxCoverageDeg limits the width and height of a network, and so the size of its spatial index.
	MaxCoverageDeg = 5
	// coverageMarginMi is how far coverage reaches past the outermost road.
	coverageMarginMi = 1
	// segmentIDCount is the number of base-36 ids of up to 8 characters.
	segmentIDCount = 36 * 36 * 36 * 36 * 36 * 36 * 36 * 36
)

// ErrNoRoads means that a source has no drivable road inside its bounds.
var ErrNoRoads = errors.New("no drivable road inside the bounds")

type builder struct {
	merges         nodeMerges
	segments       []Segment
	junctionCount  JunctionIndex
	junctionByNode map[int64]JunctionIndex
	segmentsByWay  map[int64][]SegmentIndex
	usedIDs        map[uint64]bool
}

// Build turns tagged ways into a network. The same source gives the same segments and ids.
func Build(source Source) (*Network, error) {
	if source.Bounds == (geo.Bounds{}) {
		source.Bounds = MetroPhoenix
	}
	if source.Bounds.East-source.Bounds.West > MaxCoverageDeg || source.Bounds.North-source.Bounds.South > MaxCoverageDeg {
		return nil, fmt.Errorf("bounds %+v are over %d degrees wide or high", source.Bounds, MaxCoverageDeg)
	}
	edges := splitWays(source)
	b := &builder{
		merges:         mergeCoincidentNodes(edges),
		segments:       make([]Segment, 0, 2*len(edges)),
		junctionByNode: map[int64]JunctionIndex{},
		segmentsByWay:  map[int64][]SegmentIndex{},
		usedIDs:        map[uint64]bool{},
	}
	for _, edge := range edges {
		if len(edge.line) > 1 {
			b.addEdge(edge)
		}
	}
	if len(b.segments) == 0 {
		return nil, ErrNoRoads
	}

	metadata := Metadata{
		Name:        source.Name,
		Attribution: source.Attribution,
		Coverage:    measureExtent(b.segments).Pad(coverageMarginMi).Clip(source.Bounds),
	}
	network := newNetwork(metadata, b.segments, nil)
	network.restrictions = b.resolveRestrictions(network, source.Restrictions)
	network.markLargestComponent()
	network.labelRoads()
	return network, nil
}

// addEdge adds edge in equal parts of at most MaxSegmentLengthMi. A loop has at least two.
func (b *builder) addEdge(edge edge) {
	from, to := b.findJunction(edge.fromNodeID), b.findJunction(edge.toNodeID)
	lengthMi := geo.LengthMi(edge.line)
	// Each end of a part can move by toleranceMi when it is rounded.
	partCount := int(math.Ceil(lengthMi / (MaxSegmentLengthMi - 2*toleranceMi)))
	if from == to {
		partCount = max(partCount, 2)
	}
	if partCount == 1 {
		b.addSegments(edge, from, to, edge.line)
		return
	}
	partMi := lengthMi / float64(partCount)
	for part := range partCount {
		end := to
		if part < partCount-1 {
			end = b.addJunction()
		}
		if line := sliceLine(edge.line, float64(part)*partMi, float64(part+1)*partMi); len(line) > 1 {
			b.addSegments(edge, from, end, line)
			from = end
		}
	}
}

func (b *builder) addSegments(edge edge, from, to JunctionIndex, line []geo.Point) {
	if edge.attributes.isForward {
		b.addSegment(edge, from, to, line)
	}
	if edge.attributes.isBackward {
		b.addSegment(edge, to, from, reverseLine(line))
	}
	if edge.attributes.isForward && edge.attributes.isBackward {
		forward, backward := &b.segments[len(b.segments)-2], &b.segments[len(b.segments)-1]
		forward.Reverse, backward.Reverse = backward.Index, forward.Index
	}
}

func (b *builder) addSegment(edge edge, from, to JunctionIndex, line []geo.Point) {
	index := SegmentIndex(len(b.segments))
	b.segments = append(b.segments, Segment{
		ID:           b.allocateID(line),
		Index:        index,
		Reverse:      NoSegment,
		From:         from,
		To:           to,
		Geometry:     line,
		LengthMi:     geo.LengthMi(line),
		FreeFlowMph:  edge.attributes.freeFlowMph,
		Road:         edge.attributes.road,
		IsTunnel:     edge.attributes.isTunnel,
		IsRestricted: edge.attributes.isRestricted,
	})
	b.segmentsByWay[edge.wayID] = append(b.segmentsByWay[edge.wayID], index)
}

// allocateID hashes line, and takes the next free value after a collision.
func (b *builder) allocateID(line []geo.Point) string {
	hash := fnv.New64a()
	var buffer [16]byte
	for _, point := range line {
		binary.LittleEndian.PutUint64(buffer[:8], math.Float64bits(point.Lat))
		binary.LittleEndian.PutUint64(buffer[8:], math.Float64bits(point.Lng))
		hash.Write(buffer[:])
	}
	id := hash.Sum64() % segmentIDCount
	for b.usedIDs[id] {
		id = (id + 1) % segmentIDCount
	}
	b.usedIDs[id] = true
	return strconv.FormatUint(id, 36)
}

func (b *builder) findJunction(nodeID int64) JunctionIndex {
	nodeID = b.merges.findRoot(nodeID)
	junction, isFound := b.junctionByNode[nodeID]
	if !isFound {
		junction = b.addJunction()
		b.junctionByNode[nodeID] = junction
	}
	return junction
}

func (b *builder) addJunction() JunctionIndex {
	b.junctionCount++
	return b.junctionCount - 1
}

func reverseLine(line []geo.Point) []geo.Point {
	reversed := slices.Clone(line)
	slices.Reverse(reversed)
	return reversed
}

func measureExtent(segments []Segment) geo.Bounds {
	extent := geo.NewBounds(segments[0].Geometry...)
	for index := range segments {
		for _, point := range segments[index].Geometry {
			extent = extent.Extend(point)
		}
	}
	return extent
}
