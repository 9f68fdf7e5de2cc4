package inboundmail

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"

	"billwren/internal/account"
)

const commandTimeout = 2 * time.Minute

// go-smtp sends any other error, a wrapped SMTPError included, as a permanent failure.
var (
	replyUnknownRecipient = &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1},
		Message: "No business uses this address. Check it in the Billwren app."}
	replyTooManyFiles = &smtp.SMTPError{Code: 552, EnhancedCode: smtp.EnhancedCode{5, 3, 4},
		Message: fmt.Sprintf("Send at most %d files in one email.", maxFileCount)}
	replyUnreadable = &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 6, 0},
		Message: "This email is damaged. Send the invoice in a new one."}
	replyRateLimited = &smtp.SMTPError{Code: 450, EnhancedCode: smtp.EnhancedCode{4, 2, 1},
		Message: "This address is receiving too much mail. Try again later."}
	replyTryLater = &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0},
		Message: "The email could not be stored. Try again later."}
)

// session implements smtp.Session for one connection.
type session struct {
	server         *Server
	envelopeSender string
	businessIDs    []uuid.UUID
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.envelopeSender = from
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	business, err := account.FindBusinessByInboundEmail(s.server.DB.WithContext(ctx), to)
	if errors.Is(err, account.ErrBusinessNotFound) {
		return replyUnknownRecipient
	}
	if err != nil {
		return s.deferMessage(err)
	}
	fileCount, err := s.server.Invoices.CountRecentEmailFiles(ctx, business.ID, time.Hour)
	if err != nil {
		return s.deferMessage(err)
	}
	if fileCount >= s.server.HourlyFileLimit {
		s.server.Logger.Warn("inbound email rate limit reached", "business_id", business.ID)
		return replyRateLimited
	}
	if !slices.Contains(s.businessIDs, business.ID) {
		s.businessIDs = append(s.businessIDs, business.ID)
	}
	return nil
}

// Data returns nil, which acknowledges the message, only when it is stored for every recipient.
func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if errors.Is(err, smtp.ErrDataTooLarge) {
		return smtp.ErrDataTooLarge
	}
	if err != nil {
		// The connection broke, which is no fault of the server to log.
		return replyTryLater
	}
	email, err := parseMessage(content, s.envelopeSender)
	if errors.Is(err, errTooManyFiles) {
		return replyTooManyFiles
	}
	if err != nil {
		return replyUnreadable
	}
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	for _, businessID := range s.businessIDs {
		if err := s.server.Invoices.ReceiveEmail(ctx, businessID, email); err != nil {
			return s.deferMessage(err)
		}
	}
	return nil
}

func (s *session) Reset() {
	s.envelopeSender, s.businessIDs = "", nil
}

func (s *session) Logout() error {
	return nil
}

func (s *session) deferMessage(cause error) error {
	s.server.Logger.Error("inbound email deferred", "error", cause)
	return replyTryLater
}
