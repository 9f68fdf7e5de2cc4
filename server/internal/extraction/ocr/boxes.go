package ocr

import (
	"cmp"
	"slices"

	"billwren/internal/extraction/raster"
)

// minBoxCount is the fewest evenly spaced characters that count as a row of boxes.
const minBoxCount = 3

// removeCellBorders returns the letters of regions without the thin strokes that are much taller than their
// line, and erases those from ink. They are table borders too faint or slanted for raster.EraseRules.
func removeCellBorders(regions []*region, ink *raster.Image, letterHeight int) []raster.Component {
	isThin := func(letter raster.Component) bool { return letter.Dx()*5 <= letter.Dy() }
	var letters []raster.Component
	for _, current := range regions {
		lineHeight := 0
		for _, letter := range current.letters {
			if !isThin(letter) {
				lineHeight = max(lineHeight, letter.Dy(), letterHeight)
			}
		}
		for _, letter := range current.letters {
			if lineHeight > 0 && isThin(letter) && letter.Dy()*2 >= lineHeight*3 {
				ink.FillRectangle(letter.Inset(-1), 0)
			} else {
				letters = append(letters, letter)
			}
		}
	}
	return letters
}

// joinBoxedCharacters merges each row of evenly and widely spaced characters, as on a form with one box for
// each digit, into one region. Tesseract cannot read such characters singly or with their spacing.
func joinBoxedCharacters(regions []*region) []*region {
	slices.SortStableFunc(regions, func(first, second *region) int { return cmp.Compare(first.bounds.Min.X, second.bounds.Min.X) })
	var joined []*region
	var rows [][]*region
	for _, current := range regions {
		if !isWidelySpaced(current.letters) {
			joined = append(joined, current)
			continue
		}
		rowIndex := slices.IndexFunc(rows, func(row []*region) bool {
			previous := row[len(row)-1].letters
			return isNextBox(previous[len(previous)-1], current.letters[0])
		})
		if rowIndex < 0 {
			rows = append(rows, []*region{current})
		} else {
			rows[rowIndex] = append(rows[rowIndex], current)
		}
	}
	for _, row := range rows {
		boxed := &region{polarity: row[0].polarity, isBoxed: true}
		for _, current := range row {
			boxed.addRegion(current)
		}
		if len(boxed.letters) >= minBoxCount && hasEvenPitch(boxed.letters) {
			row = []*region{boxed}
		}
		joined = append(joined, row...)
	}
	return joined
}

func isWidelySpaced(letters []raster.Component) bool {
	for index, letter := range letters {
		if letter.Dx() > letter.Dy() || index > 0 && !isNextBox(letters[index-1], letter) {
			return false
		}
	}
	return true
}

// isNextBox reports whether letter has the rows of previous, and follows it at a gap of 0.7 to 3 heights.
func isNextBox(previous, letter raster.Component) bool {
	height, gapWidth := previous.Dy(), letter.Min.X-previous.Max.X
	isLevel := computeMagnitude(letter.Min.Y-previous.Min.Y)*5 <= height && computeMagnitude(letter.Max.Y-previous.Max.Y)*5 <= height
	return isLevel && gapWidth*10 >= height*7 && gapWidth <= 3*height
}

func hasEvenPitch(letters []raster.Component) bool {
	var pitches []float64
	for index, letter := range letters[1:] {
		pitches = append(pitches, findCentre(letter.Rectangle).X-findCentre(letters[index].Rectangle).X)
	}
	return slices.Max(pitches) <= 1.3*slices.Min(pitches)
}
