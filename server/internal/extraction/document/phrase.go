package document

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"
)

// Phrase is words that read as a unit: a table cell, a label, or a line of a paragraph.
type Phrase struct {
	PageIndex int
	Words     []Word
	// Text is the words joined by single spaces.
	Text string
	Box  Box
}

func newPhrase(pageIndex int, words []Word) *Phrase {
	phrase := &Phrase{PageIndex: pageIndex, Words: words, Box: words[0].Box}
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index], phrase.Box = word.Text, phrase.Box.Union(word.Box)
	}
	phrase.Text = strings.Join(texts, " ")
	return phrase
}

// SelectWords returns the words that overlap the bytes of Text from start to end.
func (p *Phrase) SelectWords(start, end int) []Word {
	var selected []Word
	offset := 0
	for _, word := range p.Words {
		if offset < end && offset+len(word.Text) > start {
			selected = append(selected, word)
		}
		offset += len(word.Text) + 1
	}
	return selected
}

// groupPhrases returns the phrases of one page in reading order.
func groupPhrases(pageWords []Word, pageIndex int) []*Phrase {
	var words []Word
	for _, word := range pageWords {
		words = append(words, splitAtLeaders(word)...)
	}
	slices.SortStableFunc(words, func(first, second Word) int { return cmp.Compare(first.Box.Left, second.Box.Left) })
	var chains [][]Word
	for _, word := range words {
		index := slices.IndexFunc(chains, func(chain []Word) bool { return continuesPhrase(chain[len(chain)-1], word) })
		switch {
		case index < 0:
			chains = append(chains, []Word{word})
		case !isOverprint(chains[index][len(chains[index])-1], word):
			chains[index] = append(chains[index], word)
		}
	}
	phrases := make([]*Phrase, len(chains))
	for index, chain := range chains {
		phrases[index] = newPhrase(pageIndex, joinSpacedLetters(joinKernedFragments(chain)))
	}
	return attachCurrencySymbols(sortIntoRows(phrases))
}

func continuesPhrase(previous, next Word) bool {
	shorter, taller := min(previous.Box.Height(), next.Box.Height()), max(previous.Box.Height(), next.Box.Height())
	if previous.Box.OverlapY(next.Box) < 0.6*shorter || taller > 1.45*shorter {
		return false
	}
	if next.Text == "$" && figurePattern.MatchString(previous.Text) {
		return false // The next cell of a spreadsheet starts here.
	}
	characterCount := utf8.RuneCountInString(previous.Text) + utf8.RuneCountInString(next.Text)
	maxGap := max(0.65*shorter, 1.7*(previous.Box.Width()+next.Box.Width())/float64(characterCount))
	if next.Verification != Exact {
		maxGap *= 1.25 // OCR boxes hug the ink, which widens the spaces and narrows the words.
	}
	if characterCount == 2 {
		maxGap = 1.8 * shorter // Forms print one digit in each box.
	}
	return next.Box.Left-previous.Box.Right <= maxGap
}

// sortIntoRows orders phrases from top to bottom, and those of one row from left to right.
func sortIntoRows(phrases []*Phrase) []*Phrase {
	slices.SortStableFunc(phrases, func(first, second *Phrase) int { return cmp.Compare(first.Box.CentreY(), second.Box.CentreY()) })
	for start := 0; start < len(phrases); {
		end := start + 1
		for end < len(phrases) && phrases[end].Box.CentreY()-phrases[start].Box.CentreY() < phrases[start].Box.Height()*0.4 {
			end++
		}
		slices.SortStableFunc(phrases[start:end], func(first, second *Phrase) int { return cmp.Compare(first.Box.Left, second.Box.Left) })
		start = end
	}
	return phrases
}

// JoinPhrases returns one phrase with the words of first and then second.
func JoinPhrases(first, second *Phrase) *Phrase {
	return newPhrase(first.PageIndex, slices.Concat(first.Words, second.Words))
}
