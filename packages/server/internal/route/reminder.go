package route

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
)

// ownedByUser limits a query on departure_reminders to one user's routes.
const ownedByUser = "route_id IN (SELECT id FROM routes WHERE user_id = ?)"

// departureReminder converts to api.DepartureReminder. The phone schedules the notification.
type departureReminder struct {
	ID       uuid.UUID
	RouteID  uuid.UUID
	Time     api.TimeOfDay
	Weekdays api.Weekdays `gorm:"serializer:json"`
}

// ListReminders returns the reminders of all the user's routes, by time of day.
func (s *Service) ListReminders(ctx context.Context, userID uuid.UUID) ([]api.DepartureReminder, error) {
	var rows []departureReminder
	err := s.deps.DB.WithContext(ctx).Order("time, id").Find(&rows, ownedByUser, userID).Error
	reminders := make([]api.DepartureReminder, len(rows))
	for index, row := range rows {
		reminders[index] = api.DepartureReminder(row)
	}
	return reminders, err
}

// CreateReminder adds a reminder to one of the user's routes.
func (s *Service) CreateReminder(ctx context.Context, userID uuid.UUID, input api.DepartureReminderInput) (api.DepartureReminder, error) {
	reminder := newReminder(uuid.New(), input)
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		return insertReminder(tx, userID, reminder)
	})
	return api.DepartureReminder(reminder), err
}

// UpdateReminder replaces one of the user's reminders.
func (s *Service) UpdateReminder(ctx context.Context, userID, reminderID uuid.UUID, input api.DepartureReminderInput) (api.DepartureReminder, error) {
	reminder := newReminder(reminderID, input)
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		if err := deleteReminder(tx, userID, reminderID); err != nil {
			return err
		}
		return insertReminder(tx, userID, reminder)
	})
	return api.DepartureReminder(reminder), err
}

// DeleteReminder deletes one of the user's reminders.
func (s *Service) DeleteReminder(ctx context.Context, userID, reminderID uuid.UUID) error {
	return deleteReminder(s.deps.DB.WithContext(ctx), userID, reminderID)
}

func newReminder(id uuid.UUID, input api.DepartureReminderInput) departureReminder {
	return departureReminder{ID: id, RouteID: input.RouteID, Time: input.Time, Weekdays: slices.Sorted(slices.Values(input.Weekdays))}
}

func insertReminder(tx *gorm.DB, userID uuid.UUID, reminder departureReminder) error {
	if _, err := findRoute(tx, userID, reminder.RouteID); err != nil {
		return err
	}
	var reminderCount int64
	if err := tx.Model(&departureReminder{}).Where("route_id = ?", reminder.RouteID).Count(&reminderCount).Error; err != nil {
		return err
	}
	if reminderCount >= MaxRemindersPerRoute {
		return errTooManyReminders
	}
	return tx.Create(&reminder).Error
}

func deleteReminder(db *gorm.DB, userID, reminderID uuid.UUID) error {
	result := db.Where(ownedByUser, userID).Delete(&departureReminder{}, "id = ?", reminderID)
	if result.Error == nil && result.RowsAffected == 0 {
		return errReminderNotFound
	}
	return result.Error
}
