package fields

import (
	"regexp"
	"slices"

	"billwren/internal/extraction/document"
)

var (
	gstExclusionPattern   = regexp.MustCompile(`(?i)^ ?\(?(\+|plus|ex|excl|excluding)\.? ?gst\)?\.?$`)
	paymentLabelPattern   = regexp.MustCompile(`\b(deposit|paid|received)\b`)
	conditionPattern      = regexp.MustCompile(`\b(if|early|prompt|on time|settlement discount)\b|\bwith .*\bdiscount\b`)
	unitPricePattern      = regexp.MustCompile(`(?i)(@|×|\b(at|x|rate of)) ?$`)
	conditionalFeePattern = regexp.MustCompile(`(?i)\b(appl(y|ies)|incurs?|attracts?|per|each|minimum|(will|may) be charged)\b`)
)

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
	for _, check := range []func(*payable, ledger) bool{
		isUncorroborated, overridesDueLabel, isConditional, failsToAddUp, excludesGST, hasLargerPrintedRival, isSplit, exceedsOwnTotal, sharesLabel,
		hasUnappliedAdjustment, hasIgnoredPayment, hasLaterAdjustment, hasUnexplainedNote,
	} {
		if check(best, amounts) {
			return confidenceDoubtful
		}
	}
	return confidenceCertain
}

// overridesDueLabel reports whether arithmetic chose due over an amount that is labelled as due. That is safe only
// when due has such a label too, and is the last of them.
func overridesDueLabel(due *payable, amounts ledger) bool {
	labelled := slices.DeleteFunc(amounts.selectRoles(roleDue), func(current *amount) bool {
		return current.weight < minTrustedWeight || current.cents == 0 && due.cents > 0
	})
	return len(labelled) > 0 && labelled[len(labelled)-1].cents != due.cents
}

// isConditional reports whether due holds only for an early payment.
func isConditional(due *payable, amounts ledger) bool {
	return slices.ContainsFunc(amounts, func(current *amount) bool {
		return (current == due.amount || current.role == roleDeduction && due.isDerived) && conditionPattern.MatchString(current.label.text)
	})
}

// exceedsOwnTotal reports whether due is more than the total that the GST belongs to. The rest is usually an
// earlier invoice, which may have been paid since.
func exceedsOwnTotal(due *payable, amounts ledger) bool {
	includesGST := func(cents int64) bool { return amounts.isSumWithGST(cents) || amounts.isElevenTimesGST(cents) }
	return !includesGST(due.cents) && slices.ContainsFunc(amounts.selectLast(roleDue, roleTotal), func(total *amount) bool {
		return total.cents+maxRoundingCents < due.cents && includesGST(total.cents)
	})
}

// sharesLabel reports whether the row of due holds a second total, as when an invoice shows old and new figures.
func sharesLabel(due *payable, amounts ledger) bool {
	return due.label.placement == placedLeft && slices.ContainsFunc(amounts, func(other *amount) bool {
		isInRow := other.label.phrase == due.label.phrase && other.role == roleUnknown
		return isInRow && other.cents != due.cents && other.cents*4 > due.cents && !amounts.hasSumWithGST(other.cents)
	})
}

// isSplit reports whether two amounts add up to due, as the shares of two payers do. The items and the GST above
// a total add up to it too, so one of the two must be printed only outside its column.
func isSplit(due *payable, amounts ledger) bool {
	occurrences := slices.DeleteFunc(slices.Clone(amounts), func(current *amount) bool { return current.cents != due.cents })
	occurrences = occurrences[:min(len(occurrences), maxLabelledAmountCount)]
	isItem, isOrdinaryPart := map[int64]bool{}, map[int64]bool{0: true}
	for _, current := range amounts {
		isInColumn := !current.isInNote() && slices.ContainsFunc(occurrences, func(occurrence *amount) bool { return sharesColumn(occurrence, current) })
		isItem[current.cents] = isItem[current.cents] || isInColumn
		isOrdinaryPart[current.cents] = isOrdinaryPart[current.cents] || slices.Contains([]role{roleGST, roleSubtotal, rolePrevious, roleExcluded}, current.role)
	}
	return slices.ContainsFunc(amounts, func(part *amount) bool {
		restCents := due.cents - part.cents
		_, isRestPrinted := isItem[restCents]
		return isRestPrinted && restCents != part.cents && !isItem[part.cents] && !isOrdinaryPart[part.cents] && !isOrdinaryPart[restCents]
	})
}

