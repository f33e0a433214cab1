package ad

import (
	"context"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"
)

// catalog indexes one version of the ads that are live or scheduled.
type catalog struct {
	version int64
	ads     []Ad
	// adIndexes lists, by segment id, the indexes into ads that target the segment.
	adIndexes map[string][]int32
	// exhaustedDays maps an ad id to the last day on which its impressions reached
	// its daily limit. It only saves queries; the database enforces the limit.
	exhaustedDays sync.Map
}

func (c *catalog) isExhausted(item *Ad, day string) bool {
	if item.DailyLimit == nil {
		return false
	}
	exhaustedDay, _ := c.exhaustedDays.Load(item.ID)
	return exhaustedDay == day
}

func newCatalog(version int64, ads []Ad) *catalog {
	result := &catalog{version: version, ads: ads, adIndexes: map[string][]int32{}}
	for index := range ads {
		for _, segmentID := range ads[index].SegmentIDs {
			result.adIndexes[segmentID] = append(result.adIndexes[segmentID], int32(index))
		}
		ads[index].SegmentIDs = nil
	}
	return result
}

// catalogCache holds this node's catalog. A trigger increments the stored
// version with every change to ads, so no node serves an outdated ad.
type catalogCache struct {
	mutex   sync.Mutex
	current *catalog
}

func (c *catalogCache) getCatalog(ctx context.Context, db *gorm.DB, now time.Time) (*catalog, error) {
	var version int64
	if err := db.WithContext(ctx).Raw(`SELECT version FROM ad_catalog`).Scan(&version).Error; err != nil {
		return nil, fmt.Errorf("read ad catalog version: %w", err)
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.current != nil && c.current.version >= version {
		return c.current, nil
	}
	var ads []Ad
	err := db.WithContext(ctx).Omit("targets", "target_labels").
		Where("active AND ends_at > ?", now).Order("created_at, id").Find(&ads).Error
	if err != nil {
		return nil, fmt.Errorf("load ad catalog version %d: %w", version, err)
	}
	c.current = newCatalog(version, ads)
	return c.current, nil
}
