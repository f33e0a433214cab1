package main

import (
	"github.com/gofiber/fiber/v3"
	"github.com/paulmach/orb/maptile"

	"covey.app/server/dev/basemap"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

// registerPreviewRoutes adds the endpoints of the browser preview.
func (s *devServer) registerPreviewRoutes() {
	s.Router.Get("/dev/tiles/:z<int>/:x<int>/:y<int>", createTileHandler(basemap.NewRenderer(s.Roads)))
	s.Router.Post("/dev/speeds", s.postSpeeds)
}

func createTileHandler(renderer *basemap.Renderer) fiber.Handler {
	return func(c fiber.Ctx) error {
		tile := maptile.New(fiber.Params[uint32](c, "x"), fiber.Params[uint32](c, "y"), maptile.Zoom(fiber.Params[uint32](c, "z")))
		if tile.Z > basemap.MaxZoom || !tile.Valid() {
			return fiber.ErrNotFound
		}
		data, err := renderer.RenderTile(tile)
		if err != nil {
			return err
		}
		c.Set(fiber.HeaderContentType, "application/vnd.mapbox-vector-tile")
		c.Set(fiber.HeaderCacheControl, "max-age=60")
		return c.Send(data)
	}
}

// postSpeeds publishes a public speed of ratio times free flow for each segment.
func (s *devServer) postSpeeds(c fiber.Ctx) error {
	var request struct {
		SegmentIDs []string `json:"segmentIds"`
		Ratio      float64  `json:"ratio"`
	}
	if err := c.Bind().JSON(&request); err != nil || request.Ratio <= 0 {
		return fiber.ErrBadRequest
	}
	var speeds []traffic.PublicSpeed
	for _, id := range request.SegmentIDs {
		segment, isFound := s.Roads.Current().FindSegment(id)
		if !isFound {
			return roadgraph.ErrUnknownSegment
		}
		speeds = append(speeds, traffic.PublicSpeed{SegmentID: id, Mph: segment.FreeFlowMph * request.Ratio, UpdatedAt: s.clock.Now()})
	}
	if err := s.Traffic.StorePublicSpeeds(c.Context(), speeds); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
