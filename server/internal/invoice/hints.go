package invoice

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/account"
	"billwren/internal/extraction"
)

const (
	hintInvoiceLimit          = 1000
	hintNumberLimitPerAccount = 5
)

// buildHints describes the payer and the suppliers of its most recently reviewed invoices, newest first.
func buildHints(db *gorm.DB, businessID uuid.UUID) (extraction.Hints, error) {
	business, err := account.GetBusiness(db, businessID)
	if err != nil {
		return extraction.Hints{}, err
	}
	var invoices []Invoice
	err = db.Select("supplier_name", "supplier_abn", "bsb", "account_number", "invoice_number").
		Where("business_id = ? AND reviewed_at IS NOT NULL AND status <> 'discarded'", businessID).
		Order("reviewed_at DESC").Limit(hintInvoiceLimit).Find(&invoices).Error
	if err != nil {
		return extraction.Hints{}, fmt.Errorf("list reviewed invoices of business id=%s: %w", businessID, err)
	}
	return extraction.Hints{PayerName: business.Name, PayerABN: business.ABN, Suppliers: groupBySupplier(invoices)}, nil
}

func groupBySupplier(invoices []Invoice) []extraction.Supplier {
	type supplierKey struct{ name, bsb, accountNumber string }
	var suppliers []extraction.Supplier
	indexByKey := map[supplierKey]int{}
	for _, invoice := range invoices {
		key := supplierKey{normaliseSupplierName(invoice.SupplierName), invoice.BSB, invoice.AccountNumber}
		if _, isListed := indexByKey[key]; !isListed {
			indexByKey[key] = len(suppliers)
			suppliers = append(suppliers, extraction.Supplier{Name: invoice.SupplierName, BSB: invoice.BSB, AccountNumber: invoice.AccountNumber})
		}
		supplier := &suppliers[indexByKey[key]]
		if supplier.ABN == "" && invoice.SupplierABN != nil {
			supplier.ABN = *invoice.SupplierABN
		}
		if len(supplier.InvoiceNumbers) < hintNumberLimitPerAccount {
			supplier.InvoiceNumbers = append(supplier.InvoiceNumbers, invoice.InvoiceNumber)
		}
	}
	return suppliers
}
