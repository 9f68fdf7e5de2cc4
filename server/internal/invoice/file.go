package invoice

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"billwren/internal/account"
	"billwren/internal/apperror"
)

// MaxFileBytes is the size limit of an invoice file.
const MaxFileBytes = 10 << 20

const (
	contentTypePDF  = "application/pdf"
	contentTypeJPEG = "image/jpeg"
	contentTypePNG  = "image/png"
)

// File is the content of a PDF, JPEG or PNG.
type File struct {
	ContentType string
	Content     []byte
}

// DetectFile identifies content by its bytes, and reports whether it is a PDF, JPEG or PNG.
func DetectFile(content []byte) (File, bool) {
	// A subtype such as an animated PNG is readable as its parent.
	for detectedType := mimetype.Detect(content); detectedType != nil; detectedType = detectedType.Parent() {
		switch contentType := detectedType.String(); contentType {
		case contentTypePDF, contentTypeJPEG, contentTypePNG:
			return File{ContentType: contentType, Content: content}, true
		}
	}
	return File{}, false
}

// GetFile returns an invoice's file as it was received.
func (s *Service) GetFile(ctx context.Context, actor account.Actor, invoiceID uuid.UUID) (File, error) {
	invoice, err := s.GetInvoice(ctx, actor, invoiceID)
	if err != nil {
		return File{}, err
	}
	if invoice.FileDigest == nil {
		return File{}, apperror.NewNotFound("This invoice was typed in, so it has no file.")
	}
	content, err := s.files.GetObject(ctx, buildFileKey(invoice.BusinessID, *invoice.FileDigest))
	return File{ContentType: *invoice.FileContentType, Content: content}, err
}

// GetPageImage returns one upright page of an invoice as a JPEG. pageNumber starts at 1.
func (s *Service) GetPageImage(ctx context.Context, actor account.Actor, invoiceID uuid.UUID, pageNumber int) ([]byte, error) {
	invoice, err := s.GetInvoice(ctx, actor, invoiceID)
	if err != nil {
		return nil, err
	}
	if pageNumber < 1 || pageNumber > len(invoice.Pages) {
		return nil, apperror.NewNotFound("We couldn't find that page of the invoice.")
	}
	return s.files.GetObject(ctx, buildPageKey(invoice.BusinessID, *invoice.FileDigest, pageNumber))
}

// storeFile returns the file's digest. The key derives from it, so storing a file again adds no object.
func (s *Service) storeFile(ctx context.Context, businessID uuid.UUID, file File) (string, error) {
	digest := computeDigest(file.Content)
	return digest, s.files.PutObject(ctx, buildFileKey(businessID, digest), file.ContentType, file.Content)
}

func computeDigest(content []byte) string {
	hash := sha256.Sum256(content)
	return hex.EncodeToString(hash[:])
}

func buildFileKey(businessID uuid.UUID, digest string) string {
	return fmt.Sprintf("invoices/%s/%s/original", businessID, digest)
}

func buildPageKey(businessID uuid.UUID, digest string, pageNumber int) string {
	return fmt.Sprintf("invoices/%s/%s/page-%d.jpg", businessID, digest, pageNumber)
}
