package document

import (
	"regexp"
	"unicode"
	"unicode/utf8"
)

var commonWordPattern = regexp.MustCompile(`(?i)^\W*(the|and|of|to|for|you|your|invoice|total|date|amount|due|tax|gst|abn|bsb|pty|page|payment|account|description|qty|price)\W*$`)

// IsLegible reports whether a text layer reads as upright English. It does not when the page has no text,
// when its fonts lack a Unicode mapping, or when the text is drawn sideways or upside down.
func (p Page) IsLegible() bool {
	var commonCount, garbledCount, sidewaysCount, forwardCount, backwardCount int
	for index, word := range p.Words {
		if commonCount == 0 && commonWordPattern.MatchString(word.Text) {
			commonCount++
		}
		if isGarbled(word.Text) {
			garbledCount++
		}
		if index == 0 {
			continue
		}
		switch previous := p.Words[index-1].Box; {
		case word.Box.Top == previous.Top && word.Box.Left > previous.Left:
			forwardCount++
		case word.Box.Top == previous.Top:
			backwardCount++
		case word.Box.Left == previous.Left && word.Box.Right == previous.Right && len(word.Text) != len(p.Words[index-1].Text):
			sidewaysCount++
		}
	}
	return commonCount > 0 && garbledCount*10 <= len(p.Words) && sidewaysCount+backwardCount <= forwardCount
}

// isGarbled ignores a word of one character, since bullets and icons come from private-use code points.
func isGarbled(text string) bool {
	if utf8.RuneCountInString(text) == 1 {
		return false
	}
	for _, character := range text {
		if character == utf8.RuneError || unicode.In(character, unicode.Co, unicode.Cc) {
			return true
		}
	}
	return false
}
