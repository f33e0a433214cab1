package ad

import (
	"sync"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
)

// rotation is a round robin among equally ranked ads. Nodes that each rotate
// evenly are even together, so it is not shared.
type rotation struct {
	mutex       sync.Mutex
	choiceCount int64
	// lastChoices holds the value of choiceCount when each ad was last chosen.
	lastChoices map[rotationKey]int64
}

type rotationKey struct {
	adID uuid.UUID
	kind api.AdKind
}

// chooseCandidate returns the index of the best candidate: the lowest rank, then the
// ad that the user had least today, then the ad that this node chose least recently.
// candidates must not be empty.
func (r *rotation) chooseCandidate(candidates []candidate, kind api.AdKind) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.lastChoices == nil {
		r.lastChoices = map[rotationKey]int64{}
	}

	getKey := func(index int) rotationKey { return rotationKey{candidates[index].ad.ID, kind} }
	bestIndex := 0
	for index := range candidates {
		order := compareCandidates(candidates[index], candidates[bestIndex])
		if order < 0 || (order == 0 && r.lastChoices[getKey(index)] < r.lastChoices[getKey(bestIndex)]) {
			bestIndex = index
		}
	}
	r.choiceCount++
	r.lastChoices[getKey(bestIndex)] = r.choiceCount
	return bestIndex
}
