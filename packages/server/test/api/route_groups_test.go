package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
)

func postRouteGroup(driver *harness.Client, routeIDs ...uuid.UUID) *harness.Response {
	return driver.Post("/route-groups", api.RouteGroupInput{Name: new("To work"), RouteIds: routeIDs})
}

func listRouteGroups(driver *harness.Client) []api.RouteGroup {
	return harness.DecodeItems[api.RouteGroup](driver.Get("/route-groups"))
}

func TestSavingAnAlternateCreatesAGroupNamedAfterTheDestination(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("Commute")
	input.Waypoints = &[]api.Waypoint{{Label: "Home"}, {Label: "Work"}}
	first := harness.Decode[api.Route](driver.Post("/routes", input))
	input.Name, input.AlternateOfRouteID = "Other way", &first.ID

	second := harness.Decode[api.Route](driver.Post("/routes", input))

	expected := []api.RouteGroup{{ID: *second.GroupID, Name: "To Work", RouteIds: []uuid.UUID{first.ID, second.ID}}}
	require.Equal(t, expected, listRouteGroups(driver))
}

func TestRefusedAlternateCreatesNoGroup(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("Commute")
	input.AlternateOfRouteID = new(driver.CreateRoute("Commute").ID)

	driver.Post("/routes", input).RequireStatus(http.StatusConflict)

	require.Empty(t, listRouteGroups(driver))
}

func TestDeletedRouteLeavesItsGroup(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	kept, deleted := driver.CreateRoute("Kept"), driver.CreateRoute("Deleted")
	postRouteGroup(driver, kept.ID, deleted.ID).RequireStatus(http.StatusCreated)

	driver.Delete(getRoutePath(deleted)).RequireStatus(http.StatusNoContent)

	require.Equal(t, []uuid.UUID{kept.ID}, listRouteGroups(driver)[0].RouteIds)
}

func TestGroupIsDeletedWhenItsLastRouteJoinsAnother(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	emptied := harness.Decode[api.RouteGroup](postRouteGroup(driver, saved.ID))

	postRouteGroup(driver, saved.ID).RequireStatus(http.StatusCreated)

	driver.Delete("/route-groups/"+emptied.ID.String()).RequireProblem(http.StatusNotFound, "route_group_not_found")
}

func TestGroupUpdateReplacesItsRoutesAndKeepsItsName(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	removed, added := driver.CreateRoute("Removed"), driver.CreateRoute("Added")
	group := harness.Decode[api.RouteGroup](postRouteGroup(driver, removed.ID))

	driver.Put("/route-groups/"+group.ID.String(), api.RouteGroupInput{RouteIds: []uuid.UUID{added.ID}}).RequireStatus(http.StatusOK)

	require.Equal(t, []api.RouteGroup{{ID: group.ID, Name: "To work", RouteIds: []uuid.UUID{added.ID}}}, listRouteGroups(driver))
}

func TestDeletedGroupKeepsItsRoutes(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	group := harness.Decode[api.RouteGroup](postRouteGroup(driver, saved.ID))

	driver.Delete("/route-groups/" + group.ID.String()).RequireStatus(http.StatusNoContent)

	require.Nil(t, fetchRoute(driver, saved).GroupID)
}

func TestGroupRefusesAnotherUsersRoute(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	own, foreign := driver.CreateRoute("Commute"), server.CreateDriver().CreateRoute("Commute")

	postRouteGroup(driver, own.ID, foreign.ID).RequireProblem(http.StatusNotFound, "route_not_found")
}
