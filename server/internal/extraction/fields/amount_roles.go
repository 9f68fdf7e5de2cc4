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

var (
	parenthesisPattern  = regexp.MustCompile(`\([^()]*\d[.,]\d\d[^()]*\)`)
	gstQualifierPattern = regexp.MustCompile(`(?i)\([^()]*\b(gst|tax)\b[^()]*$|\binc\w*\.? (gst|tax) of $`)
	gstOfPattern        = regexp.MustCompile(`(?i)\bof\W*$`)
	sentenceRestPattern = regexp.MustCompile(`[.!?,;]( .*)?$| = .*`)
	sentenceEndPattern  = regexp.MustCompile(`^.*(([a-z]{5}|/20\d\d)[.!?] |[.!?] (?:The|Thanks?|We|Our|You|Your|Please|This|That|It) )`)
	asidePattern        = regexp.MustCompile(`(?i)\bto avoid\b[^()]*|\b(see|details) (over|above|below)\b`)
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
