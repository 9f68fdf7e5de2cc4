package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
)

// uploadInvoiceNeedingReview returns the uploader, their push token and the invoice's path.
func uploadInvoiceNeedingReview(h *harness.Harness) (owner *harness.Client, pushToken, invoicePath string) {
	owner = h.CreateBusiness(0)
	pushToken = h.RegisterPhone(owner)
	uploaded := uploadInvoice(owner, harness.BuildTextPDF("Wattle Dairy Pty Ltd", "TAX INVOICE", "Total due: $180.00"))
	h.DrainOutbox()
	return owner, pushToken, "/invoices/" + uploaded.Id.String()
}

func TestUploadSendsNoPushWhileItIsBeingReviewed(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	_, pushToken, _ := uploadInvoiceNeedingReview(h)

	assert.Empty(t, h.Push.ListPushes(pushToken))
}

func TestUploadLeftUnreviewedSendsAPushAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	_, pushToken, _ := uploadInvoiceNeedingReview(h)

	h.Clock.Advance(5 * time.Minute)
	h.DrainOutbox()

	assert.Len(t, h.Push.ListPushes(pushToken), 1)
}

func TestUploadDealtWithInTimeSendsNoPush(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, pushToken, invoicePath := uploadInvoiceNeedingReview(h)
	owner.Post(invoicePath+"/discard", nil).RequireStatus(http.StatusOK)

	h.Clock.Advance(5 * time.Minute)
	h.DrainOutbox()

	assert.Empty(t, h.Push.ListPushes(pushToken))
}
