package api_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/httpapi"
	"covey.app/server/test/harness"
)

type accessLevel int

const (
	accessAnonymous accessLevel = iota
	// accessSignedIn takes no id, or only ids that all users share.
	accessSignedIn
	// accessOwner takes the id of something private. It needs an entry in listForeignRequests.
	accessOwner
	accessModerator
	accessAdOperator
)

var operationIDsByAccess = map[accessLevel][]string{
	accessAnonymous: {
		"getHealth", "signUp", "logIn", "refreshSession", "logOut", "sendMagicLink", "getMagicLinkPage",
		"redeemMagicLink", "getAdImage",
	},
	accessSignedIn: {
		"getCurrentUser", "updateCurrentUser", "deleteCurrentUser", "setPassword", "listPlaces", "savePlace",
		"matchRecording", "searchRoads", "getPointLabel", "getRoadNetwork", "getTrafficMap",
		"listRoutes", "listRouteGroups", "listReminders",
		"createReport", "getIncident", "voteOnIncident", "flagIncident", "acknowledgeIncidentAlert", "hideAd",
	},
	accessOwner: {
		"deletePlace", "suggestPath", "createRoute", "getRoute", "updateRoute", "deleteRoute", "listRouteSegments",
		"getRouteForecast", "getRouteSpeeds", "getRouteCommunity", "listRouteTrips", "listIncidents",
		"createRouteGroup", "updateRouteGroup", "deleteRouteGroup", "createReminder", "updateReminder", "deleteReminder",
		"saveTrip", "getTrip",
		"getNextAd", "recordAdImpression", "recordAdOutcome", "recordAdTap", "listHeardAds",
	},
	accessModerator: {
		"listModerationCases", "getModerationCase", "decideModerationCase", "listSuspendedUsers", "suspendUser",
		"reinstateUser", "listModerationLog",
	},
	accessAdOperator: {
		"listAds", "createAd", "getAd", "updateAd", "deleteAd", "setAdActive", "duplicateAd", "getAdReport",
		"exportAdReport", "uploadAdImage", "findAdTargetsBetween", "findAdTargetAround", "searchAdRoads",
		"describeAdSegments", "getAdAudience",
	},
}

var staffRoleByAccess = map[accessLevel]api.Role{accessModerator: api.RoleModerator, accessAdOperator: api.RoleAdOperator}

type operation struct{ method, path string }

// loadOperations returns the operations of api/openapi.yaml by id.
func loadOperations(t *testing.T) map[string]operation {
	specification, err := httpapi.GetSpec()
	require.NoError(t, err)
	operations := map[string]operation{}
	for path, item := range specification.Paths.Map() {
		for method, described := range item.Operations() {
			// The generator capitalizes the ids in the embedded specification.
			operations[strings.ToLower(described.OperationID[:1])+described.OperationID[1:]] = operation{method, path}
		}
	}
	return operations
}

// sendEmptyRequest sends no body and an id that does not exist.
func (o operation) sendEmptyRequest(client *harness.Client) *harness.Response {
	return client.Send(o.method, strings.ReplaceAll(o.path, "{id}", uuid.NewString()), nil)
}

func TestEveryOperationHasOneAccessLevel(t *testing.T) {
	t.Parallel()

	expected := slices.Sorted(maps.Keys(loadOperations(t)))
	actual := slices.Sorted(slices.Values(slices.Concat(slices.Collect(maps.Values(operationIDsByAccess))...)))

	assert.Equal(t, expected, actual, "add each new operation to operationIDsByAccess")
}

func TestOnlyAnonymousOperationsAcceptAMissingOrExpiredToken(t *testing.T) {
	t.Parallel()
	server, operations := harness.Start(t), loadOperations(t)
	clients := []*harness.Client{server.Anonymous(), server.WithToken(server.CreateDriver().AccessToken())}
	server.Clock.Advance(account.AccessTokenLifetime)

	for access, operationIDs := range operationIDsByAccess {
		for _, operationID := range operationIDs {
			for _, client := range clients {
				response := operations[operationID].sendEmptyRequest(client)
				if access == accessAnonymous {
					assert.NotEqual(t, http.StatusUnauthorized, response.Status, operationID)
				} else {
					response.RequireProblem(http.StatusUnauthorized, "invalid_token")
				}
			}
		}
	}
}

func TestStaffOperationsAcceptOnlyTheirRoleAndOthersAcceptEveryRole(t *testing.T) {
	t.Parallel()
	server, operations := harness.Start(t), loadOperations(t)

	for access, operationIDs := range operationIDsByAccess {
		requiredRole, isStaffOnly := staffRoleByAccess[access]
		for _, operationID := range operationIDs {
			for _, role := range []api.Role{api.RoleDriver, api.RoleModerator, api.RoleAdOperator} {
				response := operations[operationID].sendEmptyRequest(server.CreateUser(role))
				if isStaffOnly && role != requiredRole {
					response.RequireProblem(http.StatusForbidden, "forbidden")
				} else {
					assert.Contains(t, []int{200, 204, 400, 404}, response.Status, "%s as %s: %s", operationID, role, response.Body)
				}
			}
		}
	}
}
