package inboundmail

import (
	"bytes"
	"cmp"
	"fmt"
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
	contentTypeMessage = "message/rfc822"
)

var (
	errTooManyFiles = fmt.Errorf("message has more than %d files", maxFileCount)

	parser = enmime.NewParser(enmime.SkipMalformedParts(true), enmime.MaxMIMEParts(maxPartCount), enmime.SetCustomParseMediaType(parseMediaType))
)

// parseMessage returns the sender and the distinct PDF, JPEG and PNG files of a message. Names, declared
// types and dispositions are ignored, since mail programs disagree on all three.
func parseMessage(content []byte, envelopeSender string) (invoice.Email, error) {
	root, err := parser.ReadParts(bytes.NewReader(content))
	if err != nil {
		return invoice.Email{}, fmt.Errorf("parse MIME structure: %w", err)
	}
	files, err := appendFiles(nil, root, 0)
	return invoice.Email{SenderEmail: getSender(root, envelopeSender), Files: files}, err
}

func appendFiles(files []invoice.File, root *enmime.Part, forwardingDepth int) ([]invoice.File, error) {
	leaves := root.DepthMatchAll(func(part *enmime.Part) bool { return part.FirstChild == nil })
	for _, leaf := range leaves {
		// A forwarded message is tested first: an unencoded PDF inside it could make the whole of it detect as one.
		if forwarded := parseForwardedMessage(leaf, forwardingDepth); forwarded != nil {
			var err error
			if files, err = appendFiles(files, forwarded, forwardingDepth+1); err != nil {
				return nil, err
			}
			continue
		}
		file, isSupported := invoice.DetectFile(leaf.Content)
		if !isSupported || slices.ContainsFunc(files, func(other invoice.File) bool { return bytes.Equal(other.Content, file.Content) }) {
			continue
		}
		if len(files) == maxFileCount {
			return nil, errTooManyFiles
		}
		files = append(files, file)
	}
	return files, nil
}

// parseForwardedMessage returns nil unless part holds a readable message within the depth limit.
func parseForwardedMessage(part *enmime.Part, forwardingDepth int) *enmime.Part {
	isMessage := part.ContentType == contentTypeMessage || mimetype.Detect(part.Content).Is(contentTypeMessage)
	if !isMessage || forwardingDepth >= maxForwardingDepth {
		return nil
	}
	root, err := parser.ReadParts(bytes.NewReader(part.Content))
	if err != nil {
		return nil
	}
	return root
}

// getSender prefers the From address, which people recognise, to the envelope's, which is often a bounce
// address. The display name is dropped, because it can imitate any address.
func getSender(root *enmime.Part, envelopeSender string) string {
	sender := envelopeSender
	if addresses, err := enmime.ParseAddressList(root.Header.Get("From")); err == nil && len(addresses) > 0 {
		sender = addresses[0].Address
	}
	if len(sender) > maxAddressLength {
		sender = ""
	}
	return cmp.Or(strings.ToLower(plaintext.NormaliseLine(sender)), "an unknown sender")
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
