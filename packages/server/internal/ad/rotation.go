package ad

import (
	"sync"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
)

// rotation evens out equally ranked ads by the number of times that this node
// chose each one today. Nodes that are each even are even together, so the
// counts are not shared.
type rotation struct {
	mutex  sync.Mutex
	day    time.Time
	counts map[rotationKey]int
}

type rotationKey struct {
	adID uuid.UUID
	kind api.AdKind
}

// chooseCandidate returns the index of the best candidate and counts the choice:
// the lowest rank, then the ad that the user had least today, then the ad that
// this node chose least today. candidates must not be empty.
func (r *rotation) chooseCandidate(candidates []candidate, kind api.AdKind, day time.Time) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if day.After(r.day) {
		r.day, r.counts = day, map[rotationKey]int{}
	}

	getKey := func(index int) rotationKey { return rotationKey{candidates[index].ad.ID, kind} }
	bestIndex := 0
	for index := range candidates {
		order := compareCandidates(candidates[index], candidates[bestIndex])
		if order < 0 || (order == 0 && r.counts[getKey(index)] < r.counts[getKey(bestIndex)]) {
			bestIndex = index
		}
	}
	r.counts[getKey(bestIndex)]++
	return bestIndex
}
