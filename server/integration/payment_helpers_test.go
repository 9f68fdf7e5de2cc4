package integration

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
)

// The reference plan: A$1,000.01 over 90 days, with a fee of A$15.
const (
	planPrincipalCents = 1000_01
	planTotalCents     = 1015_01
	planFirstCents     = 348_33
	planSecondCents    = 333_33
	planThirdCents     = 333_35

	planFirstDate  = "2027-01-18"
	planSecondDate = "2027-02-17"
	planThirdDate  = "2027-03-19"

	// immediateDate is the date of harness.StartTime, which is after the debit hour.
	immediateDate = "2027-01-13"
	// inFull is the termDays of a payment in full.
	inFull = 0
)

func scheduleReferencePlan(owner *harness.Client) openapi.Payment {
	return owner.SchedulePayment(planPrincipalCents, 90, planFirstDate)
}

// createOverduePlan returns a business with an empty wallet, whose plan has failed at its second instalment.
func createOverduePlan(h *harness.Harness) (*harness.Client, openapi.Payment) {
	owner := h.CreateBusiness(planFirstCents)
	plan := scheduleReferencePlan(owner)
	h.RunDebitsOn(planFirstDate)
	h.RunDebitsOn(planSecondDate)
	return owner, owner.GetPayment(plan.Id)
}

func decodePayment(response *harness.Response) openapi.Payment {
	return harness.Decode[openapi.Payment](response, http.StatusOK)
}

func pluckValues[T, V any](items []T, getValue func(T) V) []V {
	values := make([]V, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}

func listDueDates(source openapi.Payment) []string {
	return pluckValues(source.Instalments, func(instalment openapi.Instalment) string { return instalment.DueDate })
}

func listInstalmentStates(source openapi.Payment) []string {
	return pluckValues(source.Instalments, func(instalment openapi.Instalment) string { return string(instalment.State) })
}

// listVisitedStates returns the timeline's states without the events that only add a note.
func listVisitedStates(source openapi.Payment) []string {
	return slices.Compact(pluckValues(source.Events, func(event openapi.PaymentEvent) string { return string(event.ToState) }))
}

// listLedgerChanges returns "type amountCents" for each entry after the opening balance, oldest first.
func listLedgerChanges(client *harness.Client) []string {
	changes := pluckValues(client.ListLedgerEntries(), func(entry openapi.LedgerEntry) string {
		return fmt.Sprintf("%s %d", entry.Type, entry.AmountCents)
	})
	slices.Reverse(changes)
	return changes[1:]
}

func listAllPayouts(t *testing.T, h *harness.Harness) []payment.Payout {
	t.Helper()
	payouts, err := h.App.Payments.ListPayouts(t.Context(), payment.PayoutFilter{})
	require.NoError(t, err)
	return payouts
}
