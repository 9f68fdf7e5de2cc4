package fields

import (
	"math"
	"regexp"
	"slices"
)

const (
	// maxAdjustmentCount is the most rows between a total and the balance that follows from it.
	maxAdjustmentCount = 6
	// gstDivisor relates a fully taxable total to its GST.
	gstDivisor = 11
	// gstRoundingCents allows for GST that is rounded on each line.
	gstRoundingCents = 3
	// maxRoundingCents is how far a total is rounded for cash.
	maxRoundingCents = 5
)

// netLabelPattern matches a label that means "before GST" above a total, and "after deductions" below one.
var netLabelPattern = regexp.MustCompile(`^net( amount| total| value| charges)?$|^total net$`)

// ledger is the amounts of a document, in reading order, with the sums that relate them.
type ledger []*amount

func (l ledger) selectRoles(roles ...role) ledger {
	var selected ledger
	for _, current := range l {
		if slices.Contains(roles, current.role) {
			selected = append(selected, current)
		}
	}
	return selected
}

// selectLast returns at most maxLabelledAmountCount amounts with one of roles.
func (l ledger) selectLast(roles ...role) ledger {
	selected := l.selectRoles(roles...)
	return selected[max(0, len(selected)-maxLabelledAmountCount):]
}

func (l ledger) countValue(cents int64) int {
	count := 0
	for _, current := range l {
		if current.cents == cents {
			count++
		}
	}
	return count
}

func (l ledger) countValues() map[int64]int {
	counts := map[int64]int{}
	for _, current := range l {
		counts[current.cents]++
	}
	return counts
}

func sharesColumn(first, second *amount) bool {
	return first.phrase.PageIndex == second.phrase.PageIndex &&
		(first.box.OverlapX(second.box) > 0 || math.Abs(first.phrase.Box.Left-second.phrase.Box.Left) < first.getLineHeight())
}

// listColumnBelow returns the amounts that follow start down its column, until a wide gap.
func (l ledger) listColumnBelow(start *amount) ledger {
	var column ledger
	previous := start
	for _, current := range l[slices.Index(l, start)+1:] {
		if !sharesColumn(start, current) || current.box.CentreY() < previous.box.Bottom {
			continue
		}
		if current.box.Top-previous.box.Bottom > 6*previous.getLineHeight() || len(column) > maxAdjustmentCount {
			break
		}
		column, previous = append(column, current), current
	}
	return column
}

// findGSTBelow returns the GST in the row directly under subtotal, or nil.
func (l ledger) findGSTBelow(subtotal *amount) *amount {
	if column := l.listColumnBelow(subtotal); len(column) > 0 && column[0].role == roleGST {
		return column[0]
	}
	return nil
}

// findSuccessor returns the last amount under start that equals start adjusted by rows between them, as a
// balance follows from a total and a deposit. It returns nil when there is none.
func (l ledger) findSuccessor(start *amount) *amount {
	var successor *amount
	reachableSums := map[int64]bool{start.cents: true}
	for _, current := range l.listColumnBelow(start) {
		signedCents := current.cents
		if current.parsed.IsNegative {
			signedCents = -signedCents
		}
		isNetOfTotal := start.role == roleTotal && netLabelPattern.MatchString(current.label.text)
		isResult := current.role == roleDue || current.role == roleTotal || isNetOfTotal || (current.role == roleUnknown || current.role == rolePrevious) && !current.parsed.IsNegative
		if isResult && signedCents != start.cents && reachableSums[signedCents] {
			successor = current
			continue
		}
		isRepetition := current.cents == start.cents && current.isPayable()
		if isRepetition || current.role == roleExcluded && start.role == roleDue {
			continue
		}
		extendedSums := map[int64]bool{}
		for sum := range reachableSums {
			extendedSums[sum], extendedSums[sum+current.cents] = true, true
			if current.role != roleGST {
				extendedSums[sum-current.cents] = true
			}
		}
		reachableSums = extendedSums
	}
	return successor
}

