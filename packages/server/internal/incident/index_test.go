package incident

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/api"
)

func TestDelayedOlderEventIsIgnored(t *testing.T) {
	index, id := newIndex(clockwork.NewFakeClock()), uuid.New()
	var announcedVersions []int
	index.OnChange(func(change Change) { announcedVersions = append(announcedVersions, change.Incident.Version) })
	apply := func(version int, status api.IncidentStatus) {
		index.applyEntries([]entry{{Incident: api.Incident{ID: id, Version: version, Status: status}}})
	}

	apply(2, api.IncidentStatusActive)
	apply(1, api.IncidentStatusActive)
	apply(4, api.IncidentStatusCleared)
	apply(3, api.IncidentStatusActive)

	assert.Equal(t, []int{2, 4}, announcedVersions)
	assert.Empty(t, index.ListInBounds(nil))
}
