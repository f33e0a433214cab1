package roadsearch

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"covey.app/server/internal/roadgraph"
)

// synonyms maps the other ways in which people write a word to the one that is indexed.
var synonyms = map[string]string{
	"av": "ave", "saint": "st", "mount": "mt", "mtn": "mountain", "fort": "ft", "junior": "jr", "doctor": "dr",
	"interstate": "i", "az": "sr", "pky": "pkwy",
	"first": "1", "second": "2", "third": "3", "fourth": "4", "fifth": "5", "sixth": "6",
	"seventh": "7", "eighth": "8", "ninth": "9", "tenth": "10",
}

var (
	wordPattern    = regexp.MustCompile(`\d+(?:st|nd|rd|th)\b|\d+|\pL+`)
	ordinalPattern = regexp.MustCompile(`^(\d+)(?:st|nd|rd|th)$`)
)

// word is one word of a name or a query.
type word struct {
	text      string // lowercase, without accents
	canonical string // equal for "Road" and "Rd", and for "7th", "7" and "Seventh"
}

func splitWords(text string) []word {
	folded := strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) || strings.ContainsRune("'’‘`", r) {
			return -1
		}
		return unicode.ToLower(r)
	}, norm.NFKD.String(text))

	var words []word
	for _, text := range wordPattern.FindAllString(folded, -1) {
		canonical, isSynonym := synonyms[text]
		if !isSynonym {
			canonical = strings.ToLower(roadgraph.AbbreviateWord(ordinalPattern.ReplaceAllString(text, "$1")))
		}
		words = append(words, word{text: text, canonical: canonical})
	}
	return words
}

func (w word) isNumber() bool { return unicode.IsDigit(rune(w.canonical[0])) }

// isCompass reports whether w is a cardinal direction.
func (w word) isCompass() bool { return len(w.canonical) == 1 && strings.Contains("nsew", w.canonical) }
