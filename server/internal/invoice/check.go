package invoice

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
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
	originals, err := findOriginals(tx, invoice)
	if err != nil {
		return Check{}, err
	}
	return Check{Payee: payeeCheck, DuplicateOf: originals[invoice.ID]}, nil
}

// findOriginals maps the ID of each duplicate among invoices to the first invoice with the same file, or with
// the same supplier and invoice number. Suppliers are compared by ABN when both invoices have one, and otherwise
// by bank account. A later invoice counts only once it is being paid, which is when paying this one would pay twice.
func findOriginals(tx *gorm.DB, invoices ...Invoice) (map[uuid.UUID]*Invoice, error) {
	subjects := database.NewRowSet(`id uuid, business_id uuid, file_digest text, compact_number text,
		segmented_number text, supplier_abn text, bsb text, account_number text`)
	for _, invoice := range invoices {
		subjects.Append(invoice.ID, invoice.BusinessID, invoice.FileDigest, convertEmptyToNil(invoice.CompactNumber),
			convertEmptyToNil(invoice.SegmentedNumber), invoice.SupplierABN, convertEmptyToNil(invoice.BSB), convertEmptyToNil(invoice.AccountNumber))
	}
	var matches []struct {
		DuplicateID uuid.UUID
		Invoice
	}
	err := tx.Raw(`
		SELECT row_set.id AS duplicate_id, original.* FROM ?, LATERAL (
			SELECT * FROM (
				SELECT * FROM invoices WHERE business_id = row_set.business_id AND file_digest = row_set.file_digest
				UNION ALL
				SELECT * FROM (
					SELECT * FROM invoices WHERE business_id = row_set.business_id AND compact_number = row_set.compact_number
					UNION ALL
					SELECT * FROM invoices WHERE business_id = row_set.business_id AND segmented_number = row_set.segmented_number
				) AS same_number
				WHERE coalesce(supplier_abn = row_set.supplier_abn, bsb = row_set.bsb AND account_number = row_set.account_number)
			) AS candidate
			WHERE id <> row_set.id AND status <> 'discarded' AND (id < row_set.id OR is_locked OR status = 'paid_externally')
			ORDER BY created_at, id
			LIMIT 1
		) AS original`, subjects).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("find originals of invoice_count=%d: %w", len(invoices), err)
	}
	originals := map[uuid.UUID]*Invoice{}
	for _, match := range matches {
		originals[match.DuplicateID] = &match.Invoice
	}
	return originals, nil
}
