package ocr

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
)

// buildReading spreads the words of text over 100 pixels, in proportion to their lengths.
func buildReading(text string) []document.Word {
	var words []document.Word
	left, characterWidth := 0.0, 100/float64(len(strings.ReplaceAll(text, " ", "")))
	for _, word := range strings.Fields(text) {
		right := left + characterWidth*float64(len(word))
		words = append(words, document.Word{Text: word, Box: document.Box{Left: left, Right: right, Bottom: 20}, Confidence: 0.9})
		left = right
	}
	return words
}

func reconcileTexts(texts ...string) []document.Word {
	var readings [][]document.Word
	for _, text := range texts {
		readings = append(readings, buildReading(text))
	}
	return reconcileReadings(readings)
}

func TestReadingsThatDifferOnlyInSpacingAreConfirmed(t *testing.T) {
	for _, word := range reconcileTexts("062-184", "062 184", "062184") {
		assert.Equal(t, document.Confirmed, word.Verification)
	}
}

func TestMajorityReadingWinsAndIsDisputed(t *testing.T) {
	actual := reconcileTexts("062-784", "062-184", "062-184")[0]

	assert.Equal(t, "062-184", actual.Text)
	assert.Equal(t, document.Disputed, actual.Verification)
}

func TestDroppedDigitIsDisputed(t *testing.T) {
	assert.Equal(t, document.Disputed, reconcileTexts("1234567", "1234567", "12345677")[0].Verification)
}

func TestDisputedLabelLeavesItsValueConfirmed(t *testing.T) {
	assert.Equal(t, document.Confirmed, reconcileTexts("BSB 062184", "858 062184", "BSB 062184")[1].Verification)
}

func TestEachWordIsChosenByItsOwnMajority(t *testing.T) {
	actual := reconcileTexts("111 222 383", "111 282 333", "181 222 333")

	assert.Equal(t, "111 222 333", joinTexts(actual))
}

func TestDroppedDecimalPointIsDisputed(t *testing.T) {
	assert.Equal(t, document.Disputed, reconcileTexts("414.71", "41471", "414.71")[0].Verification)
}

func TestReadingWithASlashOutranksThoseWithout(t *testing.T) {
	assert.Equal(t, "30/08/2026", joinTexts(reconcileTexts("3008/2026", "30/08/2026", "3008/2026")))
}

func TestConfidenceIsAtMostTheMeanOfTheReadings(t *testing.T) {
	readings := [][]document.Word{buildReading("062184"), buildReading("062184")}
	readings[1][0].Confidence = 0.5

	assert.InDelta(t, 0.7, reconcileReadings(readings)[0].Confidence, 1e-9)
}
