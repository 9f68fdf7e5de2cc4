package parse

import (
	"regexp"
	"slices"
	"strings"
	"time"
)

// Date is a calendar date in a text. Year is 0 when the text gives none.
type Date struct {
	Range
	Year, Month, Day int
	// IsNumeric is true when the order of day and month is a convention, as in 04/03/2027.
	IsNumeric bool
}

const (
	monthGroup = `(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|[o0]ct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`
	dayGroup   = `([0-3o]?\d|[23]?[li])(?: ?(?:st|nd|rd|th)|["'*])?`
	yearGroup  = `(20\d\d|\d\d)`
)

var (
	monthPrefixes = []string{"jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"}

	// Each format lists the groups of its pattern that hold the day, the month and the year.
	dateFormats = []struct {
		pattern          *regexp.Regexp
		day, month, year int
	}{
		{regexp.MustCompile(`\b(20\d\d)[-/.](\d\d?)[-/.](\d\d?)\b`), 3, 2, 1},
		{regexp.MustCompile(`\b(\d\d?) ?[-/.] ?(\d\d?) ?[-/.] ?` + yearGroup + `\b`), 1, 2, 3},
		{regexp.MustCompile(`\b(\d\d) (\d\d) (20\d\d)\b`), 1, 2, 3},
		{regexp.MustCompile(`^(\d\d) (\d\d) (\d\d)$`), 1, 2, 3},
		{regexp.MustCompile(`(?i)\b` + dayGroup + `(?: day)?(?: of)?[-/. ]{0,3}` + monthGroup + `[-/.,' ]{0,3}` + yearGroup + `\b`), 1, 2, 3},
		{regexp.MustCompile(`(?i)\b` + monthGroup + `[-. ]{0,2}` + dayGroup + `[-,. ]{1,3}(20\d\d)\b`), 2, 1, 3},
		{regexp.MustCompile(`(?i)\b` + dayGroup + `(?: of)?[- ]?` + monthGroup + `\b()`), 1, 2, 3},
		{regexp.MustCompile(`(?i)\b` + monthGroup + ` ` + dayGroup + `\b()`), 2, 1, 3},
	}
)

// FindDates returns the dates in text, in order. A numeric date is day first unless only month first is valid,
// in which case Month is above 12 and the caller decides with SwapDayAndMonth.
func FindDates(text string) []Date {
	if !strings.ContainsAny(text, "0123456789") {
		return nil
	}
	var dates []Date
	for _, format := range dateFormats {
		for _, indexes := range format.pattern.FindAllStringSubmatchIndex(text, -1) {
			groups := selectGroups(text, indexes)
			date := Date{
				Range:     Range{indexes[0], indexes[1]},
				Year:      parseYear(groups[format.year]),
				Month:     parseMonth(groups[format.month]),
				Day:       parseInteger(lookalikeReplacer.Replace(groups[format.day])),
				IsNumeric: format.day == 1 && len(groups[format.month]) <= 2,
			}
			isValid := date.IsValid() || date.IsNumeric && date.SwapDayAndMonth().IsValid()
			if isValid && !slices.ContainsFunc(dates, func(other Date) bool { return other.Overlaps(date.Range) }) {
				dates = append(dates, date)
			}
		}
	}
	slices.SortFunc(dates, func(first, second Date) int { return first.Start - second.Start })
	return dates
}

// Overlaps reports whether the ranges share a byte.
func (r Range) Overlaps(other Range) bool { return r.Start < other.End && other.Start < r.End }

// IsValid reports whether the date exists. Without a year, 29 February does.
func (d Date) IsValid() bool {
	normalised := d.ConvertToTime()
	return int(normalised.Month()) == d.Month && normalised.Day() == d.Day
}

// SwapDayAndMonth returns the date read month first.
func (d Date) SwapDayAndMonth() Date {
	d.Day, d.Month = d.Month, d.Day
	return d
}

// ConvertToTime returns midnight UTC on the date.
func (d Date) ConvertToTime() time.Time {
	return time.Date(d.Year, time.Month(d.Month), d.Day, 0, 0, 0, 0, time.UTC)
}

func parseYear(text string) int {
	if len(text) == 2 {
		return 2000 + parseInteger(text)
	}
	return parseInteger(text)
}

func parseMonth(text string) int {
	if len(text) <= 2 {
		return parseInteger(text)
	}
	return slices.Index(monthPrefixes, strings.ReplaceAll(strings.ToLower(text[:3]), "0", "o")) + 1
}
