package fields

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
)

// completeWrappedName returns the name with its last word from the next line, or "". The line belongs to it when
// the whole name is printed elsewhere, or when both are in the same large type.
func completeWrappedName(layout *document.Layout, name *nameCandidate, candidates []*nameCandidate) string {
	height := name.getLineHeight()
	next := layout.FindBelow(name.phrase.PageIndex, name.phrase.Box, 0.6*height)
	if next == nil || name.getTextAfter() != "" || name.signs.legalSuffix > 0 || len(next.Words) > 2 {
		return ""
	}
	whole := name.name + " " + next.Text
	isPrintedWhole := slices.ContainsFunc(candidates, func(other *nameCandidate) bool { return other.key == computeNameKey(whole) && other.key != name.key })
	isHeadline := height > 1.25*layout.BodyHeight && math.Abs(next.Box.Height()-height) < 0.1*height && looksLikeName(next.Text)
	if isPrintedWhole || isHeadline || unfinishedNamePattern.MatchString(name.name) {
		return whole
	}
	return ""
}

var letterRunPattern = regexp.MustCompile(`\pL{5,}`)

// respellLogo replaces each word of a name whose OCR readings differ, as in a logo, by a similar word that the
// invoice prints at least twice.
func respellLogo(layout *document.Layout, logo *mention) string {
	var words []string
	counts := map[string]int{}
	for _, phrase := range layout.Phrases {
		for _, word := range letterRunPattern.FindAllString(phrase.Text, -1) {
			if counts[strings.ToLower(word)]++; counts[strings.ToLower(word)] == 1 {
				words = append(words, word)
			}
		}
	}
	return letterRunPattern.ReplaceAllStringFunc(logo.name, func(misread string) string {
		for _, word := range words {
			key, misreadKey := strings.ToLower(word), strings.ToLower(misread)
			if counts[misreadKey] < 2 && counts[key] >= 2 && !documentWords[key] && computeEditDistance(key, misreadKey) <= len(key)/3 {
				return word
			}
		}
		return misread
	})
}

var (
	misreadCapitalIPattern = regexp.MustCompile(`(^| )[l1|]([b-df-hj-np-tv-xz]\pL)`)
	misreadSuffixPattern   = regexp.MustCompile(` ?P[a-z1]y\.? ?[LlI1]\S?[dg]$| P[I1l]L$`)
	misreadLtdPattern      = regexp.MustCompile(` ([I1|]td|L[il1]d)$`)
	misreadSmallLPattern   = regexp.MustCompile(`(\pL)[I|](\p{Ll}{2})`)
)

// repairName undoes OCR's confusion of I and l, which are the same shape in most sans-serif fonts,
// and its misreadings of Pty Ltd.
func repairName(name string) string {
	name = misreadSuffixPattern.ReplaceAllString(name, " Pty Ltd")
	name = misreadLtdPattern.ReplaceAllString(name, " Ltd")
	name = misreadCapitalIPattern.ReplaceAllString(name, "${1}I${2}")
	return misreadSmallLPattern.ReplaceAllString(name, "${1}l${2}")
}
