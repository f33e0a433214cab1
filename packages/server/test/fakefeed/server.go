// Package fakefeed serves AZ511 events and speed records on loopback, for tests and the dev server.
package fakefeed

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"
)

// Key is the only key that the events endpoint accepts.
const Key = "fake-feed-key"

// Event is an AZ511 record.
type Event = map[string]any

// Speed is a speed record.
type Speed struct {
	SegmentID string    `json:"segmentId"`
	Mph       float64   `json:"mph"`
	UpdatedAt time.Time `json:"updatedAt"`
}

// Endpoint is one URL of the server. It replies with an empty list until it is given a handler.
type Endpoint struct {
	URL string

	mutex        sync.Mutex
	handler      http.HandlerFunc
	requestCount int
}

// Server has an endpoint for each feed.
type Server struct {
	Events, Speeds *Endpoint
	server         *httptest.Server
}

// Start listens on a free loopback port until Close.
func Start() *Server {
	mux := http.NewServeMux()
	server := httptest.NewServer(mux)
	s := &Server{&Endpoint{URL: server.URL + "/api/v2/get/event"}, &Endpoint{URL: server.URL + "/speeds"}, server}
	s.Events.SetRecords()
	s.Speeds.SetRecords()

	mux.HandleFunc("GET /speeds", s.Speeds.serveRequest)
	mux.HandleFunc("GET /api/v2/get/event", func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Query().Get("key") != Key {
			http.Error(w, "<Error><Message>Invalid Key</Message></Error>", http.StatusBadRequest)
			return
		}
		s.Events.serveRequest(w, r)
	})
	return s
}

// Close waits for the requests in flight.
func (s *Server) Close() { s.server.Close() }

// GetEnvironment returns the variables that make a node poll both endpoints.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{"AZ511_URL": s.Events.URL, "AZ511_KEY": Key, "SPEED_FEED_URL": s.Speeds.URL}
}

// SetHandler makes handler answer every later request.
func (e *Endpoint) SetHandler(handler http.HandlerFunc) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	e.handler = handler
}

// SetReply replies with status and body.
func (e *Endpoint) SetReply(status int, body string) {
	e.SetHandler(func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	})
}

// SetRecords replies with a JSON array of records.
func (e *Endpoint) SetRecords(records ...any) {
	e.SetSource(func() any { return append([]any{}, records...) })
}

// SetSource replies with the JSON of whatever listRecords returns at the time.
func (e *Endpoint) SetSource(listRecords func() any) {
	e.SetHandler(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(listRecords())
	})
}

// GetRequestCount returns the number of requests that reached a handler.
func (e *Endpoint) GetRequestCount() int {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return e.requestCount
}

func (e *Endpoint) serveRequest(w http.ResponseWriter, r *http.Request) {
	e.mutex.Lock()
	e.requestCount++
	handler := e.handler
	e.mutex.Unlock()
	handler(w, r)
}
