package ocr

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"billwren/internal/extraction/document"
)

// The alternatives differ from standardRendering and each other in size, position, width and weight.
var alternativeRenderings = []rendering{
	{capHeight: 19, baseline: 26, stretch: 1, whitePoint: 0.2, blackPoint: 1.1},
	{capHeight: 18, baseline: 27, stretch: 1.25, whitePoint: 0, blackPoint: 1.2},
	{capHeight: 15, baseline: 24, stretch: 1.2, whitePoint: 0, blackPoint: 1},
	{capHeight: 21, baseline: 27, stretch: 1, whitePoint: 0, blackPoint: 0.7},
}

const (
	doubtfulConfidence = 0.7
	// maxDoubtfulLetterCount bounds the time spent on regions that hold no field.
	maxDoubtfulLetterCount = 160
)

// Reread recognises again, in other renderings, the regions that overlap boxes and, if includesDoubtful, those
// read with low confidence. Every word of those regions becomes Confirmed or Disputed.
func (s *Scan) Reread(ctx context.Context, boxes []document.Box, includesDoubtful bool) error {
	indexes, doubtfulIndexes := s.selectRegionsToReread(boxes)
	if includesDoubtful {
		indexes = append(indexes, doubtfulIndexes...)
	}
	var tiles []*tile
	for _, style := range alternativeRenderings {
		for _, index := range indexes {
			tiles = append(tiles, drawTile(s.layout.regions[index], style))
		}
	}
	if err := recogniseTiles(ctx, tiles); err != nil {
		return err
	}
	for offset, index := range indexes {
		readings := [][]document.Word{s.readings[index]}
		for styleIndex := range alternativeRenderings {
			readings = append(readings, tiles[styleIndex*len(indexes)+offset].words)
		}
		s.readings[index] = reconcileReadings(readings)
		s.layout.regions[index].disputeUnprovenWords(s.readings[index], s.layout.enlargement)
		s.disputeCroppedWords(s.readings[index])
	}
	return nil
}

// disputeCroppedWords marks the words at the left or right edge of the image, which may continue beyond it.
func (s *Scan) disputeCroppedWords(words []document.Word) {
	for index, word := range words {
		widened, margin := word.Box, word.Box.Height()/2
		widened.Left, widened.Right = widened.Left-margin, widened.Right+margin
		if fractions := s.MapToUpright(widened); fractions.Left <= 0 || fractions.Right >= 1 {
			words[index].Verification = document.Disputed
		}
	}
}

func (s *Scan) selectRegionsToReread(boxes []document.Box) (selected, doubtful []int) {
	for index, reading := range s.readings {
		holdsField := slices.ContainsFunc(reading, func(word document.Word) bool {
			return slices.ContainsFunc(boxes, func(box document.Box) bool {
				return box.OverlapX(word.Box) > 0 && box.OverlapY(word.Box) > word.Box.Height()/2
			})
		})
		isDoubtful := slices.ContainsFunc(reading, func(word document.Word) bool { return word.Confidence < doubtfulConfidence })
		switch letterCount := len(s.layout.regions[index].letters); {
		case holdsField:
			selected = append(selected, index)
		case letterCount >= 3 && letterCount <= 40 && (isDoubtful || len(reading) == 0):
			doubtful = append(doubtful, index)
		}
	}
	slices.SortStableFunc(doubtful, func(first, second int) int {
		return cmp.Compare(min(countDigits(s.readings[second]), 4), min(countDigits(s.readings[first]), 4))
	})
	letterCount := 0
	for offset, index := range doubtful {
		if letterCount += len(s.layout.regions[index].letters); letterCount > maxDoubtfulLetterCount {
			return selected, doubtful[:offset]
		}
	}
	return selected, doubtful
}

