package fields

import (
	"math"
	"regexp"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

// mention is one place where a name is printed.
type mention struct {
	span
	name string
	key  string
	// isSupplier follows a label such as "From", isPayee one such as "Account name", and isTradingName "T/A".
	isSupplier, isPayee, isTradingName bool
}

var (
	unfinishedNamePattern = regexp.MustCompile(`(?i)( &| and| of| pty\.?)$`)
	nameEndingPattern     = regexp.MustCompile(`(?i)^(& |and |` + legalSuffix + `)`)
	trusteePattern        = regexp.MustCompile(`(?i)^(the )?trustees? (for|of)\b`)
	otherEntityPattern    = regexp.MustCompile(`(?i)\b(atf|trustees? (for|of)( the)?|agents? for|underwritten by|powered by|member of|registered to|(^|[^d] )on behalf of|c/[-o])\b:? ?$`)
)

func findMentions(layout *document.Layout) []*mention {
	var mentions []*mention
	isContinuation := map[*document.Phrase]bool{}
	for _, phrase := range layout.Phrases {
		if isContinuation[phrase] {
			continue
		}
		if next := findNameContinuation(layout, phrase); next != nil {
			isContinuation[next] = true
			phrase = document.JoinPhrases(phrase, next)
		}
		for _, bounds := range splitIntoNames(phrase.Text) {
			if found := readMention(layout, phrase, bounds); found != nil {
				mentions = append(mentions, found)
			}
		}
	}
	return mentions
}

// findNameContinuation returns the line onto which a long name wraps, or nil.
func findNameContinuation(layout *document.Layout, line *document.Phrase) *document.Phrase {
	height := line.Box.Height()
	next := layout.FindBelow(line.PageIndex, line.Box, 0.6*height)
	if next == nil || math.Abs(next.Box.Height()-height) > 0.15*height || legalSuffixPattern.MatchString(line.Text) {
		return nil
	}
	if nameEndingPattern.MatchString(next.Text) || unfinishedNamePattern.MatchString(line.Text) && len(line.Words) <= 7 {
		return next
	}
	if !looksLikeName(line.Text) || !isCapitalised(line.Text) || !looksLikeName(line.Text+" "+next.Text) || nameSeparatorPattern.MatchString(next.Text) {
		return nil
	}
	joinedKey, lineKey, nextKey := computeNameKey(line.Text+" "+next.Text), computeNameKey(line.Text), computeNameKey(next.Text)
	isLastWordOfCompany := legalSuffixPattern.MatchString(next.Text) && len(next.Words) <= 3 && !strings.HasPrefix(lineKey, nextKey)
	isHeadline := height > 1.35*layout.BodyHeight && len(line.Words)+len(next.Words) <= 6
	if isLastWordOfCompany || isHeadline || len(line.Words) <= 4 && countOccurrences(layout, joinedKey) > 0 && len(joinedKey) > len(lineKey) {
		return next
	}
	return nil
}

func countOccurrences(layout *document.Layout, key string) int {
	count := 0
	for _, phrase := range layout.Phrases {
		if len(phrase.Text) >= len(key) && strings.EqualFold(key[:1], phrase.Text[:1]) && computeNameKey(phrase.Text) == key {
			count++
		}
	}
	return count
}

// splitIntoNames returns the parts of a line that could each be a name.
func splitIntoNames(text string) []parse.Range {
	if bounds := ownersCorporationPattern.FindStringIndex(text); bounds != nil {
		return append(splitIntoNames(text[:bounds[0]]), parse.Range{Start: bounds[0], End: bounds[1]})
	}
	var parts []parse.Range
	start := 0
	for _, separator := range append(nameSeparatorPattern.FindAllStringIndex(text, -1), []int{len(text), len(text)}) {
		part := parse.Range{Start: start, End: separator[0]}
		start = separator[1]
		if labelBounds := payeeLabelPattern.FindStringIndex(text[part.Start:part.End]); labelBounds != nil {
			part.Start += labelBounds[1]
			if rest := text[part.Start:part.End]; !companyPattern.MatchString(rest) {
				part.End -= len(sentenceAfterNamePattern.FindString(rest))
			}
		} else {
			part.Start += len(supplierLabelPattern.FindString(text[part.Start:part.End]))
		}
		part.Start += len(namePrefixPattern.FindString(text[part.Start:part.End]))
		if company := companyPattern.FindStringIndex(text[part.Start:part.End]); company != nil {
			if !looksLikeName(text[part.Start:part.Start+company[1]]) || !isCapitalised(text[part.Start:part.Start+company[1]]) {
				part.Start, company[1] = part.Start+company[0], company[1]-company[0]
			}
			part.End = part.Start + company[1]
		}
		parts = append(parts, part)
	}
	return parts
}

func readMention(layout *document.Layout, phrase *document.Phrase, bounds parse.Range) *mention {
	edgePunctuation := ` ,;:-*|"'.`
	text := phrase.Text[bounds.Start:bounds.End]
	if !strings.Contains(text, ")") {
		edgePunctuation += "("
	}
	bounds.Start += len(text) - len(strings.TrimLeft(text, edgePunctuation))
	name := accountKindPattern.ReplaceAllString(aliasPattern.ReplaceAllString(strings.Trim(text, edgePunctuation), ""), "")
	name = qualificationsPattern.ReplaceAllString(name, "")
	if !strings.Contains(name, "(") {
		name = strings.TrimRight(name, ")")
	}
	bounds.End = bounds.Start + len(name)
	if !looksLikeName(name) || strings.HasSuffix(text, ":") || otherEntityPattern.MatchString(phrase.Text[:bounds.Start]) ||
		assignmentPattern.MatchString(phrase.Text[:bounds.Start]) {
		return nil
	}
	found := &mention{span: newSpan(phrase, bounds), name: name}
	if !found.isExact() {
		found.name = repairName(name)
	}
	found.key = computeNameKey(found.name)
	found.isTradingName = tradingAsPattern.MatchString(found.getTextBefore())
	for _, candidate := range findLabels(layout, found.span) {
		labelText := strings.TrimSpace(candidate.rawText)
		if candidate.placement == placedLeft && strings.HasSuffix(candidate.text, "order no") {
			return nil
		}
		found.isPayee = found.isPayee || strings.HasSuffix(candidate.text, "payable to")
		payeeBounds := payeeLabelPattern.FindStringIndex(labelText)
		found.isPayee = found.isPayee || payeeBounds != nil && payeeBounds[1] == len(labelText)
		isSupplierLabel := labelText != "" && supplierLabelPattern.FindString(labelText) == labelText
		found.isSupplier = found.isSupplier || isSupplierLabel && introducesName(layout, candidate, found.span)
	}
	return found
}

// introducesName rejects a label that is far to the left, or that heads a column of a wide table.
func introducesName(layout *document.Layout, candidate label, name span) bool {
	const minTableColumnCount = 5
	switch candidate.placement {
	case placedInline:
		return true
	case placedLeft:
		return name.box.Left-candidate.phrase.Box.Right < 10*name.getLineHeight()
	default:
		return layout.CountPhrasesInRow(candidate.phrase) < minTableColumnCount
	}
}
