package raster

import (
	"image"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// buildMask returns a mask that is 1 where rows have a #.
func buildMask(rows ...string) *Image {
	return &Image{len(rows[0]), len(rows), []uint8(strings.NewReplacer("#", "\x01", ".", "\x00").Replace(strings.Join(rows, "")))}
}

func TestBranchesThatMeetAreOneComponent(t *testing.T) {
	mask := buildMask(
		"#...#",
		"#.#.#",
		".###.",
		"#...#",
	)
	ink := NewImage(mask.Width, mask.Height)
	ink.Row(1)[2] = 90

	actual := slices.Collect(FindComponents(mask, ink))

	assert.Equal(t, []Component{{Rectangle: image.Rect(0, 0, 5, 4), PixelCount: 10, PeakInk: 90}}, actual)
}

func TestTallComponentSortsBeforeALowerOneThatEndsFirst(t *testing.T) {
	mask := buildMask(
		"..#",
		"#.#",
		"..#",
	)
	components := slices.Collect(FindComponents(mask, mask))

	SortByTopRow(components)

	assert.Equal(t, image.Rect(2, 0, 3, 3), components[0].Rectangle)
}
