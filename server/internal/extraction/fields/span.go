package fields

import (
	"math"
	"regexp"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

// Confidence levels. Callers flag a field below 0.8 for review.
const (
	confidenceCertain  = 0.98
	confidenceHigh     = 0.9
	confidenceDoubtful = 0.7
	confidenceLow      = 0.5
)

const minSentenceWordCount = 12

// span is the part of a phrase that holds a value.
type span struct {
	parse.Range
	phrase *document.Phrase
	words  []document.Word
	box    document.Box
}

func newSpan(phrase *document.Phrase, bounds parse.Range) span {
	words := phrase.SelectWords(bounds.Start, bounds.End)
	box := words[0].Box
	for _, word := range words[1:] {
		box = box.Union(word.Box)
	}
	return span{bounds, phrase, words, box}
}

func (s span) getText() string       { return s.phrase.Text[s.Start:s.End] }
func (s span) getTextBefore() string { return s.phrase.Text[:s.Start] }
func (s span) getTextAfter() string  { return s.phrase.Text[s.End:] }
func (s span) getLineHeight() float64 {
	return s.words[0].Box.Height()
}

// getVerification returns the weakest verification and the lowest OCR confidence among the words.
func (s span) getVerification() (document.Verification, float64) {
	verification, confidence := document.Exact, 1.0
	for _, word := range s.words {
		verification, confidence = min(verification, word.Verification), min(confidence, word.Confidence)
	}
	return verification, confidence
}

func (s span) isInSentence() bool { return len(s.phrase.Words) >= minSentenceWordCount }

func (s span) isExact() bool {
	verification, _ := s.getVerification()
	return verification == document.Exact
}

// rateCharacters returns the confidence that the characters were read correctly. OCR earns a high one only
// when every reading agrees and the recogniser's own confidence reaches minOCRConfidence.
func (s span) rateCharacters(minOCRConfidence float64) float64 {
	switch verification, confidence := s.getVerification(); {
	case verification == document.Exact:
		return confidenceCertain
	case verification == document.Confirmed && confidence >= minOCRConfidence:
		return confidenceHigh
	case verification == document.Disputed:
		return confidenceLow
	default:
		return confidenceDoubtful
	}
}

func newField[T any](value T, source span, confidence float64) Field[T] {
	return Field[T]{value, Evidence{confidence, source.phrase.PageIndex, source.box}}
}

// placement is where a label stands in relation to its value.
type placement int

const (
	placedInline placement = iota
	placedLeft
	placedAbove
	placedBelow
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

const maxLabelLength = 90

// fillerPattern matches what can stand between a label and its value.
var fillerPattern = regexp.MustCompile(`^(?:[^\pL\d]|AUD?|A\$|USD|NZD|\d+(?:\.\d+)? ?%)*$`)

var notePattern = regexp.MustCompile(`\([^()]*\)[: ]*$`)

func newLabel(where placement, rawText string, phrase *document.Phrase) label {
	if len(rawText) > maxLabelLength {
		_, rawText, _ = strings.Cut(rawText[len(rawText)-maxLabelLength:], " ")
	}
	found := label{placement: where, rawText: rawText, text: normaliseLabel(rawText), phrase: phrase}
	if note := notePattern.FindStringIndex(rawText); note != nil {
		found.textBeforeNote = normaliseLabel(rawText[:note[0]])
	}
	return found
}

// findLabels returns the texts that may name value, the most likely first.
func findLabels(layout *document.Layout, value span) []label {
	before := value.getTextBefore()
	var labels []label
	if !fillerPattern.MatchString(before) {
		labels = append(labels, newLabel(placedInline, before, nil))
		if len(strings.Fields(before)) > 2 && !fillerPattern.MatchString(notePattern.ReplaceAllString(before, "")) {
			return labels
		}
	}
	pageIndex, box := value.phrase.PageIndex, value.phrase.Words[0].Box.Union(value.words[0].Box)
	left := layout.FindLeft(pageIndex, box)
	for skippedCount := 0; left != nil && skippedCount < 3 && fillerPattern.MatchString(left.Text); skippedCount++ {
		box = box.Union(left.Box)
		left = layout.FindLeft(pageIndex, left.Box)
	}
	if left != nil {
		labels = append(labels, newLabel(placedLeft, left.Text+" "+before, left))
	}
	above := findHeading(layout, value, box)
	if above == nil {
		// A headline figure can have a small caption under it.
		if below := layout.FindBelow(pageIndex, value.box, value.getLineHeight()); below != nil && below.Box.Height() < 0.8*value.getLineHeight() && !hasDigit(below.Text) {
			labels = append(labels, newLabel(placedBelow, below.Text+" "+before, below))
		}
		return labels
	}
	if upper := findFirstLineOfHeading(layout, above); upper != nil {
		labels = append(labels, newLabel(placedAbove, upper.Text+" "+above.Text+" "+before, above))
	}
	return append(labels, newLabel(placedAbove, above.Text+" "+before, above))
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
	if above := layout.FindAbove(pageIndex, box, 2.2*height); above != nil {
		return above
	}
	widened := box
	widened.Left, widened.Right = box.Left-5*height, box.Right+5*height
	above := layout.FindAbove(pageIndex, widened, 1.5*height)
	if above == nil || layout.FindBelow(pageIndex, above.Box, 1.5*height) != nil {
		return nil
	}
	return above
}

// rule gives a weight to the labels that match pattern. A weight of 0 rejects them.
type rule struct {
	pattern *regexp.Regexp
	weight  float64
}

func newRule(weight float64, pattern string) rule { return rule{regexp.MustCompile(pattern), weight} }

// matchLabels returns the weight of the first rule that matches the first label that any rule matches.
func matchLabels(labels []label, rules []rule) (weight float64, matched label, isMatched bool) {
	for _, candidate := range labels {
		for _, current := range rules {
			if current.pattern.MatchString(candidate.text) || candidate.textBeforeNote != "" && current.pattern.MatchString(candidate.textBeforeNote) {
				return current.weight, candidate, true
			}
		}
	}
	return 0, label{}, false
}

func hasDigit(text string) bool { return strings.ContainsAny(text, "0123456789") }

// selectBest returns the first of the candidates with the highest score, or nil when none scores above 0.
func selectBest[T any](candidates []*T, computeScore func(*T) float64) *T {
	var best *T
	bestScore := 0.0
	for _, candidate := range candidates {
		if score := computeScore(candidate); score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}

// weighIf returns weight when condition holds, and 0 otherwise.
func weighIf(condition bool, weight float64) float64 {
	if condition {
		return weight
	}
	return 0
}
