package harness

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/test/testenv"
)

// Object is a JSON request body.
type Object = map[string]any

// Client calls one node as one user. It is safe for concurrent use.
type Client struct {
	User account.User

	server *Server
	tokens *tokenSource
}

// tokenSource refreshes like the app does, so a test can advance the clock freely.
type tokenSource struct {
	mutex   sync.Mutex
	session api.Session
	// refreshAt is zero for a token that is never refreshed.
	refreshAt time.Time
}

// CreateDriver returns a signed-in, onboarded driver with sharing on.
func (s *Server) CreateDriver() *Client { return s.CreateUser(api.RoleDriver) }

// CreateUser is CreateDriver for any role.
func (s *Server) CreateUser(role api.Role) *Client {
	s.t.Helper()
	user := testenv.CreateUser(s.t, s.App.DB, role)
	session, err := s.App.Accounts.CreateSession(s.t.Context(), user)
	require.NoError(s.t, err)
	return &Client{User: user, server: s, tokens: &tokenSource{session: session, refreshAt: s.getRefreshTime()}}
}

// Anonymous returns a client that sends no token.
func (s *Server) Anonymous() *Client { return s.WithToken("") }

// WithToken returns a client that always sends accessToken.
func (s *Server) WithToken(accessToken string) *Client {
	return &Client{server: s, tokens: &tokenSource{session: api.Session{AccessToken: accessToken}}}
}

func (s *Server) getRefreshTime() time.Time {
	return s.Clock.Now().Add(account.AccessTokenLifetime / 2)
}

// OnNode returns the same user and session as a client of another node.
func (c *Client) OnNode(server *Server) *Client {
	return &Client{User: c.User, server: server, tokens: c.tokens}
}

// AccessToken returns an access token that is valid at the fake clock's time.
func (c *Client) AccessToken() string { return c.Session().AccessToken }

// Session returns the client's current tokens.
func (c *Client) Session() api.Session {
	tokens := c.tokens
	tokens.mutex.Lock()
	defer tokens.mutex.Unlock()
	if !tokens.refreshAt.IsZero() && c.server.Clock.Now().After(tokens.refreshAt) {
		session, err := c.server.App.Accounts.RefreshSession(c.server.t.Context(), tokens.session.RefreshToken)
		require.NoError(c.server.t, err)
		tokens.session, tokens.refreshAt = session, c.server.getRefreshTime()
	}
	return tokens.session
}

func (c *Client) Get(path string) *Response             { return c.Send(http.MethodGet, path, nil) }
func (c *Client) Delete(path string) *Response          { return c.Send(http.MethodDelete, path, nil) }
func (c *Client) Post(path string, body any) *Response  { return c.Send(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) *Response   { return c.Send(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Send encodes body as JSON. A nil body sends none.
func (c *Client) Send(method, path string, body any) *Response {
	if body == nil {
		return c.SendBytes(method, path, http.Header{}, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// SendBytes sends body unchanged, with header and the client's token.
func (c *Client) SendBytes(method, path string, header http.Header, body []byte) *Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if token := c.AccessToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t, request: method + " " + path}
}
