package ocr

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
)

// repairWords corrects, from the region's own letters, what Tesseract reports unreliably.
func (r *region) repairWords(words []document.Word) {
	if len(words) == 0 {
		return
	}
	gaps := r.listGaps()
	words[0].Box.Left, words[len(words)-1].Box.Right = float64(r.bounds.Min.X), float64(r.bounds.Max.X)
	for index := 1; index < len(words); index++ {
		snapToWidestGap(&words[index-1].Box, &words[index].Box, gaps)
	}
	for index, word := range words {
		words[index].Text = r.repairCodePrefix(word)
	}
}

// gap is a range of columns without ink.
type gap struct{ left, right float64 }

func (r *region) listGaps() []gap {
	components := slices.Concat(r.letters, r.marks)
	slices.SortFunc(components, func(first, second raster.Component) int { return cmp.Compare(first.Min.X, second.Min.X) })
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

// codePrefixPattern matches a code such as SI20431 in which the I may have been read as 1 or l, and the S as $.
var codePrefixPattern = regexp.MustCompile(`^(#?[A-Z$]{0,3})[1l|]([A-Z]*-?\d{4}[\d/-]*)$`)

// repairCodePrefix returns the text of word with an I where the page shows a plain bar before digits.
// Tesseract's language model prefers a digit there, but a printed 1 has a flag.
func (r *region) repairCodePrefix(word document.Word) string {
	match := codePrefixPattern.FindStringSubmatch(word.Text)
	if match == nil {
		return word.Text
	}
	letters := slices.DeleteFunc(slices.Clone(r.letters), func(letter raster.Component) bool {
		return findCentre(letter.Rectangle).X < word.Box.Left
	})
	slices.SortFunc(letters, func(first, second raster.Component) int { return cmp.Compare(first.Min.X, second.Min.X) })
	if len(letters) <= len(match[1]) || !r.isPlainBar(letters[len(match[1])]) {
		return word.Text
	}
	return strings.ReplaceAll(match[1], "$", "S") + "I" + match[2]
}

// isPlainBar compares the ink left of a narrow letter's upper and lower halves. The flag of a small 1 can be
// too faint to be part of the letter's component.
func (r *region) isPlainBar(letter raster.Component) bool {
	if letter.Dx()*3 > letter.Dy() || letter.PixelCount*4 < letter.Dx()*letter.Dy()*3 {
		return false
	}
	flagWidth, flagInk := max(2, letter.Dy()/8), 0
	for x := letter.Min.X - flagWidth; x <= letter.Min.X; x++ {
		for offset := range letter.Dy() / 2 {
			flagInk += int(r.ink.At(x, letter.Min.Y+offset)) - int(r.ink.At(x, letter.Max.Y-1-offset))
		}
	}
	return flagInk*15 < int(letter.PeakInk)*(flagWidth+1)*letter.Dy()/2
}

// disputeShortenedWords marks each word that has fewer characters than the page has letters in its place.
// Tesseract can drop one of a run of equal digits in every rendering.
func (r *region) disputeShortenedWords(words []document.Word) {
	capTop, baseline := r.measureLine()
	for index, word := range words {
		letterCount := 0
		for _, letter := range r.letters {
			centre := findCentre(letter.Rectangle)
			letterCount += countTrue(centre.X > word.Box.Left && centre.X < word.Box.Right && letter.Dy()*5 >= (baseline-capTop)*4)
		}
		if letterCount > len(strings.NewReplacer("-", "", ".", "", ",", "").Replace(word.Text)) {
			words[index].Verification = document.Disputed
		}
	}
}
