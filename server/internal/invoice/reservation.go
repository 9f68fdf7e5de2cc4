package invoice

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// AttachDraftPayment links a draft payment to an invoice that tx has locked. The invoice stays editable.
func AttachDraftPayment(tx *gorm.DB, invoice Invoice, paymentID uuid.UUID) error {
	return attachPayment(tx, invoice, paymentID, false)
}

// ReserveInvoice links a confirmed payment to an invoice that tx has locked, and makes the invoice read-only.
func ReserveInvoice(tx *gorm.DB, invoice Invoice, paymentID uuid.UUID) error {
	return attachPayment(tx, invoice, paymentID, true)
}

// ReleaseInvoice unlinks a cancelled payment, so the invoice can be edited, discarded or paid again.
func ReleaseInvoice(tx *gorm.DB, businessID, invoiceID uuid.UUID) error {
	err := tx.Exec(`UPDATE invoices SET payment_id = NULL, is_locked = false WHERE id = ? AND business_id = ?`,
		invoiceID, businessID).Error
	if err != nil {
		return fmt.Errorf("release invoice id=%s: %w", invoiceID, err)
	}
	return nil
}

func attachPayment(tx *gorm.DB, invoice Invoice, paymentID uuid.UUID, isLocked bool) error {
	result := tx.Exec(`
		UPDATE invoices SET payment_id = ?, is_locked = ?
		WHERE id = ? AND version = ? AND (payment_id IS NULL OR payment_id = ?)`,
		paymentID, isLocked, invoice.ID, invoice.Version, paymentID)
	if result.Error != nil {
		return fmt.Errorf("attach payment id=%s to invoice id=%s: %w", paymentID, invoice.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return newLockedError("This invoice has changed or already has a payment.")
	}
	return nil
}
