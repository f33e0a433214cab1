// Package deployment runs real `covey serve` processes on loopback, for the load and restart suites.
package deployment

import (
	"cmp"
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/database"
	"covey.app/server/test/testenv"
)

// Options name the storage of a deployment and its size.
type Options struct {
	DatabaseURL, RedisURL, RedisPrefix string
	NodeCount                          int
	// Environment holds further settings of every node, as NAME=value.
	Environment []string
}

// Deployment is a database with a road network, and the nodes that serve it.
type Deployment struct {
	DB    *gorm.DB
	Nodes []*Node

	t           testing.TB
	executable  string
	environment []string
	pickCount   atomic.Int64
}

// Start builds the server, imports ROAD_NETWORK_FILE or the bundled network, and starts the nodes.
func Start(t testing.TB, options Options) *Deployment {
	db, err := database.Open(t.Context(), options.DatabaseURL, testenv.MaxConnections, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	d := &Deployment{DB: db, t: t, executable: filepath.Join(t.TempDir(), "covey"), environment: slices.Concat(os.Environ(), []string{
		"DATABASE_URL=" + options.DatabaseURL, "REDIS_URL=" + options.RedisURL, "REDIS_PREFIX=" + options.RedisPrefix,
		"HOST=127.0.0.1", "METRICS_HOST=127.0.0.1", "PUBLIC_URL=https://covey.test", "LOG_LEVEL=warn",
		"TOKEN_SECRET=" + rand.Text() + rand.Text(), "SMTP_HOST=127.0.0.1", "MAIL_FROM=no-reply@covey.test",
		"AZ511_URL=", "SPEED_FEED_URL=",
		// Every driver signs up within a minute, from one address.
		"BCRYPT_COST=4", "AUTH_RATE_LIMIT_PER_MINUTE=1000000", "ADDRESS_RATE_LIMIT_PER_MINUTE=1000000",
	}, options.Environment)}
	RunProcess(t, exec.Command("go", "build", "-o", d.executable, "covey.app/server/cmd/covey"))

	d.RunCommand("migrate")
	PrintDuration("import-roads", func() { d.RunCommand("import-roads", cmp.Or(os.Getenv("ROAD_NETWORK_FILE"), "--bundled")) })
	for range options.NodeCount {
		node := &Node{deployment: d, port: FindFreePort(t), metricsPort: FindFreePort(t)}
		d.Nodes = append(d.Nodes, node)
		PrintDuration("node start", node.Start)
		fmt.Println("metrics and profiles:", node.getMetricsURL())
	}
	return d
}

// RunCommand runs `covey` with arguments, to its end.
func (d *Deployment) RunCommand(arguments ...string) {
	RunProcess(d.t, d.createCommand(arguments...))
}

func (d *Deployment) createCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(d.executable, arguments...)
	command.Env = slices.Clone(d.environment)
	return command
}

// PickURL returns the address of each node in turn, as a load balancer would.
func (d *Deployment) PickURL() string {
	return d.Nodes[int(d.pickCount.Add(1))%len(d.Nodes)].GetURL()
}

// PrintDuration runs action and prints how long it took.
func PrintDuration(label string, action func()) {
	startedAt := time.Now()
	action()
	fmt.Printf("%s: %.1f s\n", label, time.Since(startedAt).Seconds())
}
