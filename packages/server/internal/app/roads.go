package app

import (
	"context"

	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadsearch"
	"covey.app/server/internal/routing"
	"covey.app/server/internal/traffic"
)

type roadServices struct {
	// Roads is empty until its OnLoad step, which notifies the OnChange listeners.
	Roads      *roadgraph.Store
	Routing    *routing.Router
	RoadSearch *roadsearch.Service
}

func (a *App) createRoadServices() error {
	a.Roads = roadgraph.NewStore(nil)
	a.Routing = routing.NewRouter(a.Roads, a.getRoadConditions)
	a.RoadSearch = roadsearch.NewService(a.Roads)
	return nil
}

func (a *App) connectRoadServices() {
	a.handlers.RoadHandlers = httpapi.RoadHandlers{
		Roads:   a.Roads,
		Routing: a.Routing,
		Search:  a.RoadSearch,
		Routes:  a.Routes,
		Limiter: a.Limiter,
	}
	a.Traffic.OnChange(func(traffic.Speeds, []string) { a.Routing.Invalidate() })
	a.Incidents.OnClosuresChange(a.Routing.Invalidate)
	a.OnLoad(a.loadRoadNetwork)
	a.RunInBackground(a.Routing.Run)
	a.RunInBackground(func(ctx context.Context) { a.Roads.WatchImports(ctx, a.DB, a.Logger) })
}

func (a *App) loadRoadNetwork(ctx context.Context) error {
	if err := a.Roads.Reload(ctx, a.DB); err != nil {
		return err
	}
	if len(a.Roads.Current().Segments()) == 0 {
		a.Logger.Warn("no road network is stored; run `covey import-roads`")
	}
	return nil
}

func (a *App) getRoadConditions() routing.Conditions {
	speedsMph := map[string]float64{}
	for segmentID, speed := range a.Traffic.GetSpeeds().All() {
		speedsMph[segmentID] = speed.Mph
	}
	return routing.Conditions{SpeedsMph: speedsMph, ClosedSegmentIDs: a.Incidents.ListClosedSegmentIDs()}
}
