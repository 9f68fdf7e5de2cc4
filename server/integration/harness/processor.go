package harness

import (
	"crypto/rand"
	"maps"
	"net/http/httptest"
	"testing"

	"billwren/dev/fakeprocessor"
)

// StartWithProcessor is Start with a fake card processor and both webhook secrets configured.
func StartWithProcessor(t testing.TB) (*Harness, *fakeprocessor.Processor) {
	t.Helper()
	return StartWithProcessorOptions(t, Options{})
}

// StartWithProcessorOptions is StartWithProcessor with other options.
func StartWithProcessorOptions(t testing.TB, options Options) (*Harness, *fakeprocessor.Processor) {
	t.Helper()
	credentials := fakeprocessor.Options{APIKey: rand.Text(), WebhookSecret: rand.Text() + rand.Text()}
	processor := fakeprocessor.New(credentials)
	server := httptest.NewServer(processor)
	t.Cleanup(func() {
		server.Close()
		processor.Close()
	})
	environment := map[string]string{
		"CARD_PROCESSOR_URL":            server.URL,
		"CARD_PROCESSOR_API_KEY":        credentials.APIKey,
		"CARD_PROCESSOR_WEBHOOK_SECRET": credentials.WebhookSecret,
		"BANK_WEBHOOK_SECRET":           rand.Text() + rand.Text(),
	}
	maps.Copy(environment, options.Environment)
	options.Environment = environment
	h := StartWithOptions(t, options)
	processor.SetWebhookURL(h.URL + "/webhooks/card-processor")
	return h, processor
}
