package mapmatch_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/roadenv"
)

var at = roadgraphtest.At

// recordLine returns fixes with 4 m of noise along a line, whether or not a road is there.
func recordLine(corners ...geo.Point) []mapmatch.Fix {
	path := roadgraph.Path{Geometry: corners, Spans: []roadgraph.Span{{LengthMi: geo.LengthMi(corners)}}}
	return roadenv.SimulateDrive(path, 4, rand.New(rand.NewPCG(1, 1)))
}

// renumberTimes sets the fixes one second apart.
func renumberTimes(fixes []mapmatch.Fix) []mapmatch.Fix {
	for index := range fixes {
		fixes[index].RecordedAt = fixes[0].RecordedAt.Add(time.Duration(index) * time.Second)
	}
	return fixes
}

func match(t *testing.T, network *roadgraph.Network, fixes []mapmatch.Fix) roadgraph.Path {
	t.Helper()
	path, err := mapmatch.Match(network, fixes)
	require.NoError(t, err)
	roadenv.RequireAlignable(t, network, path)
	return path
}

func TestRecordingIsSavedAsDriven(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	for name, corners := range map[string][]geo.Point{
		"straight":                 {at(0.1, 0), at(2.1, 0)},
		"detour on a back road":    {at(0.5, 0), at(1, 0), at(1, 1), at(3, 1), at(3, 0), at(3.5, 0)},
		"loop":                     {at(0.5, 0), at(2, 0), at(2, 1), at(1, 1), at(1, 0), at(2.5, 0)},
		"U-turn between junctions": {at(0.1, 0), at(1.5, 0), at(0.2, 0)},
	} {
		t.Run(name, func(t *testing.T) {
			expected := roadgraphtest.TracePath(t, network, corners...)

			actual := match(t, network, recordLine(corners...))

			assert.Equal(t, expected.SegmentIDs(), actual.SegmentIDs())
			assert.InDelta(t, expected.LengthMi(), actual.LengthMi(), 0.03)
		})
	}
}

func TestBadFixesAddNoDistance(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	const middle = 100
	park := func(fixes []mapmatch.Fix, index int, accuracyM float64) []mapmatch.Fix {
		random := rand.New(rand.NewPCG(2, 2))
		parked := slices.Repeat(fixes[index:index+1], 300)
		for second := range parked {
			const noiseMi = 15 / geo.MetersPerMile
			parked[second].Point = parked[second].Translate(random.NormFloat64()*noiseMi, random.NormFloat64()*noiseMi)
			parked[second].AccuracyM = accuracyM
		}
		return renumberTimes(slices.Insert(fixes, index, parked...))
	}
	for name, corrupt := range map[string]func([]mapmatch.Fix) []mapmatch.Fix{
		"first fix hours old and miles away": func(fixes []mapmatch.Fix) []mapmatch.Fix {
			fixes[0].Point, fixes[0].RecordedAt = at(5, 4), fixes[0].RecordedAt.Add(-3*time.Hour)
			return fixes
		},
		"first fix miles away": func(fixes []mapmatch.Fix) []mapmatch.Fix {
			fixes[0].Point = at(5, 4)
			return fixes
		},
		"old fix delivered again": func(fixes []mapmatch.Fix) []mapmatch.Fix {
			return slices.Insert(fixes, middle, fixes[10])
		},
		"impossible jump": func(fixes []mapmatch.Fix) []mapmatch.Fix {
			for index := middle; index < middle+5; index++ {
				fixes[index].Point = at(1, 2)
			}
			return fixes
		},
		"accuracy worse than 50 m": func(fixes []mapmatch.Fix) []mapmatch.Fix {
			for index := middle; index < middle+40; index++ {
				fixes[index].Point, fixes[index].AccuracyM = fixes[index].Translate(0, 0.1), mapmatch.MaxAccuracyM+1
			}
			return fixes
		},
		"a minute without fixes":           func(fixes []mapmatch.Fix) []mapmatch.Fix { return slices.Delete(fixes, middle, middle+60) },
		"parked at the start":              func(fixes []mapmatch.Fix) []mapmatch.Fix { return park(fixes, 0, 15) },
		"parked at a junction":             func(fixes []mapmatch.Fix) []mapmatch.Fix { return park(fixes, 130, 15) },
		"parked, with optimistic accuracy": func(fixes []mapmatch.Fix) []mapmatch.Fix { return park(fixes, middle, 5) },
	} {
		t.Run(name, func(t *testing.T) {
			path := match(t, network, corrupt(recordLine(at(0.1, 0), at(2.1, 0))))

			assert.InDelta(t, 2, path.LengthMi(), 0.03)
			assert.Zero(t, path.OffNetworkMi())
		})
	}
}

