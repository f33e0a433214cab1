package incident_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/ratelimit"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/testenv"
)

const (
	headingEast = 90.0
	headingWest = 270.0
)

func eastbound(eastMi float64) geo.Point {
	return roadgraphtest.At(eastMi, roadgraphtest.EastboundNorthMi)
}
func westbound(eastMi float64) geo.Point {
	return roadgraphtest.At(eastMi, roadgraphtest.WestboundNorthMi)
}

// node is one service on the standard grid, with the changes that it has announced.
type node struct {
	*incident.Service
	t        *testing.T
	db       *gorm.DB
	clock    *clockwork.FakeClock
	networks *roadgraph.Store
	redis    *redis.Client
	prefix   string

	mutex   sync.Mutex
	changes []incident.Change
}

func startNode(t *testing.T) *node {
	t.Helper()
	t.Parallel()
	clock := testenv.NewClock()
	client, prefix := testenv.OpenRedis(t)
	shared := &node{t: t, db: testenv.OpenDatabase(t, clock), clock: clock, redis: client}
	return shared.startPeerWithPrefix(prefix)
}

// startPeer returns another node of the same deployment.
func (n *node) startPeer() *node { return n.startPeerWithPrefix(n.prefix) }

// startUnsubscribedPeer returns a node on the same database that receives no events.
func (n *node) startUnsubscribedPeer() *node { return n.startPeerWithPrefix(n.prefix + "-other") }

func (n *node) startPeerWithPrefix(prefix string) *node {
	peer := &node{t: n.t, db: n.db, clock: n.clock, redis: n.redis, prefix: prefix, networks: roadgraph.NewStore(roadgraphtest.NewGrid(n.t))}
	limiter := ratelimit.NewLimiter(n.redis, prefix, n.clock, testenv.NewLogger(n.t))
	peer.Service = incident.NewService(n.db, n.clock, peer.networks, testenv.StartBus(n.t, n.redis, prefix), limiter)
	peer.OnChange(func(change incident.Change) {
		peer.mutex.Lock()
		defer peer.mutex.Unlock()
		peer.changes = append(peer.changes, change)
	})
	require.NoError(n.t, peer.Reload(n.t.Context()))
	return peer
}

func (n *node) listChangeKinds() []incident.ChangeKind {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	var kinds []incident.ChangeKind
	for _, change := range n.changes {
		kinds = append(kinds, change.Kind)
	}
	return kinds
}

func (n *node) createDriver() account.User { return testenv.CreateUser(n.t, n.db, api.RoleDriver) }

func (n *node) listActive() []api.Incident { return n.ListInBounds(nil) }

func (n *node) tracePath(corners ...geo.Point) roadgraph.Path {
	return roadgraphtest.TracePath(n.t, n.networks.Current(), corners...)
}

func (n *node) listEastbound() []api.Incident {
	return n.ListOnPath(n.tracePath(eastbound(0.25), eastbound(5.75)))
}

func (n *node) listWestbound() []api.Incident {
	return n.ListOnPath(n.tracePath(westbound(5.75), westbound(0.25)))
}

func newCrash(point geo.Point, headingDeg float64) api.ReportInput {
	return api.ReportInput{ClientReportID: uuid.NewString(), Type: api.IncidentTypeCrash, Lat: point.Lat, Lng: point.Lng, HeadingDeg: &headingDeg}
}

func withAge(input api.ReportInput, age time.Duration) api.ReportInput {
	input.AgeSeconds = new(age.Seconds())
	return input
}

func (n *node) reportAs(user account.User, input api.ReportInput) api.ReportResult {
	n.t.Helper()
	result, err := n.CreateReport(n.t.Context(), user, input)
	require.NoError(n.t, err)
	return result
}

// report sends input as a new driver.
func (n *node) report(input api.ReportInput) api.ReportResult {
	n.t.Helper()
	return n.reportAs(n.createDriver(), input)
}

func (n *node) reportCrash() api.Incident {
	n.t.Helper()
	return n.report(newCrash(eastbound(1), headingEast)).Incident
}

// vote sends each of votes as a new driver and returns the incident after the last.
func (n *node) vote(id uuid.UUID, votes ...api.Vote) api.IncidentDetail {
	n.t.Helper()
	var detail api.IncidentDetail
	for _, vote := range votes {
		var err error
		detail, err = n.SetVote(n.t.Context(), n.createDriver(), id, vote)
		require.NoError(n.t, err)
	}
	return detail
}

func (n *node) flag(id uuid.UUID, driverCount int) {
	n.t.Helper()
	for range driverCount {
		require.NoError(n.t, n.AddFlag(n.t.Context(), n.createDriver(), id, api.FlagReasonSpam))
	}
}

func (n *node) moderate(id uuid.UUID, decision incident.Decision) error {
	return n.Moderate(n.t.Context(), id, decision, func(*gorm.DB, *uuid.UUID) error { return nil })
}

// runConcurrently calls run callCount times at once, alternating between two nodes.
func runConcurrently(first, second *node, callCount int, run func(n *node, index int) error) []error {
	failures := make([]error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { failures[index] = run([]*node{first, second}[index%2], index) })
	}
	group.Wait()
	return slices.DeleteFunc(failures, func(err error) bool { return err == nil })
}

func (n *node) createDrivers(count int) []account.User {
	drivers := make([]account.User, count)
	for i := range drivers {
		drivers[i] = n.createDriver()
	}
	return drivers
}
