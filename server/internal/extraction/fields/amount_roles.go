package fields

import (
	"cmp"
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
	parsed     parse.Amount
	cents      int64
	role       role
	weight     float64
	label      label
	isHeadline bool
}

type roleRule struct {
	role role
	rule
}

const (
	// accountBalanceWeight is below that of a plain "Total".
	accountBalanceWeight = 0.6

	taxWord = `(gst|tax|vat)`
	dueWord = `(due|payable|owing|owed|outstanding|to pay|to remit|to be (paid|remitted)|required|requested|remaining|unpaid)`
)

// roleRules is ordered: the first match wins.
var roleRules = []roleRule{
	{roleDeduction, newRule(0, `^(less|minus|deduct)\b`)},
	{roleDue, newRule(0.9, `\b(total|amount|balance)( \w+)? `+dueWord+` incl (\w+ )?(late|interest|overdue|previous|arrears)`)},
	{roleDue, newRule(0.45, `^(total|balance) (with|incl) (interest|late)\b`)},
	// This is the later stage of a deposit request, or the balance of a final invoice.
	{roleDue, newRule(0.45, `\b(total|amount|balance|`+dueWord+`)\b.* (on|upon|after|at) (completion|installation|handover|delivery)$`)},
	{roleExcluded, newRule(0, `\b(if|when) (you )?(paid|pay|paying|received) (after|late|(by|with|via|using) (credit |debit )?card)|\bafter (due date|\d)|\b(late|dishonour|surcharge|limit|interest|savings?|saved|points|estimated?|insured)\b|^(amount )?tendered|^change\b|\b(handling|admin\w*|cancellation|processing|reconnection) (fee|charge)$|\w (over|under|above|below|exceeding|up to)$`)},
	{roleExcluded, newRule(0, `\b(page total|carried forward|cf|to date|ytd|contract (sum|value|price|total|amount)|not yet due|due later|next (bill|invoice|payment|instalment)|(total|payment|amount|pay) (by|with) (credit )?card|total (qty|quantity|hours|weight|units|kg|cartons|boxes|litres)|(held in|remaining in) trust|trust balance|per (day|week|month|annum|year|hour)|\d+ days( overdue)?)$|\b(quoted?|contract)( total| value| amount| sum| price)|\b(remaining|balance) (on |to )?(contract|complete|claim)`)},
	{roleExcluded, newRule(0, `\b(contract|loan|lease|finance|prepaid) balance\b|\b(total|amount|due|payable|be paid) (by|with|via|using) ((credit |debit )?card|amex|visa|mastercard|paypal)$|\b(month|year) to date\b|\brrp$`)},
	{roleSubtotal, newRule(0.4, `\b(excl|before|pre|without|net) `+taxWord+`\b|\b`+taxWord+` excl\b`)},
	{roleTotal, newRule(0.5, `^total `+taxWord+` (free|exempt)$`)},
	{roleExcluded, newRule(0, `\b`+taxWord+` (free|exempt)\b|^((total|non) )?taxable|\b(subject to `+taxWord+`|no `+taxWord+`)\b`)},
	{rolePrevious, newRule(0, `\b(previous|previously|prior|opening|brought|(balance|amount|b|carried) forward|bf|fwd|last (bill|invoice|statement|account|month|quarter)|arrears)\b|^(amount |balance |total )?(overdue|past due)`)},
	{roleGSTOrTotal, newRule(0.9, `\bincludes( \w+){0,2} `+taxWord+`\b|\b`+taxWord+`( \w+){0,2} includes\b|^incl( 10)? `+taxWord+`|^`+taxWord+` incl\b`)},
	{roleDue, newRule(1, `\b`+dueWord+`\b.* (incl|with|plus)( 10)? `+taxWord+`|\b`+dueWord+` `+taxWord+` incl`)},
	{roleTotal, newRule(0.8, `\b(total|amount|invoice|claim|price|value)\b.* (incl|with|after|plus|and)( 10)? `+taxWord+`|\b(total|amount|price)\b.* `+taxWord+` incl\b`)},
	{roleTotal, newRule(0.5, `\bincl( 10)? `+taxWord+`|\b`+taxWord+` incl\b`)},
	{roleGST, newRule(1, `\btotal( \w+)? `+taxWord+`\b|\b`+taxWord+`( 10)? total\b`)},
	{roleUnknown, newRule(0, `^`+taxWord+` (summary|analysis|breakdown|code|rate)$`)},
	{roleTotal, newRule(0.7, `\b(charges|total|bill|invoice) comes? to$|\bjob total$`)},
	{roleGST, newRule(0.9, `^(plus |add |\d+ |\d+ \d+ |sales |australia |australian )?(`+taxWord+`|goods (and )?services tax)\b`)},
	{roleGST, newRule(0.6, `\b`+taxWord+`( 10| amount| component| content| portion| charged| payable| comes to)?$`)},
	{roleAccountBalance, newRule(accountBalanceWeight, `^current account$|\b(account|statement|ledger) (balance|total|(now )?stands)\b|\b(balance|outstanding|owing) (on )?(your )?account\b|\ball (invoices|accounts|open)\b`)},
	{roleDue, newRule(0.9, `\bif (you )?(paid|pay) (by|on|before|in full)\b|^with .*\bdiscount$|^how much$`)},
	{roleDue, newRule(1, `\b(amount|balance|total|payment|now|net|sum|invoice|deposit|instalment|claim)( \w+){0,2} `+dueWord+`\b|\b(outstanding|remaining|unpaid) (amount|balance|total|fee|sum)\b|\b((please|kindly) (pay|remit)|pay (this|last)( amount)?|you owe|your share|funds required|(left|still|need) to pay|(amount|total) to (pay|transfer|forward|send|settle|be (debited|charged|transferred))|due now)\b|^`+dueWord+`( now| today| to (us|me)| by you| from you|( for| on)? this \w+)?$`)},
	{roleDue, newRule(0.35, `\b(2nd|3rd|4th|second|third|fourth) install?ment$`)},
	{roleDue, newRule(0.6, `\b(instalment|installment|minimum payment)( \d| amount)?$`)},
	{roleDue, newRule(0.8, `\bto be paid\b|\b(deposit|transfer|remit|send) this\b|^now claimed$|\b(balance|amount|total|leaving) for (payment|settlement)$`)},
	{roleDeduction, newRule(0, `\b(paid|received|(cash|eftpos) tendered|deposit|credits?|credited|applied|retention|discount|prepaid|prepayment|overpayment|rebate|refund|withheld|payments|part payment|payment made|thank you)\b|^payment( s| on .*| \d.*)?$`)},
	{roleSubtotal, newRule(0.4, `\bsub ?total\b|`+netLabelPattern.String())},
	{roleDue, newRule(0.8, `^(new |closing |current |invoice |total |final )?balance$|\b(payment|remittance|settlement) amount$|^(due|pay|payable) (by|on|before|date)\b`)},
	{roleTotal, newRule(0.8, `\b(grand|invoice|bill|final|gross|usd|nzd|gbp|eur) total$|\btotal (amount|(for )?(this )?(invoice|bill|claim)( amount| value)?)$|\b(invoice|bill|claim|claimed|final) (amount|value)$|\bamount (claimed|this (invoice|claim|bill))$`)},
	{roleTotal, newRule(0.7, `^gross( amount| value)?$|^(this|current) (invoice|bill|claim|delivery|order|document)$|^your price$|^total( usd| nzd| gbp| eur| price| cost| charges?| sale| value| fees?| premium)?$|\b(comes? to|totalling|total (cost|price|fee|for .*)|in total|all up)$`)},
	{roleDue, newRule(0.6, `\b(pay|remit|owe|(please|kindly|can|to) transfer|`+dueWord+`)( amount| sum)?$|^balance( \w+){0,5}$`)},
	{roleTotal, newRule(0.5, `\btotal\b|\b(new|current) charges$`)},
	{roleTotal, newRule(0.35, `^amount( enclosed)?$|\bbalance\b`)},
}

