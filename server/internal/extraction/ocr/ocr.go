// Package ocr turns an image of a page into positioned words. It finds the text itself, and uses Tesseract
// only to recognise the characters.
package ocr

import (
	"context"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
)

const (
	// minLetterCount is the fewest letters on a page that is not blank.
	minLetterCount = 5
	// Text in the wrong orientation has a legibility below 0.3.
	minLegibility      = 0.45
	maxNoiseLegibility = 0.12
)

var standardRendering = rendering{capHeight: 19, baseline: 25.5, stretch: 1, whitePoint: 0, blackPoint: 0.8, isSmoothed: true}

// Scan is a recognised page. It keeps the page's pixels, so that parts of it can be read again.
type Scan struct {
	layout *layout
	// readings holds the words of each of layout.regions.
	readings [][]document.Word
}

// Read recognises the text of grey, in any orientation. grey comes from ScaleToWorkingSize.
// priorEnlargement is the factor by which grey already exceeds the resolution of its source, or 1.
// It returns nil for a page with no legible text.
func Read(ctx context.Context, grey *raster.Image, priorEnlargement float64) (*Scan, error) {
	enlargement := chooseEnlargement(grey)
	grey = grey.Scale(enlargement)
	letters := findLetters(grey)
	if len(letters) < minLetterCount {
		return nil, nil
	}
	rotations := []int{0, 90}
	if isSideways(letters) {
		slices.Reverse(rotations)
	}
	// The estimated orientation comes first. The other three are tried only while the text is illegible.
	var best *Scan
	for _, rotation := range rotations {
		for _, isTurnedOver := range []bool{false, true} {
			page := detectLayout(grey, letters, rotation, priorEnlargement*enlargement)
			if isTurnedOver {
				page.turnOver()
			}
			scan, err := recogniseLayout(ctx, page)
			if err != nil {
				return nil, err
			}
			if legibleCount, totalCount := scan.countCharacters(); float64(legibleCount) > minLegibility*float64(totalCount) {
				return scan, nil
			}
			if best == nil || scan.isMoreLegible(best) {
				best = scan
			}
		}
	}
	if legibleCount, totalCount := best.countCharacters(); float64(legibleCount) < maxNoiseLegibility*float64(totalCount) {
		return nil, nil
	}
	return best, nil
}

func recogniseLayout(ctx context.Context, page *layout) (*Scan, error) {
	tiles := make([]*tile, len(page.regions))
	for index, current := range page.regions {
		tiles[index] = drawTile(current, standardRendering)
	}
	if err := recogniseTiles(ctx, tiles); err != nil {
		return nil, err
	}
	scan := &Scan{layout: page}
	for _, current := range tiles {
		scan.readings = append(scan.readings, current.words)
	}
	return scan, nil
}

// countCharacters counts the characters in words of three or more, and those among them read with confidence.
func (s *Scan) countCharacters() (legibleCount, totalCount int) {
	for _, word := range slices.Concat(s.readings...) {
		if len(word.Text) >= 3 {
			totalCount += len(word.Text)
			legibleCount += len(word.Text) * countTrue(word.Confidence >= 0.75)
		}
	}
	return legibleCount, totalCount
}

func (s *Scan) isMoreLegible(other *Scan) bool {
	legibleCount, _ := s.countCharacters()
	otherLegibleCount, _ := other.countCharacters()
	return legibleCount > otherLegibleCount
}

// GetRotation returns the clockwise degrees that make the source image upright.
func (s *Scan) GetRotation() int { return s.layout.rotation }

// BuildPage returns the words, with boxes in pixels of the straightened page.
func (s *Scan) BuildPage() document.Page {
	size := s.layout.measureSize()
	page := document.Page{Width: float64(size.X), Height: float64(size.Y)}
	for _, reading := range s.readings {
		if !isNoise(reading) {
			page.Words = append(page.Words, reading...)
		}
	}
	return page
}

// isNoise reports whether a reading is what Tesseract makes of a logo, a border, a stain or a texture.
func isNoise(reading []document.Word) bool {
	characterCount := 0
	for _, word := range reading {
		characterCount += len(word.Text)
	}
	confidence := averageConfidence(reading)
	isCellBorder := characterCount == 1 && strings.ContainsAny(reading[0].Text, "|Il![]")
	return isCellBorder || characterCount <= 2 && (confidence < 0.6 || confidence < 0.75 && countDigits(reading) == 0) || confidence < 0.3 && countDigits(reading) < 4 && characterCount < 6
}

// MapToUpright converts a box of BuildPage to fractions of the upright image, which is rotated but not straightened.
func (s *Scan) MapToUpright(box document.Box) document.Box {
	size, uprightSize := s.layout.measureSize(), s.layout.uprightSize
	mapCorner := func(x, y float64) document.Box {
		point := s.layout.skew.transformPoint(raster.Point{X: x - float64(size.X)/2, Y: y - float64(size.Y)/2})
		x, y = point.X/float64(uprightSize.X)+0.5, point.Y/float64(uprightSize.Y)+0.5
		return document.Box{Left: x, Top: y, Right: x, Bottom: y}
	}
	return mapCorner(box.Left, box.Top).Union(mapCorner(box.Right, box.Top)).
		Union(mapCorner(box.Left, box.Bottom)).Union(mapCorner(box.Right, box.Bottom))
}
