package feed

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"covey.app/server/internal/phoenixtime"
)

// Layouts of the dates and times in a schedule.
const (
	ScheduleDateLayout = "1/2/2006 3:04:05 PM-07:00:00"
	scheduleTimeLayout = "15:04:05-07:00:00"
)

// maxChainedWindowCount stops the search for the end of a schedule that never pauses.
const maxChainedWindowCount = 31

// schedule is one entry of RecurrenceSchedules. Work that passes midnight has two.
type schedule struct {
	StartDate, EndDate scheduleDate
	DaysOfWeek         []string
	Times              []struct{ StartTime, EndTime timeOfDay }
}

// scheduleDate is zero for a missing date.
type scheduleDate struct{ instant time.Time }

func (d *scheduleDate) UnmarshalText(text []byte) (err error) {
	if len(text) > 0 {
		d.instant, err = time.Parse(ScheduleDateLayout, string(text))
	}
	return err
}

// timeOfDay is the time since midnight in Phoenix.
type timeOfDay time.Duration

func (t *timeOfDay) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(scheduleTimeLayout, string(text))
	hour, minute, second := parsed.Clock()
	*t = timeOfDay(time.Duration(hour*3600+minute*60+second) * time.Second)
	return err
}

// period is the time during which an event is continuously active. end is nil when unknown.
type period struct {
	start time.Time
	end   *time.Time
}

// findActivePeriod returns false for an event that is in the future, has ended, or is between two
// windows of its schedule.
func findActivePeriod(e event, now time.Time) (period, bool) {
	active := period{start: cmp.Or(e.StartDate, e.Reported, unixSeconds(now.Unix())).toTime()}
	if e.PlannedEndDate != 0 {
		active.end = new(e.PlannedEndDate.toTime())
	}
	if active.start.After(now) || (active.end != nil && !active.end.After(now)) {
		return period{}, false
	}
	if len(e.RecurrenceSchedules) == 0 {
		return active, true
	}

	end, isInWindow := findWindowEnd(e.RecurrenceSchedules, now)
	if !isInWindow {
		return period{}, false
	}
	for range maxChainedWindowCount {
		nextEnd, continues := findWindowEnd(e.RecurrenceSchedules, end)
		if !continues {
			if active.end == nil || end.Before(*active.end) {
				active.end = new(end.UTC())
			}
			break
		}
		end = nextEnd
	}
	return active, true
}

// findWindowEnd returns the first instant after the window that contains instant.
func findWindowEnd(schedules []schedule, instant time.Time) (time.Time, bool) {
	midnight := phoenixtime.StartOfDay(instant)
	isToday := func(day string) bool { return strings.EqualFold(day, phoenixtime.Weekday(instant).String()) }
	for _, s := range schedules {
		if instant.Before(s.StartDate.instant) || !slices.ContainsFunc(s.DaysOfWeek, isToday) {
			continue
		}
		for _, window := range s.Times {
			start := midnight.Add(time.Duration(window.StartTime))
			// EndTime is the last second of the window.
			end := midnight.Add(time.Duration(window.EndTime) + time.Second)
			if lastDate := s.EndDate.instant; !lastDate.IsZero() && lastDate.Before(end) {
				end = lastDate
			}
			if !instant.Before(start) && instant.Before(end) {
				return end, true
			}
		}
	}
	return time.Time{}, false
}
