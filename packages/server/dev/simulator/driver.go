package simulator

import (
	"context"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/test/apiclient"
)

// sessionRenewalInterval is shorter than the lifetime of an access token and of an idle trip.
const sessionRenewalInterval = account.AccessTokenLifetime / 2

// driver drives one commute back and forth through the API.
type driver struct {
	simulator *Simulator
	user      account.User
	leg       *leg
	car       car

	session   api.Session
	renewalAt time.Time
	client    apiclient.Client
	socket    *apiclient.Socket
	tripID    uuid.UUID
	trip      api.TripInput
}

func (d *driver) run(ctx context.Context) {
	node := d.simulator.node
	defer d.disconnect()
	nextProbeAt := node.Clock.Now().Add(probeInterval/30 + rand.N(probeInterval))
	for d.simulator.waitUntil(ctx, nextProbeAt) {
		nextProbeAt = node.Clock.Now().Add(probeInterval)
		if err := d.driveInterval(ctx); err != nil && ctx.Err() == nil {
			node.Logger.Debug("simulated driver reconnects", "error", err)
			d.disconnect()
		}
	}
}

func (d *driver) driveInterval(ctx context.Context) error {
	node := d.simulator.node
	if d.socket == nil || node.Clock.Now().After(d.renewalAt) {
		if err := d.connect(ctx); err != nil {
			return err
		}
	}
	if d.car.hasArrived() {
		if err := d.turnAround(ctx); err != nil {
			return err
		}
	}
	incidents := node.Incidents.ListOnPath(d.leg.path)
	startMi := d.car.offsetMi
	probe := d.car.advance(node.Clock.Now(), incidents)
	message := api.ProbeMessage{Type: api.ProbeMessageTypeProbe, Mph: probe.Mph, SegmentIds: &probe.SegmentIDs}
	if err := d.socket.Send(ctx, message); err != nil {
		return err
	}
	return d.reactToRoad(ctx, startMi, incidents)
}

// connect renews the tokens, the trip and the socket.
func (d *driver) connect(ctx context.Context) (err error) {
	node := d.simulator.node
	d.disconnect()
	if d.session, err = node.Accounts.RefreshSession(ctx, d.session.RefreshToken); err != nil {
		if d.session, err = node.Accounts.CreateSession(ctx, d.user); err != nil {
			return err
		}
	}
	d.renewalAt = node.Clock.Now().Add(sessionRenewalInterval)
	d.client = apiclient.Client{HTTP: d.simulator.httpClient, BaseURL: "http://" + node.Address(), AccessToken: d.session.AccessToken}
	if d.tripID == uuid.Nil {
		err = d.startTrip(ctx)
	} else {
		err = d.saveTrip(ctx)
	}
	if err != nil {
		return err
	}
	d.socket, err = d.client.OpenSocket(ctx, nil)
	return err
}

func (d *driver) disconnect() {
	if d.socket != nil {
		d.socket.Close()
		d.socket = nil
	}
}

func (d *driver) turnAround(ctx context.Context) error {
	d.trip.EndedAt = new(d.simulator.node.Clock.Now())
	err := d.saveTrip(ctx)
	d.tripID, d.leg = uuid.Nil, d.leg.reverse
	d.car = newCar(d.leg.path, 0)
	if err != nil {
		return err
	}
	return d.startTrip(ctx)
}

func (d *driver) startTrip(ctx context.Context) error {
	routeID, err := d.saveRoute(ctx)
	if err != nil {
		return err
	}
	d.tripID = uuid.New()
	d.trip = api.TripInput{RouteID: routeID, StartedAt: d.simulator.node.Clock.Now()}
	return d.saveTrip(ctx)
}

func (d *driver) saveTrip(ctx context.Context) error {
	return d.client.Send(ctx, http.MethodPut, "/trips/"+d.tripID.String(), d.trip, nil)
}

// saveRoute creates the route of the current leg, or updates the one of an earlier run.
func (d *driver) saveRoute(ctx context.Context) (uuid.UUID, error) {
	var routes api.RouteList
	if err := d.client.Send(ctx, http.MethodGet, "/routes", nil, &routes); err != nil {
		return uuid.Nil, err
	}
	method, path := http.MethodPost, "/routes"
	for _, route := range routes.Items {
		if route.Name == d.leg.name {
			method, path = http.MethodPut, "/routes/"+route.ID.String()
		}
	}
	var saved api.Route
	err := d.client.Send(ctx, method, path, NewRouteInput(d.leg.name, "#0761E0", d.leg.path), &saved)
	return saved.ID, err
}
