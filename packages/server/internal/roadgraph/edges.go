package roadgraph

import (
	"slices"

	"covey.app/server/internal/geo"
)

// edge is the part of a drivable way between two junction nodes.
type edge struct {
	wayID                int64
	attributes           *wayAttributes
	fromNodeID, toNodeID int64
	// line is at polyline precision, without repeated points. It has one point when the nodes coincide.
	line []geo.Point
}

// splitWays cuts the drivable ways at each node that they share, and at each that is missing or out of bounds.
func splitWays(source Source) []edge {
	attributes := make([]*wayAttributes, len(source.Ways))
	useCounts := make(map[int64]int32, len(source.Nodes))
	for index, way := range source.Ways {
		if parsed, isDrivable := parseTags(way.Tags); isDrivable {
			attributes[index] = &parsed
			for _, nodeID := range way.NodeIDs {
				useCounts[nodeID]++
			}
		}
	}

	var edges []edge
	for index, way := range source.Ways {
		if attributes[index] == nil {
			continue
		}
		var nodeIDs []int64
		var line []geo.Point
		finishEdge := func() {
			if len(nodeIDs) > 1 {
				edges = append(edges, edge{way.ID, attributes[index], nodeIDs[0], nodeIDs[len(nodeIDs)-1], slices.Compact(line)})
			}
			nodeIDs, line = nodeIDs[:0], nil
		}
		for _, nodeID := range way.NodeIDs {
			point, isFound := source.Nodes[nodeID]
			if point = point.Round(); !isFound || !source.Bounds.Contains(point) {
				finishEdge()
				continue
			}
			nodeIDs, line = append(nodeIDs, nodeID), append(line, point)
			if useCounts[nodeID] > 1 {
				finishEdge()
				nodeIDs, line = append(nodeIDs, nodeID), append(line, point)
			}
		}
		finishEdge()
	}
	return edges
}

// nodeMerges is a union-find structure over the nodes that an edge of no length joins.
type nodeMerges map[int64]int64

func mergeCoincidentNodes(edges []edge) nodeMerges {
	merges := nodeMerges{}
	for _, edge := range edges {
		if len(edge.line) > 1 {
			continue
		}
		if from, to := merges.findRoot(edge.fromNodeID), merges.findRoot(edge.toNodeID); from != to {
			merges[to] = from
		}
	}
	return merges
}

func (m nodeMerges) findRoot(nodeID int64) int64 {
	for {
		parentID, isMerged := m[nodeID]
		if !isMerged {
			return nodeID
		}
		nodeID = parentID
	}
}
