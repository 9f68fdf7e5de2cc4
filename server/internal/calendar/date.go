// Package calendar provides Australia/Sydney calendar dates and the business days on which debits run.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // Embeds the zone database, so Sydney loads on a host without one.
)

// Sydney is the time zone of every calendar date in the system.
var Sydney = mustLoadLocation("Australia/Sydney")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(fmt.Sprintf("load location name=%s: %v", name, err))
	}
	return location
}

// Date is a Sydney calendar date formatted as YYYY-MM-DD, so comparison operators order it chronologically.
// It has no time or offset that a conversion could shift. Build one with ParseDate, NewDate or ConvertToDate.
type Date string

// ParseDate parses text in YYYY-MM-DD format. It refuses year 0, which Go has and PostgreSQL does not.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() == 0 {
		return "", fmt.Errorf("parse date text=%q: expected a valid YYYY-MM-DD date", text)
	}
	return NewDate(parsed.Date()), nil
}

// NewDate returns the given date, normalising out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Format(time.DateOnly))
}

// ConvertToDate returns the date in Sydney at instant.
func ConvertToDate(instant time.Time) Date {
	return Date(instant.In(Sydney).Format(time.DateOnly))
}

// ToUTCMidnight returns 00:00 UTC on d, for date arithmetic and for libraries that hold a date as a time.Time.
// It panics if d is malformed, which only an unchecked string conversion can cause.
func (d Date) ToUTCMidnight() time.Time {
	midnight, err := time.Parse(time.DateOnly, string(d))
	if err != nil {
		panic(fmt.Sprintf("calendar: malformed date %q", string(d)))
	}
	return midnight
}

// AddDays returns the date dayCount days after d. dayCount may be negative.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.ToUTCMidnight().AddDate(0, 0, dayCount).Date())
}

// Weekday returns the day of the week of d.
func (d Date) Weekday() time.Weekday {
	return d.ToUTCMidnight().Weekday()
}

// StartOfWeek returns the Monday on or before d.
func (d Date) StartOfWeek() Date {
	daysSinceMonday := (int(d.Weekday()) + 6) % 7
	return d.AddDays(-daysSinceMonday)
}

// StartOfMonth returns the first day of the month of d.
func (d Date) StartOfMonth() Date {
	year, month, _ := d.ToUTCMidnight().Date()
	return NewDate(year, month, 1)
}

// StartOfDay returns the instant of 00:00 in Sydney on d.
func (d Date) StartOfDay() time.Time {
	return d.StartOfHour(0)
}

// StartOfHour returns the instant at which Sydney clocks show hour:00 on d.
func (d Date) StartOfHour(hour int) time.Time {
	year, month, day := d.ToUTCMidnight().Date()
	return time.Date(year, month, day, hour, 0, 0, 0, Sydney)
}

// Format formats d with a time package layout.
func (d Date) Format(layout string) string {
	return d.ToUTCMidnight().Format(layout)
}

// FormatLong formats d for users, such as "18 Jan 2027".
func (d Date) FormatLong() string {
	return d.Format("2 Jan 2006")
}

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case time.Time:
		*d = NewDate(value.Date())
		return nil
	case string:
		return d.UnmarshalText([]byte(value))
	default:
		return fmt.Errorf("scan date: unsupported source type %T", source)
	}
}

// Value implements driver.Valuer. Passing text keeps the session time zone out of date comparisons.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}

// UnmarshalText implements encoding.TextUnmarshaler, so decoded JSON and configuration hold valid dates only.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := ParseDate(string(text))
	if err != nil {
		return err
	}
	*d = parsed
	return nil
}
