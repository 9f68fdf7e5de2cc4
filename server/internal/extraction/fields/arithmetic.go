package fields

import (
	"math"
	"regexp"
	"slices"

	"billwren/internal/extraction/document"
)

const (
	// maxAdjustmentCount is the most rows between a total and the balance that follows from it.
	maxAdjustmentCount = 6
	// gstDivisor relates a fully taxable total to its GST.
	gstDivisor = 11
	// gstRoundingCents allows for GST that is rounded on each line.
	gstRoundingCents = 3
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

func (l ledger) countValue(cents int64) int {
	count := 0
	for _, current := range l {
		if current.cents == cents {
			count++
		}
	}
	return count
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

// findRevision returns the amount with which a later note replaces total, as in "take off $20.00 and pay $90.00",
// or nil. The adjustment must be printed between the two.
func (l ledger) findRevision(total *amount) *amount {
	if total.role != roleDue && total.role != roleTotal {
		return nil
	}
	rest := l[slices.Index(l, total)+1:]
	for index, revised := range rest[:min(len(rest), maxLabelledAmountCount)] {
		if revised.role != roleDue && (revised.role != roleUnknown || !revised.isInNote()) || revised.cents == total.cents || revised.cents == 0 {
			continue
		}
		difference := max(total.cents-revised.cents, revised.cents-total.cents)
		if slices.ContainsFunc(rest[:index], func(adjustment *amount) bool {
			isOpen := adjustment.role == roleUnknown || adjustment.role == roleDeduction || adjustment.role == rolePrevious
			return isOpen && adjustment.cents == difference && l.selectRoles(roleGST).countValue(difference) == 0
		}) {
			return revised
		}
	}
	return nil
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
	return slices.ContainsFunc(l.selectRoles(roleGST), func(gst *amount) bool {
		return gst.cents > 0 && cents-gst.cents > gst.cents && l.countValue(cents-gst.cents) > 0
	})
}

// assignRoleToSums makes a total of each amount under an unknown label that follows the GST and includes it.
func (l ledger) assignRoleToSums() {
	for _, gst := range l.selectRoles(roleGST) {
		rest := l[slices.Index(l, gst)+1:]
		following := l.listColumnBelow(gst)
		if index := slices.IndexFunc(rest[:min(len(rest), 3)], func(next *amount) bool { return isGSTOf(gst.cents, next.cents) }); index >= 0 {
			following = rest[index:]
		} else if len(rest) > 0 && rest[0].phrase == gst.phrase {
			following = rest
		}
		if len(following) > 0 && following[0].role == roleUnknown && (l.isSumWithGST(following[0].cents) || isGSTOf(gst.cents, following[0].cents)) {
			following[0].role, following[0].weight = roleTotal, minTrustedWeight-0.05
		}
	}
}

// assignRoleToHeadline marks the one amount that is printed much larger than the rest. Without a known label, it
// becomes a total that is never trusted.
func (l ledger) assignRoleToHeadline(layout *document.Layout) {
	headline := selectBest(l, (*amount).getLineHeight)
	if headline == nil || headline.getLineHeight() < 1.4*layout.BodyHeight || slices.ContainsFunc(l, func(other *amount) bool {
		return other.cents != headline.cents && 1.25*other.getLineHeight() > headline.getLineHeight()
	}) {
		return
	}
	headline.isHeadline = true
	if headline.role == roleUnknown {
		headline.role, headline.weight = roleTotal, 0.4
	}
}

// hasSumWithGST reports whether cents plus the printed GST is printed too.
func (l ledger) hasSumWithGST(cents int64) bool {
	return slices.ContainsFunc(l.selectRoles(roleGST), func(gst *amount) bool { return gst.cents > 0 && l.countValue(cents+gst.cents) > 0 })
}

// isElevenTimesGST reports whether the printed GST is one eleventh of cents, to the nearest few cents.
func (l ledger) isElevenTimesGST(cents int64) bool {
	return slices.ContainsFunc(l.selectRoles(roleGST), func(gst *amount) bool { return isGSTOf(gst.cents, cents) })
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
