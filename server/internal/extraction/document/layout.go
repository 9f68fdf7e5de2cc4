package document

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// These limits bound the searches, which are quadratic and cannot be cancelled.
const (
	// maxWordsPerPage is twice a page of small print.
	maxWordsPerPage = 4000
	// maxPhrasesPerPage is a table of 70 rows and 12 columns.
	maxPhrasesPerPage = 840
	// maxPhraseCount is about eight pages of dense tables.
	maxPhraseCount = 3000
	// maxPassageWordCount is a long paragraph. Its further lines start another passage.
	maxPassageWordCount = 150
)

var amountEndPattern = regexp.MustCompile(`(\d\.\d\d|\$\d+)\)?( ?CR)?$`)

// Layout is the phrases of a document, with searches for their neighbours.
type Layout struct {
	Pages []Page
	// Phrases holds every single-line phrase, in reading order.
	Phrases []*Phrase
	// Passages is Phrases with the lines of each wrapped sentence joined.
	Passages []*Phrase
	// BodyHeight is the median height of a word on the first page, or on another when that is blank.
	BodyHeight    float64
	phrasesByPage [][]*Phrase
}

// NewLayout groups the words of pages.
func NewLayout(pages []Page) *Layout {
	layout := &Layout{Pages: pages, phrasesByPage: make([][]*Phrase, len(pages))}
	remainingCount := maxPhraseCount
	for _, index := range rankPages(pages) {
		if remainingCount == 0 {
			break
		}
		words := pages[index].Words[:min(len(pages[index].Words), maxWordsPerPage)]
		phrases := groupPhrases(words, index)
		layout.phrasesByPage[index] = phrases[:min(len(phrases), maxPhrasesPerPage, remainingCount)]
		remainingCount -= len(layout.phrasesByPage[index])
		if layout.BodyHeight == 0 {
			layout.BodyHeight = measureMedianHeight(words)
		}
	}
	layout.Phrases = slices.Concat(layout.phrasesByPage...)
	isJoined := map[*Phrase]bool{}
	for _, phrase := range layout.Phrases {
		if isJoined[phrase] {
			continue
		}
		words := slices.Clone(phrase.Words)
		for line := layout.findContinuation(phrase); line != nil && !isJoined[line] && len(words) < maxPassageWordCount; line = layout.findContinuation(line) {
			words, isJoined[line] = append(words, line.Words...), true
		}
		layout.Passages = append(layout.Passages, newPhrase(phrase.PageIndex, words))
	}
	return layout
}

// rankPages returns the page indexes from both ends inwards, since the middle of a long invoice is line items.
func rankPages(pages []Page) []int {
	indexes := make([]int, len(pages))
	for rank := range indexes {
		indexes[rank] = rank / 2
		if rank%2 == 1 {
			indexes[rank] = len(pages) - 1 - rank/2
		}
	}
	return indexes
}

// findContinuation returns the line onto which the sentence in line wraps, or nil.
func (l *Layout) findContinuation(line *Phrase) *Phrase {
	lowerCaseCount := 0
	for _, word := range line.Words {
		if word.Text[0] >= 'a' && word.Text[0] <= 'z' {
			lowerCaseCount++
		}
	}
	isSentence := len(line.Words) >= 5 && lowerCaseCount >= 2 || len(line.Words) >= 9
	if !isSentence || strings.HasSuffix(line.Text, ".") && !strings.HasSuffix(line.Text, " No.") {
		return nil
	}
	height := line.Box.Height()
	next := l.FindBelow(line.PageIndex, line.Box, 0.9*height)
	if next == nil || math.Abs(next.Box.Height()-height) > 0.2*height {
		return nil
	}
	// A row of a table ends in a figure, and the next row starts with a capital.
	if unicode.IsUpper(getFirstRune(next.Text)) && l.endsInFigure(line) {
		return nil
	}
	isAligned := math.Abs(next.Box.Left-line.Box.Left) < height || math.Abs(next.Box.CentreX()-line.Box.CentreX()) < height
	if !isAligned || next.Box.Width() > line.Box.Width()+next.Words[0].Box.Width()+height {
		return nil
	}
	return next
}

func (l *Layout) endsInFigure(line *Phrase) bool {
	const maxRowWordCount = 12
	last := cmp.Or(l.FindRight(line.PageIndex, line.Box), line)
	return len(last.Words) <= maxRowWordCount && amountEndPattern.MatchString(last.Text)
}

// FindLeft returns the nearest phrase to the left of box in the same row, or nil.
func (l *Layout) FindLeft(pageIndex int, box Box) *Phrase {
	return l.findNearest(pageIndex, math.Inf(1), func(other Box) (float64, bool) {
		return box.Left - other.Right + measureRowOffset(box, other), sharesRow(box, other) && other.Right <= box.Left+box.Height()/2 && other.Left < box.Left
	})
}

// FindRight returns the nearest phrase to the right of box in the same row, or nil.
func (l *Layout) FindRight(pageIndex int, box Box) *Phrase {
	return l.findNearest(pageIndex, math.Inf(1), func(other Box) (float64, bool) {
		return other.Left - box.Right + measureRowOffset(box, other), sharesRow(box, other) && other.Left >= box.Right-box.Height()/2 && other.Right > box.Right
	})
}

// FindAbove returns the nearest phrase that ends at most maxGap above box and overlaps its columns, or nil.
func (l *Layout) FindAbove(pageIndex int, box Box, maxGap float64) *Phrase {
	return l.findNearest(pageIndex, maxGap, func(other Box) (float64, bool) {
		return box.Top - other.Bottom, other.OverlapX(box) > 0 && other.CentreY() < box.Top
	})
}

// FindBelow returns the nearest phrase that starts at most maxGap below box and overlaps its columns, or nil.
func (l *Layout) FindBelow(pageIndex int, box Box, maxGap float64) *Phrase {
	return l.findNearest(pageIndex, maxGap, func(other Box) (float64, bool) {
		return other.Top - box.Bottom, other.OverlapX(box) > 0 && other.CentreY() > box.Bottom
	})
}

// CountPhrasesInRow returns the number of phrases in the row of phrase, itself included.
func (l *Layout) CountPhrasesInRow(phrase *Phrase) int {
	count := 0
	for _, other := range l.phrasesByPage[phrase.PageIndex] {
		if sharesRow(phrase.Box, other.Box) {
			count++
		}
	}
	return count
}

func (l *Layout) findNearest(pageIndex int, maxDistance float64, measureDistance func(Box) (distance float64, isEligible bool)) *Phrase {
	var nearest *Phrase
	for _, phrase := range l.phrasesByPage[pageIndex] {
		if distance, isEligible := measureDistance(phrase.Box); isEligible && distance < maxDistance {
			nearest, maxDistance = phrase, distance
		}
	}
	return nearest
}

func sharesRow(first, second Box) bool {
	return first.OverlapY(second) >= 0.35*min(first.Height(), second.Height())
}

// measureRowOffset is a distance penalty that makes a phrase on the same baseline beat one half a line away.
func measureRowOffset(first, second Box) float64 {
	return 20 * max(0, min(first.Height(), second.Height())*0.8-first.OverlapY(second))
}

func measureMedianHeight(words []Word) float64 {
	if len(words) == 0 {
		return 0
	}
	heights := make([]float64, len(words))
	for index, word := range words {
		heights[index] = word.Box.Height()
	}
	slices.Sort(heights)
	return heights[len(heights)/2]
}
