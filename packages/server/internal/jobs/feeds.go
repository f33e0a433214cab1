package jobs

import "covey.app/server/internal/feed"

// TaskPollFeeds polls each configured feed that is due.
const TaskPollFeeds = "feeds:poll"

// RegisterFeedTasks registers the tasks of the feed feature.
func RegisterFeedTasks(runner *Runner, feeds *feed.Service) {
	runner.Register(TaskPollFeeds, feed.PollInterval, feeds.PollDue)
}
