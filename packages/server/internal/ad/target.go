package ad

import (
	"fmt"
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadsearch"
)

const fieldSegmentIDs = "segmentIds"

var (
	errNoRoadInCircle  = apperror.Unprocessable("no_road_nearby", "There’s no main road in that circle. Make it larger or move it.")
	errUnknownRoad     = apperror.InvalidField(fieldSegmentIDs, "One of these roads is no longer on the map. Remove it and pick it again.")
	errOnlyResidential = apperror.InvalidField(fieldSegmentIDs, "Ads can’t target residential streets. Pick a main road.")
)

// FindTargetAround returns the main roads in circle, in both directions.
func (s *Service) FindTargetAround(circle api.AdCircle) (api.AdTarget, error) {
	network := s.networks.Current()
	segments := findSegmentsInCircle(network, circle)
	if len(segments) == 0 {
		return api.AdTarget{}, errNoRoadInCircle.WithField("center")
	}
	centerLabel, err := roadsearch.LabelPoint(network, geo.Point(circle.Center))
	if err != nil {
		return api.AdTarget{}, err
	}
	return api.AdTarget{
		Label:      fmt.Sprintf("%g mi around %s", circle.RadiusMi, centerLabel),
		SegmentIds: segments.listIDs(), Circle: &circle, Geometries: []string{},
	}, nil
}

func findSegmentsInCircle(network *roadgraph.Network, circle api.AdCircle) roadLine {
	var segments roadLine
	for _, position := range network.FindNearby(geo.Point(circle.Center), circle.RadiusMi) {
		if isMainRoad(position.Segment) {
			segments = append(segments, position.Segment)
		}
	}
	return segments
}

// DescribeSegments returns one target per road and direction of segmentIDs.
func (s *Service) DescribeSegments(segmentIDs []string) ([]api.AdTarget, error) {
	network := s.networks.Current()
	segments, err := parseSegmentIDs(network, segmentIDs)
	if err != nil {
		return nil, err
	}
	return buildRoadTargets(network, segments), nil
}

// findTargetableSegments returns each known segment once. Residential streets are left out,
// because the audience or the results of an ad on one would reveal who lives there.
func findTargetableSegments(network *roadgraph.Network, segmentIDs []string) roadLine {
	var segments roadLine
	for _, id := range removeDuplicates(segmentIDs) {
		if segment, isFound := network.FindSegment(id); isFound && segment.Road.Class != api.RoadClassResidential {
			segments = append(segments, segment)
		}
	}
	return segments
}

// parseSegmentIDs is findTargetableSegments for an operator's selection. It refuses an unknown id,
// and a selection that has only residential streets.
func parseSegmentIDs(network *roadgraph.Network, segmentIDs []string) (roadLine, *apperror.Error) {
	for _, id := range segmentIDs {
		if _, isFound := network.FindSegment(id); !isFound {
			return nil, errUnknownRoad
		}
	}
	segments := findTargetableSegments(network, segmentIDs)
	if len(segments) == 0 && len(segmentIDs) > 0 {
		return nil, errOnlyResidential
	}
	return segments, nil
}

func buildRoadTargets(network *roadgraph.Network, segments roadLine) []api.AdTarget {
	targets := []api.AdTarget{}
	for _, group := range groupSegments(segments, formatRoadLabel) {
		targets = append(targets, buildTarget(network, formatRoadLabel(group[0].Road), group))
	}
	return targets
}

func buildTarget(network *roadgraph.Network, label string, segments roadLine) api.AdTarget {
	target := api.AdTarget{Label: label, SegmentIds: segments.listIDs(), Geometries: []string{}}
	for _, line := range joinIntoLines(network, segments) {
		target.Geometries = append(target.Geometries, line.encodeGeometry())
	}
	return target
}

// resolveTargets returns the targets of input, or the error of parseSegmentIDs.
// A target that is unchanged keeps its stored geometry, which a rematch may not have covered.
func resolveTargets(network *roadgraph.Network, input api.AdInput, storedTargets []api.AdTarget) ([]api.AdTarget, *apperror.Error) {
	var targets []api.AdTarget
	isCovered := map[string]bool{}
	for _, targetInput := range getValue(input.Targets, nil) {
		segments, err := parseSegmentIDs(network, targetInput.SegmentIds)
		storedIndex := slices.IndexFunc(storedTargets, func(stored api.AdTarget) bool {
			return stored.Label == targetInput.Label && slices.Equal(stored.SegmentIds, targetInput.SegmentIds)
		})
		switch {
		case err != nil:
			return nil, err
		case storedIndex >= 0:
			targets = append(targets, storedTargets[storedIndex])
		case targetInput.Circle != nil:
			targets = append(targets, api.AdTarget{
				Label: targetInput.Label, SegmentIds: segments.listIDs(), Circle: targetInput.Circle, Geometries: []string{},
			})
		default:
			targets = append(targets, buildTarget(network, targetInput.Label, segments))
		}
		for _, id := range targetInput.SegmentIds {
			isCovered[id] = true
		}
	}

	segments, err := parseSegmentIDs(network, getValue(input.SegmentIds, nil))
	segments = slices.DeleteFunc(segments, func(segment *roadgraph.Segment) bool { return isCovered[segment.ID] })
	return append(targets, buildRoadTargets(network, segments)...), err
}
