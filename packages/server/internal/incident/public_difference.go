package incident

import (
	"context"
	"reflect"

	"github.com/lib/pq"
)

// feedDifference is how a poll differs from the stored public incidents.
type feedDifference struct {
	changedGroups []duplicateGroup
	// unchangedIDs names the records that already describe their group.
	unchangedIDs pq.StringArray
	// storedCount is the number of records that the previous poll listed.
	storedCount int
}

func (d feedDifference) isEmpty() bool {
	return len(d.changedGroups) == 0 && len(d.unchangedIDs) == d.storedCount
}

// compareWithStored takes no lock. A later change to an unchanged record counts as following the poll.
func (s *Service) compareWithStored(ctx context.Context, groups []duplicateGroup, networkVersion int64) (feedDifference, error) {
	var records []*record
	if err := s.db.WithContext(ctx).Find(&records, "source = 'public' AND feed_checksum <> ''").Error; err != nil {
		return feedDifference{}, err
	}
	byFirstFeedID := map[string]*record{}
	for _, r := range records {
		byFirstFeedID[r.FeedIDs[0]] = r
	}
	difference := feedDifference{storedCount: len(records)}
	for _, group := range groups {
		if r := byFirstFeedID[group.feedIDs[0]]; r != nil && r.matchesGroup(group, networkVersion) {
			difference.unchangedIDs = append(difference.unchangedIDs, r.ID.String())
		} else {
			difference.changedGroups = append(difference.changedGroups, group)
		}
	}
	return difference, nil
}

func (r *record) matchesGroup(group duplicateGroup, networkVersion int64) bool {
	updated := *r
	updated.describeGroup(group, networkVersion)
	return reflect.DeepEqual(updated, *r)
}

// lockAffectedRecords returns the records that a changed group can claim, and those no longer listed.
func (tx *transaction) lockAffectedRecords(difference feedDifference) ([]*record, error) {
	var changedFeedIDs pq.StringArray
	for _, group := range difference.changedGroups {
		changedFeedIDs = append(changedFeedIDs, group.feedIDs...)
	}
	var records []*record
	err := tx.selectForUpdate().
		Where("status = 'active' OR source = 'public' AND (feed_checksum <> '' OR feed_ids && ?)", changedFeedIDs).
		Where("id NOT IN (SELECT unnest(?::uuid[]))", difference.unchangedIDs).
		Find(&records).Error
	return records, err
}
