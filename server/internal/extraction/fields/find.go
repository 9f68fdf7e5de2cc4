package fields

import (
	"billwren/internal/abn"
	"billwren/internal/extraction/document"
	"billwren/internal/plaintext"
)

// Find returns the fields of the invoice printed on pages.
func Find(pages []document.Page, hints Hints) Invoice {
	layout := document.NewLayout(pages)
	if len(layout.Phrases) == 0 {
		return Invoice{}
	}
	numbers := findNumbers(layout)
	customer := findCustomerBlock(layout, hints.PayerName)

	var invoice Invoice
	var abnNumber *number
	payerABN := plaintext.RemoveSeparators(hints.PayerABN)
	invoice.SupplierABN, abnNumber = findSupplierABN(numbers, customer, payerABN)
	invoice.SupplierName = findSupplierName(layout, customer, abnNumber, hints.PayerName)
	supplier := applyKnownSupplier(&invoice, hints.Suppliers)
	invoice.BSB, invoice.AccountNumber = findBankDetails(layout, numbers, supplier, hints.PayerName)

	// Bank details come from every page, since a financier's notice of assignment is an attachment too.
	ownLayout := removeAttachments(layout, numbers, abnNumber, payerABN)
	hasAttachments := ownLayout != layout
	layout = ownLayout
	invoice.InvoiceNumber = findInvoiceNumber(layout, supplier, invoice.AccountNumber.Value)

	amounts := ledger(findAmounts(layout))
	var due *amount
	invoice.Amount, due = findAmountDue(layout, amounts)
	invoice.GST = findGST(layout, amounts, due)
	invoice.Notices = findNotices(layout, due, invoice.BSB.IsFound())
	if invoice.Notices.IsCredit && invoice.Amount.IsFound() {
		invoice.Amount.Value = 0
	}
	if hasAttachments || invoice.Notices.IsCredit || invoice.Notices.IsForeignCurrency || invoice.Notices.IsPaid && invoice.Amount.Value > 0 {
		invoice.Amount.Confidence = min(invoice.Amount.Confidence, confidenceDoubtful)
	}
	invoice.DueDate = findDueDate(layout, due, invoice.Notices.IsForeignCurrency)
	invoice.IsInvoice = looksLikeInvoice(layout, invoice, due)
	return invoice
}

// applyKnownSupplier returns the earlier supplier with the invoice's ABN, or else with its name, and gives the
// invoice that supplier's confirmed name. It returns the zero Supplier when there is none.
func applyKnownSupplier(invoice *Invoice, suppliers []Supplier) Supplier {
	hasValidABN := abn.IsValid(invoice.SupplierABN.Value)
	for _, supplier := range suppliers {
		if !hasValidABN || supplier.ABN != invoice.SupplierABN.Value {
			continue
		}
		if !invoice.SupplierName.IsFound() {
			invoice.SupplierName.Evidence = invoice.SupplierABN.Evidence
		}
		if supplier.Name != "" {
			invoice.SupplierName.Value, invoice.SupplierName.Confidence = supplier.Name, invoice.SupplierABN.Confidence
		}
		return supplier
	}
	for _, supplier := range suppliers {
		hasOtherABN := hasValidABN && supplier.ABN != ""
		if invoice.SupplierName.IsFound() && !hasOtherABN && isSameName(computeNameKey(invoice.SupplierName.Value), computeNameKey(supplier.Name)) {
			invoice.SupplierName.Value = supplier.Name
			return supplier
		}
	}
	return Supplier{}
}
