package ocr

import (
	"image"
	"math"

	"billwren/internal/extraction/raster"
)

// isSideways reports whether text runs vertically. A letter's nearest neighbour is in its own word.
// letters must be in order of their top row.
func isSideways(letters []raster.Component) bool {
	const searchDistance = 50
	verticalMajority := 0
	for index, letter := range letters {
		centre := findCentre(letter.Rectangle)
		nearestDistance, vote := float64(searchDistance), 0
		for _, direction := range []int{-1, 1} {
			for other := index + direction; other >= 0 && other < len(letters); other += direction {
				if (letters[other].Min.Y-letter.Min.Y)*direction > searchDistance {
					break
				}
				otherCentre := findCentre(letters[other].Rectangle)
				distanceX, distanceY := math.Abs(otherCentre.X-centre.X), math.Abs(otherCentre.Y-centre.Y)
				if distance := max(distanceX, distanceY); distance < nearestDistance {
					nearestDistance, vote = distance, int(math.Copysign(1, distanceY-distanceX))
				}
			}
		}
		verticalMajority += vote
	}
	return verticalMajority > 0
}

// isUpsideDown relies on Latin text having more ascenders than descenders, and its full stops on the baseline.
func isUpsideDown(regions []*region) bool {
	uprightMajority := 0
	for _, current := range regions {
		if len(current.letters) < 4 {
			continue
		}
		top := findQuantile(measureEach(current.letters, func(letter raster.Component) int { return letter.Min.Y }), 0.5)
		bottom := findQuantile(measureEach(current.letters, func(letter raster.Component) int { return letter.Max.Y }), 0.5)
		tolerance := max(2, (bottom-top)/6)
		for _, letter := range current.letters {
			uprightMajority += countTrue(computeMagnitude(letter.Min.Y-top) > tolerance) - countTrue(computeMagnitude(letter.Max.Y-bottom) > tolerance)
		}
		for _, mark := range current.marks {
			uprightMajority += countTrue(computeMagnitude(mark.Max.Y-bottom) <= tolerance) - countTrue(computeMagnitude(mark.Min.Y-top) <= tolerance)
		}
	}
	return uprightMajority < 0
}

// turnOver maps the region into its image of the given size after a rotation by 180 degrees.
func (r *region) turnOver(size image.Point) {
	rotateRectangle := func(area image.Rectangle) image.Rectangle {
		return image.Rectangle{Min: size.Sub(area.Max), Max: size.Sub(area.Min)}
	}
	r.bounds = rotateRectangle(r.bounds)
	for _, components := range [][]raster.Component{r.letters, r.marks} {
		for index := range components {
			components[index].Rectangle = rotateRectangle(components[index].Rectangle)
		}
	}
}
