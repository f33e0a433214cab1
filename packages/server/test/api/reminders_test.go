package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/route"
	"covey.app/server/test/harness"
)

func postReminder(driver *harness.Client, saved api.Route, timeOfDay string) *harness.Response {
	return driver.Post("/reminders", api.DepartureReminderInput{RouteID: saved.ID, Time: timeOfDay, Weekdays: []int{5, 1}})
}

func listReminders(driver *harness.Client) []api.DepartureReminder {
	return harness.DecodeItems[api.DepartureReminder](driver.Get("/reminders"))
}

func TestReminderIsListedWithSortedWeekdays(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")

	created := harness.Decode[api.DepartureReminder](postReminder(driver, saved, "06:45"))

	expected := []api.DepartureReminder{{ID: created.ID, RouteID: saved.ID, Time: "06:45", Weekdays: []int{1, 5}}}
	require.Equal(t, expected, listReminders(driver))
}

func TestReminderUpdateKeepsItsID(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	created := harness.Decode[api.DepartureReminder](postReminder(driver, saved, "06:45"))

	input := api.DepartureReminderInput{RouteID: saved.ID, Time: "17:00", Weekdays: []int{0}}
	driver.Put("/reminders/"+created.ID.String(), input).RequireStatus(http.StatusOK)

	expected := []api.DepartureReminder{{ID: created.ID, RouteID: saved.ID, Time: "17:00", Weekdays: []int{0}}}
	require.Equal(t, expected, listReminders(driver))
}

func TestReminderWithAnImpossibleTimeIsRefused(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	postReminder(driver, driver.CreateRoute("Commute"), "24:00").RequireFieldError("time")
}

func TestRemindersPerRouteAreLimited(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	for range route.MaxRemindersPerRoute {
		postReminder(driver, saved, "06:45").RequireStatus(http.StatusCreated)
	}

	postReminder(driver, saved, "07:00").RequireProblem(http.StatusUnprocessableEntity, "reminder_limit_reached")
}

func TestDeletedRouteLosesItsReminders(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	postReminder(driver, saved, "06:45").RequireStatus(http.StatusCreated)

	driver.Delete(getRoutePath(saved)).RequireStatus(http.StatusNoContent)

	require.Empty(t, listReminders(driver))
}
