package raster

import (
	"bytes"
	"image"
)

// Component is an 8-connected region of a mask.
type Component struct {
	image.Rectangle
	PixelCount int
	// PeakInk is the strongest contrast in the region.
	PeakInk uint8
}

// run is the set pixels of one row from start to end, exclusive.
type run struct{ y, start, end int32 }

// visitRuns calls visit with the bounds of each run of 1s in row.
func visitRuns(row []uint8, visit func(start, end int)) {
	for offset := 0; offset < len(row); {
		gap := bytes.IndexByte(row[offset:], 1)
		if gap < 0 {
			return
		}
		start := offset + gap
		length := bytes.IndexByte(row[start:], 0)
		if length < 0 {
			length = len(row) - start
		}
		offset = start + length
		visit(start, offset)
	}
}

// FindComponents returns the connected regions of mask, in order of their top row.
func FindComponents(mask, ink *Image) []Component {
	var runs []run
	var parents []int32
	findRoot := func(index int32) int32 {
		for parents[index] != index {
			parents[index] = parents[parents[index]]
			index = parents[index]
		}
		return index
	}
	previousRowStart := 0
	for y := range mask.Height {
		rowStart, above := len(runs), previousRowStart
		visitRuns(mask.Row(y), func(start, end int) {
			index := int32(len(runs))
			runs, parents = append(runs, run{int32(y), int32(start), int32(end)}), append(parents, index)
			for above < rowStart && int(runs[above].end) < start {
				above++
			}
			for touching := above; touching < rowStart && int(runs[touching].start) <= end; touching++ {
				first, second := findRoot(int32(touching)), findRoot(index)
				parents[max(first, second)] = min(first, second)
			}
		})
		previousRowStart = rowStart
	}

	var components []Component
	componentIndexes := make([]int32, len(runs))
	for index, current := range runs {
		root := findRoot(int32(index))
		if int(root) == index {
			componentIndexes[root] = int32(len(components))
			components = append(components, Component{})
		}
		component := &components[componentIndexes[root]]
		component.Rectangle = component.Union(image.Rect(int(current.start), int(current.y), int(current.end), int(current.y)+1))
		component.PixelCount += int(current.end - current.start)
		for _, value := range ink.Row(int(current.y))[current.start:current.end] {
			component.PeakInk = max(component.PeakInk, value)
		}
	}
	return components
}
