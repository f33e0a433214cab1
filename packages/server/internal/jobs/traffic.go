package jobs

import (
	"time"

	"covey.app/server/internal/community"
	"covey.app/server/internal/traffic"
)

// The tasks of the traffic engine and the daily community.
const (
	TaskRecordSpeedHistory   = "traffic:record_history"
	TaskDeleteExpiredTraffic = "traffic:delete_expired_data"
	TaskDeleteExpiredVisits  = "community:delete_expired_visits"
)

// RegisterTrafficTasks registers the tasks of the traffic engine and the daily community.
func RegisterTrafficTasks(runner *Runner, trafficService *traffic.Service, communityService *community.Service) {
	runner.Register(TaskRecordSpeedHistory, traffic.HistorySampleInterval, trafficService.RecordHistory)
	runner.Register(TaskDeleteExpiredTraffic, time.Minute, trafficService.DeleteExpiredData)
	runner.Register(TaskDeleteExpiredVisits, 10*time.Minute, communityService.DeleteExpiredVisits)
}
