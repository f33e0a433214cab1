package route

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/plaintext"
)

const (
	// MaxRouteCount is the most routes that one user can save.
	MaxRouteCount = 20
	// MaxNameLength is the most characters in the name of a route or a group.
	MaxNameLength = 40
	// MaxLengthMi is the longest route. The regions and the per-mile counts of a route grow with its length.
	MaxLengthMi = 500
	// MaxRemindersPerRoute is the most departure reminders on one route.
	MaxRemindersPerRoute = 3
	// BlockingIncidentMin is added to an estimate for each crash or stalled vehicle.
	BlockingIncidentMin = 3
	// minHistoryShare is the share of a route's length that needs history for a forecast.
	minHistoryShare = 0.5
)

var (
	errGroupNotFound    = apperror.NotFound("route_group_not_found", "These alternates no longer exist.")
	errReminderNotFound = apperror.NotFound("reminder_not_found", "This reminder no longer exists.")
	errNameTaken        = apperror.Conflict("route_name_taken", "You already have a route with this name.").WithField("name")
	errInvalidName      = apperror.InvalidField("name", fmt.Sprintf("Enter a name of 1 to %d characters.", MaxNameLength))
	errInvalidGeometry  = apperror.InvalidField("geometry", "This path can't be read. Plan it again.")
	errTooManyRoutes    = apperror.Unprocessable("route_limit_reached",
		fmt.Sprintf("You can save up to %d routes. Delete one to add another.", MaxRouteCount))
	errRouteTooLong = apperror.Unprocessable("route_too_long",
		fmt.Sprintf("A route can be up to %d miles long.", MaxLengthMi))
	errTooManyReminders = apperror.Unprocessable("reminder_limit_reached",
		fmt.Sprintf("A route can have up to %d reminders.", MaxRemindersPerRoute))
)

// parseName trims a name, collapses its spaces and checks its length.
func parseName(text string) (string, error) {
	name := norm.NFC.String(plaintext.CollapseSpaces(text))
	if name == "" || utf8.RuneCountInString(name) > MaxNameLength {
		return "", errInvalidName
	}
	return name, nil
}
