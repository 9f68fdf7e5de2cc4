package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
	"billwren/internal/outbox"
)

// Email is a received message, reduced to its sender and attachments.
type Email struct {
	// SenderEmail is empty when the message names no sender.
	SenderEmail string
	Attachments []Attachment
}

// Attachment is a file of any type in an email. Name is normalised, and may be empty.
type Attachment struct {
	Name    string
	Content []byte
}

type classification string

const (
	classificationInvoice classification = "invoice"
	// classificationOtherDocument is a PDF or a page-sized image that does not read as an invoice.
	classificationOtherDocument classification = "other_document"
	classificationGraphic       classification = "graphic"
	classificationUnsupported   classification = "unsupported"
	classificationOversized     classification = "oversized"
)

type inboundEmail struct {
	ID          uuid.UUID
	BusinessID  uuid.UUID
	SenderEmail *string
	CompletedAt *time.Time
	CreatedAt   time.Time
}

type inboundAttachment struct {
	ID              uuid.UUID
	EmailID         uuid.UUID
	FileName        string
	FileDigest      string
	FileContentType string
	// Classification is nil until the attachment has been read.
	Classification *classification
}

// ReceiveEmail stores an email's files and queues them for import. When it returns nil, the email is durable.
func (s *Service) ReceiveEmail(ctx context.Context, businessID uuid.UUID, email Email) error {
	stored := inboundEmail{ID: database.NewID(), BusinessID: businessID, SenderEmail: convertEmptyToNil(email.SenderEmail), CreatedAt: s.getTime()}
	var (
		attachments []inboundAttachment
		jobs        []outbox.Message
	)
	for _, received := range email.Attachments {
		attachment, err := s.storeAttachment(ctx, stored.ID, received)
		if err != nil {
			return err
		}
		attachments = append(attachments, attachment)
		if attachment.Classification == nil {
			jobs = append(jobs, outbox.Message{Kind: KindImportAttachment, TargetID: attachment.ID})
		}
	}
	if len(jobs) == 0 {
		jobs = append(jobs, outbox.Message{Kind: KindCompleteEmail, TargetID: stored.ID})
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&stored).Error; err != nil {
			return fmt.Errorf("insert inbound email of business id=%s: %w", businessID, err)
		}
		if len(attachments) > 0 {
			if err := tx.Create(&attachments).Error; err != nil {
				return fmt.Errorf("insert attachments of inbound email id=%s: %w", stored.ID, err)
			}
		}
		return outbox.Enqueue(tx, stored.CreatedAt, jobs...)
	})
}

// CountRecentEmailFiles counts the files emailed to a business in the last window. An email without one counts as 1.
func (s *Service) CountRecentEmailFiles(ctx context.Context, businessID uuid.UUID, window time.Duration) (int, error) {
	var fileCount int
	err := s.db.WithContext(ctx).Raw(`
		SELECT count(*) FROM inbound_emails LEFT JOIN inbound_attachments ON email_id = inbound_emails.id
		WHERE business_id = ? AND created_at > ?`, businessID, s.getTime().Add(-window)).Scan(&fileCount).Error
	if err != nil {
		return 0, fmt.Errorf("count emailed files of business id=%s: %w", businessID, err)
	}
	return fileCount, nil
}

// storeAttachment stores a file that can be read, and classifies any other without storing it.
func (s *Service) storeAttachment(ctx context.Context, emailID uuid.UUID, received Attachment) (inboundAttachment, error) {
	file, isSupported := DetectFile(received.Content)
	attachment := inboundAttachment{
		ID: database.NewID(), EmailID: emailID,
		FileName: received.Name, FileDigest: computeDigest(received.Content), FileContentType: file.ContentType,
	}
	switch {
	case !isSupported:
		attachment.Classification = new(classificationUnsupported)
	case len(file.Content) > MaxFileBytes:
		attachment.Classification = new(classificationOversized)
	default:
		return attachment, s.files.PutObject(ctx, buildAttachmentKey(attachment.ID), file.ContentType, file.Content)
	}
	return attachment, nil
}

func getInboundEmail(tx *gorm.DB, id uuid.UUID) (inboundEmail, error) {
	var email inboundEmail
	if err := tx.Where("id = ?", id).Take(&email).Error; err != nil {
		return inboundEmail{}, fmt.Errorf("read inbound email id=%s: %w", id, err)
	}
	return email, nil
}

func (s *Service) buildEmailedInvoice(email inboundEmail, attachment inboundAttachment) Invoice {
	invoice := s.buildInvoice(email.BusinessID, SourceEmail)
	invoice.FileDigest, invoice.FileContentType = &attachment.FileDigest, &attachment.FileContentType
	invoice.SenderEmail = email.SenderEmail
	return invoice
}

// buildAttachmentKey locates a file until its email is complete. No invoice shares the key, so deleting
// the object cannot race with an upload of the same file.
func buildAttachmentKey(attachmentID uuid.UUID) string {
	return "inbound/" + attachmentID.String()
}
