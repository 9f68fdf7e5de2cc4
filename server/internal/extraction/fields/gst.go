package fields

import (
	"slices"

	"billwren/internal/extraction/document"
)

// findGST returns the GST that is printed. It is never derived from the total, because some items may be GST-free.
func findGST(layout *document.Layout, amounts ledger, due *amount) Field[int64] {
	totals := amounts.selectRoles(roleDue, roleTotal)
	if due != nil {
		totals = append(totals, due)
	}
	totals = totals[max(0, len(totals)-maxLabelledAmountCount):]
	agreesWithTotal := func(gst *amount) bool {
		return slices.ContainsFunc(totals, func(total *amount) bool {
			return isGSTOf(gst.cents, total.cents) || total.cents >= gst.cents*(gstDivisor-1) && amounts.countValue(total.cents-gst.cents) > 0
		})
	}
	isTooLarge := func(gst *amount) bool {
		return len(totals) > 0 && !slices.ContainsFunc(totals, func(total *amount) bool { return total.cents >= gst.cents*4 })
	}
	candidates := amounts.selectLast(roleGST)
	computeScore := func(gst *amount) float64 {
		belongsToAmountDue := due != nil && (isGSTOf(gst.cents, due.cents) || gst.cents > 0 && amounts.countValue(due.cents-gst.cents) > 0)
		return gst.weight + weighIf(gst.cents > 0 && agreesWithTotal(gst), 0.4) + weighIf(belongsToAmountDue, 0.3) - weighIf(isTooLarge(gst), 0.8)
	}
	slices.Reverse(candidates)
	best := selectBest(candidates, computeScore)
	if best == nil {
		return guessGST(layout, amounts, totals)
	}
	confidence := best.rateCharacters(minAmountOCRConfidence)
	hasRival := slices.ContainsFunc(candidates, func(other *amount) bool {
		return other.cents != best.cents && (computeScore(other) > computeScore(best)-0.15 || totals.hasTotalFor(other) && other.weight >= best.weight-0.1)
	})
	switch {
	case hasRival || isTooLarge(best) || !agreesWithTotal(best) && (best.weight < reliableWeight || !best.isExact()):
		confidence = min(confidence, confidenceDoubtful)
	case best.cents > 0 && slices.ContainsFunc(totals, func(total *amount) bool { return amounts.countValue(total.cents-best.cents) > 0 }):
		confidence = max(confidence, confidenceHigh)
	}
	return newField(best.cents, best.span, confidence)
}

// guessGST returns an unlabelled amount that is one eleventh of a total, or else the sum of a GST column.
func guessGST(layout *document.Layout, amounts, totals ledger) Field[int64] {
	unlabelled := amounts.selectRoles(roleUnknown)
	for _, current := range slices.Backward(unlabelled) {
		if totals.hasTotalFor(current) {
			return newField(current.cents, current.span, confidenceDoubtful)
		}
	}
	var sum Field[int64]
	for _, current := range unlabelled {
		if isAmountCell(current.phrase) && current.classifyColumn(layout).role == roleGST {
			sum = newField(sum.Value+current.cents, current.span, confidenceLow)
		}
	}
	return sum
}
