package raster

import "encoding/binary"

// The TIFF tags that describe an uncompressed grey image.
const (
	tagImageWidth      = 256
	tagImageLength     = 257
	tagBitsPerSample   = 258
	tagPhotometric     = 262
	tagStripOffsets    = 273
	tagStripByteCounts = 279

	typeLong               = 4
	photometricBlackIsZero = 1
)

// maxPageOverheadBytes covers a page's directory and padding, and the file's header and terminator.
const maxPageOverheadBytes = 96

// EncodeTIFF returns an uncompressed TIFF file with one page for each of images.
func EncodeTIFF(images []*Image) []byte {
	order := binary.LittleEndian
	capacity := 0
	for _, page := range images {
		capacity += len(page.Pixels) + maxPageOverheadBytes
	}
	file := append(make([]byte, 0, capacity), "II*\x00"...)
	for _, page := range images {
		// Each page is the offset of its directory, its pixels, then the directory, which starts at an even offset.
		pixelOffset, padding := len(file)+4, make([]byte, len(page.Pixels)%2)
		file = order.AppendUint32(file, uint32(pixelOffset+len(page.Pixels)+len(padding)))
		file = append(append(file, page.Pixels...), padding...)
		entries := []struct{ tag, value int }{
			{tagImageWidth, page.Width},
			{tagImageLength, page.Height},
			{tagBitsPerSample, 8},
			{tagPhotometric, photometricBlackIsZero},
			{tagStripOffsets, pixelOffset},
			{tagStripByteCounts, len(page.Pixels)},
		}
		file = order.AppendUint16(file, uint16(len(entries)))
		for _, entry := range entries {
			file = order.AppendUint16(file, uint16(entry.tag))
			file = order.AppendUint16(file, typeLong)
			file = order.AppendUint32(file, 1)
			file = order.AppendUint32(file, uint32(entry.value))
		}
	}
	return order.AppendUint32(file, 0)
}
