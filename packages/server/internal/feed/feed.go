// Package feed polls official traffic data: AZ511 events and segment speed records.
package feed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	// PollInterval is the period of each feed's poll. AZ511 allows ten requests in that time.
	PollInterval = time.Minute
	// MaxDataAge is the age beyond which a feed's data counts as delayed.
	MaxDataAge = 15 * time.Minute
	// MaxReplyBytes limits a decompressed reply. A statewide AZ511 reply has about 4 MB.
	MaxReplyBytes = 32 << 20
	// requestTimeout is shorter than PollInterval, so polls of one feed do not overlap.
	requestTimeout = 30 * time.Second
)

// PublicFeed is a source of official data.
type PublicFeed interface {
	Name() string
	// Poll fetches and stores the current records. After an error nothing has changed.
	Poll(ctx context.Context) (PollResult, error)
}

// Outcome is what became of one record.
type Outcome string

// Only a rejected record is faulty; an ignored one is valid but of no use here.
const (
	OutcomeKept            Outcome = "kept"
	OutcomeIgnoredType     Outcome = "ignored_type"
	OutcomeIgnoredTime     Outcome = "ignored_time"
	OutcomeIgnoredCoverage Outcome = "ignored_coverage"
	OutcomeIgnoredRoad     Outcome = "ignored_road"
	OutcomeRejected        Outcome = "rejected"
)

// PollResult describes a successful poll.
type PollResult struct {
	RecordCounts map[Outcome]int
	// DataAt is the time that the data describes. It is zero when unknown.
	DataAt time.Time
}

// checkRecordCounts treats a reply without one valid record as a change of format.
func checkRecordCounts(counts map[Outcome]int) error {
	if rejectedCount := counts[OutcomeRejected]; rejectedCount > 0 && len(counts) == 1 {
		return fmt.Errorf("all %d records are malformed", rejectedCount)
	}
	return nil
}

// endpoint is a URL that serves one JSON array. The URL can hold a key, so no error quotes it, and
// no error quotes a reply, which can echo it.
type endpoint struct {
	url    *url.URL
	client *http.Client
}

func newEndpoint(rawURL string) (endpoint, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return endpoint{}, errors.New("must be an absolute http or https URL")
	}
	return endpoint{parsed, &http.Client{
		Timeout: requestTimeout,
		// A followed redirect would carry the key in its Referer header.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}, nil
}

func (e endpoint) fetchRecords(ctx context.Context) ([]json.RawMessage, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, e.url.String(), nil)
	if err != nil {
		return nil, errors.New("the URL is invalid")
	}
	response, err := e.client.Do(request)
	if err != nil {
		return nil, e.describeFailure(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("the reply has status %d", response.StatusCode)
	}

	body, err := io.ReadAll(io.LimitReader(response.Body, MaxReplyBytes+1))
	if err != nil {
		return nil, e.describeFailure(err)
	}
	if len(body) > MaxReplyBytes {
		return nil, fmt.Errorf("the reply exceeds %d bytes", MaxReplyBytes)
	}
	var records []json.RawMessage
	if err := json.Unmarshal(body, &records); err != nil || records == nil {
		return nil, errors.New("the reply is not a JSON array")
	}
	return records, nil
}

// describeFailure removes the URL that net/http adds, and the values of its query wherever else
// they appear, such as in a malformed Location header.
func (e endpoint) describeFailure(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	message := err.Error()
	for _, values := range e.url.Query() {
		if value := values[0]; value != "" {
			message = strings.NewReplacer(value, "[redacted]", url.QueryEscape(value), "[redacted]").Replace(message)
		}
	}
	return fmt.Errorf("request to %s: %s", e.url.Host, message)
}
