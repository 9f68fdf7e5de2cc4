package config

import (
	"net"
	"time"
)

// maxCardProcessorTimeout keeps a call within the API's request timeout.
const maxCardProcessorTimeout = 20 * time.Second

// Integrations configures inbound email, the card processor and the bank transfer webhook. Each is off when
// its address or secret is unset.
type Integrations struct {
	InboundSMTPAddress         string `env:"INBOUND_SMTP_ADDRESS"`
	InboundSMTPCertificateFile string `env:"INBOUND_SMTP_CERTIFICATE_FILE"`
	InboundSMTPKeyFile         string `env:"INBOUND_SMTP_KEY_FILE"`
	InboundFileLimitPerHour    int    `env:"INBOUND_FILE_LIMIT_PER_HOUR" envDefault:"200"`

	CardProcessorURL           string        `env:"CARD_PROCESSOR_URL"`
	CardProcessorAPIKey        string        `env:"CARD_PROCESSOR_API_KEY"`
	CardProcessorWebhookSecret string        `env:"CARD_PROCESSOR_WEBHOOK_SECRET"`
	CardProcessorTimeout       time.Duration `env:"CARD_PROCESSOR_TIMEOUT" envDefault:"15s"`

	BankWebhookSecret string `env:"BANK_WEBHOOK_SECRET"`
}

func (i Integrations) validate() []error {
	_, _, addressError := net.SplitHostPort(i.InboundSMTPAddress)
	problems := []error{
		checkCondition(i.InboundSMTPAddress == "" || addressError == nil, "INBOUND_SMTP_ADDRESS must be HOST:PORT or :PORT"),
		checkCondition((i.InboundSMTPCertificateFile == "") == (i.InboundSMTPKeyFile == ""),
			"INBOUND_SMTP_CERTIFICATE_FILE and INBOUND_SMTP_KEY_FILE must be set together"),
		checkMinimum("INBOUND_FILE_LIMIT_PER_HOUR", i.InboundFileLimitPerHour, 1),
	}
	if i.CardProcessorURL != "" {
		problems = append(problems,
			checkOptionalHTTPURL("CARD_PROCESSOR_URL", i.CardProcessorURL),
			checkCondition(i.CardProcessorAPIKey != "", "CARD_PROCESSOR_API_KEY must be set with CARD_PROCESSOR_URL"),
			checkSecret("CARD_PROCESSOR_WEBHOOK_SECRET", i.CardProcessorWebhookSecret),
			checkCondition(i.CardProcessorTimeout > 0 && i.CardProcessorTimeout <= maxCardProcessorTimeout,
				"CARD_PROCESSOR_TIMEOUT must be positive and at most "+maxCardProcessorTimeout.String()))
	}
	if i.BankWebhookSecret != "" {
		problems = append(problems, checkSecret("BANK_WEBHOOK_SECRET", i.BankWebhookSecret))
	}
	return problems
}
