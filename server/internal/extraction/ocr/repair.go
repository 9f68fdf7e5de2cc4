package ocr

import (
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
)

// repairWords returns words after correcting, from the region's own letters, what Tesseract reports unreliably.
func (r *region) repairWords(words []document.Word) []document.Word {
	if len(words) == 0 {
		return nil
	}
	gaps := r.listGaps()
	words[0].Box.Left, words[len(words)-1].Box.Right = float64(r.bounds.Min.X), float64(r.bounds.Max.X)
	for index := 1; index < len(words); index++ {
		snapToWidestGap(&words[index-1].Box, &words[index].Box, gaps)
	}
	var repaired []document.Word
	for _, word := range words {
		// A bar at the edge of a word is the remnant of a table border, unless it is the I of a code.
		if word.Text = strings.Trim(r.repairCode(word), "|"); word.Text == "" {
			continue
		}
		if last := len(repaired) - 1; last >= 0 && r.isBoxed {
			repaired[last] = joinWords(repaired[last], "", word)
		} else if last >= 0 && r.hasUnderscoreBetween(repaired[last], word) {
			repaired[last] = joinWords(repaired[last], "_", word)
		} else {
			repaired = append(repaired, word)
		}
	}
	return repaired
}

func joinWords(first document.Word, separator string, second document.Word) document.Word {
	first.Text = strings.TrimSuffix(first.Text, separator) + separator + strings.TrimPrefix(second.Text, separator)
	first.Box, first.Confidence = first.Box.Union(second.Box), min(first.Confidence, second.Confidence)
	return first
}

// splitCodePattern matches two words that could be one code with an underscore.
var splitCodePattern = regexp.MustCompile(`[A-Za-z\d]_? _?[A-Z]*\d|\d_? _?[A-Z]`)

// hasUnderscoreBetween reports whether a stroke below the baseline spans the gap between two adjacent words and
// ends there, as an underline or a crease does not. It reads the ink, since the stroke can be too faint for the mask.
func (r *region) hasUnderscoreBetween(first, second document.Word) bool {
	if !splitCodePattern.MatchString(first.Text + " " + second.Text) {
		return false
	}
	line := r.measureLine()
	left, right := int(first.Box.Right), int(second.Box.Left)
	gapWidth := right - left
	if gapWidth*2 < line.capHeight || gapWidth*2 > line.capHeight*3 {
		return false
	}
	paperInk, peakInk := r.measureInkRange(r.bounds.Inset(-2))
	baseline := int(line.findBaseline(float64(left)))
	for y := baseline; y <= baseline+line.capHeight/2; y++ {
		strokeInk := peakInk
		for x := left + gapWidth/4; x < right-gapWidth/4; x++ {
			strokeInk = min(strokeInk, int(r.ink.At(x, y))-paperInk)
		}
		outerInk := int(max(r.ink.At(left-line.capHeight/2, y), r.ink.At(right+line.capHeight/2, y))) - paperInk
		if strokeInk*5 >= peakInk && outerInk*2 < strokeInk {
			return true
		}
	}
	return false
}

// gap is a range of columns without ink.
type gap struct{ left, right float64 }

func (r *region) listGaps() []gap {
	components := sortByLeftEdge(slices.Concat(r.letters, slices.DeleteFunc(slices.Clone(r.marks), r.isUnderscore)))
	var gaps []gap
	inkEnd := components[0].Max.X
	for _, component := range components[1:] {
		if component.Min.X > inkEnd {
			gaps = append(gaps, gap{float64(inkEnd), float64(component.Min.X)})
		}
		inkEnd = max(inkEnd, component.Max.X)
	}
	return gaps
}

// snapToWidestGap moves the facing edges of two adjacent words to the space between them. Tesseract's edges
// can be a few letters out, which would make a space look like the gap between two columns.
func snapToWidestGap(first, second *document.Box, gaps []gap) {
	tolerance := first.Height() / 2
	from, to := min(first.Right, second.Left)-tolerance, max(first.Right, second.Left)+tolerance
	var widest gap
	for _, candidate := range gaps {
		isBetween := candidate.right >= from && candidate.left <= to && candidate.left > first.Left && candidate.right < second.Right
		if isBetween && candidate.right-candidate.left > widest.right-widest.left {
			widest = candidate
		}
	}
	if widest != (gap{}) {
		first.Right, second.Left = widest.left, widest.right
	}
}

// minProvenCapHeight is in pixels before enlargement. Below it a dotted 0 and a 6, or a 3 and an 8, can have
// nearly the same pixels, and Tesseract is confident of the wrong one.
const minProvenCapHeight = 8

// disputeUnprovenWords marks the words that every rendering may have misread in the same way.
func (r *region) disputeUnprovenWords(words []document.Word, enlargement float64) {
	isSmallPrint := float64(r.measureLine().capHeight) < minProvenCapHeight*enlargement
	for index, word := range words {
		// Tesseract can drop one of a run of equal digits, and a boxed digit can be lost in its border.
		isShortened := len(r.selectCapitals(word.Box)) > len(strings.NewReplacer("-", "", "_", "", ".", "", ",", "").Replace(word.Text))
		if isSmallPrint || isShortened || r.isBoxed || r.isAmbiguousCode(word) {
			words[index].Verification = document.Disputed
		}
	}
}
