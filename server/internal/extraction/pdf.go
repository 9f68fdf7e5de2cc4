package extraction

import (
	"context"
	"fmt"
	"slices"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/fields"
	"billwren/internal/extraction/ocr"
	"billwren/internal/extraction/poppler"
	"billwren/internal/extraction/raster"
)

const (
	// ocrLongSide renders A4 at about 240 dpi.
	ocrLongSide = 2800
	// scanCoverage is the share of a page that one image covers when the page is a scan.
	scanCoverage = 0.7
	// minTextImageWidth, in points, separates a letterhead or a pasted payment slip from an icon.
	minTextImageWidth = 140
)

// readPDF uses the text layer where it can be trusted, and OCR elsewhere.
func readPDF(ctx context.Context, file []byte, hints Hints) ([]*page, fields.Invoice, error) {
	sizes, images, err := inspectPDF(ctx, file)
	if err != nil {
		return nil, fields.Invoice{}, err
	}
	wordsByPage, err := poppler.ReadWords(ctx, file)
	if err != nil {
		return nil, fields.Invoice{}, err
	}
	pages := make([]*page, len(sizes))
	var scannedIndexes, illustratedIndexes []int
	for index, size := range sizes {
		pages[index] = &page{}
		textLayer := document.Page{Width: size.Width, Height: size.Height, Words: wordsByPage[index+1]}
		coverage, widestImage, pixelCount := measureImages(images, index+1, size)
		// The text layer of a scan is another program's OCR, with errors that nothing would reveal.
		if coverage >= scanCoverage || !textLayer.IsLegible() {
			scannedIndexes = append(scannedIndexes, index)
			if coverage >= scanCoverage {
				pages[index].sourcePixelCount = pixelCount
			}
			continue
		}
		pages[index].textLayer, pages[index].content = textLayer, textLayer
		if widestImage >= minTextImageWidth {
			illustratedIndexes = append(illustratedIndexes, index)
		}
	}
	if err := recognisePages(ctx, file, pages, scannedIndexes); err != nil {
		return nil, fields.Invoice{}, err
	}

	// Part of a page can be a picture or outlined type. OCR is worth its time only when something is missing.
	invoice := findFields(pages, hints)
	if !invoice.Amount.IsFound() && len(scannedIndexes) == 0 && len(illustratedIndexes) == 0 {
		illustratedIndexes = []int{0}
	}
	if invoice.IsComplete() || len(illustratedIndexes) == 0 {
		return pages, invoice, nil
	}
	if err := recognisePages(ctx, file, pages, illustratedIndexes); err != nil {
		return nil, fields.Invoice{}, err
	}
	return pages, findFields(pages, hints), nil
}

// inspectPDF returns the page sizes and images of a PDF that is within the limits.
func inspectPDF(ctx context.Context, file []byte) ([]poppler.Size, []poppler.Image, error) {
	sizes, err := poppler.ReadPageSizes(ctx, file, MaxPageCount+1)
	if err != nil {
		return nil, nil, err
	}
	if len(sizes) > MaxPageCount {
		return nil, nil, &Failure{Reason: ReasonTooManyPages}
	}
	images, err := poppler.ListImages(ctx, file)
	if err != nil {
		return nil, nil, err
	}
	for _, embedded := range images {
		if embedded.PixelCount > maxEmbeddedPixelCount {
			return nil, nil, &Failure{ReasonTooManyPixels, fmt.Errorf("page=%d pixel_count=%d", embedded.PageNumber, embedded.PixelCount)}
		}
	}
	return sizes, images, nil
}

// measureImages returns the largest share of a page that one image covers, the widest image in points, and the
// most pixels in one image.
func measureImages(images []poppler.Image, pageNumber int, pageSize poppler.Size) (coverage, width float64, pixelCount int) {
	for _, embedded := range images {
		if embedded.PageNumber == pageNumber {
			coverage = max(coverage, embedded.Size.Width*embedded.Size.Height/(pageSize.Width*pageSize.Height))
			width, pixelCount = max(width, embedded.Size.Width), max(pixelCount, embedded.PixelCount)
		}
	}
	return coverage, width, pixelCount
}

func recognisePages(ctx context.Context, file []byte, pages []*page, indexes []int) error {
	if len(indexes) > maxOCRPageCount {
		indexes = slices.Concat(indexes[:maxOCRPageCount-2], indexes[len(indexes)-2:])
	}
	// One page at a time keeps dense pages within the memory limit.
	for _, index := range indexes {
		rendered, err := poppler.RenderPGM(ctx, file, index+1, ocrLongSide)
		if err != nil {
			return err
		}
		grey, err := raster.DecodePGM(rendered)
		if err != nil {
			return &Failure{ReasonDamaged, err}
		}
		if err := pages[index].recogniseWords(ctx, ocr.ScaleToWorkingSize(grey)); err != nil {
			return err
		}
	}
	return nil
}
