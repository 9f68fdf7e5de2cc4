package fields

import (
	"regexp"
	"slices"
	"strings"

	"billwren/internal/extraction/document"
)

const (
	minNameOCRConfidence = 0.6
	// minReliableNameScore takes at least two signs.
	minReliableNameScore = 0.55
	// maxMentionCount bounds the comparisons on a long document. The strongest mentions are kept.
	maxMentionCount = 60
)

var postcodeEndPattern = regexp.MustCompile(`\pL,? \d{4}$`)

var domainPattern = regexp.MustCompile(`(?i)(?:@|www\.)([a-z\d-]{4,})\.|\b([a-z\d-]{4,})\.(?:com|net|org|gov|example)\b`)

// nameSigns is the evidence that a name is the supplier's. Each member is a weight.
type nameSigns struct {
	label, payee, legalSuffix, prominence, position, nearABN, address, domain float64
}

func (s nameSigns) mergeSigns(other nameSigns) nameSigns {
	return nameSigns{
		max(s.label, other.label), max(s.payee, other.payee), max(s.legalSuffix, other.legalSuffix), max(s.prominence, other.prominence),
		max(s.position, other.position), max(s.nearABN, other.nearABN), max(s.address, other.address), max(s.domain, other.domain),
	}
}

func (s nameSigns) sumWeights() float64 {
	return s.label + s.payee + s.legalSuffix + s.prominence + s.position + s.nearABN + s.address + s.domain
}

type nameCandidate struct {
	*mention
	signs nameSigns
	// score adds the signs of the other mentions of the same name, and spellingCount counts identical ones.
	score         float64
	spellingCount int
}

// findSupplierName weighs every name on the invoice. abnNumber is the supplier's ABN, or nil.
func findSupplierName(layout *document.Layout, customer customerBlock, abnNumber *number, payerName string) Field[string] {
	domains, payerKey := findDomains(layout), computeNameKey(payerName)
	var candidates []*nameCandidate
	for _, found := range findMentions(layout) {
		isPayer := mentionsName(found.name, payerName) || len(found.key) >= 8 && strings.HasPrefix(payerKey, found.key) ||
			legalSuffixPattern.MatchString(found.name) && strings.HasSuffix(payerKey, found.key) && found.Start == 0
		right := layout.FindRight(found.phrase.PageIndex, found.phrase.Box)
		isPayerLabel := len(found.phrase.Words) == 1 && right != nil && right.Box.Left-found.box.Right < 7*found.getLineHeight() &&
			found.getLineHeight() < 1.15*layout.BodyHeight && mentionsName(right.Text, payerName)
		if isPayer || isPayerLabel || customer.containsSpan(found.span) && !found.isSupplier && !found.isPayee {
			continue
		}
		if signs := collectNameSigns(layout, found, abnNumber, domains); signs.sumWeights() > 0 {
			candidates = append(candidates, &nameCandidate{mention: found, signs: signs})
		}
	}
	slices.SortStableFunc(candidates, func(first, second *nameCandidate) int {
		return int(1000 * (second.signs.sumWeights() - first.signs.sumWeights()))
	})
	candidates = candidates[:min(len(candidates), maxMentionCount)]
	for _, candidate := range candidates {
		candidate.poolSigns(candidates)
	}
	best := selectBest(candidates, func(candidate *nameCandidate) float64 {
		// The small terms choose among the spellings of one name, and the penalty avoids a garbled logo.
		_, ocrConfidence := candidate.getVerification()
		return candidate.score + 0.02*float64(min(candidate.spellingCount, 3)) + candidate.signs.legalSuffix/20 + ocrConfidence/50 -
			weighIf(!candidate.isLegible() && candidate.spellingCount == 1, 0.2) +
			weighIf(candidate.name != strings.ToUpper(candidate.name), 0.005)
	})
	if best == nil {
		return Field[string]{}
	}
	if whole := completeWrappedName(layout, best, candidates); whole != "" {
		return newField(whole, best.span, rateName(best, candidates))
	}
	if best.isDisputed() && best.spellingCount == 1 {
		return newField(respellLogo(layout, best.mention), best.span, confidenceLow)
	}
	return newField(best.name, best.span, rateName(best, candidates))
}

func (c *nameCandidate) isLegible() bool {
	verification, ocrConfidence := c.getVerification()
	return verification != document.Disputed && ocrConfidence >= minNameOCRConfidence
}

// poolSigns credits the candidate with its other mentions, and with a logo that abbreviates it.
func (c *nameCandidate) poolSigns(candidates []*nameCandidate) {
	signs, mentionCount := c.signs, 0
	isFullName := c.signs.legalSuffix+c.signs.payee+c.signs.nearABN+c.signs.label > 0 && c.isLegible()
	for _, other := range candidates {
		switch {
		case other.key == c.key || (!c.isExact() || !other.isExact()) && isSameName(other.key, c.key):
			signs = signs.mergeSigns(other.signs)
			mentionCount++
			if other.key == c.key {
				c.spellingCount++
			}
		case isFullName && other.signs.prominence > 0 && other.signs.legalSuffix == 0 && strings.HasPrefix(c.key, other.key):
			signs = signs.mergeSigns(nameSigns{prominence: other.signs.prominence * 0.9, position: other.signs.position})
		}
	}
	c.score = signs.sumWeights() + 0.1*float64(min(mentionCount-1, 2))
}

