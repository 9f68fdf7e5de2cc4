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

// layout is the text regions of a straightened page.
type layout struct {
	// rotation is the clockwise degrees from the source image to the upright image.
	rotation    int
	uprightSize image.Point
	skew        skew
	inks        [2]*raster.Image // by raster.Polarity
	regions     []*region
}

// ScaleToWorkingSize returns grey at the resolution that Read expects.
func ScaleToWorkingSize(grey *raster.Image) *raster.Image {
	pixelCount := float64(grey.Width * grey.Height)
	if pixelCount >= minWorkingPixelCount && pixelCount <= maxWorkingPixelCount {
		return grey
	}
	return grey.Scale(min(math.Sqrt(maxWorkingPixelCount/pixelCount), maxEnlargement))
}

func findLetters(grey *raster.Image) []raster.Component {
	ink := grey.MeasureInk(raster.DarkOnLight)
	return selectLetters(raster.FindComponents(ink.Binarise(), ink))
}

// detectLayout straightens grey and finds its text. letters are those of grey. rotation is 0 or 90, and makes
// the lines horizontal; the result adds 180 when they are then upside down.
func detectLayout(grey *raster.Image, letters []raster.Component, rotation int) *layout {
	if rotation == 90 {
		letters = slices.Clone(letters)
		for index, letter := range letters {
			letters[index].Rectangle = image.Rect(grey.Height-letter.Max.Y, letter.Min.X, grey.Height-letter.Min.Y, letter.Max.X)
		}
		grey = grey.Rotate(rotation)
	}
	page := &layout{rotation: rotation, uprightSize: image.Pt(grey.Width, grey.Height), skew: estimateSkew(letters, grey.Width, grey.Height)}
	straightened := correctSkew(grey, page.skew)
	letterHeight := min(findQuantile(measureEach(letters, raster.Component.Dy), 0.6), 30)

	var darkRegions, lightRegions []*region
	var group sync.WaitGroup
	group.Go(func() {
		lightRegions, page.inks[raster.LightOnDark] = detectRegions(straightened, raster.LightOnDark, letterHeight)
	})
	darkRegions, page.inks[raster.DarkOnLight] = detectRegions(straightened, raster.DarkOnLight, letterHeight)
	group.Wait()

	page.regions = resolvePolarity(append(darkRegions, lightRegions...))
	if isUpsideDown(page.regions) {
		page.turnOver()
	}
	return page
}

// resolvePolarity drops each region that lies inside a larger one of the other polarity: it is the holes in
// that region's letters.
func resolvePolarity(regions []*region) []*region {
	computeArea := func(area image.Rectangle) int { return area.Dx() * area.Dy() }
	// Light text has passed a stricter test than dark text, so a word of it outranks any dark region.
	computeRank := func(candidate *region) int {
		isLightWord := candidate.polarity == raster.LightOnDark && len(candidate.letters) > maxFragmentLetterCount
		return computeArea(candidate.bounds) + countTrue(isLightWord)*maxWorkingPixelCount
	}
	slices.SortStableFunc(regions, func(first, second *region) int { return cmp.Compare(computeRank(second), computeRank(first)) })
	var kept []*region
	for _, current := range regions {
		isHoles := slices.ContainsFunc(kept, func(host *region) bool {
			return host.polarity != current.polarity && len(host.letters) > 1 && host.bounds.Dy() < 6*current.bounds.Dy() &&
				computeArea(host.bounds.Intersect(current.bounds))*2 > computeArea(current.bounds)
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
