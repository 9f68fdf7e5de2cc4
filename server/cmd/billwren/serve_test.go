package main

import (
	"context"
	"net/http"
	"net/smtp"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

var (
	serverAddressPattern  = regexp.MustCompile(`"msg":"server started","address":"([^"]+)"`)
	inboundAddressPattern = regexp.MustCompile(`"msg":"inbound mail started","address":"([^"]+)"`)
)

// startServeCommand runs `billwren serve`, sets h.URL, and requires a clean shutdown when the test ends.
func startServeCommand(t *testing.T, h *harness.Harness) {
	t.Helper()
	command := newRootCommand()
	command.SetArgs([]string{"serve"})
	command.SetErr(h.Logs)
	ctx, stopServer := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- command.ExecuteContext(ctx) }()
	t.Cleanup(func() {
		stopServer()
		assert.NoError(t, <-serveResult)
		h.DeleteRedisKeys()
	})
	h.WaitUntil("the server has started", func() bool { return serverAddressPattern.MatchString(h.Logs.String()) })
	h.URL = "http://" + serverAddressPattern.FindStringSubmatch(h.Logs.String())[1]
}

func signInByEmail(h *harness.Harness, email string) *harness.Client {
	client := h.NewClient()
	client.Post("/auth/code", map[string]any{"email": email}).RequireStatus(http.StatusAccepted)
	h.WaitUntil("the code has arrived", func() bool { return len(h.Mail.ListMessages(email)) > 0 })
	code := h.Mail.ListMessages(email)[0].FindSignInCode()
	session := harness.Decode[openapi.Session](client.Post("/auth/verify", map[string]any{"email": email, "code": code}), http.StatusOK)
	client.Token, client.Business.ID = session.Token, session.Businesses[0].Id
	return client
}

// payInvoiceNow confirms a full payment and debits it, whatever the day and hour of the real clock.
func payInvoiceNow(client *harness.Client, amountCents int64) openapi.Payment {
	invoice := harness.Decode[openapi.Invoice](client.Post("/invoices", map[string]any{
		"supplierName": "Harbour Produce", "bsb": "062184", "accountNumber": "10293847", "invoiceNumber": "INV-42", "amountCents": amountCents,
	}), http.StatusCreated)
	quote := harness.Decode[openapi.PaymentQuote](client.Post("/payment-quotes", map[string]any{"invoiceId": invoice.Id, "mode": "full"}), http.StatusOK)
	payment := harness.Decode[openapi.Payment](client.Post("/payments", map[string]any{
		"invoiceId": invoice.Id, "mode": "full", "firstDate": quote.MaximumDate, "invoiceVersion": quote.InvoiceVersion, "totalCents": quote.TotalCents,
	}), http.StatusCreated)
	client.Post("/instalments/"+payment.Instalments[0].Id.String()+"/pay", nil).RequireStatus(http.StatusOK)
	return payment
}

func TestOperatorTakesANewBusinessToAPaidInvoice(t *testing.T) {
	h := configureProcess(t)
	for name, value := range map[string]string{
		"ABA_BANK_CODE": "CBA", "ABA_USER_NAME": "Billwren", "ABA_USER_ID": "301500", "ABA_BSB": "062000", "ABA_ACCOUNT_NUMBER": "12345678",
	} {
		t.Setenv(name, value)
	}
	startServeCommand(t, h)
	business := createBusinessByCommand(t)
	owner := signInByEmail(h, "sam@example.test")
	recordTransferByCommand(t, business, "5000")
	payment := payInvoiceNow(owner, 128_000)

	exported := strings.Fields(requireCommandOutput(t, "payouts", "export", "--output-directory", t.TempDir()))
	batchID, abaPath := exported[4], exported[7]
	requireCommandOutput(t, "payouts", "settle", "--batch", batchID)

	abaFile, err := os.ReadFile(abaPath)
	require.NoError(t, err)
	assert.Regexp(t, `(?m)^1062-184 10293847 5[0-9]0000128000`, string(abaFile))
	assert.Equal(t, openapi.PaymentStatePaid, harness.Decode[openapi.Payment](owner.Get("/payments/"+payment.Id.String()), http.StatusOK).State)
	assert.Equal(t, int64(372_000), harness.Decode[openapi.Wallet](owner.Get("/wallet"), http.StatusOK).BalanceCents)
}

func TestServeAcceptsMailAtTheInboundAddress(t *testing.T) {
	h := configureProcess(t)
	t.Setenv("INBOUND_SMTP_ADDRESS", "127.0.0.1:0")
	recipient := findOutputValue(t, createBusinessByCommand(t), "Inbound email")
	startServeCommand(t, h)
	h.WaitUntil("inbound mail has started", func() bool { return inboundAddressPattern.MatchString(h.Logs.String()) })
	address := inboundAddressPattern.FindStringSubmatch(h.Logs.String())[1]

	err := smtp.SendMail(address, nil, "accounts@supplier.example", []string{recipient}, []byte("Subject: Invoice\r\n\r\nHello"))

	assert.NoError(t, err)
}

func TestServeNamesAnInboundAddressThatIsInUse(t *testing.T) {
	h := configureProcess(t)
	t.Cleanup(h.DeleteRedisKeys)
	t.Setenv("INBOUND_SMTP_ADDRESS", listenAndDisconnect(t))

	assert.Contains(t, requireErrorLines(t, "serve")[0], "change INBOUND_SMTP_ADDRESS")
}

func TestServeNamesAnUnreadableInboundCertificate(t *testing.T) {
	h := configureProcess(t)
	t.Cleanup(h.DeleteRedisKeys)
	t.Setenv("INBOUND_SMTP_ADDRESS", "127.0.0.1:0")
	t.Setenv("INBOUND_SMTP_CERTIFICATE_FILE", "missing-certificate.pem")
	t.Setenv("INBOUND_SMTP_KEY_FILE", "missing-key.pem")

	assert.Contains(t, requireErrorLines(t, "serve")[0], "cannot load INBOUND_SMTP_CERTIFICATE_FILE")
}
