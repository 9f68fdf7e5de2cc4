package fields_test

import (
	"regexp"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/fields"
)

const reviewThreshold = 0.8

var (
	payerHints  = fields.Hints{PayerName: "Harbour Lane Cafe Pty Ltd", PayerABN: "25 640 218 375"}
	wordPattern = regexp.MustCompile(`\S+`)
)

// buildPage lays text out as a typewriter would, so that two or more spaces separate columns.
func buildPage(text string, verification document.Verification) document.Page {
	const characterWidth, lineHeight, textHeight = 6, 14, 11
	page := document.Page{Width: 595, Height: 842}
	for lineIndex, line := range strings.Split(strings.ReplaceAll(text, "\t", ""), "\n") {
		top := float64(lineIndex * lineHeight)
		for _, bounds := range wordPattern.FindAllStringIndex(line, -1) {
			page.Words = append(page.Words, document.Word{
				Text:         line[bounds[0]:bounds[1]],
				Box:          document.Box{Left: float64(bounds[0] * characterWidth), Top: top, Right: float64(bounds[1] * characterWidth), Bottom: top + textHeight},
				Confidence:   0.95,
				Verification: verification,
			})
		}
	}
	return page
}

func findInText(text string) fields.Invoice {
	return fields.Find([]document.Page{buildPage(text, document.Exact)}, payerHints)
}

func findInOCR(text string, verification document.Verification) fields.Invoice {
	return fields.Find([]document.Page{buildPage(text, verification)}, payerHints)
}
