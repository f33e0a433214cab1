package feed

import (
	"regexp"
	"strings"

	"covey.app/server/internal/api"
)

type typeRule struct {
	pattern      *regexp.Regexp
	incidentType api.IncidentType
}

// subtypeRules match EventSubType. The first match wins.
var subtypeRules = []typeRule{
	{regexp.MustCompile(`^(crash|accident$|t964|slideoff$|roadclosedduetocrash$)`), api.IncidentTypeCrash},
	{regexp.MustCompile(`^(t?c34|t1018|disabledvehicle$|vehicleonfire$|roadclosedduetodisabledvehicle$)`), api.IncidentTypeStalledVehicle},
	{regexp.MustCompile(`^(t?debris|largerocks$|spilledload$|t1013spill$|mudslide$)`), api.IncidentTypeDebris},
	{regexp.MustCompile(`^(t1013|roadflooding$|smoke$|strong winds$|water running|road closed due to wildfire$)`), api.IncidentTypeWeatherHazard},
}

// blockageSubtypePattern matches an incident that blocks a lane or a road without a stated cause.
var blockageSubtypePattern = regexp.MustCompile(
	`^((left|right|center)lanes?|hovblocked|(exit|on)(ramp)?(closed|restricted)|frontageclosed|roadclosed|tb(hov|i)\w+)$`)

// cityKindRules match the kind in a city's description, since its subtype never varies.
var cityKindRules = []typeRule{
	{regexp.MustCompile(`accident|crash`), api.IncidentTypeCrash},
	{regexp.MustCompile(`disabled vehicle|vehicle on fire`), api.IncidentTypeStalledVehicle},
	{regexp.MustCompile(`(fuel|hazardous materials) spill`), api.IncidentTypeDebris},
	{regexp.MustCompile(`vehicle in water|flood`), api.IncidentTypeWeatherHazard},
	{regexp.MustCompile(`police directing traffic`), api.IncidentTypePolice},
	{regexp.MustCompile(`^(blocked|closed):`), api.IncidentTypeHeavySlowdown},
}

var cityKindPattern = regexp.MustCompile(`- (?:accidentincident|restrictions) - (.*)`)

// getCityKind returns "injury accident" of "<location> - AccidentIncident - injury accident On <location>".
func getCityKind(e event) string {
	match := cityKindPattern.FindStringSubmatch(e.Description)
	if match == nil {
		return ""
	}
	kind, _, _ := strings.Cut(match[1], " on "+e.RoadwayName)
	return kind
}

func matchType(rules []typeRule, text string) (api.IncidentType, bool) {
	for _, rule := range rules {
		if rule.pattern.MatchString(text) {
			return rule.incidentType, true
		}
	}
	return "", false
}

// classifyEvent returns false for anything that is not known to affect traffic.
func classifyEvent(e event) (api.IncidentType, bool) {
	if e.Organization == organizationCities && e.EventType != "roadwork" {
		return matchType(cityKindRules, getCityKind(e))
	}
	if incidentType, isMatch := matchType(subtypeRules, e.EventSubType); isMatch {
		return incidentType, true
	}
	switch e.EventType {
	case "roadwork":
		return api.IncidentTypeRoadwork, e.EventSubType != "restareaclosed"
	case "closures":
		if e.PlannedEndDate != 0 && e.EventSubType != "road_closed_event" {
			return api.IncidentTypeRoadwork, true
		}
		return api.IncidentTypeHeavySlowdown, true
	case "specialevents":
		return api.IncidentTypeHeavySlowdown, true
	default:
		return api.IncidentTypeHeavySlowdown, blockageSubtypePattern.MatchString(e.EventSubType)
	}
}

var (
	closedRoadPattern     = regexp.MustCompile(`(road|roadway|freeway|highway|bridge|ramp|ramp to \w+) closed`)
	partialClosurePattern = regexp.MustCompile(`\b(lanes?|hov|intermittently|rolling|restricted|alternating)\b`)
)

// isFullClosure checks the headline too, because IsFullClosure is false on some closed roads and
// true on some closed lanes.
func isFullClosure(e event) bool {
	headline := e.getHeadline()
	return (e.IsFullClosure || closedRoadPattern.MatchString(headline)) && !partialClosurePattern.MatchString(headline)
}

var noTravelLanePattern = regexp.MustCompile(`^shoulder closed|hov (exit )?ramp`)

// isSpoken is false for city permits, whose effect is unknown, for work on the shoulder, and for
// HOV ramps, which are placed on the general ramp beside them.
func isSpoken(e event, incidentType api.IncidentType) bool {
	isPermit := incidentType == api.IncidentTypeRoadwork && e.Organization != organizationADOT
	return !isPermit && !noTravelLanePattern.MatchString(e.getHeadline())
}

// laneNotes give every note that a public incident can have. Only the matched words are copied, so
// no address in a description can reach a driver.
var laneNotes = []*regexp.Regexp{
	regexp.MustCompile(`(on the (left|right) shoulder|in the median|on the (exit|on) ramp)`),
	regexp.MustCompile(`blocking (the )?((left|right|center|hov|multiple) lanes?|(exit|on|interchange) ramp|frontage road|intersection)`),
	regexp.MustCompile(`(([1-8] )?(left|right|center|hov) (lanes?|ramp)|(exit|on|interchange) ramp|shoulder) (closed|blocked|restricted)`),
	regexp.MustCompile(`(reduced to (one|two|three) lanes?|closed intermittently|rolling closure|narrow lanes)`),
}

// describeLanes returns a phrase such as "Blocking the left lane", or "".
func describeLanes(e event) string {
	for _, text := range []string{e.LanesAffected, e.getHeadline()} {
		for _, pattern := range laneNotes {
			if phrase := pattern.FindString(text); phrase != "" {
				phrase = strings.ReplaceAll(phrase, "hov", "HOV")
				return strings.ToUpper(phrase[:1]) + phrase[1:]
			}
		}
	}
	return ""
}
