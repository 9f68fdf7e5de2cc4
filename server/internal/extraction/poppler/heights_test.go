package poppler

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
)

// buildDigits returns eight digits of a 10-point font, in a box of the given height.
func buildDigits(height float64) []document.Word {
	return []document.Word{{Text: "00123456", Box: document.Box{Left: 0, Top: 100, Right: 44.5, Bottom: 100 + height}}}
}

func TestImplausibleHeightIsReplacedByTheFontSize(t *testing.T) {
	for _, height := range []float64{6, 25} {
		words := buildDigits(height)

		correctHeights(words)

		assert.InDelta(t, 11, words[0].Box.Height(), 0.5)
	}
}

func TestPlausibleHeightIsKept(t *testing.T) {
	words := buildDigits(13)

	correctHeights(words)

	assert.Equal(t, buildDigits(13), words)
}
