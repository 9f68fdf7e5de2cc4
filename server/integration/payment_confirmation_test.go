package integration

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

func TestNinetyDayPlanSplitsPrincipalAndFee(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	plan := scheduleReferencePlan(owner)

	assert.EqualValues(t, 15_00, plan.FeeCents)
	actual := pluckValues(plan.Instalments, func(instalment openapi.Instalment) int64 { return instalment.AmountCents })
	assert.Equal(t, []int64{348_33, 333_33, 333_35}, actual)
}

func TestSaturdayFirstDateIsScheduledOnMonday(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	plan := owner.SchedulePayment(1000_00, 120, "2027-01-16")

	assert.Equal(t, openapi.PaymentStateScheduled, plan.State)
	assert.Equal(t, "2027-01-18", plan.FirstDate)
	assert.Equal(t, []string{"2027-01-18", "2027-02-17", "2027-03-19", "2027-04-19"}, listDueDates(plan))
}

func TestQuoteListsTheFeeOfEachTerm(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	invoice := owner.CreateInvoice(harness.BuildInvoiceFields(1000_00))

	quote := owner.GetQuote(harness.BuildPaymentOptions(invoice.Id, inFull, planFirstDate))

	expected := []openapi.TermFee{{TermDays: 30}, {TermDays: 60, FeeCents: 7_50}, {TermDays: 90, FeeCents: 15_00}, {TermDays: 120, FeeCents: 22_50}}
	assert.Equal(t, expected, quote.TermFees)
	assert.EqualValues(t, 1000_00, quote.TotalCents)
}

func TestQuoteShortfallCountsEarlierScheduledDebits(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	owner.SchedulePayment(700_00, inFull, "2027-01-15")
	owner.SchedulePayment(100_00, inFull, "2027-01-19")
	invoice := owner.CreateInvoice(harness.BuildInvoiceFields(500_00))

	quote := owner.GetQuote(harness.BuildPaymentOptions(invoice.Id, inFull, "2027-01-18"))

	assert.EqualValues(t, 200_00, quote.ShortfallCents)
}

func TestQuoteRefusesADateOutsideTheNextSixtyDays(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	invoice := owner.CreateInvoice(harness.BuildInvoiceFields(500_00))

	for _, date := range []string{"2027-01-12", "2027-03-15", "2027-02-31"} {
		response := owner.Post("/payment-quotes", harness.BuildPaymentOptions(invoice.Id, inFull, date))

		assert.Contains(t, *response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields, "firstDate", date)
	}
}

func TestConfirmingTodayAfterTheDebitHourDebitsAtOnce(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)

	confirmed := owner.SchedulePayment(300_00, inFull, immediateDate)

	assert.Equal(t, openapi.PaymentStateProcessing, confirmed.State)
	assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
}

func TestConfirmSentTwiceMakesOnePayment(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	body := owner.BuildConfirmation(owner.CreateInvoice(harness.BuildInvoiceFields(300_00)).Id, inFull, immediateDate)
	repeater := owner.WithIdempotencyKey("confirm")

	var first, second *harness.Response
	harness.RunConcurrently(func() { first = repeater.Post("/payments", body) }, func() { second = repeater.Post("/payments", body) })

	assert.Equal(t, harness.Decode[openapi.Payment](first, http.StatusCreated), harness.Decode[openapi.Payment](second, http.StatusCreated))
	assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
}

func TestTwoApproversConfirmingOneInvoiceHaveOneWinner(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	approver := h.AddMember(owner, account.RoleApprover)
	body := owner.BuildConfirmation(owner.CreateInvoice(harness.BuildInvoiceFields(300_00)).Id, inFull, immediateDate)

	var first, second *harness.Response
	harness.RunConcurrently(func() { first = owner.Post("/payments", body) }, func() { second = approver.Post("/payments", body) })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, []int{first.Status, second.Status})
	assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
}

