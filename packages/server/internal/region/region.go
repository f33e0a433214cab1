// Package region divides the map into the named grid cells of the `incidents:{region}` channels.
package region

import (
	"fmt"
	"math"
	"regexp"
	"slices"

	"covey.app/server/internal/geo"
)

const (
	// cellSizeDeg gives cells of about 17 by 14 miles in Phoenix.
	cellSizeDeg = 0.25
	// pathMarginMi reaches an incident on the other carriageway, across a cell's edge.
	pathMarginMi = 0.25
)

var namePattern = regexp.MustCompile(`^r-?\d{1,3}c-?\d{1,3}$`)

// IsValidName reports whether name has the form of a region's name, such as "r133c-448".
func IsValidName(name string) bool { return namePattern.MatchString(name) }

// GetName returns the region that contains point.
func GetName(point geo.Point) string {
	return formatName(getCellIndex(point.Lat), getCellIndex(point.Lng))
}

// ListForBounds returns the regions that meet bounds, and the area that they cover.
func ListForBounds(bounds geo.Bounds) ([]string, geo.Bounds) {
	cells := newCellRange(bounds)
	return cells.listNames(), geo.Bounds{
		South: float64(cells.south) * cellSizeDeg, North: float64(cells.north+1) * cellSizeDeg,
		West: float64(cells.west) * cellSizeDeg, East: float64(cells.east+1) * cellSizeDeg,
	}
}

// ListForPath returns the sorted regions that a line passes through or very near.
func ListForPath(line []geo.Point) []string {
	names := []string{}
	if len(line) == 0 {
		return names
	}
	margin := geo.NewBounds(line[0]).Pad(pathMarginMi).East - line[0].Lng
	var previous cellRange
	for index, point := range line {
		edge := geo.NewBounds(line[max(0, index-1)], point)
		cells := newCellRange(geo.Bounds{
			South: edge.South - margin, North: edge.North + margin, West: edge.West - margin, East: edge.East + margin,
		})
		if index == 0 || cells != previous {
			names = append(names, cells.listNames()...)
		}
		previous = cells
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// cellRange is a rectangle of cells by inclusive row and column indexes.
type cellRange struct{ south, north, west, east int }

func newCellRange(bounds geo.Bounds) cellRange {
	return cellRange{
		south: getCellIndex(bounds.South), north: getCellIndex(bounds.North),
		west: getCellIndex(bounds.West), east: getCellIndex(bounds.East),
	}
}

func (r cellRange) listNames() []string {
	var names []string
	for row := r.south; row <= r.north; row++ {
		for column := r.west; column <= r.east; column++ {
			names = append(names, formatName(row, column))
		}
	}
	return names
}

func getCellIndex(degrees float64) int { return int(math.Floor(degrees / cellSizeDeg)) }

func formatName(row, column int) string { return fmt.Sprintf("r%dc%d", row, column) }
