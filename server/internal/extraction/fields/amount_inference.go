package fields

import (
	"slices"

	"billwren/internal/extraction/document"
)

// This file gives roles to amounts whose labels no rule knows.

// assignRoleToSums makes a total of each amount under an unknown label that follows the GST and includes it.
func (l ledger) assignRoleToSums() {
	for _, gst := range l.selectLast(roleGST) {
		rest := l[slices.Index(l, gst)+1:]
		following := l.listColumnBelow(gst)
		if index := slices.IndexFunc(rest[:min(len(rest), maxAdjustmentCount)], func(next *amount) bool { return isGSTOf(gst.cents, next.cents) }); index >= 0 {
			following = rest[index:]
		} else if len(rest) > 0 && rest[0].phrase == gst.phrase {
			following = rest
		}
		if len(following) > 0 && following[0].role == roleUnknown && (l.isSumWithGST(following[0].cents) || isGSTOf(gst.cents, following[0].cents)) {
			following[0].role, following[0].weight = roleTotal, minTrustedWeight-0.05
		}
	}
}

// assignRolesByProportion finds the GST and the total of an invoice that labels neither in a known way: three
// amounts in the proportions 10, 1 and 11.
func (l ledger) assignRolesByProportion() {
	if slices.ContainsFunc(l.selectLast(roleDue, roleTotal), func(total *amount) bool { return l.isSumWithGST(total.cents) }) {
		return
	}
	totals, gstAmounts := l.selectLast(roleUnknown, roleTotal), l.selectLast(roleGST)
	if len(gstAmounts) == 0 {
		gstAmounts = totals.selectRoles(roleUnknown)
	}
	for _, total := range slices.Backward(totals) {
		for _, gst := range slices.Backward(gstAmounts) {
			if !isGSTOf(gst.cents, total.cents) || l.countValue(total.cents-gst.cents) == 0 {
				continue
			}
			if gst.role == roleUnknown && !isAmountCell(gst.phrase) {
				gst.role, gst.weight = roleGST, 0.3
			}
			if total.role == roleUnknown && (gst.role == roleGST || len(l.selectRoles(roleDue, roleTotal)) == 0) {
				total.role, total.weight = roleTotal, 0.45
			}
			return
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
