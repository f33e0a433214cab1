package feed_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/feed"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/fakefeed"
	"covey.app/server/test/testenv"
)

type fields = fakefeed.Event

var (
	at = roadgraphtest.At
	// now is 07:00 on Tuesday, January 12, 2027.
	now       = testenv.NewClock().Now()
	startedAt = now.Add(-10 * time.Minute)
	// medianPoint lies between the carriageways of I-10.
	medianPoint = at(1.6, 2.5)
)

func newFreewayEvent(subtype, headline string) fakefeed.Event {
	return fakefeed.NewADOTEvent(1, subtype, headline, "I-10", "West", medianPoint, startedAt)
}

func newCrash(overrides fields) fakefeed.Event {
	return fakefeed.Override(newFreewayEvent("accident", "Crash"), overrides)
}

func newCityEvent(kind string) fakefeed.Event {
	return fakefeed.NewCityEvent(1, kind, "N 3RD ST/E MCDOWELL RD ,PHX", at(2, 3), startedAt)
}

func encodeEvent(t testing.TB, event any) json.RawMessage {
	t.Helper()
	record, err := json.Marshal(event)
	require.NoError(t, err)
	return record
}

func convertAt(t *testing.T, event any, instant time.Time) (incident.PublicIncident, feed.Outcome) {
	t.Helper()
	return feed.ConvertEvent(encodeEvent(t, event), roadgraphtest.NewGrid(t), instant)
}

func requireKept(t *testing.T, event fakefeed.Event) incident.PublicIncident {
	t.Helper()
	converted, outcome := convertAt(t, event, now)
	require.Equal(t, feed.OutcomeKept, outcome)
	return converted
}

func TestEventsAreClassifiedBySubtypeOrCityKind(t *testing.T) {
	plannedEnd := now.Add(time.Hour).Unix()
	for name, c := range map[string]struct {
		event    fakefeed.Event
		expected api.IncidentType
	}{
		"crash code":             {newFreewayEvent("CrashLshoulder", "Crash"), api.IncidentTypeCrash},
		"disabled vehicle code":  {newFreewayEvent("C34Rlane", "Disabled vehicle"), api.IncidentTypeStalledVehicle},
		"spill before weather":   {newFreewayEvent("T1013SPILL", "Fluid spill"), api.IncidentTypeDebris},
		"flooding":               {newFreewayEvent("T1013FLOOD", "Flooding"), api.IncidentTypeWeatherHazard},
		"lane without a cause":   {newFreewayEvent("Leftlane", "Left lane blocked"), api.IncidentTypeHeavySlowdown},
		"closure due to a crash": {newCrash(fields{"EventType": "closures", "EventSubType": "RoadClosedDueToCrash"}), api.IncidentTypeCrash},
		"planned closure":        {newCrash(fields{"EventType": "closures", "EventSubType": "Freewayclosed", "PlannedEndDate": plannedEnd}), api.IncidentTypeRoadwork},
		"unplanned closure":      {newCrash(fields{"EventType": "closures", "EventSubType": "roadClosed"}), api.IncidentTypeHeavySlowdown},
		"special event":          {newCrash(fields{"EventType": "specialEvents", "EventSubType": "Marathon"}), api.IncidentTypeHeavySlowdown},
		"city crash":             {newCityEvent("injury accident"), api.IncidentTypeCrash},
		"city police":            {newCityEvent("police directing traffic"), api.IncidentTypePolice},
		"city notice":            {newCityEvent("BLOCKED: The intersection is blocked."), api.IncidentTypeHeavySlowdown},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, c.expected, requireKept(t, c.event).Type) })
	}
}

func TestValidEventsOfNoUseAreIgnored(t *testing.T) {
	for name, c := range map[string]struct {
		event    fakefeed.Event
		expected feed.Outcome
	}{
		"sign damage":        {newFreewayEvent("signdamaged", "Sign damage"), feed.OutcomeIgnoredType},
		"unknown subtype":    {newFreewayEvent("somethingNew", "Crash"), feed.OutcomeIgnoredType},
		"city building fire": {newCityEvent("building fire"), feed.OutcomeIgnoredType},
		"city without kind":  {newCityEvent(""), feed.OutcomeIgnoredType},
		"outside coverage":   {newCrash(fields{"Latitude": 35.2}), feed.OutcomeIgnoredCoverage},
		"in the future":      {newCrash(fields{"StartDate": now.Unix() + 1}), feed.OutcomeIgnoredTime},
		"ended":              {newCrash(fields{"PlannedEndDate": now.Unix()}), feed.OutcomeIgnoredTime},
		"unknown freeway":    {newCrash(fields{"RoadwayName": "I-17"}), feed.OutcomeIgnoredRoad},
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := convertAt(t, c.event, now)
			assert.Equal(t, c.expected, actual)
		})
	}
}

func TestMalformedRecordsAreRejected(t *testing.T) {
	for name, record := range map[string]any{
		"not an object":     "crash",
		"null":              nil,
		"no id":             newCrash(fields{"ID": nil}),
		"zero position":     newCrash(fields{"Latitude": 0, "Longitude": 0}),
		"text position":     newCrash(fields{"Latitude": "north"}),
		"time out of range": newCrash(fields{"PlannedEndDate": int64(1) << 60}),
		"bad schedule date": newCrash(fields{"RecurrenceSchedules": []any{fields{"StartDate": "soon"}}}),
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := convertAt(t, record, now)
			assert.Equal(t, feed.OutcomeRejected, actual)
		})
	}
}

