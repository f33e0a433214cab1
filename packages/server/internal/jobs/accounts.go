package jobs

import (
	"time"

	"covey.app/server/internal/account"
)

// TaskDeleteExpiredCredentials deletes expired sessions and magic links.
const TaskDeleteExpiredCredentials = "accounts:delete_expired_credentials"

// RegisterAccountTasks registers the tasks of the account feature.
func RegisterAccountTasks(runner *Runner, accounts *account.Service) {
	runner.Register(TaskDeleteExpiredCredentials, time.Hour, accounts.DeleteExpiredCredentials)
}
