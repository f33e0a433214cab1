package roadgraph

import (
	"slices"

	"covey.app/server/internal/geo"
)

// cellSizeDeg is about 110 m, near the radius of the most frequent queries.
const cellSizeDeg = 0.001

// spatialGrid is a uniform grid that lists the segments near each cell.
// A two-way road is listed once, by its direction with the lower index.
type spatialGrid struct {
	bounds                geo.Bounds
	columnCount, rowCount int
	cells                 buckets
}

func newSpatialGrid(bounds geo.Bounds, segments []Segment, isIncluded func(*Segment) bool) *spatialGrid {
	grid := &spatialGrid{
		bounds:      bounds,
		columnCount: int((bounds.East-bounds.West)/cellSizeDeg) + 1,
		rowCount:    int((bounds.North-bounds.South)/cellSizeDeg) + 1,
	}
	grid.cells = newBuckets(grid.columnCount*grid.rowCount, func(add func(int, SegmentIndex)) {
		for index := range segments {
			segment := &segments[index]
			if !isReverseDirection(segment) && isIncluded(segment) {
				grid.visitCells(geo.NewBounds(segment.Geometry...), func(cell int) { add(cell, segment.Index) })
			}
		}
	})
	return grid
}

// isReverseDirection reports whether segment is the second direction of a two-way road.
func isReverseDirection(segment *Segment) bool {
	return segment.Reverse != NoSegment && segment.Reverse < segment.Index
}

func (g *spatialGrid) visitCells(bounds geo.Bounds, visit func(cell int)) {
	if !bounds.Intersects(g.bounds) {
		return
	}
	bounds = bounds.Clip(g.bounds)
	firstColumn, lastColumn := int((bounds.West-g.bounds.West)/cellSizeDeg), int((bounds.East-g.bounds.West)/cellSizeDeg)
	firstRow, lastRow := int((bounds.South-g.bounds.South)/cellSizeDeg), int((bounds.North-g.bounds.South)/cellSizeDeg)
	for row := firstRow; row <= lastRow; row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			visit(row*g.columnCount + column)
		}
	}
}

// findSegments returns, once each, the segments listed in the cells that bounds touches.
func (g *spatialGrid) findSegments(bounds geo.Bounds) []SegmentIndex {
	indexes := make([]SegmentIndex, 0, 32)
	g.visitCells(bounds, func(cell int) { indexes = append(indexes, g.cells.get(cell)...) })
	slices.Sort(indexes)
	return slices.Compact(indexes)
}
