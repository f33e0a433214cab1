package roadgraph

import (
	"bytes"
	"encoding/gob"
	"fmt"
	"slices"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// storedGraph is the gob-encoded value of road_networks.graph. Texts, ids and
// points are pooled, so that loading them takes few allocations.
type storedGraph struct {
	Metadata     Metadata
	Restrictions [][]SegmentIndex
	Segments     []storedSegment
	SegmentIDs   string // comma-separated
	Texts        []string
	// Points is one polyline through the geometries. It omits the second direction of a two-way road.
	Points string
}

type storedSegment struct {
	Reverse               SegmentIndex
	From, To              JunctionIndex
	PointCount            int32
	LengthMi, FreeFlowMph float64
	// Indexes in Texts.
	Name, Ref, Class, Direction, CrossStreet int32
	IsTunnel, IsRestricted, IsConnected      bool
}

func encodeNetwork(network *Network) ([]byte, error) {
	graph := storedGraph{Metadata: network.Metadata, Restrictions: network.restrictions, Segments: make([]storedSegment, len(network.segments))}
	textIndexes := map[string]int32{}
	intern := func(text string) int32 {
		index, isKnown := textIndexes[text]
		if !isKnown {
			index = int32(len(graph.Texts))
			textIndexes[text], graph.Texts = index, append(graph.Texts, text)
		}
		return index
	}
	ids := make([]string, len(network.segments))
	var points []geo.Point
	for index := range network.segments {
		segment := &network.segments[index]
		road := segment.Road
		ids[index] = segment.ID
		graph.Segments[index] = storedSegment{
			Reverse: segment.Reverse, From: segment.From, To: segment.To, PointCount: int32(len(segment.Geometry)),
			LengthMi: segment.LengthMi, FreeFlowMph: segment.FreeFlowMph,
			Name: intern(road.Name), Ref: intern(road.Ref), Class: intern(string(road.Class)),
			Direction: intern(string(road.Direction)), CrossStreet: intern(road.CrossStreet),
			IsTunnel: segment.IsTunnel, IsRestricted: segment.IsRestricted, IsConnected: segment.IsConnected,
		}
		if !isReverseDirection(segment) {
			points = append(points, segment.Geometry...)
		}
	}
	graph.SegmentIDs, graph.Points = strings.Join(ids, ","), geo.EncodePolyline(points)

	var buffer bytes.Buffer
	err := gob.NewEncoder(&buffer).Encode(graph)
	return buffer.Bytes(), err
}

func decodeNetwork(encoded []byte, version int64) (*Network, error) {
	var graph storedGraph
	if err := gob.NewDecoder(bytes.NewReader(encoded)).Decode(&graph); err != nil {
		return nil, err
	}
	points, err := geo.DecodePolyline(graph.Points)
	if err != nil {
		return nil, err
	}
	ids, texts := strings.Split(graph.SegmentIDs, ","), graph.Texts
	if len(ids) != len(graph.Segments) {
		return nil, fmt.Errorf("%d ids for %d segments", len(ids), len(graph.Segments))
	}
	segments := make([]Segment, len(graph.Segments))
	for index, stored := range graph.Segments {
		segment := &segments[index]
		*segment = Segment{
			ID: ids[index], Index: SegmentIndex(index), Reverse: stored.Reverse, From: stored.From, To: stored.To,
			LengthMi: stored.LengthMi, FreeFlowMph: stored.FreeFlowMph,
			Road: Road{
				Name: texts[stored.Name], Ref: texts[stored.Ref], Class: api.RoadClass(texts[stored.Class]),
				Direction: api.Direction(texts[stored.Direction]), CrossStreet: texts[stored.CrossStreet],
			},
			IsTunnel: stored.IsTunnel, IsRestricted: stored.IsRestricted, IsConnected: stored.IsConnected,
		}
		if isReverseDirection(segment) {
			segment.Geometry = reverseLine(segments[segment.Reverse].Geometry)
		} else {
			segment.Geometry, points = slices.Clip(points[:stored.PointCount]), points[stored.PointCount:]
		}
	}
	graph.Metadata.Version = version
	return newNetwork(graph.Metadata, segments, graph.Restrictions), nil
}
