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
	gstExclusionPattern     = regexp.MustCompile(`(?i)^ ?\(?(\+|plus|ex|excl|excluding)\.? ?gst\)?\.?$`)
	paymentLabelPattern     = regexp.MustCompile(`\b(deposit|paid|received)\b`)
	pricesExcludeGSTPattern = regexp.MustCompile(`(?i)\b(prices|amounts|rates|fees) (are )?(ex|excl\w*)\.? (of )?gst\b`)
	conditionalFeePattern   = regexp.MustCompile(`(?i)\b(appl(y|ies)|incurs?|attracts?|per|each|minimum|(will|may) be charged)\b`)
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

// rateChoice returns the confidence that best is the right one of the printed amounts.
func rateChoice(best *payable, candidates []*payable, amounts ledger) float64 {
	if best.weight < minTrustedWeight || best.isSuperseded {
		return confidenceLow
	}
	for _, other := range candidates {
		if other.cents != best.cents && !other.isSuperseded && isRivalAmount(other, best, amounts) {
			return confidenceDoubtful
		}
	}
	if best.role != roleDue && hasUnappliedAdjustment(best, amounts) || failsToAddUp(best, amounts) || hasLargerPrintedRival(best, amounts) {
		return confidenceDoubtful
	}
	if isUncorroborated(best, amounts) {
		return confidenceDoubtful
	}
	if excludesGST(best, amounts) || hasIgnoredPayment(best, amounts) || hasLaterAdjustment(best, amounts) {
		return confidenceDoubtful
	}
	return confidenceCertain
}

// isUncorroborated reports whether only its label speaks for due, while a larger amount is printed.
func isUncorroborated(due *payable, amounts ledger) bool {
	if due.isSum || due.isDerived || amounts.isElevenTimesGST(due.cents) || amounts.countValue(due.cents) > 1 {
		return false
	}
	larger := slices.DeleteFunc(slices.Clone(amounts), func(other *amount) bool { return other.role == roleExcluded || other.cents <= due.cents })
	return len(larger) > 0 && !slices.ContainsFunc(larger[:min(len(larger), maxLabelledAmountCount)], func(other *amount) bool {
		return other.isPayable() && amounts.explainsDifference(other.cents, due.cents)
	})
}

// excludesGST reports whether GST is still to be added to total.
func excludesGST(total *payable, amounts ledger) bool {
	return gstExclusionPattern.MatchString(total.getTextAfter()) || !total.isSum && !total.isDerived &&
		slices.ContainsFunc(amounts.selectRoles(roleGST), func(gst *amount) bool {
			return isGSTOf(gst.cents, total.cents+gst.cents) && !isGSTOf(gst.cents, total.cents)
		})
}

// hasIgnoredPayment reports whether a part payment is printed with no amount that it was taken from.
func hasIgnoredPayment(due *payable, amounts ledger) bool {
	if due.isDerived && !amounts.isSumWithGST(due.cents) || len(amounts.selectRoles(rolePrevious)) > 0 {
		return false
	}
	isPrinted := map[int64]bool{}
	for _, current := range amounts {
		isPrinted[current.cents] = true
	}
	return slices.ContainsFunc(amounts.selectRoles(roleDeduction), func(payment *amount) bool {
		isPartPayment := payment.cents > 0 && payment.cents < due.cents && paymentLabelPattern.MatchString(payment.label.text)
		isSubtracted := payment.parsed.IsNegative && amounts.isColumnSum(due.amount)
		return isPartPayment && !isSubtracted && !slices.ContainsFunc(amounts, func(remainder *amount) bool {
			originalCents := remainder.cents + payment.cents
			return remainder.cents > 0 && originalCents != due.cents && isPrinted[originalCents]
		})
	})
}

// hasLaterAdjustment reports whether an unexplained amount follows the last printing of due. Whatever its
// label, it may be an adjustment or the balance after one.
func hasLaterAdjustment(due *payable, amounts ledger) bool {
	lastIndex := 0
	for index, current := range amounts {
		if current.cents == due.cents && current.role != roleDeduction {
			lastIndex = index
		}
	}
	return slices.ContainsFunc(amounts[lastIndex+1:], func(current *amount) bool {
		isNew := current.cents > 0 && amounts[:lastIndex+1].countValue(current.cents) == 0
		hasOpenRole := current.role == roleUnknown || current.role == roleDeduction || current.role == roleTotal && current.cents < due.cents
		isTaxBreakdown := isGSTOf(current.cents, due.cents) || amounts.hasSumWithGST(current.cents)
		isConditionalFee := current.role == roleUnknown && conditionalFeePattern.MatchString(current.phrase.Text)
		// A headline amount precedes the items and totals that it follows from.
		isItemised := slices.ContainsFunc(amounts[lastIndex+1:].selectRoles(roleTotal, roleSubtotal), func(total *amount) bool { return total.cents > due.cents })
		return isNew && hasOpenRole && !isTaxBreakdown && !isConditionalFee && !isItemised
	})
}

