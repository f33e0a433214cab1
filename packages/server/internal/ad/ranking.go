package ad

import (
	"cmp"
	"iter"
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

// listSpansAfter returns the spans that follow segmentID. There are none for a probe that is off
// the route, or whose segments were discarded near the route's ends.
func listSpansAfter(spans []roadgraph.Span, segmentID string) []roadgraph.Span {
	for index, span := range slices.Backward(spans) {
		if span.Segment != nil && span.Segment.ID == segmentID {
			return spans[index+1:]
		}
	}
	return nil
}

// skipReachableSpans drops the leading spans that a car at free-flow speed enters within duration.
func skipReachableSpans(spans []roadgraph.Span, duration time.Duration) []roadgraph.Span {
	for hours := duration.Hours(); hours > 0 && len(spans) > 0; spans = spans[1:] {
		hours -= spans[0].LengthMi / spans[0].FreeFlowMph()
	}
	return spans
}

// rankAhead ranks spans by their distance from the first.
func rankAhead(routeName string, spans []roadgraph.Span) []rankedSegments {
	result := make([]rankedSegments, 0, len(spans))
	for _, span := range spans {
		if span.Segment == nil {
			continue
		}
		distanceMi := span.OffsetMi - spans[0].OffsetMi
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
	result := make([]rankedSegments, 0, len(path.Spans))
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

// findCandidates yields each running ad that targets one of matches, best rank first. It sorts matches.
// Thousands of ads can qualify, so they are not collected.
func (c *catalog) findCandidates(matches []rankedSegments, now time.Time) iter.Seq[candidate] {
	slices.SortStableFunc(matches, func(a, b rankedSegments) int { return compareRanks(a.rank, b.rank) })
	localNow := toLocalTime(now)
	return func(yield func(candidate) bool) {
		isSeen := make([]bool, len(c.ads))
		for matchIndex := range matches {
			for _, segmentID := range matches[matchIndex].segmentIDs {
				for _, adIndex := range c.adIndexes[segmentID] {
					if isSeen[adIndex] {
						continue
					}
					isSeen[adIndex] = true
					item := &c.ads[adIndex]
					if !item.isRunning(localNow) || c.isExhausted(item, localNow.date) {
						continue
					}
					if !yield(candidate{ad: item, match: &matches[matchIndex], segmentID: segmentID}) {
						return
					}
				}
			}
		}
	}
}

func isEmpty(candidates iter.Seq[candidate]) bool {
	for range candidates {
		return false
	}
	return true
}
