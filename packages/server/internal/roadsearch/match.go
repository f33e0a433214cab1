package roadsearch

import (
	"regexp"
	"slices"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// Penalties rank the names that match a query; lower is better.
const (
	prefixPenalty      = 2 // a query word is only the start of a word
	untypedWordPenalty = 3 // the name has a word that the query lacks
	ignoredWordPenalty = 1 // the query has a house number, direction or filler that the name lacks

	minHouseNumberLength = 3
)

// classPenalties rank smaller roads lower.
var classPenalties = map[api.RoadClass]int{api.RoadClassCollector: 1, api.RoadClassResidential: 2}

// fillerWords may be typed before or after a freeway's number.
var fillerWords = []string{"the", "fwy", "hwy", "route", "state", "sr", "loop"}

var routeNamePattern = regexp.MustCompile(`^(I-|US |SR |Loop )\d+$`)

// nameWord is a word of a street's name.
type nameWord struct {
	word
	expanded string // "road" for "Rd", so that a partly typed word still matches
	// isOptional marks a word that people leave out: a compass prefix, a street type or a route system.
	isOptional bool
}

func splitName(name string) []nameWord {
	words := splitWords(name)
	nameWords := make([]nameWord, len(words))
	for index, word := range words {
		expanded := roadgraph.ExpandWord(word.text)
		isOptional := expanded != word.text || index > 0 && word.text == "way" || index == 0 && routeNamePattern.MatchString(name)
		nameWords[index] = nameWord{word: word, expanded: expanded, isOptional: isOptional}
	}
	return nameWords
}

// matchStreet returns the penalty of street for query, or false when it does not match.
func matchStreet(query []word, street *street) (int, bool) {
	if len(street.words) == 0 {
		return 0, false
	}
	var matchedBits uint64
	penalty, hasNameMatch := 0, false
	for position, typed := range query {
		index, isExact := findWord(street.words, matchedBits, typed, position == len(query)-1)
		switch {
		case index >= 0:
			matchedBits |= 1 << index
			hasNameMatch = hasNameMatch || !street.words[index].isOptional || street.isFreeway
			if !isExact {
				penalty += prefixPenalty
			}
		case len(query) > 1 && isIgnorable(typed, position, street):
			penalty += ignoredWordPenalty
		default:
			return 0, false
		}
	}
	for index, word := range street.words {
		if matchedBits&(1<<index) == 0 && !word.isOptional {
			penalty += untypedWordPenalty
		}
	}
	return penalty + street.classPenalty, hasNameMatch
}

// findWord returns the index of an unmatched word that typed equals or starts, or -1.
// A number or a direction that is followed by more text is complete, so it must be equal.
func findWord(words []nameWord, matchedBits uint64, typed word, isLast bool) (index int, isExact bool) {
	allowsPrefix := isLast || !typed.isNumber() && !typed.isCompass()
	prefixIndex := -1
	for index := range words {
		word := &words[index]
		switch {
		case matchedBits&(1<<index) != 0:
		case word.canonical == typed.canonical:
			return index, true
		case allowsPrefix && prefixIndex < 0 && (strings.HasPrefix(word.expanded, typed.text) || strings.HasPrefix(word.text, typed.text)):
			prefixIndex = index
		}
	}
	return prefixIndex, false
}

func isIgnorable(typed word, position int, street *street) bool {
	switch {
	case typed.isCompass():
		return !street.words[0].isCompass()
	case typed.isNumber():
		return position == 0 && typed.text == typed.canonical && len(typed.text) >= minHouseNumberLength
	default:
		return street.isFreeway && slices.Contains(fillerWords, typed.canonical)
	}
}
