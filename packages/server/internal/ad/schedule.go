package ad

import (
	"fmt"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

const (
	daysPerWeek = 7
	everyDay    = 1<<daysPerWeek - 1
)

// Schedule says when an ad runs. Weekdays and minutes are in Phoenix time.
type Schedule struct {
	Active   bool
	StartsAt time.Time
	// EndsAt is exclusive.
	EndsAt time.Time
	// WeekdayMask has bit 0 set for Sunday.
	WeekdayMask int
	// StartMinute is inclusive and EndMinute exclusive. Equal values mean all day.
	StartMinute int
	EndMinute   int
}

// statusSQL is getStatus as an SQL expression, with the named parameter @now.
const statusSQL = `CASE WHEN ends_at <= @now THEN 'ended' WHEN NOT active THEN 'paused'
	WHEN starts_at > @now THEN 'scheduled' ELSE 'live' END`

func (s Schedule) getStatus(now time.Time) api.AdStatus {
	switch {
	case !now.Before(s.EndsAt):
		return api.AdStatusEnded
	case !s.Active:
		return api.AdStatusPaused
	case now.Before(s.StartsAt):
		return api.AdStatusScheduled
	default:
		return api.AdStatusLive
	}
}

// localTime is an instant with its Phoenix calendar fields, converted once for all ads.
type localTime struct {
	instant         time.Time
	date            string
	weekday, minute int
}

func toLocalTime(now time.Time) localTime {
	return localTime{now, phoenixtime.FormatDate(now), int(phoenixtime.Weekday(now)), phoenixtime.MinuteOfDay(now)}
}

// isRunning reports whether the ad may be served at now. A window that crosses
// midnight belongs to the weekday on which it starts.
func (s Schedule) isRunning(now localTime) bool {
	if s.getStatus(now.instant) != api.AdStatusLive {
		return false
	}
	weekday, minute := now.weekday, now.minute
	switch {
	case s.StartMinute == s.EndMinute:
		return s.hasWeekday(weekday)
	case s.StartMinute < s.EndMinute:
		return s.hasWeekday(weekday) && minute >= s.StartMinute && minute < s.EndMinute
	case minute >= s.StartMinute:
		return s.hasWeekday(weekday)
	default:
		return minute < s.EndMinute && s.hasWeekday((weekday+daysPerWeek-1)%daysPerWeek)
	}
}

func (s Schedule) hasWeekday(weekday int) bool { return s.WeekdayMask&(1<<weekday) != 0 }

func (s Schedule) listWeekdays() []int {
	weekdays := []int{}
	for weekday := range daysPerWeek {
		if s.hasWeekday(weekday) {
			weekdays = append(weekdays, weekday)
		}
	}
	return weekdays
}

// getTimeWindow returns nil for an ad that runs all day.
func (s Schedule) getTimeWindow() *api.AdTimeWindow {
	if s.StartMinute == s.EndMinute {
		return nil
	}
	return &api.AdTimeWindow{Start: formatMinuteOfDay(s.StartMinute), End: formatMinuteOfDay(s.EndMinute)}
}

func formatMinuteOfDay(minute int) string { return fmt.Sprintf("%02d:%02d", minute/60, minute%60) }
