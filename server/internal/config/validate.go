package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
)

const (
	minSecretLength         = 32
	minSecretCharacterCount = 10
)

var (
	bsbPattern    = regexp.MustCompile(`^[0-9]{6}$`)
	domainPattern = regexp.MustCompile(`^(?i)[a-z0-9-]+(\.[a-z0-9-]+)+$`)
)

// validate returns one error for each invalid setting, and nil elements for the valid ones.
func (c Config) validate() []error {
	problems := []error{
		// A migration holds one connection for its lock, and a transaction may need another.
		checkMinimum("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections, 2),
		checkCondition(domainPattern.MatchString(c.InboundEmailDomain), "INBOUND_EMAIL_DOMAIN must be a domain name"),
		checkCondition(bsbPattern.MatchString(c.VirtualBSB), "VIRTUAL_BSB must be 6 digits"),
		checkCondition(!slices.ContainsFunc(c.TrustedProxies, isInvalidProxy), "TRUSTED_PROXIES must be IP addresses or CIDR ranges, separated by commas"),
		checkSecret("SESSION_SECRET", c.Auth.SessionSecret),
		checkCondition(c.Auth.SessionLifetime > 0, "SESSION_LIFETIME must be positive"),
		checkMinimum("SIGN_IN_LIMIT_PER_ADDRESS", c.Auth.SignInLimitPerAddress, 1),
		checkMinimum("SIGN_IN_LIMIT_PER_IP", c.Auth.SignInLimitPerIP, 1),
		checkMinimum("EXTRACTION_CONCURRENCY", c.Queue.ExtractionConcurrency, 1),
		checkOptionalHTTPURL("S3_ENDPOINT", c.Storage.Endpoint),
		checkOptionalHTTPURL("PUSH_GATEWAY_URL", c.Push.GatewayURL),
		checkCondition(c.Push.GatewayURL == "" || c.Push.IOSBundleID != "", "PUSH_IOS_BUNDLE_ID must be set with PUSH_GATEWAY_URL"),
	}
	return slices.Concat(problems, c.Mail.validate(), c.Money.validate(), c.Integrations.validate())
}

func (m Mail) validate() []error {
	_, fromError := mail.ParseAddress(m.FromAddress)
	return []error{
		checkCondition(fromError == nil, "MAIL_FROM must be an email address"),
		checkCondition(m.Port >= 1 && m.Port <= 65535, "SMTP_PORT must be from 1 to 65535"),
		checkCondition(slices.Contains([]string{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, m.TLSMode),
			"SMTP_TLS must be starttls, implicit or none"),
		checkCondition((m.Username == "") == (m.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		checkCondition(m.Password == "" || m.TLSMode != TLSModeNone, "SMTP_PASSWORD would be sent unencrypted with SMTP_TLS=none"),
	}
}

func checkCondition(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}

func checkMinimum(name string, value, minimum int) error {
	return checkCondition(value >= minimum, fmt.Sprintf("%s must be at least %d", name, minimum))
}

// checkSecret refuses a secret that is short or has few distinct characters.
func checkSecret(name, secret string) error {
	distinctCharacters := slices.Compact(slices.Sorted(slices.Values([]rune(secret))))
	return checkCondition(len(secret) >= minSecretLength && len(distinctCharacters) >= minSecretCharacterCount,
		fmt.Sprintf("%s is weak: use at least %d random characters, such as the output of `openssl rand -hex 32`", name, minSecretLength))
}

func checkOptionalHTTPURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	isValid := err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
	return checkCondition(isValid, name+" must be an http or https URL")
}

func isInvalidProxy(proxy string) bool {
	_, addressError := netip.ParseAddr(proxy)
	_, prefixError := netip.ParsePrefix(proxy)
	return addressError != nil && prefixError != nil
}
