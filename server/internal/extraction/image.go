package extraction

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.

	"billwren/internal/extraction/ocr"
	"billwren/internal/extraction/raster"
)

func readImage(ctx context.Context, file []byte) ([]*page, error) {
	decoded, header, err := decodeImage(file)
	if err != nil {
		return nil, err
	}
	grey := ocr.ScaleToWorkingSize(raster.ConvertToGrey(decoded))
	if header.IsMirrored {
		grey.Mirror()
	}
	onlyPage := &page{}
	return []*page{onlyPage}, onlyPage.recogniseWords(ctx, grey.Rotate(header.Rotation))
}

// decodeImage checks the dimensions in the header of file before it allocates any pixels.
func decodeImage(file []byte) (image.Image, raster.JPEGHeader, error) {
	header := raster.ReadJPEGHeader(file)
	config, format, err := image.DecodeConfig(bytes.NewReader(file))
	switch {
	case len(file) == 0:
		return nil, header, &Failure{Reason: ReasonBlank}
	case errors.Is(err, image.ErrFormat), err == nil && format != "jpeg" && format != "png":
		return nil, header, &Failure{Reason: ReasonUnsupportedType}
	case err != nil:
		return nil, header, &Failure{ReasonDamaged, err}
	}
	pixelLimit := MaxPixelCount
	if format == "png" || header.IsProgressive {
		pixelLimit = maxBufferedPixelCount
	}
	dimensions := fmt.Errorf("width=%d height=%d", config.Width, config.Height)
	if config.Width*config.Height > pixelLimit {
		return nil, header, &Failure{ReasonTooManyPixels, dimensions}
	}
	if min(config.Width, config.Height) < minImageSide {
		return nil, header, &Failure{ReasonTooFewPixels, dimensions}
	}
	decoded, _, err := image.Decode(bytes.NewReader(file))
	if err != nil {
		return nil, header, &Failure{ReasonDamaged, err}
	}
	return decoded, header, nil
}
