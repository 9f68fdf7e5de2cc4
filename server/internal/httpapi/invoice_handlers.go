package httpapi

import (
	"bytes"
	"context"
	"io"
	"mime/multipart"

	"billwren/internal/apperror"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/invoice"
)

func (h *handlers) ListWaitingInvoices(ctx context.Context, request openapi.ListWaitingInvoicesRequestObject) (openapi.ListWaitingInvoicesResponseObject, error) {
	list, err := h.Invoices.ListWaitingInvoices(ctx, getActor(ctx), buildPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListWaitingInvoices200JSONResponse{
		Items: convertSlice(list.Items, func(waiting invoice.Invoice) openapi.InvoiceSummary {
			summary := h.convertInvoiceSummary(waiting)
			summary.IsDuplicate = new(list.Originals[waiting.ID] != nil)
			return summary
		}),
		NextCursor:   list.NextCursor,
		WaitingCount: list.WaitingCount,
		OverdueCount: list.OverdueCount,
	}, nil
}

func (h *handlers) CreateInvoice(ctx context.Context, request openapi.CreateInvoiceRequestObject) (openapi.CreateInvoiceResponseObject, error) {
	created, err := h.createInvoiceFromBody(ctx, request)
	if err != nil {
		return nil, err
	}
	return openapi.CreateInvoice201JSONResponse{InvoiceJSONResponse: h.convertInvoice(created)}, nil
}

func (h *handlers) createInvoiceFromBody(ctx context.Context, request openapi.CreateInvoiceRequestObject) (invoice.Invoice, error) {
	if request.JSONBody != nil {
		return h.Invoices.CreateManualInvoice(ctx, getActor(ctx), request.Params.IdempotencyKey, convertInvoiceFields(*request.JSONBody))
	}
	upload, err := readUpload(request.MultipartBody)
	if err != nil {
		return invoice.Invoice{}, err
	}
	return h.Invoices.UploadInvoice(ctx, getActor(ctx), request.Params.IdempotencyKey, upload)
}

// readUpload reads at most one byte more than the file size limit, which is enough to refuse the file.
func readUpload(form *multipart.Reader) (invoice.Upload, error) {
	errNoFile := apperror.NewInvalidField("file", "The file didn't arrive. Choose it and try again.")
	if form == nil {
		return invoice.Upload{}, errNoFile
	}
	upload := invoice.Upload{Source: invoice.SourceUpload}
	fileCount := 0
	for {
		part, err := form.NextPart()
		if err == io.EOF { //nolint:errorlint // A truncated form returns a wrapped io.EOF.
			break
		}
		if err != nil {
			return invoice.Upload{}, errNoFile
		}
		content, err := io.ReadAll(io.LimitReader(part, invoice.MaxFileBytes+1))
		if err != nil {
			return invoice.Upload{}, errNoFile
		}
		switch part.FormName() {
		case "file":
			upload.Content = content
			fileCount++
		case "source":
			upload.Source = invoice.Source(content)
		}
	}
	switch {
	case fileCount == 0:
		return invoice.Upload{}, errNoFile
	case fileCount > 1:
		return invoice.Upload{}, apperror.NewInvalidField("file", "Send one file at a time.")
	case upload.Source != invoice.SourceUpload && upload.Source != invoice.SourceCamera:
		return invoice.Upload{}, apperror.NewInvalidField("source", "Choose one of the options.")
	}
	return upload, nil
}

func (h *handlers) GetInvoice(ctx context.Context, request openapi.GetInvoiceRequestObject) (openapi.GetInvoiceResponseObject, error) {
	stored, err := h.Invoices.GetInvoice(ctx, getActor(ctx), request.Id)
	if err != nil {
		return nil, err
	}
	return openapi.GetInvoice200JSONResponse{InvoiceJSONResponse: h.convertInvoice(stored)}, nil
}

// ReviewInvoice goes through the payment service, which re-prices a draft payment in the same transaction.
func (h *handlers) ReviewInvoice(ctx context.Context, request openapi.ReviewInvoiceRequestObject) (openapi.ReviewInvoiceResponseObject, error) {
	reviewed, err := h.Payments.ReviewInvoice(ctx, getActor(ctx), request.Id, convertReview(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.ReviewInvoice200JSONResponse{InvoiceJSONResponse: h.convertInvoice(reviewed)}, nil
}

func (h *handlers) CheckInvoice(ctx context.Context, request openapi.CheckInvoiceRequestObject) (openapi.CheckInvoiceResponseObject, error) {
	check, err := h.Invoices.CheckFields(ctx, getActor(ctx), request.Body.InvoiceId, invoice.Fields{
		SupplierName:  getValueOrZero(request.Body.SupplierName),
		SupplierABN:   request.Body.SupplierAbn,
		BSB:           getValueOrZero(request.Body.Bsb),
		AccountNumber: getValueOrZero(request.Body.AccountNumber),
		InvoiceNumber: getValueOrZero(request.Body.InvoiceNumber),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CheckInvoice200JSONResponse{PayeeCheck: convertPayeeCheck(check.Payee), DuplicateOf: h.convertDuplicate(check.DuplicateOf)}, nil
}

func (h *handlers) DiscardInvoice(ctx context.Context, request openapi.DiscardInvoiceRequestObject) (openapi.DiscardInvoiceResponseObject, error) {
	discarded, err := h.Invoices.DiscardInvoice(ctx, getActor(ctx), request.Id)
	if err != nil {
		return nil, err
	}
	return openapi.DiscardInvoice200JSONResponse{InvoiceJSONResponse: h.convertInvoice(discarded)}, nil
}

func (h *handlers) MarkInvoicePaidExternally(ctx context.Context, request openapi.MarkInvoicePaidExternallyRequestObject) (openapi.MarkInvoicePaidExternallyResponseObject, error) {
	marked, err := h.Invoices.MarkInvoicePaidExternally(ctx, getActor(ctx), request.Id)
	if err != nil {
		return nil, err
	}
	return openapi.MarkInvoicePaidExternally200JSONResponse{InvoiceJSONResponse: h.convertInvoice(marked)}, nil
}

func (h *handlers) GetInvoiceFile(ctx context.Context, request openapi.GetInvoiceFileRequestObject) (openapi.GetInvoiceFileResponseObject, error) {
	file, err := h.Invoices.GetFile(ctx, getActor(ctx), request.Id)
	if err != nil {
		return nil, err
	}
	return openapi.GetInvoiceFile200AsteriskResponse{
		Body: bytes.NewReader(file.Content), ContentType: file.ContentType, ContentLength: int64(len(file.Content)),
	}, nil
}

func (h *handlers) GetInvoicePage(ctx context.Context, request openapi.GetInvoicePageRequestObject) (openapi.GetInvoicePageResponseObject, error) {
	image, err := h.Invoices.GetPageImage(ctx, getActor(ctx), request.Id, request.PageNumber)
	if err != nil {
		return nil, err
	}
	return openapi.GetInvoicePage200ImagejpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, nil
}