// hasUnexplainedNote reports whether a sentence names an amount, other than a rate, that is printed nowhere else.
func hasUnexplainedNote(due *payable, amounts ledger) bool {
	counts := amounts.countValues()
	return slices.ContainsFunc(amounts, func(current *amount) bool {
		isCandidateRole := current.role == roleUnknown || current.role == roleDue || current.role == roleTotal
		return isCandidateRole && current.isInNote() && current.cents > 0 && current.cents != due.cents && counts[current.cents] == 1 &&
			!unitPricePattern.MatchString(current.getTextBefore()) && !conditionalFeePattern.MatchString(current.phrase.Text)
	})
}

// isUncorroborated reports whether no sum or repetition confirms due, while a larger amount is printed.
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
	counts := amounts.countValues()
	return slices.ContainsFunc(amounts.selectRoles(roleDeduction), func(payment *amount) bool {
		isPartPayment := payment.cents > 0 && payment.cents < due.cents && paymentLabelPattern.MatchString(payment.label.text)
		isSubtracted := payment.parsed.IsNegative && amounts.isColumnSum(due.amount)
		return isPartPayment && !isSubtracted && !slices.ContainsFunc(amounts, func(remainder *amount) bool {
			originalCents := remainder.cents + payment.cents
			return remainder.cents > 0 && originalCents != due.cents && counts[originalCents] > 0
		})
	})
}

// hasLaterAdjustment reports whether an unexplained amount follows the last occurrence of due. Whatever its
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
		isCandidateRole := current.role == roleUnknown || current.role == roleDeduction || current.role == roleTotal && current.cents < due.cents
		isTaxBreakdown := isGSTOf(current.cents, due.cents) || amounts.hasSumWithGST(current.cents)
		isConditionalFee := current.role == roleUnknown && conditionalFeePattern.MatchString(current.phrase.Text)
		// A headline amount precedes the items and totals that it follows from.
		isItemised := slices.ContainsFunc(amounts[lastIndex+1:].selectRoles(roleTotal, roleSubtotal), func(total *amount) bool { return total.cents > due.cents })
		return isNew && isCandidateRole && !isTaxBreakdown && !isConditionalFee && !isItemised
	})
}

// isRivalAmount reports whether other, a different amount, could also be what is due.
func isRivalAmount(other, best *payable, amounts ledger) bool {
	switch {
	case other.role == roleDue || other.role == roleAccountBalance:
		// A utility bill shows a nil balance from the last bill before its new charges.
		isClearedBalance := other.cents == 0 && other.weight < best.weight && slices.Index(amounts, other.amount) < slices.Index(amounts, best.amount)
		return !isClearedBalance
	case other.role == roleTotal && amounts.isSumWithGST(other.cents) && amounts.isSumWithGST(best.cents):
		// Two totals have their own GST, as an invoice and an estimate do.
		return true
	case best.role == roleDue:
		isPlausible := other.weight >= minTrustedWeight || other.role == roleTotal && other.cents > best.cents
		return isPlausible && !best.isDerived && !best.isSum && !amounts.explainsDifference(other.cents, best.cents)
	default:
		return other.cents > best.cents && !best.isDerived || other.weight >= best.weight && !best.isSum && !best.isDerived
	}
}

// hasUnappliedAdjustment reports whether a deposit or an earlier balance is printed that total does not include.
func hasUnappliedAdjustment(total *payable, amounts ledger) bool {
	if total.role == roleDue {
		return false
	}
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

// hasLargerPrintedRival reports whether another amount is printed in much larger type than any occurrence of best.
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
	case best.parsed.IsIrregular && verification == document.Disputed:
		return confidenceLow
	case best.isSum || best.isDerived || followsFromTotal:
		return confidenceHigh
	case !best.parsed.IsIrregular && (amounts.countValue(best.cents) > 1 || amounts.isElevenTimesGST(best.cents)):
		return best.rateCharacters(minAmountOCRConfidence)
	default:
		return min(confidenceDoubtful, best.rateCharacters(minAmountOCRConfidence))
	}
}
