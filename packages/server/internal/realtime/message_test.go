package realtime

import (
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/apperror"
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
		}
	})
}
