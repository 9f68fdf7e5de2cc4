package extraction

import (
	"context"
	"math"
	"slices"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/fields"
	"billwren/internal/extraction/ocr"
	"billwren/internal/extraction/raster"
)

// page is one page of a file, read from its text layer, by OCR, or both.
type page struct {
	// textLayer is empty for an image, and for a PDF page whose text cannot be trusted.
	textLayer document.Page
	// sourcePixelCount is the size of the scan that fills a PDF page, and otherwise 0.
	sourcePixelCount int
	// scan is nil until OCR has found text.
	scan *ocr.Scan
	// content is the words of both sources, in the coordinates of scan when there is one.
	content document.Page
}

func (p *page) recogniseWords(ctx context.Context, grey *raster.Image) (err error) {
	enlargement := 1.0
	if p.sourcePixelCount > 0 {
		enlargement = max(1, math.Sqrt(float64(grey.Width*grey.Height)/float64(p.sourcePixelCount)))
	}
	p.scan, err = ocr.Read(ctx, grey, enlargement)
	p.mergeSources()
	return err
}

// mergeSources sets content to the text layer plus the OCR words that the text layer does not cover.
func (p *page) mergeSources() {
	if p.scan == nil {
		p.content = p.textLayer
		return
	}
	p.content = p.scan.BuildPage()
	if len(p.textLayer.Words) == 0 || p.scan.GetRotation() != 0 {
		return
	}
	exactWords := slices.Clone(p.textLayer.Words)
	for index, word := range exactWords {
		exactWords[index].Box = word.Box.Scale(p.content.Width/p.textLayer.Width, p.content.Height/p.textLayer.Height)
	}
	uncoveredWords := slices.DeleteFunc(p.content.Words, func(word document.Word) bool {
		return slices.ContainsFunc(exactWords, func(exact document.Word) bool {
			return exact.Box.OverlapX(word.Box) > 0 && exact.Box.OverlapY(word.Box) > word.Box.Height()/3
		})
	})
	p.content.Words = append(exactWords, uncoveredWords...)
}

// convertToFractions maps a box of content to fractions of the upright page.
func (p *page) convertToFractions(box document.Box) document.Box {
	if p.scan != nil {
		return p.scan.MapToUpright(box)
	}
	return box.Scale(1/p.content.Width, 1/p.content.Height)
}

func findFields(pages []*page, hints Hints) fields.Invoice {
	contents := make([]document.Page, len(pages))
	for index, current := range pages {
		contents[index] = current.content
	}
	return fields.Find(contents, hints)
}

// rereadFields repeats OCR on the words that the fields of invoice came from. While a field is missing
// or the amount is in doubt, it also repeats the least legible words, since one of them may be the cause.
func rereadFields(ctx context.Context, pages []*page, invoice fields.Invoice) error {
	includesDoubtful := invoice.Amount.Confidence < ReviewThreshold
	for _, field := range listFields(invoice) {
		includesDoubtful = includesDoubtful || !field.IsFound()
	}
	for index, current := range pages {
		var boxes []document.Box
		for _, field := range listFields(invoice) {
			if field.IsFound() && field.PageIndex == index {
				boxes = append(boxes, field.Box)
			}
		}
		if current.scan == nil || len(boxes) == 0 && index > 0 && index < len(pages)-1 {
			continue
		}
		if err := current.scan.Reread(ctx, boxes, includesDoubtful); err != nil {
			return err
		}
		current.mergeSources()
	}
	return nil
}
