package integration

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/calendar"
)

var statementHeader = []string{"Date", "Amount", "Payee", "Description", "Reference", "GST", "Balance"}

// fetchStatement returns the records after the header.
func fetchStatement(t *testing.T, client *harness.Client, from, to string) [][]string {
	t.Helper()
	response := client.Get("/statement?from=" + from + "&to=" + to).RequireStatus(http.StatusOK)
	require.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	records, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
	require.NoError(t, err)
	require.Equal(t, statementHeader, records[0])
	return records[1:]
}

func TestStatementKeepsSupplierTextAsText(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1_000_00)
	created := enterInvoice(owner, map[string]any{"supplierName": "=1+1", "invoiceNumber": `A,"42"`})
	postPayment(owner, created, immediateDate, nil).RequireStatus(http.StatusCreated)

	actual := fetchStatement(t, owner, "2027-01-13", "2027-01-13")

	assert.Equal(t, [][]string{{"13/01/2027", "-180.00", "'=1+1", "Payment in full", `A,"42"`, "-5.00", "820.00"}}, actual)
}

func TestStatementCountsGSTOfPlanOnce(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(2_000_00)
	created := enterInvoice(owner, map[string]any{"amountCents": 1_000_01, "gstCents": 90_91})
	postPayment(owner, created, immediateDate, map[string]any{"mode": "instalments", "termDays": 90, "totalCents": 1_015_01}).RequireStatus(http.StatusCreated)
	h.RunDebitsOn("2027-03-31")

	var amountSum, gstSum decimal.Decimal
	for _, record := range fetchStatement(t, owner, "2027-01-13", "2027-03-31") {
		amountSum = amountSum.Add(decimal.RequireFromString(record[1]))
		gstSum = gstSum.Add(decimal.RequireFromString(cmp.Or(record[5], "0")))
	}

	assert.Equal(t, "-1015.01", amountSum.String())
	assert.Equal(t, "-90.91", gstSum.String())
}

func TestStatementHasOnlySettledEntriesOfSydneyPeriod(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	periodStart, periodEnd := calendar.Date("2027-01-14").StartOfDay(), calendar.Date("2027-01-16").StartOfDay()
	for index, instant := range []time.Time{periodStart.Add(-time.Second), periodStart, periodEnd.Add(-time.Second), periodEnd} {
		h.SetTime(instant)
		postVisaTopup(owner, int64(index+1)*10_00)
		postTopup(owner, map[string]any{"amountCents": 99_00, "paymentToken": fakeprocessor.TokenDeclined})
		h.DrainOutbox()
	}

	actual := fetchStatement(t, owner, "2027-01-14", "2027-01-15")

	assert.Equal(t, [][]string{
		{"14/01/2027", "20.00", "", "Card top-up", "", "", "30.00"},
		{"15/01/2027", "30.00", "", "Card top-up", "", "", "60.00"},
	}, actual)
}

func TestStatementAcceptsWidestPeriod(t *testing.T) {
	t.Parallel()

	assert.Len(t, fetchStatement(t, harness.Start(t).CreateBusiness(1_000_00), "0001-01-01", "9999-12-31"), 1)
}

func TestStatementRefusesReversedPeriod(t *testing.T) {
	t.Parallel()

	response := harness.Start(t).CreateBusiness(0).Get("/statement?from=2027-01-13&to=2027-01-12")

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestStatementFailureBreaksResponse(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	require.NoError(t, h.App.DB.Exec(`ALTER TABLE ledger_entries RENAME TO unavailable_entries`).Error)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, h.URL+"/statement?from=2026-01-01&to=2027-01-13", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+owner.Token)
	request.Header.Set("X-Business-Id", owner.Business.ID.String())

	response, err := http.DefaultClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		_, err = io.ReadAll(response.Body)
	}

	assert.Error(t, err)
}
