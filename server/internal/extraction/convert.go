package extraction

import (
	"math"

	"billwren/internal/extraction/fields"
)

func listFields(invoice fields.Invoice) map[Field]fields.Evidence {
	return map[Field]fields.Evidence{
		FieldSupplierName:  invoice.SupplierName.Evidence,
		FieldSupplierABN:   invoice.SupplierABN.Evidence,
		FieldBSB:           invoice.BSB.Evidence,
		FieldAccountNumber: invoice.AccountNumber.Evidence,
		FieldInvoiceNumber: invoice.InvoiceNumber.Evidence,
		FieldAmountCents:   invoice.Amount.Evidence,
		FieldGSTCents:      invoice.GST.Evidence,
		FieldDueDate:       invoice.DueDate.Evidence,
	}
}

func buildResult(invoice fields.Invoice, pages []*page) *Result {
	result := &Result{
		SupplierName:    invoice.SupplierName.Value,
		SupplierABN:     invoice.SupplierABN.Value,
		BSB:             invoice.BSB.Value,
		AccountNumber:   invoice.AccountNumber.Value,
		InvoiceNumber:   invoice.InvoiceNumber.Value,
		DueDate:         invoice.DueDate.Value,
		FieldConfidence: map[Field]float64{},
		FieldLocations:  map[Field]Location{},
		Warnings:        listWarnings(invoice.Notices),
		IsInvoice:       invoice.IsInvoice,
		PageCount:       len(pages),
		PageRotations:   make([]int, len(pages)),
	}
	if invoice.Amount.IsFound() {
		result.AmountCents = &invoice.Amount.Value
	}
	if invoice.GST.IsFound() {
		result.GSTCents = &invoice.GST.Value
	}
	for name, evidence := range listFields(invoice) {
		if evidence.IsFound() {
			result.FieldConfidence[name] = math.Round(evidence.Confidence*100) / 100
			result.FieldLocations[name] = locateField(evidence, pages[evidence.PageIndex])
		}
	}
	for index, current := range pages {
		if current.scan != nil {
			result.PageRotations[index] = current.scan.GetRotation()
		}
	}
	return result
}

func locateField(evidence fields.Evidence, source *page) Location {
	box := source.convertToFractions(evidence.Box)
	clampFraction := func(fraction float64) float64 { return min(max(fraction, 0), 1) }
	left, top := clampFraction(box.Left), clampFraction(box.Top)
	return Location{Page: evidence.PageIndex + 1, X: left, Y: top, Width: clampFraction(box.Right) - left, Height: clampFraction(box.Bottom) - top}
}

func listWarnings(notices fields.Notices) []Warning {
	warnings := []Warning{}
	for _, candidate := range []struct {
		warning Warning
		applies bool
	}{
		{WarningCredit, notices.IsCredit},
		{WarningForeignCurrency, notices.IsForeignCurrency},
		{WarningAlreadyPaid, notices.IsPaid},
		{WarningDirectDebit, notices.IsDirectDebit},
		{WarningBPAYOnly, notices.IsBPAYOnly},
	} {
		if candidate.applies {
			warnings = append(warnings, candidate.warning)
		}
	}
	return warnings
}
