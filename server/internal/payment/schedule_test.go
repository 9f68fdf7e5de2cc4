package payment

import (
	"flag"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"billwren/internal/calendar"
)

var testScheduler = scheduler{calendar.NewBusinessCalendar(nil), decimal.RequireFromString("0.75")}

func getNoonOn(date calendar.Date) time.Time {
	return date.StartOfHour(12)
}

// checkProperty runs property with a fixed seed, so that every run tests the same cases. -rapid.seed overrides it.
func checkProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if seed := flag.Lookup("rapid.seed").Value; seed.String() == "0" {
		require.NoError(t, seed.Set("20270118"))
	}
	rapid.Check(t, property)
}

func drawSchedule(t *rapid.T) (principalCents int64, requestedDate calendar.Date, schedule []ScheduleItem) {
	principalCents = rapid.Int64Range(1_00, 1_000_000_00).Draw(t, "principalCents")
	requestedDate = calendar.Date("2027-01-01").AddDays(rapid.IntRange(0, 3650).Draw(t, "dayOffset"))
	return principalCents, requestedDate, testScheduler.buildSchedule(principalCents, rapid.IntRange(1, 4).Draw(t, "count"), requestedDate)
}

func TestInstalmentsAlwaysSumToPrincipalPlusFee(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		principalCents, _, schedule := drawSchedule(t)
		// 75 basis points for each instalment after the first, rounded half up.
		expectedFeeCents := (principalCents*75*int64(len(schedule)-1) + 5000) / 10000

		var actual int64
		for _, item := range schedule {
			require.Greater(t, item.AmountCents, item.FeeCents)
			actual += item.AmountCents
		}

		require.Equal(t, principalCents+expectedFeeCents, actual)
	})
}

func TestInstalmentsAlwaysFallOnTheFirstBusinessDayOfTheirInterval(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		_, nominalDate, schedule := drawSchedule(t)

		for _, item := range schedule {
			require.True(t, testScheduler.calendar.IsBusinessDay(item.DueDate), item.DueDate)
			require.GreaterOrEqual(t, item.DueDate, nominalDate)
			for date := nominalDate; date < item.DueDate; date = date.AddDays(1) {
				require.False(t, testScheduler.calendar.IsBusinessDay(date), date)
			}
			nominalDate = schedule[0].DueDate.AddDays(30 * item.Seq)
		}
	})
}

func TestScheduleCountsFromTheAdjustedFirstDate(t *testing.T) {
	cases := map[calendar.Date][]calendar.Date{
		"2027-01-16": {"2027-01-18", "2027-02-17", "2027-03-19", "2027-04-19"},
		"2027-03-27": {"2027-03-30", "2027-04-29", "2027-05-31", "2027-06-28"},
		"2027-04-24": {"2027-04-27", "2027-05-27", "2027-06-28", "2027-07-26"},
		"2027-11-25": {"2027-11-25", "2027-12-29", "2028-01-24", "2028-02-23"},
	}
	for requestedDate, expected := range cases {
		var actual []calendar.Date
		for _, item := range testScheduler.buildSchedule(1000_00, 4, requestedDate) {
			actual = append(actual, item.DueDate)
		}
		assert.Equal(t, expected, actual)
	}
}

func TestScheduleNamesTheDateThatADebitMovedFrom(t *testing.T) {
	schedule := testScheduler.buildSchedule(1000_00, 2, "2027-11-25")

	assert.Nil(t, schedule[0].MovedFromDate)
	assert.Equal(t, new(calendar.Date("2027-12-25")), schedule[1].MovedFromDate)
}

func TestDefaultDateIsTheLastBusinessDayThatMeetsTheDueDate(t *testing.T) {
	const saturday = calendar.Date("2027-01-16")
	cases := []struct {
		name     string
		dueDate  *calendar.Date
		expected calendar.Date
	}{
		{"business day", new(calendar.Date("2027-01-27")), "2027-01-27"},
		{"holiday", new(calendar.Date("2027-01-26")), "2027-01-25"},
		{"beyond 60 days", new(calendar.Date("2027-06-01")), "2027-03-17"},
		{"before the next business day", new(calendar.Date("2027-01-17")), "2027-01-18"},
		{"overdue", new(calendar.Date("2026-12-01")), "2027-01-18"},
		{"none", nil, "2027-01-18"},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, testScheduler.getDefaultDate(getNoonOn(saturday), testCase.dueDate), testCase.name)
	}
}

func TestSixtyDayLimitAppliesToTheRequestedDate(t *testing.T) {
	choice, err := testScheduler.chooseDate(getNoonOn("2027-01-13"), "2027-03-14", maxFirstDateDays, "firstDate")

	require.NoError(t, err)
	assert.Equal(t, calendar.Date("2027-03-15"), choice.Date)
}

func TestDebitTodayIsImmediateFromTheDebitHour(t *testing.T) {
	const today = calendar.Date("2027-01-13")
	debitTime := today.StartOfHour(6)

	assert.False(t, testScheduler.buildDateChoice(debitTime.Add(-time.Second), today, maxFirstDateDays).IsDebitImmediate)
	assert.True(t, testScheduler.buildDateChoice(debitTime, today, maxFirstDateDays).IsDebitImmediate)
}
