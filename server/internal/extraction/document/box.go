// Package document models a file as positioned words, and groups them into phrases and lines.
package document

// Box is a rectangle with its origin at the page's top left corner.
type Box struct {
	Left   float64 `json:"left"`
	Top    float64 `json:"top"`
	Right  float64 `json:"right"`
	Bottom float64 `json:"bottom"`
}

// Width returns the horizontal extent.
func (b Box) Width() float64 { return b.Right - b.Left }

// Height returns the vertical extent.
func (b Box) Height() float64 { return b.Bottom - b.Top }

// CentreX returns the horizontal midpoint.
func (b Box) CentreX() float64 { return (b.Left + b.Right) / 2 }

// CentreY returns the vertical midpoint.
func (b Box) CentreY() float64 { return (b.Top + b.Bottom) / 2 }

// Union returns the smallest box that contains b and other.
func (b Box) Union(other Box) Box {
	return Box{min(b.Left, other.Left), min(b.Top, other.Top), max(b.Right, other.Right), max(b.Bottom, other.Bottom)}
}

// OverlapX returns the length that both boxes cover horizontally. A negative result is the gap between them.
func (b Box) OverlapX(other Box) float64 {
	return min(b.Right, other.Right) - max(b.Left, other.Left)
}

// OverlapY returns the length that both boxes cover vertically. A negative result is the gap between them.
func (b Box) OverlapY(other Box) float64 {
	return min(b.Bottom, other.Bottom) - max(b.Top, other.Top)
}

// Scale returns the box with its horizontal and vertical coordinates multiplied.
func (b Box) Scale(factorX, factorY float64) Box {
	return Box{b.Left * factorX, b.Top * factorY, b.Right * factorX, b.Bottom * factorY}
}
