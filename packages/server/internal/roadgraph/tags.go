package roadgraph

import (
	"strconv"
	"strings"

	"covey.app/server/internal/api"
)

const (
	minSpeedLimitMph = 5
	maxSpeedLimitMph = 90
	// maxRampMph keeps a ramp slower than a free-flowing freeway.
	maxRampMph        = 50
	milesPerKilometer = 0.621371
	// signalSpeedFactor is the share of the limit that a surface street averages, given its signals and stops.
	signalSpeedFactor = 0.75
)

type highwayType struct {
	class           api.RoadClass
	defaultLimitMph float64
}

// highwayTypes lists the values of the highway tag that belong to the network.
var highwayTypes = map[string]highwayType{
	"motorway":       {api.RoadClassFreeway, 65},
	"motorway_link":  {api.RoadClassRamp, 40},
	"trunk":          {api.RoadClassArterial, 50},
	"trunk_link":     {api.RoadClassArterial, 30},
	"primary":        {api.RoadClassArterial, 45},
	"primary_link":   {api.RoadClassArterial, 30},
	"secondary":      {api.RoadClassArterial, 40},
	"secondary_link": {api.RoadClassArterial, 30},
	"tertiary":       {api.RoadClassCollector, 35},
	"tertiary_link":  {api.RoadClassCollector, 25},
	"unclassified":   {api.RoadClassCollector, 25},
	"residential":    {api.RoadClassResidential, 25},
	"living_street":  {api.RoadClassResidential, 15},
}

// IsRoadType reports whether Build uses ways with this value of the highway tag.
func IsRoadType(highway string) bool {
	_, isKnown := highwayTypes[highway]
	return isKnown
}

// wayAttributes is what a way's tags mean for a car.
type wayAttributes struct {
	road                  Road
	freeFlowMph           float64
	isForward, isBackward bool
	isTunnel              bool
	isRestricted          bool
}

// parseTags returns false for a way that a car cannot use.
func parseTags(tags map[string]string) (wayAttributes, bool) {
	highway, isKnown := highwayTypes[tags["highway"]]
	isAllowed, isRestricted := parseAccess(tags)
	if !isKnown || !isAllowed || tags["area"] == "yes" {
		return wayAttributes{}, false
	}
	attributes := wayAttributes{
		road:         Road{Name: ShortenStreetName(tags["name"]), Ref: parseRef(tags["ref"]), Class: highway.class},
		freeFlowMph:  parseFreeFlowMph(tags["maxspeed"], highway),
		isTunnel:     tags["tunnel"] != "" && tags["tunnel"] != "no",
		isRestricted: isRestricted,
	}
	switch tags["oneway"] {
	case "yes", "true", "1":
		attributes.isForward = true
	case "-1", "reverse":
		attributes.isBackward = true
	case "no", "false", "0", "alternating":
		attributes.isForward, attributes.isBackward = true, true
	case "reversible":
		return wayAttributes{}, false
	default:
		isRoundabout := tags["junction"] == "roundabout" || tags["junction"] == "circular"
		attributes.isForward, attributes.isBackward = true, !isRoundabout && !attributes.road.IsFreewayOrRamp()
	}
	return attributes, true
}

// parseAccess applies the most specific access tag that is present.
func parseAccess(tags map[string]string) (isAllowed, isRestricted bool) {
	if tags["hov"] == "designated" {
		return true, true
	}
	for _, key := range []string{"motorcar", "motor_vehicle", "vehicle", "access"} {
		switch tags[key] {
		case "":
			continue
		case "no", "agricultural", "forestry", "emergency", "military", "psv", "bus":
			return false, false
		case "private", "destination", "customers", "delivery", "permit", "residents", "hov":
			return true, true
		default:
			return true, false
		}
	}
	return true, false
}

func parseFreeFlowMph(maxspeed string, highway highwayType) float64 {
	number, isMph := strings.CutSuffix(strings.TrimSpace(maxspeed), "mph")
	limitMph, err := strconv.ParseFloat(strings.TrimSpace(number), 64)
	if !isMph {
		limitMph *= milesPerKilometer
	}
	if isPlausible := err == nil && minSpeedLimitMph <= limitMph && limitMph <= maxSpeedLimitMph; !isPlausible {
		limitMph = highway.defaultLimitMph
	}
	switch highway.class {
	case api.RoadClassFreeway:
		return limitMph
	case api.RoadClassRamp:
		return min(limitMph, maxRampMph)
	default:
		return limitMph * signalSpeedFactor
	}
}
