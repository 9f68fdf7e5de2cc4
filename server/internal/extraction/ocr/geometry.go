package ocr

import (
	"image"
	"iter"
	"math"
	"slices"

	"billwren/internal/extraction/raster"
)

const (
	minLetterHeight = 6
	maxLetterHeight = 220
	// maxLetterCount and maxMarkCount bound the time and memory for an image that is all texture.
	maxLetterCount = 20_000
	maxMarkCount   = 100_000
	// negligibleSkewDegrees moves a line less than the blur of resampling would cost.
	negligibleSkewDegrees = 0.13
	maxSkewDegrees        = 20
)

// selectLetters returns the components that are shaped and inked like printed letters, in order of their top row.
func selectLetters(components iter.Seq[raster.Component]) []raster.Component {
	var letters []raster.Component
	for component := range components {
		shortSide, longSide := min(component.Dx(), component.Dy()), max(component.Dx(), component.Dy())
		if longSide >= 8 && longSide <= 90 && longSide <= 3*shortSide && component.PeakInk >= 70 && len(letters) < maxLetterCount {
			letters = append(letters, component)
		}
	}
	raster.SortByTopRow(letters)
	return letters
}

func findCentre(area image.Rectangle) raster.Point {
	return raster.Point{X: float64(area.Min.X+area.Max.X) / 2, Y: float64(area.Min.Y+area.Max.Y) / 2}
}

// skew describes how text lines lie in an image, about its centre: they are turned by angle radians, and
// perspective changes their slope by convergence for each pixel down the page.
type skew struct{ angle, convergence float64 }

// transformPoint maps a point of the straightened page to the image. Both are relative to their centres.
func (s skew) transformPoint(point raster.Point) raster.Point {
	sine, cosine := math.Sincos(s.angle)
	y := point.Y * (1 + s.convergence*point.X)
	return raster.Point{X: point.X*cosine - y*sine, Y: point.X*sine + y*cosine}
}

// estimateSkew finds the skew that lines up the most letters.
func estimateSkew(letters []raster.Component, width, height int) skew {
	const degree = math.Pi / 180
	convergenceStep := 0.25 * degree / float64(height)
	best, bestScore := skew{}, measureAlignment(letters, skew{}, width, height)
	searchGrid := func(angleStep float64, angleStepCount int, convergenceStep float64, convergenceStepCount int) {
		start := best
		for angleIndex := -angleStepCount; angleIndex <= angleStepCount; angleIndex++ {
			for convergenceIndex := -convergenceStepCount; convergenceIndex <= convergenceStepCount; convergenceIndex++ {
				trial := skew{start.angle + float64(angleIndex)*angleStep, start.convergence + float64(convergenceIndex)*convergenceStep}
				// The margin keeps noise from bending a page that has few lines.
				if score := measureAlignment(letters, trial, width, height); score > bestScore*1.005 {
					best, bestScore = trial, score
				}
			}
		}
	}
	searchGrid(0.25*degree, 4*maxSkewDegrees, 0, 0)
	searchGrid(0.25*degree, 10, 3*convergenceStep, 12)
	searchGrid(0.05*degree, 5, convergenceStep/2, 5)
	if math.Abs(best.angle)+math.Abs(best.convergence)*float64(height)/2 < negligibleSkewDegrees*degree {
		return skew{}
	}
	return best
}

// measureAlignment returns the energy of the projection profile of the letters' top and bottom edges.
func measureAlignment(letters []raster.Component, trial skew, width, height int) float64 {
	binCount := width + height
	tops, bottoms := make([]float32, binCount+2), make([]float32, binCount+2)
	addEdge := func(profile []float32, y float64) {
		position := min(max(y+float64(binCount)/2, 0), float64(binCount))
		fraction := float32(position - math.Floor(position))
		profile[int(position)] += 1 - fraction
		profile[int(position)+1] += fraction
	}
	sine, cosine := math.Sincos(trial.angle)
	for _, letter := range letters {
		centre := findCentre(letter.Rectangle)
		x, y := centre.X-float64(width)/2, centre.Y-float64(height)/2
		straightY := (y*cosine - x*sine) / (1 + trial.convergence*(x*cosine+y*sine))
		addEdge(tops, straightY-float64(letter.Dy())/2)
		addEdge(bottoms, straightY+float64(letter.Dy())/2)
	}
	return measureEnergy(tops) + measureEnergy(bottoms)
}

// measureEnergy sums the squares of a sliding window over profile. With fixed bins, the sum would depend on where
// a line falls in its bin, and that noise can outweigh a false skew on a page with few lines.
func measureEnergy(profile []float32) float64 {
	var energy float32
	for index := 3; index < len(profile); index++ {
		sum := profile[index-3] + profile[index-2] + profile[index-1] + profile[index]
		energy += sum * sum
	}
	return float64(energy)
}

// correctSkew returns grey with its text lines horizontal, enlarged so that no corner is cut off.
func correctSkew(grey *raster.Image, lineSkew skew) *raster.Image {
	if lineSkew == (skew{}) {
		return grey
	}
	sine := math.Abs(math.Sin(lineSkew.angle))
	// The limit on the margins bounds the memory for a very long, narrow image.
	width := grey.Width + min(int(float64(grey.Height)*sine), grey.Width/2)
	height := grey.Height + min(int(float64(grey.Width)*sine), grey.Height/2)
	return grey.Warp(width, height, func(point raster.Point) raster.Point {
		source := lineSkew.transformPoint(raster.Point{X: point.X - float64(width)/2, Y: point.Y - float64(height)/2})
		return raster.Point{X: source.X + float64(grey.Width)/2, Y: source.Y + float64(grey.Height)/2}
	})
}

// findQuantile returns the value at fraction of the sorted, non-empty values. It sorts values in place.
func findQuantile(values []int, fraction float64) int {
	slices.Sort(values)
	return values[int(fraction*float64(len(values)-1)+0.5)]
}

func measureEach(components []raster.Component, measureComponent func(raster.Component) int) []int {
	values := make([]int, len(components))
	for index, component := range components {
		values[index] = measureComponent(component)
	}
	return values
}
