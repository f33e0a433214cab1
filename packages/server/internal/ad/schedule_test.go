package ad

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

const mondayToFriday = 0b0111110

// getJanuaryTime returns a Phoenix time in January 2027, whose 11th is a Monday.
func getJanuaryTime(day, hour, minute int) time.Time {
	return time.Date(2027, time.January, day, hour, minute, 0, 0, phoenixtime.Location).UTC()
}

func buildSchedule(startMinute, endMinute int) Schedule {
	return Schedule{
		Active: true, StartsAt: getJanuaryTime(11, 0, 0), EndsAt: getJanuaryTime(26, 0, 0),
		WeekdayMask: mondayToFriday, StartMinute: startMinute, EndMinute: endMinute,
	}
}

func TestScheduleIsRunning(t *testing.T) {
	morning, overnight, allDay := buildSchedule(5*60+30, 10*60), buildSchedule(22*60, 2*60), buildSchedule(0, 0)
	for name, testCase := range map[string]struct {
		schedule Schedule
		now      time.Time
		expected bool
	}{
		"before the window":                   {morning, getJanuaryTime(12, 5, 29), false},
		"at the window's start":               {morning, getJanuaryTime(12, 5, 30), true},
		"in the window's last minute":         {morning, getJanuaryTime(12, 9, 59), true},
		"at the window's end":                 {morning, getJanuaryTime(12, 10, 0), false},
		"on Saturday":                         {morning, getJanuaryTime(16, 7, 0), false},
		"before the first day":                {morning, getJanuaryTime(8, 7, 0), false},
		"after the last day":                  {morning, getJanuaryTime(26, 7, 0), false},
		"Friday evening, Saturday in UTC":     {allDay, getJanuaryTime(15, 23, 0), true},
		"Sunday evening, Monday in UTC":       {allDay, getJanuaryTime(17, 23, 0), false},
		"overnight, before midnight":          {overnight, getJanuaryTime(15, 23, 0), true},
		"overnight, Friday night past 00:00":  {overnight, getJanuaryTime(16, 1, 0), true},
		"overnight, Sunday night past 00:00":  {overnight, getJanuaryTime(18, 1, 0), false},
		"overnight, in the middle of the day": {overnight, getJanuaryTime(12, 12, 0), false},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, testCase.schedule.isRunning(toLocalTime(testCase.now)))
		})
	}
}

func TestScheduleStatus(t *testing.T) {
	active, paused := buildSchedule(0, 0), buildSchedule(0, 0)
	paused.Active = false

	require.Equal(t, api.AdStatusScheduled, active.getStatus(active.StartsAt.Add(-time.Second)))
	require.Equal(t, api.AdStatusLive, active.getStatus(active.StartsAt))
	require.Equal(t, api.AdStatusEnded, active.getStatus(active.EndsAt))
	require.Equal(t, api.AdStatusPaused, paused.getStatus(paused.StartsAt))
	require.Equal(t, api.AdStatusEnded, paused.getStatus(paused.EndsAt))
}
