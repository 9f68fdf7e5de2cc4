package raster

import (
	"bytes"
	"cmp"
	"image"
	"iter"
	"slices"
)

// Component is an 8-connected region of a mask.
type Component struct {
	image.Rectangle
	PixelCount int
	// PeakInk is the strongest contrast in the region.
	PeakInk uint8
	// firstPixelIndex is the least index of the region in Image.Pixels.
	firstPixelIndex int32
}

// componentNode is a node of a union-find forest. A root holds the component of its whole tree.
type componentNode struct {
	component  Component
	parent     *componentNode
	isComplete bool
}

// run is the set pixels of one row from start to end, exclusive.
type run struct {
	start, end int
	node       *componentNode
}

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

// FindComponents yields each connected region of mask after its bottom row. It keeps only two rows of runs in
// memory, because a dithered page has millions of runs and components.
func FindComponents(mask, ink *Image) iter.Seq[Component] {
	return func(yield func(Component) bool) {
		var previousRuns, runs []run
		for y := range mask.Height + 1 {
			previousRuns, runs = runs, previousRuns[:0]
			if y < mask.Height {
				runs = connectRuns(runs, previousRuns, mask, ink, y)
			}
			for _, previous := range previousRuns {
				if root := previous.node.findRoot(); root.component.Max.Y == y && !root.isComplete {
					root.isComplete = true
					if !yield(root.component) {
						return
					}
				}
			}
		}
	}
}

// connectRuns appends the runs of row y to runs, and merges each with the previousRuns that it touches.
func connectRuns(runs, previousRuns []run, mask, ink *Image, y int) []run {
	visitRuns(mask.Row(y), func(start, end int) {
		for len(previousRuns) > 0 && previousRuns[0].end < start {
			previousRuns = previousRuns[1:]
		}
		var root *componentNode
		for _, previous := range previousRuns {
			if previous.start > end {
				break
			}
			if other := previous.node.findRoot(); root == nil {
				root = other
			} else if other != root {
				root.component.addComponent(other.component)
				other.parent = root
			}
		}
		segment := Component{image.Rect(start, y, end, y+1), end - start, slices.Max(ink.Row(y)[start:end]), int32(y*mask.Width + start)}
		if root == nil {
			root = &componentNode{component: segment}
		} else {
			root.component.addComponent(segment)
		}
		runs = append(runs, run{start, end, root})
	})
	return runs
}

func (n *componentNode) findRoot() *componentNode {
	for n.parent != nil {
		if n.parent.parent != nil {
			n.parent = n.parent.parent
		}
		n = n.parent
	}
	return n
}

func (c *Component) addComponent(other Component) {
	c.Rectangle = c.Union(other.Rectangle)
	c.PixelCount += other.PixelCount
	c.PeakInk = max(c.PeakInk, other.PeakInk)
	c.firstPixelIndex = min(c.firstPixelIndex, other.firstPixelIndex)
}

// SortByTopRow sorts components of one mask by their first pixel in row-major order.
func SortByTopRow(components []Component) {
	slices.SortFunc(components, func(first, second Component) int { return cmp.Compare(first.firstPixelIndex, second.firstPixelIndex) })
}