var (
	// trailingRules match the words after an amount in a sentence: "$120.00 due 4 March".
	trailingRules = []roleRule{
		{roleDue, newRule(0.9, `^(usd |incl gst )?(now )?(still )?(due|payable|owing|outstanding|remain\w*|left|to pay|to be paid|will be (direct )?(debited|charged|deducted))\b`)},
		{roleGST, newRule(0.8, `^(in |it |which )?gst( includes| component| added)?$`)},
		{roleTotal, newRule(0.6, `^(all up|altogether|in (all|total))$`)},
		{roleExcluded, newRule(0, `^if (you )?(paid|pay) (after|late)\b`)},
		{roleExcluded, newRule(0, `^(\w+ )?(late|dishonour|admin\w*|reminder|processing|handling|cancellation|reconnection)( \w+)? (fee|charge)\b`)},
		{roleDeduction, newRule(0, `^(deposit|credit|discount|(already |was |has been )?(paid|received))\b`)},
	}
	parenthesisPattern  = regexp.MustCompile(`\([^()]*\d[.,]\d\d[^()]*\)`)
	gstQualifierPattern = regexp.MustCompile(`(?i)\([^()]*\b(gst|tax)\b[^()]*$|\binc\w*\.? (gst|tax) of $`)
	gstOfPattern        = regexp.MustCompile(`(?i)\bof\W*$`)
	sentenceRestPattern = regexp.MustCompile(`[.!?,;]( .*)?$| = .*`)
	sentenceEndPattern  = regexp.MustCompile(`^.*([a-z]{5}[.!?] |[.!?] (?:The|Thanks?|We|Our|You|Your|Please|This|That|It) )`)
	asidePattern        = regexp.MustCompile(`(?i)\bto avoid\b[^()]*|\bsee (over|above|below)\b`)
	taxInvoiceRemover   = strings.NewReplacer("tax invoice", "invoice")
)

