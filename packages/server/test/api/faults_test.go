package api_test

import (
	"net"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/region"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

func buildDowntownReport() api.ReportInput {
	return api.ReportInput{ClientReportID: uuid.NewString(), Type: api.IncidentTypeCrash, Lat: harness.Downtown.Lat, Lng: harness.Downtown.Lng}
}

func waitUntilHealthy(t *testing.T, server *harness.Server) {
	testenv.WaitUntil(t, func() bool { return server.Anonymous().Get("/health").Status == http.StatusOK })
}

// runDatabaseOutage calls action while the node cannot reach PostgreSQL, and returns when it can again.
func runDatabaseOutage(t *testing.T, server *harness.Server, action func()) {
	restart := testenv.StopDatabase(t, server.App.Config.DatabaseURL)
	action()
	// A pooled connection is found to be dead only when it is used, and would fail a later request.
	pool, err := server.App.DB.DB()
	require.NoError(t, err)
	testenv.WaitUntil(t, func() bool { return pool.PingContext(t.Context()) != nil && pool.Stats().OpenConnections == 0 })
	restart()
	waitUntilHealthy(t, server)
}

// startRedisFixture returns two nodes, and the proxy through which they reach Redis.
func startRedisFixture(t *testing.T) (first, second *harness.Server, proxy *testenv.RedisProxy) {
	t.Parallel()
	proxy = testenv.StartRedisProxy(t)
	first = harness.Start(t, harness.Environment{"REDIS_URL": proxy.URL})
	return first, first.StartNode(), proxy
}

// restartRedisEmpty deletes the deployment's keys and ends the outage.
func restartRedisEmpty(t *testing.T, proxy *testenv.RedisProxy, server *harness.Server) {
	client, _ := testenv.OpenRedis(t)
	for _, key := range client.Keys(t.Context(), server.App.Config.RedisPrefix+"*").Val() {
		require.NoError(t, client.Del(t.Context(), key).Err())
	}
	proxy.Restart()
	testenv.WaitUntil(t, func() bool { return server.App.Redis.Ping(t.Context()).Err() == nil })
}

func TestNodeIsUnhealthyOnlyWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	runDatabaseOutage(t, server, func() {
		server.Anonymous().Get("/health").RequireProblem(http.StatusServiceUnavailable, "not_ready")
	})
}

func TestReportThatFailsDuringAPostgreSQLRestartSucceedsOnRetry(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver, report := server.CreateDriver(), buildDowntownReport()

	// A 401 would sign the driver out, and another 4xx would make the app drop the report.
	runDatabaseOutage(t, server, func() {
		driver.Post("/reports", report).RequireProblem(http.StatusServiceUnavailable, "not_ready")
	})

	assert.False(t, harness.Decode[api.ReportResult](driver.Post("/reports", report)).IsMerged)
	assert.Len(t, harness.DecodeItems[api.Incident](driver.Get("/incidents")), 1)
}

func TestSocketKeepsItsSubscriptionsAcrossAPostgreSQLRestart(t *testing.T) {
	f := startTrafficFixture(t)
	driver := f.createCommuter(f.eastbound).watchRoute()

	runDatabaseOutage(t, f.Server, func() {
		assert.Equal(t, "internal_error", driver.socket.SendProbe(60, f.getFirstSegmentID()))
	})
	expected := driver.reportCrash(1)

	assert.Equal(t, expected.ID, harness.WaitForMessage[api.IncidentEvent](driver.socket, "incident_new").Incident.ID)
}

func TestQueuedProbeIsStoredAfterAPostgreSQLRestart(t *testing.T) {
	f := startTrafficFixture(t)

	runDatabaseOutage(t, f.Server, func() {
		probe := traffic.Probe{Driver: 1, SegmentIDs: []string{f.getFirstSegmentID()}, Mph: 60, RecordedAt: f.Clock.Now()}
		require.NoError(t, f.App.Traffic.QueueProbe(probe))
		f.App.Traffic.FlushProbes(t.Context())
	})

	assert.Equal(t, []string{f.getFirstSegmentID()}, f.listStoredSegmentIDs())
}

func TestReportDuringARedisOutageReachesAnotherNodesDriverOnce(t *testing.T) {
	first, second, proxy := startRedisFixture(t)
	socket := second.CreateDriver().OpenSocket().Subscribe("incidents:" + region.GetName(geo.Point(harness.Downtown)))

	proxy.Stop()
	expected := harness.Decode[api.ReportResult](first.CreateDriver().Post("/reports", buildDowntownReport())).Incident
	restartRedisEmpty(t, proxy, first)

	assert.Equal(t, expected.ID, harness.WaitForMessage[api.IncidentEvent](socket, "incident_new").Incident.ID)
	require.NoError(t, second.App.Incidents.Reload(t.Context()))
	assert.Len(t, socket.ListMessages("incident_new"), 1)
}

func TestSignOutDuringARedisOutageClosesTheSocketOnAnotherNode(t *testing.T) {
	first, second, proxy := startRedisFixture(t)
	driver := first.CreateDriver()
	socket := driver.OnNode(second).OpenSocket()
	socket.ListMessages()

	proxy.Stop()
	driver.Post("/auth/logout", harness.Object{"refreshToken": driver.Session().RefreshToken}).RequireStatus(http.StatusNoContent)
	restartRedisEmpty(t, proxy, first)

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestNodeStaysHealthyWhileRedisIsDown(t *testing.T) {
	server, _, proxy := startRedisFixture(t)

	proxy.Stop()

	server.Anonymous().Get("/health").RequireStatus(http.StatusOK)
}

func TestSignInAndVoteSucceedWhileRedisIsDown(t *testing.T) {
	server, _, proxy := startRedisFixture(t)
	signUp(server)
	reported := harness.Decode[api.ReportResult](server.CreateDriver().Post("/reports", buildDowntownReport())).Incident

	proxy.Stop()

	server.WithToken(logIn(server).AccessToken).Put("/incidents/"+reported.ID.String()+"/vote", harness.Object{"vote": api.VoteStill}).
		RequireStatus(http.StatusOK)
}

func TestReportIntervalSurvivesAnEmptyRedis(t *testing.T) {
	server, _, proxy := startRedisFixture(t)
	driver := server.CreateDriver()
	driver.Post("/reports", buildDowntownReport()).RequireStatus(http.StatusOK)

	proxy.Stop()
	restartRedisEmpty(t, proxy, server)

	driver.Post("/reports", buildDowntownReport()).RequireProblem(http.StatusTooManyRequests, "report_rate_limited")
}

func TestStalledMailServerBlocksNoOtherRequest(t *testing.T) {
	t.Parallel()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	require.NoError(t, listener.SetDeadline(time.Now().Add(3*testenv.WaitTimeout)))
	server := harness.Start(t, harness.Environment{"SMTP_PORT": strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), "SMTP_TIMEOUT": "1m"})
	var requests sync.WaitGroup
	defer requests.Wait()

	// More requests stall than the node has database connections.
	for range testenv.MaxConnections + 1 {
		requests.Go(func() {
			response := server.Anonymous().Post("/auth/magic", api.MagicLinkRequest{Email: uuid.NewString() + "@covey.test"})
			assert.Equal(t, http.StatusServiceUnavailable, response.Status)
		})
		connection, err := listener.Accept()
		require.NoError(t, err)
		defer connection.Close()
	}

	server.CreateDriver().Post("/reports", buildDowntownReport()).RequireStatus(http.StatusOK)
}