// isRivalAmount reports whether other, a different amount, could also be what is due.
func isRivalAmount(other, best *payable, amounts ledger) bool {
	switch {
	case other.role == roleDue || other.role == roleAccountBalance:
		// A utility bill shows a nil balance from the last bill before its new charges.
		isClearedBalance := other.cents == 0 && other.weight < best.weight && slices.Index(amounts, other.amount) < slices.Index(amounts, best.amount)
		return !isClearedBalance
	case best.role == roleDue:
		isPlausible := other.weight >= minTrustedWeight || other.role == roleTotal && other.cents > best.cents
		return isPlausible && !best.isDerived && !best.isSum && !amounts.explainsDifference(other.cents, best.cents)
	default:
		return other.cents > best.cents && !best.isDerived || other.weight >= best.weight && !best.isSum && !best.isDerived
	}
}

// hasUnappliedAdjustment reports whether a deposit or an earlier balance is printed that total does not include.
func hasUnappliedAdjustment(total *payable, amounts ledger) bool {
	totalIndex := slices.Index(amounts, total.amount)
	for index, current := range amounts {
		isAdjustment := current.role == roleDeduction || current.role == rolePrevious || current.parsed.IsNegative
		isApplied := index < totalIndex && sharesColumn(current, total.amount)
		if isAdjustment && current.cents > 0 && !isApplied {
			return true
		}
	}
	// A new figure after the total may be the balance, under a label that no rule knows or that OCR lost.
	return slices.ContainsFunc(amounts[totalIndex:], func(current *amount) bool {
		isNew := current.cents > 0 && current.cents != total.cents && amounts[:totalIndex].countValue(current.cents) == 0
		isUnexplainedSubtotal := current.role == roleSubtotal && sharesColumn(current, total.amount) && !amounts.hasSumWithGST(current.cents)
		return isNew && (current.role == roleUnknown || isUnexplainedSubtotal) && !isGSTOf(current.cents, total.cents)
	})
}

// hasLargerPrintedRival reports whether another amount is printed in much larger type than any printing of best.
func hasLargerPrintedRival(best *payable, amounts ledger) bool {
	largest := selectBest(amounts, func(current *amount) float64 {
		return current.getLineHeight() * (1 + weighIf(current.cents == best.cents, 0.3))
	})
	return largest != nil && largest.cents != best.cents
}

// failsToAddUp reports whether a subtotal and GST are printed that lead to no printed total.
func failsToAddUp(best *payable, amounts ledger) bool {
	if best.isSum || best.isDerived || len(amounts.selectRoles(roleSubtotal)) == 0 || len(amounts.selectRoles(roleGST)) == 0 {
		return false
	}
	return amounts.selectRoles(roleSubtotal).countValue(best.cents) == 0 && !slices.ContainsFunc(amounts.selectRoles(roleTotal), func(total *amount) bool {
		return amounts.isSumWithGST(total.cents)
	})
}

// rateAmountCharacters trusts OCR only when other printed amounts confirm the digits.
func rateAmountCharacters(best *payable, candidates []*payable, amounts ledger) float64 {
	verification, _ := best.getVerification()
	followsFromTotal := slices.ContainsFunc(candidates, func(other *payable) bool {
		return other.cents != best.cents && amounts.explainsDifference(other.cents, best.cents)
	})
	switch {
	case verification == document.Exact && (!best.parsed.IsIrregular || best.cents%100 == 0):
		return confidenceCertain
	case best.isSum || best.isDerived || followsFromTotal:
		return confidenceHigh
	case !best.parsed.IsIrregular && (amounts.countValue(best.cents) > 1 || amounts.isElevenTimesGST(best.cents)):
		return best.rateCharacters(minAmountOCRConfidence)
	default:
		return min(confidenceDoubtful, best.rateCharacters(minAmountOCRConfidence))
	}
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
