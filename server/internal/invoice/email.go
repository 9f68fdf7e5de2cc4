package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
	"billwren/internal/notification"
	"billwren/internal/outbox"
)

// Email is a received message, reduced to its sender and its PDF, JPEG and PNG files.
type Email struct {
	SenderEmail string
	Files       []File
}

type inboundEmail struct {
	ID               uuid.UUID
	BusinessID       uuid.UUID
	SenderEmail      string
	HasOversizedFile bool
	CreatedAt        time.Time
}

type inboundAttachment struct {
	ID              uuid.UUID
	EmailID         uuid.UUID
	FileDigest      string
	FileContentType string
	Classification  *classification
}

// ReceiveEmail stores an email's files and queues them for import. When it returns nil, the email is durable.
func (s *Service) ReceiveEmail(ctx context.Context, businessID uuid.UUID, email Email) error {
	stored := inboundEmail{ID: database.NewID(), BusinessID: businessID, SenderEmail: email.SenderEmail, CreatedAt: s.getTime()}
	var (
		attachments []inboundAttachment
		jobs        []outbox.Message
	)
	for _, file := range email.Files {
		if len(file.Content) > MaxFileBytes {
			stored.HasOversizedFile = true
			continue
		}
		digest, err := s.storeFile(ctx, businessID, file)
		if err != nil {
			return err
		}
		attachment := inboundAttachment{ID: database.NewID(), EmailID: stored.ID, FileDigest: digest, FileContentType: file.ContentType}
		attachments = append(attachments, attachment)
		jobs = append(jobs, outbox.Message{Kind: KindImportAttachment, TargetID: attachment.ID})
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&stored).Error; err != nil {
			return fmt.Errorf("insert inbound email of business id=%s: %w", businessID, err)
		}
		if len(attachments) == 0 {
			return reportMissingInvoice(tx, stored.CreatedAt, stored, false)
		}
		if err := tx.Create(&attachments).Error; err != nil {
			return fmt.Errorf("insert attachments of inbound email id=%s: %w", stored.ID, err)
		}
		return outbox.Enqueue(tx, stored.CreatedAt, jobs...)
	})
}

// reportMissingInvoice tells the members when an email gave no invoice, or held a file too large to import.
func reportMissingInvoice(tx *gorm.DB, now time.Time, email inboundEmail, hasInvoice bool) error {
	request := notification.Request{
		BusinessID: email.BusinessID, Kind: notification.KindEmailRejected, TargetID: email.BusinessID, SendPush: true,
	}
	switch {
	case email.HasOversizedFile:
		request.Title = "An emailed file was too large"
		request.Body = fmt.Sprintf("The email from %s had a file larger than 10 MB, which we didn't add. Send a smaller copy.", email.SenderEmail)
	case !hasInvoice:
		request.Title = "An email had no invoice attached"
		request.Body = fmt.Sprintf("We found no invoice in the email from %s. Send it again with the invoice attached as a PDF, JPG or PNG.", email.SenderEmail)
	default:
		return nil
	}
	return notification.Create(tx, now, request)
}
