// Package poppler reads and renders PDF files through Poppler's command-line programs.
package poppler

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/subprocess"
)

// Programs lists the executables that this package runs.
var Programs = []string{"pdfinfo", "pdftotext", "pdfimages", "pdftoppm"}

// Errors that the file causes.
var (
	ErrPasswordProtected = errors.New("PDF requires a password")
	ErrDamaged           = errors.New("PDF is malformed or truncated")
)

const (
	standardStream = "-"
	pointsPerInch  = 72
)

// Size is the displayed size of a page or an image, in points.
type Size struct{ Width, Height float64 }

// Image describes a raster image drawn on a page.
type Image struct {
	PageNumber int
	PixelCount int
	Size       Size
}

var pageGeometryPattern = regexp.MustCompile(`(?m)^Page +(\d+) size: +([\d.e+]+) x ([\d.e+]+) pts.*\nPage +\d+ rot: +(\d+)`)

// ReadPageSizes returns the size of each page, up to maxPageCount pages.
func ReadPageSizes(ctx context.Context, file []byte, maxPageCount int) ([]Size, error) {
	if isTruncated(file) {
		return nil, fmt.Errorf("%w: objects follow the last end-of-file marker", ErrDamaged)
	}
	output, err := runProgram(ctx, file, "pdfinfo", "-f", "1", "-l", strconv.Itoa(maxPageCount), standardStream)
	if err != nil {
		return nil, err
	}
	// Metadata such as the title is printed first and can imitate any line, so skip to the last page count.
	pageLines := string(output)[max(0, strings.LastIndex(string(output), "\nPages:")):]
	var sizes []Size
	for _, match := range pageGeometryPattern.FindAllStringSubmatch(pageLines, maxPageCount) {
		size := Size{parseNumber(match[2]), parseNumber(match[3])}
		if match[4] == "90" || match[4] == "270" {
			size = Size{size.Height, size.Width}
		}
		if size.Width <= 0 || size.Height <= 0 {
			return nil, fmt.Errorf("%w: page %s has no area", ErrDamaged, match[1])
		}
		sizes = append(sizes, size)
	}
	if len(sizes) == 0 {
		return nil, fmt.Errorf("%w: no pages", ErrDamaged)
	}
	return sizes, nil
}

// isTruncated is needed because Poppler repairs a truncated file when it can, and silently loses the rest.
func isTruncated(file []byte) bool {
	return bytes.LastIndex(file, []byte("%%EOF")) < bytes.LastIndex(file, []byte("endobj"))
}

// ReadWords returns the text layer by page number, with boxes in points.
func ReadWords(ctx context.Context, file []byte) (map[int][]document.Word, error) {
	// -nodiag drops diagonal watermarks, whose large boxes would join unrelated lines.
	output, err := runProgram(ctx, file, "pdftotext", "-tsv", "-cropbox", "-nodiag", standardStream, standardStream)
	if err != nil {
		return nil, err
	}
	wordsByPage := document.ParseTSV(output, document.Exact)
	for _, words := range wordsByPage {
		correctHeights(words)
	}
	return wordsByPage, nil
}

// ListImages returns the raster images of every page without decoding them.
func ListImages(ctx context.Context, file []byte) ([]Image, error) {
	output, err := runProgram(ctx, file, "pdfimages", "-list", standardStream)
	if err != nil {
		return nil, err
	}
	var images []Image
	for row := range strings.Lines(string(output)) {
		// The columns are: page num type width height ... x-ppi y-ppi size ratio.
		columns := strings.Fields(row)
		if len(columns) < 14 || parseNumber(columns[0]) == 0 {
			continue
		}
		width, height := parseNumber(columns[3]), parseNumber(columns[4])
		resolutionX, resolutionY := parseNumber(columns[len(columns)-4]), parseNumber(columns[len(columns)-3])
		images = append(images, Image{
			PageNumber: int(parseNumber(columns[0])),
			PixelCount: int(width * height),
			Size:       Size{width / max(resolutionX, 1) * pointsPerInch, height / max(resolutionY, 1) * pointsPerInch},
		})
	}
	return images, nil
}

// RenderPGM returns a page as a greyscale PGM image whose long side is longSide pixels.
func RenderPGM(ctx context.Context, file []byte, pageNumber, longSide int) ([]byte, error) {
	return renderPage(ctx, file, pageNumber, longSide, "-gray")
}

// RenderJPEG returns a page as a colour JPEG image whose long side is longSide pixels.
func RenderJPEG(ctx context.Context, file []byte, pageNumber, longSide int) ([]byte, error) {
	return renderPage(ctx, file, pageNumber, longSide, "-jpeg")
}

func renderPage(ctx context.Context, file []byte, pageNumber, longSide int, formatFlag string) ([]byte, error) {
	page := strconv.Itoa(pageNumber)
	return runProgram(ctx, file, "pdftoppm", formatFlag, "-cropbox", "-f", page, "-l", page, "-scale-to", strconv.Itoa(longSide), standardStream)
}

func runProgram(ctx context.Context, file []byte, program string, arguments ...string) ([]byte, error) {
	output, err := subprocess.Run(ctx, file, program, arguments...)
	var exitError *subprocess.ExitError
	switch {
	case !errors.As(err, &exitError):
		return output, err
	case strings.Contains(exitError.Diagnostics, "Incorrect password"):
		return nil, ErrPasswordProtected
	default:
		return nil, fmt.Errorf("%w: %w", ErrDamaged, err)
	}
}

// parseNumber returns 0 for text that is not a number, such as a column heading.
func parseNumber(text string) float64 {
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return 0
	}
	return number
}
