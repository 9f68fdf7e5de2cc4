package parse

import (
	"regexp"
	"strings"
)

// DigitGroup is consecutive digits in a text.
type DigitGroup struct {
	Range
	Digits string
}

// DigitRun is digit groups that only spaces, hyphens or dots separate, as in "062-000" or "51 824 753 556".
type DigitRun []DigitGroup

var (
	digitRunPattern   = regexp.MustCompile(`\d+(?:(?: ?- ?|[ .])\d+)*`)
	digitGroupPattern = regexp.MustCompile(`\d+`)
	// misreadNumberPattern matches a word of digits and the letters that OCR mistakes for them.
	misreadNumberPattern = regexp.MustCompile(`\b[\dOolI]*\d[\dOolI]*\d[\dOolI]*\b`)
	speckPattern         = regexp.MustCompile(`(\d)[:'"](\d)`)
	lookalikeReplacer    = strings.NewReplacer("O", "0", "o", "0", "l", "1", "I", "1")
)

// FindDigitRuns returns the digit runs in text, in order.
func FindDigitRuns(text string) []DigitRun {
	var runs []DigitRun
	for _, bounds := range digitRunPattern.FindAllStringIndex(text, -1) {
		var run DigitRun
		for _, group := range digitGroupPattern.FindAllStringIndex(text[bounds[0]:bounds[1]], -1) {
			start, end := bounds[0]+group[0], bounds[0]+group[1]
			run = append(run, DigitGroup{Range{start, end}, text[start:end]})
		}
		runs = append(runs, run)
	}
	return runs
}

// RepairDigits replaces O and l by 0 and 1 in words that are otherwise digits, and a speck between digits by a
// space. Byte offsets are preserved.
func RepairDigits(text string) string {
	text = speckPattern.ReplaceAllString(text, "$1 $2")
	return misreadNumberPattern.ReplaceAllStringFunc(text, lookalikeReplacer.Replace)
}

// JoinDigits returns the digits of every group.
func (r DigitRun) JoinDigits() string {
	var digits strings.Builder
	for _, group := range r {
		digits.WriteString(group.Digits)
	}
	return digits.String()
}

// GetBounds returns the range of a non-empty run.
func (r DigitRun) GetBounds() Range { return Range{r[0].Start, r[len(r)-1].End} }

// SplitAfter returns the leading groups that hold exactly digitCount digits, and the rest.
// leading is nil when no group ends there.
func (r DigitRun) SplitAfter(digitCount int) (leading, rest DigitRun) {
	for index, group := range r {
		if digitCount -= len(group.Digits); digitCount == 0 {
			return r[:index+1], r[index+1:]
		}
	}
	return nil, r
}
