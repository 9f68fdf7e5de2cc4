package raster

import "math"

// Point is a position in continuous coordinates, where pixel (0, 0) covers the square from 0 to 1.
type Point struct{ X, Y float64 }

// Scale returns the image resized by factor.
func (m *Image) Scale(factor float64) *Image {
	if factor <= 0.5 && min(m.Width, m.Height) >= 2 {
		return m.halveSize().Scale(factor * 2)
	}
	if factor == 1 {
		return m
	}
	width, height := max(1, int(float64(m.Width)*factor)), max(1, int(float64(m.Height)*factor))
	if factor > 1 {
		return m.ResampleCubic(Point{}, Point{1 / factor, 1 / factor}, width, height)
	}
	return m.Warp(width, height, func(point Point) Point { return Point{point.X / factor, point.Y / factor} })
}

func (m *Image) halveSize() *Image {
	half := NewImage(m.Width/2, m.Height/2)
	for y := range half.Height {
		upper, lower, row := m.Row(2*y), m.Row(2*y+1), half.Row(y)
		for x := range row {
			row[x] = uint8((int(upper[2*x]) + int(upper[2*x+1]) + int(lower[2*x]) + int(lower[2*x+1]) + 2) / 4)
		}
	}
	return half
}

// Warp returns an image whose pixel at each point is m at findSource(point), by bilinear interpolation.
// findSource must be linear along each row.
func (m *Image) Warp(width, height int, findSource func(Point) Point) *Image {
	const fractionBits = 16
	const one = 1 << fractionBits
	warped := NewImage(width, height)
	for y := range height {
		start, next := findSource(Point{0.5, float64(y) + 0.5}), findSource(Point{1.5, float64(y) + 0.5})
		sourceX, sourceY := int((start.X-0.5)*one), int((start.Y-0.5)*one)
		stepX, stepY := int(math.Round((next.X-start.X)*one)), int(math.Round((next.Y-start.Y)*one))
		row := warped.Row(y)
		for x := range row {
			left, top := sourceX>>fractionBits, sourceY>>fractionBits
			if left < 0 || top < 0 || left >= m.Width-1 || top >= m.Height-1 {
				row[x] = m.At(left, top)
			} else {
				weightX, weightY, index := sourceX&(one-1), sourceY&(one-1), top*m.Width+left
				upper := int(m.Pixels[index])*(one-weightX) + int(m.Pixels[index+1])*weightX
				lower := int(m.Pixels[index+m.Width])*(one-weightX) + int(m.Pixels[index+m.Width+1])*weightX
				row[x] = uint8((upper*(one-weightY) + lower*weightY) >> (2 * fractionBits))
			}
			sourceX, sourceY = sourceX+stepX, sourceY+stepY
		}
	}
	return warped
}

// ResampleCubic returns width by height samples of m, from origin and step apart, by Catmull-Rom
// interpolation, which keeps small print sharper than Warp does.
func (m *Image) ResampleCubic(origin, step Point, width, height int) *Image {
	resampled := NewImage(width, height)
	columns := make([]cubicKernel, width)
	for x := range columns {
		columns[x] = newCubicKernel(origin.X + (float64(x)+0.5)*step.X)
	}
	firstColumn := columns[0].firstIndex
	blendedRow := make([]float32, columns[width-1].firstIndex+4-firstColumn)
	for y := range height {
		kernel := newCubicKernel(origin.Y + (float64(y)+0.5)*step.Y)
		clear(blendedRow)
		for offset, weight := range kernel.weights {
			sourceRow := m.Row(min(max(kernel.firstIndex+offset, 0), m.Height-1))
			for index := range blendedRow {
				blendedRow[index] += weight * float32(sourceRow[min(max(firstColumn+index, 0), m.Width-1)])
			}
		}
		row := resampled.Row(y)
		for x, column := range columns {
			taps, weights := blendedRow[column.firstIndex-firstColumn:], column.weights
			value := int(taps[0]*weights[0] + taps[1]*weights[1] + taps[2]*weights[2] + taps[3]*weights[3] + 0.5)
			row[x] = uint8(min(max(value, 0), White))
		}
	}
	return resampled
}

type cubicKernel struct {
	firstIndex int
	weights    [4]float32
}

func newCubicKernel(position float64) cubicKernel {
	index := math.Floor(position - 0.5)
	t := float32(position - 0.5 - index)
	return cubicKernel{int(index) - 1, [4]float32{
		((-0.5*t+1)*t - 0.5) * t,
		(1.5*t-2.5)*t*t + 1,
		((-1.5*t+2)*t + 0.5) * t,
		(0.5*t - 0.5) * t * t,
	}}
}

// Smooth returns the image convolved with the 3 by 3 binomial kernel.
func (m *Image) Smooth() *Image {
	smoothed := NewImage(m.Width, m.Height)
	for y := range m.Height {
		above, row, below := m.Row(max(y-1, 0)), m.Row(y), m.Row(min(y+1, m.Height-1))
		sumColumn := func(x int) int { return int(above[x]) + 2*int(row[x]) + int(below[x]) }
		for x := range row {
			smoothed.Row(y)[x] = uint8((sumColumn(max(x-1, 0)) + 2*sumColumn(x) + sumColumn(min(x+1, m.Width-1))) / 16)
		}
	}
	return smoothed
}
