package integration

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

func listPayments(client *harness.Client, query string) openapi.ListPayments200JSONResponse {
	return harness.Decode[openapi.ListPayments200JSONResponse](client.Get("/payments?"+query), http.StatusOK)
}

func listPlans(client *harness.Client, query string) openapi.ListInstalmentPlans200JSONResponse {
	return harness.Decode[openapi.ListInstalmentPlans200JSONResponse](client.Get("/instalments?"+query), http.StatusOK)
}

func listNextInstalments(client *harness.Client) []openapi.NextInstalment {
	return harness.Decode[openapi.ListNextInstalments200JSONResponse](client.Get("/instalments/next"), http.StatusOK).Items
}

// collectPagedIDs follows the cursors of the list at path, limit items at a time, and returns every item's ID.
func collectPagedIDs(client *harness.Client, path string, limit int) []uuid.UUID {
	type page struct {
		Items      []struct{ ID uuid.UUID }
		NextCursor *string
	}
	var ids []uuid.UUID
	for cursorParameter := ""; ; {
		current := harness.Decode[page](client.Get(fmt.Sprintf("%s&limit=%d%s", path, limit, cursorParameter)), http.StatusOK)
		for _, item := range current.Items {
			ids = append(ids, item.ID)
		}
		if current.NextCursor == nil {
			return ids
		}
		cursorParameter = "&cursor=" + *current.NextCursor
	}
}

// createPaymentInEachState returns the payments in the order of the unfiltered list.
func createPaymentInEachState(h *harness.Harness, owner *harness.Client) []openapi.Payment {
	paid := owner.SchedulePayment(1_00, inFull, immediateDate)
	h.NewBank().AnswerPayouts()
	cancelled := decodePayment(owner.PostPaymentAction(owner.SchedulePayment(1_00, inFull, "2027-03-01").Id, "cancel", nil))
	scheduled := owner.SchedulePayment(1_00, inFull, "2027-02-01")
	processing := owner.SchedulePayment(1_00, inFull, immediateDate)
	failed := owner.SchedulePayment(1_000_000_00, inFull, immediateDate)
	draft := saveDraft(owner, owner.CreateInvoice(harness.BuildInvoiceFields(1_00)).Id, inFull, immediateDate)
	return []openapi.Payment{draft, failed, processing, scheduled, cancelled, owner.GetPayment(paid.Id)}
}

func TestPaymentsListPagesFromActionNeededToHistory(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	createPaymentInEachState(h, h.CreateBusiness(100_00))
	owner := h.CreateBusiness(100_00)
	expected := pluckValues(createPaymentInEachState(h, owner), func(item openapi.Payment) uuid.UUID { return item.Id })

	for _, limit := range []int{1, 4, 6} {
		assert.Equal(t, expected, collectPagedIDs(owner, "/payments?", limit), limit)
		assert.Equal(t, expected, collectPagedIDs(owner, "/payments?search=finch", limit), limit)
	}
}

func TestPaymentsListFiltersByState(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(100_00)

	for _, expected := range createPaymentInEachState(h, owner) {
		assert.Equal(t, []uuid.UUID{expected.Id}, collectPagedIDs(owner, "/payments?state="+string(expected.State), 30), expected.State)
	}
}

func TestSupplierSearchIgnoresCaseAndAccentsAndHasNoWildcard(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	for _, name := range []string{"Café Zoë", "100% Juice", "O’Brien Plumbing", "Cafe Supplies"} {
		fields := harness.BuildInvoiceFields(100_00)
		fields.SupplierName = name
		owner.PayInvoice(fields, inFull, planFirstDate)
	}
	cases := map[string][]string{
		"CAFE":        {"Cafe Supplies", "Café Zoë"},
		" café  zoe ": {"Café Zoë"},
		"zoe\u0308":   {"Café Zoë"},
		"o'brien":     {"O’Brien Plumbing"},
		"%":           {"100% Juice"},
		"c_fe":        {},
		`\`:           {},
		"🍕":           {},
	}

	for search, expected := range cases {
		items := listPayments(owner, "search="+url.QueryEscape(search)).Items

		assert.Equal(t, expected, pluckValues(items, func(item openapi.PaymentSummary) string { return item.SupplierName }), search)
	}
}

func TestSupplierSearchPagesThroughManyMatchingSuppliers(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	saveDraftFor := func(supplierName string) uuid.UUID {
		fields := harness.BuildInvoiceFields(1_00)
		fields.SupplierName = supplierName
		return saveDraft(owner, owner.CreateInvoice(fields).Id, inFull, "2027-02-01").Id
	}
	var expected []uuid.UUID
	for index := range 25 {
		expected = append(expected, saveDraftFor(fmt.Sprintf("Timber Yard %d", index)))
	}
	saveDraftFor("Steel Yard")
	slices.Reverse(expected)

	actual := collectPagedIDs(owner, "/payments?search=TIMBER", 10)

	assert.Equal(t, expected, actual)
}

func TestUpcomingPlansListFailedOnesFirstThenByNextDueDate(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(100_00)
	started := owner.SchedulePayment(100_00, 60, immediateDate)
	later := owner.SchedulePayment(100_00, 60, "2027-03-01")
	earlier := owner.SchedulePayment(100_00, 60, "2027-01-20")
	failed := owner.SchedulePayment(1000_00, 60, immediateDate)
	owner.SchedulePayment(100_00, inFull, planFirstDate)

	actual := collectPagedIDs(owner, "/instalments?status=upcoming", 1)

	assert.Equal(t, []uuid.UUID{failed.Id, earlier.Id, started.Id, later.Id}, actual)
}

func TestCompletedPlansListTheMostRecentlyRepaidFirst(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(5000_00)
	first, second := scheduleReferencePlan(owner), scheduleReferencePlan(owner)
	owner.PayInstalment(scheduleReferencePlan(owner).Instalments[0]).RequireStatus(http.StatusOK)
	owner.SchedulePayment(100_00, inFull, immediateDate)
	for _, plan := range []openapi.Payment{second, first} {
		h.Clock.Advance(time.Minute)
		owner.PostPaymentAction(plan.Id, "pay-remaining", map[string]any{"amountCents": planTotalCents}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []uuid.UUID{first.Id, second.Id}, collectPagedIDs(owner, "/instalments?status=completed", 1))
}

func TestDueIn30DaysIncludesOverdueInstalmentsButNoPaymentInFull(t *testing.T) {
	t.Parallel()
	owner, _ := createOverduePlan(harness.Start(t))
	owner.SchedulePayment(100_00, inFull, "2027-02-18")

	assert.EqualValues(t, planSecondCents+planThirdCents, listPlans(owner, "").DueIn30DaysCents)
}

func TestNextInstalmentsAreTheThreeEarliestOfAnyPlan(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	scheduleReferencePlan(owner)
	owner.SchedulePayment(100_00, 60, "2027-01-20")
	owner.SchedulePayment(100_00, inFull, "2027-01-14")

	actual := pluckValues(listNextInstalments(owner), func(item openapi.NextInstalment) string {
		return fmt.Sprintf("%s %d of %d", item.DueDate, item.Seq, item.InstalmentCount)
	})

	assert.Equal(t, []string{"2027-01-18 1 of 3", "2027-01-20 1 of 2", "2027-02-17 2 of 3"}, actual)
}
