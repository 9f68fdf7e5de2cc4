package document

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// This file undoes the typesetting that makes the words of a file differ from the words that a person reads.

// maxKerningGap, in line heights, is narrower than the space of any font.
const maxKerningGap = 0.155

var leaderPattern = regexp.MustCompile(`[._]{3,}|…+|-{3,}|={3,}|\*{2,}`)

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

// isOverprint reports whether next is previous printed again, as imitation bold and text shadows are.
func isOverprint(previous, next Word) bool {
	tolerance := previous.Box.Height() / 5
	return previous.Text == next.Text && math.Abs(previous.Box.Top-next.Box.Top) < tolerance &&
		next.Box.Left-previous.Box.Left < min(tolerance, previous.Box.Width()/2)
}

// joinKernedFragments restores the words that slight letter spacing splits in a text layer, such as "TOTA L".
func joinKernedFragments(words []Word) []Word {
	joined := []Word{words[0]}
	for _, word := range words[1:] {
		last := &joined[len(joined)-1]
		lastRune, _ := utf8.DecodeLastRuneInString(last.Text)
		isBetweenLetters := unicode.IsLetter(lastRune) && unicode.IsLetter(getFirstRune(word.Text))
		if isBetweenLetters && word.Verification == Exact && word.Box.Left-last.Box.Right < maxKerningGap*word.Box.Height() {
			last.Text, last.Box = last.Text+word.Text, last.Box.Union(word.Box)
		} else {
			joined = append(joined, word)
		}
	}
	return joined
}

// joinSpacedLetters restores the words of a heading with wide letter spacing, such as "T A X  I N V O I C E".
func joinSpacedLetters(words []Word) []Word {
	fragmentCount := 0
	for fragmentCount < len(words) && len(words[fragmentCount].Text) <= 3 && unicode.IsLetter(getFirstRune(words[fragmentCount].Text)) {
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

var figurePattern = regexp.MustCompile(`^[-(]?\d[\d,.]*\)?$`)

// attachCurrencySymbols joins a dollar sign at the left edge of a spreadsheet cell to the figure at its right edge.
// phrases are in reading order.
func attachCurrencySymbols(phrases []*Phrase) []*Phrase {
	var attached []*Phrase
	for _, phrase := range phrases {
		if len(attached) > 0 && figurePattern.MatchString(phrase.Text) {
			if last := attached[len(attached)-1]; last.Text == "$" && sharesRow(last.Box, phrase.Box) && last.Box.Left < phrase.Box.Left {
				attached[len(attached)-1] = JoinPhrases(last, phrase)
				continue
			}
		}
		attached = append(attached, phrase)
	}
	return attached
}

func getFirstRune(text string) rune {
	first, _ := utf8.DecodeRuneInString(text)
	return first
}
