package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":         "postgres:///billwren",
		"REDIS_URL":            "redis://localhost:6379",
		"SESSION_SECRET":       "4f1c9a7e2b8d63059ce1f7a4b2d8e630",
		"INBOUND_EMAIL_DOMAIN": "invoices.example.test",
		"VIRTUAL_BSB":          "802-985",
		"SMTP_HOST":            "smtp.example.test",
		"MAIL_FROM":            "Billwren <no-reply@example.test>",
		"S3_BUCKET":            "invoices",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
	}
}

func TestLoadAcceptsTheRequiredSettingsAlone(t *testing.T) {
	settings, err := config.Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "802985", settings.VirtualBSB)
	assert.Equal(t, config.TLSModeStartTLS, settings.Mail.TLSMode)
}

func TestLoadAcceptsSpacesAndATrailingCommaInAList(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["TRUSTED_PROXIES"] = "192.0.2.1, 198.51.100.0/24,"

	settings, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, settings.TrustedProxies)
}

func TestLoadNamesEveryMissingSettingAtOnce(t *testing.T) {
	var expected []string
	for name := range buildRequiredEnvironment() {
		expected = append(expected, name+" is not set")
	}

	_, err := config.Load(map[string]string{"SESSION_SECRET": ""})

	require.Error(t, err)
	assert.ElementsMatch(t, expected, strings.Split(err.Error(), "\n"))
}

func TestLoadNamesAnInvalidSettingWithoutQuotingIt(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"SESSION_SECRET", "changeme"},
		{"SESSION_SECRET", strings.Repeat("secret", 10)},
		{"SESSION_LIFETIME", "a month"},
		{"SMTP_PORT", "submission"},
		{"SMTP_TLS", "maybe"},
		{"SMTP_PASSWORD", "password-without-username"},
		{"MAIL_FROM", "nobody"},
		{"VIRTUAL_BSB", "80298"},
		{"INBOUND_EMAIL_DOMAIN", "bills@example.test"},
		{"TRUSTED_PROXIES", "load-balancer"},
		{"S3_ENDPOINT", "storage.example.test"},
		{"PUSH_GATEWAY_URL", "http://gateway-without-bundle-id.test"},
		{"EXTRACTION_CONCURRENCY", "0"},
		{"INBOUND_FILE_LIMIT_PER_HOUR", "0"},
		{"LOG_LEVEL", "loud"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			environment := buildRequiredEnvironment()
			environment[testCase.name] = testCase.value

			_, err := config.Load(environment)

			require.ErrorContains(t, err, testCase.name)
			assert.NotContains(t, err.Error(), testCase.value)
		})
	}
}
