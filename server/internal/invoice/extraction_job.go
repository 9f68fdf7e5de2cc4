package invoice

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/extraction"
	"billwren/internal/outbox"
)

// KindExtractInvoice is the outbox kind that ExtractInvoice handles. Its target is the invoice.
const KindExtractInvoice = "invoice.extract"

// maxExtractionAttempts spans about eight minutes of backoff. The invoice then fails, so that a fault
// of the server does not keep the user from manual entry.
const maxExtractionAttempts = 8

// ExtractInvoice reads an invoice's file, and stores the values and page images.
func (s *Service) ExtractInvoice(ctx context.Context, job outbox.Job) error {
	db := s.db.WithContext(ctx)
	var invoice Invoice
	if err := db.Where("id = ?", job.TargetID).Take(&invoice).Error; err != nil {
		return fmt.Errorf("read invoice id=%s: %w", job.TargetID, err)
	}
	if invoice.ExtractedAt != nil {
		return nil
	}
	outcome := extractionOutcome{failureReason: "We couldn't read this file because of a problem on our side."}
	if job.Attempt <= maxExtractionAttempts {
		var err error
		if outcome, err = s.extractAndRender(ctx, invoice.BusinessID, *invoice.FileDigest); err != nil {
			return fmt.Errorf("extract invoice id=%s: %w", invoice.ID, err)
		}
	}
	return db.Transaction(func(tx *gorm.DB) error {
		invoice, err := LockInvoice(tx, invoice.BusinessID, invoice.ID)
		if err != nil || invoice.ExtractedAt != nil {
			return err
		}
		now := s.getTime()
		invoice.applyOutcome(now, outcome)
		if err := updateInvoice(tx, &invoice); err != nil {
			return err
		}
		return requestReview(tx, now, invoice)
	})
}

func (s *Service) extractAndRender(ctx context.Context, businessID uuid.UUID, digest string) (extractionOutcome, error) {
	content, err := s.files.GetObject(ctx, buildFileKey(businessID, digest))
	if err != nil {
		return extractionOutcome{}, err
	}
	outcome, err := s.extractFile(ctx, businessID, content)
	if err != nil {
		return extractionOutcome{}, err
	}
	outcome.pages, err = s.storePageImages(ctx, businessID, digest, content, outcome)
	return outcome, err
}

// extractFile returns an error only for a fault of the server. An unreadable file is an outcome.
func (s *Service) extractFile(ctx context.Context, businessID uuid.UUID, content []byte) (extractionOutcome, error) {
	hints, err := buildHints(s.db.WithContext(ctx), businessID)
	if err != nil {
		return extractionOutcome{}, err
	}
	result, err := extraction.Extract(ctx, content, hints)
	if failure, isFailure := errors.AsType[*extraction.Failure](err); isFailure {
		return extractionOutcome{failureReason: failure.Message(), isBlank: failure.Reason == extraction.ReasonBlank}, nil
	}
	return extractionOutcome{result: result}, err
}

// storePageImages returns the sizes of the stored pages. A file that cannot be rendered has none.
func (s *Service) storePageImages(ctx context.Context, businessID uuid.UUID, digest string, content []byte, outcome extractionOutcome) ([]PageSize, error) {
	var pageRotations []int
	if outcome.result != nil {
		pageRotations = outcome.result.PageRotations
	}
	images, err := extraction.RenderPages(ctx, content, pageRotations)
	if _, isFailure := errors.AsType[*extraction.Failure](err); isFailure {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	pages := make([]PageSize, len(images))
	for index, image := range images {
		if err := s.files.PutObject(ctx, buildPageKey(businessID, digest, index+1), contentTypeJPEG, image.JPEG); err != nil {
			return nil, err
		}
		pages[index] = PageSize{Width: image.Width, Height: image.Height}
	}
	return pages, nil
}
