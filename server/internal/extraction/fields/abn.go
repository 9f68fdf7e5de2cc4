package fields

import (
	"regexp"
	"slices"

	"billwren/internal/abn"
)

var (
	abnRules = []rule{
		newRule(0, `\b(customer|client|your|recipient|buyer|purchaser|tenant|lessee|insured|insurer|underwriter|respondent|debtor)( s)? abn( no)?$`),
		newRule(1.3, `\b(supplier|our|vendor|seller|claimant|contractor|subcontractor)( s)? abn( no)?$`),
		newRule(1, `\b(abn|business no)( no| acn| gst( no)?)?$|\b(gst|tax|vat|business) (reg\w* )?no$|\bgst reg\w*$`),
	}
	// assignmentPattern introduces the financier that collects a supplier's invoices.
	assignmentPattern = regexp.MustCompile(`(?i)\b(assigned|factored|transferred) to\b`)
	abnShapePattern   = regexp.MustCompile(`^\d\d \d{3} \d{3} \d{3}$`)
)

type abnCandidate struct {
	*number
	score float64
}

// findSupplierABN also returns the number itself, since the supplier's name is usually printed beside it.
func findSupplierABN(numbers []*number, customer customerBlock, payerABN string) (Field[string], *number) {
	var candidates []*abnCandidate
	for _, current := range numbers {
		if candidate := readABN(current); candidate != nil && !isPayerABN(candidate.digits, payerABN) {
			// With the payer's ABN known, another ABN in the customer's block is more likely a misjudged block.
			if customer.containsSpan(candidate.span) {
				candidate.score -= weighIf(payerABN == "", 1) + 0.6
			}
			candidate.score -= weighIf(assignmentPattern.MatchString(candidate.getTextBefore()), 0.2)
			candidates = append(candidates, candidate)
		}
	}
	best := selectBest(candidates, func(candidate *abnCandidate) float64 { return candidate.score })
	if best == nil {
		return Field[string]{}, nil
	}
	confidence := confidenceCertain
	hasRival := slices.ContainsFunc(candidates, func(other *abnCandidate) bool {
		return other.digits != best.digits && other.score > best.score-0.25
	})
	switch {
	case !abn.IsValid(best.digits):
		confidence = confidenceLow
	case hasRival || best.score < 1:
		confidence = confidenceDoubtful
	}
	return newField(best.digits, best.span, confidence), best.number
}

func readABN(source *number) *abnCandidate {
	leading, _ := source.run.SplitAfter(abn.Length) // A branch number or an address can follow.
	if leading == nil {
		return nil
	}
	candidate := &abnCandidate{number: newNumber(source.phrase, leading)}
	isValid := abn.IsValid(candidate.digits)
	weight, _, isLabelled := matchLabels(source.labels, abnRules)
	switch {
	case weight > 0:
		candidate.score = weight + weighIf(isValid, 0.5)
	case !isLabelled && isValid && abnShapePattern.MatchString(candidate.getText()):
		candidate.score = 1
	case !isLabelled && isValid && len(source.digits) == abn.Length:
		// One in 89 other numbers passes the checksum, so this is a flagged last resort.
		candidate.score = 0.3
	default:
		return nil
	}
	return candidate
}

// isPayerABN also accepts a misreading of payerABN, which fails the checksum.
func isPayerABN(digits, payerABN string) bool {
	return digits == payerABN || !abn.IsValid(digits) && computeEditDistance(digits, payerABN) <= 2
}
