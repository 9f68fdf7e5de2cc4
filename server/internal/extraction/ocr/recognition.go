package ocr

import (
	"context"

	"golang.org/x/sync/errgroup"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
	"billwren/internal/extraction/subprocess"
)

// Program is the executable that this package runs.
const Program = "tesseract"

// A batch is the tiles of one Tesseract process. Its recognition time is proportional to their total width.
const (
	// minBatchWidth keeps the time to start Tesseract small beside the time to recognise a batch.
	minBatchWidth    = 4000
	maxBatchWidth    = 300_000
	batchConcurrency = 2
)

// recogniseTiles sets the words of each tile.
func recogniseTiles(ctx context.Context, tiles []*tile) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(batchConcurrency)
	for _, batch := range divideIntoBatches(tiles) {
		group.Go(func() error { return recogniseBatch(ctx, batch) })
	}
	return group.Wait()
}

// divideIntoBatches groups tiles into batches that take about equally long to recognise.
func divideIntoBatches(tiles []*tile) [][]*tile {
	totalWidth := 0
	for _, current := range tiles {
		totalWidth += current.image.Width
	}
	batchWidth := min(max(totalWidth/batchConcurrency, minBatchWidth), maxBatchWidth)
	var batches [][]*tile
	start, width := 0, 0
	for index, current := range tiles {
		if width += current.image.Width; width > batchWidth || index == len(tiles)-1 {
			batches, start, width = append(batches, tiles[start:index+1]), index+1, 0
		}
	}
	return batches
}

// recogniseBatch passes each tile as one page in raw line mode (--psm 13). That bypasses Tesseract's layout
// analysis and its estimate of the line's size, so a tile reaches the recogniser exactly as it was drawn.
func recogniseBatch(ctx context.Context, tiles []*tile) error {
	images := make([]*raster.Image, len(tiles))
	for index, current := range tiles {
		images[index] = current.image
	}
	output, err := subprocess.Run(ctx, raster.EncodeTIFF(images), Program,
		"stdin", "stdout", "--psm", "13", "--dpi", "300", "-c", "tessedit_do_invert=0", "tsv")
	if err != nil {
		return err
	}
	wordsByPage := document.ParseTSV(output, document.ReadOnce)
	for index, current := range tiles {
		words := wordsByPage[index+1]
		for wordIndex, word := range words {
			words[wordIndex].Box = current.mapToPage(word.Box)
		}
		current.words = current.region.repairWords(words)
	}
	return nil
}
