package ocr

import (
	"fmt"
	"image"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
)

func drawDigitBoxes(digits string) (content string) {
	for index, digit := range digits {
		left := float64(120 + 19*index)
		content += fmt.Sprintf("0.5 w %.0f 594 19 19 re S\n", left) + drawText("Sans", left+7, 600, string(digit))
	}
	return content
}

func TestBoxedDigitsAreReadAsOneWord(t *testing.T) {
	for _, rotation := range []int{0, 180} {
		grey := renderPage(t, drawDigitBoxes("031010822"), scanDPI).Rotate(rotation)

		assert.Contains(t, readTexts(t, grey), "031010822", "rotation=%d", rotation)
	}
}

func TestBoxedDigitsAreDisputed(t *testing.T) {
	words := readWords(t, renderPage(t, drawDigitBoxes("062184"), scanDPI))

	assert.Equal(t, document.Disputed, findWord(t, words, "062184").Verification)
}

func TestUnevenlySpacedDigitsAreNotBoxed(t *testing.T) {
	regions := []*region{buildRegion(image.Rect(0, 0, 12, 20)), buildRegion(image.Rect(35, 0, 47, 20)), buildRegion(image.Rect(100, 0, 112, 20))}

	assert.Len(t, joinBoxedCharacters(regions), 3)
}

func TestCellBorderIsRemovedFromALine(t *testing.T) {
	digit, letterI, border := image.Rect(0, 10, 12, 30), image.Rect(16, 10, 19, 30), image.Rect(30, 2, 33, 38)

	actual := removeCellBorders([]*region{buildRegion(digit, letterI, border)}, raster.NewImage(40, 40), 18)

	assert.Equal(t, buildRegion(digit, letterI).letters, actual)
}
