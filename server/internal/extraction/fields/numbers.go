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
			found.labels = findLabels(layout, found.span)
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
