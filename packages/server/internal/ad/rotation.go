package ad

import (
	"cmp"
	"iter"
	"sync"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
)

// rotation is a round robin among equally ranked ads. Nodes that each rotate
// evenly are even together, so it is not shared.
type rotation struct {
	mutex       sync.Mutex
	choiceCount int64
	// lastChoices holds, by kind and ad id, the value of choiceCount when the ad was last chosen.
	lastChoices map[api.AdKind]map[uuid.UUID]int64
}

func newRotation() *rotation {
	return &rotation{lastChoices: map[api.AdKind]map[uuid.UUID]int64{api.AdKindBanner: {}, api.AdKindAudio: {}}}
}

// chooseCandidate returns the best of candidates, which come in order of rank: the lowest rank,
// then the ad that the user had least today, then the ad that this node chose least recently.
func (r *rotation) chooseCandidate(candidates iter.Seq[candidate], kind api.AdKind) (best candidate, isFound bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	lastChoices := r.lastChoices[kind]
	var bestLastChoice int64
	for item := range candidates {
		if isFound && item.match.rank != best.match.rank {
			break
		}
		lastChoice := lastChoices[item.ad.ID]
		if !isFound || cmp.Or(cmp.Compare(item.userCount, best.userCount), cmp.Compare(lastChoice, bestLastChoice)) < 0 {
			best, bestLastChoice, isFound = item, lastChoice, true
		}
	}
	if isFound {
		r.choiceCount++
		lastChoices[best.ad.ID] = r.choiceCount
	}
	return best, isFound
}
