package seed

import (
	"bytes"

	"codeberg.org/go-pdf/fpdf"

	"billwren/internal/calendar"
	"billwren/internal/invoice"
	"billwren/internal/money"
)

// Lengths are millimetres on an A4 page.
const (
	pageMargin       = 20
	leftColumnWidth  = 105
	rightColumnWidth = 65
	rowHeight        = 6.5
	sectionGap       = 10
)

type invoiceDocument struct{ *fpdf.Fpdf }

func renderInvoice(supplier Supplier, payer Business, fields invoice.Fields, issueDate calendar.Date) ([]byte, error) {
	document := invoiceDocument{fpdf.New("P", "mm", "A4", "")}
	document.SetMargins(pageMargin, pageMargin, pageMargin)
	document.AddPage()

	document.SetTextColor(15, 118, 110)
	document.writeRow("B", 20, supplier.Name, "Tax invoice")
	document.SetTextColor(30, 30, 30)
	document.Ln(rowHeight)
	document.writeRow("", 10, supplier.Address, "Invoice number: "+fields.InvoiceNumber)
	document.writeRow("", 10, "ABN "+supplier.ABN, "Invoice date: "+issueDate.FormatLong())
	document.writeRow("", 10, "", "Due date: "+fields.DueDate.FormatLong())
	document.Ln(sectionGap)
	document.writeRow("B", 10, "Bill to", "")
	document.writeRow("", 10, payer.Name, "")
	document.writeRow("", 10, "ABN "+payer.ABN, "")
	document.Ln(sectionGap)
	document.writeAmounts(supplier.Items, fields)
	document.Ln(sectionGap)
	document.writeRow("B", 10, "Pay by bank transfer", "")
	document.writeRow("", 10, "Account name: "+supplier.Name, "")
	document.writeRow("", 10, "BSB: "+fields.BSB+"    Account number: "+fields.AccountNumber, "")

	var content bytes.Buffer
	err := document.Output(&content)
	return content.Bytes(), err
}

func (d invoiceDocument) writeAmounts(items []string, fields invoice.Fields) {
	subtotalCents := fields.AmountCents - *fields.GSTCents
	d.writeRow("B", 10, "Description", "Amount")
	d.drawRule()
	remainingCents := subtotalCents
	for index, item := range items {
		itemCents := remainingCents
		if index < len(items)-1 {
			itemCents = remainingCents * 7 / 10 / 100 * 100
		}
		remainingCents -= itemCents
		d.writeRow("", 10, item, money.FormatCents(itemCents))
	}
	d.drawRule()
	d.writeRow("", 10, "", "Subtotal   "+money.FormatCents(subtotalCents))
	d.writeRow("", 10, "", "GST   "+money.FormatCents(*fields.GSTCents))
	d.writeRow("B", 12, "", "Total due   "+money.FormatCents(fields.AmountCents))
}

func (d invoiceDocument) writeRow(fontStyle string, fontSize float64, leftText, rightText string) {
	d.SetFont("Helvetica", fontStyle, fontSize)
	d.CellFormat(leftColumnWidth, rowHeight, leftText, "", 0, "L", false, 0, "")
	d.CellFormat(rightColumnWidth, rowHeight, rightText, "", 1, "R", false, 0, "")
}

func (d invoiceDocument) drawRule() {
	d.Line(pageMargin, d.GetY()+1, pageMargin+leftColumnWidth+rightColumnWidth, d.GetY()+1)
	d.Ln(2)
}
