// Package mapmatch finds the roads that a GPS trace followed, with the hidden
// Markov model of Newson and Krumm (2009) plus a state for being off the network.
package mapmatch

import (
	"math"
	"slices"
	"time"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// Limits of a recording.
const (
	MinFixCount  = 10
	MaxFixCount  = 14_400
	MinLengthMi  = 0.3
	MaxLengthMi  = 300
	MaxAccuracyM = 50
)

// rematchSpacingMi is the greatest distance between the points that Rematch takes from a geometry.
const rematchSpacingMi = 60 * meter

const meter = 1 / geo.MetersPerMile

// Errors of Match, besides roadgraph.ErrOutsideCoverage.
var (
	ErrTooShort  = apperror.Unprocessable("recording_too_short", "Recording too short")
	ErrTooLong   = apperror.Unprocessable("recording_too_long", "Recording too long. A route can be up to 4 hours and 300 miles.")
	ErrUnordered = apperror.Unprocessable("recording_unordered", "This recording's times are out of order. Check your phone's clock and record it again.")
)

// Fix is one GPS reading.
type Fix struct {
	geo.Point
	AccuracyM  float64
	RecordedAt time.Time
}

// Match returns the path that fixes followed, as driven: it keeps detours, loops
// and U-turns, and ignores turn restrictions and access tags.
func Match(network *roadgraph.Network, fixes []Fix) (roadgraph.Path, error) {
	if len(fixes) > MaxFixCount {
		return roadgraph.Path{}, ErrTooLong
	}
	fixes, err := filterFixes(fixes)
	if err != nil {
		return roadgraph.Path{}, err
	}
	if len(fixes) < MinFixCount {
		return roadgraph.Path{}, ErrTooShort
	}
	if !slices.ContainsFunc(fixes, func(fix Fix) bool { return network.Covers(fix.Point) }) {
		return roadgraph.Path{}, roadgraph.ErrOutsideCoverage
	}
	observations := clusterFixes(fixes)
	if measureLengthMi(observations) > MaxLengthMi {
		return roadgraph.Path{}, ErrTooLong
	}
	path := matchObservations(network, observations)
	if path.LengthMi() < MinLengthMi {
		return roadgraph.Path{}, ErrTooShort
	}
	return path, nil
}

// Rematch moves a saved geometry onto network. Any part that matches no road keeps its geometry.
func Rematch(network *roadgraph.Network, geometry []geo.Point) roadgraph.Path {
	if len(geometry) < 2 {
		return roadgraph.Path{}
	}
	// The spacing grows for a geometry of absurd length, which bounds the work.
	spacingMi := max(rematchSpacingMi, geo.LengthMi(geometry)/MaxFixCount)
	observations := []observation{{point: geometry[0], isExact: true}}
	for index, end := range geometry[1:] {
		start := geometry[index]
		stepCount := math.Ceil(geo.DistanceMi(start, end) / spacingMi)
		for step := 1.0; step < stepCount; step++ {
			observations = append(observations, observation{point: geo.Interpolate(start, end, step/stepCount), isExact: true})
		}
		observations = append(observations, observation{point: end, isExact: true})
	}
	if path := matchObservations(network, observations); len(path.Spans) > 0 {
		return path
	}
	// Every point of a short geometry can match the same position on a road that crosses it.
	return buildOffNetworkPath(geometry)
}

func buildOffNetworkPath(geometry []geo.Point) roadgraph.Path {
	var builder roadgraph.PathBuilder
	for _, point := range geometry {
		builder.AddPoint(point)
	}
	return builder.Build()
}

func measureLengthMi(observations []observation) float64 {
	lengthMi := 0.0
	for index := 1; index < len(observations); index++ {
		lengthMi += geo.DistanceMi(observations[index-1].point, observations[index].point)
	}
	return lengthMi
}
