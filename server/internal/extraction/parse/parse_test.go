package parse_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/extraction/parse"
)

func TestFindAmountsReadsCents(t *testing.T) {
	for text, expected := range map[string]int64{
		"$1,234.56": 123456, "A$ 1234.56": 123456, "AUD 1 234.56": 123456, "1,234.56 AUD": 123456,
		"$1,234": 123400, "Total:0.05.": 5, "$1,000,000.00": 100_000_000,
	} {
		amounts := parse.FindAmounts(text)

		require.Len(t, amounts, 1, text)
		assert.Equal(t, expected, amounts[0].Cents, text)
	}
}

func TestFindAmountsMarksCredits(t *testing.T) {
	for _, text := range []string{"-$64.20", "$-64.20", "($64.20)", "64.20-", "$64.20 CR", "64.20cr"} {
		assert.True(t, parse.FindAmounts(text)[0].IsNegative, text)
	}
}

func TestFindAmountsReadsADecimalCommaAsCentsAndMarksIt(t *testing.T) {
	actual := parse.FindAmounts("$45,50")[0]

	assert.EqualValues(t, 4550, actual.Cents)
	assert.True(t, actual.IsIrregular)
}

func TestFindAmountsSkipsOtherNumbers(t *testing.T) {
	for _, text := range []string{"04.03.2027", "04.03.27", "10.00%", "2.50 kg", "062184", "$0.2850", "v2.10", "$99999999999999999999.00"} {
		assert.Empty(t, parse.FindAmounts(text), text)
	}
}

func TestFindDatesReadsEachFormat(t *testing.T) {
	for _, text := range []string{"04/03/2027", "4/3/27", "04.03.2027", "2027-03-04", "04-MAR-27", "4th of March, 2027", "March 4, 2027", "04Mar2027"} {
		dates := parse.FindDates(text)

		require.Len(t, dates, 1, text)
		assert.Equal(t, "2027-03-04", dates[0].ConvertToTime().Format(time.DateOnly), text)
	}
}

func TestFindDatesSkipsImpossibleDates(t *testing.T) {
	for _, text := range []string{"31/02/2027", "00/01/2027", "13/13/2027", "062-184"} {
		assert.Empty(t, parse.FindDates(text), text)
	}
}

func TestTermsGiveTheDueDate(t *testing.T) {
	issueDate := time.Date(2027, time.January, 29, 0, 0, 0, 0, time.UTC)
	for text, expected := range map[string]string{
		"Net 14":                          "2027-02-12",
		"within seven (7) days":           "2027-02-05",
		"2/10 net 30":                     "2027-02-28",
		"5 business days":                 "2027-02-05",
		"30 days EOM":                     "2027-02-28",
		"7 days after end of month":       "2027-02-07",
		"20th of the following month":     "2027-02-20",
		"end of the month following sale": "2027-02-28",
		"EOM":                             "2027-01-31",
		"due on receipt":                  "2027-01-29",
	} {
		terms, isFound := parse.FindTerms(text)

		require.True(t, isFound, text)
		assert.Equal(t, expected, terms.ComputeDueDate(issueDate).Format(time.DateOnly), text)
	}
}

func TestFindTermsSkipsANetAmount(t *testing.T) {
	_, isFound := parse.FindTerms("Net 30.00")

	assert.False(t, isFound)
}

func TestDigitRunKeepsLeadingZeros(t *testing.T) {
	leading, rest := parse.FindDigitRuns("BSB 012-003 0012 3456")[0].SplitAfter(6)

	assert.Equal(t, []string{"012003", "00123456"}, []string{leading.JoinDigits(), rest.JoinDigits()})
}

func TestRepairDigitsChangesOnlyNumbers(t *testing.T) {
	assert.Equal(t, "Oil No 062-184", parse.RepairDigits("Oil No O62-l84"))
}

func FuzzParsers(f *testing.F) {
	for _, seed := range []string{"Total (A$1,234.56) CR", "due 4th March 2027 or 03/04/27", "Net 30 days EOM", "BSB O62-184 0012 3456"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		assertInside := func(bounds parse.Range) {
			require.True(t, 0 <= bounds.Start && bounds.Start < bounds.End && bounds.End <= len(text), "range=%v", bounds)
		}
		for _, amount := range parse.FindAmounts(text) {
			assertInside(amount.Range)
			assert.GreaterOrEqual(t, amount.Cents, int64(0))
		}
		for _, date := range parse.FindDates(text) {
			assertInside(date.Range)
			assert.True(t, date.IsValid() || date.SwapDayAndMonth().IsValid())
		}
		for _, run := range parse.FindDigitRuns(text) {
			assertInside(run.GetBounds())
			assert.Equal(t, parse.KeepDigits(text[run.GetBounds().Start:run.GetBounds().End]), run.JoinDigits())
		}
		if terms, isFound := parse.FindTerms(text); isFound {
			assertInside(terms.Range)
		}
		assert.Len(t, parse.RepairDigits(text), len(text))
	})
}
