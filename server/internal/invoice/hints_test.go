package invoice

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/account/accounttest"
	"billwren/internal/database/databasetest"
	"billwren/internal/extraction"
)

func TestBuildHintsListsPayerAndReviewedSuppliers(t *testing.T) {
	db, clock := databasetest.Open(t), clockwork.NewFakeClock()
	service := NewService(db, clock, nil)
	business, owner := accounttest.CreateBusiness(t, db)
	createInvoice := func(supplierName string, supplierABN *string, invoiceNumber string) Invoice {
		clock.Advance(time.Minute)
		invoice, err := service.CreateManualInvoice(t.Context(), owner, invoiceNumber, Fields{
			SupplierName: supplierName, SupplierABN: supplierABN, BSB: "062184", AccountNumber: "00218776",
			InvoiceNumber: invoiceNumber, AmountCents: 180_00,
		})
		require.NoError(t, err)
		return invoice
	}
	createInvoice("Wattle Dairy Pty Ltd", new("31487817432"), "INV-1")
	createInvoice("Wattle Dairy", nil, "INV-2")
	_, err := service.DiscardInvoice(t.Context(), owner, createInvoice("Discarded Supplier", nil, "INV-3").ID)
	require.NoError(t, err)

	actual, err := buildHints(db, business.ID)

	require.NoError(t, err)
	assert.Equal(t, extraction.Hints{PayerName: business.Name, PayerABN: business.ABN, Suppliers: []extraction.Supplier{
		{Name: "Wattle Dairy", ABN: "31487817432", BSB: "062184", AccountNumber: "00218776", InvoiceNumbers: []string{"INV-2", "INV-1"}},
	}}, actual)
}
