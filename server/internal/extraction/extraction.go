// Package extraction reads the payment fields of an invoice from a PDF, JPEG or PNG file.
//
// The pipeline is: file to positioned words (poppler, ocr), words to fields (fields), and a second OCR
// reading of the words that the fields came from. docs/extraction.md describes each step.
package extraction

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/gabriel-vasile/mimetype"

	"billwren/internal/extraction/fields"
	"billwren/internal/extraction/poppler"
)

// Hints is what the paying business already knows. Every member is optional.
type Hints = fields.Hints

// Supplier is a supplier of the paying business, as a person confirmed it on earlier invoices.
type Supplier = fields.Supplier

// Extract reads the invoice in file. A *Failure means that the file cannot be read. Any other error is the
// server's, and the call can be retried.
func Extract(ctx context.Context, file []byte, hints Hints) (*Result, error) {
	ctx, cancel := context.WithTimeout(ctx, Timeout)
	defer cancel()
	pages, invoice, err := readPages(ctx, file, hints)
	if err != nil {
		return nil, classifyError(err)
	}
	if !slices.ContainsFunc(pages, func(current *page) bool { return len(current.content.Words) > 0 }) {
		return nil, &Failure{Reason: ReasonBlank}
	}
	if slices.ContainsFunc(pages, func(current *page) bool { return current.scan != nil }) {
		if err := rereadFields(ctx, pages, invoice); err != nil {
			return nil, classifyError(err)
		}
		invoice = findFields(pages, hints)
	}
	return buildResult(invoice, pages), nil
}

// readPages returns the pages of file, and the fields of their first reading.
func readPages(ctx context.Context, file []byte, hints Hints) ([]*page, fields.Invoice, error) {
	if isPDF(file) {
		return readPDF(ctx, file, hints)
	}
	pages, err := readImage(ctx, file)
	if err != nil {
		return nil, fields.Invoice{}, err
	}
	return pages, findFields(pages, hints), nil
}

func isPDF(file []byte) bool { return mimetype.Detect(file).Is("application/pdf") }

// classifyError converts an error that the file caused into a Failure.
func classifyError(err error) error {
	var failure *Failure
	switch {
	case errors.As(err, &failure):
		return failure
	case errors.Is(err, context.DeadlineExceeded):
		return &Failure{ReasonTimeout, err}
	case errors.Is(err, poppler.ErrPasswordProtected):
		return &Failure{ReasonPasswordProtected, err}
	case errors.Is(err, poppler.ErrDamaged):
		return &Failure{ReasonDamaged, err}
	default:
		return fmt.Errorf("read invoice file: %w", err)
	}
}