// findAmounts returns every amount in reading order, with its role.
func findAmounts(layout *document.Layout) []*amount {
	var amounts []*amount
	for _, passage := range layout.Passages {
		for _, parsed := range parse.FindAmounts(passage.Text) {
			found := &amount{span: newSpan(passage, parsed.Range), parsed: parsed, cents: parsed.Cents}
			// In running text, as in "the balance ($110.00) is due", parentheses are not a minus sign.
			if passage.Text[parsed.Start] == '(' && parsed.Start > 0 && passage.Text[parsed.End-1] == ')' {
				found.parsed.IsNegative = false
			}
			found.assignRole(layout)
			amounts = append(amounts, found)
		}
	}
	if len(ledger(amounts).selectRoles(roleDue, roleTotal)) == 0 {
		amounts = append(amounts, findUnpunctuatedTotals(layout)...)
		slices.SortStableFunc(amounts, func(first, second *amount) int {
			return cmp.Or(first.phrase.PageIndex-second.phrase.PageIndex, cmp.Compare(first.phrase.Box.Top, second.phrase.Box.Top))
		})
	}
	for _, current := range amounts {
		if current.role == roleUnknown {
			current.assignRoleToColumnSum(layout, amounts)
		}
		if current.role != roleGSTOrTotal {
			continue
		}
		current.role, current.weight = roleTotal, 0.75
		if gstOfPattern.MatchString(current.label.rawText) || slices.ContainsFunc(amounts, func(other *amount) bool {
			return other.cents*2 >= current.cents*21 && (other.isPayable() || isGSTOf(current.cents, other.cents) || strings.HasPrefix(current.label.text, "gst"))
		}) {
			current.role, current.weight = roleGST, 0.9
		}
	}
	ledger(amounts).assignRoleToSums()
	ledger(amounts).assignRolesByProportion()
	ledger(amounts).assignRoleToHeadline(layout)
	return amounts
}

func (a *amount) isPayable() bool {
	return a.role == roleDue || a.role == roleTotal || a.role == roleAccountBalance || a.role == roleGSTOrTotal
}

func (a *amount) assignRole(layout *document.Layout) {
	after := sentenceRestPattern.ReplaceAllString(a.getTextAfter(), "")
	if a.applyRules(trailingRules, label{text: normaliseLabel(after)}) && a.role != roleDue && !strings.HasPrefix(after, " +") {
		return
	}
	isLabelled := false
	for _, candidate := range findLabels(layout, a.span) {
		if isLabelled && candidate.phrase != a.label.phrase {
			break
		}
		if candidate.placement == placedAbove && hasAmount(candidate.phrase.Text) {
			continue
		}
		candidate.text = cleanAmountLabel(candidate)
		// The last line of a heading alone may be a stronger label than both of its lines.
		if classified := (&amount{}); classified.applyRules(roleRules, candidate) && (!isLabelled || classified.role == a.role && classified.weight > a.weight) {
			a.role, a.weight, a.label, isLabelled = classified.role, classified.weight, classified.label, true
		}
	}
	switch {
	case a.role != roleUnknown && a.label.placement == placedAbove && (isItemCell(layout, a) || isInInvoiceList(layout, a.label.phrase)):
		a.role, a.weight = roleUnknown, 0
	case a.isPayable() && a.label.placement == placedAbove && isAgeingHeading(layout, a.label.phrase):
		a.role, a.weight = roleAccountBalance, accountBalanceWeight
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
	text := parenthesisPattern.ReplaceAllString(strings.ReplaceAll(source.rawText, " + ", " plus "), "")
	text = asidePattern.ReplaceAllString(text, "")
	// In "Total (including GST of $10.00)" and "Total including GST of $10.00", only the last words name the GST.
	if qualifier := gstQualifierPattern.FindString(text); qualifier != "" && source.placement == placedInline {
		text = qualifier
	}
	if strings.HasSuffix(strings.TrimSpace(text), "GST =") && hasAmount(text) {
		return "total incl gst"
	}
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