func TestInvoiceEditedAfterTheQuoteCannotBeConfirmedOnIt(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	fields := harness.BuildInvoiceFields(300_00)
	invoice := owner.CreateInvoice(fields)
	body := owner.BuildConfirmation(invoice.Id, inFull, planFirstDate)
	fields.AccountNumber = "99999999"
	owner.Put("/invoices/"+invoice.Id.String(), fields).RequireStatus(http.StatusOK)

	refusal := owner.Post("/payments", body).RequireError(http.StatusConflict, "quote_changed")

	assert.EqualValues(t, invoice.Version+1, (*refusal.Details)["quote"].(map[string]any)["invoiceVersion"])
}

func TestConfirmingAnotherTotalIsRefused(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	body := owner.BuildConfirmation(owner.CreateInvoice(harness.BuildInvoiceFields(planPrincipalCents)).Id, 90, planFirstDate)
	body["totalCents"] = planPrincipalCents

	refusal := owner.Post("/payments", body).RequireError(http.StatusConflict, "quote_changed")

	assert.EqualValues(t, planTotalCents, (*refusal.Details)["quote"].(map[string]any)["totalCents"])
}

func TestSimultaneousPlansCannotExceedTheInstalmentLimit(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	responses := make([]*harness.Response, 2)
	var tasks []func()
	for index := range responses {
		body := owner.BuildConfirmation(owner.CreateInvoice(harness.BuildInvoiceFields(30_000_00)).Id, 60, planFirstDate)
		tasks = append(tasks, func() { responses[index] = owner.Post("/payments", body) })
	}

	harness.RunConcurrently(tasks...)

	slices.SortFunc(responses, func(a, b *harness.Response) int { return a.Status - b.Status })
	responses[0].RequireStatus(http.StatusCreated)
	assert.Contains(t, responses[1].RequireError(http.StatusConflict, "instalment_limit_exceeded").Message, "A$20,000.00 available")
}

func TestOnlyUnpaidPlanPrincipalUsesTheInstalmentLimit(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	owner.PayInstalment(scheduleReferencePlan(owner).Instalments[2]).RequireStatus(http.StatusOK)
	owner.SchedulePayment(60_000_00, inFull, planFirstDate)
	invoice := owner.CreateInvoice(harness.BuildInvoiceFields(100_00))

	quote := owner.GetQuote(harness.BuildPaymentOptions(invoice.Id, 60, planFirstDate))

	assert.EqualValues(t, 50_000_00-2*333_33, quote.InstalmentAvailableCents)
}

// buildChangedBankConfirmation pays the supplier once, then prepares an invoice of theirs with another account.
func buildChangedBankConfirmation(h *harness.Harness) (*harness.Client, map[string]any) {
	owner := h.CreateBusiness(1000_00)
	owner.SchedulePayment(100_00, inFull, immediateDate)
	h.NewBank().AnswerPayouts()
	fields := harness.BuildInvoiceFields(200_00)
	fields.AccountNumber = "99999999"
	return owner, owner.BuildConfirmation(owner.CreateInvoice(fields).Id, inFull, planFirstDate)
}

func TestChangedBankDetailsAreRefusedUntilAcknowledged(t *testing.T) {
	t.Parallel()
	owner, body := buildChangedBankConfirmation(harness.Start(t))

	owner.Post("/payments", body).RequireError(http.StatusConflict, "bank_details_changed")
}

func TestTimelineRecordsWhoAcknowledgedChangedBankDetails(t *testing.T) {
	t.Parallel()
	owner, body := buildChangedBankConfirmation(harness.Start(t))
	body["acknowledgesBankChange"] = true

	event := harness.Decode[openapi.Payment](owner.Post("/payments", body), http.StatusCreated).Events[1]

	assert.Contains(t, event.Note, "changed from 062-000 00123456 to 062-000 99999999")
	assert.Equal(t, &owner.Email, event.ActorEmail)
}
