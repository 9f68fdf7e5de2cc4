package ocr

import (
	"cmp"
	"image"
	"slices"

	"billwren/internal/extraction/raster"
)

// region is a run of letters on one baseline, in one size and polarity.
type region struct {
	bounds   image.Rectangle
	polarity raster.Polarity
	// ink is the whole page in that polarity.
	ink     *raster.Image
	letters []raster.Component
	marks   []raster.Component
	// isBoxed marks one word whose characters stand apart, each in its own box.
	isBoxed bool
}

// maxLetterGap, in letter heights, spans a space or a comma in a monospaced font.
const maxLetterGap = 1.9

const (
	maxFragmentLetterCount = 3
	minLeaderDotCount      = 3
)

// detectRegions finds the text of one polarity, and returns it with the ink image that it refers to.
func detectRegions(grey *raster.Image, polarity raster.Polarity, letterHeight, inkPercent int) ([]*region, *raster.Image) {
	ink := grey.MeasureInk(polarity)
	mask := ink.Binarise(inkPercent)
	horizontalRules := raster.EraseRules(mask, ink, letterHeight)
	var letters, marks []raster.Component
	for component := range raster.FindComponents(mask, ink) {
		width, height := component.Dx(), component.Dy()
		switch {
		case component.PeakInk < 55 || component.PixelCount < 3 || height > maxLetterHeight:
		case component.IsCellBorder(horizontalRules, letterHeight):
		case height > 3*letterHeight && (component.PixelCount*7 < width*height || component.PeakInk < 75):
			// Headlines are dense and strongly inked. This is grain, or the outline of a box.
		case height > letterHeight && width > 2*height && component.PixelCount*7 > width*height*6:
			// This is a piece of a filled band.
		case height < max(minLetterHeight, letterHeight*2/5):
			if width <= 2*letterHeight && len(marks) < maxMarkCount {
				marks = append(marks, component)
			}
		case width <= 14*height && height <= 16*width && len(letters) < maxLetterCount:
			letters = append(letters, component)
		}
	}
	raster.SortByTopRow(letters)
	raster.SortByTopRow(marks)
	letters = removeCellBorders(chainLetters(letters, polarity), ink, letterHeight)
	// A long region of texture must go before it can absorb text. A short one may be part of a line.
	regions := slices.DeleteFunc(chainLetters(letters, polarity), func(candidate *region) bool {
		return len(candidate.letters) > maxFragmentLetterCount && !candidate.looksLikeText(grey, letterHeight)
	})
	regions = slices.DeleteFunc(absorbFragments(regions), func(candidate *region) bool { return !candidate.looksLikeText(grey, letterHeight) })
	regions = joinBoxedCharacters(regions)
	for _, current := range regions {
		current.ink = ink
		current.attachMarks(marks)
	}
	return joinNeighbours(regions), ink
}

// chainLetters sweeps from left to right and appends each letter to the region that it continues best.
func chainLetters(letters []raster.Component, polarity raster.Polarity) []*region {
	slices.SortFunc(letters, func(first, second raster.Component) int { return cmp.Compare(first.Min.X, second.Min.X) })
	var regions, openRegions []*region
	for _, letter := range letters {
		openRegions = slices.DeleteFunc(openRegions, func(candidate *region) bool {
			return float64(letter.Min.X-candidate.bounds.Max.X) > maxLetterGap*float64(candidate.bounds.Dy())
		})
		var best *region
		bestFit := 0.0
		for _, candidate := range openRegions {
			if fit := candidate.measureFit(letter); fit > bestFit {
				best, bestFit = candidate, fit
			}
		}
		if best == nil {
			best = &region{polarity: polarity}
			regions, openRegions = append(regions, best), append(openRegions, best)
		}
		best.letters, best.bounds = append(best.letters, letter), best.bounds.Union(letter.Rectangle)
	}
	return regions
}

// measureFit returns how well letter continues the region, or 0 when it does not.
func (r *region) measureFit(letter raster.Component) float64 {
	if letter.Min.Y >= r.bounds.Max.Y || letter.Max.Y <= r.bounds.Min.Y {
		return 0
	}
	bestFit := 0.0
	for _, previous := range r.letters[max(0, len(r.letters)-3):] {
		shorter, taller := float64(min(previous.Dy(), letter.Dy())), float64(max(previous.Dy(), letter.Dy()))
		overlap := float64(min(previous.Max.Y, letter.Max.Y) - max(previous.Min.Y, letter.Min.Y))
		gap := float64(letter.Min.X - r.bounds.Max.X)
		if overlap >= 0.62*shorter && taller <= 2.1*shorter && gap <= maxLetterGap*min(taller, 1.3*shorter) {
			bestFit = max(bestFit, overlap/taller)
		}
	}
	return bestFit
}