func TestEmptyStringsAndOldShapesAreAccepted(t *testing.T) {
	converted := requireKept(t, newCrash(fields{
		"ID": "ERS--17", "PlannedEndDate": "", "LatitudeSecondary": 0.0, "EncodedPolyline": nil, "Unknown": []int{1},
	}))

	assert.Nil(t, converted.EndsAt)
}

func TestOnlyAClosedRoadIsAClosure(t *testing.T) {
	for _, c := range []struct {
		headline                string
		isFullClosure, expected bool
	}{
		{"Freeway closed", true, true},
		{"Road marking operations", true, true},
		{"Road closed due to flooding", false, true},
		{"Left lane closed", true, false},
		{"Freeway closed intermittently", true, false},
		{"Rolling closure. Prepare to stop", true, false},
		{"Construction work", false, false},
	} {
		t.Run(c.headline, func(t *testing.T) {
			event := fakefeed.Override(newFreewayEvent("work", c.headline), fields{"EventType": "roadwork", "IsFullClosure": c.isFullClosure})
			assert.Equal(t, c.expected, requireKept(t, event).IsClosure)
		})
	}
}

func TestCityPermitsAndShoulderWorkAreSilent(t *testing.T) {
	roadwork := fields{"EventType": "roadwork"}

	assert.False(t, requireKept(t, fakefeed.NewCityPermit(1, "MCDOWELL RD", at(2.3, 3), startedAt)).IsSpoken)
	assert.False(t, requireKept(t, fakefeed.Override(newFreewayEvent("shoulderclosed", "Shoulder closed"), roadwork)).IsSpoken)
	assert.True(t, requireKept(t, fakefeed.Override(newFreewayEvent("rightlane", "Right lane closed"), roadwork)).IsSpoken)
}

func TestNoteIsALanePhraseAndNeverFeedText(t *testing.T) {
	assert.Equal(t, "Blocking the HOV lane", requireKept(t, newFreewayEvent("crashHOV", "Crash blocking the HOV lane")).Note)
	assert.Equal(t, "2 left lanes closed", requireKept(t, newCrash(fields{"LanesAffected": "2 Left Lanes Closed"})).Note)
	assert.Empty(t, requireKept(t, newCityEvent("accident at 1234 E Palm Ln Apt 5")).Note)
}

func TestCityRecordKeepsItsFeedIDWhenReissued(t *testing.T) {
	first := requireKept(t, newCityEvent("accident"))
	reissued := requireKept(t, fakefeed.Override(newCityEvent("accident"), fields{"ID": 2}))

	assert.Equal(t, first.FeedID, reissued.FeedID)
}

func TestChecksumIgnoresLastUpdated(t *testing.T) {
	original := requireKept(t, newCrash(nil)).Checksum

	assert.Equal(t, original, requireKept(t, newCrash(fields{"LastUpdated": now.Unix()})).Checksum)
	assert.NotEqual(t, original, requireKept(t, newCrash(fields{"LanesAffected": "1 Lane Closed"})).Checksum)
}

func FuzzConvertEvent(f *testing.F) {
	network := roadgraphtest.NewGrid(f)
	end := at(5, 2.5)
	for _, seed := range []fakefeed.Event{
		newCrash(nil), newCityEvent("BLOCKED: West bound"), newNightWork(),
		newCrash(fields{"Description": "Exit ramp closed on ramp from I-10 Westbound to 4th St"}),
		newCrash(fields{"LatitudeSecondary": end.Lat, "LongitudeSecondary": end.Lng, "EncodedPolyline": "_p~iF~ps|U_ulLnnqC"}),
	} {
		f.Add([]byte(encodeEvent(f, seed)))
	}
	f.Fuzz(func(t *testing.T, record []byte) {
		checkConversion(t, network, record)
	})
}

// FuzzEventText varies the text of a valid record, which random bytes rarely reach.
func FuzzEventText(f *testing.F) {
	network := roadgraphtest.NewGrid(f)
	f.Add("ERS", "I-10", "West", "Crash on the exit ramp on I-10 Westbound near 4th St", "")
	f.Add("RADS", "A / 4TH", "", "I10 @ N 4TH ST WB OF - AccidentIncident - accident", "_p~iF~ps|U")
	f.Fuzz(func(t *testing.T, organization, roadwayName, direction, description, polyline string) {
		checkConversion(t, network, encodeEvent(t, newCrash(fields{
			"Organization": organization, "RoadwayName": roadwayName, "DirectionOfTravel": direction,
			"Description": description, "EncodedPolyline": polyline,
		})))
	})
}

func checkConversion(t *testing.T, network *roadgraph.Network, record []byte) {
	converted, outcome := feed.ConvertEvent(record, network, now)
	if outcome != feed.OutcomeKept {
		return
	}
	require.NotEmpty(t, converted.Positions)
	require.True(t, converted.Type.Valid())
	require.Regexp(t, `^[A-Za-z1-8 ]{0,40}$`, converted.Note)
	require.False(t, converted.StartedAt.After(now))
	require.True(t, converted.EndsAt == nil || converted.EndsAt.After(now))
}
