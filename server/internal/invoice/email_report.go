package invoice

import (
	"fmt"
	"strings"

	"billwren/internal/notification"
)

const maxListedFileCount = 3

// emailReport is what the members are told about the files of an email that did not become invoices.
type emailReport struct {
	email      inboundEmail
	hasInvoice bool
	oversized  []inboundAttachment
	skipped    []inboundAttachment
}

func (r emailReport) buildNotifications() []notification.Request {
	sender := "an unknown sender"
	if r.email.SenderEmail != nil {
		sender = *r.email.SenderEmail
	}
	var requests []notification.Request
	if len(r.oversized) > 0 {
		requests = append(requests, r.buildNotification("An emailed file was too large", fmt.Sprintf(
			"We didn't add %s from %s. We can't take a file larger than 10 MB, so send a smaller copy.", describeFiles(r.oversized), sender)))
	} else if !r.hasInvoice {
		return []notification.Request{r.buildNotification("An email had no invoice attached", fmt.Sprintf(
			"We found no invoice in the email from %s. Send it again with the invoice attached as a PDF, JPG or PNG.", sender))}
	}
	if len(r.skipped) > 0 {
		request := r.buildNotification("Part of an email wasn't added", fmt.Sprintf(
			"We found no invoice in %s from %s. If we missed one, upload it or email it on its own as a PDF, JPG or PNG.", describeFiles(r.skipped), sender))
		// The email's invoice or oversized file has a push of its own.
		request.SendPush = false
		requests = append(requests, request)
	}
	return requests
}

func (r emailReport) buildNotification(title, body string) notification.Request {
	return notification.Request{
		BusinessID: r.email.BusinessID, Kind: notification.KindEmailRejected, TargetID: r.email.BusinessID,
		Title: title, Body: body, SendPush: true,
	}
}

// describeFiles lists at least one attachment by name, such as “a.pdf”, “b.pdf”, “c.pdf” and 2 more.
func describeFiles(attachments []inboundAttachment) string {
	var names []string
	for index, attachment := range attachments {
		if index == maxListedFileCount {
			names = append(names, fmt.Sprintf("%d more", len(attachments)-index))
			break
		}
		if attachment.FileName == "" {
			names = append(names, "an unnamed file")
		} else {
			names = append(names, "“"+attachment.FileName+"”")
		}
	}
	lastIndex := len(names) - 1
	if lastIndex == 0 {
		return names[0]
	}
	return strings.Join(names[:lastIndex], ", ") + " and " + names[lastIndex]
}
