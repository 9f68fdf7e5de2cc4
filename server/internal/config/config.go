// Package config reads and validates the server's settings. docs/configuration.md describes each one.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"billwren/internal/plaintext"
)

// Config holds every setting. It has no default secret.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	HTTPAddress            string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	InboundEmailDomain     string     `env:"INBOUND_EMAIL_DOMAIN,notEmpty"`
	VirtualBSB             string     `env:"VIRTUAL_BSB,notEmpty"`

	Auth    Auth
	Queue   Queue
	Mail    Mail
	Storage Storage
	Push    Push
	Money
	Integrations
}

// Auth configures sign-in and sessions.
type Auth struct {
	SessionSecret         string        `env:"SESSION_SECRET,notEmpty"`
	SessionLifetime       time.Duration `env:"SESSION_LIFETIME" envDefault:"720h"`
	SignInLimitPerAddress int           `env:"SIGN_IN_LIMIT_PER_ADDRESS" envDefault:"5"`
	SignInLimitPerIP      int           `env:"SIGN_IN_LIMIT_PER_IP" envDefault:"30"`
}

// Queue configures background work.
type Queue struct {
	RedisURL              string `env:"REDIS_URL,notEmpty"`
	Namespace             string `env:"QUEUE_NAMESPACE" envDefault:"billwren"`
	ExtractionConcurrency int    `env:"EXTRACTION_CONCURRENCY" envDefault:"2"`
}

// The values of SMTP_TLS.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "implicit"
	TLSModeNone     = "none"
)

// Mail configures outbound SMTP.
type Mail struct {
	Host        string `env:"SMTP_HOST,notEmpty"`
	Port        int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode     string `env:"SMTP_TLS" envDefault:"starttls"`
	Username    string `env:"SMTP_USERNAME"`
	Password    string `env:"SMTP_PASSWORD"`
	FromAddress string `env:"MAIL_FROM,notEmpty"`
}

// Storage locates an S3 bucket and authenticates to it.
type Storage struct {
	// Endpoint is empty for AWS. Any other server is addressed in path style.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"ap-southeast-2"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Push locates the gorush gateway. An empty GatewayURL turns pushes off.
type Push struct {
	GatewayURL  string `env:"PUSH_GATEWAY_URL"`
	IOSBundleID string `env:"PUSH_IOS_BUNDLE_ID"`
}

// Load reads the settings from environment. Its error has one line for each missing or invalid
// variable, which names the variable and never quotes a secret.
func Load(environment map[string]string) (Config, error) {
	var config Config
	if err := env.ParseWithOptions(&config, env.Options{Environment: environment}); err != nil {
		return Config{}, describeParseError(err)
	}
	config.VirtualBSB = plaintext.RemoveSeparators(config.VirtualBSB)
	config.ABABSB = plaintext.RemoveSeparators(config.ABABSB)
	config.ABAAccountNumber = plaintext.RemoveSeparators(config.ABAAccountNumber)
	config.TrustedProxies = trimList(config.TrustedProxies)
	config.ExtraHolidays = trimList(config.ExtraHolidays)
	if err := errors.Join(config.validate()...); err != nil {
		return Config{}, err
	}
	return config, nil
}

// trimList removes the spaces around each element, and the empty element that a trailing comma leaves.
func trimList(elements []string) []string {
	var trimmed []string
	for _, element := range elements {
		if element = strings.TrimSpace(element); element != "" {
			trimmed = append(trimmed, element)
		}
	}
	return trimmed
}

func describeParseError(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	problems := make([]error, len(aggregate.Errors))
	for index, problem := range aggregate.Errors {
		problems[index] = problem
		if emptyError, ok := errors.AsType[env.EmptyVarError](problem); ok {
			problems[index] = fmt.Errorf("%s is not set", emptyError.Key)
		}
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			problems[index] = fmt.Errorf("%s is not a valid %s",
				findVariableName(reflect.TypeFor[Config](), parseError.Name), parseError.Type)
		}
	}
	return errors.Join(problems...)
}

// findVariableName maps a struct field, which is all that a parse error names, to its variable.
func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if variableName != "" && field.Name == fieldName {
			return variableName
		}
		if variableName == "" && field.Type.Kind() == reflect.Struct {
			if nestedName := findVariableName(field.Type, fieldName); nestedName != "" {
				return nestedName
			}
		}
	}
	return ""
}
