package integration

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/invoice"
	"billwren/internal/outbox"
)

func TestUploadIsExtracted(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
	require.Equal(t, openapi.InvoiceStatusExtracting, uploaded.Status)

	h.DrainOutbox()

	actual := fetchInvoice(owner, uploaded.Id)
	assert.Equal(t, openapi.InvoiceStatusReady, actual.Status)
	assert.Equal(t, "Wattle Dairy Pty Ltd", actual.SupplierName)
	assert.Equal(t, new("31487817432"), actual.SupplierAbn)
	assert.Equal(t, "062184", actual.Bsb)
	assert.Equal(t, "00218776", actual.AccountNumber)
	assert.Equal(t, "INV-0042", actual.InvoiceNumber)
	assert.Equal(t, new(int64(180_00)), actual.AmountCents)
	assert.Equal(t, new(int64(5_00)), actual.GstCents)
	assert.Equal(t, new("2027-03-04"), actual.DueDate)
	assert.Equal(t, 1, actual.FieldLocations["bsb"].PageNumber)
	assert.Empty(t, owner.ListNotificationsOfKind(openapi.NotificationKindReviewNeeded))
}

func TestExtractionByTheWorkerPublishesEvent(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOptions(t, harness.Options{RunsWorker: true})
	owner := h.CreateBusiness(0)
	stream := owner.OpenEventStream()

	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))

	expectedEvent := openapi.ServerEvent{BusinessId: owner.Business.ID, Type: "invoice", Id: uploaded.Id}
	require.Equal(t, expectedEvent, stream.ReadEvent(), "creation")
	require.Equal(t, expectedEvent, stream.ReadEvent(), "extraction")
	assert.Equal(t, "INV-0042", fetchInvoice(owner, uploaded.Id).InvoiceNumber)
}

func TestUploadKeepsFileAndPageImages(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	content := harness.BuildInvoicePDF("INV-0042")
	uploaded := uploadInvoice(owner, content)
	h.DrainOutbox()

	file := owner.Get(*uploaded.FileUrl).RequireStatus(http.StatusOK)
	page := owner.Get("/invoices/" + uploaded.Id.String() + "/pages/1").RequireStatus(http.StatusOK)

	assert.Equal(t, content, file.Body)
	assert.Equal(t, "application/pdf", file.Header.Get("Content-Type"))
	size, err := jpeg.DecodeConfig(bytes.NewReader(page.Body))
	require.NoError(t, err)
	assert.Equal(t, []openapi.PageSize{{Width: size.Width, Height: size.Height}}, fetchInvoice(owner, uploaded.Id).Pages)
	owner.Get("/invoices/"+uploaded.Id.String()+"/pages/2").RequireError(http.StatusNotFound, "not_found")
}

func TestInvoiceIsHiddenFromAnotherBusiness(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	uploaded := uploadInvoice(h.CreateBusiness(0), harness.BuildInvoicePDF("INV-0042"))
	h.DrainOutbox()
	outsider, path := h.CreateBusiness(0), "/invoices/"+uploaded.Id.String()

	for _, response := range []*harness.Response{
		outsider.Get(path), outsider.Get(path + "/file"), outsider.Get(path + "/pages/1"),
		outsider.Post(path+"/discard", nil), outsider.Post(path+"/mark-paid-externally", nil),
		reviewInvoice(outsider, uploaded.Id, nil), outsider.Post("/invoice-checks", map[string]any{"invoiceId": uploaded.Id}),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
	assert.Empty(t, fetchWaitingList(outsider, "").Items)
}

func TestViewerCanUploadFromCamera(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	viewer := h.AddMember(h.CreateBusiness(0), account.RoleViewer)

	response := viewer.Upload("/invoices", "notes.txt", harness.BuildInvoicePDF("INV-0042"), map[string]string{"source": "camera"})

	assert.Equal(t, openapi.InvoiceSourceCamera, harness.Decode[openapi.Invoice](response, http.StatusCreated).Source)
}

func TestUploadIsRefused(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	pdf := harness.BuildInvoicePDF("INV-0042")
	testCases := map[string]struct {
		content        []byte
		fields         map[string]string
		expectedStatus int
		expectedCode   string
	}{
		"HTML named as a PDF": {[]byte("<html><body>Invoice</body></html>"), nil, http.StatusUnsupportedMediaType, "file_type_unsupported"},
		"empty":               {nil, nil, http.StatusUnsupportedMediaType, "file_type_unsupported"},
		"one byte over limit": {padFile(pdf, invoice.MaxFileBytes+1), nil, http.StatusRequestEntityTooLarge, "file_too_large"},
		"source email":        {pdf, map[string]string{"source": "email"}, http.StatusUnprocessableEntity, "validation_failed"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			owner.WithTest(t).Upload("/invoices", "invoice.pdf", testCase.content, testCase.fields).
				RequireError(testCase.expectedStatus, testCase.expectedCode)
		})
	}
	assert.Empty(t, fetchWaitingList(owner, "").Items)
}

