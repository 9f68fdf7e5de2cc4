package ocr

import (
	"image"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
)

// The geometry of a tile, in pixels.
const (
	// tileHeight is the input height of Tesseract's English model, so Tesseract does not resample a tile.
	tileHeight = 36
	// tileMargin is narrow because Tesseract reads a wide blank margin as punctuation.
	tileMargin   = 1
	maxTileWidth = 6000
	// stripWidth is the number of columns that share one row of a bent baseline.
	stripWidth = 12
)

// rendering is one way to draw a region. Different renderings make different recognition errors.
type rendering struct {
	// capHeight and baseline are in pixels of the tile.
	capHeight, baseline float64
	// stretch scales the width.
	stretch float64
	// Ink below whitePoint or above blackPoint, as fractions of the range from paper to stroke, becomes white or black.
	whitePoint, blackPoint float64
	// isSmoothed softens specks and the steps of a 1-bit scan, at some cost to the smallest letters.
	isSmoothed bool
}

// tile is one region drawn for recognition.
type tile struct {
	region *region
	image  *raster.Image
	line   textLine
	// left and step map a column of image to the page.
	left, step float64
	// words have their boxes on the page.
	words []document.Word
}

// drawTile draws a region as black text on white.
func drawTile(source *region, style rendering) *tile {
	line := source.measureLine()
	bounds := source.bounds.Inset(-max(2, line.capHeight/6)) // The margin holds the faint edges of the strokes.
	stepY := float64(line.capHeight) / style.capHeight
	step := raster.Point{X: max(stepY/style.stretch, float64(bounds.Dx())/maxTileWidth), Y: stepY}
	levels := style.computeLevels(source.measureInkRange(bounds))

	width := int(float64(bounds.Dx()) / step.X)
	drawn := raster.NewImage(width+2*tileMargin, tileHeight)
	drawn.FillRectangle(image.Rect(0, 0, drawn.Width, tileHeight), raster.White)
	for start := 0; start < width; start += stripWidth {
		left := float64(bounds.Min.X) + float64(start)*step.X
		top := line.findBaseline(left+stripWidth/2*step.X) - style.baseline*step.Y
		strip := source.ink.ResampleCubic(raster.Point{X: left, Y: top}, step, min(stripWidth, width-start), tileHeight)
		for y := range tileHeight {
			if pageY := int(top + (float64(y)+0.5)*step.Y); pageY < bounds.Min.Y || pageY >= bounds.Max.Y {
				continue
			}
			for x, ink := range strip.Row(y) {
				drawn.Row(y)[tileMargin+start+x] = levels[ink]
			}
		}
	}
	if style.isSmoothed {
		drawn = drawn.Smooth()
	}
	drawnTile := &tile{region: source, image: drawn, line: line, left: float64(bounds.Min.X) - tileMargin*step.X, step: step.X}
	if source.isBoxed {
		drawnTile.removeGaps()
	}
	return drawnTile
}

// measureInkRange returns the ink level of the paper along the top and bottom of bounds, and that of the strokes.
// Noisy paper has some ink, which Tesseract would read as full stops and hyphens between words.
func (r *region) measureInkRange(bounds image.Rectangle) (paperInk, peakInk int) {
	var paperInks []int
	for x := bounds.Min.X; x < bounds.Max.X; x++ {
		paperInks = append(paperInks, int(r.ink.At(x, bounds.Min.Y)), int(r.ink.At(x, bounds.Max.Y-1)))
	}
	peakInk = findQuantile(measureEach(r.letters, func(letter raster.Component) int { return int(letter.PeakInk) }), 0.5)
	return min(findQuantile(paperInks, 0.7), peakInk/4), peakInk
}

// computeLevels returns the grey level of each ink value.
func (r rendering) computeLevels(paperInk, peakInk int) (levels [raster.White + 1]uint8) {
	for ink := range levels {
		coverage := (float64(ink-paperInk)/float64(peakInk-paperInk) - r.whitePoint) / (r.blackPoint - r.whitePoint)
		levels[ink] = uint8(raster.White * (1 - min(max(coverage, 0), 1)))
	}
	return levels
}

// removeGaps keeps only the columns of the letters, at the spacing of ordinary text.
func (t *tile) removeGaps() {
	margin := float64(t.line.capHeight) / 8
	var columns []int
	for _, letter := range sortByLeftEdge(t.region.letters) {
		left, right := float64(letter.Min.X)-margin-t.left, float64(letter.Max.X)+margin-t.left
		for x := int(left / t.step); x <= int(right/t.step); x++ {
			columns = append(columns, x)
		}
	}
	packed := raster.NewImage(len(columns), tileHeight)
	for y := range tileHeight {
		for x, column := range columns {
			packed.Row(y)[x] = t.image.At(column, y)
		}
	}
	t.image = packed
}

// mapToPage gives every word of a region the same rows, with the height of its font, as the text layer of a PDF does.
func (t *tile) mapToPage(box document.Box) document.Box {
	baseline, capHeight := t.line.findBaseline(findCentre(t.region.bounds).X), float64(t.line.capHeight)
	return document.Box{Left: t.left + box.Left*t.step, Top: baseline - 1.25*capHeight, Right: t.left + box.Right*t.step, Bottom: baseline + 0.3*capHeight}
}
