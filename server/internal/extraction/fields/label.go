package fields

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

// placement is where a label stands in relation to its value.
type placement int

const (
	placedInline placement = iota
	placedLeft
	placedAbove
	placedBelow
	placedRight
)

// label is text that may name a value.
type label struct {
	placement placement
	rawText   string
	// text is the last words of rawText, normalised.
	text string
	// textBeforeNote is set when text ends in a note, as in "BSB (6 digits)".
	textBeforeNote string
	// phrase is nil for an inline label.
	phrase *document.Phrase
}

const maxLabelLength = 120

// fillerPattern matches what can stand between a label and its value.
var fillerPattern = regexp.MustCompile(`^(?:[^\pL\d]|AUD?|A\$|USD|NZD|\d+(?:\.\d+)? ?%)*$`)

var notePattern = regexp.MustCompile(`\([^()]*\)[: ]*$`)

// continuationPattern matches a line that cannot be the first of a label.
var continuationPattern = regexp.MustCompile(`^[a-z(]`)

func newLabel(labelPlacement placement, rawText string, phrase *document.Phrase) label {
	if len(rawText) > maxLabelLength {
		_, rawText, _ = strings.Cut(rawText[len(rawText)-maxLabelLength:], " ")
	}
	found := label{placement: labelPlacement, rawText: rawText, text: normaliseLabel(rawText), phrase: phrase}
	if note := notePattern.FindStringIndex(rawText); note != nil {
		found.textBeforeNote = normaliseLabel(rawText[:note[0]])
	}
	return found
}

// findLabels returns the texts that may name value, the most likely first.
func findLabels(layout *document.Layout, value span) []label {
	if own, isPaired := findPairedLabel(layout, value); isPaired {
		return []label{own}
	}
	return findAdjacentLabels(layout, value)
}

// findPairedLabel handles one label for two values, as in "Folio / Invoice   5993 / 950156". It returns the part
// that names value.
func findPairedLabel(layout *document.Layout, value span) (label, bool) {
	cell := value.phrase
	if strings.Count(cell.Text, " / ") != 1 || len(cell.Words) > 7 || !hasDigit(cell.Words[0].Text) {
		return label{}, false
	}
	for _, candidate := range findAdjacentLabels(layout, newSpan(cell, parse.Range{End: len(cell.Words[0].Text)})) {
		parts := strings.Split(strings.ReplaceAll(strings.ToLower(candidate.rawText), "a/c", "account"), "/")
		if len(parts) == 2 && !hasDigit(candidate.rawText) {
			own := parts[strings.Count(value.getTextBefore(), " / ")]
			// In "Order / Date" the second part belongs to the first.
			if normaliseLabel(own) == "date" {
				own = strings.TrimSuffix(normaliseLabel(parts[0]), "no") + " date"
			}
			return newLabel(candidate.placement, own, candidate.phrase), true
		}
	}
	return label{}, false
}

func findAdjacentLabels(layout *document.Layout, value span) []label {
	before := value.getTextBefore()
	var labels []label
	if !fillerPattern.MatchString(before) {
		labels = append(labels, newLabel(placedInline, before, nil))
		if len(strings.Fields(before)) > 2 && !fillerPattern.MatchString(notePattern.ReplaceAllString(before, "")) {
			return labels
		}
	}
	inlineCount := len(labels)
	pageIndex, box := value.phrase.PageIndex, value.phrase.Words[0].Box.Union(value.words[0].Box)
	left := layout.FindLeft(pageIndex, box)
	for skippedCount := 0; left != nil && skippedCount < 3 && fillerPattern.MatchString(left.Text); skippedCount++ {
		box = box.Union(left.Box)
		left = layout.FindLeft(pageIndex, left.Box)
	}
	if left != nil {
		labels = append(labels, newLabel(placedLeft, left.Text+" "+before, left))
	}
	columnLabels := findColumnLabels(layout, value, box)
	if left != nil && len(columnLabels) > 0 && isStacked(columnLabels[0], value) && belongsToOtherColumn(layout, left, box) {
		labels = slices.Insert(labels, inlineCount, columnLabels...)
	} else {
		labels = append(labels, columnLabels...)
	}
	if right := findTrailingLabel(layout, value); right != nil && left == nil && inlineCount == 0 {
		labels = append(labels, newLabel(placedRight, right.Text, right))
	}
	if wrapped, isWhole := findWrappedLabel(layout, pageIndex, box, left); isWhole {
		labels = slices.Insert(labels, inlineCount, newLabel(placedLeft, wrapped.Text+" "+before, wrapped))
	} else if wrapped != nil {
		labels = append(labels, newLabel(placedLeft, wrapped.Text+" "+before, wrapped))
	}
	return labels
}

// belongsToOtherColumn reports whether left, in the row of box, is off its baseline or heads a value of its own.
func belongsToOtherColumn(layout *document.Layout, left *document.Phrase, box document.Box) bool {
	below := layout.FindBelow(left.PageIndex, left.Box, left.Box.Height()/2)
	return math.Abs(left.Box.CentreY()-box.CentreY()) > 0.3*box.Height() || below != nil && hasDigit(below.Text[:1])
}

