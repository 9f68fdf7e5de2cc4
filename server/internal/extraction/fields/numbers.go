package fields

import (
	"math"
	"regexp"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

// number is a run of digits that may be an ABN, a BSB or an account number.
type number struct {
	span
	run    parse.DigitRun
	digits string
	labels []label
}

const minNumberLength = 5

// codePrefixPattern matches the start of a code such as INV-20431 or an amount, whose digits are not a number.
var (
	codePrefixPattern  = regexp.MustCompile(`(\pL-?|\$ ?|\d,)$`)
	labelPrefixPattern = regexp.MustCompile(`(?i)(bsb|abn|\bac|acct?|a/c|account|no|number)-?$|\bAU$`)
)

func findNumbers(layout *document.Layout) []*number {
	var numbers []*number
	for _, passage := range layout.Passages {
		text := passage.Text
		if passage.Words[0].Verification != document.Exact {
			text = parse.RepairDigits(text)
		}
		for _, run := range parse.FindDigitRuns(text) {
			before := text[max(0, run[0].Start-10):run[0].Start]
			if len(run.JoinDigits()) < minNumberLength || codePrefixPattern.MatchString(before) && !labelPrefixPattern.MatchString(before) {
				continue
			}
			found := newNumber(passage, run)
			found.labels = append(findTableLabels(layout, found.span), findLabels(layout, found.span)...)
			numbers = append(numbers, found)
		}
	}
	return numbers
}

func newNumber(phrase *document.Phrase, run parse.DigitRun) *number {
	return &number{span: newSpan(phrase, run.GetBounds()), run: run, digits: run.JoinDigits()}
}

// measureDistance returns how far apart two values are, in lines. Along a row, distance counts for little.
func measureDistance(first, second span) float64 {
	if first.phrase.PageIndex != second.phrase.PageIndex {
		return math.Inf(1)
	}
	height := max(first.getLineHeight(), second.getLineHeight())
	lineCount := math.Abs(first.box.CentreY()-second.box.CentreY()) / height
	gap := max(0, -first.box.OverlapX(second.box)) / height
	if first.phrase == second.phrase || lineCount < 0.5 {
		return lineCount/2 + gap/12
	}
	return lineCount + gap/4
}

var numberCellPattern = regexp.MustCompile(`^\d[\d -]{4,}$`)

func isNumberCell(phrase *document.Phrase) bool {
	return phrase != nil && numberCellPattern.MatchString(phrase.Text)
}

// findTableLabels returns the headings that value shares with the similar numbers before it in its row or its
// column, as in a table of several bank accounts.
func findTableLabels(layout *document.Layout, value span) []label {
	findLeft := func(cell *document.Phrase) *document.Phrase { return layout.FindLeft(cell.PageIndex, cell.Box) }
	findAbove := func(cell *document.Phrase) *document.Phrase {
		return layout.FindAbove(cell.PageIndex, cell.Box, 2*cell.Box.Height())
	}
	own := value.phrase
	// A table has numbers in both directions, which a list of labelled values does not.
	if !isNumberCell(own) || !isNumberCell(findLeft(own)) && !isNumberCell(layout.FindRight(own.PageIndex, own.Box)) ||
		!isNumberCell(findAbove(own)) && !isNumberCell(layout.FindBelow(own.PageIndex, own.Box, 2*own.Box.Height())) {
		return nil
	}
	var labels []label
	addHeading := func(labelPlacement placement, findPrevious func(cell *document.Phrase) *document.Phrase) {
		const maxCellCount = 8
		heading, cellCount := findPrevious(value.phrase), 0
		for ; isNumberCell(heading) && isSameKindOfNumber(heading.Text, value.phrase.Text) && cellCount < maxCellCount; cellCount++ {
			heading = findPrevious(heading)
		}
		if heading != nil && cellCount > 0 {
			labels = append(labels, newLabel(labelPlacement, heading.Text, heading))
		}
	}
	addHeading(placedLeft, findLeft)
	addHeading(placedAbove, findAbove)
	return labels
}

// isSameKindOfNumber reports whether two cells could both be BSBs or both be account numbers.
func isSameKindOfNumber(first, second string) bool {
	return len(parse.KeepDigits(first)) == bsbLength == (len(parse.KeepDigits(second)) == bsbLength)
}
