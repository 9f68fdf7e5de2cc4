package fields

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

var (
	termsContextPattern  = regexp.MustCompile(`(?i)^within a |\b(terms?|pay\w*|paid|due|settle\w*|finalise|strictly|nett?|eom|remit\w*|account|a/c|funds|transfer|appreciate|(from|of|after) (the )?(date|invoice|issue)|(invoice|total|amount|balance)\b.* within)\b`)
	termsLabelPattern    = regexp.MustCompile(`(terms|due|due date|^settlement|^payment( period| type)?|^pay type|^payable (with)?in|^credit( allowed| period)?|\bfor payment)$`)
	otherPeriodPattern   = regexp.MustCompile(`(?i)\b(claims?|claimed|errors?|discrepanc\w+|returns?|returned|warranty|disputes?|disputed|quer(y|ies)|valid|overdue|interest|discount|allow|notice|schedule|cancel\w*|refunds?|late|unpaid|not|review|assess\w*)\b`)
	clauseEndPattern     = regexp.MustCompile(`[.;!,] .*$`)
	termsEndingPattern   = regexp.MustCompile(`(?i)^(following|eom|month|(from|after|of) [a-z ]+|end of month)$`)
	courtesyPattern      = regexp.MustCompile(`(?i)^\W*(please|pls|thanks|thank you|only|as usual|(is|would be) \w+)?\W*$`)
	bareDayCountPattern  = regexp.MustCompile(`(?i)(?:^|: )(\d\d?) ?d?$`)
	dayCountLabelPattern = regexp.MustCompile(`\bterms( days)?$|^days (to pay|credit)$`)
	termsKeywordsPattern = regexp.MustCompile(`(?i)\bn\d|day|week|fortnight|net|eom|e\.o\.m|month|receipt|c\.?o\.?d|deliver|immediate`)
)

type paymentTerms struct {
	span
	parsed parse.Terms
	weight float64
}

func deriveDueDate(layout *document.Layout, issue *date) Field[string] {
	if issue == nil {
		return Field[string]{}
	}
	candidates := findPaymentTerms(layout)
	best := selectBest(candidates, func(candidate *paymentTerms) float64 { return candidate.weight })
	if best == nil {
		return Field[string]{}
	}
	confidence := min(confidenceHigh, best.rateCharacters(minDateOCRConfidence))
	verification, ocrConfidence := issue.getVerification()
	hasRival := slices.ContainsFunc(candidates, func(other *paymentTerms) bool {
		return other.parsed.DayCount != best.parsed.DayCount && other.weight >= best.weight
	})
	if hasRival || best.weight < 0.5 || best.parsed.Kind != parse.CalendarDays || issue.issueWeight < 0.5 || verification == document.Disputed || ocrConfidence < 0.8 {
		confidence = min(confidence, confidenceDoubtful)
	}
	return newField(best.parsed.ComputeDueDate(issue.parsed.ConvertToTime()).Format(time.DateOnly), best.span, confidence)
}

func findPaymentTerms(layout *document.Layout) []*paymentTerms {
	var candidates []*paymentTerms
	for _, passage := range layout.Passages {
		if found := readBareDayCount(layout, passage); found != nil {
			candidates = append(candidates, found)
		}
		if !termsKeywordsPattern.MatchString(passage.Text) {
			continue
		}
		if next := layout.FindBelow(passage.PageIndex, passage.Box, passage.Box.Height()/2); next != nil && len(passage.Words) < 5 && termsEndingPattern.MatchString(next.Text) {
			passage = document.JoinPhrases(passage, next) // The terms wrap in a narrow cell.
		}
		for offset := 0; offset < len(passage.Text); {
			sentence, _, _ := strings.Cut(passage.Text[offset:], ". ")
			if parsed, isFound := parse.FindTerms(sentence); isFound {
				found := &paymentTerms{span: newSpan(passage, parse.Range{Start: offset + parsed.Start, End: offset + parsed.End}), parsed: parsed}
				if found.weight = weighTerms(layout, found); found.weight > 0 {
					candidates = append(candidates, found)
				}
			}
			offset += len(sentence) + len(". ")
		}
	}
	return candidates
}

// readBareDayCount returns terms printed without a unit, as in "Terms: 14", or nil.
func readBareDayCount(layout *document.Layout, passage *document.Phrase) *paymentTerms {
	match := bareDayCountPattern.FindStringSubmatchIndex(passage.Text)
	if match == nil {
		return nil
	}
	value := newSpan(passage, parse.Range{Start: match[2], End: match[3]})
	if !slices.ContainsFunc(findLabels(layout, value), func(candidate label) bool { return dayCountLabelPattern.MatchString(candidate.text) }) {
		return nil
	}
	parsed, _ := parse.FindTerms(value.getText() + " days")
	return &paymentTerms{span: value, parsed: parsed, weight: 0.6}
}

// weighTerms tells payment terms from the other periods on an invoice, such as for claims or returns.
func weighTerms(layout *document.Layout, terms *paymentTerms) float64 {
	kindPenalty := weighIf(terms.parsed.Kind == parse.OnReceipt, 0.3)
	for _, candidate := range findLabels(layout, terms.span) {
		if termsLabelPattern.MatchString(candidate.text) {
			return 1 - kindPenalty
		}
	}
	before := clauseStartPattern.ReplaceAllString(terms.getTextBefore(), "")
	clause := before + terms.getText() + clauseEndPattern.ReplaceAllString(terms.getTextAfter(), "")
	isAgeingPeriod := len(terms.phrase.Words) <= 3 && strings.Contains(strings.ToLower(terms.getTextAfter()), "due")
	if otherPeriodPattern.MatchString(before) || isAgeingPeriod {
		return 0
	}
	return max(weighIf(termsContextPattern.MatchString(clause), 0.8-kindPenalty+weighIf(strings.HasSuffix(before, "within "), 0.05)), weighIf(isBareTerms(layout, terms), 0.4))
}

// isBareTerms reports whether terms open a short sentence, as in "14 days please", outside a table's row.
func isBareTerms(layout *document.Layout, terms *paymentTerms) bool {
	opensSentence := clauseStartPattern.ReplaceAllString(terms.getTextBefore(), "") == ""
	return terms.parsed.Kind != parse.OnReceipt && terms.parsed.DayCount >= 7 && opensSentence &&
		courtesyPattern.MatchString(clauseEndPattern.ReplaceAllString(terms.getTextAfter(), "")) && layout.CountPhrasesInRow(terms.phrase) <= 2
}
