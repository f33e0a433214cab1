package restarts_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/test/apiclient"
	"covey.app/server/test/harness"
)

const (
	writerCount   = 4
	writeInterval = 20 * time.Millisecond
	retryDelay    = 200 * time.Millisecond
)

// column names where an acknowledged id must be stored.
type column struct{ table, name string }

var (
	routeColumn      = column{"routes", "id"}
	tripColumn       = column{"trips", "id"}
	impressionColumn = column{"ad_impressions", "id"}
	reportColumn     = column{"incident_reports", "client_report_id"}
)

// writers store routes, trips, impressions and reports on every node, and retry as the app's outboxes do.
type writers struct {
	*fixture

	mutex           sync.Mutex
	acknowledgedIDs map[column][]string
	retryCount      int
}

// runWriters calls action while the writers run, and returns when each has finished its last drive.
func (f *fixture) runWriters(action func()) *writers {
	w := &writers{fixture: f, acknowledgedIDs: map[column][]string{}}
	ctx, stop := context.WithCancel(f.b.Context())
	var running sync.WaitGroup
	defer running.Wait()
	defer stop()
	for range writerCount {
		running.Go(func() {
			for ctx.Err() == nil && assert.NoError(f.b, w.writeDrive()) {
				time.Sleep(writeInterval)
			}
		})
	}
	action()
	return w
}

// writeDrive uses a new driver, since one driver's routes, banners and reports are limited.
func (w *writers) writeDrive() error {
	var client apiclient.Client
	err := w.retryUntilAnswered(func() (err error) {
		client, _, err = w.signUp(w.PickURL())
		return err
	})
	if err != nil {
		return err
	}
	send := func(method, path string, body, result any) error {
		return w.retryUntilAnswered(func() error {
			client.BaseURL = w.PickURL()
			return client.Send(w.b.Context(), method, path, body, result)
		})
	}

	var route api.Route
	err = w.retryUntilAnswered(func() error {
		// An attempt whose reply was lost may have taken its name.
		input := w.commute
		input.Name, client.BaseURL = uuid.NewString(), w.PickURL()
		return client.Send(w.b.Context(), http.MethodPost, "/routes", input, &route)
	})
	if err != nil {
		return err
	}
	w.addAcknowledged(routeColumn, route.ID.String())

	tripID := uuid.NewString()
	if err := send(http.MethodPut, "/trips/"+tripID, api.TripInput{RouteID: route.ID, StartedAt: time.Now()}, nil); err != nil {
		return err
	}
	w.addAcknowledged(tripColumn, tripID)

	report := w.buildRandomReport()
	if err := send(http.MethodPost, "/reports", report, nil); err != nil {
		return err
	}
	w.addAcknowledged(reportColumn, report.ClientReportID)

	var delivery api.AdDelivery
	if err := send(http.MethodGet, "/ads/next?kind=banner", nil, &delivery); err != nil {
		return err
	}
	err = send(http.MethodPost, "/ads/impression", harness.Object{"deliveryId": delivery.DeliveryID}, nil)
	if errors.Is(err, ad.ErrDeliveryNotFound) {
		// A crash of PostgreSQL can lose a reservation, whose commit is not flushed.
		return nil
	}
	if err == nil {
		w.addAcknowledged(impressionColumn, delivery.DeliveryID.String())
	}
	return err
}

// retryUntilAnswered retries after a lost connection and after a 503. It returns any other refusal.
func (w *writers) retryUntilAnswered(call func() error) error {
	for deadline := time.Now().Add(recoveryTimeout); ; time.Sleep(retryDelay) {
		err := call()
		refusal, isRefusal := errors.AsType[*apperror.Error](err)
		if err == nil || (isRefusal && refusal.Status != http.StatusServiceUnavailable) || time.Now().After(deadline) {
			return err
		}
		w.mutex.Lock()
		w.retryCount++
		w.mutex.Unlock()
	}
}

func (w *writers) addAcknowledged(target column, id string) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.acknowledgedIDs[target] = append(w.acknowledgedIDs[target], id)
}

func (w *writers) checkAcknowledgedIDs() {
	fmt.Println("retried calls:", w.retryCount)
	for _, target := range []column{routeColumn, tripColumn, reportColumn, impressionColumn} {
		var storedIDs []string
		require.NoError(w.b, w.DB.Table(target.table).Pluck(target.name+"::text", &storedIDs).Error)
		acknowledgedIDs := w.acknowledgedIDs[target]
		lostIDs := slices.DeleteFunc(slices.Clone(acknowledgedIDs), func(id string) bool { return slices.Contains(storedIDs, id) })
		fmt.Printf("%s: %d acknowledged, %d lost\n", target.table, len(acknowledgedIDs), len(lostIDs))
		assert.NotEmpty(w.b, acknowledgedIDs, target.table)
		assert.Empty(w.b, lostIDs, target.table)
	}
}
