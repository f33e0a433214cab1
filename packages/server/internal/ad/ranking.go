package ad

import (
	"cmp"
	"slices"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/roadgraph"
)

// rank orders a user's segments. Lower is better, and tier comes before score.
type rank struct {
	tier  int
	score float64
}

// The tiers of a drive, where the score is the distance to the target.
const (
	tierPreferredDistance = iota
	// tierNear precedes tierFar because a far target gets another chance.
	tierNear
	tierFar
)

func compareRanks(a, b rank) int {
	return cmp.Or(cmp.Compare(a.tier, b.tier), cmp.Compare(a.score, b.score))
}

// rankedSegments is equally ranked segments of one of the user's routes.
type rankedSegments struct {
	segmentIDs []string
	rank       rank
	routeName  string
	basis      api.AdReasonBasis
	// offsetMi is the position along the route, or nil for a whole route.
	offsetMi *float64
}

// candidate is an ad with the best-ranked segment that it targets.
type candidate struct {
	ad        *Ad
	match     *rankedSegments
	segmentID string
	// userCount is the user's impressions and reservations of the ad today.
	userCount int
}

func compareCandidates(a, b candidate) int {
	return cmp.Or(compareRanks(a.match.rank, b.match.rank), cmp.Compare(a.userCount, b.userCount))
}

// rankAhead ranks the spans of path that start at or after progressMi.
func rankAhead(routeName string, path roadgraph.Path, progressMi float64) []rankedSegments {
	var result []rankedSegments
	for _, span := range path.Spans {
		distanceMi := span.OffsetMi - progressMi
		if span.Segment == nil || distanceMi < 0 {
			continue
		}
		tier := tierPreferredDistance
		if distanceMi < preferredMinDistanceMi {
			tier = tierNear
		} else if distanceMi > preferredMaxDistanceMi {
			tier = tierFar
		}
		result = append(result, rankSpan(routeName, span, api.AdReasonBasisAhead, rank{tier, distanceMi}))
	}
	return result
}

// rankRoute gives every span of path the same rank.
func rankRoute(routeName string, path roadgraph.Path) []rankedSegments {
	var result []rankedSegments
	for _, span := range path.Spans {
		if span.Segment != nil {
			result = append(result, rankSpan(routeName, span, api.AdReasonBasisSavedRoute, rank{}))
		}
	}
	return result
}

func rankSpan(routeName string, span roadgraph.Span, basis api.AdReasonBasis, spanRank rank) rankedSegments {
	return rankedSegments{
		segmentIDs: []string{span.Segment.ID}, rank: spanRank, routeName: routeName, basis: basis, offsetMi: &span.OffsetMi,
	}
}

// rankByHabit ranks a route by its trips at this time of day, then by all its trips.
func rankByHabit(routeName string, segmentIDs []string, tripStarts []time.Time, now time.Time) rankedSegments {
	habitCount := 0
	for _, startedAt := range tripStarts {
		if isSameTimeOfDay(startedAt, now) {
			habitCount++
		}
	}
	basis := api.AdReasonBasisSavedRoute
	if habitCount > 0 {
		basis = api.AdReasonBasisUsualRoute
	}
	return rankedSegments{
		segmentIDs: segmentIDs, routeName: routeName, basis: basis,
		rank: rank{tier: -habitCount, score: -float64(len(tripStarts))},
	}
}

func isSameTimeOfDay(a, b time.Time) bool {
	difference := (time.Duration(phoenixtime.MinuteOfDay(a)-phoenixtime.MinuteOfDay(b)) * time.Minute).Abs()
	return min(difference, 24*time.Hour-difference) <= habitWindow
}

// findCandidates returns each running ad that targets one of matches, which it sorts.
func (c *catalog) findCandidates(matches []rankedSegments, now time.Time) []candidate {
	slices.SortStableFunc(matches, func(a, b rankedSegments) int { return compareRanks(a.rank, b.rank) })
	var candidates []candidate
	isSeen, localNow := make([]bool, len(c.ads)), toLocalTime(now)
	for matchIndex := range matches {
		for _, segmentID := range matches[matchIndex].segmentIDs {
			for _, adIndex := range c.adIndexes[segmentID] {
				if isSeen[adIndex] {
					continue
				}
				isSeen[adIndex] = true
				if item := &c.ads[adIndex]; item.isRunning(localNow) && !c.isExhausted(item, localNow.date) {
					candidates = append(candidates, candidate{ad: item, match: &matches[matchIndex], segmentID: segmentID})
				}
			}
		}
	}
	return candidates
}
