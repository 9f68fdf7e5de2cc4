package ocr

import (
	"image"
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/raster"
)

func TestAdjacentRegionsOnOneLineAreJoined(t *testing.T) {
	regions := []*region{buildRegion(image.Rect(0, 0, 12, 20)), buildRegion(image.Rect(14, 0, 90, 24))}

	assert.Len(t, joinNeighbours(regions), 1)
}

func TestRegionsInDifferentColumnsStaySeparate(t *testing.T) {
	regions := []*region{buildRegion(image.Rect(0, 0, 50, 20)), buildRegion(image.Rect(100, 0, 150, 20))}

	assert.Len(t, joinNeighbours(regions), 2)
}

func TestDarkRegionThatPartlyOverlapsALightWordIsDropped(t *testing.T) {
	lightWord, fill := buildRegion(image.Rect(0, 10, 100, 30)), buildRegion(image.Rect(0, 20, 50, 50), image.Rect(55, 20, 100, 50))
	lightWord.letters, lightWord.polarity = append(lightWord.letters, lightWord.letters...), raster.LightOnDark

	assert.Equal(t, []*region{lightWord}, resolvePolarity([]*region{fill, lightWord}))
}

func TestDottedPageAllocatesUnder150Megabytes(t *testing.T) {
	grey := raster.NewImage(2300, 2800)
	for index := range grey.Pixels {
		if index%grey.Width%3 == 2 || index/grey.Width%3 == 2 {
			grey.Pixels[index] = raster.White
		}
	}
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	detectRegions(grey, raster.DarkOnLight, 20, standardInkPercent)
	runtime.ReadMemStats(&after)

	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(150_000_000))
}
