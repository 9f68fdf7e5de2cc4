package document

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"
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

var leaderPattern = regexp.MustCompile(`[._]{3,}|…+|-{3,}|={3,}|\*{2,}`)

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
		if index < 0 {
			chains = append(chains, []Word{word})
		} else {
			chains[index] = append(chains[index], word)
		}
	}
	phrases := make([]*Phrase, len(chains))
	for index, chain := range chains {
		phrases[index] = newPhrase(pageIndex, joinSpacedLetters(chain))
	}
	return sortIntoRows(phrases)
}

// splitAtLeaders removes the dots and underscores that fill a form's line, keeping the text between them.
func splitAtLeaders(word Word) []Word {
	var parts []Word
	characterWidth := word.Box.Width() / float64(len(word.Text))
	start := 0
	for _, leader := range append(leaderPattern.FindAllStringIndex(word.Text, -1), []int{len(word.Text), len(word.Text)}) {
		part := word
		part.Text = strings.Trim(word.Text[start:leader[0]], "_")
		part.Box.Left, part.Box.Right = word.Box.Left+float64(start)*characterWidth, word.Box.Left+float64(leader[0])*characterWidth
		if part.Text != "" {
			parts = append(parts, part)
		}
		start = leader[1]
	}
	return parts
}

func continuesPhrase(previous, next Word) bool {
	shorter, taller := min(previous.Box.Height(), next.Box.Height()), max(previous.Box.Height(), next.Box.Height())
	if previous.Box.OverlapY(next.Box) < 0.6*shorter || taller > 1.45*shorter {
		return false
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

// joinSpacedLetters restores the words of a heading with wide letter spacing, such as "T A X  I N V O I C E".
func joinSpacedLetters(words []Word) []Word {
	fragmentCount := 0
	for fragmentCount < len(words) && len(words[fragmentCount].Text) <= 3 && unicode.IsLetter(rune(words[fragmentCount].Text[0])) {
		fragmentCount++
	}
	var gaps []float64
	singleLetterCount := 0
	for index, word := range words[:fragmentCount] {
		if len(word.Text) == 1 {
			singleLetterCount++
		}
		if index > 0 {
			gaps = append(gaps, word.Box.Left-words[index-1].Box.Right)
		}
	}
	if singleLetterCount < 3 {
		return words
	}
	letterGap := slices.Sorted(slices.Values(gaps))[(len(gaps)-1)/2]
	joined := []Word{words[0]}
	for index, word := range words[1:fragmentCount] {
		if last := &joined[len(joined)-1]; gaps[index] <= 1.5*letterGap {
			last.Text, last.Box = last.Text+word.Text, last.Box.Union(word.Box)
		} else {
			joined = append(joined, word)
		}
	}
	return append(joined, words[fragmentCount:]...)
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
