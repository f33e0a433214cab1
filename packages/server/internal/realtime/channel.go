package realtime

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/community"
	"covey.app/server/internal/region"
	"covey.app/server/internal/roadgraph"
)

// The limits of one socket.
const (
	MaxChannelCount = 300
	MaxSegmentCount = 20_000
)

var (
	segmentListPattern = regexp.MustCompile(`^[\w.-]+(,[\w.-]+)*$`)

	errInvalidChannel = apperror.Invalid("invalid_channel",
		"channel must be segments:{ids}, incidents:{region} or community:{routeId}.")
	errTooManySubscriptions = apperror.Unprocessable("subscription_limit_reached",
		fmt.Sprintf("A socket may hold %d channels and %d segment ids.", MaxChannelCount, MaxSegmentCount))
)

// channel is a parsed channel name. One of segments, region and routeID is set.
type channel struct {
	name     string
	segments []roadgraph.SegmentKey
	region   string
	routeID  *uuid.UUID
	// watch is set while routeID is subscribed.
	watch *community.Watch
}

// maxSegmentIDLength bounds the memory of a subscription. Unknown ids are accepted,
// because the app can learn of a new road network before this node does.
const maxSegmentIDLength = 64

func parseChannel(name string) (*channel, error) {
	switch kind, argument, _ := strings.Cut(name, ":"); kind {
	case "segments":
		segmentIDs := strings.Split(argument, ",")
		isTooLong := func(segmentID string) bool { return len(segmentID) > maxSegmentIDLength }
		if segmentListPattern.MatchString(argument) && !slices.ContainsFunc(segmentIDs, isTooLong) {
			segments := make([]roadgraph.SegmentKey, len(segmentIDs))
			for index, segmentID := range segmentIDs {
				segments[index] = roadgraph.NewSegmentKey(segmentID)
			}
			return &channel{name: name, segments: segments}, nil
		}
	case "incidents":
		if region.IsValidName(argument) {
			return &channel{name: name, region: argument}, nil
		}
	case "community":
		// One spelling per route keeps a socket at one watch per route.
		if routeID, err := uuid.Parse(argument); err == nil {
			return &channel{name: kind + ":" + routeID.String(), routeID: &routeID}, nil
		}
	}
	return nil, errInvalidChannel
}

// subscriptions are the channels of one connection.
type subscriptions struct {
	// mutex is taken before the hub's locks.
	mutex        sync.Mutex
	channels     map[string]channel
	segmentCount int
	// speedRevision is the revision up to which speed changes were sent.
	speedRevision uint64
}

// subscribe replaces a channel of the same name, so a repeat picks up a route's new path.
func (c *connection) subscribe(ctx context.Context, added channel) error {
	if deps, userID := c.hub.deps, c.identity.User.ID; added.routeID != nil {
		path, err := deps.Routes.FindPath(ctx, userID, *added.routeID)
		if err != nil {
			return err
		}
		added.watch = deps.Community.NewWatch(userID, *added.routeID, path)
	}
	state := &c.subscriptions
	state.mutex.Lock()
	defer state.mutex.Unlock()
	if _, isHeld := state.channels[added.name]; !isHeld {
		if len(state.channels) >= MaxChannelCount || state.segmentCount+len(added.segments) > MaxSegmentCount {
			return errTooManySubscriptions
		}
		state.segmentCount += len(added.segments)
	}
	state.channels[added.name] = added
	if added.region != "" {
		c.hub.regions.add(added.region, c.outbox)
	}
	return nil
}

func (c *connection) unsubscribe(name string) {
	c.subscriptions.mutex.Lock()
	defer c.subscriptions.mutex.Unlock()
	c.unsubscribeLocked(name)
}

func (c *connection) unsubscribeAll() {
	c.subscriptions.mutex.Lock()
	defer c.subscriptions.mutex.Unlock()
	for name := range c.subscriptions.channels {
		c.unsubscribeLocked(name)
	}
}

func (c *connection) unsubscribeLocked(name string) {
	removed := c.subscriptions.channels[name]
	delete(c.subscriptions.channels, name)
	c.subscriptions.segmentCount -= len(removed.segments)
	if removed.region != "" {
		c.hub.regions.remove(removed.region, c.outbox)
	}
}

func (c *connection) queueCommunityUpdates() {
	c.subscriptions.mutex.Lock()
	defer c.subscriptions.mutex.Unlock()
	for _, channel := range c.subscriptions.channels {
		if channel.watch == nil {
			continue
		}
		event, err := channel.watch.GetUpdate(c.ctx)
		if event != nil {
			c.outbox.add(encodeMessage(event))
		} else if err != nil && c.ctx.Err() == nil {
			c.hub.deps.Logger.Error("compute community update", "error", err)
		}
	}
}
