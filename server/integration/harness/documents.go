package harness

import (
	"bytes"
	"fmt"

	"codeberg.org/go-pdf/fpdf"
)

// Lengths are points.
const (
	pageMargin = 60
	lineHeight = 20
)

// BuildInvoicePDF returns an invoice of A$180.00 (GST A$5.00) from Wattle Dairy Pty Ltd, ABN 31 487 817 432,
// due on 4 March 2027 and payable to BSB 062-184, account 00218776. extraLines follow the bank details.
func BuildInvoicePDF(invoiceNumber string, extraLines ...string) []byte {
	return BuildTextPDF(append([]string{
		"Wattle Dairy Pty Ltd",
		"ABN 31 487 817 432",
		"",
		"TAX INVOICE",
		"Invoice number: " + invoiceNumber,
		"Invoice date: 04/01/2027",
		"Due date: 04/03/2027",
		"",
		"Bill to: " + BusinessName,
		"",
		"Subtotal: $175.00",
		"GST: $5.00",
		"Total due: $180.00",
		"",
		"Pay by bank transfer",
		"Account name: Wattle Dairy Pty Ltd",
		"BSB: 062-184",
		"Account number: 00218776",
	}, extraLines...)...)
}

// BuildTextPDF returns a one-page A4 PDF with the given lines of ASCII text. Equal lines give equal bytes.
func BuildTextPDF(lines ...string) []byte {
	document := fpdf.New("P", "pt", "A4", "")
	document.SetCreationDate(StartTime)
	document.SetModificationDate(StartTime)
	document.AddPage()
	document.SetFont("Helvetica", "", 12)
	for index, line := range lines {
		document.Text(pageMargin, pageMargin+lineHeight*float64(index), line)
	}
	var content bytes.Buffer
	if err := document.Output(&content); err != nil {
		panic(fmt.Errorf("render PDF of line_count=%d: %w", len(lines), err))
	}
	return content.Bytes()
}
