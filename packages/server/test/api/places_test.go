package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
)

func savePlace(client *harness.Client, label string, lng float64) *harness.Response {
	return client.Post("/places", api.PlaceInput{Label: label, Lat: 33.4484123, Lng: lng})
}

func TestPlaceKeepsFullCoordinatePrecision(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	saved := harness.Decode[api.Place](savePlace(driver, "Home", -112.0745678))

	expected := []api.Place{{ID: saved.ID, Label: "Home", Lat: 33.4484123, Lng: -112.0745678}}
	require.Equal(t, expected, harness.DecodeItems[api.Place](driver.Get("/places")))
}

func TestPlaceWithTheSameLabelIsReplaced(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	savePlace(driver, "Home", -112).RequireStatus(http.StatusOK)

	expected := harness.Decode[api.Place](savePlace(driver, " home ", -111.9))

	require.Equal(t, []api.Place{expected}, harness.DecodeItems[api.Place](driver.Get("/places")))
	require.Equal(t, -111.9, expected.Lng)
}

func TestPlaceLimitRefusesANewPlaceButNotAReplacement(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	for index := range account.MaxPlaceCount {
		savePlace(driver, fmt.Sprint("Place ", index), -112).RequireStatus(http.StatusOK)
	}

	savePlace(driver, "Gym", -112).RequireProblem(http.StatusUnprocessableEntity, "place_limit_reached")
	savePlace(driver, "Place 0", -111.9).RequireStatus(http.StatusOK)
	require.Len(t, harness.DecodeItems[api.Place](driver.Get("/places")), account.MaxPlaceCount)
}

func TestBlankPlaceLabelIsAFieldError(t *testing.T) {
	t.Parallel()
	savePlace(harness.Start(t).CreateDriver(), "  ", -112).RequireFieldError("label")
}

func TestDeletedPlaceLeavesTheList(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	place := harness.Decode[api.Place](savePlace(driver, "Work", -112))

	driver.Delete("/places/" + place.ID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, harness.DecodeItems[api.Place](driver.Get("/places")))
}
