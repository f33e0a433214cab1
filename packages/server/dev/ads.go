package main

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
)

// registerAdRoutes lets a screenshot run, which has the simulation off, ask for the sample ads.
func (s *devServer) registerAdRoutes() {
	s.Router.Post("/dev/sample-ads", func(c fiber.Ctx) error { return s.seedAds(c.Context()) })
}

// seedAds creates the sample ads and their past results in a database that has no ads.
func (s *devServer) seedAds(ctx context.Context) error {
	var adCount int64
	if err := s.DB.WithContext(ctx).Model(&ad.Ad{}).Count(&adCount).Error; err != nil || adCount > 0 {
		return err
	}
	today := phoenixtime.StartOfDay(s.clock.Now())
	for _, sample := range sampleAds {
		// A road network from ROAD_NETWORK_FILE can lack a sample's roads.
		targets, err := s.findSampleTargets(sample)
		if err != nil {
			s.Logger.Warn("skipped a sample ad", "title", sample.title, "error", err)
			continue
		}
		created, err := s.createSampleAd(ctx, sample, targets, today)
		if err != nil {
			return fmt.Errorf("create sample ad %q: %w", sample.title, err)
		}
		if err := s.insertSampleResults(ctx, sample, created, today); err != nil {
			return fmt.Errorf("insert results of sample ad %q: %w", sample.title, err)
		}
	}
	return nil
}

func (s *devServer) findSampleTargets(sample sampleAd) ([]api.AdTargetInput, error) {
	if sample.circle != nil {
		target, err := s.Ads.FindTargetAround(*sample.circle)
		return []api.AdTargetInput{{Label: target.Label, SegmentIds: target.SegmentIds, Circle: target.Circle}}, err
	}
	targets, err := s.Ads.FindTargetsBetween(sample.section[0], sample.section[1])
	var inputs []api.AdTargetInput
	for _, target := range targets {
		inputs = append(inputs, api.AdTargetInput{Label: target.Label, SegmentIds: target.SegmentIds})
	}
	return inputs, err
}

func (s *devServer) createSampleAd(ctx context.Context, sample sampleAd, targets []api.AdTargetInput, today time.Time) (api.Ad, error) {
	artwork, err := renderArtwork(sample.background, sample.drawShapes)
	if err != nil {
		return api.Ad{}, err
	}
	imageURL, err := s.Ads.StoreImage(ctx, artwork)
	if err != nil {
		return api.Ad{}, err
	}
	return s.Ads.CreateAd(ctx, api.AdInput{
		Title: sample.title, OfferText: &sample.offerText, AudioText: &sample.audioText, ImageURL: &imageURL,
		Targets: &targets, Active: new(!sample.isPaused), DailyLimit: sample.dailyLimit,
		StartsAt: today.AddDate(0, 0, sample.firstDay), EndsAt: today.AddDate(0, 0, sample.lastDay+1),
		Weekdays: sample.weekdays, TimeWindow: sample.timeWindow,
	})
}

// insertSampleResults writes the report's tables up to a half day today. Its drivers belong to no account.
func (s *devServer) insertSampleResults(ctx context.Context, sample sampleAd, created api.Ad, today time.Time) error {
	db := s.DB.WithContext(ctx)
	random := rand.New(rand.NewPCG(uint64(sample.dailyDriverCount), 0))
	// A fifth of a day's drivers are not seen again, except on the last day, when none is.
	lastSeenDivisor := 1
	for dayOffset := min(0, sample.lastDay); dayOffset >= sample.firstDay; dayOffset-- {
		day := today.AddDate(0, 0, dayOffset)
		if !slices.Contains(created.Weekdays, int(day.Weekday())) {
			continue
		}
		driverCount := sample.dailyDriverCount * (85 + random.IntN(30)) / 100
		if day.Weekday() == time.Saturday || day.Weekday() == time.Sunday {
			driverCount /= 3
		}
		if dayOffset == 0 {
			driverCount /= 2
		}
		audioCount := driverCount / 2
		interruptedCount := audioCount * (4 + random.IntN(8)) / 100
		date := phoenixtime.FormatDate(day)
		err := errors.Join(
			db.Table("ad_daily_results").Create(map[string]any{
				"ad_id": created.ID, "day": date, "driver_count": driverCount,
				"banner_count": driverCount * 17 / 10, "tap_count": driverCount * (3 + random.IntN(5)) / 100,
				"audio_count": audioCount, "completed_count": audioCount - interruptedCount, "interrupted_count": interruptedCount,
			}).Error,
			db.Exec(`INSERT INTO ad_drivers (ad_id, last_day) SELECT ?, ? FROM generate_series(1, ?::int)`,
				created.ID, date, driverCount/lastSeenDivisor).Error,
		)
		if err != nil {
			return err
		}
		lastSeenDivisor = 5
	}
	return nil
}
