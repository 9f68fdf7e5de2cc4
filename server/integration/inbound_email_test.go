package integration

import (
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/inboundmail"
	"billwren/internal/invoice"
)

func TestEmailedInvoiceNeedsReviewAndShowsSender(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)

	waiting := mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")))

	require.Len(t, waiting, 1)
	actual := fetchInvoice(mailbox.owner, waiting[0].Id)
	assert.Equal(t, openapi.InvoiceSourceEmail, actual.Source)
	assert.Equal(t, openapi.InvoiceStatusNeedsReview, actual.Status)
	assert.Equal(t, new(emailSender), actual.SenderEmail)
	assert.Equal(t, "INV-0042", actual.InvoiceNumber)
	assert.Len(t, actual.Pages, 1)
	assert.Len(t, mailbox.owner.ListNotificationsOfKind(openapi.NotificationKindReviewNeeded), 1)
}

func TestEmailedPDFIsImportedHoweverItIsAttached(t *testing.T) {
	t.Parallel()
	pdf := harness.BuildInvoicePDF("INV-0042")
	forwardedMessage := buildMessage(buildPDFPart(pdf))
	partsByName := map[string]string{
		"as application/octet-stream": buildFilePart("application/octet-stream", `attachment; filename="scan"`, pdf),
		"as text":                     buildFilePart("text/plain; charset=iso-8859-1", "attachment", pdf),
		"inline":                      buildFilePart("application/pdf", `inline; filename="invoice.pdf"`, pdf),
		"in a forwarded message":      "Content-Type: message/rfc822\r\n\r\n" + forwardedMessage,
		"forwarded twice":             "Content-Type: message/rfc822\r\n\r\n" + buildMessage("Content-Type: message/rfc822\r\n\r\n"+forwardedMessage),
		"in an .eml file":             buildFilePart("application/octet-stream", `attachment; filename="mail.eml"`, []byte(forwardedMessage)),
	}
	for name, part := range partsByName {
		t.Run(name, func(t *testing.T) {
			mailbox := startMailbox(t)

			waiting := mailbox.deliverParts(part)

			require.Len(t, waiting, 1)
			assert.Equal(t, pdf, mailbox.owner.Get("/invoices/"+waiting[0].Id.String()+"/file").Body)
		})
	}
}

func TestEmailWithLongHTMLLineIsAccepted(t *testing.T) {
	t.Parallel()
	htmlPart := "Content-Type: text/html\r\n\r\n" + strings.Repeat("<p>Hello</p>", 5_000)

	waiting := startMailbox(t).deliverParts(htmlPart, buildPDFPart(harness.BuildInvoicePDF("INV-0042")))

	assert.Len(t, waiting, 1)
}

func TestEmailWithInvoiceTermsAndLogoMakesOneInvoice(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)

	waiting := mailbox.deliverParts(buildLogoPart(t), buildTermsPart(), buildPDFPart(harness.BuildInvoicePDF("INV-0042")))

	require.Len(t, waiting, 1)
	assert.Equal(t, "INV-0042", waiting[0].InvoiceNumber)
	assert.Empty(t, mailbox.owner.ListNotificationsOfKind(openapi.NotificationKindEmailRejected))
}

func TestEmailWithTwoInvoicesMakesTwo(t *testing.T) {
	t.Parallel()

	waiting := startMailbox(t).deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")), buildPDFPart(harness.BuildInvoicePDF("INV-0043")))

	assert.Len(t, waiting, 2)
}

func TestSameAttachmentsAgainMakeNothing(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	parts := []string{buildTermsPart(), buildPDFPart(harness.BuildInvoicePDF("INV-0042"))}
	mailbox.deliverParts(parts...)

	waiting := mailbox.deliverParts(parts...)

	assert.Len(t, waiting, 1)
	assert.Len(t, mailbox.owner.ListNotificationsOfKind(openapi.NotificationKindReviewNeeded), 1)
	assert.Empty(t, mailbox.owner.ListNotificationsOfKind(openapi.NotificationKindEmailRejected))
}

func TestSameAttachmentImportedSimultaneouslyMakesOneInvoice(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	message := buildMessage(buildPDFPart(harness.BuildInvoicePDF("INV-0042")))
	var workers sync.WaitGroup
	for range 3 {
		require.NoError(t, mailbox.sendMessage(message, mailbox.owner.Business.InboundEmail))
	}

	for range 3 {
		workers.Go(mailbox.h.DrainOutbox)
	}
	workers.Wait()

	assert.Len(t, fetchWaitingList(mailbox.owner, "").Items, 1)
}

func TestDiscardedAttachmentCanBeEmailedAgain(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	part := buildPDFPart(harness.BuildInvoicePDF("INV-0042"))
	mailbox.owner.Post("/invoices/"+mailbox.deliverParts(part)[0].Id.String()+"/discard", nil).RequireStatus(http.StatusOK)

	assert.Len(t, mailbox.deliverParts(part), 1)
}

func TestUnrecognisedDocumentAloneIsKeptForReview(t *testing.T) {
	t.Parallel()

	waiting := startMailbox(t).deliverParts(buildTermsPart(), buildLogoPart(t))

	require.Len(t, waiting, 1)
	assert.Equal(t, openapi.InvoiceStatusNeedsReview, waiting[0].Status)
}

func TestDamagedEmailedPDFBecomesFailedInvoice(t *testing.T) {
	t.Parallel()

	waiting := startMailbox(t).deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")[:120]))

	require.Len(t, waiting, 1)
	assert.Equal(t, openapi.InvoiceStatusFailed, waiting[0].Status)
}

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

			notifications := mailbox.owner.ListNotificationsOfKind(openapi.NotificationKindEmailRejected)
			require.Len(t, notifications, 1)
			assert.Contains(t, notifications[0].Body, testCase.expectedText)
			assert.Contains(t, notifications[0].Body, emailSender)
		})
	}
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

func TestDeletionErasesSenderOfEmailedInvoices(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	sender := mailbox.h.CreateNamedBusiness("Wattle Dairy", emailSender, 0)
	_, err := mailbox.h.App.SetMember(t.Context(), mailbox.owner.Business.ID, emailSender, account.RoleViewer)
	require.NoError(t, err)
	mailbox.deliverParts(buildPDFPart(harness.BuildInvoicePDF("INV-0042")))
	mailbox.deliverParts()

	requestDeletion(sender)
	runDeletionJob(mailbox.h)

	assert.Empty(t, listTablesContaining(t, mailbox.h, emailSender))
}
