package fields

import (
	"cmp"
	"regexp"
	"strings"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
)

var itemHeadingPattern = regexp.MustCompile(`(?i)\b(description|qty|quantity|unit|price|rate|items?|product|hours|details|particulars)\b`)

var ageingHeadingPattern = regexp.MustCompile(`(?i)^(over |> ?)?\d\d\+? ?days?\b`)

// isAgeingHeading reports whether heading ends a row such as "Current  30 days  60 days  Total due".
func isAgeingHeading(layout *document.Layout, heading *document.Phrase) bool {
	left := layout.FindLeft(heading.PageIndex, heading.Box)
	if left != nil && strings.EqualFold(left.Text, "current") {
		left = layout.FindLeft(left.PageIndex, left.Box)
	}
	return left != nil && ageingHeadingPattern.MatchString(left.Text)
}

// isAmountCell reports whether phrase holds figures and no words.
func isAmountCell(phrase *document.Phrase) bool {
	return phrase != nil && hasDigit(phrase.Text) && len(phrase.Words) <= 3 &&
		strings.Trim(phrase.Text, "0123456789$.,-()% AUDCR") == ""
}

// isFigureCell reports whether phrase holds an amount or starts with a date.
func isFigureCell(phrase *document.Phrase) bool {
	if phrase == nil {
		return false
	}
	dates := parse.FindDates(phrase.Text)
	return isAmountCell(phrase) || len(dates) > 0 && dates[0].Start == 0
}

var invoiceListTitlePattern = regexp.MustCompile(`(?i)\b(outstanding|unpaid|overdue|open|other|previous|earlier) invoices\b`)

// isInInvoiceList reports whether heading belongs to a table of other invoices.
func isInInvoiceList(layout *document.Layout, heading *document.Phrase) bool {
	for cell := heading; cell != nil; cell = layout.FindLeft(cell.PageIndex, cell.Box) {
		title := layout.FindAbove(cell.PageIndex, cell.Box, 3*cell.Box.Height())
		if title != nil && len(title.Words) <= 6 && invoiceListTitlePattern.MatchString(title.Text) {
			return true
		}
	}
	return false
}

// isItemCell reports whether an amount under a heading is the first line item, not a summary.
func isItemCell(layout *document.Layout, value *amount) bool {
	heading := value.label.phrase
	below := layout.FindBelow(heading.PageIndex, value.box, 3*value.getLineHeight())
	if isAmountCell(below) && hasAmount(below.Text) && isFigureCell(layout.FindLeft(heading.PageIndex, below.Box)) {
		return true
	}
	if isAmountCell(below) && hasAmount(below.Text) && !strings.Contains(value.label.text, "total") && value.role != roleDue && layout.FindLeft(heading.PageIndex, value.phrase.Box) != nil {
		return true
	}
	for left := layout.FindLeft(heading.PageIndex, heading.Box); left != nil; left = layout.FindLeft(left.PageIndex, left.Box) {
		if itemHeadingPattern.MatchString(left.Text) && len(left.Words) <= 3 && !strings.Contains(strings.ToLower(left.Text), "total") {
			return value.role != roleDue
		}
	}
	return false
}

// assignRoleInTotalsRow handles a row such as "Total  100.00  10.00  110.00", where each column has its own meaning.
func (a *amount) assignRoleInTotalsRow(layout *document.Layout) {
	pageIndex := a.phrase.PageIndex
	rowLabel, isLastColumn := layout.FindLeft(pageIndex, a.phrase.Box), !isAmountCell(layout.FindRight(pageIndex, a.phrase.Box))
	if !isAmountCell(a.phrase) || isLastColumn && !isAmountCell(rowLabel) {
		return
	}
	for rowLabel != nil && (isAmountCell(rowLabel) || fillerPattern.MatchString(rowLabel.Text)) {
		rowLabel = layout.FindLeft(pageIndex, rowLabel.Box)
	}
	if rowLabel == nil || !a.applyRules(roleRules, newLabel(placedLeft, rowLabel.Text, rowLabel)) {
		return
	}
	column := a.classifyColumn(layout)
	switch {
	case column.role == roleGST && (a.isPayable() || a.role == roleSubtotal):
		a.role, a.weight = roleGST, a.weight+0.15
	case column.role == roleGST && a.role == roleGST:
		// A tax summary names GST in both the row and the column.
	case column.role == roleSubtotal && a.isPayable():
		a.role, a.weight = roleSubtotal, column.weight
	case !isLastColumn, column.role == roleDeduction && a.role == roleTotal:
		a.role, a.weight = roleUnknown, 0
	}
}

// classifyColumn returns the role and weight of the heading over the column of figures that holds a.
func (a *amount) classifyColumn(layout *document.Layout) *amount {
	heading := a.phrase
	for heading != nil && (isAmountCell(heading) || fillerPattern.MatchString(heading.Text)) {
		heading = layout.FindAbove(heading.PageIndex, heading.Box, 10*a.getLineHeight())
	}
	column := &amount{}
	if heading != nil {
		column.applyRules(roleRules, newLabel(placedAbove, heading.Text, heading))
	}
	return column
}

// assignRoleToColumnSum handles a row of column totals that has no label.
func (a *amount) assignRoleToColumnSum(layout *document.Layout, amounts ledger) {
	pageIndex := a.phrase.PageIndex
	for cell := a.phrase; cell != nil; cell = layout.FindLeft(pageIndex, cell.Box) {
		if !isAmountCell(cell) {
			return
		}
	}
	if column := a.classifyColumn(layout); (column.isPayable() || column.role == roleGST) && amounts.isColumnSum(a) {
		a.role, a.weight = column.role, min(column.weight, minTrustedWeight)
	}
}

var (
	wholeDollarsPattern = regexp.MustCompile(`^(\d{1,3}(?:,\d{3})?|\d{4,5})(?:[ -](\d\d))?$`)
	centsPattern        = regexp.MustCompile(`^\d\d$`)
)

// findUnpunctuatedTotals handles a table whose figures have no decimal point: whole dollars, or the dollar and
// cent columns of an invoice book. Such a figure could be a quantity, so its weight stays below minTrustedWeight.
func findUnpunctuatedTotals(layout *document.Layout) []*amount {
	var totals []*amount
	var centsCell *document.Phrase
	for _, phrase := range layout.Phrases {
		if !wholeDollarsPattern.MatchString(phrase.Text) || phrase == centsCell {
			continue
		}
		if right := layout.FindRight(phrase.PageIndex, phrase.Box); right != nil && centsPattern.MatchString(right.Text) && right.Box.Left-phrase.Box.Right < 8*phrase.Box.Height() {
			phrase, centsCell = document.JoinPhrases(phrase, right), right
		}
		match := wholeDollarsPattern.FindStringSubmatch(phrase.Text)
		if match == nil {
			continue
		}
		parsed := parse.FindAmounts(match[1] + "." + cmp.Or(match[2], "00"))[0]
		parsed.IsIrregular = true
		found := &amount{span: newSpan(phrase, parse.Range{End: len(phrase.Text)}), parsed: parsed, cents: parsed.Cents}
		if found.assignRole(layout); found.isPayable() || found.role == roleSubtotal || found.role == roleGST {
			found.weight /= 2
			totals = append(totals, found)
		}
	}
	return totals
}
