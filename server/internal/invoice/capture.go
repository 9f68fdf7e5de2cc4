package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"billwren/internal/account"
	"billwren/internal/apperror"
	"billwren/internal/database"
	"billwren/internal/idempotency"
	"billwren/internal/outbox"
)

// Upload is a file from the phone. Source is SourceCamera or SourceUpload.
type Upload struct {
	Source  Source
	Content []byte
}

// UploadInvoice stores a file and queues its extraction.
func (s *Service) UploadInvoice(ctx context.Context, actor account.Actor, idempotencyKey string, upload Upload) (Invoice, error) {
	if len(upload.Content) > MaxFileBytes {
		return Invoice{}, apperror.NewTooLarge("file_too_large", "This file is larger than 10 MB. Choose a smaller one.")
	}
	if len(upload.Content) == 0 {
		return Invoice{}, apperror.NewUnsupportedType("file_type_unsupported", "This file is empty. Choose a PDF, JPG or PNG.")
	}
	file, isSupported := DetectFile(upload.Content)
	if !isSupported {
		return Invoice{}, apperror.NewUnsupportedType("file_type_unsupported", "This file isn't a PDF, JPG or PNG. Choose another one.")
	}
	digest, err := s.storeFile(ctx, actor.BusinessID, file)
	if err != nil {
		return Invoice{}, err
	}
	invoice := s.buildInvoice(actor.BusinessID, upload.Source)
	invoice.FileDigest, invoice.FileContentType = &digest, &file.ContentType
	return s.createInvoice(ctx, invoice, idempotencyKey, []any{upload.Source, digest})
}

// CreateManualInvoice stores an invoice that has no file. fields must be complete and valid.
func (s *Service) CreateManualInvoice(ctx context.Context, actor account.Actor, idempotencyKey string, fields Fields) (Invoice, error) {
	fields = fields.normalise()
	if err := fields.validate(); err != nil {
		return Invoice{}, err
	}
	invoice := s.buildInvoice(actor.BusinessID, SourceManual)
	invoice.applyReview(invoice.CreatedAt, fields)
	return s.createInvoice(ctx, invoice, idempotencyKey, fields)
}

func (s *Service) buildInvoice(businessID uuid.UUID, source Source) Invoice {
	return Invoice{
		ID: database.NewID(), BusinessID: businessID, Source: source,
		Status: StatusExtracting, Version: 1, CreatedAt: s.getTime(),
	}
}

// createInvoice inserts invoice, or returns the one that an earlier request under idempotencyKey inserted.
func (s *Service) createInvoice(ctx context.Context, invoice Invoice, idempotencyKey string, inputs any) (Invoice, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim, err := idempotency.ClaimKey(tx, invoice.CreatedAt, idempotency.Request{
			BusinessID: invoice.BusinessID, Key: idempotencyKey, Operation: "createInvoice", Inputs: inputs, ResourceID: invoice.ID,
		})
		if err != nil {
			return err
		}
		if claim.IsReplay {
			invoice, err = FindInvoice(tx, invoice.BusinessID, claim.ResourceID)
			return err
		}
		return insertInvoice(tx, invoice.CreatedAt, invoice)
	})
	return invoice, err
}

// insertInvoice stores a new invoice and starts the work that its status calls for. It does nothing
// when invoices_emailed_file_key shows that the same attachment has been imported meanwhile.
func insertInvoice(tx *gorm.DB, now time.Time, invoice Invoice) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&invoice)
	if result.Error != nil {
		return fmt.Errorf("insert invoice id=%s: %w", invoice.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if err := publishInvoice(tx, invoice); err != nil {
		return err
	}
	if invoice.Status == StatusExtracting {
		return outbox.Enqueue(tx, now, outbox.Message{Kind: KindExtractInvoice, TargetID: invoice.ID})
	}
	return requestReview(tx, now, invoice)
}
