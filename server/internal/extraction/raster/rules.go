package raster

import "image"

// The least lengths of ruled lines, in multiples of the letter height.
const (
	minHorizontalRuleLength = 7
	minVerticalRuleLength   = 5
	// A shorter vertical stroke is a cell border when it joins horizontal rules at both ends.
	minCellBorderLength = 1.5
)

// EraseRules clears table borders and underlines from mask and ink, so that they neither join letters
// together nor read as the digit 1. It returns a mask of the horizontal rules, 2 pixels wider on each side.
func EraseRules(mask, ink *Image, letterHeight int) *Image {
	var rules []image.Rectangle
	horizontalRules := NewImage(mask.Width, mask.Height)
	for y := range mask.Height {
		visitRuns(mask.Row(y), func(start, end int) {
			if end-start >= minHorizontalRuleLength*letterHeight {
				rules = append(rules, image.Rect(start, y, end, y+1))
				horizontalRules.FillRectangle(image.Rect(start, y-2, end, y+3), 1)
			}
		})
	}
	runLengths := make([]int, mask.Width)
	for y := range mask.Height {
		for x, value := range mask.Row(y) {
			if value == 1 && y < mask.Height-1 {
				runLengths[x]++
				continue
			}
			length := runLengths[x]
			if length == 0 {
				continue
			}
			runLengths[x] = 0
			isCellBorder := float64(length) >= minCellBorderLength*float64(letterHeight) &&
				horizontalRules.At(x, y-length) == 1 && horizontalRules.At(x, y-1) == 1
			if isCellBorder || length >= minVerticalRuleLength*letterHeight {
				rules = append(rules, image.Rect(x, y-length, x+1, y))
			}
		}
	}
	for _, rule := range rules {
		mask.FillRectangle(rule.Inset(-1), 0)
		ink.FillRectangle(rule.Inset(-1), 0)
	}
	return horizontalRules
}

// IsCellBorder reports whether the component is a thin, tall stroke that ends on a horizontal rule. Perspective
// slants such borders, so they have no long vertical run for EraseRules to find.
func (c Component) IsCellBorder(horizontalRules *Image, letterHeight int) bool {
	centreX := (c.Min.X + c.Max.X) / 2
	isThin := c.PixelCount*3 <= c.Dy()*letterHeight && c.Dx()*2 <= c.Dy()
	return isThin && float64(c.Dy()) >= minCellBorderLength*float64(letterHeight) &&
		(horizontalRules.At(centreX, c.Min.Y-2) == 1 || horizontalRules.At(centreX, c.Max.Y+1) == 1)
}

// FillRectangle sets the pixels of area that lie inside the image to value.
func (m *Image) FillRectangle(area image.Rectangle, value uint8) {
	area = area.Intersect(image.Rect(0, 0, m.Width, m.Height))
	for y := area.Min.Y; y < area.Max.Y; y++ {
		row := m.Row(y)[area.Min.X:area.Max.X]
		for x := range row {
			row[x] = value
		}
	}
}
