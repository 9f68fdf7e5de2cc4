package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/calendar"
)

func TestConvertToDateChangesAtSydneyMidnight(t *testing.T) {
	cases := map[string]calendar.Date{
		"2027-01-17T12:59:59Z": "2027-01-17",
		"2027-01-17T13:00:00Z": "2027-01-18",
		"2027-04-04T13:59:59Z": "2027-04-04",
		"2027-04-04T14:00:00Z": "2027-04-05",
		"2027-10-03T12:59:59Z": "2027-10-03",
		"2027-10-03T13:00:00Z": "2027-10-04",
	}
	for text, expected := range cases {
		instant, err := time.Parse(time.RFC3339, text)
		require.NoError(t, err)
		assert.Equal(t, expected, calendar.ConvertToDate(instant), text)
	}
}

func TestStartOfHourFollowsDaylightSaving(t *testing.T) {
	cases := map[calendar.Date]string{
		"2027-04-02": "2027-04-01T19:00:00Z",
		"2027-04-05": "2027-04-04T20:00:00Z",
		"2027-10-01": "2027-09-30T20:00:00Z",
		"2027-10-05": "2027-10-04T19:00:00Z",
	}
	for date, expected := range cases {
		assert.Equal(t, expected, date.StartOfHour(6).UTC().Format(time.RFC3339))
	}
}

func TestStartOfWeekIsTheMondayOnOrBefore(t *testing.T) {
	assert.Equal(t, calendar.Date("2027-01-11"), calendar.Date("2027-01-17").StartOfWeek())
	assert.Equal(t, calendar.Date("2027-01-18"), calendar.Date("2027-01-18").StartOfWeek())
}

func TestParseDateRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "0000-01-01", "2027-02-29", "18/01/2027", "2027-01-18T00:00:00Z"} {
		_, err := calendar.ParseDate(text)
		assert.Error(t, err, text)
	}
}

func TestNonBusinessWeekdaysAreTheNSWBankHolidays(t *testing.T) {
	expected := []calendar.Date{
		"2027-01-01", "2027-01-26", "2027-03-26", "2027-03-29", "2027-04-26",
		"2027-06-14", "2027-08-02", "2027-10-04", "2027-12-27", "2027-12-28",
		"2028-01-03", "2028-01-26", "2028-04-14", "2028-04-17", "2028-04-25",
		"2028-06-12", "2028-08-07", "2028-10-02", "2028-12-25", "2028-12-26",
	}
	businessCalendar := calendar.NewBusinessCalendar(nil)

	var actual []calendar.Date
	for date := calendar.Date("2027-01-01"); date <= "2028-12-31"; date = date.AddDays(1) {
		isWeekend := date.Weekday() == time.Saturday || date.Weekday() == time.Sunday
		if !isWeekend && !businessCalendar.IsBusinessDay(date) {
			actual = append(actual, date)
		}
	}

	assert.Equal(t, expected, actual)
}

func TestAnzacDayOnAWeekendHasNoAdditionalHolidayAfter2027(t *testing.T) {
	assert.True(t, calendar.NewBusinessCalendar(nil).IsBusinessDay("2032-04-26"))
}

func TestAdjustToBusinessDaySkipsExtraHolidays(t *testing.T) {
	businessCalendar := calendar.NewBusinessCalendar([]calendar.Date{"2027-01-18"})

	assert.Equal(t, calendar.Date("2027-01-19"), businessCalendar.AdjustToBusinessDay("2027-01-16"))
}

func TestAddBusinessDaysCrossesEasterInBothDirections(t *testing.T) {
	businessCalendar := calendar.NewBusinessCalendar(nil)

	assert.Equal(t, calendar.Date("2027-03-30"), businessCalendar.AddBusinessDays("2027-03-25", 1))
	assert.Equal(t, calendar.Date("2027-03-25"), businessCalendar.AddBusinessDays("2027-03-30", -1))
}
