// Package plaintext normalizes text from users and feeds.
package plaintext

import "strings"

// CollapseSpaces trims text and replaces each run of white space, including line breaks, with one space.
func CollapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }
