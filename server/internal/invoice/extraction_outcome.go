package invoice

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"billwren/internal/calendar"
	"billwren/internal/extraction"
	"billwren/internal/money"
	"billwren/internal/notification"
)

var requiredFields = []extraction.Field{
	extraction.FieldSupplierName, extraction.FieldBSB, extraction.FieldAccountNumber,
	extraction.FieldInvoiceNumber, extraction.FieldAmountCents,
}

// extractionOutcome holds either a result or the reason, in the user's words, why there is none.
type extractionOutcome struct {
	result        *extraction.Result
	failureReason string
	isBlank       bool
	pages         []PageSize
}

// applyOutcome records an extraction. An invoice that a user has already reviewed or closed keeps its status.
func (i *Invoice) applyOutcome(now time.Time, outcome extractionOutcome) {
	i.ExtractedAt = &now
	i.Pages = outcome.pages
	if outcome.result != nil {
		i.applyResult(outcome.result)
	}
	if i.Status != StatusExtracting {
		return
	}
	switch {
	case outcome.result == nil:
		i.Status, i.FailureReason = StatusFailed, &outcome.failureReason
	case i.needsReview():
		i.Status = StatusNeedsReview
	default:
		i.Status = StatusReady
	}
}

// applyResult stores the values that no review has set. An invoice that was marked as paid elsewhere
// also takes them, so that the duplicate check can match it.
func (i *Invoice) applyResult(result *extraction.Result) {
	original := *i
	i.FieldLocations, i.Warnings = result.FieldLocations, result.Warnings
	if i.ReviewedAt == nil {
		i.setExtractedFields(result)
	} else {
		var extracted Invoice
		extracted.setExtractedFields(result)
		i.fillUntouchedFields(extracted)
	}
	if !i.hasSameFields(original) || len(i.Warnings) > 0 {
		i.Version++
	}
}

func (i *Invoice) setExtractedFields(result *extraction.Result) {
	fields := Fields{
		SupplierName:  result.SupplierName,
		SupplierABN:   &result.SupplierABN,
		BSB:           result.BSB,
		AccountNumber: result.AccountNumber,
		InvoiceNumber: result.InvoiceNumber,
		GSTCents:      result.GSTCents,
	}
	if dueDate, err := calendar.ParseDate(result.DueDate); err == nil {
		fields.DueDate = &dueDate
	}
	i.setFields(fields.normalise())
	i.AmountCents = result.AmountCents
	i.FieldConfidence = result.FieldConfidence
}

// needsReview reports whether a person must see the extracted values. Anyone can send an email, so an
// emailed invoice always qualifies.
func (i Invoice) needsReview() bool {
	if i.Source == SourceEmail || len(i.Warnings) > 0 || i.getFields().validate() != nil {
		return true
	}
	for _, field := range requiredFields {
		if i.FieldConfidence[field] < extraction.ReviewThreshold {
			return true
		}
	}
	return false
}

// uploadPushDelay keeps a push from interrupting the user who has just uploaded the invoice and is reviewing it.
const uploadPushDelay = 5 * time.Minute

// requestReview notifies the members if the invoice's status calls for a review.
func requestReview(tx *gorm.DB, now time.Time, invoice Invoice) error {
	request := notification.Request{
		BusinessID: invoice.BusinessID, Kind: notification.KindReviewNeeded, TargetID: invoice.ID, SendPush: true,
	}
	if invoice.Source != SourceEmail {
		request.PushDelay = uploadPushDelay
	}
	switch invoice.Status {
	case StatusNeedsReview:
		request.Title, request.Body = describeReview(invoice)
	case StatusFailed:
		request.Title = "We couldn't read an invoice"
		request.Body = *invoice.FailureReason + " You can enter the details yourself."
	default:
		return nil
	}
	if invoice.SenderEmail != nil {
		request.Body += fmt.Sprintf(" It was emailed by %s.", *invoice.SenderEmail)
	}
	return notification.Create(tx, now, request)
}

// describeReview omits an amount of zero, which is what a credit is read as.
func describeReview(invoice Invoice) (title, body string) {
	title, body = "An invoice needs your review", "Check its details."
	if invoice.SupplierName != "" {
		title = "Review the invoice from " + invoice.SupplierName
	}
	if invoice.AmountCents != nil && *invoice.AmountCents > 0 {
		body = fmt.Sprintf("Check its details before you pay %s.", money.FormatCents(*invoice.AmountCents))
	}
	return title, body
}
