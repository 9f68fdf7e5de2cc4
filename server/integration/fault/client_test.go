package fault

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	mathrand "math/rand/v2"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/topup"
)

const (
	retryDelay = 20 * time.Millisecond
	// maxAttemptCount bounds the retries of one request.
	maxAttemptCount = 10_000
)

var httpClient = &http.Client{Timeout: time.Minute, Transport: &http.Transport{DisableKeepAlives: true}}

// client is one goroutine's requests for a business, and its record of what the servers acknowledged.
type client struct {
	*cluster
	owner  *harness.Client
	random *mathrand.Rand

	topups    []openapi.LedgerEntry
	transfers []topup.TransferNotice
	// uploads holds each uploaded file by invoice ID.
	uploads           map[uuid.UUID][]byte
	invoiceCount      int
	payments          []openapi.Payment
	cancelledIDs      []uuid.UUID
	paidInstalmentIDs []uuid.UUID
}

type request struct {
	path, contentType, key string
	body                   []byte
}

type response struct {
	status int
	body   []byte
}

func (r response) isOutcomeKnown() bool {
	return r.status != 0 && r.status < http.StatusInternalServerError
}

func (c *client) sendRandomRequest() {
	switch draw := c.random.IntN(10); {
	case draw < 2:
		c.createTopup()
	case draw < 3:
		c.sendTransfer()
	case draw < 6 || len(c.payments) == 0:
		c.createPayment()
	case draw < 9:
		c.payInstalment()
	default:
		c.cancelPayment()
	}
}

func (c *client) createTopup() {
	var entry openapi.LedgerEntry
	if c.postJSON("/topups", map[string]any{"amountCents": 10_00 + c.random.IntN(500_00), "paymentToken": fakeprocessor.TokenVisa}, &entry) {
		c.topups = append(c.topups, entry)
	}
}

func (c *client) sendTransfer() {
	business := c.owner.Business
	notice := topup.TransferNotice{
		TransactionID: rand.Text(), VirtualAccount: business.VirtualAccount, Reference: business.TransferReference,
		AmountCents: 1 + c.random.Int64N(500_00),
	}
	if c.postJSON("/webhooks/bank-transfers", notice, nil) {
		c.transfers = append(c.transfers, notice)
	}
}

// createPayment can be refused when the clock passes the chosen date. Amounts in whole A$4 make every fee exact.
func (c *client) createPayment() {
	principalCents, termDays := 4_00*(1+c.random.Int64N(100)), 30*c.random.IntN(5)
	var invoice openapi.Invoice
	if !c.postJSON("/invoices", harness.BuildInvoiceFields(principalCents), &invoice) {
		return
	}
	c.invoiceCount++
	firstDate := calendar.ConvertToDate(c.h.Clock.Now()).AddDays(c.random.IntN(20))
	body := harness.BuildPaymentOptions(invoice.Id, termDays, string(firstDate))
	body["invoiceVersion"], body["totalCents"] = invoice.Version, principalCents+principalCents/400*3*int64(max(termDays/30-1, 0))
	var created openapi.Payment
	if c.postJSON("/payments", body, &created, "validation_failed") {
		c.payments = append(c.payments, created)
	}
}

func (c *client) pickRecentPayment() openapi.Payment {
	return c.payments[len(c.payments)-1-c.random.IntN(min(len(c.payments), 5))]
}

func (c *client) payInstalment() {
	instalments := c.pickRecentPayment().Instalments
	id := instalments[c.random.IntN(len(instalments))].Id
	if c.postJSON("/instalments/"+id.String()+"/pay", struct{}{}, nil, "instalment_already_paid", "payment_cancelled") {
		c.paidInstalmentIDs = append(c.paidInstalmentIDs, id)
	}
}

func (c *client) cancelPayment() {
	id := c.pickRecentPayment().Id
	if c.postJSON("/payments/"+id.String()+"/cancel", struct{}{}, nil, "payment_started", "payment_cancelled") {
		c.cancelledIDs = append(c.cancelledIDs, id)
	}
}

func (c *client) uploadInvoice() {
	content := harness.BuildInvoicePDF("INV-" + rand.Text()[:8])
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "invoice.pdf")
	assert.NoError(c.t, err)
	_, err = part.Write(content)
	assert.NoError(c.t, err)
	assert.NoError(c.t, writer.Close())
	var invoice openapi.Invoice
	if c.sendUntilAnswered(request{path: "/invoices", contentType: writer.FormDataContentType(), body: body.Bytes()}, &invoice, nil) {
		c.invoiceCount++
		c.uploads[invoice.Id] = content
	}
}

func (c *client) postJSON(path string, body, result any, expectedRefusals ...string) bool {
	encodedBody, err := json.Marshal(body)
	assert.NoError(c.t, err)
	return c.sendUntilAnswered(request{path: path, contentType: "application/json", body: encodedBody}, result, expectedRefusals)
}

// sendUntilAnswered repeats a request under one idempotency key until its outcome is known, as the app does, and
// returns whether it was acknowledged. Some attempts go to both servers at once.
func (c *client) sendUntilAnswered(request request, result any, expectedRefusals []string) bool {
	request.key = rand.Text()
	for attempt := 0; attempt < maxAttemptCount && c.t.Context().Err() == nil; attempt++ {
		index := c.random.IntN(len(c.servers))
		var answer response
		senders := []func(){func() { answer = c.sendOnce(c.servers[index], request) }}
		if c.random.IntN(5) == 0 {
			senders = append(senders, func() { c.sendOnce(c.servers[1-index], request) })
		}
		harness.RunConcurrently(senders...)
		if answer.isOutcomeKnown() {
			c.answerCount.Add(1)
			return c.decodeAnswer(request, answer, result, expectedRefusals)
		}
		time.Sleep(retryDelay)
	}
	assert.Fail(c.t, "the request was never answered", "path=%s", request.path)
	return false
}

func (c *client) decodeAnswer(request request, answer response, result any, expectedRefusals []string) bool {
	if answer.status < http.StatusBadRequest {
		c.acknowledgedCount.Add(1)
		return result == nil || assert.NoError(c.t, json.Unmarshal(answer.body, result))
	}
	var refusal openapi.Error
	assert.NoError(c.t, json.Unmarshal(answer.body, &refusal))
	assert.Contains(c.t, expectedRefusals, refusal.Code, "path=%s status=%d body=%s", request.path, answer.status, answer.body)
	return false
}

// sendOnce returns a status of 0 when the connection breaks.
func (c *client) sendOnce(server *serverProcess, request request) response {
	httpRequest, err := http.NewRequestWithContext(c.t.Context(), http.MethodPost, server.url+request.path, bytes.NewReader(request.body))
	if !assert.NoError(c.t, err) {
		return response{}
	}
	httpRequest.Header = http.Header{
		"Content-Type":    {request.contentType},
		"Authorization":   {"Bearer " + c.owner.Token},
		"X-Business-Id":   {c.owner.Business.ID.String()},
		"Idempotency-Key": {request.key},
		"X-Signature":     {topup.SignWebhook(c.h.App.Config.BankWebhookSecret, time.Now(), request.body)},
	}
	httpResponse, err := httpClient.Do(httpRequest)
	var body []byte
	if err == nil {
		defer httpResponse.Body.Close()
		body, err = io.ReadAll(httpResponse.Body)
	}
	if err != nil {
		c.brokenConnectionCount.Add(1)
		return response{}
	}
	if httpResponse.StatusCode >= http.StatusInternalServerError {
		c.serverErrorCount.Add(1)
	}
	return response{status: httpResponse.StatusCode, body: body}
}
