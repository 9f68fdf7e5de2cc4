package extraction

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"

	"github.com/disintegration/imaging"

	"billwren/internal/extraction/poppler"
)

const (
	displayLongSide    = 2000
	displayJPEGQuality = 80
)

// PageImage is one upright page for display. A Location is a fraction of its Width and Height.
type PageImage struct {
	JPEG          []byte
	Width, Height int
}

// RenderPages returns every page of file as an upright JPEG without metadata. pageRotations is the member of
// the file's Result, or nil when there is no Result. Errors are as for Extract.
func RenderPages(ctx context.Context, file []byte, pageRotations []int) ([]PageImage, error) {
	ctx, cancel := context.WithTimeout(ctx, Timeout)
	defer cancel()
	renderFile := renderImage
	if isPDF(file) {
		renderFile = renderPDF
	}
	pageImages, err := renderFile(ctx, file, func(pageIndex int) int {
		if pageIndex >= len(pageRotations) {
			return 0
		}
		return pageRotations[pageIndex]
	})
	if err != nil {
		return nil, classifyError(err)
	}
	return pageImages, nil
}

func renderPDF(ctx context.Context, file []byte, getRotation func(pageIndex int) int) ([]PageImage, error) {
	sizes, _, err := inspectPDF(ctx, file)
	if err != nil {
		return nil, err
	}
	pageImages := make([]PageImage, len(sizes))
	for index := range pageImages {
		rendered, err := poppler.RenderJPEG(ctx, file, index+1, displayLongSide)
		if err != nil {
			return nil, err
		}
		if pageImages[index], err = rotateJPEG(rendered, getRotation(index)); err != nil {
			return nil, err
		}
	}
	return pageImages, nil
}

func rotateJPEG(encoded []byte, rotation int) (PageImage, error) {
	if rotation == 0 {
		config, err := jpeg.DecodeConfig(bytes.NewReader(encoded))
		if err != nil {
			return PageImage{}, &Failure{ReasonDamaged, err}
		}
		return PageImage{encoded, config.Width, config.Height}, nil
	}
	decoded, err := jpeg.Decode(bytes.NewReader(encoded))
	if err != nil {
		return PageImage{}, &Failure{ReasonDamaged, err}
	}
	return encodePage(decoded, rotation)
}

func renderImage(_ context.Context, file []byte, getRotation func(pageIndex int) int) ([]PageImage, error) {
	decoded, header, err := decodeImage(file)
	if err != nil {
		return nil, err
	}
	scaled := imaging.Fit(decoded, displayLongSide, displayLongSide, imaging.Linear)
	if !scaled.Opaque() {
		scaled = imaging.Overlay(imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White), scaled, image.Point{}, 1)
	}
	if header.IsMirrored {
		scaled = imaging.FlipH(scaled)
	}
	pageImage, err := encodePage(scaled, header.Rotation+getRotation(0))
	return []PageImage{pageImage}, err
}

func encodePage(source image.Image, clockwiseDegrees int) (PageImage, error) {
	upright := imaging.Rotate(source, -float64(clockwiseDegrees), color.White)
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, upright, imaging.JPEG, imaging.JPEGQuality(displayJPEGQuality)); err != nil {
		return PageImage{}, fmt.Errorf("encode page as JPEG: %w", err)
	}
	return PageImage{encoded.Bytes(), upright.Rect.Dx(), upright.Rect.Dy()}, nil
}
