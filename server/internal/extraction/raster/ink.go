package raster

// Polarity tells whether text is darker or lighter than its background.
type Polarity int

// The polarities of text.
const (
	DarkOnLight Polarity = iota
	LightOnDark
)

const (
	// blockSize is the side, in pixels, of the blocks on which slowly varying levels are estimated.
	blockSize = 4
	// backgroundRadius, in blocks, must exceed half the widest stroke.
	backgroundRadius = 4
	contrastRadius   = 2
	// minInkContrast is above the sensor noise and paper grain of a shadowed photo.
	minInkContrast = 40
)

// MeasureInk returns each pixel's contrast with its local background, from 0 to 255. The background is a
// morphological closing, so shadows and coloured fills have no contrast while the strokes on them do.
func (m *Image) MeasureInk(polarity Polarity) *Image {
	source := m
	if polarity == LightOnDark {
		source = m.invertPixels()
	}
	background := source.reduceToBlockMaxima().dilatePixels(backgroundRadius).invertPixels().dilatePixels(backgroundRadius).invertPixels()
	var gains [White + 1]int
	for level := range gains {
		// Light scales reflectance, so contrast is relative to the paper. The floor keeps noise in dark areas low.
		gains[level] = White << 8 / max(level, 80)
		if polarity == LightOnDark {
			gains[level] = White << 8 / 200
		}
	}
	ink := NewImage(m.Width, m.Height)
	for y := range m.Height {
		levels, row := background.Row(y/blockSize), ink.Row(y)
		for x, value := range source.Row(y) {
			level := levels[x/blockSize]
			row[x] = uint8(min(White, (int(level)-int(value))*gains[level]>>8))
		}
	}
	return ink
}

// Binarise returns a mask that is 1 where the ink image m has at least minPercent of the strongest contrast nearby.
func (m *Image) Binarise(minPercent int) *Image {
	peaks := m.reduceToBlockMaxima().dilatePixels(contrastRadius)
	mask := NewImage(m.Width, m.Height)
	for y := range m.Height {
		peakRow, row := peaks.Row(y/blockSize), mask.Row(y)
		for x, value := range m.Row(y) {
			if value >= minInkContrast && int(value)*100 >= int(peakRow[x/blockSize])*minPercent {
				row[x] = 1
			}
		}
	}
	return mask
}

func (m *Image) invertPixels() *Image {
	inverted := NewImage(m.Width, m.Height)
	for index, value := range m.Pixels {
		inverted.Pixels[index] = White - value
	}
	return inverted
}

func (m *Image) reduceToBlockMaxima() *Image {
	blocks := NewImage((m.Width+blockSize-1)/blockSize, (m.Height+blockSize-1)/blockSize)
	for y := range m.Height {
		blockRow, row := blocks.Row(y/blockSize), m.Row(y)
		for x := range blockRow {
			peak := int(blockRow[x])
			for _, value := range row[x*blockSize : min((x+1)*blockSize, len(row))] {
				peak = max(peak, int(value))
			}
			blockRow[x] = uint8(peak)
		}
	}
	return blocks
}

// dilatePixels returns the maximum over a square of side 2*radius+1.
func (m *Image) dilatePixels(radius int) *Image {
	return m.dilateRowsAndTranspose(radius).dilateRowsAndTranspose(radius)
}

func (m *Image) dilateRowsAndTranspose(radius int) *Image {
	transposed := NewImage(m.Height, m.Width)
	for y := range m.Height {
		row := m.Row(y)
		for x := range row {
			peak := 0
			for _, value := range row[max(0, x-radius):min(len(row), x+radius+1)] {
				peak = max(peak, int(value))
			}
			transposed.Pixels[x*m.Height+y] = uint8(peak)
		}
	}
	return transposed
}
