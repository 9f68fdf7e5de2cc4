// Package mail sends branded email by SMTP, with a text and an HTML part.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"log/slog"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"billwren/internal/config"
)

const (
	sendTimeout                    = 20 * time.Second
	smtpCodeAuthenticationRequired = 530
	enhancedCodePrefixPolicy       = "5.7."
)

var (
	//go:embed message.html.tmpl
	htmlSource string
	//go:embed message.txt.tmpl
	textSource string

	htmlTemplate = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
	textTemplate = texttemplate.Must(texttemplate.New("text").Parse(textSource))
)

// Message is one email to one person. Every field but ActionURL is escaped as text.
type Message struct {
	To         string
	Subject    string
	Heading    string
	Paragraphs []string
	// Code, the action and Footnote are optional.
	Code        string
	ActionLabel string
	ActionURL   htmltemplate.URL
	Footnote    string
}

// Sender sends messages through one SMTP server, on a new connection each.
type Sender struct {
	settings config.Mail
	logger   *slog.Logger
}

// NewSender returns a sender. It makes no connection.
func NewSender(settings config.Mail, logger *slog.Logger) *Sender {
	return &Sender{settings: settings, logger: logger}
}

// SendMessage returns once the SMTP server has accepted message. A permanently undeliverable address is
// logged and is no error, since a retry cannot succeed.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	mimeMessage, err := s.buildMIMEMessage(message)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, mimeMessage)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && isUndeliverable(sendError) {
		s.logger.WarnContext(ctx, "SMTP_HOST rejected a recipient", "smtp_code", sendError.ErrorCode())
		return nil
	}
	if err != nil {
		// The error is logged, where the person's address could not be erased.
		return fmt.Errorf("send mail through SMTP_HOST=%s: %s", s.settings.Host, strings.ReplaceAll(err.Error(), message.To, "RECIPIENT"))
	}
	return nil
}

// isUndeliverable is false for a refusal to relay. Servers also give that in answer to the recipient, but
// it is a fault of the SMTP_ settings, and the message can be sent once they are corrected.
func isUndeliverable(sendError *gomail.SendError) bool {
	isRelayRefused := sendError.ErrorCode() == smtpCodeAuthenticationRequired ||
		strings.HasPrefix(sendError.EnhancedStatusCode(), enhancedCodePrefixPolicy)
	return sendError.Reason == gomail.ErrSMTPRcptTo && !sendError.IsTemp() && !isRelayRefused
}

func (s *Sender) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.Subject(message.Subject)
	err := errors.Join(
		mimeMessage.To(message.To),
		mimeMessage.From(s.settings.FromAddress),
		mimeMessage.SetBodyTextTemplate(textTemplate, message),
		mimeMessage.AddAlternativeHTMLTemplate(htmlTemplate, message),
	)
	if err != nil {
		return nil, fmt.Errorf("build mail: %w", err)
	}
	return mimeMessage, nil
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.settings.Port), gomail.WithTimeout(sendTimeout)}
	switch s.settings.TLSMode {
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.settings.Username), gomail.WithPassword(s.settings.Password))
	}
	return options
}
