package extraction

import "time"

// Limits on one file. Each is checked before the work that it bounds.
const (
	// MaxPageCount is the most pages that a PDF may have.
	MaxPageCount = 30
	// MaxPixelCount is the most pixels that an image may have. It admits a 50-megapixel phone photo.
	MaxPixelCount = 52_000_000
	// Timeout bounds one call of Extract or RenderPages.
	Timeout = 90 * time.Second

	// minImageSide is the least width and height, in pixels, of an image that can hold an invoice.
	minImageSide = 200
	// maxOCRPageCount bounds OCR in a long scan: the first pages and the last one are read.
	maxOCRPageCount = 6
)
