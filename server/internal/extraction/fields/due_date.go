package fields

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"time"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

const (
	minDateOCRConfidence = 0.5
	// minPrintedDateScore is what a printed date needs to outrank the terms. No penalised date reaches it.
	minPrintedDateScore = 0.56
	maxCreditPeriod     = 200 * 24 * time.Hour
)

var (
	dueDateRules = []rule{
		newRule(0,
			`^next( \w+){1,2}$`,
			`\b(next|service|delivery|inspection|renewal|return|test|previous|last|was|2nd|3rd|4th|second|third|fourth)( \w+){0,2} due( date| on| by)?$`,
			`\b(paid|received|last payment)( on| date| up to| until)?$`,
		),
		newRule(1, `\b(due date|date (due|payable)|(pay|payment|payable|due) (by|before|until)( date)?|due( for payment)?( on| on or before)?|(^|payment )deadline|payment (required|expected)|overdue after|last day (for payment|to pay))( for payment)?$`),
		newRule(0.9,
			`\b(pay\w*|paid|due|remit\w*|settle\w*|transfer|funds|owing|debit\w*|terms)\b.* (by|before|prior to|later than)( cob| close business| end day| \d+ ?pm)?( on)?$`,
			`\b(debited|charged|deducted|drawn|collected|payable|due|will (\w+ )?(debit|charge|deduct|draw))\b.* on( or (after|about|around))?$`,
			`\b(debit|drawing|auto ?pay) date$`,
		),
		newRule(0, `\bdated (before|from|after)$`),
		newRule(0.6,
			`\b(discount|terms.*) up to$`,
			`^(up to|until|(by )?when( it due| to pay)?|prompt date|payment per)$`,
			`\b(terms( payment)?|payment terms) (up to|until)$`,
			`\b(debit|nominated account)\b.* on$`,
			`\b(payment( date)?|(settlement|maturity) date|terms|due \w+|later than|^when)$`,
		),
		newRule(0.5, `\b(by|before)$`),
	}
	issueDateRules = []rule{
		// A docket may carry only the date of supply.
		newRule(0.15, `^(date )?(delivery|delivered|despatch|dispatch|service|supply|job)( date| on)?$`),
		newRule(0, `\b(due|order|delivery|delivered|ship|shipped|despatch|dispatch|service|start|end|job|work|supply|event|payment|paid|read|reading|po|completion|commencement|expiry|expires|renewal|request(ed)?|required|install(ation)?|hire|arrival|departure|function|birth|pickup|return|print|printed|from|to)( date| on)?$`),
		newRule(0.9, `\b(invoice|bill)( \w+){0,3} dated$`),
		newRule(0.4, `\w dated$`),
		newRule(1,
			`\b(invoice|issue|bill|billing|claim|tax|document|statement|notice) date$`,
			`\bdate (issue|issued|invoice|invoiced|notice)$`,
			`\b(issued|invoiced|dated)( on| date)?$`,
		),
		newRule(0.9, `\bdate$`),
		newRule(0.7, `\b(created|generated|sent|raised|served|rendered|tax point)( on)?$`),
	}
	weekdayPattern          = regexp.MustCompile(` ?\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$`)
	paymentSubjectPattern   = regexp.MustCompile(`(?i)\b(pay\w*|paid|invoice|bill|amount|balance|total|account|fees?|charges?|funds|remit\w*|settle\w*|transfer|debit\w*|owing|rent|levy|premium|instalment|deposit|terms|date)\b|\$`)
	clauseStartPattern      = regexp.MustCompile(`^.*[.;!] `)
	trailingDiscountPattern = regexp.MustCompile(`(?i)^ (you receive|for|to (receive|get)|less) .{0,12}discount`)
	discountPattern         = regexp.MustCompile(`(?i)\bdisc(ount)?\b`)
)

type date struct {
	span
	parsed                 parse.Date
	dueWeight, issueWeight float64
	// isForDiscount is true for the last day of an early-payment discount.
	isForDiscount bool
	// isOtherDate is true when a label rules the date out as the due date.
	isOtherDate bool
}

// findDueDate returns the printed due date, or else the one that follows from the issue date and the terms.
// due is the printed amount due, or nil.
func findDueDate(layout *document.Layout, due *amount, isForeign bool) Field[string] {
	dates := findDates(layout)
	issue := selectBest(dates, func(candidate *date) float64 { return weighIf(candidate.parsed.Year > 0, candidate.issueWeight) })
	completeYears(dates, issue)
	isPlausible := func(candidate *date) bool {
		if issue == nil {
			return true
		}
		period := candidate.parsed.ConvertToTime().Sub(issue.parsed.ConvertToTime())
		return period >= 0 && period <= maxCreditPeriod
	}
	computeScore := func(candidate *date) float64 {
		return weighIf(candidate.parsed.Year > 0 && candidate.dueWeight > 0, candidate.dueWeight-weighIf(!isPlausible(candidate) || candidate.isForDiscount || candidate.followsOtherAmount(due), 0.45))
	}
	occurrenceCounts := map[time.Time]int{}
	for _, current := range dates {
		if current.dueWeight > 0 {
			occurrenceCounts[current.parsed.ConvertToTime()]++
		}
	}
	best := selectBest(dates, func(candidate *date) float64 {
		return computeScore(candidate) * (1 + weighIf(occurrenceCounts[candidate.parsed.ConvertToTime()] > 1, 0.02))
	})
	if best == nil {
		return cmp.Or(deriveDueDate(layout, issue), guessDueDate(dates, issue))
	}
	if computeScore(best) < minPrintedDateScore {
		if derived := deriveDueDate(layout, issue); derived.IsFound() {
			derived.Confidence = min(derived.Confidence, confidenceDoubtful)
			return derived
		}
	}
	confidence := best.rateCharacters(minDateOCRConfidence)
	hasRival := slices.ContainsFunc(dates, func(other *date) bool {
		return !other.parsed.ConvertToTime().Equal(best.parsed.ConvertToTime()) && computeScore(other) > computeScore(best)-0.15
	})
	isOrderUncertain := isForeign && best.parsed.IsNumeric && best.parsed.Day <= 12
	if hasRival || isOrderUncertain || computeScore(best) < reliableWeight {
		confidence = min(confidence, confidenceDoubtful)
	}
	return newField(best.parsed.ConvertToTime().Format(time.DateOnly), best.span, confidence)
}

