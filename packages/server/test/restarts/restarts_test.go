// Package restarts_test restarts PostgreSQL, Redis and a node under two real `covey serve` processes.
// It starts its own PostgreSQL and Redis servers, and holds one benchmark, which runs once:
// `npm run bench -- --only restarts`.
package restarts_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/deployment"
	"covey.app/server/test/roadenv"
)

const (
	// The writers run for writeMargin before and after each outage.
	writeMargin    = 2 * time.Second
	outageDuration = 5 * time.Second
	// recoveryTimeout is longer than feed.PollInterval.
	recoveryTimeout = 2 * time.Minute

	reportSampleCount   = 30
	slowdownSampleCount = 3
	// slowMph is red or dark red on any freeway.
	slowMph = 15
)

// BenchmarkRestarts fails when anything acknowledged is lost, a call gets a refusal other than 503,
// a driver misses an incident or receives it twice, or a periodic job does not resume.
func BenchmarkRestarts(b *testing.B) {
	f := startFixture(b)
	subscribers := []*subscriber{f.startSubscriber(f.Nodes[0]), f.startSubscriber(f.Nodes[1])}
	fmt.Println("\nNo fault")
	f.printDelays(subscribers[1])

	for _, fault := range []struct {
		name        string
		stop, start func()
	}{
		{"PostgreSQL shuts down (fast)", func() { f.postgres.stop("fast") }, f.postgres.start},
		{"PostgreSQL crashes (immediate)", func() { f.postgres.stop("immediate") }, f.postgres.start},
		{"A node is killed", f.Nodes[1].Kill, f.Nodes[1].Start},
		{"Redis is killed and returns empty", f.redis.kill, f.redis.start},
	} {
		fmt.Printf("\n%s\n", fault.name)
		w := f.runWriters(func() {
			time.Sleep(writeMargin)
			fault.stop()
			time.Sleep(outageDuration)
			fault.start()
			time.Sleep(writeMargin)
		})
		f.waitForStoredIncidents(subscribers)
		w.checkAcknowledgedIDs()
		f.printDelays(subscribers[1])
	}

	f.checkPeriodicJobs()
	for _, s := range subscribers {
		assert.Empty(b, s.listRepeatedIncidentIDs(), "repeated incident_new events")
	}
	assert.Equal(b, 1, subscribers[0].getConnectionCount(), "connections to the node that was not killed")
}

func (f *fixture) waitUntil(awaited string, condition func() bool) {
	require.Eventually(f.b, condition, recoveryTimeout, time.Millisecond, "timeout while waiting for %s", awaited)
}

func (f *fixture) waitForStoredIncidents(subscribers []*subscriber) {
	var incidentIDs []string
	require.NoError(f.b, f.DB.Table("incidents").Pluck("id", &incidentIDs).Error)
	deployment.PrintDuration("wait until the drivers on both nodes know every incident", func() {
		for _, s := range subscribers {
			f.waitUntil("the stored incidents", func() bool { return s.hasIncidents(incidentIDs...) })
		}
	})
}

// printDelays measures from the first node to receiver, who is on the second.
func (f *fixture) printDelays(receiver *subscriber) {
	var reportDelaysMs, slowdownDelaysMs []float64
	for len(reportDelaysMs) < reportSampleCount {
		if delay, isNew := f.measureReportDelay(receiver); isNew {
			reportDelaysMs = append(reportDelaysMs, delay.Seconds()*1000)
		}
	}
	for range slowdownSampleCount {
		slowdownDelaysMs = append(slowdownDelaysMs, f.measureSlowdownDelay(receiver).Seconds()*1000)
	}
	printPercentiles("report to the other node's socket", reportDelaysMs)
	printPercentiles("third slow probe to red on the other node's socket", slowdownDelaysMs)
}

func printPercentiles(label string, valuesMs []float64) {
	fmt.Printf("%s: p50 %.0f ms, at most %.0f ms\n", label, roadenv.GetPercentile(valuesMs, 50), roadenv.GetPercentile(valuesMs, 100))
}

func (f *fixture) measureReportDelay(receiver *subscriber) (delay time.Duration, isNew bool) {
	reporter, report := f.startTrip(f.Nodes[0]), f.buildRandomReport()
	var result api.ReportResult
	sentAt := time.Now()
	require.NoError(f.b, reporter.Send(f.b.Context(), http.MethodPost, "/reports", report, &result))
	f.waitUntil("incident_new", func() bool { return receiver.hasIncidents(result.Incident.ID.String()) })
	return time.Since(sentAt), !result.IsMerged
}

func (f *fixture) measureSlowdownDelay(receiver *subscriber) time.Duration {
	segmentID := f.takeUnusedSegmentID()
	var sentAt time.Time
	for range traffic.MinDriverCount {
		socket, err := f.startTrip(f.Nodes[0]).OpenSocket(f.b.Context(), nil)
		require.NoError(f.b, err)
		sentAt = time.Now()
		require.NoError(f.b, socket.Send(f.b.Context(), api.ProbeMessage{Type: api.ProbeMessageTypeProbe, Mph: slowMph, SegmentIds: &[]string{segmentID}}))
		socket.Close()
	}
	f.waitUntil("a red segment", func() bool {
		color := receiver.getColor(segmentID)
		return color == api.TrafficColorRed || color == api.TrafficColorDarkRed
	})
	return time.Since(sentAt)
}

// checkPeriodicJobs requires a further feed poll, and that the expiry job clears every incident.
func (f *fixture) checkPeriodicJobs() {
	pollCount := f.feed.Events.GetRequestCount()
	require.NoError(f.b, f.DB.Exec("UPDATE incidents SET expires_at = now()").Error)
	deployment.PrintDuration("\nthe expiry job and the feed poll have run again", func() {
		f.waitUntil("the expiry job", func() bool {
			var activeCount int64
			return f.DB.Table("incidents").Where("status = 'active'").Count(&activeCount).Error == nil && activeCount == 0
		})
		f.waitUntil("a feed poll", func() bool { return f.feed.Events.GetRequestCount() > pollCount })
	})
}