// findRevision returns the amount that follows from total by one printed adjustment, wherever the three are
// printed, as in "take off $20.00 and pay $90.00". It returns nil when there is none.
func (l ledger) findRevision(total *amount) *amount {
	if total.role != roleDue && total.role != roleTotal {
		return nil
	}
	totalIndex, gstAmounts := slices.Index(l, total), l.selectLast(roleGST)
	for revisedIndex, revised := range l[:min(len(l), totalIndex+maxLabelledAmountCount)] {
		if revisedIndex <= totalIndex && (total.role == roleDue || revised.role != roleDue && !revised.isHeadline) {
			continue
		}
		isCandidateRole := revised.role == roleUnknown || revised.role == roleDue || revised.role == roleDeduction ||
			revised.role == roleTotal && total.role == roleTotal
		difference := revised.cents - total.cents
		if !isCandidateRole || revised.parsed.IsNegative || revised.cents == 0 || difference == 0 || gstAmounts.countValue(max(difference, -difference)) > 0 {
			continue
		}
		if revised.isHeadline && total.role == roleTotal && l.explainsDifference(total.cents, revised.cents) {
			return revised
		}
		isNote := revised.role == roleDue || revised.role == roleUnknown && revised.isInNote()
		for adjustmentIndex, adjustment := range l {
			if adjustment == revised || adjustment.cents != max(difference, -difference) {
				continue
			}
			isBetween := adjustmentIndex > totalIndex && adjustmentIndex < revisedIndex
			isDeduction := difference < 0 && (adjustment.role == roleDeduction || adjustment.parsed.IsNegative) && (isBetween || revised.role != roleDeduction)
			isArrears := difference > 0 && adjustment.role == rolePrevious && !adjustment.parsed.IsNegative && revised.role == roleDue
			if isDeduction && !l.isAppliedTo(total, adjustment) || isArrears || isNote && isBetween && adjustment.role == roleUnknown {
				return revised
			}
		}
	}
	return nil
}

// isAppliedTo reports whether total already allows for deduction, as it does for a discount above it.
func (l ledger) isAppliedTo(total, deduction *amount) bool {
	return l.countValue(total.cents+deduction.cents) > 0 || sharesColumn(total, deduction) && deduction.box.Top < total.box.Top
}

// isPrintedPayment reports whether an amount that could be a payment equals cents, the difference between
// total and a later balance.
func (l ledger) isPrintedPayment(cents int64, total, balance *amount) bool {
	return cents > 0 && balance.weight >= minTrustedWeight && slices.ContainsFunc(l, func(current *amount) bool {
		return current.cents == cents && (current.role == roleDeduction || current.role == roleUnknown && cents != total.cents)
	})
}

// isSumWithGST reports whether cents is a printed amount plus the printed GST.
func (l ledger) isSumWithGST(cents int64) bool {
	return slices.ContainsFunc(l.selectLast(roleGST), func(gst *amount) bool {
		return gst.cents > 0 && cents-gst.cents > gst.cents && l.countValue(cents-gst.cents) > 0
	})
}

// hasSumWithGST reports whether cents plus the printed GST is printed too.
func (l ledger) hasSumWithGST(cents int64) bool {
	return slices.ContainsFunc(l.selectLast(roleGST), func(gst *amount) bool { return gst.cents > 0 && l.countValue(cents+gst.cents) > 0 })
}

// isElevenTimesGST reports whether the printed GST is one eleventh of cents, to the nearest few cents.
func (l ledger) isElevenTimesGST(cents int64) bool {
	return slices.ContainsFunc(l.selectLast(roleGST), func(gst *amount) bool { return isGSTOf(gst.cents, cents) })
}

// hasTotalFor reports whether one of the amounts is eleven times gst.
func (l ledger) hasTotalFor(gst *amount) bool {
	return slices.ContainsFunc(l, func(total *amount) bool { return isGSTOf(gst.cents, total.cents) })
}

func isGSTOf(gstCents, totalCents int64) bool {
	return gstCents > 0 && math.Abs(float64(totalCents)/gstDivisor-float64(gstCents)) <= gstRoundingCents
}

// isColumnSum reports whether total is the sum of the amounts directly above it.
func (l ledger) isColumnSum(total *amount) bool {
	var sum int64
	for _, current := range slices.Backward(l[:slices.Index(l, total)]) {
		if !sharesColumn(total, current) {
			continue
		}
		if current.parsed.IsNegative {
			sum -= current.cents
		} else {
			sum += current.cents
		}
		if sum == total.cents {
			return true
		}
	}
	return false
}

// explainsDifference reports whether up to three printed payments, credits or earlier balances lead from
// one amount to the other.
func (l ledger) explainsDifference(fromCents, toCents int64) bool {
	adjustments := l.selectRoles(roleDeduction, rolePrevious)
	adjustments = adjustments[:min(len(adjustments), 12)]
	var searchAdjustments func(differenceCents int64, rest ledger, depth int) bool
	searchAdjustments = func(differenceCents int64, rest ledger, depth int) bool {
		for index, current := range rest {
			for _, remainder := range []int64{differenceCents - current.cents, differenceCents + current.cents} {
				if remainder == 0 || depth < 3 && searchAdjustments(remainder, rest[index+1:], depth+1) {
					return true
				}
			}
		}
		return false
	}
	return searchAdjustments(toCents-fromCents, adjustments, 1)
}
