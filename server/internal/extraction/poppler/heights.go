package poppler

import (
	"strings"
	"unicode"

	"billwren/internal/extraction/document"
)

// Heights are in ems, as estimated from the widths of the words.
const (
	normalHeight       = 1.1
	minPlausibleHeight = 0.85
	maxPlausibleHeight = 1.5
	// baselineFraction is where the baseline lies in the box of a font without metrics.
	baselineFraction = 0.73
)

// correctHeights repairs the boxes of fonts without usable metrics, such as the Type 3 fonts that browsers
// print. Poppler can make them half or twice as tall as the text, which misjoins lines.
func correctHeights(words []document.Word) {
	type extent struct{ points, ems float64 }
	identifyFont := func(word document.Word) int { return int(word.Box.Height()*20 + 0.25) }
	extentsByFont := map[int]extent{}
	for _, word := range words {
		sum := extentsByFont[identifyFont(word)]
		extentsByFont[identifyFont(word)] = extent{sum.points + word.Box.Width(), sum.ems + estimateWidth(word.Text)}
	}
	for index, word := range words {
		sum, height := extentsByFont[identifyFont(word)], word.Box.Height()
		fontSize := sum.points / sum.ems
		if height >= minPlausibleHeight*fontSize && height <= maxPlausibleHeight*fontSize || fontSize <= 0 {
			continue
		}
		top := word.Box.Top + baselineFraction*height - 0.85*fontSize
		words[index].Box.Top, words[index].Box.Bottom = top, top+normalHeight*fontSize
	}
}

// estimateWidth returns the approximate width of text in Helvetica, in ems.
func estimateWidth(text string) float64 {
	width := 0.0
	for _, character := range text {
		switch {
		case strings.ContainsRune("iljtfrI.,:;'|!/()-", character):
			width += 0.28
		case strings.ContainsRune("mwMW%@", character):
			width += 0.85
		case unicode.IsUpper(character):
			width += 0.68
		default:
			width += 0.55
		}
	}
	return width
}
