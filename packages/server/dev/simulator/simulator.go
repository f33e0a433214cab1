// Package simulator fills a development server with rush-hour traffic: drivers who use the real
// API on plausible commutes, queue behind incidents, report and vote.
package simulator

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm/clause"

	"covey.app/server/internal/account"
	"covey.app/server/internal/app"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/routing"
)

const (
	// driversPerMi puts about five cars on each segment within the probe window.
	driversPerMi = 0.9
	// httpConnectionCount is the number of idle connections that all drivers share.
	httpConnectionCount = 16
)

// leg is one direction of a commute.
type leg struct {
	name    string
	path    roadgraph.Path
	reverse *leg
}

// Simulator holds the simulated drivers of one node.
type Simulator struct {
	node       *app.App
	httpClient *http.Client
	legs       []*leg
	drivers    []*driver
}

// New plans the commutes that lie on the node's network and creates their drivers' accounts.
func New(ctx context.Context, node *app.App, planner *routing.Planner) (*Simulator, error) {
	s := &Simulator{node: node, httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: httpConnectionCount}}}
	network := node.Roads.Current()
	for _, commute := range slices.Concat(SampleCommutes, otherCommutes) {
		outPath, outError := commute.Plan(network, planner)
		returnPath, returnError := commute.Reverse().Plan(network, planner)
		if err := errors.Join(outError, returnError); err != nil {
			node.Logger.Warn("commute is not simulated", "name", commute.Name, "error", err)
			continue
		}
		out := &leg{name: commute.Name, path: outPath}
		out.reverse = &leg{name: commute.Reverse().Name, path: returnPath, reverse: out}
		s.legs = append(s.legs, out, out.reverse)
	}
	for _, leg := range s.legs {
		driverCount := int(leg.path.LengthMi() * driversPerMi)
		for index := range driverCount {
			user, err := s.findOrCreateUser(ctx, fmt.Sprintf("simulated-%d@covey.test", len(s.drivers)))
			if err != nil {
				return nil, err
			}
			offsetMi := (float64(index) + rand.Float64()) / driversPerMi
			s.drivers = append(s.drivers, &driver{simulator: s, user: user, leg: leg, car: newCar(leg.path, offsetMi)})
		}
	}
	return s, nil
}

// Run drives until ctx ends. The node must be about to listen.
func (s *Simulator) Run(ctx context.Context) {
	var drivers sync.WaitGroup
	for _, driver := range s.drivers {
		drivers.Go(func() { driver.run(ctx) })
	}
	drivers.Wait()
}

func (s *Simulator) findOrCreateUser(ctx context.Context, email string) (account.User, error) {
	user := account.NewUser(email)
	user.IsOnboarded, user.SharingEnabled = true, true
	// The assignment changes nothing, but makes RETURNING yield an existing row.
	keepExisting := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}
	err := s.node.DB.WithContext(ctx).Clauses(keepExisting, clause.Returning{}).Create(&user).Error
	return user, err
}

// waitUntil follows the dev clock, which can jump. It returns false when ctx ends first.
func (s *Simulator) waitUntil(ctx context.Context, instant time.Time) bool {
	for s.node.Clock.Now().Before(instant) && ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case <-time.After(250 * time.Millisecond):
		}
	}
	return ctx.Err() == nil
}
