package adload_test

import (
	"fmt"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"covey.app/server/internal/account"
	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

const (
	weekDriverCount = 500
	adsPerCampaign  = 4
	// Each day, a few drivers ask for more banners than their caps allow.
	heavyUserInterval = 100
	heavyRequestCount = 30
)

// The routes run on Elliot Rd, west and east, and west on Warner Rd.
var routeEnds = [][]api.Point{
	{{Lat: 33.3493, Lng: -111.7897}, {Lat: 33.3493, Lng: -111.9262}},
	{{Lat: 33.3493, Lng: -111.9262}, {Lat: 33.3493, Lng: -111.7897}},
	{{Lat: 33.3349, Lng: -111.7897}, {Lat: 33.3349, Lng: -111.9262}},
}

// campaign is adsPerCampaign ads with one target and schedule.
type campaign struct {
	routeIndex, startHour, endHour, dailyLimit int
	weekdays                                   []int
}

var campaigns = []campaign{
	{routeIndex: 0, startHour: 6, endHour: 10, dailyLimit: 1000, weekdays: []int{1, 2, 3, 4, 5}},
	{routeIndex: 0, startHour: 6, endHour: 20, dailyLimit: 12, weekdays: []int{0, 1, 2, 3, 4, 5, 6}},
	{routeIndex: 1, startHour: 15, endHour: 19, dailyLimit: 1000, weekdays: []int{1, 2, 3, 4, 5}},
	{routeIndex: 2, startHour: 6, endHour: 20, dailyLimit: 1000, weekdays: []int{0, 6}},
	{routeIndex: 2, startHour: 6, endHour: 20, dailyLimit: 1000, weekdays: []int{0, 1, 2, 3, 4, 5, 6}},
}

var requestHours = []int{7, 9, 12, 17, 21}

type impression struct {
	adID        uuid.UUID
	driverIndex int
	kind        api.AdKind
	at          time.Time
}

type simulation struct {
	server        *harness.Server
	nodes         []*ad.Service
	drivers       []account.User
	campaignsByAd map[uuid.UUID]int

	mutex       sync.Mutex
	impressions []impression
}

func startSimulation(t *testing.T) *simulation {
	server := harness.Start(t)
	s := &simulation{server: server, nodes: []*ad.Service{server.App.Ads, server.StartNode().App.Ads}, campaignsByAd: map[uuid.UUID]int{}}
	var routes []api.RouteInput
	for _, ends := range routeEnds {
		routes = append(routes, server.CreateDriver().PlanRoute("Commute", ends...))
	}
	for index := range weekDriverCount {
		driver := testenv.CreateUser(t, server.App.DB, api.RoleDriver)
		_, err := server.App.Routes.CreateRoute(t.Context(), driver.ID, routes[index%len(routes)])
		require.NoError(t, err)
		s.drivers = append(s.drivers, driver)
	}
	for index := range len(campaigns) * adsPerCampaign {
		item := campaigns[index/adsPerCampaign]
		created, err := server.App.Ads.CreateAd(t.Context(), api.AdInput{
			Title: fmt.Sprint("Ad ", index), AudioText: new("Hello."), SegmentIds: &routes[item.routeIndex].SegmentIds,
			StartsAt: server.Clock.Now(), EndsAt: server.Clock.Now().AddDate(0, 0, 7),
			Weekdays: &item.weekdays, DailyLimit: &item.dailyLimit,
			TimeWindow: &api.AdTimeWindow{Start: fmt.Sprintf("%02d:00", item.startHour), End: fmt.Sprintf("%02d:00", item.endHour)},
		})
		require.NoError(t, err)
		s.campaignsByAd[created.ID] = index / adsPerCampaign
	}
	return s
}

// runWeek has every driver open the app once a day, at an hour and on a node that vary.
func (s *simulation) runWeek(t *testing.T) {
	firstDay := phoenixtime.StartOfDay(s.server.Clock.Now())
	for day := range 7 {
		for hourIndex, hour := range requestHours {
			s.server.Clock.Advance(s.server.Clock.Until(firstDay.Add(time.Duration(24*day+hour) * time.Hour)))
			var group errgroup.Group
			group.SetLimit(testenv.MaxConnections)
			for driverIndex := (hourIndex + day) % len(requestHours); driverIndex < weekDriverCount; driverIndex += len(requestHours) {
				kinds := []api.AdKind{api.AdKindAudio, api.AdKindBanner}
				if driverIndex%heavyUserInterval == day {
					kinds = slices.Repeat(kinds, heavyRequestCount)
				}
				for _, kind := range kinds {
					group.Go(func() error { return s.consumeAd(t, s.nodes[(driverIndex+day)%len(s.nodes)], driverIndex, kind) })
				}
			}
			require.NoError(t, group.Wait())
		}
	}
}

func (s *simulation) consumeAd(t *testing.T, node *ad.Service, driverIndex int, kind api.AdKind) error {
	driver := s.drivers[driverIndex]
	delivery, err := node.ReserveNextAd(t.Context(), driver, api.GetNextAdParams{Kind: kind})
	if delivery == nil {
		return err
	}
	s.mutex.Lock()
	s.impressions = append(s.impressions, impression{delivery.Ad.ID, driverIndex, kind, s.server.Clock.Now().In(phoenixtime.Location)})
	s.mutex.Unlock()
	return node.RecordImpression(t.Context(), driver.ID, delivery.DeliveryID)
}

// countImpressions returns the number of impressions by key.
func countImpressions[Key comparable](impressions []impression, getKey func(impression) Key) map[Key]int {
	counts := map[Key]int{}
	for _, item := range impressions {
		counts[getKey(item)]++
	}
	return counts
}

func TestSimulatedWeek(t *testing.T) {
	s := startSimulation(t)
	s.runWeek(t)
	totals := countImpressions(s.impressions, func(item impression) uuid.UUID { return item.adID })
	require.Len(t, totals, len(campaigns)*adsPerCampaign)

	t.Run("no ad is served off its target or schedule", func(t *testing.T) {
		for _, item := range s.impressions {
			expected := campaigns[s.campaignsByAd[item.adID]]
			require.Equal(t, expected.routeIndex, item.driverIndex%len(routeEnds))
			require.Contains(t, expected.weekdays, int(item.at.Weekday()))
			require.True(t, item.at.Hour() >= expected.startHour && item.at.Hour() < expected.endHour, "served at %s", item.at)
		}
	})
	t.Run("caps are reached but not exceeded", func(t *testing.T) {
		// A driver's impressions of one day have the same time.
		maxCounts := map[api.AdKind]int{}
		for key, count := range countImpressions(s.impressions, func(item impression) impression { return item }) {
			maxCounts[key.kind] = max(maxCounts[key.kind], count)
		}
		require.Equal(t, map[api.AdKind]int{api.AdKindBanner: ad.DefaultBannerCap, api.AdKindAudio: ad.DefaultAudioCap}, maxCounts)
	})
	t.Run("no daily limit is exceeded", func(t *testing.T) {
		getAdAndDay := func(item impression) impression {
			return impression{adID: item.adID, at: phoenixtime.StartOfDay(item.at)}
		}
		for key, count := range countImpressions(s.impressions, getAdAndDay) {
			require.LessOrEqual(t, count, campaigns[s.campaignsByAd[key.adID]].dailyLimit)
		}
	})
	t.Run("equal ads are within 10% of each other", func(t *testing.T) {
		totalsByCampaign := make([][]int, len(campaigns))
		for adID, index := range s.campaignsByAd {
			totalsByCampaign[index] = append(totalsByCampaign[index], totals[adID])
		}
		t.Logf("impressions by campaign: %v", totalsByCampaign)
		for _, counts := range totalsByCampaign {
			require.InEpsilon(t, slices.Min(counts), slices.Max(counts), 0.1)
		}
	})
	t.Run("reports equal what was served", func(t *testing.T) {
		for adID, expected := range totals {
			report, err := s.nodes[0].BuildReport(t.Context(), adID, nil)
			require.NoError(t, err)
			require.Equal(t, expected, report.Total.BannerCount+report.Total.AudioCount)
		}
	})
}
