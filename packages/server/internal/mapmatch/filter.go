package mapmatch

import (
	"slices"
	"time"

	"covey.app/server/internal/geo"
)

const (
	maxPlausibleMph = 130
	// maxLateShare is the share of fixes that may be older than their predecessor before the trace counts as unordered.
	maxLateShare = 0.1
	// A first fix this much older than the second is a cached position.
	staleGap = 2 * time.Minute
	// maxStaleCount is how many cached positions a trace can start with.
	maxStaleCount = 3
)

// filterFixes drops inaccurate fixes, stale fixes and impossible jumps.
func filterFixes(fixes []Fix) ([]Fix, error) {
	var ordered []Fix
	lateCount := 0
	for _, fix := range fixes {
		switch {
		case fix.AccuracyM < 0 || fix.AccuracyM > MaxAccuracyM:
		case len(ordered) == 0 || fix.RecordedAt.After(ordered[len(ordered)-1].RecordedAt):
			ordered = append(ordered, fix)
		case fix.RecordedAt.Before(ordered[len(ordered)-1].RecordedAt):
			lateCount++
		}
	}
	if float64(lateCount) > maxLateShare*float64(len(fixes)) {
		return nil, ErrUnordered
	}
	return dropJumps(dropStaleStart(ordered)), nil
}

func dropStaleStart(fixes []Fix) []Fix {
	for index := min(maxStaleCount, len(fixes)-1); index > 0; index-- {
		if fixes[index].RecordedAt.Sub(fixes[index-1].RecordedAt) > staleGap {
			return fixes[index:]
		}
	}
	return fixes
}

// dropJumps trusts the longest run of plausible fixes and extends it in both
// directions, so that a wrong first fix cannot discredit the rest.
func dropJumps(fixes []Fix) []Fix {
	if len(fixes) == 0 {
		return nil
	}
	anchor, longestCount, runStart := 0, 0, 0
	for index := 1; index < len(fixes); index++ {
		if !isPlausible(fixes[index-1], fixes[index]) {
			runStart = index
		}
		if index-runStart > longestCount {
			anchor, longestCount = runStart, index-runStart
		}
	}
	kept := []Fix{fixes[anchor]}
	keepIfPlausible := func(fix Fix) {
		if isPlausible(kept[len(kept)-1], fix) {
			kept = append(kept, fix)
		}
	}
	for _, fix := range slices.Backward(fixes[:anchor]) {
		keepIfPlausible(fix)
	}
	slices.Reverse(kept)
	for _, fix := range fixes[anchor+1:] {
		keepIfPlausible(fix)
	}
	return kept
}

func isPlausible(a, b Fix) bool {
	reachMi := maxPlausibleMph*b.RecordedAt.Sub(a.RecordedAt).Abs().Hours() + 2*(a.AccuracyM+b.AccuracyM)*meter
	return geo.DistanceMi(a.Point, b.Point) <= reachMi
}
