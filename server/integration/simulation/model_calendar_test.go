package simulation

import (
	"slices"
	"time"
	_ "time/tzdata"
)

// date is a Sydney date as YYYY-MM-DD, so dates compare as strings.
type date string

// holidays are the weekdays that are not business days. The simulation stays within these two years.
var holidays = []date{
	"2027-01-01", "2027-01-26", "2027-03-26", "2027-03-29", "2027-04-26", "2027-06-14", "2027-08-02", "2027-10-04", "2027-12-27", "2027-12-28",
	"2028-01-03", "2028-01-26", "2028-04-14", "2028-04-17", "2028-04-25", "2028-06-12", "2028-08-07", "2028-10-02", "2028-12-25", "2028-12-26",
}

var sydney = requireValue(time.LoadLocation("Australia/Sydney"))

func requireValue[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

func convertToDate(instant time.Time) date {
	return date(instant.In(sydney).Format(time.DateOnly))
}

func (d date) getTimeAt(hour int) time.Time {
	year, month, day := requireValue(time.Parse(time.DateOnly, string(d))).Date()
	return time.Date(year, month, day, hour, 0, 0, 0, sydney)
}

func (d date) addDays(dayCount int) date {
	return convertToDate(d.getTimeAt(12).AddDate(0, 0, dayCount))
}

func (d date) adjustToBusinessDay() date {
	if weekday := d.getTimeAt(12).Weekday(); weekday == time.Saturday || weekday == time.Sunday || slices.Contains(holidays, d) {
		return d.addDays(1).adjustToBusinessDay()
	}
	return d
}

func (d date) isDueAt(now time.Time) bool {
	return !now.Before(d.getTimeAt(6))
}

func (d date) isWithinDays(now time.Time, maxDays int) bool {
	today := convertToDate(now)
	return d >= today && d <= today.addDays(maxDays)
}
