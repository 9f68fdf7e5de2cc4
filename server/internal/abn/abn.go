// Package abn normalises and validates Australian Business Numbers.
package abn

import (
	"strings"
	"unicode"
)

// Length is the digit count of an ABN.
const Length = 11

const checksumModulus = 89

var checksumWeights = [Length]int{10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19}

// Normalise removes white space and dashes from text. Other characters stay, so that IsValid rejects them.
func Normalise(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, text)
}

// IsValid reports whether digits is exactly 11 ASCII digits that pass the ABN checksum.
func IsValid(digits string) bool {
	if len(digits) != Length || digits[0] == '0' {
		return false
	}
	sum := -checksumWeights[0] // The algorithm subtracts 1 from the first digit.
	for index, weight := range checksumWeights {
		if digits[index] < '0' || digits[index] > '9' {
			return false
		}
		sum += int(digits[index]-'0') * weight
	}
	return sum%checksumModulus == 0
}
