package integration

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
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
		"in an .eml file that starts with an uncommon header": buildFilePart("application/octet-stream", `attachment; filename="mail.eml"`,
			[]byte("Thread-Topic: Invoice\r\n"+forwardedMessage)),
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

func TestEmailWithInvoiceTermsAndLogoMakesOneInvoice(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)

	waiting := mailbox.deliverParts(buildLogoPart(t), buildTermsPart(), buildPDFPart(harness.BuildInvoicePDF("INV-0042")))

	require.Len(t, waiting, 1)
	assert.Equal(t, "INV-0042", waiting[0].InvoiceNumber)
}

func TestStorageKeepsOnlyTheAttachmentThatBecameAnInvoice(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	pdf := harness.BuildInvoicePDF("INV-0042")

	mailbox.deliverParts(buildLogoPart(t), buildTermsPart(), buildPDFPart(pdf))

	actual, err := mailbox.h.Storage.ListKeys()
	require.NoError(t, err)
	prefix := fmt.Sprintf("invoices/%s/%x/", mailbox.owner.Business.ID, sha256.Sum256(pdf))
	assert.ElementsMatch(t, []string{prefix + "original", prefix + "page-1.jpg"}, actual)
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
	assert.Len(t, mailbox.listRejections(), 1, "only the first email reports the terms")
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

func TestDeletionKeepsALongerAddressInNotifications(t *testing.T) {
	t.Parallel()
	mailbox := startMailbox(t)
	shorterAddress := strings.TrimSuffix(emailSender, "ple")
	member := mailbox.h.CreateNamedBusiness("Wattle Dairy", shorterAddress, 0)
	_, err := mailbox.h.App.SetMember(t.Context(), mailbox.owner.Business.ID, shorterAddress, account.RoleViewer)
	require.NoError(t, err)
	mailbox.deliverParts()

	requestDeletion(member)
	runDeletionJob(mailbox.h)

	assert.Contains(t, mailbox.listRejections()[0].Body, emailSender)
}
