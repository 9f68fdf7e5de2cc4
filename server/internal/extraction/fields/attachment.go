package fields

import (
	"regexp"
	"slices"

	"billwren/internal/abn"
	"billwren/internal/extraction/document"
)

var statementTitlePattern = regexp.MustCompile(`(?i)^(account )?statement( of account)?$`)

// removeAttachments returns layout without the later pages that carry only a third party's ABN, such as the water
// bill behind a landlord's invoice, or that are a statement of the whole account. It returns layout itself when there are none.
func removeAttachments(layout *document.Layout, numbers []*number, supplierABN *number, payerABN string) *document.Layout {
	if len(layout.Pages) == 1 || supplierABN == nil || supplierABN.phrase.PageIndex > 0 {
		return layout
	}
	hasOwnABN, hasOtherABN := map[int]bool{}, map[int]bool{}
	for _, current := range numbers {
		if candidate := readABN(current); candidate != nil && candidate.score >= 1 && abn.IsValid(candidate.digits) && candidate.digits != payerABN {
			pageIndex := candidate.phrase.PageIndex
			hasOwnABN[pageIndex] = hasOwnABN[pageIndex] || candidate.digits == supplierABN.digits
			hasOtherABN[pageIndex] = hasOtherABN[pageIndex] || candidate.digits != supplierABN.digits && candidate.box.Top < layout.Pages[pageIndex].Height/4
		}
	}
	isStatement := map[int]bool{}
	for _, phrase := range layout.Phrases {
		isTitle := phrase.PageIndex > 0 && phrase.Box.Height() > 1.2*layout.BodyHeight && phrase.Box.Top < layout.Pages[phrase.PageIndex].Height/5
		isStatement[phrase.PageIndex] = isStatement[phrase.PageIndex] || isTitle && statementTitlePattern.MatchString(phrase.Text)
	}
	firstPage := slices.DeleteFunc(slices.Clone(layout.Phrases), func(phrase *document.Phrase) bool { return phrase.PageIndex > 0 })
	if !containsPattern(firstPage, ownTitlePattern) {
		return layout
	}
	pages, removedCount := slices.Clone(layout.Pages), 0
	for index := range pages {
		if isStatement[index] || hasOtherABN[index] && !hasOwnABN[index] {
			pages[index].Words = nil
			removedCount++
		}
	}
	if removedCount == 0 {
		return layout
	}
	own := document.NewLayout(pages)
	if len(ledger(findAmounts(own)).selectRoles(roleDue, roleTotal)) == 0 {
		return layout
	}
	return own
}
