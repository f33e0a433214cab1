package roadsearch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/roadsearch"
	"covey.app/server/test/roadenv"
)

var at = roadgraphtest.At

func newIndex(t testing.TB) *roadsearch.Index {
	builder := roadgraphtest.NewGridBuilder()
	for index, name := range []string{"North 7th Avenue", "East O’Neil Drive", "West Cañón Way", "Saint Johns Road", "Thomasville Court", "Hill and Dale Lane"} {
		builder.AddWay(map[string]string{"highway": "residential", "name": name}, at(float64(index), 0), at(float64(index), -0.3))
	}
	return roadsearch.NewIndex(builder.Build(t))
}

func TestSearchUnderstandsWhatPeopleType(t *testing.T) {
	index := newIndex(t)
	for expected, queries := range map[string][]string{
		"Baseline Rd":             {"baseline", "  BASELINE  ROAD ", "E. Baseline Rd.", "basel", "baseline roa", "1234 e baseline rd", "Baseline Rd, Tempe", "baseline &"},
		"N 7th St":                {"7th st", "north seventh street", "7 st", "N 7th"},
		"N 7th Ave":               {"7th av", "7th Avenue"},
		"Thomas Rd":               {"thomas", "tho"},
		"O’Neil Dr":               {"o'neil", "oneil"},
		"Cañón Way":               {"canon"},
		"Saint Johns Rd":          {"st johns"},
		"Hill and Dale Ln":        {"hill and dale"},
		"I-10":                    {"i-10", "I10", "interstate 10", "the 10 freeway"},
		"Baseline Rd & N 3rd St":  {"Baseline Rd & 3rd", "baseline and third street", "baseline/3rd", "baseline at 3rd st", "baseline 3rd", "Baseline & 3rd, Tempe"},
		"N 2nd St & Van Buren St": {"2nd st van buren", "2nd @ van b"},
		"I-10 & N 2nd St":         {"i10 and 2nd st", "2nd st & I-10"},
	} {
		for _, query := range queries {
			results := index.Search(query, nil)
			if assert.NotEmpty(t, results, query) {
				assert.Equal(t, expected, results[0].Label, query)
			}
		}
	}
}

func TestSearchFindsNothingForOtherText(t *testing.T) {
	index := newIndex(t)
	for _, query := range []string{"", " & ", "road", "zzz", "S 7th St", "%' OR 1=1"} {
		results := index.Search(query, nil)
		assert.NotNil(t, results, query)
		assert.Empty(t, results, query)
	}
}

func TestIntersectionIsListedOnceAtItsJunction(t *testing.T) {
	results := newIndex(t).Search("McDowell & 4th St", nil)

	require.Len(t, results, 1)
	assert.Less(t, geo.DistanceMi(at(3, 3), geo.Point{Lat: results[0].Lat, Lng: results[0].Lng}), 0.001)
}

func TestStreetIsLocatedNearTheUser(t *testing.T) {
	results := newIndex(t).Search("McDowell", new(at(6, 4)))

	require.Len(t, results, 1)
	assert.Equal(t, "Near N 7th St", *results[0].Detail)
}

func TestPointIsLabeledByItsStreets(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	for expected, point := range map[string]geo.Point{
		"Baseline Rd & N 2nd St":    at(1.02, 0),
		"Baseline Rd near N 2nd St": at(1.2, -0.1),
	} {
		actual, err := roadsearch.LabelPoint(network, point)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
	_, err := roadsearch.LabelPoint(network, at(50, 0))
	assert.ErrorIs(t, err, roadgraph.ErrOutsideCoverage)
}

func TestFindSegmentsAppliesTheSearchRulesToNames(t *testing.T) {
	index := newIndex(t)
	for query, expected := range map[string]string{"E. Baseline Road": "Baseline Rd", "7th St": "N 7th St"} {
		segments := index.FindSegments(query)
		require.NotEmpty(t, segments, query)
		for _, segment := range segments {
			assert.Equal(t, expected, segment.Road.Name)
		}
	}
}

func FuzzSearch(f *testing.F) {
	index := newIndex(f)
	for _, query := range []string{"Ray Rd & Dobson", "\xff&\x00", "١٢ and ½", "n n n n n", "1st,,@/"} {
		f.Add(query)
	}
	f.Fuzz(func(t *testing.T, query string) {
		require.LessOrEqual(t, len(index.Search(query, nil)), roadsearch.MaxResultCount)
	})
}

func BenchmarkSearch(b *testing.B) {
	index := roadsearch.NewIndex(roadenv.GetNetwork(b))
	for _, query := range []string{"c", "camelback", "Ray Rd & Dobson", "7th st indian school", "101 and shea"} {
		b.Run(query, func(b *testing.B) {
			for b.Loop() {
				index.Search(query, nil)
			}
		})
	}
}
