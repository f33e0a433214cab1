package jobs

import (
	"time"

	"covey.app/server/internal/incident"
)

const (
	// TaskClearExpiredIncidents announces the end of expired incidents.
	TaskClearExpiredIncidents = "incidents:clear_expired"
	// TaskResnapIncidents moves incidents that a node stored before it loaded a new road network.
	TaskResnapIncidents = "incidents:resnap"
	// TaskDeleteOldIncidents deletes ended incidents after their retention.
	TaskDeleteOldIncidents = "incidents:delete_old"
)

// RegisterIncidentTasks registers the tasks of the incident feature.
func RegisterIncidentTasks(runner *Runner, incidents *incident.Service) {
	runner.Register(TaskClearExpiredIncidents, 15*time.Second, incidents.ClearExpired)
	runner.Register(TaskResnapIncidents, time.Minute, incidents.Resnap)
	runner.Register(TaskDeleteOldIncidents, time.Hour, incidents.DeleteOld)
}
