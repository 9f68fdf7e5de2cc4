package ocr

import (
	"cmp"
	"slices"

	"billwren/internal/extraction/raster"
)

// baselineSampleSize is the fewest letters among which those with descenders are a reliable minority.
const baselineSampleSize = 7

// textLine is the position of a region's text. Its baseline bends where the page is curled or folded.
type textLine struct {
	capHeight int
	// anchors are points on the baseline, from left to right. A level line has one.
	anchors []raster.Point
}

func (r *region) measureLine() textLine {
	letters := sortByLeftEdge(r.letters)
	getBottom := func(letter raster.Component) int { return letter.Max.Y }
	var line textLine
	var bottoms []int
	groupCount := max(1, len(letters)/baselineSampleSize)
	for index := range groupCount {
		group := letters[index*len(letters)/groupCount : (index+1)*len(letters)/groupCount]
		bottoms = append(bottoms, findQuantile(measureEach(group, getBottom), 0.45))
		line.anchors = append(line.anchors, raster.Point{X: findCentre(group[len(group)/2].Rectangle).X, Y: float64(bottoms[index])})
	}
	// A small difference is rounding, or the pieces of broken letters.
	if (slices.Max(bottoms)-slices.Min(bottoms))*4 <= findQuantile(measureEach(letters, raster.Component.Dy), 0.85) {
		line.anchors = []raster.Point{{Y: float64(findQuantile(measureEach(letters, getBottom), 0.45))}}
	}
	heights := measureEach(letters, func(letter raster.Component) int {
		return int(line.findBaseline(findCentre(letter.Rectangle).X)+0.5) - letter.Min.Y
	})
	line.capHeight = max(findQuantile(heights, 0.88), minLetterHeight)
	return line
}

// findBaseline returns the row of the baseline at column x, by linear interpolation between the nearest anchors.
func (l textLine) findBaseline(x float64) float64 {
	if len(l.anchors) == 1 {
		return l.anchors[0].Y
	}
	index, _ := slices.BinarySearchFunc(l.anchors, x, func(anchor raster.Point, x float64) int { return cmp.Compare(anchor.X, x) })
	index = min(max(index, 1), len(l.anchors)-1)
	left, right := l.anchors[index-1], l.anchors[index]
	return left.Y + (right.Y-left.Y)*(x-left.X)/max(right.X-left.X, 1)
}

func sortByLeftEdge(components []raster.Component) []raster.Component {
	return slices.SortedFunc(slices.Values(components), func(first, second raster.Component) int { return cmp.Compare(first.Min.X, second.Min.X) })
}
