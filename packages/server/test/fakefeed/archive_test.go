package fakefeed_test

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/phoenixtime"
	"covey.app/server/test/fakefeed"
	"covey.app/server/test/testenv"
)

func TestReplayMovesADaysEventsToToday(t *testing.T) {
	thursdayMorning := time.Date(2025, time.September, 11, 6, 50, 0, 0, phoenixtime.Location)
	path := filepath.Join(t.TempDir(), "events.json")
	require.NoError(t, os.WriteFile(path, fmt.Appendf(nil, `[
		{"ID": 1, "StartDate": %d, "RecurrenceSchedules": [{"StartDate": "9/11/2025 6:00:00 AM-07:00:00", "DaysOfWeek": ["Thursday"]}]},
		{"ID": 2, "StartDate": %d},
		{"ID": 3, "StartDate": %d}
	]`, thursdayMorning.Unix(), thursdayMorning.Add(-time.Hour).Unix(), thursdayMorning.Add(time.Hour).Unix()), 0o600))
	archive, err := fakefeed.ReadArchive(path)
	require.NoError(t, err)
	tuesdayAtSeven := testenv.NewClock().Now()

	actual := archive.Replay(thursdayMorning, tuesdayAtSeven)

	assert.Equal(t, []fakefeed.Event{{
		"ID":        1.0,
		"StartDate": tuesdayAtSeven.Add(-10 * time.Minute).Unix(),
		"RecurrenceSchedules": []any{map[string]any{
			"StartDate": "1/12/2027 6:00:00 AM-07:00:00", "DaysOfWeek": []string{"Tuesday"}, "Times": nil,
		}},
	}}, actual)
}
