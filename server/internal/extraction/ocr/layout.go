package ocr

import (
	"cmp"
	"image"
	"math"
	"slices"
	"sync"

	"billwren/internal/extraction/raster"
)

// Images are scaled into this range of pixel counts, where body text is 15 to 30 pixels high.
const (
	minWorkingPixelCount = 3_500_000
	maxWorkingPixelCount = 6_500_000
	maxEnlargement       = 3
	// maxRegionCount bounds the recognition time of one page. The largest regions are kept.
	maxRegionCount = 900
)

// A pixel is part of a letter when it has this percentage of the strongest ink nearby.
const (
	standardInkPercent = 50
	// Strokes thinner than a pixel of the source are faint in places, and would break at standardInkPercent.
	// This level joins neighbouring letters in a blurred photo, so only low-resolution images use it.
	lowResolutionInkPercent     = 35
	minLowResolutionEnlargement = 2
)

// layout is the text regions of a straightened page.
type layout struct {
	// rotation is the clockwise degrees from the source image to the upright image.
	rotation int
	// enlargement is the number of pixels here for each pixel of the source image.
	enlargement float64
	uprightSize image.Point
	skew        skew
	// inks is indexed by raster.Polarity. A page without light text has only the dark ink.
	inks    []*raster.Image
	regions []*region
}

// ScaleToWorkingSize reduces grey to the largest size that Read accepts.
func ScaleToWorkingSize(grey *raster.Image) *raster.Image {
	return grey.Scale(min(math.Sqrt(maxWorkingPixelCount/float64(grey.Width*grey.Height)), 1))
}

// chooseEnlargement returns the factor that brings a small image up to the working size.
func chooseEnlargement(grey *raster.Image) float64 {
	pixelCount := float64(grey.Width * grey.Height)
	if pixelCount >= minWorkingPixelCount {
		return 1
	}
	return min(math.Sqrt(maxWorkingPixelCount/pixelCount), maxEnlargement)
}

func findLetters(grey *raster.Image) []raster.Component {
	ink := grey.MeasureInk(raster.DarkOnLight)
	return selectLetters(raster.FindComponents(ink.Binarise(standardInkPercent), ink))
}

// detectLayout straightens grey and finds its text. letters are those of grey. rotation is 0 or 90, and makes
// the lines horizontal; the result adds 180 when they are then upside down.
func detectLayout(grey *raster.Image, letters []raster.Component, rotation int, enlargement float64) *layout {
	if rotation == 90 {
		letters = slices.Clone(letters)
		for index, letter := range letters {
			letters[index].Rectangle = image.Rect(grey.Height-letter.Max.Y, letter.Min.X, grey.Height-letter.Min.Y, letter.Max.X)
		}
		grey = grey.Rotate(rotation)
	}
	page := &layout{rotation: rotation, enlargement: enlargement, uprightSize: image.Pt(grey.Width, grey.Height), skew: estimateSkew(letters, grey.Width, grey.Height)}
	straightened := correctSkew(grey, page.skew)
	letterHeight := min(findQuantile(measureEach(letters, raster.Component.Dy), 0.6), 30)
	inkPercent := standardInkPercent
	if enlargement >= minLowResolutionEnlargement {
		inkPercent = lowResolutionInkPercent
	}

	var darkRegions, lightRegions []*region
	var darkInk, lightInk *raster.Image
	var group sync.WaitGroup
	group.Go(func() {
		lightRegions, lightInk = detectRegions(straightened, raster.LightOnDark, letterHeight, inkPercent)
	})
	darkRegions, darkInk = detectRegions(straightened, raster.DarkOnLight, letterHeight, inkPercent)
	group.Wait()

	page.regions = resolvePolarity(append(darkRegions, lightRegions...))
	// Every page of a file stays in memory until Reread, so an unused ink image is released here.
	page.inks = []*raster.Image{darkInk}
	if slices.ContainsFunc(page.regions, func(current *region) bool { return current.polarity == raster.LightOnDark }) {
		page.inks = append(page.inks, lightInk)
	}
	if isUpsideDown(page.regions) {
		page.turnOver()
	}
	return page
}

// resolvePolarity drops each region that lies inside a larger one of the other polarity: it is the holes in
// that region's letters.
func resolvePolarity(regions []*region) []*region {
	computeArea := func(area image.Rectangle) int { return area.Dx() * area.Dy() }
	// Blurred letters touch, so a word can have few components.
	isLightWord := func(candidate *region) bool {
		return candidate.polarity == raster.LightOnDark && (len(candidate.letters) > maxFragmentLetterCount || candidate.bounds.Dx() > 3*candidate.bounds.Dy())
	}
	// Light text has passed a stricter test than dark text, so a word of it outranks any dark region.
	computeRank := func(candidate *region) int {
		return computeArea(candidate.bounds) + countTrue(isLightWord(candidate))*maxWorkingPixelCount
	}
	slices.SortStableFunc(regions, func(first, second *region) int { return cmp.Compare(computeRank(second), computeRank(first)) })
	var kept []*region
	for _, current := range regions {
		isHoles := slices.ContainsFunc(kept, func(host *region) bool {
			// The fill above and below a light word can look like dark letters that only partly overlap it.
			overlapArea := computeArea(host.bounds.Intersect(current.bounds))
			isInside := overlapArea*2 > computeArea(current.bounds) || isLightWord(host) && overlapArea*8 > computeArea(current.bounds)
			return isInside && host.polarity != current.polarity && len(host.letters) > 1 && host.bounds.Dy() < 6*current.bounds.Dy()
		})
		if !isHoles && len(kept) < maxRegionCount {
			kept = append(kept, current)
		}
	}
	return kept
}

func (l *layout) measureSize() image.Point {
	return image.Pt(l.inks[raster.DarkOnLight].Width, l.inks[raster.DarkOnLight].Height)
}

// turnOver rotates the layout by 180 degrees.
func (l *layout) turnOver() {
	l.rotation = (l.rotation + 180) % 360
	l.skew.convergence = -l.skew.convergence
	for _, ink := range l.inks {
		slices.Reverse(ink.Pixels)
	}
	for _, current := range l.regions {
		current.turnOver(l.measureSize())
	}
}
