package ocr

import (
	"context"
	"image"
	"slices"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
	"billwren/internal/extraction/subprocess"
)

// Program is the executable that this package runs.
const Program = "tesseract"

// The geometry of a sheet, in pixels.
const (
	sheetCapHeight = 24
	sheetRowHeight = 60
	sheetBaseline  = 40
	sheetGap       = 44
	sheetRowWidth  = 1500
	// Tesseract refuses an image with a side above 32,767 pixels.
	maxSheetSide = 30_000
)

// rendering is one way to draw a region. Different renderings make different recognition errors.
type rendering struct {
	// stretch scales the width.
	stretch float64
	// Ink below whitePoint or above blackPoint, as fractions of the region's peak, becomes white or black.
	whitePoint, blackPoint float64
}

// tile is one region drawn for recognition.
type tile struct {
	region *region
	image  *raster.Image
	// origin and step map a pixel of image to the page.
	origin, step raster.Point
	// position is the top left corner of image on the sheet.
	position image.Point
}

// drawTile draws a region as black text on white, with capitals sheetCapHeight high.
func (l *layout) drawTile(source *region, style rendering) *tile {
	capTop, baseline := source.measureLine()
	stepY := float64(baseline-capTop) / sheetCapHeight
	bounds := source.bounds.Inset(-2)
	step := raster.Point{X: max(stepY/style.stretch, float64(bounds.Dx())/(maxSheetSide/4)), Y: stepY}
	origin := raster.Point{X: float64(bounds.Min.X), Y: float64(baseline) - sheetBaseline*stepY}
	drawn := l.inks[source.polarity].ResampleCubic(origin, step, int(float64(bounds.Dx())/step.X)+1, sheetRowHeight)

	peak := float64(findQuantile(measureEach(source.letters, func(letter raster.Component) int { return int(letter.PeakInk) }), 0.5))
	var levels [raster.White + 1]uint8
	for ink := range levels {
		coverage := (float64(ink)/peak - style.whitePoint) / (style.blackPoint - style.whitePoint)
		levels[ink] = uint8(raster.White * (1 - min(max(coverage, 0), 1)))
	}
	for y := range drawn.Height {
		pageY := int(origin.Y + (float64(y)+0.5)*step.Y)
		isInside := pageY >= bounds.Min.Y && pageY < bounds.Max.Y && y > 4 && y < sheetRowHeight-4
		row := drawn.Row(y)
		for x, ink := range row {
			row[x] = raster.White
			if isInside {
				row[x] = levels[ink]
			}
		}
	}
	return &tile{region: source, image: drawn, origin: origin, step: step}
}

// composeSheet packs tiles into rows of uniform text, which spares Tesseract the page layout analysis that
// causes most of its errors on forms. It sets each tile's position.
func composeSheet(tiles []*tile) *raster.Image {
	cursor, width := image.Pt(sheetGap, 0), 0
	for _, current := range tiles {
		if cursor.X > sheetGap && cursor.X+current.image.Width > sheetRowWidth {
			cursor = image.Pt(sheetGap, cursor.Y+sheetRowHeight)
		}
		current.position = cursor
		cursor.X += current.image.Width + sheetGap
		width = max(width, cursor.X)
	}
	height := min(cursor.Y+sheetRowHeight, maxSheetSide)
	sheet := &raster.Image{Width: width, Height: height, Pixels: slices.Repeat([]uint8{raster.White}, width*height)}
	for _, current := range tiles {
		for y := range min(sheetRowHeight, height-current.position.Y) {
			copy(sheet.Row(current.position.Y + y)[current.position.X:], current.image.Row(y))
		}
	}
	return sheet
}

// recogniseTiles returns the words of each tile, with boxes on the page.
func recogniseTiles(ctx context.Context, tiles []*tile) ([][]document.Word, error) {
	readings := make([][]document.Word, len(tiles))
	if len(tiles) == 0 {
		return readings, nil
	}
	output, err := subprocess.Run(ctx, composeSheet(tiles).EncodePGM(), Program,
		"stdin", "stdout", "--psm", "6", "--dpi", "300", "-c", "tessedit_do_invert=0", "tsv")
	if err != nil {
		return nil, err
	}
	for _, word := range document.ParseTSV(output, document.ReadOnce)[1] {
		centre := image.Pt(int(word.Box.CentreX()), int(word.Box.CentreY()))
		index := slices.IndexFunc(tiles, func(candidate *tile) bool {
			return centre.In(image.Rect(-sheetGap/2, 0, candidate.image.Width+sheetGap/2, sheetRowHeight).Add(candidate.position))
		})
		if index >= 0 {
			word.Box = tiles[index].mapToPage(word.Box)
			readings[index] = append(readings[index], word)
		}
	}
	return readings, nil
}

// mapToPage gives every word of a region the height of its font, as the text layer of a PDF does.
func (t *tile) mapToPage(box document.Box) document.Box {
	mapX := func(x float64) float64 {
		return t.origin.X + min(max(x-float64(t.position.X), 0), float64(t.image.Width))*t.step.X
	}
	return document.Box{
		Left:   mapX(box.Left),
		Top:    t.origin.Y + (sheetBaseline-1.25*sheetCapHeight)*t.step.Y,
		Right:  mapX(box.Right),
		Bottom: t.origin.Y + (sheetBaseline+0.3*sheetCapHeight)*t.step.Y,
	}
}
