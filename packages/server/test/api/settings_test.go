package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
)

func TestSharingAndAudioStayOffAfterARestart(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	driver.Patch("/me", api.UserUpdate{SharingEnabled: new(false), AudioEnabled: new(false)}).RequireStatus(http.StatusOK)

	server.Stop()
	user := harness.Decode[api.User](driver.OnNode(server.StartNode()).Get("/me"))

	assert.False(t, user.SharingEnabled)
	assert.False(t, user.AudioEnabled)
}

func TestUserUpdateChangesOnlyTheGivenSettings(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	expected := harness.Decode[api.User](driver.Patch("/me", api.UserUpdate{}))
	expected.DisplayName, expected.AlertDistanceMi = "First Name", 0.5

	actual := harness.Decode[api.User](driver.Patch("/me", api.UserUpdate{DisplayName: new(" First\nName "), AlertDistanceMi: new(0.5)}))

	assert.Equal(t, expected, actual)
}

func TestDisplayNameCanBeCleared(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	driver.Patch("/me", api.UserUpdate{DisplayName: new("Name")}).RequireStatus(http.StatusOK)

	assert.Empty(t, harness.Decode[api.User](driver.Patch("/me", api.UserUpdate{DisplayName: new("")})).DisplayName)
}

func TestAlertDistanceOutsideItsRangeIsAFieldError(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	assert.Equal(t, "Must be at least 0.5.", driver.Patch("/me", api.UserUpdate{AlertDistanceMi: new(0.4)}).RequireFieldError("alertDistanceMi"))
	assert.Equal(t, "Must be at most 5.", driver.Patch("/me", api.UserUpdate{AlertDistanceMi: new(5.1)}).RequireFieldError("alertDistanceMi"))
}

func TestUserCannotChangeTheirOwnRoleTrustOrSuspension(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	for _, body := range []harness.Object{{"role": "moderator"}, {"trust": 100}, {"suspended": false}} {
		driver.Patch("/me", body).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestRoleChangeAppliesToAnExistingToken(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	moderator := server.CreateUser(api.RoleModerator)
	moderator.Get("/moderation/log").RequireStatus(http.StatusOK)

	require.NoError(t, account.SetRole(t.Context(), server.App.DB, moderator.User.Email, api.RoleDriver))

	moderator.Get("/moderation/log").RequireProblem(http.StatusForbidden, "forbidden")
}
