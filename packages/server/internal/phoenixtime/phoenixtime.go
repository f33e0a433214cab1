// Package phoenixtime converts instants to days and times of day in America/Phoenix.
package phoenixtime

import (
	"fmt"
	"time"
	_ "time/tzdata" // Minimal container images have no zone database.
)

// Location is the zone of every day, hour and schedule in the product.
var Location = mustLoadLocation("America/Phoenix")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// StartOfDay returns the Phoenix midnight at or before instant.
func StartOfDay(instant time.Time) time.Time {
	year, month, day := instant.In(Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Location)
}

// FormatDate returns the Phoenix date of instant as YYYY-MM-DD, which a `date` column accepts.
func FormatDate(instant time.Time) string { return instant.In(Location).Format(time.DateOnly) }

// Weekday returns the Phoenix day of the week of instant.
func Weekday(instant time.Time) time.Weekday { return instant.In(Location).Weekday() }

// MinuteOfDay returns the whole minutes since the Phoenix midnight, from 0 to 1439.
func MinuteOfDay(instant time.Time) int {
	hour, minute, _ := instant.In(Location).Clock()
	return hour*60 + minute
}

// ParseMinuteOfDay converts "HH:mm" to minutes since midnight.
func ParseMinuteOfDay(timeOfDay string) (int, error) {
	parsed, err := time.ParseInLocation("15:04", timeOfDay, time.UTC)
	if err != nil {
		return 0, fmt.Errorf("time of day %q is not HH:mm", timeOfDay)
	}
	return parsed.Hour()*60 + parsed.Minute(), nil
}
