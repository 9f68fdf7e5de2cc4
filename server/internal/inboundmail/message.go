package inboundmail

import (
	"bytes"
	"fmt"
	"net/mail"
	"regexp"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/jhillyerd/enmime/v2"
	"github.com/jhillyerd/enmime/v2/mediatype"

	"billwren/internal/invoice"
	"billwren/internal/plaintext"
)

const (
	maxFileCount       = 30
	maxPartCount       = 500
	maxForwardingDepth = 5
	maxAddressLength   = 254
	maxFileNameLength  = 80
	contentTypeMessage = "message/rfc822"
)

var (
	errTooManyFiles = fmt.Errorf("message has more than %d files", maxFileCount)

	// ancillaryNamePattern matches what mail programs attach of their own accord: signatures, contact cards,
	// invitations, logos, and the pieces of a body that Exchange splits.
	ancillaryNamePattern = regexp.MustCompile(`(?i)\.(p7s|asc|vcf|ics|gif|svg|emz|wmz|mso)$|^ATT[0-9]+\.(htm|html|txt)$`)

	parser = enmime.NewParser(enmime.SkipMalformedParts(true), enmime.MaxMIMEParts(maxPartCount), enmime.SetCustomParseMediaType(parseMediaType))
)

// parseMessage returns the sender and the distinct attachments of a message.
func parseMessage(content []byte, envelopeSender string) (invoice.Email, error) {
	root, err := parser.ReadParts(bytes.NewReader(content))
	if err != nil {
		return invoice.Email{}, fmt.Errorf("parse MIME structure: %w", err)
	}
	attachments, err := appendAttachments(nil, root, 0)
	return invoice.Email{SenderEmail: getSender(root, envelopeSender), Attachments: attachments}, err
}

func appendAttachments(attachments []invoice.Attachment, root *enmime.Part, forwardingDepth int) ([]invoice.Attachment, error) {
	var err error
	for _, part := range root.DepthMatchAll(func(*enmime.Part) bool { return true }) {
		// A forwarded message is tested first: an unencoded PDF inside it could make the whole of it detect as one.
		if forwarded := parseForwardedMessage(part, forwardingDepth); forwarded != nil {
			attachments, err = appendAttachments(attachments, forwarded, forwardingDepth+1)
		} else if isAttachment(part) || hasMalformedChild(part) {
			attachments, err = appendDistinct(attachments, invoice.Attachment{Name: normaliseFileName(part.FileName), Content: part.Content})
		}
		if err != nil {
			return nil, err
		}
	}
	return attachments, nil
}

// isAttachment is true for a PDF, JPEG or PNG whatever its name, declared type and disposition, since mail
// programs disagree on all three. It is also true for any other file that a person attached, so that the
// members can be told that it was not imported.
func isAttachment(part *enmime.Part) bool {
	if _, isSupported := invoice.DetectFile(part.Content); isSupported {
		return true
	}
	isFile := part.FileName != "" || part.Disposition == "attachment" || part.ContentType == contentTypeMessage
	return isFile && part.FirstChild == nil && !ancillaryNamePattern.MatchString(part.FileName)
}

// hasMalformedChild reports whether the parser skipped a child of part. The empty part then stands for it.
func hasMalformedChild(part *enmime.Part) bool {
	return slices.ContainsFunc(part.Errors, func(problem *enmime.Error) bool { return problem.Name == enmime.ErrorMalformedChildPart })
}

func appendDistinct(attachments []invoice.Attachment, attachment invoice.Attachment) ([]invoice.Attachment, error) {
	if slices.ContainsFunc(attachments, func(other invoice.Attachment) bool { return bytes.Equal(other.Content, attachment.Content) }) {
		return attachments, nil
	}
	if len(attachments) == maxFileCount {
		return nil, errTooManyFiles
	}
	return append(attachments, attachment), nil
}

func normaliseFileName(fileName string) string {
	characters := []rune(plaintext.NormaliseLine(fileName))
	if len(characters) > maxFileNameLength {
		return string(characters[:maxFileNameLength]) + "…"
	}
	return string(characters)
}

// parseForwardedMessage returns nil unless part holds a readable message within the depth limit.
func parseForwardedMessage(part *enmime.Part, forwardingDepth int) *enmime.Part {
	isMessage := part.ContentType == contentTypeMessage || mimetype.Detect(part.Content).Is(contentTypeMessage) || hasMIMEHeader(part.Content)
	if !isMessage || forwardingDepth >= maxForwardingDepth {
		return nil
	}
	root, err := parser.ReadParts(bytes.NewReader(part.Content))
	if err != nil {
		return nil
	}
	return root
}

// hasMIMEHeader recognises the saved messages that mimetype misses because of their first header, such as
// MIME-Version or one of Exchange's.
func hasMIMEHeader(content []byte) bool {
	message, err := mail.ReadMessage(bytes.NewReader(content))
	return err == nil && message.Header.Get("Content-Type") != ""
}

// getSender prefers the From address, which people recognise, to the envelope's, which is often a bounce
// address. The display name is dropped, because it can imitate any address.
func getSender(root *enmime.Part, envelopeSender string) string {
	sender := envelopeSender
	if addresses, err := enmime.ParseAddressList(root.Header.Get("From")); err == nil && len(addresses) > 0 {
		sender = addresses[0].Address
	}
	if len(sender) > maxAddressLength {
		return ""
	}
	return strings.ToLower(plaintext.NormaliseLine(sender))
}

// parseMediaType reports every text type as binary, because converting its character set would corrupt
// a PDF that is declared as text. Message bodies are never read.
func parseMediaType(header string) (string, map[string]string, []string, error) {
	mediaType, parameters, invalidParameters, err := mediatype.Parse(header)
	if strings.HasPrefix(mediaType, "text/") {
		mediaType = "application/octet-stream"
	}
	return mediaType, parameters, invalidParameters, err
}
