package fakefeed

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"os"
	"slices"
	"strings"
	"time"

	"covey.app/server/internal/feed"
	"covey.app/server/internal/phoenixtime"
)

// archiveLifetime is how long after its last update an event without a planned end stays listed.
// An archive does not say when an event left the feed.
const archiveLifetime = 45 * time.Minute

// Archive is a collection of AZ511 events from any period.
type Archive []Event

// ReadArchive reads a JSON array of events, gzipped if path ends in ".gz".
func ReadArchive(path string) (Archive, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	var reader io.Reader = file
	if strings.HasSuffix(path, ".gz") {
		if reader, err = gzip.NewReader(file); err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
	}
	var archive Archive
	if err := json.NewDecoder(reader).Decode(&archive); err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	return archive, nil
}

// GetTime returns a time field of an event read from JSON, or the zero time.
func GetTime(event Event, field string) time.Time {
	if seconds, isNumber := event[field].(float64); isNumber && seconds > 0 {
		return time.Unix(int64(seconds), 0)
	}
	return time.Time{}
}

// ListAt returns the events that had started by instant and not yet ended.
func (a Archive) ListAt(instant time.Time) []Event {
	events := []Event{}
	for _, event := range a {
		start, end := GetTime(event, "StartDate"), GetTime(event, "PlannedEndDate")
		if end.IsZero() {
			end = time.Unix(max(start.Unix(), GetTime(event, "LastUpdated").Unix()), 0).Add(archiveLifetime)
		}
		if !instant.Before(start) && instant.Before(end) {
			events = append(events, event)
		}
	}
	return events
}

// Replay returns the events of date at the time of day of now, moved to the date of now.
func (a Archive) Replay(date, now time.Time) []Event {
	shift := phoenixtime.StartOfDay(now).Sub(phoenixtime.StartOfDay(date))
	events := a.ListAt(now.Add(-shift))
	for i, event := range events {
		events[i] = shiftEvent(event, shift)
	}
	return events
}

func shiftEvent(event Event, shift time.Duration) Event {
	shifted := maps.Clone(event)
	for _, field := range []string{"Reported", "LastUpdated", "StartDate", "PlannedEndDate"} {
		if instant := GetTime(event, field); !instant.IsZero() {
			shifted[field] = instant.Add(shift).Unix()
		}
	}
	schedules, _ := event["RecurrenceSchedules"].([]any)
	var shiftedSchedules []any
	for _, schedule := range schedules {
		fields, _ := schedule.(map[string]any)
		shiftedSchedules = append(shiftedSchedules, shiftSchedule(fields, shift))
	}
	shifted["RecurrenceSchedules"] = shiftedSchedules
	return shifted
}

func shiftSchedule(schedule map[string]any, shift time.Duration) map[string]any {
	shifted := map[string]any{"Times": schedule["Times"]}
	for _, field := range []string{"StartDate", "EndDate"} {
		text, _ := schedule[field].(string)
		if instant, err := time.Parse(feed.ScheduleDateLayout, text); err == nil {
			shifted[field] = instant.Add(shift).Format(feed.ScheduleDateLayout)
		}
	}
	days, _ := schedule["DaysOfWeek"].([]any)
	var shiftedDays []string
	for dayCount := range 7 {
		day := time.Unix(0, 0).UTC().AddDate(0, 0, dayCount)
		if slices.Contains(days, any(day.Weekday().String())) {
			shiftedDays = append(shiftedDays, day.Add(shift).Weekday().String())
		}
	}
	shifted["DaysOfWeek"] = shiftedDays
	return shifted
}
