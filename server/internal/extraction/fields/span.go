package fields

import (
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

const (
	minSentenceWordCount = 12
	minNoteWordCount     = 5
)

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

// isInNote reports whether the value is in running text, which may be as short as a long label.
func (s span) isInNote() bool { return len(s.phrase.Words) >= minNoteWordCount }

func (s span) isExact() bool {
	verification, _ := s.getVerification()
	return verification == document.Exact
}

func (s span) isDisputed() bool {
	verification, _ := s.getVerification()
	return verification == document.Disputed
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
