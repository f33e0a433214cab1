package simulator

import (
	"context"
	"math/rand/v2"
	"time"

	"covey.app/server/internal/traffic"
)

const (
	// warmUpDuration lets the first cars clear the longest queue.
	warmUpDuration         = 20 * time.Minute
	earlierTrafficDuration = 3 * time.Hour
	// Departures become more frequent from the first gap to the last.
	firstDepartureGap = 20 * time.Minute
	lastDepartureGap  = 3 * time.Minute
)

// Seed stores what happened before the server started: reports, probes and hourly history.
func (s *Simulator) Seed(ctx context.Context) error {
	if len(s.legs) == 0 {
		return nil
	}
	if err := s.seedReports(ctx); err != nil {
		return err
	}
	probes, err := s.warmUpDrivers(ctx)
	if err != nil {
		return err
	}
	if isFirstRunToday := s.node.Community.CountDriversToday(s.legs[0].path) == nil; isFirstRunToday {
		probes = append(s.listEarlierProbes(), probes...)
		if err := s.seedHistory(ctx); err != nil {
			return err
		}
	}
	return s.node.Traffic.StoreProbes(ctx, probes)
}

// warmUpDrivers moves every driver through the last minutes, so that speeds exist at once.
func (s *Simulator) warmUpDrivers(ctx context.Context) ([]traffic.Probe, error) {
	var probes []traffic.Probe
	end := s.node.Clock.Now().Add(-probeInterval)
	for _, driver := range s.drivers {
		pseudonym, err := s.node.Traffic.GetPseudonym(ctx, driver.user.ID)
		if err != nil {
			return nil, err
		}
		start := end.Add(-warmUpDuration)
		legProbes := s.replayDrive(&driver.car, pseudonym, start, end)
		if driver.car.hasArrived() {
			driver.leg, driver.car = driver.leg.reverse, newCar(driver.leg.reverse.path, 0)
			arrivedAt := start.Add(time.Duration(len(legProbes)) * probeInterval)
			legProbes = append(legProbes, s.replayDrive(&driver.car, pseudonym, arrivedAt, end)...)
		}
		probes = append(probes, legProbes...)
	}
	return probes, nil
}

// listEarlierProbes returns the trips of drivers who have left the road.
func (s *Simulator) listEarlierProbes() []traffic.Probe {
	var probes []traffic.Probe
	end := s.node.Clock.Now().Add(-traffic.ProbeWindow)
	for _, leg := range s.legs {
		for age := earlierTrafficDuration; age > 0; {
			earlierCar := newCar(leg.path, 0)
			probes = append(probes, s.replayDrive(&earlierCar, traffic.Pseudonym(rand.Int64()), end.Add(-age), end)...)
			ageShare := float64(age) / float64(earlierTrafficDuration)
			age -= lastDepartureGap + time.Duration(ageShare*float64(firstDepartureGap-lastDepartureGap))
		}
	}
	return probes
}

// replayDrive advances car from start until end or its arrival, and returns its probes.
func (s *Simulator) replayDrive(car *car, pseudonym traffic.Pseudonym, start, end time.Time) []traffic.Probe {
	var probes []traffic.Probe
	incidents := s.node.Incidents.ListOnPath(car.path)
	for now := start.Add(probeInterval); !now.After(end) && !car.hasArrived(); now = now.Add(probeInterval) {
		probe := car.advance(now, incidents)
		probe.Driver = pseudonym
		probes = append(probes, probe)
	}
	return probes
}

// seedHistory stores the last weekday's speeds on the sample commutes, for their forecasts.
func (s *Simulator) seedHistory(ctx context.Context) error {
	currentHour := s.node.Clock.Now().Truncate(time.Hour)
	sampleLegs := s.legs[:min(len(s.legs), 2*len(SampleCommutes))]
	for hourIndex := range 24 {
		sampledAt := traffic.ListHistoryHours(currentHour.Add(time.Duration(hourIndex) * time.Hour))[0]
		mphBySegmentID := map[string]float64{}
		for _, leg := range sampleLegs {
			for _, span := range leg.path.Spans {
				mphBySegmentID[span.Segment.ID] = getUsualMph(span.Segment, sampledAt)
			}
		}
		if err := s.node.Traffic.StoreHistory(ctx, sampledAt, mphBySegmentID); err != nil {
			return err
		}
	}
	return nil
}
