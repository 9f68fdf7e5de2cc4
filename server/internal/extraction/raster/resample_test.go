package raster

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSmoothSpreadsASpeckOverItsNeighbours(t *testing.T) {
	speck := &Image{Width: 3, Height: 3, Pixels: []uint8{0, 0, 0, 0, 160, 0, 0, 0, 0}}

	assert.Equal(t, []uint8{10, 20, 10, 20, 40, 20, 10, 20, 10}, speck.Smooth().Pixels)
}
