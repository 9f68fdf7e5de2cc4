package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/invoice"
)

func TestEmailWithoutUsableAttachmentNotifies(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ part, expectedText string }{
		"only a link":       {"Content-Type: text/html\r\n\r\n<a href=\"https://billing.example/1.pdf\">Invoice</a>", "no invoice"},
		"only a logo":       {buildLogoPart(t), "no invoice"},
		"text named as PDF": {buildPDFPart([]byte("Amount,180.00")), "no invoice"},
		"file over 10 MB":   {buildPDFPart(padFile(harness.BuildInvoicePDF("INV-0042"), invoice.MaxFileBytes+1)), "larger than 10 MB"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			mailbox := startMailbox(t)

			assert.Empty(t, mailbox.deliverParts(testCase.part))

			notifications := mailbox.listRejections()
			require.Len(t, notifications, 1)
			assert.Contains(t, notifications[0].Body, testCase.expectedText)
			assert.Contains(t, notifications[0].Body, emailSender)
		})
	}
}

func TestFileLeftOutBesideAnInvoiceIsReported(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ part, expectedText string }{
		"unrecognised PDF": {buildTermsPart(), "“terms.pdf”"},
		"narrow receipt":   {buildImagePart(t, 300, 900), "“image001.png”"},
		"unsupported type": {buildFilePart("text/csv", `attachment; filename="invoice 43.csv"`, []byte("Amount,180.00")), "“invoice 43.csv”"},
		"unstorable name":  {buildFilePart("text/csv", "attachment; filename*=utf-8''a%00b.csv", []byte("Amount,180.00")), "“a b.csv”"},
		"malformed part":   {"Content-Type: application/pdf\r\nContent-Type\r\n: ;;\r\n\r\n", "an unnamed file"},
		"file over 10 MB":  {buildPDFPart(padFile(harness.BuildInvoicePDF("INV-0043"), invoice.MaxFileBytes+1)), "“document.pdf”"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			mailbox := startMailbox(t)

			require.Len(t, mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")), testCase.part), 1)

			notifications := mailbox.listRejections()
			require.Len(t, notifications, 1)
			assert.Contains(t, notifications[0].Body, testCase.expectedText+" from "+emailSender)
		})
	}
}

func TestLogoAndSignatureBesideAnInvoiceAreNotReported(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	signaturePart := buildFilePart("application/pkcs7-signature", `attachment; filename="smime.p7s"`, []byte("signature"))

	mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")), buildLogoPart(t), signaturePart)

	assert.Empty(t, mailbox.listRejections())
}

func TestTermsAttachedToEveryInvoiceAreReportedOnce(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)

	mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")), buildTermsPart())
	mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0043")), buildTermsPart())

	assert.Len(t, mailbox.listRejections(), 1)
}

func TestReportedDocumentEmailedOnItsOwnIsImported(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")), buildTermsPart())

	assert.Len(t, mailbox.deliverParts(buildTermsPart()), 2)
}

func TestAttachmentThatTheServerKeepsFailingToReadBecomesAFailedInvoice(t *testing.T) {
	mailbox := startMailbox(t)
	require.NoError(t, mailbox.sendMessage(buildMessage(buildPDFPart(harness.BuildInvoicePDF("INV-0042"))), mailbox.owner.Business.InboundEmail))
	// Without Poppler, every extraction is a fault of the server.
	t.Setenv("PATH", t.TempDir())

	for attemptCount := 0; attemptCount < 30 && mailbox.h.App.Worker.DrainOutbox(t.Context()) != nil; attemptCount++ {
		mailbox.h.Clock.Advance(10 * time.Minute)
	}

	waiting := fetchWaitingList(mailbox.owner, "").Items
	require.Len(t, waiting, 1)
	assert.Equal(t, openapi.InvoiceStatusFailed, waiting[0].Status)
}
