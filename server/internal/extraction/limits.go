package extraction

import "time"

// Limits on one file. Each is checked before the work that it bounds.
const (
	// MaxPageCount is the most pages that a PDF may have.
	MaxPageCount = 30
	// MaxPixelCount is the most pixels that a JPEG image may have. It admits a 50-megapixel phone photo.
	MaxPixelCount = 52_000_000
	// Timeout bounds one call of Extract or RenderPages.
	Timeout = 90 * time.Second

	// maxBufferedPixelCount replaces MaxPixelCount for PNG and progressive JPEG, whose decoders take up to
	// 15 bytes a pixel.
	maxBufferedPixelCount = 25_000_000
	// maxEmbeddedPixelCount is the most pixels of one image in a PDF. It admits A3 scanned at 600 dpi.
	maxEmbeddedPixelCount = 75_000_000
	// minImageSide is the least width and height, in pixels, of an image that can hold an invoice.
	minImageSide = 200
	// maxOCRPageCount bounds OCR in a long scan: the first four pages and the last two are read.
	maxOCRPageCount = 6
)
