package fields

import (
	"slices"

	"billwren/internal/abn"
	"billwren/internal/extraction/document"
)

// removeAttachments returns layout without the later pages that carry only a third party's ABN, such as the water
// bill behind a landlord's invoice. It returns layout itself when there are none.
func removeAttachments(layout *document.Layout, numbers []*number, supplierABN *number, payerABN string) *document.Layout {
	if supplierABN == nil || supplierABN.phrase.PageIndex > 0 {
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
	pages, removedCount := slices.Clone(layout.Pages), 0
	for index := range pages {
		if hasOtherABN[index] && !hasOwnABN[index] {
			pages[index].Words = nil
			removedCount++
		}
	}
	if removedCount == 0 {
		return layout
	}
	return document.NewLayout(pages)
}
