package ocr

import (
	"image"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/raster"
)

const paymentLine = "Pay $2,572.41 by 23/10/2026 to BSB 062-184 and account 55813074"

func TestLowResolutionImageIsRead(t *testing.T) {
	grey := renderPage(t, drawText("Sans", 40, 600, paymentLine), 72)

	assert.Subset(t, readTexts(t, grey), []string{"$2,572.41", "23/10/2026", "062-184", "55813074"})
}

func TestPrintIsConfirmedOnlyFromEightPixelsHigh(t *testing.T) {
	// Capitals of 10 points are 6.6 pixels high at 66 dpi, and 10 at 100 dpi.
	for dpi, expected := range map[int]document.Verification{66: document.Disputed, 100: document.Confirmed} {
		words := readWords(t, renderPage(t, drawText("Sans", 40, 600, "BSB 062-184"), dpi))

		assert.Equal(t, expected, findWord(t, words, "184").Verification, "dpi=%d", dpi)
	}
}

func TestLevelPageWithFewLinesHasNoSkew(t *testing.T) {
	grey := renderPage(t, drawDigitBoxes("031010822"), scanDPI)

	assert.Zero(t, estimateSkew(findLetters(grey), grey.Width, grey.Height))
}

func TestCurvedLineIsRead(t *testing.T) {
	var content string
	for index, character := range paymentLine {
		content += drawText("Mono", float64(20+6*index), 600-float64(index*index)/300, string(character))
	}

	assert.Subset(t, readTexts(t, renderPage(t, content, scanDPI)), strings.Fields(paymentLine))
}

func TestNoisyPaperIsDrawnWhite(t *testing.T) {
	source := buildRegion(image.Rect(10, 10, 110, 30))
	source.ink = raster.NewImage(120, 40)
	random := rand.New(rand.NewPCG(1, 1))
	for index := range source.ink.Pixels {
		source.ink.Pixels[index] = uint8(28 + random.IntN(3))
	}

	actual := drawTile(source, standardRendering).image

	assert.Greater(t, slices.Min(actual.Pixels), uint8(250))
}

func TestPageWithoutLightTextKeepsOneInkImage(t *testing.T) {
	grey := renderPage(t, "", scanDPI)

	assert.Len(t, detectLayout(grey, findLetters(grey), 0, 1).inks, 1)
}
