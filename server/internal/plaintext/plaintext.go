// Package plaintext normalises text that a person typed or that another system sent.
package plaintext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const zeroWidthJoiner = '\u200d'

// NormaliseLine returns text as valid UTF-8 on one line with single spaces. It removes the invisible
// formatting characters that pasted text carries, except the joiner that some scripts and emoji need.
func NormaliseLine(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsControl(character):
			return ' '
		case unicode.Is(unicode.Cf, character) && character != zeroWidthJoiner:
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

// RemoveSeparators removes spaces and dashes from an identifier. Other characters stay, so that
// validation refuses them.
func RemoveSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if character == ' ' || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, NormaliseLine(text))
}
