// Package money formats, parses and divides Australian dollar amounts, which are always integer cents.
package money

import (
	"errors"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
)

// Errors returned by ParseCents.
var (
	ErrInvalidAmount   = errors.New("amount is not a dollar value with at most 12 digits and 2 decimal places")
	ErrAmbiguousAmount = errors.New("amount has a comma that is not a thousands separator")
)

var (
	currencyPrefixPattern = regexp.MustCompile(`(?i)^(AUD ?\$?|AU?\$|\$) ?`)
	// The digit limits keep every match within int64 cents.
	amountPattern      = regexp.MustCompile(`^((\d{1,12}|[1-9]\d{0,2}([, ]\d{3}){1,3})(\.\d{0,2})?|\.\d{1,2})$`)
	commaAmountPattern = regexp.MustCompile(`^[\d.]+,\d{1,2}$`)
)

// FormatCents formats cents for users, such as "A$1,024.10" or "-A$5.00".
func FormatCents(cents int64) string {
	digits, isNegative := strings.CutPrefix(FormatDecimal(cents), "-")
	for index := len(digits) - len("000.00"); index > 0; index -= 3 {
		digits = digits[:index] + "," + digits[index:]
	}
	if isNegative {
		return "-A$" + digits
	}
	return "A$" + digits
}

// FormatDecimal formats cents as plain dollars for other programs, such as "-1024.10".
func FormatDecimal(cents int64) string {
	return decimal.New(cents, -2).StringFixed(2)
}

// ParseCents parses a non-negative dollar amount as a person types it, such as "A$1,024.10" or "19.99".
// A decimal comma ("45,50") returns ErrAmbiguousAmount, because dropping it would multiply the amount by 100.
func ParseCents(text string) (int64, error) {
	amount := currencyPrefixPattern.ReplaceAllString(strings.Join(strings.Fields(text), " "), "")
	if commaAmountPattern.MatchString(amount) {
		return 0, ErrAmbiguousAmount
	}
	if !amountPattern.MatchString(amount) {
		return 0, ErrInvalidAmount
	}
	dollars, err := decimal.NewFromString(strings.NewReplacer(",", "", " ", "").Replace(amount))
	if err != nil {
		return 0, ErrInvalidAmount
	}
	return dollars.Shift(2).IntPart(), nil
}

// CalculatePercentage returns percent percent of cents, rounded half up to a whole cent.
func CalculatePercentage(cents int64, percent decimal.Decimal) int64 {
	return decimal.NewFromInt(cents).Mul(percent).Shift(-2).Round(0).IntPart()
}

// SplitCents divides cents into partCount equal parts, rounded down, and adds the remainder to the last.
func SplitCents(cents int64, partCount int) []int64 {
	parts := make([]int64, partCount)
	for index := range parts {
		parts[index] = cents / int64(partCount)
	}
	parts[partCount-1] += cents % int64(partCount)
	return parts
}
