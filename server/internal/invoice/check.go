package invoice

import (
	"fmt"

	"gorm.io/gorm"
)

// Check is an invoice compared with the business's history.
type Check struct {
	Payee       PayeeCheck
	DuplicateOf *Invoice
}

// CheckInvoice compares invoice, which need not be stored, with the business's history.
func CheckInvoice(tx *gorm.DB, invoice Invoice) (Check, error) {
	payeeCheck, err := CheckPayee(tx, invoice.BusinessID, invoice.GetPayee())
	if err != nil {
		return Check{}, err
	}
	original, err := findOriginal(tx, invoice)
	if err != nil {
		return Check{}, err
	}
	return Check{Payee: payeeCheck, DuplicateOf: original}, nil
}

// findOriginal returns the first invoice with the same file, or with the same supplier and invoice number.
// Suppliers are compared by ABN when both invoices have one, and otherwise by bank account. A later
// invoice counts only once it is being paid, which is when paying this one would pay twice.
func findOriginal(tx *gorm.DB, invoice Invoice) (*Invoice, error) {
	var originals []Invoice
	err := tx.Raw(`
		SELECT * FROM (
			SELECT * FROM invoices WHERE business_id = @businessID AND file_digest = @fileDigest
			UNION ALL
			SELECT * FROM (
				SELECT * FROM invoices WHERE business_id = @businessID AND compact_number = @compactNumber
				UNION ALL
				SELECT * FROM invoices WHERE business_id = @businessID AND segmented_number = @segmentedNumber
			) AS same_number
			WHERE coalesce(supplier_abn = @abn, bsb = @bsb AND account_number = @accountNumber)
		) AS candidate
		WHERE id <> @id AND status <> 'discarded' AND (id < @id OR is_locked OR status = 'paid_externally')
		ORDER BY created_at, id
		LIMIT 1`,
		map[string]any{
			"id":              invoice.ID,
			"businessID":      invoice.BusinessID,
			"fileDigest":      invoice.FileDigest,
			"compactNumber":   convertEmptyToNil(invoice.CompactNumber),
			"segmentedNumber": convertEmptyToNil(invoice.SegmentedNumber),
			"abn":             invoice.SupplierABN,
			"bsb":             convertEmptyToNil(invoice.BSB),
			"accountNumber":   convertEmptyToNil(invoice.AccountNumber),
		}).Scan(&originals).Error
	if err != nil {
		return nil, fmt.Errorf("find original of invoice id=%s: %w", invoice.ID, err)
	}
	if len(originals) == 0 {
		return nil, nil
	}
	return &originals[0], nil
}
