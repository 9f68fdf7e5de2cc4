package fields

import (
	"regexp"
	"slices"

	"billwren/internal/extraction/document"
)

var (
	creditPattern          = regexp.MustCompile(`(?i)^(tax )?(credit|adjustment) (note|memo)\b|\baccount is in credit\b`)
	foreignCurrencyPattern = regexp.MustCompile(`\b(USD|NZD|EUR|GBP|SGD|CAD|JPY|CNY|HKD)\b|\b(US|NZ)\$|[£€¥] ?\d|(?i:\b(US|New Zealand) dollars\b)`)
	localCurrencyPattern   = regexp.MustCompile(`\bAUD\b|\bAU?\$`)
	paidPattern            = regexp.MustCompile(`(?i)^\W*(status:? )?paid( in full| with thanks)?\W*$|\b(invoice|account|bill) (has been|was|is) paid( in full)?\W*$|\bno (further )?payment (is )?(required|due|needed)\b|^paid in full\b`)
	directDebitPattern     = regexp.MustCompile(`(?i)\bwill be (automatically |auto[- ]?|direct(ly)?[- ])*(debited|deducted)\b|\bwill be (automatically )?charged (automatically )?to your\b|\bwe('ll| will) (automatically |direct )*(debit|deduct|charge your)\b|\b(method|paid by|payment by|pay by):? direct debit\b.{0,3}$|\bdirect debit (is )?(scheduled|date|in place)|\bdo not pay\b.*\bdebit|\bdebit\b.*\bdo not pay\b`)
	bpayPattern            = regexp.MustCompile(`(?i)\bb ?pay\b|\bbiller code\b`)
	invoiceTitlePattern    = regexp.MustCompile(`(?i)\b(invoice|bill|(progress|payment) claim|(rates?|renewal|levy) notice|statement)\b`)
	otherTitlePattern      = regexp.MustCompile(`(?i)^(quote|quotation|estimate|purchase order|remittance advice|delivery (docket|note)|packing (slip|list)|price list|timesheet|((standard|general|trading) )?terms (and|&) conditions.*|terms of trade)\W*$`)
)

func containsPattern(phrases []*document.Phrase, pattern *regexp.Regexp) bool {
	return slices.ContainsFunc(phrases, func(phrase *document.Phrase) bool { return pattern.MatchString(phrase.Text) })
}

// findNotices reads the statements about payment. due is the printed amount due, or nil.
func findNotices(layout *document.Layout, due *amount, hasBankDetails bool) Notices {
	isCredit := containsPattern(layout.Passages, creditPattern) || due != nil && due.parsed.IsNegative && due.cents > 0
	// "Paid" is also the label of a row or a column, so it is a stamp only in large type.
	isStampedPaid := slices.ContainsFunc(layout.Passages, func(phrase *document.Phrase) bool {
		return paidPattern.MatchString(phrase.Text) && (len(phrase.Words) > 1 || phrase.Box.Height() > 1.4*layout.BodyHeight)
	})
	isDirectDebit := containsPattern(layout.Passages, directDebitPattern)
	return Notices{
		IsCredit:          isCredit,
		IsForeignCurrency: isForeignCurrency(layout, due),
		IsPaid:            !isCredit && !isDirectDebit && (isStampedPaid || due != nil && due.role == roleDue && due.cents == 0),
		IsDirectDebit:     isDirectDebit,
		IsBPAYOnly:        !hasBankDetails && containsPattern(layout.Passages, bpayPattern),
	}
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
		return phrase.Box.Top > layout.Pages[0].Height/4 || phrase.Box.Height() < 1.15*layout.BodyHeight
	})
	if containsPattern(topHeadings, otherTitlePattern) && !containsPattern(topHeadings, invoiceTitlePattern) {
		return false
	}
	hasTotal := due != nil && due.role != roleUnknown
	signs := []bool{hasTotal, containsPattern(headings, invoiceTitlePattern), invoice.InvoiceNumber.IsFound(), invoice.BSB.IsFound(), invoice.DueDate.IsFound(), invoice.GST.IsFound()}
	signCount := len(slices.DeleteFunc(signs, func(isPresent bool) bool { return !isPresent }))
	return hasTotal && signCount >= 2 || signCount >= 3
}
