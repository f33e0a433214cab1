package probe

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

func TestMovementMustBePlausible(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	trace := func(fromMi, toMi, northMi float64) (segments []*roadgraph.Segment) {
		for _, span := range roadgraphtest.TracePath(t, network, roadgraphtest.At(fromMi, northMi), roadgraphtest.At(toMi, northMi)).Spans {
			segments = append(segments, span.Segment)
		}
		return segments
	}
	traceFreeway := func(fromMi, toMi float64) []*roadgraph.Segment {
		return trace(fromMi, toMi, roadgraphtest.EastboundNorthMi)
	}
	first, last := traceFreeway(0.3, 0.4)[0], traceFreeway(5.5, 5.6)[0]
	cases := []struct {
		name     string
		segments []*roadgraph.Segment
		mph      float64
		age      time.Duration
		expected string
	}{
		{"30 seconds at 85 mph", traceFreeway(0.4, 1.3), 85, 30 * time.Second, ""},
		{"a queue that stays on one segment", traceFreeway(0.3, 0.4), 0.5, 3 * time.Minute, ""},
		{"a probe after lost ones", traceFreeway(5, 5.6), 70, 4 * time.Minute, ""},
		{"a probe 19 seconds after the last", traceFreeway(0.3, 0.4), 60, 19 * time.Second, "probe_too_frequent"},
		{"90 mph on a residential street", trace(0, 0.3, 1), 90, 5 * time.Minute, "implausible_speed"},
		{"2 miles at 4 mph", traceFreeway(0.3, 2.7), 4, 30 * time.Second, "implausible_distance"},
		{"segments 5 miles apart", []*roadgraph.Segment{first, last}, 70, 5 * time.Minute, "implausible_distance"},
		{"a jump of 5 miles in 30 seconds", []*roadgraph.Segment{last}, 70, 30 * time.Second, "implausible_distance"},
	}
	for _, testCase := range cases {
		err := checkMovement(testCase.segments, testCase.mph, previousProbe{age: testCase.age, segment: first})

		assert.Equal(t, testCase.expected, apperror.GetCode(err), testCase.name)
	}
}
