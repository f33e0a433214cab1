package realtime

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/apperror"

	"covey.app/server/internal/api"
)

func FuzzParseRequest(f *testing.F) {
	for _, seed := range []string{
		`{"type":"ping","id":1}`,
		`{"type":"subscribe","channel":"segments:a,b"}`,
		`{"type":"subscribe","channel":"segments:"}`,
		`{"type":"unsubscribe","channel":"incidents:r133c-448"}`,
		`{"type":"subscribe","channel":"community:0E8FA3D2-6B3E-4C1D-9A00-22B455F0382D"}`,
		`{"type":"probe","mph":41.5,"segmentIds":["a",null]}`,
		`{"type":"probe","mph":1e999,"position":{"lat":33.4,"lng":-112,"headingDeg":90}}`,
		`{"type":"probe","mph":4,"position":{"lat":null}}`,
		`null`, `[]`, "\x00",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, payload []byte) {
		request, err := parseRequest(payload)
		if err != nil {
			require.NotEmpty(t, apperror.GetCode(err), "a refusal needs a code")
			return
		}
		if request.subscribe != nil {
			reparsed, err := parseChannel(request.subscribe.name)
			require.NoError(t, err)
			require.Equal(t, request.subscribe, reparsed)
			require.Len(t, strings.FieldsFunc(reparsed.segmentList, func(r rune) bool { return r == ',' }), reparsed.segmentCount)
		}
	})
}

func TestASlowClientIsDroppedWhileOthersReceiveEverything(t *testing.T) {
	isSlowDropped := false
	slow := newOutbox(func() { isSlowDropped = true })
	fast := newOutbox(func() { t.Error("the reading client was dropped") })
	index := regionIndex{subscribers: map[string]map[*outbox]bool{}}
	index.add("r1c1", slow)
	index.add("r1c1", fast)

	receivedCount := 0
	for range 11 {
		assert.False(t, isSlowDropped)
		index.publish([]string{"r1c1"}, make([]byte, maxOutboxBytes/10))
		receivedCount += len(fast.takeAll())
	}

	assert.True(t, isSlowDropped)
	assert.Equal(t, 11, receivedCount)
}

func TestNoMessageFollowsALostOne(t *testing.T) {
	box := newOutbox(func() {})
	box.add(make([]byte, maxOutboxBytes+1))
	box.takeAll()

	box.add([]byte("later"))

	assert.Empty(t, box.takeAll())
}

func TestAnIncidentInTwoRegionsReachesEachSubscriberOnce(t *testing.T) {
	both, second := newOutbox(func() {}), newOutbox(func() {})
	index := regionIndex{subscribers: map[string]map[*outbox]bool{}}
	index.add("r1c1", both)
	index.add("r1c2", both)
	index.add("r1c2", second)

	index.publish([]string{"r1c1", "r1c2"}, []byte("closure"))

	assert.Len(t, both.takeAll(), 1)
	assert.Len(t, second.takeAll(), 1)
}

func TestSpeedIsPushedOnlyWhenItDiffersEnoughFromTheLastPush(t *testing.T) {
	for name, testCase := range map[string]struct {
		updates       []speedChange
		expectedCount int
	}{
		"small change":         {[]speedChange{{mph: 58}}, 0},
		"small changes add up": {[]speedChange{{mph: 58}, {mph: 56}}, 1},
		"new color":            {[]speedChange{{mph: 59, color: api.TrafficColorYellow}}, 1},
		"new source":           {[]speedChange{{mph: 60, source: api.SpeedSourceBlended}}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			log := speedChangeLog{changes: map[string]speedChange{}}
			log.record(map[string]speedChange{"a": {mph: 60}})
			since := log.getRevision()

			for _, update := range testCase.updates {
				log.record(map[string]speedChange{"a": update})
			}

			changed, _ := log.listChanges(map[string]channel{"first": {segmentList: "a"}}, since)
			assert.Len(t, changed, testCase.expectedCount)
		})
	}
}

func TestSpeedChangesCoalescePerSubscribedSegment(t *testing.T) {
	log := speedChangeLog{changes: map[string]speedChange{}}
	channels := map[string]channel{"first": {segmentList: "a,b"}, "second": {segmentList: "b,c"}}
	log.record(map[string]speedChange{"a": {mph: 60}})
	since := log.getRevision()
	log.record(map[string]speedChange{"b": {mph: 60}, "unsubscribed": {mph: 60}})
	log.record(map[string]speedChange{"b": {mph: 30}, "c": {mph: 60}})

	changed, revision := log.listChanges(channels, since)
	changedAgain, _ := log.listChanges(channels, revision)

	assert.Equal(t, []string{"b", "c"}, changed)
	assert.Empty(t, changedAgain)
}
