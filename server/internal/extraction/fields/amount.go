package fields

import (
	"regexp"
	"slices"

	"billwren/internal/extraction/document"
)

const (
	minAmountOCRConfidence = 0.6
	// minTrustedWeight is the weight of the label "Total".
	minTrustedWeight = 0.7
	// maxLabelledAmountCount bounds the arithmetic on a long statement. The last amounts are kept.
	maxLabelledAmountCount = 80
)

var (
	pricesExcludeGSTPattern = regexp.MustCompile(`(?i)\b(prices|amounts|rates|fees) (are )?(ex|excl\w*)\.? (of )?gst\b`)
	balanceLabelPattern     = regexp.MustCompile(`(?i)^(balance|(amount|balance|total) (now )?(due|owing|outstanding|payable|to pay))\W*(aud\W*)?$`)
)

// payable is an amount that may be what is due, with what the other amounts say about it.
type payable struct {
	*amount
	// isSuperseded is true when a later amount follows from this one, and isDerived when this one follows from an earlier one.
	isSuperseded, isDerived bool
	isSum                   bool
	// isComponent is true for the total of a section or an attachment, on an invoice whose total with GST is another amount.
	isComponent bool
	// isInDescription is true for an amount that only a sentence ahead of the totals mentions.
	isInDescription bool
	labelledCount   int
}

func (p *payable) computeScore() float64 {
	return max(p.weight, weighIf(p.isDerived, 0.45)) + weighIf(p.isDerived, 0.15) + weighIf(p.isSum, 0.12) + weighIf(p.isHeadline, 0.2) +
		0.06*float64(min(p.labelledCount, 3)) - weighIf(p.isSuperseded, 0.5) - weighIf(p.isInDescription || p.isComponent, 0.3) -
		weighIf(p.parsed.IsIrregular, 0.05)
}

// findAmountDue also returns the printed amount that it chose, or nil.
func findAmountDue(layout *document.Layout, amounts ledger) (Field[int64], *amount) {
	candidates := listPayables(amounts)
	// Among equals the later amount wins, since totals accumulate down the page.
	slices.Reverse(candidates)
	best := selectBest(candidates, (*payable).computeScore)
	if best == nil {
		return guessAmountDue(amounts)
	}
	field := newField(best.cents, best.span, min(rateChoice(best, candidates, amounts), rateAmountCharacters(best, candidates, amounts)))
	if best.role != roleDue && !best.isExact() && containsPattern(layout.Phrases, balanceLabelPattern) {
		// The invoice has a balance, and OCR lost its figure.
		field.Confidence = min(field.Confidence, confidenceDoubtful)
	}
	if len(amounts.selectRoles(roleGST)) == 0 && containsPattern(layout.Passages, pricesExcludeGSTPattern) {
		field.Confidence = min(field.Confidence, confidenceDoubtful)
	}
	if gst := amounts.findGSTBelow(best.amount); best.role == roleSubtotal && gst != nil {
		// OCR lost the total, or the invoice prints none.
		field.Value, field.Confidence = best.cents+gst.cents, confidenceLow
	}
	if best.parsed.IsNegative {
		field.Value, field.Confidence = 0, confidenceLow
	}
	return field, best.amount
}

func listPayables(amounts ledger) []*payable {
	labelled, supersededValues, derivedValues := linkTotals(amounts)
	includesGST := map[int64]bool{}
	lastGSTTotalIndex, hasGSTTotal := -1, false
	for index, current := range labelled {
		if includesGST[current.cents] = amounts.isSumWithGST(current.cents); includesGST[current.cents] {
			lastGSTTotalIndex, hasGSTTotal = index, hasGSTTotal || current.role != roleSubtotal
		}
	}
	candidates := make([]*payable, len(labelled))
	for index, current := range labelled {
		isDerived := derivedValues[current.cents]
		candidates[index] = &payable{
			amount:          current,
			isSuperseded:    supersededValues[current.cents] || current.role == roleSubtotal && amounts.hasSumWithGST(current.cents),
			isDerived:       isDerived,
			isComponent:     current.role == roleTotal && !isDerived && !includesGST[current.cents] && hasGSTTotal,
			isSum:           includesGST[current.cents] || amounts.isColumnSum(current),
			labelledCount:   labelled.countValue(current.cents),
			isInDescription: current.isInSentence() && amounts.countValue(current.cents) == 1 && !isDerived && index < lastGSTTotalIndex,
		}
	}
	return candidates
}

// linkTotals returns the amounts that may be due, and the values that arithmetic replaces and produces.
func linkTotals(amounts ledger) (labelled ledger, supersededValues, derivedValues map[int64]bool) {
	labelled = amounts.selectLast(roleDue, roleTotal, roleAccountBalance, roleSubtotal)
	supersededValues, derivedValues = map[int64]bool{}, map[int64]bool{}
	addLink := func(source, result *amount) {
		supersededValues[source.cents], derivedValues[result.cents] = true, true
		if !slices.Contains(labelled, result) {
			labelled = append(labelled, result)
		}
	}
	for _, current := range slices.Clone(labelled) {
		if successor := amounts.findSuccessor(current); successor != nil && (successor.isPayable() || current.role != roleDue) {
			addLink(current, successor)
		}
	}
	for index, total := range labelled {
		if total.role != roleTotal || total.weight < minTrustedWeight && !amounts.isSumWithGST(total.cents) {
			continue
		}
		for _, balance := range labelled[index:].selectRoles(roleDue) {
			if amounts.isPrintedPayment(total.cents-balance.cents, total, balance) {
				addLink(total, balance)
			}
		}
	}
	for _, total := range slices.Clone(labelled) {
		if revised := amounts.findRevision(total); revised != nil && !supersededValues[total.cents] && !supersededValues[revised.cents] {
			addLink(total, revised)
		}
	}
	return labelled, supersededValues, derivedValues
}

// guessAmountDue handles a document with no known label: it takes the amount that fits the GST, or the largest.
func guessAmountDue(amounts ledger) (Field[int64], *amount) {
	candidates := amounts.selectRoles(roleUnknown)
	if sums := slices.DeleteFunc(slices.Clone(candidates), func(current *amount) bool { return !amounts.isElevenTimesGST(current.cents) }); len(sums) > 0 {
		candidates = sums
	}
	largest := selectBest(candidates, func(current *amount) float64 { return float64(current.cents) })
	if largest == nil {
		return Field[int64]{}, nil
	}
	return newField(largest.cents, largest.span, confidenceLow/2), largest
}
