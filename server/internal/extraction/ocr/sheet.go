package ocr

import (
	"context"
	"slices"

	"golang.org/x/sync/errgroup"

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
	sheetMargin    = 20
	maxTileWidth   = 6000
	// Tesseract refuses an image with a side above 32,767 pixels.
	maxSheetRowCount   = 500
	maxSheetPixelCount = 12_000_000
)

// Recognition time is measured in pixels of tile width.
const (
	rowCost = 40
	// minSheetCost keeps the time to start Tesseract small beside the time to recognise a sheet.
	minSheetCost     = 5000
	sheetConcurrency = 2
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
	// words have their boxes on the page.
	words []document.Word
}

// drawTile draws a region as black text on white, with capitals sheetCapHeight high.
func drawTile(source *region, style rendering) *tile {
	capTop, baseline := source.measureLine()
	stepY := float64(baseline-capTop) / sheetCapHeight
	bounds := source.bounds.Inset(-max(2, (baseline-capTop)/6)) // The margin holds the faint edges of the strokes.
	step := raster.Point{X: max(stepY/style.stretch, float64(bounds.Dx())/maxTileWidth), Y: stepY}
	origin := raster.Point{X: float64(bounds.Min.X), Y: float64(baseline) - sheetBaseline*stepY}
	drawn := source.ink.ResampleCubic(origin, step, int(float64(bounds.Dx())/step.X)+1, sheetRowHeight)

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

// composeSheet stacks tiles into one column of uniform text. That spares Tesseract the page layout analysis,
// which causes most of its errors on forms. Several tiles in a row would make it drop spaces.
func composeSheet(tiles []*tile) *raster.Image {
	width := 0
	for _, current := range tiles {
		width = max(width, current.image.Width+2*sheetMargin)
	}
	height := len(tiles) * sheetRowHeight
	sheet := &raster.Image{Width: width, Height: height, Pixels: slices.Repeat([]uint8{raster.White}, width*height)}
	for index, current := range tiles {
		for y := range sheetRowHeight {
			copy(sheet.Row(index*sheetRowHeight + y)[sheetMargin:], current.image.Row(y))
		}
	}
	return sheet
}

// divideIntoSheets groups tiles of similar width into sheets that take about equally long to recognise.
func divideIntoSheets(tiles []*tile) [][]*tile {
	tiles = slices.SortedStableFunc(slices.Values(tiles), func(first, second *tile) int { return second.image.Width - first.image.Width })
	totalCost := 0
	for _, current := range tiles {
		totalCost += current.image.Width + rowCost
	}
	var sheets [][]*tile
	start, cost := 0, 0
	for index, current := range tiles {
		cost += current.image.Width + rowCost
		rowCount := index + 1 - start
		isFull := rowCount == maxSheetRowCount || rowCount*sheetRowHeight*tiles[start].image.Width >= maxSheetPixelCount
		if isFull || cost*sheetConcurrency >= totalCost && cost >= minSheetCost || index == len(tiles)-1 {
			sheets, start, cost = append(sheets, tiles[start:index+1]), index+1, 0
		}
	}
	return sheets
}

// recogniseTiles sets the words of each tile.
func recogniseTiles(ctx context.Context, tiles []*tile) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(sheetConcurrency)
	for _, sheetTiles := range divideIntoSheets(tiles) {
		group.Go(func() error { return recogniseSheet(ctx, sheetTiles) })
	}
	return group.Wait()
}

func recogniseSheet(ctx context.Context, tiles []*tile) error {
	output, err := subprocess.Run(ctx, composeSheet(tiles).EncodePGM(), Program,
		"stdin", "stdout", "--psm", "6", "--dpi", "300", "-c", "tessedit_do_invert=0", "tsv")
	if err != nil {
		return err
	}
	for _, word := range document.ParseTSV(output, document.ReadOnce)[1] {
		source := tiles[min(int(word.Box.CentreY())/sheetRowHeight, len(tiles)-1)]
		word.Box = source.mapToPage(word.Box)
		source.words = append(source.words, word)
	}
	for _, current := range tiles {
		current.region.repairWords(current.words)
	}
	return nil
}

// mapToPage gives every word of a region the height of its font, as the text layer of a PDF does.
func (t *tile) mapToPage(box document.Box) document.Box {
	mapX := func(x float64) float64 {
		return t.origin.X + min(max(x-sheetMargin, 0), float64(t.image.Width))*t.step.X
	}
	return document.Box{
		Left:   mapX(box.Left),
		Top:    t.origin.Y + (sheetBaseline-1.25*sheetCapHeight)*t.step.Y,
		Right:  mapX(box.Right),
		Bottom: t.origin.Y + (sheetBaseline+0.3*sheetCapHeight)*t.step.Y,
	}
}
