package fields

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
)

const maxAddressLineCount = 6

var (
	customerLabelPattern = regexp.MustCompile(`(?i)^((bill(ed)?|invoiced?|ship(ped)?|deliver(ed|y)?|sold|charged?|issued|supplied|prepared) ?(to|for)|customer|client|attention|attn|tenant|lessee|insured|insurer|underwriter|hirer|recipient|respondent|purchaser|buyer|consignee|site|guest|(billing|delivery|shipping|site|service|supply|job) address)( name| details)? ?(:|$)`)
	// A bare "To" also introduces the supplier's address on a payment slip.
	addresseeLabelPattern = regexp.MustCompile(`(?i)^(to|for) ?(:|$)`)
)

// customerBlock is the phrases that describe the customer: its name, address and ABN.
type customerBlock []*document.Phrase

func findCustomerBlock(layout *document.Layout, payerName string) customerBlock {
	var block customerBlock
	for _, phrase := range layout.Phrases {
		isAddressee := addresseeLabelPattern.MatchString(phrase.Text) && phrase.Box.Top < layout.Pages[phrase.PageIndex].Height/2
		isLabel := isAddressee || customerLabelPattern.MatchString(phrase.Text)
		if !isLabel && (len(phrase.Words) > 8 || !mentionsName(phrase.Text, payerName)) {
			continue
		}
		start := phrase
		if right := layout.FindRight(phrase.PageIndex, phrase.Box); isLabel && right != nil && isValueOfLabel(phrase, right) {
			start = right
		} else if below := layout.FindBelow(phrase.PageIndex, phrase.Box, 1.6*phrase.Box.Height()); isLabel && below != nil && isBareLabel(phrase) && !supplierLabelPattern.MatchString(below.Text) {
			start = below
		}
		block = append(append(block, phrase), listAddressLines(layout, start)...)
	}
	return block
}

func isBareLabel(labelPhrase *document.Phrase) bool {
	_, inlineValue, _ := strings.Cut(labelPhrase.Text, ":")
	return inlineValue == ""
}

func isValueOfLabel(labelPhrase, right *document.Phrase) bool {
	return isBareLabel(labelPhrase) && right.Box.Left-labelPhrase.Box.Right < 7*labelPhrase.Box.Height() && !supplierLabelPattern.MatchString(right.Text)
}

// listAddressLines returns first and the lines that follow it closely with the same alignment.
func listAddressLines(layout *document.Layout, first *document.Phrase) []*document.Phrase {
	lines := []*document.Phrase{first}
	for line := first; len(lines) <= maxAddressLineCount; {
		height := line.Box.Height()
		next := layout.FindBelow(line.PageIndex, line.Box, 0.9*height)
		if next == nil || supplierLabelPattern.MatchString(next.Text) || payeeLabelPattern.MatchString(next.Text) {
			break
		}
		if len(lines) > 2 && next.Box.Height() < 0.7*height {
			break // A caption starts the next block.
		}
		if math.Abs(next.Box.Left-line.Box.Left) > 4*height && math.Abs(next.Box.Right-line.Box.Right) > height {
			break
		}
		lines, line = append(lines, next), next
	}
	return lines
}

func (b customerBlock) containsSpan(value span) bool {
	return slices.ContainsFunc(b, func(phrase *document.Phrase) bool {
		return phrase.PageIndex == value.phrase.PageIndex && phrase.Box.OverlapX(value.box) > 0 && phrase.Box.OverlapY(value.box) > phrase.Box.Height()/2
	})
}
