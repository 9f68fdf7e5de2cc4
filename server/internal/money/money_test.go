package money_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"billwren/internal/money"
)

func TestFormatCents(t *testing.T) {
	cases := map[int64]string{
		0: "A$0.00", 5: "A$0.05", 99999: "A$999.99", 102410: "A$1,024.10",
		100000000: "A$1,000,000.00", -500: "-A$5.00", -12345678: "-A$123,456.78",
	}
	for cents, expected := range cases {
		assert.Equal(t, expected, money.FormatCents(cents))
	}
}

func TestParseCentsAcceptsTypedAmounts(t *testing.T) {
	cases := map[string]int64{
		"A$1,024.10": 102410, "19.99": 1999, " $ 45 ": 4500, "45.5": 4550, "45.": 4500,
		".5": 50, "AUD 1 024.10": 102410, "1,000,000": 100000000,
	}
	for text, expected := range cases {
		actual, err := money.ParseCents(text)
		assert.NoError(t, err, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParseCentsRejectsADecimalComma(t *testing.T) {
	for _, text := range []string{"45,50", "$45,5", "1.024,10"} {
		_, err := money.ParseCents(text)
		assert.ErrorIs(t, err, money.ErrAmbiguousAmount, text)
	}
}

func TestParseCentsRejectsInvalidAmounts(t *testing.T) {
	for _, text := range []string{"", "$", ".", "1e30", "-5", "1.005", "45 50", "0,500", "US$5", "9999999999999999999"} {
		_, err := money.ParseCents(text)
		assert.ErrorIs(t, err, money.ErrInvalidAmount, text)
	}
}

func TestCalculatePercentageRoundsHalfUp(t *testing.T) {
	percent := decimal.RequireFromString("0.75")

	assert.Equal(t, int64(1), money.CalculatePercentage(199, percent))
	assert.Equal(t, int64(2), money.CalculatePercentage(200, percent))
	assert.Equal(t, int64(5), money.CalculatePercentage(600, percent))
}

func TestSplitCentsAddsTheRemainderToTheLastPart(t *testing.T) {
	assert.Equal(t, []int64{33333, 33333, 33335}, money.SplitCents(100001, 3))
}
