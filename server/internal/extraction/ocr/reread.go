package ocr

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"unicode"

	"billwren/internal/extraction/document"
)

// The alternatives are wider and thinner, and narrower and bolder, than standardRendering.
var alternativeRenderings = []rendering{
	{stretch: 1.3, whitePoint: 0.2, blackPoint: 1.1},
	{stretch: 0.9, whitePoint: 0.05, blackPoint: 0.7},
}

const (
	doubtfulConfidence = 0.7
	// maxDoubtfulLetterCount bounds the time spent on regions that hold no field.
	maxDoubtfulLetterCount = 160
)

// Reread recognises again, in other renderings, the regions that overlap boxes and, if includesDoubtful, those
// read with low confidence. Each keeps the reading that the others support best, with every word Confirmed or Disputed.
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
	for position, index := range indexes {
		readings := [][]document.Word{s.readings[index]}
		for styleIndex := range alternativeRenderings {
			readings = append(readings, tiles[styleIndex*len(indexes)+position].words)
		}
		s.readings[index] = reconcileReadings(readings)
		s.layout.regions[index].disputeShortenedWords(s.readings[index])
	}
	return nil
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
	for position, index := range doubtful {
		if letterCount += len(s.layout.regions[index].letters); letterCount > maxDoubtfulLetterCount {
			return selected, doubtful[:position]
		}
	}
	return selected, doubtful
}

// reconcileReadings returns the reading that the others support best, with the verification of each word.
func reconcileReadings(readings [][]document.Word) []document.Word {
	var best []document.Word
	bestScore := 0.0
	for _, reading := range readings {
		verified := slices.Clone(reading)
		score := averageConfidence(reading)
		for index, word := range verified {
			supporterCount := 0
			for _, other := range readings {
				supporterCount += countTrue(supportsWord(other, reading, word))
			}
			score += float64(supporterCount) / float64(len(readings)*len(reading))
			verified[index].Verification = document.Disputed
			if supporterCount == len(readings) {
				verified[index].Verification = document.Confirmed
			}
		}
		if score > bestScore {
			best, bestScore = verified, score
		}
	}
	return best
}

// supportsWord reports whether other has the same characters as reading at the position of word. The two may
// split words differently, so it compares everything that lies between the same edges.
func supportsWord(other, reading []document.Word, word document.Word) bool {
	extent := word.Box
	for _, otherWord := range other {
		if overlapsMostly(otherWord.Box, word.Box) {
			extent = extent.Union(otherWord.Box)
		}
	}
	return joinCharacters(other, extent) == joinCharacters(reading, extent)
}

func overlapsMostly(first, second document.Box) bool {
	return first.OverlapX(second) > min(first.Width(), second.Width())/2
}

func joinCharacters(reading []document.Word, extent document.Box) string {
	var characters strings.Builder
	for _, word := range reading {
		if !overlapsMostly(word.Box, extent) {
			continue
		}
		for _, character := range word.Text {
			if unicode.IsLetter(character) || unicode.IsDigit(character) {
				characters.WriteRune(unicode.ToLower(character))
			}
		}
	}
	return characters.String()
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
