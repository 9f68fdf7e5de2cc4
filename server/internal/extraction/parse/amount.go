// Package parse finds amounts, dates, digit groups and payment terms in a line of text.
package parse

import (
	"regexp"
	"strconv"
	"strings"
)

// Range is the bytes of a text from Start to End, exclusive.
type Range struct{ Start, End int }

// Amount is a sum of money in a text.
type Amount struct {
	Range
	// Cents is never negative.
	Cents int64
	// IsNegative is true for a minus sign, parentheses or CR.
	IsNegative bool
	// IsIrregular is true without cents, or with a separator that Australian invoices do not use.
	IsIrregular bool
}

const maxDollarDigits = 10

var (
	amountPattern = regexp.MustCompile(`(\(|-)?((?:\b(?:AUD?|A|USD?|NZD?|EUR|GBP) ?)?[$£€] ?|\b(?:AUD|USD|NZD|EUR|GBP) ?)?(-)?` +
		`(\d{1,3}(?:, ?\d{3})+|\d{1,3}(?:[ .]\d{3})+|\d+)(?:( ?\. ?|,)(\d\d|-{1,2}\B))?(\)|-| ?(?i:cr)\b)?`)
	// amountSuffixPattern matches what follows a number that is a date, a rate or a quantity.
	amountSuffixPattern = regexp.MustCompile(`^(\d|[.,/]\d| ?%|(?i: ?(kg|km|kwh|kl|hrs?|hours|am|pm|days|m2|m3|tonnes?)\b))`)
	// bareSuffixPattern matches what follows a spaced date or a rate in cents, which have no currency.
	bareSuffixPattern = regexp.MustCompile(`^( \. \d|c\b)`)
	nonDigitPattern   = regexp.MustCompile(`\D`)
)

// FindAmounts returns the numbers in text that have two decimal places or a currency.
func FindAmounts(text string) []Amount {
	var amounts []Amount
	for _, indexes := range amountPattern.FindAllStringSubmatchIndex(text, -1) {
		groups := selectGroups(text, indexes)
		opening, currency, minus, dollars, separator, cents, closing := groups[1], groups[2], groups[3], groups[4], groups[5], groups[6], groups[7]
		start, end := indexes[0], indexes[1]
		isAttached := start > 0 && (isAlphanumeric(text[start-1]) || text[start-1] == '.' && start > 1 && isDigit(text[start-2]))
		if currency == "" && (cents == "" || isAttached || bareSuffixPattern.MatchString(text[end:])) || amountSuffixPattern.MatchString(text[end:]) {
			continue
		}
		digits := KeepDigits(dollars)
		if len(digits) > maxDollarDigits {
			continue
		}
		amounts = append(amounts, Amount{
			Range:       Range{start, end},
			Cents:       int64(parseInteger(digits))*100 + int64(parseInteger(KeepDigits(cents))),
			IsNegative:  opening == "-" && !isAttached || minus != "" || opening == "(" && closing == ")" || closing != "" && closing != ")",
			IsIrregular: separator != "." || strings.ContainsAny(dollars, " ."),
		})
	}
	return amounts
}

// KeepDigits returns the ASCII digits of text.
func KeepDigits(text string) string { return nonDigitPattern.ReplaceAllString(text, "") }

// selectGroups returns the text of each group of a match, with "" for a group that did not take part.
func selectGroups(text string, indexes []int) []string {
	groups := make([]string, len(indexes)/2)
	for index := range groups {
		if indexes[2*index] >= 0 {
			groups[index] = text[indexes[2*index]:indexes[2*index+1]]
		}
	}
	return groups
}

// parseInteger returns 0 for an empty string.
func parseInteger(digits string) int {
	number, err := strconv.Atoi(digits)
	if err != nil {
		return 0
	}
	return number
}

func isDigit(character byte) bool { return character >= '0' && character <= '9' }

func isAlphanumeric(character byte) bool {
	return isDigit(character) || character >= 'a' && character <= 'z' || character >= 'A' && character <= 'Z'
}
