package invoice

import (
	"regexp"
	"slices"
	"strings"

	"github.com/gosimple/unidecode"

	"billwren/internal/plaintext"
)

var (
	leadingZerosPattern    = regexp.MustCompile(`(^|[^0-9])0+([0-9])`)
	nonAlphanumericPattern = regexp.MustCompile(`[^a-z0-9]+`)
	// insignificantNameWords vary between one supplier's invoices.
	insignificantNameWords = []string{"the", "and", "pty", "proprietary", "ltd", "limited", "inc", "incorporated", "co", "company"}
)

// normaliseInvoiceNumber returns two forms that ignore case, punctuation and leading zeros. They differ in
// which is removed first: "2027-001" equals "2027001" in the compact form and "2027/1" in the segmented one.
func normaliseInvoiceNumber(invoiceNumber string) (compact, segmented string) {
	foldedNumber := foldToASCII(invoiceNumber)
	return removeLeadingZeros(removePunctuation(foldedNumber)), removePunctuation(removeLeadingZeros(foldedNumber))
}

// normaliseSupplierName returns a form that ignores case, accents, spacing, punctuation and legal suffixes.
func normaliseSupplierName(supplierName string) string {
	foldedName := strings.TrimSuffix(foldToASCII(supplierName), " p/l")
	words := strings.Fields(nonAlphanumericPattern.ReplaceAllString(foldedName, " "))
	significantWords := slices.DeleteFunc(words, func(word string) bool {
		return slices.Contains(insignificantNameWords, word)
	})
	if len(significantWords) == 0 {
		return strings.ToLower(plaintext.NormaliseLine(supplierName))
	}
	return strings.Join(significantWords, "")
}

func foldToASCII(text string) string {
	return strings.ToLower(unidecode.Unidecode(plaintext.NormaliseLine(text)))
}

func removePunctuation(foldedText string) string {
	return nonAlphanumericPattern.ReplaceAllString(foldedText, "")
}

func removeLeadingZeros(text string) string {
	return leadingZerosPattern.ReplaceAllString(text, "${1}${2}")
}

func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
