package restarts_test

import (
	"errors"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/apiclient"
	"covey.app/server/test/deployment"
	"covey.app/server/test/fakefeed"
	"covey.app/server/test/harness"
	"covey.app/server/test/roadenv"
)

// Reports lie within reportRadiusMi of downtown.
const reportRadiusMi = 10

var httpClient = &http.Client{Timeout: time.Minute}

// fixture is two nodes on private storage, with a feed, and an ad on the commute that every driver saves.
type fixture struct {
	*deployment.Deployment
	b        *testing.B
	postgres *postgresServer
	redis    *redisServer
	feed     *fakefeed.Server
	network  *roadgraph.Network
	commute  api.RouteInput
	// unusedSegmentIDs are the freeway segments of the commute that no probe has named.
	unusedSegmentIDs []string
}

func startFixture(b *testing.B) *fixture {
	f := &fixture{b: b, postgres: startPostgres(b), redis: startRedis(b), feed: fakefeed.Start()}
	b.Cleanup(f.feed.Close)
	f.Deployment = deployment.Start(b, deployment.Options{
		DatabaseURL: f.postgres.getURL(), RedisURL: f.redis.getURL(), RedisPrefix: "covey", NodeCount: 2,
		Environment: []string{"AZ511_URL=" + f.feed.Events.URL, "AZ511_KEY=" + fakefeed.Key},
	})
	store := roadgraph.NewStore(nil)
	require.NoError(b, store.Reload(b.Context(), f.DB))
	f.network = store.Current()

	operator, user, err := f.signUp(f.PickURL())
	require.NoError(b, err)
	var path api.SuggestedPath
	require.NoError(b, operator.Send(b.Context(), http.MethodPost, "/routes/suggest",
		api.SuggestInput{Waypoints: []api.Point{harness.Chandler, harness.Downtown}}, &path))
	f.commute = api.RouteInput{Name: "Commute", Color: "#0761E0", Mode: api.RouteModePlanned, Geometry: path.Geometry, SegmentIds: path.SegmentIds}
	for _, id := range path.SegmentIds {
		if segment, _ := f.network.FindSegment(id); segment.Road.Class == api.RoadClassFreeway {
			f.unusedSegmentIDs = append(f.unusedSegmentIDs, id)
		}
	}
	f.RunCommand("set-role", user.Email, string(api.RoleAdOperator))
	require.NoError(b, operator.Send(b.Context(), http.MethodPost, "/admin/ads", api.AdInput{
		Title: "Mesquite Coffee", SegmentIds: &path.SegmentIds, StartsAt: time.Now(), EndsAt: time.Now().AddDate(0, 0, 1),
	}, nil))
	return f
}

// signUp returns a new driver who shares speeds.
func (f *fixture) signUp(baseURL string) (apiclient.Client, api.User, error) {
	client := apiclient.Client{HTTP: httpClient, BaseURL: baseURL}
	var session api.Session
	credentials := harness.Object{"email": uuid.NewString() + "@covey.test", "password": uuid.NewString()}
	if err := client.Send(f.b.Context(), http.MethodPost, "/auth/signup", credentials, &session); err != nil {
		return client, api.User{}, err
	}
	client.AccessToken = session.AccessToken
	return client, session.User, client.Send(f.b.Context(), http.MethodPatch, "/me", harness.Object{"sharingEnabled": true}, nil)
}

// startTrip returns a new driver on the commute who calls node.
func (f *fixture) startTrip(node *deployment.Node) apiclient.Client {
	client, _, err := f.signUp(node.GetURL())
	var route api.Route
	require.NoError(f.b, errors.Join(err, client.Send(f.b.Context(), http.MethodPost, "/routes", f.commute, &route)))
	trip := api.TripInput{RouteID: route.ID, StartedAt: time.Now()}
	require.NoError(f.b, client.Send(f.b.Context(), http.MethodPut, "/trips/"+uuid.NewString(), trip, nil))
	return client
}

func (f *fixture) buildRandomReport() api.ReportInput {
	point := roadenv.PickPoint(f.network, rand.New(rand.NewPCG(rand.Uint64(), 0)), geo.Point(harness.Downtown), reportRadiusMi)
	return api.ReportInput{ClientReportID: uuid.NewString(), Type: api.IncidentTypeDebris, Lat: point.Lat, Lng: point.Lng}
}

func (f *fixture) takeUnusedSegmentID() string {
	require.NotEmpty(f.b, f.unusedSegmentIDs, "the commute has too few freeway segments")
	segmentID := f.unusedSegmentIDs[0]
	f.unusedSegmentIDs = f.unusedSegmentIDs[1:]
	return segmentID
}
