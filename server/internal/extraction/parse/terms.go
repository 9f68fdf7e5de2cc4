package parse

import (
	"regexp"
	"strings"
	"time"
)

// TermsKind is a way to count from the issue date to the due date.
type TermsKind int

// The kinds of Terms.
const (
	// CalendarDays is "Net 14" or "within 7 days".
	CalendarDays TermsKind = iota
	// BusinessDays is "10 business days". Public holidays are not excluded.
	BusinessDays
	// DaysAfterMonthEnd is "30 days EOM" or "20th of the following month".
	DaysAfterMonthEnd
	// OnReceipt is "due on receipt" or "COD".
	OnReceipt
)

// Terms is payment terms in a text.
type Terms struct {
	Range
	Kind     TermsKind
	DayCount int
}

const (
	countGroup    = `(\d{1,3}|three|five|seven|ten|fourteen|fifteen|twenty[- ]one|twenty[- ]eight|twenty|thirty|forty[- ]five|sixty|ninety)\)?`
	monthEndGroup = `(?:e\.?o\.?m\b|(?:the )?end of (?:the )?(?:invoice )?month|month[- ]end|statement)`
	nextMonth     = `(?:the )?(?:(?:following|next) month|month (?:following|after))`
	daysPerMonth  = 30
	maxDayCount   = 180
)

var dayCountsByWord = map[string]int{
	"three": 3, "five": 5, "seven": 7, "ten": 10, "fourteen": 14, "fifteen": 15, "twenty": 20, "twenty one": 21, "twenty eight": 28,
	"thirty": 30, "forty five": 45, "sixty": 60, "ninety": 90,
}

// termsFormats is ordered from the most specific pattern to the least.
var termsFormats = []struct {
	pattern         *regexp.Regexp
	kind            TermsKind
	defaultDayCount int
}{
	{regexp.MustCompile(`(?i)\b(?:nett? ?)?` + countGroup + `(?:th)? ?(?:days?)?,? ?(?:nett? )?(?:from |after |of |following )?\(?` + monthEndGroup), DaysAfterMonthEnd, 0},
	{regexp.MustCompile(`(?i)\b` + monthEndGroup + ` ?(?:\+|plus)? ?(\d\d?)\b(?: days|$)`), DaysAfterMonthEnd, 0},
	{regexp.MustCompile(`(?i)\b(\d\d?)(?:st|nd|rd|th)?(?: day)?(?: of)? ` + nextMonth), DaysAfterMonthEnd, 0},
	{regexp.MustCompile(`(?i)\b(?:end|last day) of ` + nextMonth + `()`), DaysAfterMonthEnd, daysPerMonth},
	{regexp.MustCompile(`(?i)\b` + countGroup + ` (?:business|working) days`), BusinessDays, 0},
	{regexp.MustCompile(`(?i)\b(?:nett?[- ]?|n)(\d{1,3})\b(?: days|[^.,\d]|[.,]\D|[.,]?$)`), CalendarDays, 0},
	{regexp.MustCompile(`(?i)\b` + countGroup + `[- ]?(?:calendar )?days?\b`), CalendarDays, 0},
	{regexp.MustCompile(`(?i)\b(?:(?:two|2) weeks|a fortnight)\b()`), CalendarDays, 14},
	{regexp.MustCompile(`(?i)\b(?:three|3) weeks\b()`), CalendarDays, 21},
	{regexp.MustCompile(`(?i)\b(?:four|4) weeks\b()`), CalendarDays, 28},
	{regexp.MustCompile(`(?i)\b(?:one|1|a) week\b()`), CalendarDays, 7},
	{regexp.MustCompile(`(?i)\b(?:eom|end of (?:the )?month)\b()`), DaysAfterMonthEnd, 0},
	{regexp.MustCompile(`(?i)\b(?:(?:up)?on receipt|c\.?o\.?d|cash on delivery|immediate(?:ly)?)\b()`), OnReceipt, 0},
}

// FindTerms returns the most specific payment terms in text.
func FindTerms(text string) (Terms, bool) {
	for _, format := range termsFormats {
		indexes := format.pattern.FindStringSubmatchIndex(text)
		if indexes == nil {
			continue
		}
		count := strings.ReplaceAll(strings.ToLower(text[indexes[2]:indexes[3]]), "-", " ")
		dayCount := max(parseInteger(count), dayCountsByWord[count], format.defaultDayCount)
		return Terms{Range{indexes[0], indexes[1]}, format.kind, dayCount}, dayCount <= maxDayCount
	}
	return Terms{}, false
}

// ComputeDueDate applies the terms to issueDate. "30 days EOM" is the end of the next month, as trade
// accounts use it.
func (t Terms) ComputeDueDate(issueDate time.Time) time.Time {
	switch t.Kind {
	case DaysAfterMonthEnd:
		nextMonthStart := issueDate.AddDate(0, 0, 1-issueDate.Day()).AddDate(0, 1, 0)
		if t.DayCount%daysPerMonth == 0 {
			return nextMonthStart.AddDate(0, t.DayCount/daysPerMonth, -1)
		}
		return nextMonthStart.AddDate(0, 0, t.DayCount-1)
	case BusinessDays:
		dueDate := issueDate
		for remainingCount := t.DayCount; remainingCount > 0; {
			if dueDate = dueDate.AddDate(0, 0, 1); dueDate.Weekday() != time.Saturday && dueDate.Weekday() != time.Sunday {
				remainingCount--
			}
		}
		return dueDate
	default:
		return issueDate.AddDate(0, 0, t.DayCount)
	}
}