func TestUploadAtSizeLimitIsAccepted(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	response := owner.Upload("/invoices", "invoice.pdf", padFile(harness.BuildInvoicePDF("INV-0042"), invoice.MaxFileBytes), nil)

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestSimultaneousRepeatsOfUploadMakeOneInvoice(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0).WithIdempotencyKey("upload-1")
	invoiceIDs := make([]uuid.UUID, 5)

	var uploads sync.WaitGroup
	for index := range invoiceIDs {
		uploads.Go(func() { invoiceIDs[index] = uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042")).Id })
	}
	uploads.Wait()

	assert.Len(t, slices.Compact(invoiceIDs), 1)
	assert.Len(t, fetchWaitingList(owner, "").Items, 1)
}

func TestAnotherFileUnderSameKeyIsRefused(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0).WithIdempotencyKey("upload-1")
	uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))

	response := owner.Upload("/invoices", "invoice.pdf", harness.BuildInvoicePDF("INV-0043"), nil)

	response.RequireError(http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestUnreadableFileFailsAndKeepsFile(t *testing.T) {
	t.Parallel()
	pdf := harness.BuildInvoicePDF("INV-0042")
	testCases := map[string]struct {
		content        []byte
		expectedReason string
	}{
		"truncated":          {pdf[:120], "damaged"},
		"password-protected": {addEncryptionDictionary(pdf), "password"},
		"blank":              {harness.BuildTextPDF(), "couldn't find any text"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			h := harness.Start(t)
			owner := h.CreateBusiness(0)
			uploaded := uploadInvoice(owner, testCase.content)

			h.DrainOutbox()

			failed := fetchInvoice(owner, uploaded.Id)
			require.Equal(t, openapi.InvoiceStatusFailed, failed.Status)
			assert.Contains(t, *failed.FailureReason, testCase.expectedReason)
			assert.Equal(t, testCase.content, owner.Get(*failed.FileUrl).Body)
			assert.Len(t, owner.ListNotificationsOfKind(openapi.NotificationKindReviewNeeded), 1)
		})
	}
}

func TestManualEntryCompletesFailedInvoice(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildTextPDF())
	h.DrainOutbox()

	reviewed := harness.Decode[openapi.Invoice](reviewInvoice(owner, uploaded.Id, nil), http.StatusOK)

	assert.Equal(t, openapi.InvoiceStatusReady, reviewed.Status)
	assert.Nil(t, reviewed.FailureReason)
	assert.False(t, owner.ListNotificationsOfKind(openapi.NotificationKindReviewNeeded)[0].NeedsAction)
}

func TestExtractionResumesAfterStorageOutage(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
	h.Storage.SetAvailable(false)
	require.Error(t, h.App.RunDueWork(t.Context()))

	h.Storage.SetAvailable(true)
	h.Clock.Advance(time.Minute)
	h.DrainOutbox()

	assert.Equal(t, "INV-0042", fetchInvoice(owner, uploaded.Id).InvoiceNumber)
}

func TestExtractionGivesUpAfterRepeatedServerFaults(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))

	require.NoError(t, h.App.Invoices.ExtractInvoice(t.Context(), outbox.Job{TargetID: uploaded.Id, Attempt: 9}))

	assert.Equal(t, openapi.InvoiceStatusFailed, fetchInvoice(owner, uploaded.Id).Status)
}

func padFile(content []byte, size int) []byte {
	return append(slices.Clone(content), make([]byte, size-len(content))...)
}

// addEncryptionDictionary returns a PDF that the empty password does not open.
func addEncryptionDictionary(pdf []byte) []byte {
	hash := strings.Repeat("5a", 32)
	entries := "/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <" + hash + "> /U <" + hash + "> >> "
	return bytes.Replace(pdf, []byte("/Root"), []byte(entries+"/Root"), 1)
}
