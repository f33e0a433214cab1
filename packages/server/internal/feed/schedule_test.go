package feed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/feed"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/test/fakefeed"
)

func onJanuary(day, hour, minute int) time.Time {
	return time.Date(2027, time.January, day, hour, minute, 0, 0, phoenixtime.Location).UTC()
}

func newSchedule(endDate any, startTime, endTime string, days ...string) fields {
	return fields{
		"StartDate": "1/11/2027 9:00:00 PM-07:00:00", "EndDate": endDate, "DaysOfWeek": days,
		"Times": []any{fields{"StartTime": startTime + "-07:00:00", "EndTime": endTime + "-07:00:00"}},
	}
}

func newScheduledWork(schedules ...any) fakefeed.Event {
	return fakefeed.Override(newFreewayEvent("rightlane", "Right lane closed"), fields{
		"EventType": "roadwork", "StartDate": onJanuary(11, 21, 0).Unix(), "RecurrenceSchedules": schedules,
	})
}

// newNightWork runs from 21:00 to 05:00 on the nights after Monday the 11th and Tuesday the 12th.
func newNightWork() fakefeed.Event {
	const endDate = "1/13/2027 5:00:00 AM-07:00:00"
	return newScheduledWork(
		newSchedule(endDate, "21:00:00", "23:59:59", "Monday", "Tuesday"),
		newSchedule(endDate, "00:00:00", "04:59:59", "Tuesday", "Wednesday"),
	)
}

func TestNightWorkIsActiveOnlyInItsWindows(t *testing.T) {
	for name, c := range map[string]struct {
		instant  time.Time
		expected feed.Outcome
	}{
		"before the first night": {onJanuary(11, 20, 59), feed.OutcomeIgnoredTime},
		"at the start":           {onJanuary(11, 21, 0), feed.OutcomeKept},
		"in the last second":     {onJanuary(12, 0, 0).Add(-time.Millisecond), feed.OutcomeKept},
		"at midnight":            {onJanuary(12, 0, 0), feed.OutcomeKept},
		"at the morning's end":   {onJanuary(12, 5, 0), feed.OutcomeIgnoredTime},
		"on an unlisted weekday": {onJanuary(13, 22, 0), feed.OutcomeIgnoredTime},
		"after the end date":     {onJanuary(18, 22, 0), feed.OutcomeIgnoredTime},
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := convertAt(t, newNightWork(), c.instant)
			assert.Equal(t, c.expected, actual)
		})
	}
}

func TestNightWorkEndsInTheMorningAndNotAtMidnight(t *testing.T) {
	evening, _ := convertAt(t, newNightWork(), onJanuary(11, 22, 0))
	morning, _ := convertAt(t, newNightWork(), onJanuary(12, 1, 0))

	require.NotNil(t, evening.EndsAt)
	assert.Equal(t, onJanuary(12, 5, 0), *evening.EndsAt)
	assert.Equal(t, evening.Checksum, morning.Checksum)
}

func TestEachNightIsAChangeOfTheRecord(t *testing.T) {
	firstNight, _ := convertAt(t, newNightWork(), onJanuary(11, 22, 0))
	secondNight, _ := convertAt(t, newNightWork(), onJanuary(12, 22, 0))

	assert.NotEqual(t, firstNight.Checksum, secondNight.Checksum)
}

func TestScheduleWithoutAPauseHasNoEnd(t *testing.T) {
	everyDay := []string{"Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"}

	converted := requireKept(t, newScheduledWork(newSchedule(nil, "00:00:00", "23:59:59", everyDay...)))

	assert.Nil(t, converted.EndsAt)
}