func rateName(best *nameCandidate, candidates []*nameCandidate) float64 {
	confidence := min(confidenceHigh, best.rateCharacters(minNameOCRConfidence))
	if best.spellingCount > 1 && !best.isDisputed() {
		confidence = confidenceHigh
	}
	// A trading name and the legal name beside it are both right, so only a name printed elsewhere is a rival.
	hasRival := slices.ContainsFunc(candidates, func(other *nameCandidate) bool {
		isRelated := isSameName(other.key, best.key) || strings.HasPrefix(best.key, other.key) || other.isTradingName || best.isTradingName ||
			other.signs.nearABN > 0 && best.signs.nearABN > 0
		return !isRelated && other.score > best.score-0.1
	})
	// The customer's block has an address and an email domain too.
	hasOnlySharedSigns := best.score <= best.signs.position+best.signs.address+best.signs.domain+0.01
	if hasRival || hasOnlySharedSigns || best.score < minReliableNameScore {
		return min(confidence, confidenceDoubtful)
	}
	return confidence
}

func collectNameSigns(layout *document.Layout, found *mention, abnNumber *number, domains []string) nameSigns {
	pageIndex, height := found.phrase.PageIndex, found.getLineHeight()
	relativeTop := found.box.Top / layout.Pages[pageIndex].Height
	startsLine := !looksLikeName(found.getTextBefore()) && !hasDigit(found.getTextBefore())
	isLetterhead := pageIndex == 0 && startsLine && (relativeTop < 0.3 || found.box.Top < layout.Phrases[0].Box.Top+8*layout.BodyHeight)
	signs := nameSigns{
		label:       weighIf(found.isSupplier, 0.6) + weighIf(found.isTradingName, 0.3) - weighIf(trusteePattern.MatchString(found.name), 0.3),
		payee:       weighIf(found.isPayee, 0.4),
		legalSuffix: weighIf(legalSuffixPattern.MatchString(found.name), 0.35),
		domain: weighIf(slices.ContainsFunc(domains, func(domain string) bool {
			return len(found.key) >= 5 && strings.HasPrefix(domain, found.key) || strings.HasPrefix(found.key, domain)
		}), 0.2) + weighIf(slices.Contains(domains, found.key), 0.15),
	}
	isSubject := strings.HasSuffix(strings.ToLower(found.getTextBefore()), "invoice for ")
	if sizeRatio := height / layout.BodyHeight; isLetterhead && !isSubject && sizeRatio > 1.15 {
		signs.prominence = min(0.5, 0.15+0.45*(sizeRatio-1.15)) * min(1, float64(len(found.key))/6)
	}
	if signs.prominence < 0.3 && signs.legalSuffix == 0 && (!isCapitalised(found.name) || signs.label+signs.domain <= 0 && (followsStreet(layout, found) || found.name == strings.ToLower(found.name) && signs.payee == 0)) {
		return nameSigns{payee: signs.payee / 2, domain: signs.domain, position: weighIf(isLetterhead && found.phrase.Words[0] == layout.Phrases[0].Words[0], 0.1)}
	}
	signs.position = weighIf(isLetterhead, 0.2-0.4*min(relativeTop, 0.3))
	lines := listAddressLines(layout, found.phrase)
	signs.address = weighIf(found.Start == 0 && slices.ContainsFunc(lines[:min(len(lines), 3)], func(line *document.Phrase) bool {
		return addressPattern.MatchString(line.Text)
	}), 0.12)
	if abnNumber != nil && abnNumber.phrase.PageIndex == pageIndex {
		isOnSameLine := found.phrase.Box.OverlapY(abnNumber.box) > height/3 && found.phrase.Box.OverlapX(abnNumber.phrase.Box) > -3*height
		isAboveInBlock := found.Start == 0 && slices.ContainsFunc(lines, func(line *document.Phrase) bool {
			return line.Box.OverlapY(abnNumber.box) > height/2 && (line.Box.OverlapX(abnNumber.box) > 0 || normaliseLabel(line.Text) == "abn")
		})
		precedesABN := isOnSameLine && found.box.Left < abnNumber.box.Left
		signs.nearABN = max(weighIf(isOnSameLine, 0.2), weighIf(precedesABN, 0.4+weighIf(signs.legalSuffix > 0, 0.25)), weighIf(isAboveInBlock, 0.3))
	}
	return signs
}

// followsStreet reports whether a mention continues an address, as a suburb or a country does.
func followsStreet(layout *document.Layout, found *mention) bool {
	above := layout.FindAbove(found.phrase.PageIndex, found.phrase.Box, 0.6*found.getLineHeight())
	return above != nil && !found.isPayee && len(found.phrase.Words) <= 5 && addressPattern.MatchString(above.Text) && !postcodeEndPattern.MatchString(above.Text)
}

func findDomains(layout *document.Layout) []string {
	var domains []string
	for _, phrase := range layout.Phrases {
		for _, match := range domainPattern.FindAllStringSubmatch(phrase.Text, -1) {
			domains = append(domains, computeNameKey(match[1]+match[2]))
		}
	}
	return domains
}
