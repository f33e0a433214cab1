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

// clippedWay is a run of a drivable way's nodes that lies inside the bounds.
type clippedWay struct {
	id         int64
	nodeIDs    []int64
	attributes wayAttributes
}

type builder struct {
	nodes          map[int64]geo.Point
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
	b := &builder{
		nodes:          source.Nodes,
		junctionByNode: map[int64]JunctionIndex{},
		segmentsByWay:  map[int64][]SegmentIndex{},
		usedIDs:        map[uint64]bool{},
	}
	b.addWays(clipWays(source))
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

// clipWays returns the drivable ways, cut at every node that is missing or out of bounds.
func clipWays(source Source) []clippedWay {
	var ways []clippedWay
	for _, way := range source.Ways {
		attributes, isDrivable := parseTags(way.Tags)
		if !isDrivable {
			continue
		}
		start := 0
		for end := 0; end <= len(way.NodeIDs); end++ {
			if end < len(way.NodeIDs) {
				if point, isFound := source.Nodes[way.NodeIDs[end]]; isFound && source.Bounds.Contains(point) {
					continue
				}
			}
			if end-start >= 2 {
				ways = append(ways, clippedWay{id: way.ID, nodeIDs: way.NodeIDs[start:end], attributes: attributes})
			}
			start = end + 1
		}
	}
	return ways
}

// addWays cuts each way at the nodes that it shares and adds the parts.
func (b *builder) addWays(ways []clippedWay) {
	useCounts := make(map[int64]int32, len(b.nodes))
	for _, way := range ways {
		for _, nodeID := range way.nodeIDs {
			useCounts[nodeID]++
		}
	}
	for _, way := range ways {
		start := 0
		for end := 1; end < len(way.nodeIDs); end++ {
			if useCounts[way.nodeIDs[end]] > 1 || end == len(way.nodeIDs)-1 {
				b.addEdge(way, way.nodeIDs[start:end+1])
				start = end
			}
		}
	}
}

// addEdge adds the road between two junctions, in equal parts of at most MaxSegmentLengthMi.
func (b *builder) addEdge(way clippedWay, nodeIDs []int64) {
	line := make([]geo.Point, len(nodeIDs))
	for index, nodeID := range nodeIDs {
		line[index] = b.nodes[nodeID].Round()
	}
	line = slices.Compact(line)
	from, to := b.findJunction(nodeIDs[0]), b.findJunction(nodeIDs[len(nodeIDs)-1])
	lengthMi := geo.LengthMi(line)
	partCount := int(math.Ceil(lengthMi / (MaxSegmentLengthMi - 2*toleranceMi)))
	if line[0] == line[len(line)-1] {
		partCount = max(partCount, 2)
	}
	if lengthMi == 0 {
		// Distinct nodes at one position still connect their ways.
		if from != to {
			b.addSegments(way, from, to, []geo.Point{line[0], line[0]})
		}
		return
	}
	if partCount == 1 {
		b.addSegments(way, from, to, line)
		return
	}
	partMi := lengthMi / float64(partCount)
	for part := range partCount {
		end := to
		if part < partCount-1 {
			end = b.addJunction()
		}
		if points := sliceLine(line, float64(part)*partMi, float64(part+1)*partMi); len(points) > 1 {
			b.addSegments(way, from, end, points)
			from = end
		}
	}
}

func (b *builder) addSegments(way clippedWay, from, to JunctionIndex, line []geo.Point) {
	if way.attributes.isForward {
		b.addSegment(way, from, to, line)
	}
	if way.attributes.isBackward {
		b.addSegment(way, to, from, reverseLine(line))
	}
	if way.attributes.isForward && way.attributes.isBackward {
		forward, backward := &b.segments[len(b.segments)-2], &b.segments[len(b.segments)-1]
		forward.Reverse, backward.Reverse = backward.Index, forward.Index
	}
}

func (b *builder) addSegment(way clippedWay, from, to JunctionIndex, line []geo.Point) {
	index := SegmentIndex(len(b.segments))
	b.segments = append(b.segments, Segment{
		ID:           b.allocateID(line),
		Index:        index,
		Reverse:      NoSegment,
		From:         from,
		To:           to,
		Geometry:     line,
		LengthMi:     geo.LengthMi(line),
		FreeFlowMph:  way.attributes.freeFlowMph,
		Road:         way.attributes.road,
		IsTunnel:     way.attributes.isTunnel,
		IsRestricted: way.attributes.isRestricted,
	})
	b.segmentsByWay[way.id] = append(b.segmentsByWay[way.id], index)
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
