package payment

import (
	"fmt"

	"billwren/internal/invoice"
	"billwren/internal/money"
	"billwren/internal/notification"
)

// requestApproval asks the owners and approvers to review payable and confirm its draft.
func (p *Payment) requestApproval(payable invoice.Invoice) {
	p.unsaved.notifications = append(p.unsaved.notifications, notification.Request{
		BusinessID: p.BusinessID,
		Kind:       notification.KindReviewNeeded,
		TargetID:   p.InvoiceID,
		Title:      fmt.Sprintf("A payment to %s needs approval", payable.SupplierName),
		Body: fmt.Sprintf("Invoice %s for %s is saved as a draft. It isn't paid until an owner or approver confirms it.",
			payable.InvoiceNumber, money.FormatCents(*payable.AmountCents)),
		SendPush:        true,
		ExcludesViewers: true,
	})
}

// resolveApprovalRequest is for a draft that is being confirmed, cancelled or saved again.
func resolveApprovalRequest(t transaction, draft *Payment) error {
	return invoice.ResolveReviewNotification(t.tx, t.cause.now, draft.BusinessID, draft.InvoiceID)
}
