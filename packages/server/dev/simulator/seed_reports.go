package simulator

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
)

// seededReport is a report from before the server started, with what other drivers made of it.
type seededReport struct {
	sighting
	legName string
	// routeShare is its position as a share of the leg's length.
	routeShare                                  float64
	age                                         time.Duration
	stillCount, goneCount, flagCount, warnCount int
}

var seededReports = []seededReport{
	{sighting: debrisSighting, legName: "Commute", routeShare: 0.36, age: 95 * time.Minute, goneCount: 3, warnCount: 12},
	{sighting: policeSighting, legName: "Commute", routeShare: 0.2, age: 21 * time.Minute, stillCount: 1, warnCount: 9},
	{sighting: crashSighting, legName: "Commute", routeShare: 0.53, age: 6 * time.Minute, stillCount: 3, warnCount: 14},
	{sighting: stallSighting, legName: "Commute return", routeShare: 0.3, age: 14 * time.Minute, stillCount: 1, warnCount: 5},
	{sighting: debrisSighting, legName: "Gilbert to Sky Harbor", routeShare: 0.3, age: 25 * time.Minute, stillCount: 2, goneCount: 2, warnCount: 11},
	{sighting: policeSighting, legName: "Desert Ridge to downtown", routeShare: 0.5, age: 9 * time.Minute, warnCount: 4},
	{sighting: sighting{api.IncidentTypeCrash, "Need a tow? Best prices in town, call now"}, legName: "Avondale to downtown", routeShare: 0.6, age: 12 * time.Minute, flagCount: 5},
}

// seedReports does nothing while the reports of an earlier run are active.
func (s *Simulator) seedReports(ctx context.Context) error {
	isReported := func(incident api.Incident) bool { return incident.Source == api.IncidentSourceCommunity }
	if slices.ContainsFunc(s.node.Incidents.ListInBounds(nil), isReported) {
		return nil
	}
	for index, report := range seededReports {
		legIndex := slices.IndexFunc(s.legs, func(leg *leg) bool { return leg.name == report.legName })
		if legIndex < 0 {
			continue
		}
		path := s.legs[legIndex].path
		result, err := s.node.Incidents.CreateReport(ctx, s.drivers[index].user, report.newReport(path, report.routeShare*path.LengthMi()))
		if err != nil {
			return err
		}
		if err := s.addReactions(ctx, result.Incident.ID, report); err != nil {
			return err
		}
		// The API accepts no report older than ten minutes.
		err = s.node.DB.WithContext(ctx).Table("incidents").Where("id = ?", result.Incident.ID).
			Updates(map[string]any{"created_at": s.node.Clock.Now().Add(-report.age), "version": gorm.Expr("version + 1")}).Error
		if err != nil {
			return err
		}
	}
	return s.node.Incidents.Reload(ctx)
}

// addReactions stores the alerts, votes and flags of drivers who made none of seededReports.
func (s *Simulator) addReactions(ctx context.Context, incidentID uuid.UUID, report seededReport) error {
	incidents := s.node.Incidents
	var failures []error
	for index, driver := range s.drivers[len(seededReports):] {
		if index < report.warnCount {
			failures = append(failures, incidents.AcknowledgeAlert(ctx, driver.user, incidentID))
		}
	}
	votes := slices.Concat(slices.Repeat([]api.Vote{api.VoteStill}, report.stillCount), slices.Repeat([]api.Vote{api.VoteGone}, report.goneCount))
	for index, vote := range votes {
		_, err := incidents.SetVote(ctx, s.drivers[len(seededReports)+index].user, incidentID, vote)
		failures = append(failures, err)
	}
	for index := range report.flagCount {
		failures = append(failures, incidents.AddFlag(ctx, s.drivers[len(seededReports)+index].user, incidentID, api.FlagReasonSpam))
	}
	return errors.Join(failures...)
}
