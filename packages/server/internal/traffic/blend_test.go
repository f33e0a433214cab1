package traffic

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/api"
)

var testStart = time.Date(2027, time.January, 12, 14, 0, 0, 0, time.UTC)

// createProbes returns one probe on segment "a" per speed, each from another driver.
func createProbes(recordedAt time.Time, speeds ...float64) []Probe {
	probes := make([]Probe, len(speeds))
	for index, mph := range speeds {
		probes[index] = Probe{Driver: Pseudonym(index + 1), SegmentIDs: []string{"a"}, Mph: mph, RecordedAt: recordedAt}
	}
	return probes
}

// createLoneProbes returns probes of one driver, a second apart, that end at testStart.
func createLoneProbes(count int, mph float64) []Probe {
	probes := make([]Probe, count)
	for index := range probes {
		probes[index] = Probe{Driver: 99, SegmentIDs: []string{"a"}, Mph: mph, RecordedAt: testStart.Add(-time.Duration(index) * time.Second)}
	}
	return probes
}

// computeSpeed returns the speed of segment "a" at now. Its Source is empty when it is grey.
func computeSpeed(e *engine, now time.Time) Speed {
	e.recomputeSpeeds(now)
	speed, _ := e.snapshot.Load().Get("a")
	return speed
}

func TestTheSpeedFollowsTheBlendRule(t *testing.T) {
	cases := []struct {
		name           string
		probes         []Probe
		publicMph      float64
		expectedMph    float64
		expectedSource api.SpeedSource
	}{
		{"three probes blend with the public speed", createProbes(testStart, 10, 20, 60), 50, 32, "blended"},
		{"two probes leave the public speed", createProbes(testStart, 10, 20), 50, 50, "public"},
		{"three drivers stand alone", createProbes(testStart, 10, 20, 60), 0, 20, "community"},
		{"an even count averages the middle two", createProbes(testStart, 10, 20, 30, 60), 0, 25, "community"},
		{"two drivers with many probes stay grey", append(createLoneProbes(5, 20), createProbes(testStart, 20)...), 0, 0, ""},
		{"one car cannot outvote three", append(createLoneProbes(99, 4), createProbes(testStart, 60, 60, 60)...), 0, 60, "community"},
		{"standing traffic is 1 mph", createProbes(testStart, 0, 0, 0), 0, 1, "community"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			e := newEngine()
			e.addProbes(testCase.probes, testStart)
			if testCase.publicMph > 0 {
				e.addPublicSpeeds([]PublicSpeed{{"a", testCase.publicMph, testStart}})
			}

			actual := computeSpeed(e, testStart)

			assert.Equal(t, testCase.expectedMph, actual.Mph)
			assert.Equal(t, testCase.expectedSource, actual.Source)
		})
	}
}

func TestProbesCountFor10MinutesAndAPublicSpeedFor15(t *testing.T) {
	e := newEngine()
	e.addProbes(createProbes(testStart, 20, 20, 20), testStart)
	e.addPublicSpeeds([]PublicSpeed{{"a", 50, testStart}})

	assert.Equal(t, api.SpeedSourceBlended, computeSpeed(e, testStart.Add(10*time.Minute)).Source)
	assert.Equal(t, api.SpeedSourcePublic, computeSpeed(e, testStart.Add(10*time.Minute+time.Second)).Source)
	assert.Equal(t, api.SpeedSourcePublic, computeSpeed(e, testStart.Add(15*time.Minute)).Source)
	assert.Zero(t, computeSpeed(e, testStart.Add(15*time.Minute+time.Second)))
	assert.Empty(t, e.segments)
	assert.Empty(t, e.lastProbes.listProbes())
}

func TestAStalePublicSpeedFallsBackToTheCommunity(t *testing.T) {
	e := newEngine()
	e.addProbes(createProbes(testStart, 20, 20, 20), testStart)
	e.addPublicSpeeds([]PublicSpeed{{"a", 50, testStart.Add(-14 * time.Minute)}})

	assert.Equal(t, 32.0, computeSpeed(e, testStart).Mph)
	assert.Equal(t, 20.0, computeSpeed(e, testStart.Add(2*time.Minute)).Mph)
}

func TestAnOlderPublicSpeedDoesNotReplaceANewerOne(t *testing.T) {
	e := newEngine()

	e.addPublicSpeeds([]PublicSpeed{{"a", 50, testStart}, {"a", 10, testStart.Add(-time.Minute)}})

	assert.Equal(t, 50.0, computeSpeed(e, testStart).Mph)
}

func TestAProbeThatIsAddedTwiceCountsOnce(t *testing.T) {
	e := newEngine()
	e.addPublicSpeeds([]PublicSpeed{{"a", 50, testStart}})

	e.addProbes(createProbes(testStart, 20, 20), testStart)
	e.addProbes(createProbes(testStart, 20, 20), testStart)

	assert.Equal(t, api.SpeedSourcePublic, computeSpeed(e, testStart).Source)
}

func TestOnlyADifferentSpeedIsAChange(t *testing.T) {
	e, later := newEngine(), testStart.Add(2*time.Minute)
	e.addProbes(createProbes(testStart, 20, 20, 20), testStart)
	assert.Equal(t, []string{"a"}, e.recomputeSpeeds(testStart))

	e.addProbes(createProbes(later, 20), later)

	assert.Empty(t, e.recomputeSpeeds(later))
}

func TestASnapshotKeepsItsSpeeds(t *testing.T) {
	e := newEngine()
	e.addPublicSpeeds([]PublicSpeed{{"a", 50, testStart}})
	expected, snapshot := computeSpeed(e, testStart), e.snapshot.Load()

	e.recomputeSpeeds(testStart.Add(time.Hour))

	actual, _ := snapshot.Get("a")
	assert.Equal(t, expected, actual)
}

func TestASpeedsTimeHidesTheSecondOfItsNewestProbe(t *testing.T) {
	e, now := newEngine(), testStart.Add(42*time.Second)

	e.addProbes(createProbes(now, 20, 20, 20), now)

	assert.Equal(t, testStart, computeSpeed(e, now).UpdatedAt)
}

func TestEachColorStartsAtItsRatio(t *testing.T) {
	for mph, expected := range map[float64]api.TrafficColor{
		70: "green", 48: "green", 47.9: "yellow", 30: "yellow", 29.9: "red", 15: "red", 14.9: "darkRed",
	} {
		assert.Equal(t, expected, GetColor(mph, 60), "%v mph", mph)
	}
}
