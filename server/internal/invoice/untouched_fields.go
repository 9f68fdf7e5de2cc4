package invoice

import "billwren/internal/extraction"

// fillUntouchedFields copies into a reviewed invoice the values of source that the review left to extraction.
// Such a field has no confidence until it takes the one of source, so a doubtful value stays flagged.
// A value that would make the invoice invalid is skipped.
func (i *Invoice) fillUntouchedFields(source Invoice) {
	for field, confidence := range source.FieldConfidence {
		if _, hasConfidence := i.FieldConfidence[field]; hasConfidence {
			continue
		}
		if fields, isFilled := i.buildFilledFields(field, source); isFilled && fields.validate() == nil {
			i.setFields(fields)
			i.FieldConfidence[field] = confidence
		}
	}
}

// buildFilledFields returns the invoice's values with field taken from source, and whether that is allowed.
// A confirmed payment has copied the ABN, invoice number and GST, so a locked invoice only gains missing values.
func (i Invoice) buildFilledFields(field extraction.Field, source Invoice) (Fields, bool) {
	fields := i.getFields()
	switch field {
	case extraction.FieldSupplierABN:
		fields.SupplierABN = source.SupplierABN
		return fields, !i.IsLocked || i.SupplierABN == nil
	case extraction.FieldInvoiceNumber:
		fields.InvoiceNumber = source.InvoiceNumber
		return fields, !i.IsLocked
	case extraction.FieldGSTCents:
		fields.GSTCents = source.GSTCents
		// A user may enter GST above the amount, but here it suggests that the two describe different totals.
		exceedsAmount := source.GSTCents != nil && *source.GSTCents > fields.AmountCents
		return fields, !exceedsAmount && (!i.IsLocked || i.GSTCents == nil)
	case extraction.FieldDueDate:
		fields.DueDate = source.DueDate
		return fields, !i.IsLocked || i.DueDate == nil
	default:
		return fields, false
	}
}
