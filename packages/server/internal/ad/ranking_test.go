package ad

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

func buildRunningAd(title string, segmentIDs ...string) Ad {
	return Ad{ID: uuid.New(), Title: title, SegmentIDs: segmentIDs, Schedule: buildSchedule(0, 0)}
}

func listRankedTitles(ads []Ad, matches []rankedSegments) []string {
	var titles []string
	for item := range newCatalog(1, ads).findCandidates(matches, getJanuaryTime(12, 7, 0)) {
		titles = append(titles, item.ad.Title)
	}
	return titles
}

func TestDriveRanksOneToFiveMilesAheadFirstAndDropsPassedTargets(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	path := roadgraphtest.TracePath(t, network, roadgraphtest.At(0, 0), roadgraphtest.At(6, 0), roadgraphtest.At(6, 4))
	getIDAt := func(offsetMi float64) string {
		for _, span := range slices.Backward(path.Spans) {
			if span.OffsetMi <= offsetMi {
				return span.Segment.ID
			}
		}
		return ""
	}
	ads := []Ad{
		buildRunningAd("passed", getIDAt(0.2)),
		buildRunningAd("under a mile", getIDAt(1.7)),
		buildRunningAd("seven miles", getIDAt(8.2)),
		buildRunningAd("four miles", getIDAt(5.2)),
		buildRunningAd("two miles, and passed", getIDAt(0.2), getIDAt(3.2)),
	}

	actual := listRankedTitles(ads, rankAhead("Commute", listSpansAfter(path.Spans, getIDAt(0.7))))

	require.Equal(t, []string{"two miles, and passed", "four miles", "under a mile", "seven miles"}, actual)
}

func TestHabitRanksTheRouteDrivenAtThisTimeOfDayFirst(t *testing.T) {
	now, morning, evening := getJanuaryTime(12, 7, 0), getJanuaryTime(11, 8, 30), getJanuaryTime(11, 17, 0)
	ads := []Ad{buildRunningAd("never", "a"), buildRunningAd("evenings", "b"), buildRunningAd("mornings", "c")}

	actual := listRankedTitles(ads, []rankedSegments{
		rankByHabit("Gym", []string{"a"}, nil, now),
		rankByHabit("Home", []string{"b"}, []time.Time{evening, evening, evening}, now),
		rankByHabit("Work", []string{"c"}, []time.Time{morning}, now),
	})

	require.Equal(t, []string{"mornings", "evenings", "never"}, actual)
}

func TestTimeOfDayWrapsAroundMidnight(t *testing.T) {
	require.True(t, isSameTimeOfDay(getJanuaryTime(11, 23, 30), getJanuaryTime(14, 0, 45)))
	require.False(t, isSameTimeOfDay(getJanuaryTime(11, 23, 30), getJanuaryTime(14, 1, 1)))
}

func TestRotationTakesTurnsAmongEqualAds(t *testing.T) {
	ads := []Ad{buildRunningAd("first"), buildRunningAd("second"), buildRunningAd("third"), buildRunningAd("worse")}
	best, worse := &rankedSegments{}, &rankedSegments{rank: rank{tier: 1}}
	candidates := []candidate{{ad: &ads[0], match: best}, {ad: &ads[1], match: best}, {ad: &ads[2], match: best}, {ad: &ads[3], match: worse}}

	adRotation := newRotation()
	var actual []string
	for range 6 {
		chosen, _ := adRotation.chooseCandidate(slices.Values(candidates), api.AdKindBanner)
		actual = append(actual, chosen.ad.Title)
	}

	require.Equal(t, []string{"first", "second", "third", "first", "second", "third"}, actual)
}
