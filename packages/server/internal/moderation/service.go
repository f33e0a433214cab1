// Package moderation lets moderators review reports and suspend users, and logs their decisions.
package moderation

import (
	"gorm.io/gorm"

	"covey.app/server/internal/incident"
)

const (
	// RemovalPenalty is the trust that a reporter loses for each removed report.
	RemovalPenalty = 5
	// PageSize is the length of a page of the log and of the suspended users.
	PageSize = 50

	otherReportCount = 5
)

// Service implements the moderators' operations. The caller has checked the role.
type Service struct {
	db        *gorm.DB
	incidents *incident.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, incidents *incident.Service) *Service {
	return &Service{db: db, incidents: incidents}
}