// absorbFragments merges a region into a longer one on the same line that overlaps or touches it. Such
// regions are the punctuation of large type and the pieces of broken letters.
func absorbFragments(regions []*region) []*region {
	slices.SortStableFunc(regions, func(first, second *region) int { return cmp.Compare(len(second.letters), len(first.letters)) })
	var hosts []*region
	// reaches stay fixed, or a host would grow with each fragment until it covered the page.
	var reaches []image.Rectangle
	for _, current := range regions {
		height := current.bounds.Dy()
		hostIndex := slices.IndexFunc(reaches, func(reach image.Rectangle) bool {
			isSimilarSize := len(current.letters) <= maxFragmentLetterCount || height*2 >= reach.Dy()
			return isSimilarSize && reach.Intersect(current.bounds).Dy()*2 >= height && height*3 <= reach.Dy()*4
		})
		if hostIndex < 0 {
			hosts = append(hosts, current)
			reaches = append(reaches, image.Rect(current.bounds.Min.X-height/2, current.bounds.Min.Y, current.bounds.Max.X+height/2, current.bounds.Max.Y))
			continue
		}
		host := hosts[hostIndex]
		host.bounds = host.bounds.Union(current.bounds)
		if height*2 < reaches[hostIndex].Dy() {
			host.marks = append(host.marks, current.letters...)
		} else {
			host.letters = append(host.letters, current.letters...)
		}
	}
	return hosts
}

// joinNeighbours merges regions that follow each other closely on one line. Chaining compares single letters,
// so a broken letter, or one that touches a comma, can split a number such as 2,572.41 into two.
func joinNeighbours(regions []*region) []*region {
	slices.SortStableFunc(regions, func(first, second *region) int { return cmp.Compare(first.bounds.Min.X, second.bounds.Min.X) })
	var joined []*region
	for _, current := range regions {
		hostIndex := slices.IndexFunc(joined, current.continuesLine)
		if hostIndex < 0 {
			joined = append(joined, current)
			continue
		}
		joined[hostIndex].addRegion(current)
	}
	return joined
}

func (r *region) addRegion(other *region) {
	r.bounds = r.bounds.Union(other.bounds)
	r.letters, r.marks = append(r.letters, other.letters...), append(r.marks, other.marks...)
}

// continuesLine reports whether the region has about the height and rows of previous, and starts near its end.
func (r *region) continuesLine(previous *region) bool {
	shorter, taller := min(r.bounds.Dy(), previous.bounds.Dy()), max(r.bounds.Dy(), previous.bounds.Dy())
	overlap := min(r.bounds.Max.Y, previous.bounds.Max.Y) - max(r.bounds.Min.Y, previous.bounds.Min.Y)
	isAdjacent := r.bounds.Min.X-previous.bounds.Max.X <= taller
	return isAdjacent && overlap*3 >= shorter*2 && taller <= 2*shorter && !r.isBoxed && !previous.isBoxed
}

// looksLikeText rejects wood grain, paper edges, bar codes and the gaps between letters of the other polarity.
func (r *region) looksLikeText(grey *raster.Image, letterHeight int) bool {
	height := findQuantile(measureEach(r.letters, raster.Component.Dy), 0.75)
	width := findQuantile(measureEach(r.letters, raster.Component.Dx), 0.75)
	switch {
	case height*2 < letterHeight && len(r.letters) < 4,
		len(r.letters) >= 20 && height*4 < letterHeight*3 && width > height, // A row of equals signs.
		r.bounds.Dy() > 3*height+r.bounds.Dx()/50,
		height > 5*width && (len(r.letters) > 3 || height > 2*letterHeight),
		r.polarity == raster.LightOnDark && len(r.letters) < 2:
		return false
	}
	// A shadow can cross a long line, so either end may show the contrast.
	const sampleLength = 8
	if length := sampleLength * height; r.bounds.Dx() > length && len(r.letters) >= sampleLength {
		start, end := r.bounds, r.bounds
		start.Max.X, end.Min.X = start.Min.X+length, end.Max.X-length
		return hasPlainBorder(grey, start, r.polarity) || hasPlainBorder(grey, end, r.polarity)
	}
	return hasPlainBorder(grey, r.bounds, r.polarity)
}

