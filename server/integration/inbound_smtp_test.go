package integration

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"net/smtp"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/inboundmail"
)

func TestEmailWithLongHTMLLineIsAccepted(t *testing.T) {
	t.Parallel()
	htmlPart := "Content-Type: text/html\r\n\r\n" + strings.Repeat("<p>Hello</p>", 5_000)

	waiting := startMailbox(t).deliverParts(htmlPart, buildPDFPart(harness.BuildInvoicePDF("INV-0042")))

	assert.Len(t, waiting, 1)
}

func TestEmailReachesEachEnvelopeRecipientInAnyCase(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	secondOwner := mailbox.h.CreateBusiness(0)
	message := buildMessage(buildPDFPart(harness.BuildInvoicePDF("INV-0042")))

	require.NoError(t, mailbox.sendMessage(message, mailbox.owner.Business.InboundEmail, strings.ToUpper(secondOwner.Business.InboundEmail)))
	mailbox.h.DrainOutbox()

	assert.Len(t, fetchWaitingList(mailbox.owner, "").Items, 1)
	assert.Len(t, fetchWaitingList(secondOwner, "").Items, 1)
}

func TestEmailToUnknownRecipientIsRefused(t *testing.T) {
	t.Parallel()

	err := startMailbox(t).sendMessage(buildMessage(), "bills-unknown@invoices.billwren.test")

	assertSMTPReply(t, 550, err)
}

func TestEmailToABusinessWithoutMembersIsRefused(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	requestDeletion(mailbox.owner)
	runDeletionJob(mailbox.h)

	err := mailbox.sendMessage(buildMessage(), mailbox.owner.Business.InboundEmail)

	assertSMTPReply(t, 550, err)
}

func TestOversizedEmailIsRefused(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	message := buildMessage(buildPDFPart(make([]byte, inboundmail.MaxMessageBytes*3/4)))

	assertSMTPReply(t, 552, mailbox.sendMessage(message, mailbox.owner.Business.InboundEmail))
}

func TestEmailWithTooManyFilesIsRefused(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	var parts []string
	for index := range 31 {
		parts = append(parts, buildPDFPart(harness.BuildInvoicePDF(strconv.Itoa(index))))
	}

	assertSMTPReply(t, 552, mailbox.sendMessage(buildMessage(parts...), mailbox.owner.Business.InboundEmail))
}

func TestEmailIsDeferredWhileStorageIsDown(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	mailbox.h.Storage.SetAvailable(false)

	err := mailbox.sendMessage(buildMessage(buildPDFPart(harness.BuildInvoicePDF("INV-0042"))), mailbox.owner.Business.InboundEmail)

	assertSMTPReply(t, 451, err)
}

func TestEmailWithAFileEncodedOnOneLineIsAccepted(t *testing.T) {
	t.Parallel()
	encodedFile := base64.StdEncoding.EncodeToString(harness.BuildInvoicePDF("INV-0042", strings.Repeat(" ", 1<<20)))

	waiting := startMailbox(t).deliverParts("Content-Type: application/pdf\r\nContent-Transfer-Encoding: base64\r\n\r\n" + encodedFile)

	assert.Len(t, waiting, 1)
}

func TestRecipientWithANULIsRefusedPermanently(t *testing.T) {
	t.Parallel()

	err := startMailbox(t).sendMessage(buildMessage(), "bills\x00@invoices.billwren.test")

	assertSMTPReply(t, 550, err)
}

// startMailboxAtItsLimit returns a mailbox that has just received as many files as it may in an hour.
func startMailboxAtItsLimit(t *testing.T) mailbox {
	t.Helper()
	mailbox := startMailboxWithSettings(t, map[string]string{"INBOUND_FILE_LIMIT_PER_HOUR": "3"})
	require.NoError(t, mailbox.sendMessage(buildMessage(), mailbox.owner.Business.InboundEmail))
	require.NoError(t, mailbox.sendMessage(buildMessage(buildTermsPart(), buildLogoPart(t)), mailbox.owner.Business.InboundEmail))
	return mailbox
}

func TestEmailAboveTheHourlyLimitIsDeferredForAnHour(t *testing.T) {
	t.Parallel()
	mailbox := startMailboxAtItsLimit(t)
	assertSMTPReply(t, 450, mailbox.sendMessage(buildMessage(), mailbox.owner.Business.InboundEmail))

	mailbox.h.Clock.Advance(time.Hour)

	assert.NoError(t, mailbox.sendMessage(buildMessage(), mailbox.owner.Business.InboundEmail))
}

func TestHourlyLimitOfOneBusinessDefersNoOthersEmail(t *testing.T) {
	t.Parallel()
	mailbox := startMailboxAtItsLimit(t)

	err := mailbox.sendMessage(buildMessage(), mailbox.h.CreateBusiness(0).Business.InboundEmail)

	assert.NoError(t, err)
}

func TestListenerWithACertificateAcceptsRecipientsOverSTARTTLS(t *testing.T) {
	t.Parallel()
	pemPath, trustedCertificates := writeSelfSignedCertificate(t, "localhost")
	mailbox := startMailboxWithSettings(t, map[string]string{"INBOUND_SMTP_CERTIFICATE_FILE": pemPath, "INBOUND_SMTP_KEY_FILE": pemPath})
	client, err := smtp.Dial(mailbox.address)
	require.NoError(t, err)
	defer func() { assert.NoError(t, client.Quit()) }()

	require.NoError(t, client.StartTLS(&tls.Config{ServerName: "localhost", RootCAs: trustedCertificates}))

	require.NoError(t, client.Mail(emailSender))
	assert.NoError(t, client.Rcpt(mailbox.owner.Business.InboundEmail))
}

// writeSelfSignedCertificate returns one PEM file with a certificate and its key, and a pool that trusts it.
func writeSelfSignedCertificate(t *testing.T, hostName string) (string, *x509.CertPool) {
	t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{DNSNames: []string{hostName}, NotAfter: time.Now().Add(time.Hour)}
	certificate, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	require.NoError(t, err)
	key, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	content := append(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate}), pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key})...)
	pemPath := filepath.Join(t.TempDir(), "certificate.pem")
	require.NoError(t, os.WriteFile(pemPath, content, 0o600))
	pool := x509.NewCertPool()
	require.True(t, pool.AppendCertsFromPEM(content))
	return pemPath, pool
}
