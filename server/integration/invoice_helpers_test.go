package integration

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

// buildReviewBody returns valid review values, changed by overrides.
func buildReviewBody(overrides map[string]any) map[string]any {
	fields := map[string]any{
		"supplierName": "Wattle Dairy Pty Ltd", "supplierAbn": "31487817432", "bsb": "062184", "accountNumber": "00218776",
		"invoiceNumber": "INV-0042", "amountCents": 180_00, "gstCents": 5_00, "dueDate": "2027-03-04",
	}
	maps.Copy(fields, overrides)
	return fields
}

func enterInvoice(client *harness.Client, overrides map[string]any) openapi.Invoice {
	return harness.Decode[openapi.Invoice](client.Post("/invoices", buildReviewBody(overrides)), http.StatusCreated)
}

func uploadInvoice(client *harness.Client, content []byte) openapi.Invoice {
	return harness.Decode[openapi.Invoice](client.Upload("/invoices", "invoice.pdf", content, nil), http.StatusCreated)
}

func reviewInvoice(client *harness.Client, invoiceID uuid.UUID, overrides map[string]any) *harness.Response {
	return client.Put("/invoices/"+invoiceID.String(), buildReviewBody(overrides))
}

func fetchInvoice(client *harness.Client, invoiceID uuid.UUID) openapi.Invoice {
	return harness.Decode[openapi.Invoice](client.Get("/invoices/"+invoiceID.String()), http.StatusOK)
}

func fetchWaitingList(client *harness.Client, query string) openapi.ListWaitingInvoices200JSONResponse {
	return harness.Decode[openapi.ListWaitingInvoices200JSONResponse](client.Get("/invoices"+query), http.StatusOK)
}

// postPayment pays invoice in full on date, unless overrides say otherwise.
func postPayment(client *harness.Client, invoice openapi.Invoice, date string, overrides map[string]any) *harness.Response {
	request := map[string]any{"invoiceId": invoice.Id, "mode": "full", "firstDate": date, "invoiceVersion": invoice.Version, "totalCents": *invoice.AmountCents}
	maps.Copy(request, overrides)
	return client.Post("/payments", request)
}
