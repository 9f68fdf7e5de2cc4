package integration

import (
	"bytes"
	"crypto/rand"
	"encoding/base64"
	"image/color"
	"image/png"
	"maps"
	"net/smtp"
	"net/textproto"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

const emailSender = "accounts@wattledairy.example"

var inboundAddressPattern = regexp.MustCompile(`msg="inbound mail started" address=(\S+)`)

// mailbox sends mail to one business through a running inbound SMTP listener.
type mailbox struct {
	t       *testing.T
	h       *harness.Harness
	owner   *harness.Client
	address string
}

func startMailbox(t *testing.T) mailbox {
	t.Helper()
	return startMailboxWithSettings(t, nil)
}

func startMailboxWithSettings(t *testing.T, settings map[string]string) mailbox {
	t.Helper()
	environment := map[string]string{"INBOUND_SMTP_ADDRESS": "127.0.0.1:0"}
	maps.Copy(environment, settings)
	h := harness.StartWithOptions(t, harness.Options{Environment: environment})
	serveResult := make(chan error, 1)
	go func() { serveResult <- h.App.ServeInboundMail(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-serveResult) })
	h.WaitUntil("inbound mail has started", func() bool { return inboundAddressPattern.MatchString(h.Logs.String()) })
	return mailbox{t: t, h: h, owner: h.CreateBusiness(0), address: inboundAddressPattern.FindStringSubmatch(h.Logs.String())[1]}
}

func (m mailbox) sendMessage(message string, recipients ...string) error {
	return smtp.SendMail(m.address, nil, "bounces@mailer.example", recipients, []byte(message))
}

// deliverParts sends a message to the business, imports it, and returns the waiting invoices.
func (m mailbox) deliverParts(parts ...string) []openapi.InvoiceSummary {
	m.t.Helper()
	require.NoError(m.t, m.sendMessage(buildMessage(parts...), m.owner.Business.InboundEmail))
	m.h.DrainOutbox()
	return fetchWaitingList(m.owner, "").Items
}

func (m mailbox) listRejections() []openapi.Notification {
	return m.owner.ListNotificationsOfKind(openapi.NotificationKindEmailRejected)
}

// buildMessage returns a multipart message whose To header is not the envelope's recipient.
func buildMessage(parts ...string) string {
	boundary := rand.Text()
	var message strings.Builder
	message.WriteString("From: \"ceo@cafe.example\" <" + emailSender + ">\r\nTo: bookkeeper@cafe.example\r\nSubject: Invoice\r\n")
	message.WriteString("MIME-Version: 1.0\r\nContent-Type: multipart/mixed; boundary=" + boundary + "\r\n\r\n")
	for _, part := range append([]string{"Content-Type: text/plain\r\n\r\nPlease see attached."}, parts...) {
		message.WriteString("--" + boundary + "\r\n" + part + "\r\n")
	}
	return message.String() + "--" + boundary + "--\r\n"
}

func buildFilePart(contentType, disposition string, content []byte) string {
	var part strings.Builder
	part.WriteString("Content-Type: " + contentType + "\r\nContent-Disposition: " + disposition + "\r\nContent-Transfer-Encoding: base64\r\n\r\n")
	for line := range slices.Chunk(content, 57) {
		part.WriteString(base64.StdEncoding.EncodeToString(line) + "\r\n")
	}
	return part.String()
}

func buildPDFPart(content []byte) string {
	return buildFilePart("application/pdf", `attachment; filename="document.pdf"`, content)
}

func buildTermsPart() string {
	return buildFilePart("application/pdf", `attachment; filename="terms.pdf"`, harness.BuildTextPDF(
		"Wattle Dairy Pty Ltd", "Terms and Conditions of Trade",
		"1. Goods remain our property until they have been paid for in full.",
		"2. Claims for damaged goods must be made within seven days of delivery.",
		"3. These terms are governed by the laws of New South Wales."))
}

func buildLogoPart(t *testing.T) string {
	t.Helper()
	return buildImagePart(t, 320, 90)
}

func buildImagePart(t *testing.T, width, height int) string {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, imaging.New(width, height, color.RGBA{B: 200, A: 255})))
	return buildFilePart("image/png", `inline; filename="image001.png"`, content.Bytes())
}

func assertSMTPReply(t *testing.T, expectedCode int, err error) {
	t.Helper()
	var reply *textproto.Error
	require.ErrorAs(t, err, &reply)
	assert.Equal(t, expectedCode, reply.Code)
}
