// Package apiclient calls a running server as one signed-in driver, for the rush-hour simulator
// and the load generator.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
)

// Client sends requests with one access token.
type Client struct {
	HTTP        *http.Client
	BaseURL     string
	AccessToken string
}

// Send encodes body as JSON unless it is nil, and decodes the reply into result unless that is nil
// or the reply is empty. A refusal is returned as an *apperror.Error.
func (c Client) Send(ctx context.Context, method, path string, body, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, &encoded)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	request.Header.Set("Content-Type", "application/json")
	response, err := c.HTTP.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	reply, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusBadRequest {
		var problem api.Problem
		if err := json.Unmarshal(reply, &problem); err != nil {
			return fmt.Errorf("%s %s: status %d: %w", method, path, response.StatusCode, err)
		}
		return fmt.Errorf("%s %s: %w", method, path, apperror.New(problem.Status, problem.Code, problem.Title))
	}
	if result == nil || len(reply) == 0 {
		return nil
	}
	return json.Unmarshal(reply, result)
}
