// Package mail sends branded email by SMTP, with a text and an HTML part.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"billwren/internal/config"
)

const sendTimeout = 20 * time.Second

// ErrRecipientRejected means that the address is permanently undeliverable, so a retry cannot succeed.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient")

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
}

// NewSender returns a sender. It makes no connection.
func NewSender(settings config.Mail) *Sender {
	return &Sender{settings: settings}
}

// SendMessage returns once the SMTP server has accepted message.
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
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && sendError.Reason == gomail.ErrSMTPRcptTo && !sendError.IsTemp() {
		return ErrRecipientRejected
	}
	if err != nil {
		return fmt.Errorf("send mail through SMTP_HOST=%s: %w", s.settings.Host, err)
	}
	return nil
}

func (s *Sender) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if mimeMessage.To(message.To) != nil {
		return nil, ErrRecipientRejected
	}
	mimeMessage.Subject(message.Subject)
	err := errors.Join(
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
