package ocr

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
)

// Widths in a proportional font, as multiples of a digit's width.
const (
	minZeroWidth    = 0.8
	maxZeroWidth    = 1.1
	minCapitalWidth = 1.2
	minLetterOWidth = 1.28
)

// The range of a printed I in ten typefaces, as fractions of its height. See isLetterI.
const (
	minBend    = -0.012
	maxBend    = 0.03
	minLean    = -0.018
	maxBarLean = 0.008
)

var (
	// letterIPattern matches a code such as SI20431 in which the I may have been read as 1 or l, and the S as $.
	letterIPattern = regexp.MustCompile(`^(#?[A-Z$]{0,3})[1l|]([A-Z]*[-_]?\d{4}(?:\d*[./_-]?[A-Z]+|[\d/_-]*))$`)
	// letterOPattern matches a code such as PC03-41 or PO123, with one or more of O and 0 after its prefix.
	letterOPattern = regexp.MustCompile(`^(#?[A-Z]{1,4}?)([O0]+)([-_]?\d[\dA-Z/_-]*)$`)
)

// repairCode returns the text of word with I or 1, and O or 0, as the page shows them where a code's letters
// meet its digits. Tesseract's language model tends to continue whichever came first.
func (r *region) repairCode(word document.Word) string {
	if match := letterIPattern.FindStringSubmatch(word.Text); match != nil {
		letters, index := r.selectCapitals(word.Box), len(match[1])
		if index+1 < len(letters) && r.isLetterI(letters[index], letters[index+1]) {
			return strings.ReplaceAll(match[1], "$", "S") + "I" + match[2]
		}
	}
	if match := letterOPattern.FindStringSubmatch(word.Text); match != nil {
		if ovals, isResolved := resolveOvals(match[2], match[3], r.selectCapitals(word.Box)); isResolved {
			return match[1] + ovals + match[3]
		}
	}
	return word.Text
}

// isAmbiguousCode reports whether word is a code in which the page does not tell O from 0. Zeros after three
// letters, as in INV0042, are taken as read.
func (r *region) isAmbiguousCode(word document.Word) bool {
	match := letterOPattern.FindStringSubmatch(word.Text)
	if match == nil || len(match[1]) >= 3 && !strings.Contains(match[2], "O") {
		return false
	}
	_, isResolved := resolveOvals(match[2], match[3], r.selectCapitals(word.Box))
	return !isResolved
}

// selectCapitals returns, from left to right, the letters in box that are as tall as a capital or a digit.
func (r *region) selectCapitals(box document.Box) []raster.Component {
	capHeight := r.measureLine().capHeight
	return slices.DeleteFunc(sortByLeftEdge(r.letters), func(letter raster.Component) bool {
		centre := findCentre(letter.Rectangle)
		return centre.X <= box.Left || centre.X >= box.Right || letter.Dy()*5 < capHeight*4
	})
}

// resolveOvals returns ovals, the O and 0 before suffix, by their width beside the digits of suffix. letters are
// those of the whole code. In a monospaced font the two are equally wide, and isResolved is false.
func resolveOvals(ovals, suffix string, letters []raster.Component) (resolved string, isResolved bool) {
	// Capitals often touch each other and digits seldom do, so letters are matched to characters from the right.
	suffix = strings.NewReplacer("-", "", "_", "").Replace(suffix)
	prefixCount := len(letters) - len(ovals) - len(suffix)
	if prefixCount < 1 || slices.ContainsFunc(letters[prefixCount:], func(letter raster.Component) bool { return letter.Dx()*8 > letter.Dy()*9 }) {
		return "", false
	}
	var digitWidths []int
	for index, letter := range letters[prefixCount+len(ovals):] {
		if unicode.IsDigit(rune(suffix[index])) && suffix[index] != '1' {
			digitWidths = append(digitWidths, letter.Dx())
		}
	}
	if len(digitWidths) == 0 {
		return "", false
	}
	digitWidth := float64(findQuantile(digitWidths, 0.8)) // A broken digit is narrow.
	isProportional := slices.ContainsFunc(letters[:prefixCount], func(capital raster.Component) bool {
		return float64(capital.Dx()) >= minCapitalWidth*digitWidth || float64(capital.Dx()) <= digitWidth/2
	})
	for _, letter := range letters[prefixCount : prefixCount+len(ovals)] {
		switch width := float64(letter.Dx()); {
		case width >= minLetterOWidth*digitWidth:
			resolved += "O"
		case width >= minZeroWidth*digitWidth && width <= maxZeroWidth*digitWidth && isProportional:
			resolved += "0"
		default:
			return "", false
		}
	}
	return resolved, true
}

// isLetterI reports whether the ink of letter is centred on one upright line, with or without serifs. The flag
// of a 1 moves the centre of its upper third to the left.
func (r *region) isLetterI(letter, next raster.Component) bool {
	// The flag of a small 1 can be too faint to be part of letter. The margin must not reach next.
	margin := min(max((next.Min.X-letter.Max.X)/2, 0), 2)
	left, right := letter.Min.X-margin, letter.Max.X+margin
	if letter.Dx()*4 >= letter.Dy()*3 {
		var hasStem bool
		if right, hasStem = r.findStemEnd(letter); !hasStem {
			return false
		}
	}
	height, noiseLevel := float64(letter.Dy()), 0.15*float64(letter.PeakInk)
	// measureCentre takes and returns fractions of height.
	measureCentre := func(top, bottom float64) float64 {
		weightedSum, totalInk := 0.0, 0.0
		for y := int(top * height); y < int(bottom*height+0.5); y++ {
			for x := left; x < right; x++ {
				ink := max(0, float64(r.ink.At(x, letter.Min.Y+y))-noiseLevel)
				weightedSum, totalInk = weightedSum+ink*float64(x-left), totalInk+ink
			}
		}
		return weightedSum / max(totalInk, 1) / height
	}
	upper, middle, lower := measureCentre(0.05, 0.35), measureCentre(0.4, 0.6), measureCentre(0.65, 0.95)
	bend, lean := upper-2*middle+lower, upper-lower
	// The curve of an adjacent 0 can enter the margin and bend a plain bar, but cannot make it lean.
	isPlainBar := letter.Dx()*4 <= letter.Dy() && math.Abs(lean) < maxBarLean
	return isPlainBar || bend > minBend && bend < maxBend && lean > minLean
}

// findStemEnd returns the column after a full-height stem at the left of letter, which is two that blur has joined.
func (r *region) findStemEnd(letter raster.Component) (column int, hasStem bool) {
	stemInk := 0
	for x := letter.Min.X; x < letter.Min.X+letter.Dy()*2/5; x++ {
		columnInk := 0
		for y := letter.Min.Y; y < letter.Max.Y; y++ {
			columnInk += int(r.ink.At(x, y))
		}
		stemInk = max(stemInk, columnInk)
		if stemInk*2 > letter.Dy()*int(letter.PeakInk) && columnInk*2 < stemInk {
			return x, true
		}
	}
	return 0, false
}
