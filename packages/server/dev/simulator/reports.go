package simulator

import (
	"context"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// reportChance per probe gives the whole city a new report about every four minutes.
	reportChance = 1.0 / 3000
	// alertDistanceMi is the app's default.
	alertDistanceMi = 2
	// incidentDuration is when an incident really ends, after which drivers vote it gone.
	incidentDuration = 40 * time.Minute
	stillVoteChance  = 0.15
	goneVoteChance   = 0.6
)

// sighting is something that a driver can report.
type sighting struct {
	incidentType api.IncidentType
	note         string
}

var (
	crashSighting  = sighting{api.IncidentTypeCrash, "Two cars, left lane blocked"}
	policeSighting = sighting{api.IncidentTypePolice, ""}
	debrisSighting = sighting{api.IncidentTypeDebris, "Ladder in the right lane"}
	stallSighting  = sighting{api.IncidentTypeStalledVehicle, "Pickup on the shoulder"}
	sightings      = []sighting{
		crashSighting, policeSighting, policeSighting, debrisSighting, stallSighting,
		{api.IncidentTypeStalledVehicle, ""},
		{api.IncidentTypeRoadwork, "Cones in the right lane"},
		{api.IncidentTypeHeavySlowdown, ""},
	}
)

func (s sighting) newReport(path roadgraph.Path, offsetMi float64) api.ReportInput {
	point, headingDeg := geo.Locate(path.Geometry, offsetMi)
	return api.ReportInput{
		ClientReportID: uuid.NewString(),
		Type:           s.incidentType,
		Lat:            point.Lat,
		Lng:            point.Lng,
		HeadingDeg:     &headingDeg,
		Note:           &s.note,
	}
}

// reactToRoad acknowledges alerts, votes and reports for the distance driven since startMi.
func (d *driver) reactToRoad(ctx context.Context, startMi float64, incidents []api.Incident) error {
	now := d.simulator.node.Clock.Now()
	for _, incident := range incidents {
		path := "/incidents/" + incident.ID.String()
		distanceMi := *incident.OffsetMi - d.car.offsetMi
		if distanceMi > 0 && distanceMi <= alertDistanceMi {
			if err := d.client.Send(ctx, http.MethodPost, path+"/alerts", nil, nil); err != nil {
				return err
			}
		}
		hasPassed := *incident.OffsetMi > startMi && distanceMi <= 0
		if vote, isCast := chooseVote(incident, now); hasPassed && isCast {
			if err := d.client.Send(ctx, http.MethodPut, path+"/vote", map[string]api.Vote{"vote": vote}, nil); err != nil {
				return err
			}
		}
	}
	if rand.Float64() >= reportChance {
		return nil
	}
	report := sightings[rand.N(len(sightings))].newReport(d.leg.path, d.car.offsetMi)
	report.TripID = &d.tripID
	return d.client.Send(ctx, http.MethodPost, "/reports", report, nil)
}

func chooseVote(incident api.Incident, now time.Time) (vote api.Vote, isCast bool) {
	if incident.Source != api.IncidentSourceCommunity {
		return "", false
	}
	if now.Sub(incident.CreatedAt) < incidentDuration {
		return api.VoteStill, rand.Float64() < stillVoteChance
	}
	return api.VoteGone, rand.Float64() < goneVoteChance
}
