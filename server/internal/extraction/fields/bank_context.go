package fields

import (
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
)

// This file reads what the text around bank details says about paying into them.

var (
	// otherAccountPattern introduces bank details that this invoice must not be paid into.
	otherAccountPattern = regexp.MustCompile(`(?i)\b(old|previous|former|closed|changed from|no longer|not (be )?(use|pay)|trust|retainer|bond|international|overseas|foreign|usd|nzd|eur|gbp)\b`)
	// payerAccountPattern introduces the account that a direct debit is drawn from.
	payerAccountPattern   = regexp.MustCompile(`(?i)\b(debit(ed)?|deduct(ed)?|drawn?|withdrawn?)\b[^.]{0,40}\bfrom\b[^.]{0,50}$|\b(debit|nominated( bank)?) account\b[^.]{0,20}$`)
	refundAccountPattern  = regexp.MustCompile(`(?i)\b(refund|rebate|credited)\w*\b[^.]{0,40}\bto your (bank )?account(:\n)?[^.\n]{0,30}$`)
	accountHolderPattern  = regexp.MustCompile(`(?i)^(?:account|acct?|a/c)\.? (?:name|holder):? (.+)`)
	yourAccountPattern    = regexp.MustCompile(`(?i)\byour (bank(ing)? details|(bank )?account)\W{0,3}(bsb\W{0,2})?$`)
	retiredAccountPattern = regexp.MustCompile(`(?i)\b(old|previous|former|closed|no longer|not (be )?(use|pay))\b[^.]{0,50}$`)
	// closureNoticePattern matches the rest of a sentence that retires the details before it.
	closureNoticePattern = regexp.MustCompile(`(?i)^[^.]{0,40}\b((is|has|was)( now| been)* (closed|no longer)|delete|do not use)\b`)
	ownAccountPattern    = regexp.MustCompile(`(?i)\b(new|updated|office|operating|general|this (invoice|bill)|current|aud|australian|domestic|instead|please (pay|use|remit))\b|\d to\b`)
)

// isPayerAccount reports whether details are the payer's own: held in its name, or where its refunds go.
func isPayerAccount(layout *document.Layout, details *bankDetails, payerName string) bool {
	bsb := details.bsb
	return refundAccountPattern.MatchString(readContext(layout, bsb.span)) || slices.ContainsFunc(layout.Phrases, func(phrase *document.Phrase) bool {
		if phrase.PageIndex != bsb.phrase.PageIndex || phrase.Box.OverlapX(bsb.phrase.Box) <= 0 || phrase.Box.OverlapY(bsb.box) < -2*bsb.getLineHeight() {
			return false
		}
		text := phrase.Text
		if left := layout.FindLeft(phrase.PageIndex, phrase.Box); left != nil && !strings.Contains(text, ":") {
			text = left.Text + " " + text
		}
		holder := accountHolderPattern.FindStringSubmatch(text)
		return holder != nil && payerName != "" && computeNameKey(holder[1]) == computeNameKey(payerName)
	})
}

// measurePreference follows the last statement in context about which account this is.
func measurePreference(context string) float64 {
	findLastIndex := func(pattern *regexp.Regexp) int {
		matches := pattern.FindAllStringIndex(context, -1)
		if matches == nil {
			return -1
		}
		return matches[len(matches)-1][0]
	}
	ownIndex, otherIndex := findLastIndex(ownAccountPattern), findLastIndex(otherAccountPattern)
	return weighIf(ownIndex > otherIndex, 0.2) - weighIf(otherIndex > ownIndex, 0.4)
}

// readContext returns the lines that lead up to value in its column, ending with its own row.
func readContext(layout *document.Layout, value span) string {
	const maxLineCount = 6
	context, pageIndex, box := value.getTextBefore(), value.phrase.PageIndex, value.phrase.Box
	if left := layout.FindLeft(pageIndex, box); left != nil && value.Start == 0 && !isNumberCell(left) {
		context = left.Text
		if strings.Contains(normaliseLabel(left.Text), "bsb") {
			box = box.Union(left.Box)
		} else if isNumberCell(value.phrase) {
			// The first cell of a table's row tells what the account is for.
			for cell := layout.FindLeft(pageIndex, left.Box); cell != nil; cell = layout.FindLeft(pageIndex, cell.Box) {
				context = cell.Text + " " + context
			}
		}
	}
	for range maxLineCount {
		above := layout.FindAbove(pageIndex, box, 1.5*value.getLineHeight())
		if above == nil {
			break
		}
		context, box = above.Text+"\n"+context, box.Union(above.Box)
	}
	return context
}