func TestDriftTowardAFrontageRoadStaysOnTheFreeway(t *testing.T) {
	const driftMi = 20 / geo.MetersPerMile
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": "motorway", "ref": "AZ 101"}, at(0, 0), at(0.5, 0), at(2.5, 0), at(3, 0))
	builder.AddWay(map[string]string{"highway": "motorway_link"}, at(0.5, 0), at(0.7, 1.2*driftMi))
	builder.AddWay(map[string]string{"highway": "secondary", "oneway": "yes"}, at(0.7, 1.2*driftMi), at(2.3, 1.2*driftMi))
	builder.AddWay(map[string]string{"highway": "motorway_link"}, at(2.3, 1.2*driftMi), at(2.5, 0))
	network := builder.Build(t)
	fixes := roadenv.SimulateDrive(roadgraphtest.TracePath(t, network, at(0, 0), at(3, 0)), 4, rand.New(rand.NewPCG(1, 1)))
	for index := 80; index < 88; index++ {
		fixes[index].Point = fixes[index].Translate(0, driftMi)
	}

	sections := match(t, network, fixes).SplitSections()

	require.Len(t, sections, 1)
	assert.Equal(t, api.RoadClassFreeway, sections[0].Road.Class)
}

func TestSectionOffTheNetworkKeepsItsGeometry(t *testing.T) {
	corners := []geo.Point{at(0, 0), at(0.5, 0), at(0.5, 0.5), at(0.7, 0.5), at(0.7, 1), at(1.5, 1)}

	path := match(t, roadgraphtest.NewGrid(t), recordLine(corners...))

	assert.InDelta(t, 2.5, path.LengthMi(), 0.05)
	assert.InDelta(t, 1.2, path.OffNetworkMi(), 0.05)
	assert.Less(t, geo.Project(path.Geometry, at(0.6, 0.5)).DistanceMi, 0.01)
}

func TestRecordingOnNoKnownRoadIsKept(t *testing.T) {
	path := match(t, roadgraphtest.NewGrid(t), recordLine(at(0.2, 0.5), at(0.8, 0.5)))

	assert.Empty(t, path.SegmentIDs())
	assert.InDelta(t, 0.6, path.OffNetworkMi(), 0.02)
}

func TestUnusableRecordingsAreRefused(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	reversed := recordLine(at(0, 0), at(1, 0))
	slices.Reverse(reversed)
	var sparse []mapmatch.Fix
	for chunk := range slices.Chunk(recordLine(at(0, 0), at(1, 0)), 18) {
		sparse = append(sparse, chunk[0])
	}
	require.Len(t, sparse, mapmatch.MinFixCount-1)

	for name, test := range map[string]struct {
		fixes    []mapmatch.Fix
		expected error
	}{
		"no fixes":         {nil, mapmatch.ErrTooShort},
		"nine fixes":       {sparse, mapmatch.ErrTooShort},
		"under 0.3 miles":  {recordLine(at(0, 0), at(0.28, 0)), mapmatch.ErrTooShort},
		"too many fixes":   {make([]mapmatch.Fix, mapmatch.MaxFixCount+1), mapmatch.ErrTooLong},
		"reversed times":   {reversed, mapmatch.ErrUnordered},
		"outside coverage": {recordLine(at(40, 40), at(41, 40)), roadgraph.ErrOutsideCoverage},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := mapmatch.Match(network, test.fixes)
			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestRematchKeepsTheGeometryOfARoadThatIsGone(t *testing.T) {
	saved := roadgraphtest.TracePath(t, roadgraphtest.NewGrid(t), at(0, 0), at(2, 0), at(2, 3))
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": "primary"}, at(-1, 0.004), at(3, 0.004))

	path := mapmatch.Rematch(builder.Build(t), saved.Geometry)

	assert.InDelta(t, 5, path.LengthMi(), 0.03)
	assert.InDelta(t, 3, path.OffNetworkMi(), 0.03)
}

func TestRematchDoesNotWeaveThroughSideStreetsWhereARoadIsGone(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": "residential"},
		at(0, 0), at(0.5, 0), at(0.52, 0.05), at(0.56, -0.05), at(0.6, 0.05), at(0.62, 0), at(1, 0))

	path := mapmatch.Rematch(builder.Build(t), []geo.Point{at(0, 0), at(1, 0)})

	assert.InDelta(t, 1, path.LengthMi(), 0.05)
}

func TestRematchKeepsAShortGeometryThatOnlyCrossesARoad(t *testing.T) {
	network := roadgraphtest.NewGrid(t)

	path := mapmatch.Rematch(network, []geo.Point{at(0.3, -0.011), at(0.3, 0.011)})

	assert.InDelta(t, 0.022, path.LengthMi(), 0.002)
	roadenv.RequireAlignable(t, network, path)
}

func TestRematchBoundsItsWorkForAnAbsurdGeometry(t *testing.T) {
	geometry := slices.Repeat([]geo.Point{{Lat: -60, Lng: -170}, {Lat: 60, Lng: 0}}, 100)

	path := mapmatch.Rematch(roadgraphtest.NewGrid(t), geometry)

	assert.Less(t, len(path.Geometry), 2*mapmatch.MaxFixCount)
}
