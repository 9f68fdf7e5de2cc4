package httpapi

import (
	"billwren/internal/calendar"
	"billwren/internal/extraction"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/invoice"
)

func (h *handlers) convertInvoice(stored invoice.Invoice) openapi.InvoiceJSONResponse {
	converted := openapi.InvoiceJSONResponse{
		Id:                  stored.ID,
		Source:              openapi.InvoiceSource(stored.Source),
		Status:              openapi.InvoiceStatus(stored.Status),
		Version:             stored.Version,
		SupplierName:        stored.SupplierName,
		SupplierAbn:         stored.SupplierABN,
		Bsb:                 stored.BSB,
		AccountNumber:       stored.AccountNumber,
		InvoiceNumber:       stored.InvoiceNumber,
		AmountCents:         stored.AmountCents,
		GstCents:            stored.GSTCents,
		DueDate:             (*string)(stored.DueDate),
		IsOverdue:           stored.IsOverdue(calendar.ConvertToDate(h.Clock.Now())),
		PaymentId:           stored.PaymentID,
		IsLocked:            stored.IsLocked,
		IsExtractionPending: stored.IsExtractionPending(),
		SenderEmail:         stored.SenderEmail,
		FailureReason:       stored.FailureReason,
		CreatedAt:           stored.CreatedAt,
		FieldConfidence:     map[string]float64{},
		FieldLocations:      map[string]openapi.FieldLocation{},
		Pages: convertSlice(stored.Pages, func(page invoice.PageSize) openapi.PageSize {
			return openapi.PageSize{Width: page.Width, Height: page.Height}
		}),
		Warnings: convertSlice(stored.Warnings, func(warning extraction.Warning) openapi.InvoiceWarning { return openapi.InvoiceWarning(warning) }),
	}
	for field, confidence := range stored.FieldConfidence {
		converted.FieldConfidence[string(field)] = confidence
	}
	for field, location := range stored.FieldLocations {
		converted.FieldLocations[string(field)] = openapi.FieldLocation{
			PageNumber: location.Page, Left: location.X, Top: location.Y, Width: location.Width, Height: location.Height,
		}
	}
	if stored.FileDigest != nil {
		converted.FileUrl = new("/invoices/" + stored.ID.String() + "/file")
	}
	return converted
}

func (h *handlers) convertInvoiceSummary(stored invoice.Invoice) openapi.InvoiceSummary {
	return openapi.InvoiceSummary{
		Id:            stored.ID,
		Source:        openapi.InvoiceSource(stored.Source),
		Status:        openapi.InvoiceStatus(stored.Status),
		SupplierName:  stored.SupplierName,
		InvoiceNumber: stored.InvoiceNumber,
		AmountCents:   stored.AmountCents,
		DueDate:       (*string)(stored.DueDate),
		IsOverdue:     stored.IsOverdue(calendar.ConvertToDate(h.Clock.Now())),
		PaymentId:     stored.PaymentID,
		CreatedAt:     stored.CreatedAt,
	}
}

func (h *handlers) convertDuplicate(original *invoice.Invoice) *openapi.InvoiceSummary {
	if original == nil {
		return nil
	}
	return new(h.convertInvoiceSummary(*original))
}

func convertPayeeCheck(check invoice.PayeeCheck) openapi.PayeeCheck {
	converted := openapi.PayeeCheck{Status: openapi.PayeeCheckStatus(check.Status)}
	if check.Status == invoice.PayeeChanged {
		converted.PreviousBsb, converted.PreviousAccountNumber = &check.PreviousBSB, &check.PreviousAccountNumber
	}
	return converted
}

func convertReview(fields openapi.InvoiceFields) invoice.Review {
	return invoice.Review{
		Fields: convertInvoiceFields(fields),
		UntouchedFields: convertSlice(getValueOrZero(fields.UntouchedFields), func(field openapi.UntouchedField) extraction.Field {
			return extraction.Field(field)
		}),
	}
}

// convertInvoiceFields relies on the request guard having validated the date.
func convertInvoiceFields(fields openapi.InvoiceFields) invoice.Fields {
	return invoice.Fields{
		SupplierName:  fields.SupplierName,
		SupplierABN:   fields.SupplierAbn,
		BSB:           fields.Bsb,
		AccountNumber: fields.AccountNumber,
		InvoiceNumber: fields.InvoiceNumber,
		AmountCents:   fields.AmountCents,
		GSTCents:      fields.GstCents,
		DueDate:       (*calendar.Date)(fields.DueDate),
	}
}
