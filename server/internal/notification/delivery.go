package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"billwren/internal/mail"
	"billwren/internal/outbox"
)

// pushTexts is all that a push says beside the business's name. It holds no amount or supplier.
var pushTexts = map[Kind]string{
	KindLowBalance:        "Your wallet balance is low. Add funds to keep payments on track.",
	KindReviewNeeded:      "An invoice needs your review.",
	KindDebitFailed:       "A payment didn't go through. Open Billwren to fix it.",
	KindPaymentPaid:       "A payment is complete.",
	KindShortfallExpected: "Your wallet may not cover an upcoming payment.",
	KindEmailRejected:     "An emailed invoice couldn't be added.",
}

// Push is one notification for one phone.
type Push struct {
	Token string
	// Platform is "ios" or "android".
	Platform       string
	Title          string
	Body           string
	NotificationID uuid.UUID
	BusinessID     uuid.UUID
	Kind           Kind
	TargetID       uuid.UUID
}

// PushSender hands pushes to a gateway.
type PushSender interface {
	SendPushes(ctx context.Context, pushes []Push) error
}

// DeliverPush sends a notification to every registered phone of its recipients.
func (s *Service) DeliverPush(ctx context.Context, job outbox.Job) error {
	if s.push == nil {
		return nil
	}
	var pushes []Push
	err := s.db.WithContext(ctx).Raw(`
		SELECT push_token AS token, push_platform AS platform, businesses.name AS title,
			notifications.id AS notification_id, business_id, kind, target_id
		FROM notifications
		JOIN memberships USING (user_id, business_id)
		JOIN sessions USING (user_id)
		JOIN businesses ON businesses.id = business_id
		WHERE notifications.id = ? AND push_token IS NOT NULL AND (needs_action OR kind <> ?)`,
		job.TargetID, KindReviewNeeded).Scan(&pushes).Error
	if err != nil {
		return fmt.Errorf("list phones for notification id=%s: %w", job.TargetID, err)
	}
	if len(pushes) == 0 {
		return nil
	}
	for index := range pushes {
		pushes[index].Body = pushTexts[pushes[index].Kind]
	}
	return s.push.SendPushes(ctx, pushes)
}

type emailRecipient struct {
	UserID       uuid.UUID
	Email        string
	BusinessName string
	Title        string
	Body         string
}

// DeliverEmail emails a notification to each recipient. A retry skips those already emailed.
func (s *Service) DeliverEmail(ctx context.Context, job outbox.Job) error {
	var recipients []emailRecipient
	err := s.db.WithContext(ctx).Raw(`
		SELECT user_id, email, businesses.name AS business_name, title, body
		FROM notifications
		JOIN memberships USING (user_id, business_id)
		JOIN users ON users.id = user_id
		JOIN businesses ON businesses.id = business_id
		WHERE notifications.id = ? AND emailed_at IS NULL`, job.TargetID).Scan(&recipients).Error
	if err != nil {
		return fmt.Errorf("list email recipients of notification id=%s: %w", job.TargetID, err)
	}
	var failures []error
	for _, recipient := range recipients {
		failures = append(failures, s.sendEmail(ctx, job.TargetID, recipient))
	}
	return errors.Join(failures...)
}

func (s *Service) sendEmail(ctx context.Context, notificationID uuid.UUID, recipient emailRecipient) error {
	err := s.mail.SendMessage(ctx, mail.Message{
		To:          recipient.Email,
		Subject:     recipient.BusinessName + ": " + recipient.Title,
		Heading:     recipient.Title,
		Paragraphs:  []string{recipient.Body},
		ActionLabel: "Open Billwren",
		ActionURL:   "billwren://",
		Footnote:    "You're getting this email because you have access to " + recipient.BusinessName + " in Billwren.",
	})
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Exec(`UPDATE notifications SET emailed_at = ? WHERE id = ? AND user_id = ?`,
		s.clock.Now(), notificationID, recipient.UserID).Error
	if err != nil {
		return fmt.Errorf("mark notification id=%s as emailed: %w", notificationID, err)
	}
	return nil
}
