package invoice

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/extraction"
	"billwren/internal/notification"
)

// Review is what a user accepted.
type Review struct {
	Fields Fields
	// UntouchedFields lists the fields that the user did not edit and accepted before seeing the extraction
	// result. That result, or an earlier review, takes precedence over their values in Fields.
	UntouchedFields []extraction.Field
}

// ReviewInvoice stores the values that a user accepted and makes the invoice ready. The caller brings a
// draft payment up to date in the same transaction.
func ReviewInvoice(tx *gorm.DB, now time.Time, businessID, invoiceID uuid.UUID, review Review) (Invoice, error) {
	invoice, err := LockInvoice(tx, businessID, invoiceID)
	if err != nil {
		return Invoice{}, err
	}
	if err := invoice.requireEditable(); err != nil {
		return Invoice{}, err
	}
	fields := review.Fields.normalise()
	if err := fields.validate(); err != nil {
		return Invoice{}, err
	}
	original := invoice
	invoice.applyReview(now, fields)
	for _, field := range review.UntouchedFields {
		delete(invoice.FieldConfidence, field)
	}
	invoice.fillUntouchedFields(original)
	if !invoice.hasSameFields(original) {
		invoice.Version++
	}
	if err := updateInvoice(tx, &invoice); err != nil {
		return Invoice{}, err
	}
	return invoice, ResolveReviewNotification(tx, now, businessID, invoiceID)
}

// applyReview sets valid, normalised fields as the user's own.
func (i *Invoice) applyReview(now time.Time, fields Fields) {
	i.setFields(fields)
	i.Status = StatusReady
	i.FailureReason = nil
	i.ReviewedAt = &now
	i.FieldConfidence = map[extraction.Field]float64{
		extraction.FieldSupplierName:  1,
		extraction.FieldSupplierABN:   1,
		extraction.FieldBSB:           1,
		extraction.FieldAccountNumber: 1,
		extraction.FieldInvoiceNumber: 1,
		extraction.FieldAmountCents:   1,
		extraction.FieldGSTCents:      1,
		extraction.FieldDueDate:       1,
	}
}

// ResolveReviewNotification stops an invoice's notifications from asking for a review.
func ResolveReviewNotification(tx *gorm.DB, now time.Time, businessID, invoiceID uuid.UUID) error {
	return notification.Resolve(tx, now,
		notification.Target{BusinessID: businessID, Kind: notification.KindReviewNeeded, TargetID: invoiceID})
}
