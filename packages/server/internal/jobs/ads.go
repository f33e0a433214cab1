package jobs

import (
	"time"

	"covey.app/server/internal/ad"
)

const (
	// TaskRematchAds moves ad targets to a newly imported road network.
	TaskRematchAds = "ads:rematch"
	// TaskDeleteUnusedAdImages deletes old uploads that no ad refers to.
	TaskDeleteUnusedAdImages = "ads:delete_unused_images"
	// TaskDeleteOldAdImpressions deletes impressions after their retention.
	TaskDeleteOldAdImpressions = "ads:delete_old_impressions"
)

// RegisterAdTasks registers the tasks of ads.
func RegisterAdTasks(runner *Runner, ads *ad.Service) {
	runner.Register(TaskRematchAds, time.Minute, ads.RematchTargets)
	runner.Register(TaskDeleteUnusedAdImages, time.Hour, ads.DeleteUnusedImages)
	runner.Register(TaskDeleteOldAdImpressions, time.Hour, ads.DeleteOldImpressions)
}
