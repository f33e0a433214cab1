package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"runtime/debug"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/probe"
)

const (
	// MaxMessageBytes is the size beyond which a message is refused.
	MaxMessageBytes = 64 << 10
	// maxFrameBytes is the size beyond which a message is not read, and the socket closes with 1009.
	maxFrameBytes = 4 * MaxMessageBytes
	// The burst lets a client with 20 routes resubscribe to everything at once.
	maxMessagesPerSecond = 10
	maxMessageBurst      = 400
)

var (
	errMessageTooLarge = apperror.Invalid("message_too_large", fmt.Sprintf("A message may have at most %d bytes.", MaxMessageBytes))
	errMalformed       = apperror.Invalid("malformed_message", "A message must be a JSON object of the schema ClientMessage.")
	errUnknownType     = apperror.Invalid("unknown_message_type", "type must be subscribe, unsubscribe, probe or ping.")
	errIncompleteProbe = apperror.Invalid("invalid_probe", "A probe needs mph, and its position needs lat, lng and headingDeg.")
	errTooManyMessages = apperror.RateLimited("rate_limited", fmt.Sprintf("A socket may send %d messages per second.", maxMessagesPerSecond), 0)
	errInternal        = apperror.Unavailable("internal_error", "The server could not handle the message.")
)

// request is a valid client message. At most one of its pointers but id is set; a ping has none.
type request struct {
	id                     *int
	subscribe, unsubscribe *channel
	probe                  *probe.Input
}

// parseRequest returns the message's id also with an error, when it can be read.
func parseRequest(payload []byte) (request, error) {
	if len(payload) > MaxMessageBytes {
		return request{}, errMessageTooLarge
	}
	// The generated types cannot tell an absent number from 0.
	var message struct {
		Type       string
		ID         *int
		Channel    string
		Mph        *float64
		SegmentIDs []string
		Position   *struct{ Lat, Lng, HeadingDeg *float64 }
	}
	err := json.Unmarshal(payload, &message)
	result := request{id: message.ID}
	if err != nil {
		return result, errMalformed
	}
	switch message.Type {
	case string(api.PingMessageTypePing):
	case string(api.SubscriptionMessageTypeSubscribe):
		result.subscribe, err = parseChannel(message.Channel)
	case string(api.SubscriptionMessageTypeUnsubscribe):
		result.unsubscribe, err = parseChannel(message.Channel)
	case string(api.ProbeMessageTypeProbe):
		position := message.Position
		if message.Mph == nil || (position != nil && (position.Lat == nil || position.Lng == nil || position.HeadingDeg == nil)) {
			return result, errIncompleteProbe
		}
		result.probe = &probe.Input{Mph: *message.Mph, SegmentIDs: message.SegmentIDs}
		if position != nil {
			result.probe.Position = &api.ProbePosition{Lat: *position.Lat, Lng: *position.Lng, HeadingDeg: *position.HeadingDeg}
		}
	default:
		err = errUnknownType
	}
	return result, err
}

// answerMessage handles one client message and returns its ack or refusal.
func (c *connection) answerMessage(payload []byte) any {
	request, err := parseRequest(payload)
	if !c.limiter.Allow() {
		err = errTooManyMessages
	}
	if err == nil {
		err = c.handleRequest(request)
	}
	if err == nil {
		return api.AckMessage{Type: api.AckMessageTypeAck, ID: request.id}
	}
	refusal, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		c.hub.deps.Logger.Error("handle socket message", "error", err)
		refusal = errInternal
	}
	c.hub.metrics.refusals.WithLabelValues(refusal.Code).Inc()
	return api.RefusalMessage{Type: api.RefusalMessageTypeRefusal, ID: request.id, Code: refusal.Code, Reason: refusal.Message}
}

func (c *connection) handleRequest(request request) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	// Canceling a query discards its database connection, so a closing socket does not cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	switch {
	case request.subscribe != nil:
		return c.subscribe(ctx, *request.subscribe)
	case request.unsubscribe != nil:
		c.unsubscribe(request.unsubscribe.name)
	case request.probe != nil:
		return c.acceptProbe(ctx, *request.probe)
	}
	return nil
}

// acceptProbe reloads the user, whose sharing and suspension can change while the socket is open.
func (c *connection) acceptProbe(ctx context.Context, input probe.Input) error {
	user, err := c.hub.deps.Accounts.FindSessionUser(ctx, c.identity.SessionID)
	if err != nil {
		return err
	}
	if err := c.hub.deps.Probes.Accept(ctx, user, input); err != nil {
		return err
	}
	c.hub.metrics.acceptedProbes.Inc()
	return nil
}