// reconcileReadings takes each part of a line from the reading that the others support best. Its words are
// Confirmed when every reading agrees, and their confidence is at most the mean of the readings that agree.
func reconcileReadings(readings [][]document.Word) []document.Word {
	var reconciled []document.Word
	for _, variants := range alignReadings(readings) {
		best := slices.MaxFunc(variants, func(first, second []document.Word) int {
			return cmp.Compare(measureSupport(first, variants), measureSupport(second, variants))
		})
		supporters := selectSupporters(best, variants)
		for _, word := range best {
			word.Confidence, word.Verification = min(word.Confidence, averageConfidence(slices.Concat(supporters...))), document.Disputed
			if len(supporters) == len(variants) {
				word.Verification = document.Confirmed
			}
			reconciled = append(reconciled, word)
		}
	}
	return reconciled
}

// selectSupporters returns the variants that differ from variant at most in case, spacing and punctuation.
func selectSupporters(variant []document.Word, variants [][]document.Word) [][]document.Word {
	characters := joinSignificantCharacters(variant)
	return slices.DeleteFunc(slices.Clone(variants), func(other []document.Word) bool { return joinSignificantCharacters(other) != characters })
}

// measureSupport counts the votes for variant. A confident vote counts up to double, and an identical one half
// as much again. Tesseract drops a faint slash far more often than it invents one, so a vote that only lacks
// a slash counts as identical.
func measureSupport(variant []document.Word, variants [][]document.Word) float64 {
	text, support := joinTexts(variant), averageConfidence(variant)/100
	for _, supporter := range selectSupporters(variant, variants) {
		isIdentical := joinTexts(supporter) == text || strings.Count(text, "/") > strings.Count(joinTexts(supporter), "/")
		support += (1 + averageConfidence(supporter)) * (1 + 0.5*float64(countTrue(isIdentical)))
	}
	return support
}

// alignReadings cuts the line wherever no reading has a word across the cut. It returns, for each part from
// left to right, the words of each reading in that part.
func alignReadings(readings [][]document.Word) (parts [][][]document.Word) {
	type indexedWord struct {
		document.Word
		readingIndex int
	}
	var words []indexedWord
	for readingIndex, reading := range readings {
		for _, word := range reading {
			words = append(words, indexedWord{word, readingIndex})
		}
	}
	slices.SortStableFunc(words, func(first, second indexedWord) int { return cmp.Compare(first.Box.Left, second.Box.Left) })
	var extent document.Box
	for index, word := range words {
		if index == 0 || extent.OverlapX(word.Box) <= min(extent.Width(), word.Box.Width())/2 {
			parts, extent = append(parts, make([][]document.Word, len(readings))), word.Box
		}
		variants := parts[len(parts)-1]
		variants[word.readingIndex], extent = append(variants[word.readingIndex], word.Word), extent.Union(word.Box)
	}
	return parts
}

func joinTexts(words []document.Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	return strings.Join(texts, " ")
}

var (
	decimalPointPattern  = regexp.MustCompile(`(\d) ?[.,] ?(\d\d)\b`)
	insignificantPattern = regexp.MustCompile(`[^\pL\d\x00]`)
)

// joinSignificantCharacters returns the letters and digits of words, and a NUL for each decimal point.
func joinSignificantCharacters(words []document.Word) string {
	text := decimalPointPattern.ReplaceAllString(strings.ToLower(joinTexts(words)), "$1\x00$2")
	return insignificantPattern.ReplaceAllString(text, "")
}

func averageConfidence(reading []document.Word) float64 {
	weightedSum, characterCount := 0.0, 0
	for _, word := range reading {
		weightedSum += word.Confidence * float64(len(word.Text))
		characterCount += len(word.Text)
	}
	return weightedSum / float64(max(characterCount, 1))
}

func countDigits(reading []document.Word) int {
	digitCount := 0
	for _, word := range reading {
		for _, character := range word.Text {
			digitCount += countTrue(unicode.IsDigit(character))
		}
	}
	return digitCount
}
