package roadgraph

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// abbreviations maps lowercase street types and compass words to their short forms.
var abbreviations = map[string]string{
	"north": "N", "south": "S", "east": "E", "west": "W",
	"avenue": "Ave", "boulevard": "Blvd", "circle": "Cir", "court": "Ct", "drive": "Dr",
	"expressway": "Expy", "freeway": "Fwy", "highway": "Hwy", "lane": "Ln", "parkway": "Pkwy",
	"place": "Pl", "road": "Rd", "street": "St", "terrace": "Ter", "trail": "Trl",
}

// AbbreviateWord returns the short form of a street type or compass word, or any other word unchanged.
func AbbreviateWord(word string) string {
	if short, isKnown := abbreviations[strings.ToLower(word)]; isKnown {
		return short
	}
	return word
}

// ExpandWord returns the lowercase long form of an abbreviation, or any other word unchanged.
func ExpandWord(word string) string {
	for long, short := range abbreviations {
		if strings.EqualFold(short, word) {
			return long
		}
	}
	return word
}

// isCompassWord reports whether word is a cardinal direction, abbreviated or not, in any case.
func isCompassWord(word string) bool {
	return slices.Contains([]string{"N", "S", "E", "W"}, strings.ToUpper(AbbreviateWord(word)))
}

// ShortenStreetName writes a name as drivers say it: "East Baseline Road" is
// "Baseline Rd". A numbered street keeps its prefix: "N 7th St".
func ShortenStreetName(name string) string {
	words := strings.FieldsFunc(name, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	if len(words) > 2 && isCompassWord(words[0]) {
		if unicode.IsDigit(rune(words[1][0])) {
			words[0] = AbbreviateWord(words[0])
		} else {
			words = words[1:]
		}
	}
	typeIndex := len(words) - 1
	if typeIndex > 0 && isCompassWord(words[typeIndex]) {
		typeIndex--
	}
	if typeIndex > 0 {
		words[typeIndex] = AbbreviateWord(words[typeIndex])
	}
	return strings.Join(words, " ")
}

var refPattern = regexp.MustCompile(`^(I|US|AZ|SR|Loop)[ -]?(\d{1,3})\b(.*)$`)

// loopNumbers are the state routes that are signed as loops, whatever their ref tag says.
var loopNumbers = []string{"101", "202", "303"}

// parseRef returns the first route of a ref tag as it is signed, or "" when it has no shield.
func parseRef(tag string) string {
	first, _, _ := strings.Cut(tag, ";")
	match := refPattern.FindStringSubmatch(strings.TrimSpace(first))
	if match == nil {
		return ""
	}
	system, number, suffix := match[1], match[2], strings.ToLower(match[3])
	switch {
	case strings.Contains(suffix, "spur") || strings.Contains(suffix, "bus") || strings.Contains(suffix, "hist"):
		return ""
	case system == "I":
		return "I-" + number
	case system == "US":
		return "US " + number
	case system == "Loop" || slices.Contains(loopNumbers, number):
		return "Loop " + number
	default:
		return "SR " + number
	}
}
