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
	// isComponent is true for the total of a section or an attachment, which a larger total with GST includes.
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
	if best.parsed.IsNegative {
		field.Value, field.Confidence = 0, confidenceLow
	}
	return field, best.amount
}

func listPayables(amounts ledger) []*payable {
	labelled := amounts.selectRoles(roleDue, roleTotal, roleAccountBalance, roleSubtotal)
	labelled = labelled[max(0, len(labelled)-maxLabelledAmountCount):]
	supersededValues, derivedValues := map[int64]bool{}, map[int64]bool{}
	for _, current := range slices.Clone(labelled) {
		successor := amounts.findSuccessor(current)
		if successor == nil || !successor.isPayable() && current.role == roleDue {
			continue
		}
		supersededValues[current.cents], derivedValues[successor.cents] = true, true
		if !slices.Contains(labelled, successor) {
			labelled = append(labelled, successor)
		}
	}
	for _, total := range labelled {
		for _, balance := range labelled.selectRoles(roleDue) {
			if total.role == roleTotal && (total.weight >= minTrustedWeight || amounts.isSumWithGST(total.cents)) && amounts.isPrintedPayment(total.cents-balance.cents, total, balance) {
				supersededValues[total.cents], derivedValues[balance.cents] = true, true
			}
		}
	}
	for _, total := range slices.Clone(labelled) {
		if revised := amounts.findRevision(total); revised != nil && !supersededValues[total.cents] && !supersededValues[revised.cents] {
			supersededValues[total.cents], derivedValues[revised.cents] = true, true
			if !slices.Contains(labelled, revised) {
				labelled = append(labelled, revised)
			}
		}
	}
	candidates := make([]*payable, len(labelled))
	for index, current := range labelled {
		candidates[index] = &payable{
			amount:       current,
			isSuperseded: supersededValues[current.cents] || current.role == roleSubtotal && amounts.hasSumWithGST(current.cents),
			isDerived:    derivedValues[current.cents],
			isComponent: current.role == roleTotal && !derivedValues[current.cents] && !amounts.isSumWithGST(current.cents) &&
				slices.ContainsFunc(labelled, func(total *amount) bool { return total.cents > current.cents && amounts.isSumWithGST(total.cents) }),
			isSum:         amounts.isSumWithGST(current.cents) || amounts.isColumnSum(current),
			labelledCount: labelled.countValue(current.cents),
			isInDescription: current.isInSentence() && amounts.countValue(current.cents) == 1 && !derivedValues[current.cents] &&
				slices.ContainsFunc(labelled[index+1:], func(total *amount) bool { return amounts.isSumWithGST(total.cents) }),
		}
	}
	return candidates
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
