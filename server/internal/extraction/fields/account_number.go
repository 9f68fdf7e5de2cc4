package fields

import (
	"regexp"
	"slices"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

var (
	// foreignEndingPattern matches what follows digits that are part of something else: a code, a period or an address.
	foreignEndingPattern = regexp.MustCompile(`^(?:\pL|[/,]\d|-\pL|(?i: (days?|(\w+ ){1,2}(st|street|rd|road|ave|avenue|lane|drive))\b))`)
	// fragmentPattern matches a phrase that starts with the stray digits of a longer number.
	fragmentPattern         = regexp.MustCompile(`^\d{1,3}($|[.,)]($| )| \()`)
	separatorPattern        = regexp.MustCompile(`^[^\pL\d.]{1,3}$`)
	jointLabelPattern       = regexp.MustCompile(`\bbsb( no)? and account( no)?$`)
	unfinishedNumberPattern = regexp.MustCompile(`(?i)\b(account|acct?|a/c|number|no)\W{1,2}\d{1,3}-?$`)
)

// findAccountNumber returns the best account number near bsb, with a weight that is reliable only when no
// other number could be it.
func findAccountNumber(layout *document.Layout, bsb *number, numbers []*number) (*number, float64) {
	weights, scores := map[*number]float64{}, map[*number]float64{}
	for _, candidate := range numbers {
		distance := measureDistance(bsb.span, candidate.span)
		if candidate == bsb || distance > maxAccountDistance || len(candidate.digits) > maxAccountLength+3 {
			continue
		}
		weight, _, isLabelled := matchLabels(candidate.labels, accountRules)
		switch {
		case followsDirectly(candidate, bsb):
			weight = 1
		case trailingAccountLabelPattern.MatchString(candidate.getTextAfter()):
			weight = 0.6
		case !isLabelled && distance <= 3 && len(candidate.digits) >= minAccountLength && len(candidate.digits) <= maxAccountLength:
			weight = 0.4
		}
		weights[candidate], scores[candidate] = weight, weighIf(weight > 0, weight-0.04*distance-weighIf(isInEarlierSentence(candidate, bsb), 0.2)-weighIf(isInOtherRow(layout, candidate, bsb), 0.6))
	}
	best := selectBest(numbers, func(candidate *number) float64 { return scores[candidate] })
	if best == nil {
		return nil, 0
	}
	hasRival := slices.ContainsFunc(numbers, func(other *number) bool {
		isAsNear := weights[other] >= reliableWeight && measureDistance(bsb.span, other.span) < measureDistance(bsb.span, best.span)+1
		return other.digits != best.digits && (isAsNear || scores[other] > scores[best]-0.1)
	})
	if hasRival || measureDistance(bsb.span, best.span) > 5 {
		return best, min(weights[best], 0.6)
	}
	return best, weights[best]
}

// followsDirectly reports whether only punctuation separates the numbers, or "and" after a label for both.
func followsDirectly(account, bsb *number) bool {
	if account.phrase != bsb.phrase || account.Start <= bsb.End {
		return false
	}
	separator := bsb.phrase.Text[bsb.End:account.Start]
	return separatorPattern.MatchString(separator) || separator == " and " && jointLabelPattern.MatchString(normaliseLabel(bsb.getTextBefore()))
}

// isInOtherRow reports whether account follows another number in a table, while bsb has a number of its own.
func isInOtherRow(layout *document.Layout, account, bsb *number) bool {
	pageIndex := bsb.phrase.PageIndex
	left := layout.FindLeft(pageIndex, account.phrase.Box)
	return isNumberCell(left) && left.Box.OverlapY(bsb.box) <= 0 && left.Box.OverlapX(bsb.box) > 0 && isNumberCell(layout.FindRight(pageIndex, bsb.phrase.Box)) &&
		len(parse.KeepDigits(left.Text)) <= bsbLength && account.box.OverlapX(bsb.box) < 0
}

func isInEarlierSentence(account, bsb *number) bool {
	return account.phrase == bsb.phrase && account.End < bsb.Start && sentenceEndPattern.MatchString(bsb.phrase.Text[account.End:bsb.Start])
}

// hasUncertainEnds reports whether account may have lost digits to, or gained digits from, the text around it.
// Its length cannot reveal that, as a BSB's does.
func hasUncertainEnds(layout *document.Layout, account *number) bool {
	isInDigitBoxes := len(account.run) > 4
	if foreignEndingPattern.MatchString(account.getTextAfter()) || isInDigitBoxes && !account.isExact() {
		return true
	}
	pageIndex, height := account.phrase.PageIndex, account.getLineHeight()
	var neighbours []*document.Phrase
	if account.Start == 0 {
		neighbours = append(neighbours, layout.FindLeft(pageIndex, account.box), layout.FindAbove(pageIndex, account.phrase.Box, height))
	}
	if account.getTextAfter() == "" {
		neighbours = append(neighbours, layout.FindRight(pageIndex, account.box), layout.FindBelow(pageIndex, account.phrase.Box, height))
	}
	return slices.ContainsFunc(neighbours, func(neighbour *document.Phrase) bool {
		return neighbour != nil && neighbour.Box.OverlapX(account.phrase.Box) > -2*height &&
			(fragmentPattern.MatchString(neighbour.Text) || neighbour.Box.Top < account.box.Top && unfinishedNumberPattern.MatchString(neighbour.Text))
	})
}

// findAccountBesideInvalidBSB returns, flagged, the account number of a BSB that is misprinted or misread.
func findAccountBesideInvalidBSB(layout *document.Layout, numbers []*number) Field[string] {
	for _, candidate := range numbers {
		weight, _, _ := matchLabels(candidate.labels, bsbRules)
		if lengthError := len(candidate.digits) - bsbLength; weight < 1 || lengthError != 1 && lengthError != -1 {
			continue
		}
		if account, _ := findAccountNumber(layout, candidate, numbers); account != nil {
			return newField(account.digits, account.span, confidenceLow)
		}
	}
	return Field[string]{}
}