// isStacked reports whether heading stands directly on value, with the same left edge.
func isStacked(heading label, value span) bool {
	height := value.getLineHeight()
	return heading.placement == placedAbove && !hasDigit(heading.phrase.Text) &&
		value.box.Top-heading.phrase.Box.Bottom < height/2 && math.Abs(heading.phrase.Box.Left-value.phrase.Box.Left) < height/2
}

// findTrailingLabel returns the words that close the row of value, as in "062 184   bsb", or nil.
func findTrailingLabel(layout *document.Layout, value span) *document.Phrase {
	right := layout.FindRight(value.phrase.PageIndex, value.phrase.Box)
	if right == nil || hasDigit(right.Text) || right.Box.Left-value.box.Right > 2.5*value.getLineHeight() || layout.FindRight(right.PageIndex, right.Box) != nil {
		return nil
	}
	return right
}

// findColumnLabels returns the texts above or below value that may name it.
func findColumnLabels(layout *document.Layout, value span, leadingBox document.Box) []label {
	if value.isInSentence() {
		return nil
	}
	var labels []label
	before := value.getTextBefore()
	above := findHeading(layout, value, leadingBox)
	if above != nil {
		if upper := findFirstLineOfHeading(layout, above); upper != nil {
			labels = append(labels, newLabel(placedAbove, upper.Text+" "+above.Text+" "+before, above))
		}
		labels = append(labels, newLabel(placedAbove, above.Text+" "+before, above))
	}
	// A headline figure can have a small caption under it.
	height := value.getLineHeight()
	below := layout.FindBelow(value.phrase.PageIndex, value.box, height)
	isNearer := below != nil && (above == nil || value.box.Top-above.Box.Bottom > below.Box.Top-value.box.Bottom+height/4)
	if isNearer && below.Box.Height() < 0.8*height && !hasDigit(below.Text) {
		labels = slices.Insert(labels, 0, newLabel(placedBelow, below.Text+" "+before, below))
	}
	return labels
}

// findWrappedLabel returns a label of two lines to the left of box, or nil. left is the phrase in the row of box,
// or nil. isWhole is false when one of the lines could be a heading instead.
func findWrappedLabel(layout *document.Layout, pageIndex int, box document.Box, left *document.Phrase) (wrapped *document.Phrase, isWhole bool) {
	height := box.Height()
	tallBox := document.Box{Left: box.Left, Top: box.Top - height/3, Right: box.Right, Bottom: box.Bottom + height/3}
	line := cmp.Or(left, layout.FindLeft(pageIndex, tallBox))
	if line == nil {
		return nil, false
	}
	for _, pair := range [][2]*document.Phrase{
		{layout.FindAbove(pageIndex, line.Box, 0.5*height), line},
		{line, layout.FindBelow(pageIndex, line.Box, 0.5*height)},
	} {
		upper, lower := pair[0], pair[1]
		if upper == nil || lower == nil || strings.HasSuffix(upper.Text, ":") || len(upper.Words)+len(lower.Words) > 10 {
			continue
		}
		hasOwnValue := slices.ContainsFunc(pair[:], func(current *document.Phrase) bool {
			right := layout.FindRight(pageIndex, current.Box)
			return hasAmount(current.Text) || isAmountCell(current) || right != nil && (right.Box.Left < box.Right || isAmountCell(right)) && right.Box.OverlapY(box) < height/2
		})
		if !hasOwnValue && math.Abs(upper.Box.Height()-lower.Box.Height()) < 0.3*height {
			isCentred := math.Abs(upper.Box.Union(lower.Box).CentreY()-box.CentreY()) < height/4
			return document.JoinPhrases(upper, lower), isCentred || continuationPattern.MatchString(lower.Text)
		}
	}
	return nil, false
}

// findFirstLineOfHeading returns the line from which a heading in a narrow column wraps, or nil.
func findFirstLineOfHeading(layout *document.Layout, heading *document.Phrase) *document.Phrase {
	height := heading.Box.Height()
	upper := layout.FindAbove(heading.PageIndex, heading.Box, 0.5*height)
	if upper == nil || len(heading.Words) > 2 || len(upper.Words) > 2 || hasDigit(upper.Text) || math.Abs(upper.Box.Height()-height) > 0.2*height {
		return nil
	}
	return upper
}

// findHeading returns the phrase above value. A heading aligned to the other side of its cell need not
// overlap the value, so the search widens while no neighbour in the row could own the result.
func findHeading(layout *document.Layout, value span, leadingBox document.Box) *document.Phrase {
	pageIndex, height := value.phrase.PageIndex, value.getLineHeight()
	box := value.box
	if leadingBox.Width() < 6*height {
		box = box.Union(leadingBox)
	}
	above := layout.FindAbove(pageIndex, box, 2.8*height)
	if above != nil && !isAmountCell(above) {
		return above
	}
	widened := box
	widened.Left, widened.Right = box.Left-10*height, box.Right+5*height
	offset := layout.FindAbove(pageIndex, widened, 1.5*height)
	if offset == nil || layout.FindBelow(pageIndex, offset.Box, 1.5*height) != nil || above != nil && offset.Box.OverlapY(above.Box) > 0 {
		return above
	}
	return offset
}