// hasPlainBorder reports whether the pixels around bounds have the background level of polarity.
func hasPlainBorder(grey *raster.Image, bounds image.Rectangle, polarity raster.Polarity) bool {
	var interior []int
	for x := bounds.Min.X; x < bounds.Max.X; x++ {
		interior = append(interior, int(grey.At(x, bounds.Min.Y+bounds.Dy()*2/5)), int(grey.At(x, bounds.Min.Y+bounds.Dy()*3/5)))
	}
	var border []int
	outline := bounds.Inset(-3)
	for x := outline.Min.X; x < outline.Max.X; x += 2 {
		border = append(border, int(grey.At(x, outline.Min.Y)), int(grey.At(x, outline.Max.Y-1)))
	}
	for y := outline.Min.Y; y < outline.Max.Y; y += 2 {
		border = append(border, int(grey.At(outline.Min.X, y)), int(grey.At(outline.Max.X-1, y)))
	}
	darkLevel, lightLevel := findQuantile(interior, 0.03), findQuantile(interior, 0.97)
	if polarity == raster.LightOnDark {
		return lightLevel-darkLevel >= 40 && findQuantile(border, 0.93) < darkLevel+(lightLevel-darkLevel)*2/5
	}
	isSolid := findQuantile(interior, 0.85)-darkLevel < 22 && bounds.Dx() > bounds.Dy()
	return !isSolid && findQuantile(border, 0.65) > darkLevel+max(22, (lightLevel-darkLevel)/2)
}

// attachMarks extends the region over adjacent punctuation, but not over the start of a row of dot leaders.
// marks must be in order of their top row.
func (r *region) attachMarks(marks []raster.Component) {
	letters, height := r.bounds, r.bounds.Dy()
	findFirstBelow := func(y int) int {
		index, _ := slices.BinarySearchFunc(marks, y, func(mark raster.Component, top int) int { return cmp.Compare(mark.Min.Y, top) })
		return index
	}
	marksInRow := marks[findFirstBelow(letters.Min.Y-height/4):findFirstBelow(letters.Max.Y)]
	selectMarks := func(left, right int) []raster.Component {
		return slices.DeleteFunc(slices.Clone(marksInRow), func(mark raster.Component) bool { return mark.Min.X < left || mark.Max.X > right })
	}
	left, right := letters.Min.X-height*3/4, letters.Max.X+height*3/4
	if len(selectMarks(left-3*height, left)) >= minLeaderDotCount {
		left = letters.Min.X
	}
	if len(selectMarks(right, right+3*height)) >= minLeaderDotCount {
		right = letters.Max.X
	}
	attached := selectMarks(left, right)
	for _, mark := range marks[findFirstBelow(letters.Max.Y):findFirstBelow(letters.Max.Y+height/2)] {
		if r.isUnderscore(mark) {
			attached = append(attached, mark)
		}
	}
	for _, mark := range attached {
		r.marks, r.bounds = append(r.marks, mark), r.bounds.Union(mark.Rectangle)
	}
}

// isUnderscore reports whether mark is a flat stroke under the baseline that fills a gap between two letters.
func (r *region) isUnderscore(mark raster.Component) bool {
	if mark.Dx() < 2*mark.Dy() || mark.Min.X <= r.bounds.Min.X || mark.Max.X >= r.bounds.Max.X {
		return false
	}
	// The nearest letter gives the baseline, which can slope.
	measureOverlap := func(letter raster.Component) int {
		return min(letter.Max.X, mark.Max.X) - max(letter.Min.X, mark.Min.X)
	}
	nearest := slices.MaxFunc(r.letters, func(first, second raster.Component) int {
		return cmp.Compare(measureOverlap(first), measureOverlap(second))
	})
	depth := mark.Max.Y - nearest.Max.Y
	return measureOverlap(nearest)*3 <= mark.Dx() && mark.Dx()*2 >= nearest.Dy() && depth > 0 && depth*2 <= nearest.Dy()
}

func computeMagnitude(value int) int { return max(value, -value) }

func countTrue(condition bool) int {
	if condition {
		return 1
	}
	return 0
}
