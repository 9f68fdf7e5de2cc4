package raster

import (
	"bytes"
	"encoding/binary"
)

// JPEGHeader holds the properties of a JPEG file that image.DecodeConfig omits.
type JPEGHeader struct {
	IsProgressive bool
	// The stored pixels are displayed by mirroring them if IsMirrored, then turning them Rotation degrees clockwise.
	IsMirrored bool
	Rotation   int
}

const (
	markerProgressiveFrame = 0xC2
	markerStartOfScan      = 0xDA
	markerEXIF             = 0xE1
	tagOrientation         = 0x0112
	exifEntrySize          = 12
)

var headersByOrientation = map[uint16]JPEGHeader{
	2: {IsMirrored: true},
	3: {Rotation: 180},
	4: {IsMirrored: true, Rotation: 180},
	5: {IsMirrored: true, Rotation: 270},
	6: {Rotation: 90},
	7: {IsMirrored: true, Rotation: 90},
	8: {Rotation: 270},
}

// ReadJPEGHeader returns the zero value for any other type of file. Knowing the orientation lets a caller
// apply it after scaling down, where imaging.AutoOrientation would copy the full photo as RGBA.
func ReadJPEGHeader(file []byte) JPEGHeader {
	var header JPEGHeader
	isProgressive := false
	rest, isJPEG := bytes.CutPrefix(file, []byte{0xFF, 0xD8})
	for isJPEG && len(rest) >= 4 && rest[0] == 0xFF && rest[1] != markerStartOfScan {
		segmentEnd := 2 + int(binary.BigEndian.Uint16(rest[2:]))
		if segmentEnd < 4 || segmentEnd > len(rest) {
			break
		}
		if tiff, isEXIF := bytes.CutPrefix(rest[4:segmentEnd], []byte("Exif\x00\x00")); isEXIF && rest[1] == markerEXIF {
			header = headersByOrientation[readOrientationTag(tiff)]
		}
		isProgressive = isProgressive || rest[1] == markerProgressiveFrame
		rest = rest[segmentEnd:]
	}
	header.IsProgressive = isProgressive
	return header
}

func readOrientationTag(tiff []byte) uint16 {
	if len(tiff) < 8 {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > len(tiff) {
		return 0
	}
	entries := tiff[directoryOffset+2:]
	for range min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/exifEntrySize) {
		if byteOrder.Uint16(entries) == tagOrientation {
			return byteOrder.Uint16(entries[8:])
		}
		entries = entries[exifEntrySize:]
	}
	return 0
}
