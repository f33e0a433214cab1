package api_test

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/region"
	"covey.app/server/test/apiclient"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

// dumpStorage returns every table row, and every Redis key of the deployment with its value.
func dumpStorage(t *testing.T, server *harness.Server) string {
	t.Helper()
	contents := slices.Collect(maps.Values(dumpTables(t, server)))
	keys, err := server.App.Redis.Keys(t.Context(), "*"+server.App.Config.RedisPrefix+"*").Result()
	require.NoError(t, err)
	for _, key := range keys {
		// Get fails on other types than strings, so a new kind of key has to be added here.
		value, err := server.App.Redis.Get(t.Context(), key).Result()
		if !errors.Is(err, redis.Nil) {
			require.NoError(t, err, key)
		}
		contents = append(contents, key, value)
	}
	return strings.Join(contents, "\n")
}

func requireSocketClosed(t *testing.T, socket *apiclient.Socket) {
	t.Helper()
	select {
	case <-socket.Done():
	case <-time.After(testenv.WaitTimeout):
		require.Fail(t, "the socket is still open")
	}
}

func TestAccountDeletionLeavesNoPersonalDataInPostgreSQLOrRedis(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	data := createPersonalData(t, server)
	owner := data.owner
	owner.Post("/ads/impression", harness.Object{"deliveryId": data.deliveryID}).RequireStatus(http.StatusNoContent)
	owner.Put("/ads/hidden/"+data.adID, nil).RequireStatus(http.StatusNoContent)
	server.Anonymous().Post("/auth/magic", api.MagicLinkRequest{Email: owner.User.Email}).RequireStatus(http.StatusNoContent)
	postLogin(server, owner.User.Email, "wrong password").RequireStatus(http.StatusUnauthorized)
	server.CreateUser(api.RoleModerator).Put(getSuspensionPath(owner), nil).RequireStatus(http.StatusNoContent)
	personalValues := []string{
		owner.User.ID.String(), owner.User.Email, privateMarker, data.route.ID.String(),
		fmt.Sprint(data.place.Lat), fmt.Sprint(data.report.Lat), fmt.Sprint(data.report.Lng),
	}
	before := dumpStorage(t, server)

	owner.Delete("/me").RequireStatus(http.StatusNoContent)

	after := dumpStorage(t, server)
	for _, value := range personalValues {
		assert.True(t, strings.Contains(before, value), "%q was never stored", value)
		assert.False(t, strings.Contains(after, value), "%q is still stored", value)
	}
}

func TestEveryUserColumnFollowsAnAccountDeletion(t *testing.T) {
	t.Parallel()
	var unhandledColumns []string

	err := testenv.OpenDatabase(t, testenv.NewClock()).Raw(`
		SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name IN ('user_id', 'reporter_id', 'moderator_id')
		AND NOT EXISTS (
			SELECT FROM pg_constraint
			WHERE conrelid = table_name::text::regclass AND conkey = ARRAY[ordinal_position::smallint]
			AND confrelid = 'users'::regclass AND confdeltype IN ('c', 'n'))`).Scan(&unhandledColumns).Error

	require.NoError(t, err)
	assert.Empty(t, unhandledColumns, "each needs REFERENCES users (id) with ON DELETE CASCADE or SET NULL")
}

func TestAccountDeletionRevokesTokensAndClosesSocketsOnEveryNode(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	phone, tablet := signUp(server), logIn(server)
	socket := openRawSocket(t, server.StartNode(), tablet.AccessToken)

	server.WithToken(phone.AccessToken).Delete("/me").RequireStatus(http.StatusNoContent)

	requireSessionRevoked(server, phone)
	requireSessionRevoked(server, tablet)
	requireSocketClosed(t, socket)
}

func TestAddressOfADeletedAccountCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	deleted := signUp(server)
	server.WithToken(deleted.AccessToken).Delete("/me").RequireStatus(http.StatusNoContent)

	assert.NotEqual(t, deleted.User.ID, signUp(server).User.ID)
}

func TestAccountDeletionErasesTheReportNoteOnEveryNode(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	viewer := f.server.StartNode().CreateDriver()
	socket := viewer.OpenSocket().Subscribe("incidents:" + region.GetName(geo.Point{Lat: f.incident.Lat, Lng: f.incident.Lng}))

	deleteAccount(f.reporter)

	assert.Empty(t, f.listVisibleIncidents()[0].Note)
	assert.Empty(t, harness.WaitForMessage[api.IncidentEvent](socket, "incident_update").Incident.Note)
	assert.Empty(t, harness.DecodeItems[api.Incident](viewer.Get("/incidents"))[0].Note)
}
