package fields

import (
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

// role is what an amount means on an invoice.
type role int

const (
	roleUnknown role = iota
	// roleExcluded is an amount that is never the answer, such as a late price or a credit limit.
	roleExcluded
	roleDue
	// roleAccountBalance covers other invoices too.
	roleAccountBalance
	roleTotal
	roleSubtotal
	roleGST
	// roleGSTOrTotal is a label such as "includes GST", which only the size of the amount resolves.
	roleGSTOrTotal
	roleDeduction
	rolePrevious
)

// amount is a printed sum of money with its meaning. weight is the strength of the label, from 0 to 1.
type amount struct {
	span
	parsed parse.Amount
	cents  int64
	role   role
	weight float64
	label  label
}

type roleRule struct {
	role role
	rule
}

const (
	taxWord = `(gst|tax|vat)`
	dueWord = `(due|payable|owing|owed|outstanding|to pay|to be paid|remaining|unpaid)`
)

// roleRules is ordered: the first match wins.
var roleRules = []roleRule{
	{roleExcluded, newRule(0, `\b(if|when) (you )?(paid|pay|paying|received) (after|late|(by|with|via|using) (credit |debit )?card)|\bafter (due date|\d)|\b(late|dishonour|surcharge|limit|interest|savings?|saved|points|estimated?|insured|tendered|change)\b`)},
	{roleExcluded, newRule(0, `\b(page total|carried forward|cf|to date|ytd|contract (sum|value|price|total|amount)|on completion|not yet due|due later|next (bill|invoice|payment|instalment)|(total|payment|amount|pay) (by|with) (credit )?card|total (qty|quantity|hours|weight|units|kg|cartons)|(held in|remaining in) trust|trust balance|per (day|week|month|annum|year|hour)|\d+ days( overdue)?)$|\b(quoted?|contract)( total| value| amount| sum| price)|\b(remaining|balance) (on |to )?(contract|complete|claim)`)},
	{roleSubtotal, newRule(0.4, `\b(excl|before|pre|without|net) `+taxWord+`\b|\b`+taxWord+` excl\b`)},
	{roleExcluded, newRule(0, `\b`+taxWord+` (free|exempt)\b|\b(taxable|subject to `+taxWord+`|no `+taxWord+`)\b`)},
	{rolePrevious, newRule(0, `\b(previous|previously|prior|opening|brought|forward|bf|fwd|last (bill|invoice|statement|account)|arrears)\b|^(amount |balance |total )?(overdue|past due)`)},
	{roleGSTOrTotal, newRule(0.9, `^(\w+ )?incl `+taxWord+`( 10)?( amount)? of$|\bincludes( \w+){0,2} `+taxWord+`\b|\b`+taxWord+`( \w+){0,2} includes\b|^incl( 10)? `+taxWord+`|^`+taxWord+` incl\b`)},
	{roleDue, newRule(1, `\b`+dueWord+`\b.* (incl|with|plus)( 10)? `+taxWord+`|\b`+dueWord+` `+taxWord+` incl`)},
	{roleTotal, newRule(0.8, `\b(total|amount|invoice|claim|price)\b.* (incl|with|after)( 10)? `+taxWord+`|\b(total|amount|price)\b.* `+taxWord+` incl\b`)},
	{roleTotal, newRule(0.5, `\bincl( 10)? `+taxWord+`|\b`+taxWord+` incl\b`)},
	{roleGST, newRule(1, `\btotal( \w+)? `+taxWord+`\b|\b`+taxWord+`( 10)? total\b`)},
	{roleGST, newRule(0.9, `^(plus |add |\d+ |\d+ \d+ |sales |australia |australian )?(`+taxWord+`|goods (and )?services tax)\b`)},
	{roleGST, newRule(0.6, `\b`+taxWord+`( 10| amount| component| charged| payable)?$`)},
	{roleAccountBalance, newRule(0.6, `\b(account|statement) (balance|total)\b|\b(balance|outstanding|owing) (on )?(your )?account\b|\ball (invoices|open)\b`)},
	{roleDue, newRule(0.9, `\bif (you )?(paid|pay) (by|on|before|in full)\b`)},
	{roleDeduction, newRule(0, `^less\b`)},
	{roleDue, newRule(1, `\b(amount|balance|total|payment|now|net|sum|invoice|deposit|instalment|claim)( \w+){0,2} `+dueWord+`\b|\b(outstanding|remaining|unpaid) (amount|balance|total)\b|\b(please (pay|remit)|pay this amount|you owe|left to pay)\b|^`+dueWord+`( now| today| this \w+)?$`)},
	{roleDeduction, newRule(0, `\b(paid|received|deposit|credits?|credited|applied|retention|discount|prepaid|prepayment|rebate|refund|withheld|payment made|thank you)\b|^payment( s)?$`)},
	{roleSubtotal, newRule(0.4, `\bsub ?total\b|^net( amount| total| value| charges)?$|^total net$`)},
	{roleDue, newRule(0.8, `^(new |closing |current |invoice |total |final )?balance$|\b(payment|remittance) amount$|^(due|pay|payable) (by|on|before|date)\b`)},
	{roleTotal, newRule(0.8, `\b(grand|invoice|bill|final|gross) total$|\btotal (amount|(for )?(this )?(invoice|bill|claim)( amount| value)?)$|\b(invoice|bill|claim|claimed) (amount|value)$|\bamount (claimed|this (invoice|claim|bill))$`)},
	{roleTotal, newRule(0.7, `^total( usd| nzd| gbp| eur| price| cost| charges?| sale| value| fees?| premium)?$|\b(comes? to|totalling|total (cost|price|fee|for .*)|in total|all up)$`)},
	{roleDue, newRule(0.6, `\b(pay|remit|transfer|owe|`+dueWord+`)( amount| sum)?$`)},
	{roleTotal, newRule(0.5, `\btotal\b|\b(new|current) charges$|^this (invoice|bill|claim)$`)},
	{roleTotal, newRule(0.35, `^amount( enclosed)?$|\bbalance\b`)},
}

var (
	// trailingRules match the words after an amount in a sentence: "$120.00 due 4 March".
	trailingRules = []roleRule{
		{roleDue, newRule(0.9, `^(usd |incl gst )?(now )?(due|payable|owing|outstanding|to pay|will be (direct )?(debited|charged|deducted))\b`)},
		{roleGST, newRule(0.8, `^(in )?gst( includes)?$`)},
	}
	parenthesisPattern = regexp.MustCompile(`\([^()]*\d[.,]\d\d[^()]*\)`)
	sentenceEndPattern = regexp.MustCompile(`^.*[a-z]{5}[.!?] `)
	itemHeadingPattern = regexp.MustCompile(`(?i)\b(description|qty|quantity|unit|price|rate|items?|product|hours|details|particulars)\b`)
	taxInvoiceRemover  = strings.NewReplacer("tax invoice", "invoice")
)

// findAmounts returns every amount in reading order, with its role.
func findAmounts(layout *document.Layout) []*amount {
	var amounts []*amount
	for _, passage := range layout.Passages {
		for _, parsed := range parse.FindAmounts(passage.Text) {
			found := &amount{span: newSpan(passage, parsed.Range), parsed: parsed, cents: parsed.Cents}
			found.assignRole(layout)
			amounts = append(amounts, found)
		}
	}
	for _, current := range amounts {
		if current.role != roleGSTOrTotal {
			continue
		}
		current.role, current.weight = roleTotal, 0.75
		if slices.ContainsFunc(amounts, func(other *amount) bool { return other.cents*2 >= current.cents*21 && other.isPayable() }) {
			current.role, current.weight = roleGST, 0.9
		}
	}
	return amounts
}

func (a *amount) isPayable() bool {
	return a.role == roleDue || a.role == roleTotal || a.role == roleAccountBalance || a.role == roleGSTOrTotal
}

func (a *amount) assignRole(layout *document.Layout) {
	if a.applyRules(trailingRules, label{text: normaliseLabel(a.getTextAfter())}) && a.role == roleGST {
		return
	}
	for _, candidate := range findLabels(layout, a.span) {
		if candidate.placement == placedAbove && hasAmount(candidate.phrase.Text) {
			continue
		}
		candidate.text = cleanAmountLabel(candidate)
		if a.applyRules(roleRules, candidate) {
			break
		}
	}
	switch {
	case a.role != roleUnknown && a.label.placement == placedAbove && isItemCell(layout, a):
		a.role, a.weight = roleUnknown, 0
	case a.role == roleUnknown || a.label.placement == placedLeft:
		a.assignRoleInTotalsRow(layout)
	}
}

func (a *amount) applyRules(rules []roleRule, candidate label) bool {
	for _, current := range rules {
		if current.pattern.MatchString(candidate.text) {
			a.role, a.weight, a.label = current.role, current.weight, candidate
			return true
		}
	}
	return false
}

// cleanAmountLabel removes from a label the words that belong to another amount or another sentence.
func cleanAmountLabel(source label) string {
	text := parenthesisPattern.ReplaceAllString(source.rawText, "")
	if earlier := parse.FindAmounts(text); len(earlier) > 0 {
		last := earlier[len(earlier)-1]
		if source.placement == placedInline {
			text = text[last.End:]
		} else {
			text = text[:last.Start] + text[last.End:]
		}
	}
	return taxInvoiceRemover.Replace(normaliseLabel(sentenceEndPattern.ReplaceAllString(text, "")))
}

func hasAmount(text string) bool { return len(parse.FindAmounts(text)) > 0 }

// isAmountCell reports whether phrase holds figures and no words.
func isAmountCell(phrase *document.Phrase) bool {
	return phrase != nil && hasDigit(phrase.Text) && len(phrase.Words) <= 3 && len(normaliseLabel(phrase.Text)) <= len(phrase.Text) &&
		strings.Trim(phrase.Text, "0123456789$.,-()% AUDCR") == ""
}

// isItemCell reports whether an amount under a heading is the first line item, not a summary.
func isItemCell(layout *document.Layout, value *amount) bool {
	heading := value.label.phrase
	for left := layout.FindLeft(heading.PageIndex, heading.Box); left != nil; left = layout.FindLeft(left.PageIndex, left.Box) {
		if itemHeadingPattern.MatchString(left.Text) && len(left.Words) <= 3 && !strings.Contains(strings.ToLower(left.Text), "total") {
			return value.role != roleDue
		}
	}
	below := layout.FindBelow(heading.PageIndex, value.box, 1.5*value.getLineHeight())
	return isAmountCell(below) && hasAmount(below.Text) && isAmountCell(layout.FindLeft(heading.PageIndex, below.Box))
}

// assignRoleInTotalsRow handles a row such as "Total  100.00  10.00  110.00", where each column has its own meaning.
func (a *amount) assignRoleInTotalsRow(layout *document.Layout) {
	pageIndex := a.phrase.PageIndex
	rowLabel, isLastColumn := layout.FindLeft(pageIndex, a.phrase.Box), !isAmountCell(layout.FindRight(pageIndex, a.phrase.Box))
	if !isAmountCell(a.phrase) || isLastColumn && !isAmountCell(rowLabel) {
		return
	}
	for rowLabel != nil && (isAmountCell(rowLabel) || fillerPattern.MatchString(rowLabel.Text)) {
		rowLabel = layout.FindLeft(pageIndex, rowLabel.Box)
	}
	if rowLabel == nil || !a.applyRules(roleRules, newLabel(placedLeft, rowLabel.Text, rowLabel)) {
		return
	}
	heading := layout.FindAbove(pageIndex, a.box, 10*a.getLineHeight())
	for heading != nil && (isAmountCell(heading) || fillerPattern.MatchString(heading.Text)) {
		heading = layout.FindAbove(pageIndex, heading.Box, 10*a.getLineHeight())
	}
	column := &amount{}
	if heading != nil {
		column.applyRules(roleRules, newLabel(placedAbove, heading.Text, heading))
	}
	switch {
	case column.role == roleGST && (a.isPayable() || a.role == roleSubtotal):
		a.role, a.weight = roleGST, a.weight+0.15
	case column.role == roleSubtotal && a.isPayable():
		a.role, a.weight = roleSubtotal, column.weight
	case !isLastColumn:
		a.role, a.weight = roleUnknown, 0
	}
}
