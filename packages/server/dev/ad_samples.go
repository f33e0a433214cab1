package main

import (
	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// sampleAd describes an ad of an invented business.
type sampleAd struct {
	title, offerText, audioText string
	background                  uint32
	drawShapes                  func(canvas)
	// An ad targets circle, or else the section between two map taps.
	section [2]geo.Point
	circle  *api.AdCircle
	// firstDay and lastDay count from today.
	firstDay, lastDay int
	weekdays          *api.Weekdays
	timeWindow        *api.AdTimeWindow
	dailyLimit        *int
	isPaused          bool
	// dailyDriverCount scales the sample results.
	dailyDriverCount int
}

var workweek = &api.Weekdays{1, 2, 3, 4, 5}

// sampleAds is oldest first. At any hour, one of them runs on each route of the main test login.
var sampleAds = []sampleAd{
	{
		title: "Sprinkle Stop Donuts", offerText: "A dozen for $9 through the holidays",
		audioText:  "Bringing something for the office? Sprinkle Stop has a dozen donuts for nine dollars, on Rural Road at Baseline.",
		background: 0xFFE9F1, drawShapes: drawDonut,
		circle:   &api.AdCircle{Center: api.Point{Lat: 33.3783, Lng: -111.9262}, RadiusMi: 1},
		firstDay: -40, lastDay: -6, dailyDriverCount: 70,
	},
	{
		title: "Ironwood Peak Fitness", offerText: "First month free, no contract",
		audioText:  "Wait out the evening traffic at Ironwood Peak Fitness, just off the 101 at Elliot. Your first month is free.",
		background: 0x4B2E9E, drawShapes: drawDumbbell,
		section:  [2]geo.Point{{Lat: 33.385, Lng: -111.8925}, {Lat: 33.33, Lng: -111.8925}},
		firstDay: -20, lastDay: 40, weekdays: workweek, timeWindow: &api.AdTimeWindow{Start: "15:30", End: "19:30"},
		isPaused: true, dailyDriverCount: 55,
	},
	{
		title: "Ocotillo Bright Solar", offerText: "Free roof check before summer",
		audioText:  "Summer bills are coming. Ocotillo Bright Solar will check your roof for free and show what panels would save.",
		background: 0x14356B, drawShapes: drawSun,
		section:  [2]geo.Point{{Lat: 33.386, Lng: -111.93}, {Lat: 33.386, Lng: -111.8}},
		firstDay: 7, lastDay: 67,
	},
	{
		title: "Monsoon Express Wash", offerText: "$5 wash, free vacuums",
		audioText:  "Dust on the windshield? Monsoon Express Wash gets you clean in three minutes for five dollars, on Dobson at Warner.",
		background: 0x0E8FA3, drawShapes: drawWaterDrop,
		circle:   &api.AdCircle{Center: api.Point{Lat: 33.3349, Lng: -111.876}, RadiusMi: 2},
		firstDay: -30, lastDay: 90, dailyLimit: new(400), dailyDriverCount: 90,
	},
	{
		title: "Tres Chiles Taqueria", offerText: "Two tacos and a drink for $7",
		audioText:  "Hungry downtown? Tres Chiles Taqueria has two tacos and a drink for seven dollars, on Van Buren at Seventh Street.",
		background: 0xC8372D, drawShapes: drawTaco,
		circle:   &api.AdCircle{Center: api.Point{Lat: 33.4513, Lng: -112.065}, RadiusMi: 1},
		firstDay: -30, lastDay: 90, dailyDriverCount: 160,
	},
	{
		title: "Saguaro Tread & Brake", offerText: "Free tire check while you wait",
		audioText:  "Hot pavement is hard on tires. Saguaro Tread and Brake checks yours for free, just off I-10 at Elliot Road.",
		background: 0xF2A81D, drawShapes: drawTire,
		section:  [2]geo.Point{{Lat: 33.315, Lng: -111.972}, {Lat: 33.365, Lng: -111.969}},
		firstDay: -30, lastDay: 90, dailyDriverCount: 210,
	},
	{
		title: "Mesquite Coffee", offerText: "$2 cold brew until 10 AM",
		audioText:  "Cold brew is two dollars until ten at Mesquite Coffee. The drive-through is on Chandler Boulevard, just before the 101.",
		background: 0x6B4226, drawShapes: drawCoffeeCup,
		section:  [2]geo.Point{{Lat: 33.3058, Lng: -111.863}, {Lat: 33.331, Lng: -111.8925}},
		firstDay: -30, lastDay: 60, weekdays: workweek, timeWindow: &api.AdTimeWindow{Start: "05:30", End: "10:00"},
		dailyDriverCount: 125,
	},
}