// usualDayCounts are the periods of credit that suppliers give.
var usualDayCounts = []int{7, 10, 14, 21, 28, 30, 45, 60}

// guessDueDate returns, flagged, the only date without a known label that lies a usual period after issue.
func guessDueDate(dates []*date, issue *date) Field[string] {
	var guess Field[string]
	if issue == nil {
		return guess
	}
	for _, current := range dates {
		dueDate := current.parsed.ConvertToTime()
		if current.isOtherDate || !slices.Contains(usualDayCounts, int(dueDate.Sub(issue.parsed.ConvertToTime()).Hours()/24)) {
			continue
		}
		if guess.IsFound() && guess.Value != dueDate.Format(time.DateOnly) {
			return Field[string]{}
		}
		guess = newField(dueDate.Format(time.DateOnly), current.span, confidenceLow)
	}
	return guess
}

func findDates(layout *document.Layout) []*date {
	var dates []*date
	for _, passage := range layout.Passages {
		for _, parsed := range parse.FindDates(passage.Text) {
			found := &date{span: newSpan(passage, parsed.Range), parsed: parsed}
			found.assignWeights(layout)
			dates = append(dates, found)
		}
	}
	// One date that is valid only month first shows the convention of the whole document.
	var monthFirstCount, dayFirstCount int
	for _, current := range dates {
		if current.parsed.IsNumeric && current.parsed.Month > 12 {
			monthFirstCount++
		} else if current.parsed.IsNumeric && current.parsed.Day > 12 {
			dayFirstCount++
		}
	}
	for _, current := range dates {
		if current.parsed.IsNumeric && monthFirstCount > dayFirstCount {
			current.parsed = current.parsed.SwapDayAndMonth()
		}
	}
	return slices.DeleteFunc(dates, func(current *date) bool { return !current.parsed.IsValid() })
}

// assignWeights lets the first label that names any kind of date decide.
func (d *date) assignWeights(layout *document.Layout) {
	for _, candidate := range findLabels(layout, d.span) {
		candidate.text = weekdayPattern.ReplaceAllString(normaliseLabel(sentenceEndPattern.ReplaceAllString(candidate.rawText, "")), "")
		dueWeight, _, isDueLabel := matchLabels([]label{candidate}, dueDateRules)
		issueWeight, _, isIssueLabel := matchLabels([]label{candidate}, issueDateRules)
		if isDueLabel {
			isInTable := candidate.placement == placedAbove && d.isInColumnOfDates(layout)
			d.dueWeight = dueWeight - weighIf(dueWeight > 0 && (d.hasOtherSubject() || isInTable), 0.45)
			d.isOtherDate = dueWeight == 0
			d.isForDiscount = discountPattern.MatchString(clauseStartPattern.ReplaceAllString(candidate.rawText, "")) || trailingDiscountPattern.MatchString(d.getTextAfter())
			return
		}
		if isIssueLabel {
			d.isOtherDate = issueWeight < 0.5
			d.issueWeight = issueWeight - weighIf(issueWeight > 0 && candidate.placement == placedAbove && d.isInColumnOfDates(layout), 0.6)
			return
		}
	}
	// A letter has its date alone on a line near the top.
	isNearTop := d.phrase.PageIndex == 0 && d.box.Top < 0.45*layout.Pages[0].Height
	d.issueWeight = weighIf(isNearTop, 0.2+weighIf(strings.TrimSpace(d.getTextAfter()) == "" && len(d.phrase.Words) <= 8, 0.3))
}

// hasOtherSubject reports whether the date is in a sentence that does not mention payment, as in "Your report is due on".
func (d *date) hasOtherSubject() bool {
	const minClauseWordCount = 5
	clause := clauseStartPattern.ReplaceAllString(d.getTextBefore(), "")
	return len(strings.Fields(clause)) >= minClauseWordCount && !paymentSubjectPattern.MatchString(clause)
}

// followsOtherAmount reports whether the date's sentence is about an amount other than due.
func (d *date) followsOtherAmount(due *amount) bool {
	amounts := parse.FindAmounts(clauseStartPattern.ReplaceAllString(d.getTextBefore(), ""))
	return due != nil && d.isInSentence() && len(amounts) > 0 &&
		!slices.ContainsFunc(amounts, func(other parse.Amount) bool { return other.Cents == due.cents })
}

func (d *date) isInColumnOfDates(layout *document.Layout) bool {
	below := layout.FindBelow(d.phrase.PageIndex, d.box, 2*d.getLineHeight())
	return below != nil && len(parse.FindDates(below.Text)) > 0
}

// completeYears gives each date without a year its first occurrence on or after the issue date.
func completeYears(dates []*date, issue *date) {
	if issue == nil {
		issue = selectBest(dates, func(candidate *date) float64 { return float64(candidate.parsed.Year) })
	}
	for _, current := range dates {
		if issue == nil || current.parsed.Year > 0 {
			continue
		}
		current.parsed.Year = issue.parsed.Year
		if current.parsed.ConvertToTime().Before(issue.parsed.ConvertToTime()) {
			current.parsed.Year++
		}
	}
}
