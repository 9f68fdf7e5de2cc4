// Package raster holds the pixel operations of OCR. They work on one byte a pixel, which takes a quarter
// of the memory and time of the general-purpose RGBA libraries.
package raster

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"slices"
)

// White is the value of a white pixel.
const White = 255

// Image is a single-channel image in row-major order.
type Image struct {
	Width, Height int
	Pixels        []uint8
}

// NewImage returns an image whose pixels are 0.
func NewImage(width, height int) *Image {
	return &Image{width, height, make([]uint8, width*height)}
}

// Row returns the pixels of row y, without copying them.
func (m *Image) Row(y int) []uint8 { return m.Pixels[y*m.Width : (y+1)*m.Width] }

// At returns the pixel at x, y, or the nearest edge pixel for a point outside the image.
func (m *Image) At(x, y int) uint8 {
	return m.Pixels[min(max(y, 0), m.Height-1)*m.Width+min(max(x, 0), m.Width-1)]
}

// ConvertToGrey returns the luminance of source, composited over white.
func ConvertToGrey(source image.Image) *Image {
	bounds := source.Bounds()
	grey := NewImage(bounds.Dx(), bounds.Dy())
	if photo, isYCbCr := source.(*image.YCbCr); isYCbCr {
		for y := range grey.Height {
			copy(grey.Row(y), photo.Y[y*photo.YStride:])
		}
		return grey
	}
	colourRow := image.NewRGBA(image.Rect(0, 0, grey.Width, 1))
	for y := range grey.Height {
		draw.Draw(colourRow, colourRow.Rect, source, bounds.Min.Add(image.Pt(0, y)), draw.Src)
		row := grey.Row(y)
		for x := range row {
			pixel := colourRow.Pix[4*x : 4*x+4]
			premultipliedLuminance := (299*int(pixel[0]) + 587*int(pixel[1]) + 114*int(pixel[2])) / 1000
			row[x] = uint8(min(White, premultipliedLuminance+White-int(pixel[3])))
		}
	}
	return grey
}

const pgmHeaderFormat = "P5\n%d %d\n255\n"

// DecodePGM parses an 8-bit binary PGM image that has no header comments.
func DecodePGM(data []byte) (*Image, error) {
	var width, height int
	if _, err := fmt.Fscanf(bytes.NewReader(data), pgmHeaderFormat, &width, &height); err != nil {
		return nil, fmt.Errorf("parse PGM header: %w", err)
	}
	if width <= 0 || height <= 0 || width*height >= len(data) {
		return nil, fmt.Errorf("PGM of %d bytes cannot hold width=%d height=%d", len(data), width, height)
	}
	return &Image{width, height, data[len(data)-width*height:]}, nil
}

// Rotate returns the image turned clockwise by degrees, a multiple of 90. For 0 it returns m itself.
func (m *Image) Rotate(degrees int) *Image {
	switch degrees % 360 {
	case 90:
		rotated := NewImage(m.Height, m.Width)
		for y := range m.Height {
			for x, value := range m.Row(y) {
				rotated.Pixels[x*rotated.Width+m.Height-1-y] = value
			}
		}
		return rotated
	case 180:
		rotated := &Image{m.Width, m.Height, slices.Clone(m.Pixels)}
		slices.Reverse(rotated.Pixels)
		return rotated
	case 270:
		return m.Rotate(90).Rotate(180)
	default:
		return m
	}
}

// Mirror reverses each row in place.
func (m *Image) Mirror() {
	for y := range m.Height {
		slices.Reverse(m.Row(y))
	}
}
