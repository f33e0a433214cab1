package phoenixtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/phoenixtime"
)

func TestSummerEveningBelongsToThePreviousUTCDate(t *testing.T) {
	instant := time.Date(2027, time.July, 3, 6, 59, 0, 0, time.UTC)

	assert.Equal(t, "2027-07-02", phoenixtime.FormatDate(instant))
	assert.Equal(t, time.Friday, phoenixtime.Weekday(instant))
	assert.Equal(t, 1439, phoenixtime.MinuteOfDay(instant))
	assert.Equal(t, time.Date(2027, time.July, 2, 7, 0, 0, 0, time.UTC), phoenixtime.StartOfDay(instant).UTC())
}

func TestParseMinuteOfDay(t *testing.T) {
	actual, err := phoenixtime.ParseMinuteOfDay("06:45")
	require.NoError(t, err)
	assert.Equal(t, 405, actual)

	_, err = phoenixtime.ParseMinuteOfDay("24:00")
	assert.Error(t, err)
}
