// Package harness starts real server nodes for API tests, each test with its own
// database, Redis prefix, SMTP sink and fake clock.
package harness

import (
	"maps"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/app"
	"covey.app/server/internal/config"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/smtpsink"
	"covey.app/server/test/testenv"
)

// Server is one running node. Background jobs are off; run one with App.Jobs.RunTask.
type Server struct {
	App   *app.App
	Clock *clockwork.FakeClock
	Mail  *smtpsink.Sink
	// URL is http://127.0.0.1:PORT.
	URL string

	t           testing.TB
	environment map[string]string
	network     *roadgraph.Network
	httpClient  *http.Client
	stopOnce    sync.Once
}

// Environment overrides configuration variables.
type Environment = map[string]string

// Start returns a node on the bundled road network that stops after the test.
// A parallel test calls t.Parallel first.
func Start(t testing.TB, overrides ...Environment) *Server {
	t.Helper()
	return StartOnNetwork(t, GetBundledNetwork(t), overrides...)
}

// StartOnNetwork is Start with another road network, or with none for nil.
func StartOnNetwork(t testing.TB, network *roadgraph.Network, overrides ...Environment) *Server {
	t.Helper()
	databaseURL := testenv.CreateDatabase(t)
	_, redisPrefix := testenv.OpenRedis(t)
	sink, err := smtpsink.Start()
	require.NoError(t, err)
	t.Cleanup(sink.Close)

	environment := Environment{
		"DATABASE_URL":               databaseURL,
		"DATABASE_MAX_CONNECTIONS":   strconv.Itoa(testenv.MaxConnections),
		"REDIS_URL":                  testenv.GetRedisURL(),
		"REDIS_PREFIX":               redisPrefix,
		"HOST":                       "127.0.0.1",
		"PORT":                       "0",
		"PUBLIC_URL":                 "https://covey.test",
		"JOBS_ENABLED":               "false",
		"TOKEN_SECRET":               strings.Repeat("t", config.MinSecretLength),
		"BCRYPT_COST":                "4",
		"AUTH_RATE_LIMIT_PER_MINUTE": "1000",
		"USER_RATE_LIMIT_PER_MINUTE": "1000000",
		"SMTP_HOST":                  "127.0.0.1",
		"SMTP_PORT":                  strconv.Itoa(sink.Port),
		"SMTP_SECURITY":              "none",
		"MAIL_FROM":                  "Covey <no-reply@covey.test>",
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	return startNode(t, environment, testenv.NewClock(), sink, network)
}

// StartNode returns another node of the same deployment. After Stop, it acts as a restart.
func (s *Server) StartNode() *Server {
	s.t.Helper()
	return startNode(s.t, s.environment, s.Clock, s.Mail, s.network)
}

// Stop shuts the node down gracefully.
func (s *Server) Stop() {
	s.stopOnce.Do(func() {
		s.httpClient.CloseIdleConnections()
		require.NoError(s.t, s.App.Close())
	})
}

func startNode(t testing.TB, environment Environment, clock *clockwork.FakeClock, sink *smtpsink.Sink, network *roadgraph.Network) *Server {
	t.Helper()
	settings, err := config.Load(environment)
	require.NoError(t, err)
	application, err := app.New(t.Context(), settings, clock, testenv.NewLogger(t))
	require.NoError(t, err)
	server := &Server{
		App:         application,
		Clock:       clock,
		Mail:        sink,
		t:           t,
		environment: environment,
		network:     network,
		httpClient:  &http.Client{Transport: &http.Transport{}, Timeout: 3 * testenv.WaitTimeout},
	}
	t.Cleanup(server.Stop)
	if network != nil {
		application.Roads.Replace(t.Context(), network)
	}
	require.NoError(t, application.Start(t.Context()))
	server.URL = "http://" + application.Address()
	return server
}
