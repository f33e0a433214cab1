package community

import (
	"math"
	"slices"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

const (
	// sectionStepMi is the resolution at which a road is divided where its color changes.
	sectionStepMi = 1.5
	// minSectionMi leaves out the short links between two roads.
	minSectionMi = 0.2
	// minTrendChangeMph is the change between the halves of traffic.ProbeWindow that makes a trend.
	minTrendChangeMph = 5
)

// ListSections divides path by road, and a road where its drivers' color changes.
// Ramps and residential streets are left out.
func (s *Service) ListSections(path roadgraph.Path) []api.CommunitySection {
	sections := []api.CommunitySection{}
	for _, road := range path.SplitSections() {
		spans := slices.DeleteFunc(slices.Clone(road.Spans), func(span roadgraph.Span) bool { return !isCounted(span) })
		if road.Road.Class == api.RoadClassRamp || len(spans) == 0 || sumLengthMi(spans) < min(minSectionMi, path.LengthMi()/2) {
			continue
		}
		for _, run := range s.splitByColor(spans) {
			sections = append(sections, s.describeSection(run))
		}
	}
	for index := 1; index < len(sections); index++ {
		nameBoundary(&sections[index-1], &sections[index])
	}
	return sections
}

// nameBoundary names the point between two sections after the other road, or one cross street.
func nameBoundary(before, after *api.CommunitySection) {
	if before.Road.Name == after.Road.Name {
		before.ToStreet = after.FromStreet
	} else if before.Road.Name != "" && after.Road.Name != "" {
		before.ToStreet, after.FromStreet = new(after.Road.Name), new(before.Road.Name)
	}
}

// splitByColor cuts spans into equal steps and joins neighboring steps of one color.
func (s *Service) splitByColor(spans []roadgraph.Span) [][]roadgraph.Span {
	lengthMi := sumLengthMi(spans)
	stepMi := lengthMi / max(1, math.Floor(lengthMi/sectionStepMi))
	var runs [][]roadgraph.Span
	var previousColor api.TrafficColor
	for len(spans) > 0 {
		spanCount := 1
		for spanCount < len(spans) && sumLengthMi(spans[:spanCount]) < stepMi-spans[spanCount].LengthMi/2 {
			spanCount++
		}
		if sumLengthMi(spans[spanCount:]) < stepMi/2 {
			spanCount = len(spans)
		}
		step := spans[:spanCount]
		color := getSectionColor(step, s.listSamples(step))
		if color != previousColor {
			runs = append(runs, nil)
		}
		runs[len(runs)-1] = append(runs[len(runs)-1], step...)
		spans, previousColor = spans[spanCount:], color
	}
	return runs
}

func (s *Service) describeSection(spans []roadgraph.Span) api.CommunitySection {
	first, last := spans[0], spans[len(spans)-1]
	samples := s.listSamples(spans)
	section := api.CommunitySection{
		Road:       first.Segment.Road.ToAPI(),
		FromStreet: first.Segment.Road.ToAPI().CrossStreet,
		ToStreet:   last.Segment.Road.ToAPI().CrossStreet,
		OffsetMi:   first.OffsetMi,
		LengthMi:   sumLengthMi(spans),
		Color:      api.TrafficColorGrey,
	}
	if mph, driverCount := traffic.GetMedianOfDrivers(samples); driverCount >= traffic.MinDriverCount {
		section.Color = traffic.GetColor(mph, getFreeFlowMph(spans))
		section.Drivers, section.Mph = &driverCount, new(roundMph(mph))
		section.Trend = getTrend(samples, s.clock.Now())
	}
	return section
}

func (s *Service) listSamples(spans []roadgraph.Span) []traffic.Sample {
	return s.traffic.ListSamples(roadgraph.Path{Spans: spans}.SegmentIDs())
}

func getSectionColor(spans []roadgraph.Span, samples []traffic.Sample) api.TrafficColor {
	mph, driverCount := traffic.GetMedianOfDrivers(samples)
	if driverCount < traffic.MinDriverCount {
		return api.TrafficColorGrey
	}
	return traffic.GetColor(mph, getFreeFlowMph(spans))
}

// getTrend compares the two halves of the probe window. It returns nil unless each has 3 drivers.
func getTrend(samples []traffic.Sample, now time.Time) *api.SpeedTrend {
	earlier, later := make([]traffic.Sample, 0, len(samples)), make([]traffic.Sample, 0, len(samples))
	middle := now.Add(-traffic.ProbeWindow / 2)
	for _, sample := range samples {
		if sample.GetRecordedAt().Before(middle) {
			earlier = append(earlier, sample)
		} else {
			later = append(later, sample)
		}
	}
	earlierMph, earlierCount := traffic.GetMedianOfDrivers(earlier)
	laterMph, laterCount := traffic.GetMedianOfDrivers(later)
	switch {
	case min(earlierCount, laterCount) < traffic.MinDriverCount:
		return nil
	case laterMph <= earlierMph-minTrendChangeMph:
		return new(api.SpeedTrendSlowing)
	case laterMph >= earlierMph+minTrendChangeMph:
		return new(api.SpeedTrendImproving)
	default:
		return new(api.SpeedTrendSteady)
	}
}

func getFreeFlowMph(spans []roadgraph.Span) float64 {
	hours := 0.0
	for _, span := range spans {
		hours += span.LengthMi / span.FreeFlowMph()
	}
	return sumLengthMi(spans) / hours
}

func sumLengthMi(spans []roadgraph.Span) float64 {
	lengthMi := 0.0
	for _, span := range spans {
		lengthMi += span.LengthMi
	}
	return lengthMi
}
