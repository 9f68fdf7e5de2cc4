package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

func createInvoiceToAccount(owner *harness.Client, accountNumber string) openapi.Invoice {
	fields := harness.BuildInvoiceFields(100_00)
	fields.AccountNumber, fields.SupplierAbn = accountNumber, new("31487817432")
	return owner.CreateInvoice(fields)
}

// payAccountsAndReturnLast pays one supplier at each account in turn, and has the bank return the last payout.
func payAccountsAndReturnLast(t *testing.T, accountNumbers ...string) *harness.Client {
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1000_00), h.NewBank()
	for _, accountNumber := range accountNumbers {
		body := owner.BuildConfirmation(createInvoiceToAccount(owner, accountNumber).Id, inFull, immediateDate)
		body["acknowledgesBankChange"] = true
		owner.Post("/payments", body).RequireStatus(http.StatusCreated)
		bank.AnswerPayouts()
	}
	require.NoError(t, bank.ReturnPayout(t.Context(), bank.ListTransfers()[len(accountNumbers)-1].PayoutID, "Account closed"))
	return owner
}

func getPayeeStatus(owner *harness.Client, accountNumber string) string {
	options := harness.BuildPaymentOptions(createInvoiceToAccount(owner, accountNumber).Id, inFull, immediateDate)
	return string(owner.GetQuote(options).PayeeCheck.Status)
}

func TestReturnedPayoutRestoresTheAccountPaidBeforeIt(t *testing.T) {
	t.Parallel()

	owner := payAccountsAndReturnLast(t, "111111", "222222", "333333")

	assert.Equal(t, "changed", getPayeeStatus(owner, "333333"))
	assert.Equal(t, "same", getPayeeStatus(owner, "222222"))
}
