package traffic

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covey.app/server/internal/phoenixtime"
)

// Pseudonym stands for one driver on one Phoenix date: the first 64 bits of an HMAC of the
// user id. It never leaves the server.
type Pseudonym int64

// pseudonymKey is random per user and date, so deleting it unlinks that user's probes.
type pseudonymKey struct {
	UserID uuid.UUID
	Date   string
	Key    []byte
}

// GetPseudonym returns today's pseudonym of a user, and creates its key on first use.
func (s *Service) GetPseudonym(ctx context.Context, userID uuid.UUID) (Pseudonym, error) {
	db := s.db.WithContext(ctx)
	row := pseudonymKey{UserID: userID, Date: phoenixtime.FormatDate(s.clock.Now())}
	selectKey := func() error {
		return db.Select("key").Take(&row, "user_id = ? AND date = ?", row.UserID, row.Date).Error
	}
	err := selectKey()
	if errors.Is(err, gorm.ErrRecordNotFound) {
		row.Key = []byte(rand.Text())
		// Another request can insert first, so the key is read again.
		if err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err == nil {
			err = selectKey()
		}
	}
	if err != nil {
		return 0, fmt.Errorf("get pseudonym key: %w", err)
	}
	mac := hmac.New(sha256.New, row.Key)
	mac.Write(userID[:])
	return Pseudonym(binary.BigEndian.Uint64(mac.Sum(nil))), nil
}

// FindLastProbe returns a user's newest probe, or false when the user has sent none in the last
// ProbeWindow or since the given time.
func (s *Service) FindLastProbe(ctx context.Context, userID uuid.UUID, since time.Time) (Probe, bool, error) {
	driver, err := s.GetPseudonym(ctx, userID)
	if err != nil {
		return Probe{}, false, err
	}
	probe, isFound := s.GetLastProbe(driver)
	return probe, isFound && !probe.RecordedAt.Before(since), nil
}
