package fields

import (
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
)

var (
	creditPattern          = regexp.MustCompile(`(?i)^(tax )?(credit|adjustment) (note|memo)\b|\baccount is in credit\b`)
	appliedCreditPattern   = regexp.MustCompile(`(?i)\b(has been|was|is|now) (applied|used|allocated|deducted)\b|\b(applied|used|allocated)\W*$`)
	foreignCurrencyPattern = regexp.MustCompile(`\b(USD|NZD|EUR|GBP|SGD|CAD|JPY|CNY|HKD)\b|\b(US|NZ)\$|[£€¥] ?\d|(?i:\b(US|New Zealand) dollars\b)`)
	localCurrencyPattern   = regexp.MustCompile(`\bAUD\b|\bAU?\$`)
	paidPattern            = regexp.MustCompile(`(?i)^\W*(status:? )?paid( in full| with thanks)?\W*$|\b(invoice|account|bill) (has( already)? been|was) paid( in full)?\W*$|\bno (further )?payment (is )?(required|due|needed)\b|^paid in full\b`)
	directDebitPattern     = regexp.MustCompile(`(?i)\bwill be (automatically |auto[- ]?|direct(ly)?[- ])*(debited|deducted)\b|\bwill be (automatically )?charged (automatically )?to your\b|\bwe('ll| will) (automatically |direct )*(debit|deduct|draw|charge your)\b|\b(method:?|payment:|paid by|terms:?) direct debit\b.{0,3}$|\bdirect debit (is )?(scheduled|date|in place)|\bdo not pay\b.*\bdebit|\bdebit\b.*\bdo not pay\b`)
	offerPattern           = regexp.MustCompile(`(?i)\b(if|once|can|set (it )?up|sign up|register|apply|arrange|choose|switch)\b`)
	bpayPattern            = regexp.MustCompile(`(?i)\bb ?pay\b|\bbiller code\b`)
	invoiceTitlePattern    = regexp.MustCompile(`(?i)\b(invoice|bill|(progress|payment) claim|(rates?|renewal|levy) notice|statement)\b`)
	ownTitlePattern        = regexp.MustCompile(`(?i)\btax invoice\b|^invoice( ?#? ?\S*\d\S*)?$`)
	otherTitlePattern      = regexp.MustCompile(`(?i)^(quote|quotation|estimate|purchase order|remittance advice|delivery (docket|note)|packing (slip|list)|price list|timesheet|((standard|general|trading) )?terms (and|&) conditions.*|terms of trade)\W*$`)
)

func containsPattern(phrases []*document.Phrase, pattern *regexp.Regexp) bool {
	return slices.ContainsFunc(phrases, func(phrase *document.Phrase) bool { return pattern.MatchString(phrase.Text) })
}

// findNotices reads the statements about payment. due is the printed amount due, or nil.
func findNotices(layout *document.Layout, due *amount, hasBankDetails bool) Notices {
	// A credit note that is applied to this invoice has an amount beside it, and the title of one does not.
	isCreditNote := slices.ContainsFunc(layout.Passages, func(phrase *document.Phrase) bool {
		return creditPattern.MatchString(phrase.Text) && !appliedCreditPattern.MatchString(phrase.Text) && !hasAmountInRow(layout, phrase)
	})
	isCredit := isCreditNote || due != nil && due.parsed.IsNegative && due.cents > 0
	// "Paid" is also the label of a row or a column, so it is a stamp only in large type.
	isStampedPaid := slices.ContainsFunc(layout.Passages, func(phrase *document.Phrase) bool {
		return paidPattern.MatchString(phrase.Text) && (len(phrase.Words) > 1 || phrase.Box.Height() > 1.4*layout.BodyHeight)
	})
	// An offer to set up a direct debit uses the same words as the notice of one.
	isDirectDebit := slices.ContainsFunc(layout.Passages, func(phrase *document.Phrase) bool {
		bounds := directDebitPattern.FindStringIndex(phrase.Text)
		return bounds != nil && !offerPattern.MatchString(phrase.Text[:bounds[0]])
	})
	return Notices{
		IsCredit:          isCredit,
		IsForeignCurrency: isForeignCurrency(layout, due),
		IsPaid:            !isCredit && !isDirectDebit && (isStampedPaid || due != nil && due.role == roleDue && due.cents == 0),
		IsDirectDebit:     isDirectDebit,
		IsBPAYOnly:        !hasBankDetails && containsPattern(layout.Passages, bpayPattern),
	}
}

func hasAmountInRow(layout *document.Layout, phrase *document.Phrase) bool {
	for cell := phrase; cell != nil; cell = layout.FindRight(cell.PageIndex, cell.Box) {
		if hasAmount(cell.Text) {
			return true
		}
	}
	return false
}

// isForeignCurrency prefers the currency beside the amount due to one mentioned elsewhere.
func isForeignCurrency(layout *document.Layout, due *amount) bool {
	if due != nil {
		if text := due.label.rawText + " " + due.phrase.Text; foreignCurrencyPattern.MatchString(text) || localCurrencyPattern.MatchString(text) {
			return !localCurrencyPattern.MatchString(text)
		}
	}
	return containsPattern(layout.Passages, foreignCurrencyPattern)
}

// looksLikeInvoice reports whether the document requests a payment. due is the printed amount due, or nil.
func looksLikeInvoice(layout *document.Layout, invoice Invoice, due *amount) bool {
	headings := slices.DeleteFunc(slices.Clone(layout.Phrases), func(phrase *document.Phrase) bool {
		return phrase.PageIndex > 0 || len(phrase.Words) > 6
	})
	topHeadings := slices.DeleteFunc(slices.Clone(headings), func(phrase *document.Phrase) bool {
		return phrase.Box.Top > layout.Pages[0].Height/4 || strings.HasSuffix(phrase.Text, ":")
	})
	if containsPattern(topHeadings, otherTitlePattern) && !containsPattern(topHeadings, ownTitlePattern) {
		return false
	}
	hasTotal := due != nil && due.weight >= 0.5
	signs := []bool{hasTotal, containsPattern(headings, invoiceTitlePattern), invoice.InvoiceNumber.IsFound(), invoice.BSB.IsFound(), invoice.DueDate.IsFound(), invoice.GST.IsFound()}
	signCount := len(slices.DeleteFunc(signs, func(isPresent bool) bool { return !isPresent }))
	return hasTotal && signCount >= 2 || signCount >= 3
}
