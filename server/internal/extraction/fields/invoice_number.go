package fields

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/parse"
	"billwren/internal/plaintext"
)

const (
	minInvoiceNumberOCRConfidence = 0.6
	maxInvoiceNumberLength        = 30
)

var (
	invoiceNumberRules = []rule{
		newRule(0.6, `\bcommercial invoice( no)?$`),
		newRule(0.55, `^deposit (tax )?invoice( no)?$`),
		newRule(0, `\b(previous|original|last|prior|replaces|against|related|overdue|earlier|deposit|retainer|paid|received)( \w+)? invoice( no)?$`),
		newRule(0, `\b(external|your|customer|delivery|order|sales order|transport) document( no)?$`),
		newRule(1, `\binvoice (no|ref|code|identifier|numbered)( no| date| and( date)?)?$`),
		newRule(0.9, `^(\w+ ){0,2}invoice$|\btax invoice$`),
		newRule(0.85,
			`\binvoice (and )?(statement|docket)( no)?$`,
			`\b(bill|document|(credit|adjustment|debit|fee) note|rcti) (no|ref)( date)?$`,
			`^(debit|fee) note$`,
			`^(billing )?document$`,
		),
		newRule(0.7, `\binvoice$|^(credit|adjustment) note$`),
		newRule(0.6,
			`\b(statement|docket|receipt|notice|claim|transaction|trans|txn|sale|folio|memo|memorandum) (no|ref)$`,
			`^(no|no date|bill|receipt|docket|statement|memo|sale)$`,
			`\btax invoices$`,
		),
		newRule(0, `\b(order|po|purchase|business|debtor|customer|client|account|job|quote|abn|acn|bsb|phone|ph|tel|fax|mob|mobile|code|licen[cs]e|lic|policy|matter|member|page|box|contract|project|your|rego|serial|item|part|bpay|date|total|due|unit|suite|level|shop|card|meter|nmi|gst|agent|reg|registration|provider|contact|vendor|supplier|delivery( note)?|con note|consignment|agreement|batch|lot|model|assessment|deft|property)( no| ref)?$`),
		newRule(0, `^(payment|bpay|biller|bank) no$|\btax no$`),
		newRule(0.85, `\binvoice (\w+ ){1,2}no$`),
		newRule(0.5, `\b(our|payment) ref( no)?$|^ref no$`),
		newRule(0.4, `\bref$|\bquote$|\bno$`),
	}
	codePattern = regexp.MustCompile(`[A-Za-z\d]+(?:(?:[-/_.¥]|- | -)[A-Za-z\d]+)*`)
	// decimalCodePattern matches a phrase that ends in a job and stage number, which looks like an amount.
	decimalCodePattern = regexp.MustCompile(`(^|[ #:])\d{3,}\.\d\d$`)
	// dollarCodePattern matches a phrase that ends in a code whose leading S OCR read as $.
	dollarCodePattern = regexp.MustCompile(`\$\d{4,}$`)
	// attachedLabelPattern matches a label printed without a space before its value.
	attachedLabelPattern = regexp.MustCompile(`(?i)^((?:inv(?:oice)?\.?)?no\.|invoice ?-? ?|number ?- ?|no ?- ?)[a-z\d]`)
	spacedPrefixPattern  = regexp.MustCompile(`(^|[:#.] ?|(?i:invoice|number|no) )([A-Z]{1,4} )$`)
	labelWordPattern     = regexp.MustCompile(`^(NO|NUM|NR|ID|REF|AU|TAX|ABN|ACN|BSB|PO|PH|BILL|DATE|IS|OF|FOR) $`)
	spacedSuffixPattern  = regexp.MustCompile(`^(( \d{2,})+| [A-Z]{1,2})$`)
	// letterSuffixPattern matches a document type, or a word that is not part of the number.
	letterSuffixPattern  = regexp.MustCompile(` [A-Z]+$`)
	invoicePrefixPattern = regexp.MustCompile(`^(?i:inv)[-/_ ]?[A-Z]*[-/]?\d`)
	// otherPrefixPattern matches the number of an order, a quote, a job or a customer.
	otherPrefixPattern = regexp.MustCompile(`^(?i:po|so|wo|ord|qu?|qt|quo|job|cust?|acc)[-/ ]?\d`)
	// billerReferencePattern matches a BPAY reference, which is the same on every bill of a customer.
	billerReferencePattern = regexp.MustCompile(`^(\d ?){8,}$`)
	// cellEndPattern matches what can follow an invoice number in its cell: a document type, a date or a note.
	cellEndPattern  = regexp.MustCompile(`^(.?| [A-Z]{1,3}| [/(|·•-].*)$`)
	quantityPattern = regexp.MustCompile(`^(?i: ?(%|days?\b|of \d|pages?\b|(?-i:[A-Z\d]\w* ){1,2}(st|street|rd|road|ave|avenue|lane|drive|way|parade)\b))`)

	misreadPrefixPattern = regexp.MustCompile(`^[1l|]([A-Z][A-Z\d-])|^([A-Z]+)l(\d|-)`)
	misreadZeroPattern   = regexp.MustCompile(`^IN?V-?[Oo\d][OoS\d]*\d|(\d|-)[Oo]+\d`)
)

type invoiceNumberCandidate struct {
	span
	code   string
	weight float64
}

func findInvoiceNumber(layout *document.Layout, supplier Supplier, accountNumber string) Field[string] {
	var candidates []*invoiceNumberCandidate
	occurrenceCounts := map[string]int{}
	for _, passage := range layout.Passages {
		for _, value := range findCodes(passage) {
			candidate := &invoiceNumberCandidate{span: value, code: readCode(value)}
			occurrenceCounts[candidate.code]++
			if candidate.weight = weighInvoiceNumber(layout, candidate); candidate.weight > 0 && plaintext.RemoveSeparators(candidate.code) != accountNumber {
				candidates = append(candidates, candidate)
			}
		}
	}
	followsEarlierNumbers := func(candidate *invoiceNumberCandidate) bool {
		return slices.ContainsFunc(supplier.InvoiceNumbers, func(earlier string) bool { return maskDigits(earlier) == maskDigits(candidate.code) })
	}
	computeScore := func(candidate *invoiceNumberCandidate) float64 {
		return candidate.weight + weighIf(invoicePrefixPattern.MatchString(candidate.code), 0.1) + weighIf(followsEarlierNumbers(candidate), 0.25) +
			weighIf(len(candidate.code) > 2, 0.05*float64(min(occurrenceCounts[candidate.code], 3))) - weighIf(otherPrefixPattern.MatchString(candidate.code), 0.15)
	}
	best := selectBest(candidates, computeScore)
	if best == nil {
		return Field[string]{}
	}
	confidence := best.rateCharacters(minInvoiceNumberOCRConfidence)
	if occurrenceCounts[best.code] > 1 && !best.isDisputed() {
		confidence = max(confidence, confidenceHigh)
	}
	hasRival := slices.ContainsFunc(candidates, func(other *invoiceNumberCandidate) bool {
		return other.code != best.code && computeScore(other) > computeScore(best)-0.12
	})
	if hasRival || computeScore(best) < 0.75 || letterSuffixPattern.MatchString(best.code) {
		confidence = min(confidence, confidenceDoubtful)
	}
	return newField(best.code, best.span, confidence)
}

// findCodes returns the words of passage that contain a digit and are not a date or an amount.
func findCodes(passage *document.Phrase) []span {
	text := passage.Text
	if !hasDigit(text) {
		return nil
	}
	var otherValues []parse.Range
	for _, found := range parse.FindDates(text) {
		otherValues = append(otherValues, found.Range)
	}
	for _, found := range parse.FindAmounts(text) {
		isMisreadCode := passage.Words[0].Verification != document.Exact && dollarCodePattern.MatchString(text)
		if !isMisreadCode && !decimalCodePattern.MatchString(text) {
			otherValues = append(otherValues, found.Range)
		}
	}
	var codes []span
	for _, match := range codePattern.FindAllStringIndex(text, -1) {
		bounds := parse.Range{Start: match[0], End: match[1]}
		if attached := attachedLabelPattern.FindStringSubmatch(text[match[0]:match[1]]); attached != nil {
			bounds.Start += len(attached[1])
		}
		isOtherValue := slices.ContainsFunc(otherValues, func(other parse.Range) bool { return other.Start <= bounds.Start && other.End >= bounds.End })
		code, after := text[bounds.Start:bounds.End], text[bounds.End:]
		if isOtherValue || !hasDigit(code) || len(code) > maxInvoiceNumberLength || quantityPattern.MatchString(after) {
			continue
		}
		if prefix := spacedPrefixPattern.FindStringSubmatch(text[:bounds.Start]); prefix != nil && !labelWordPattern.MatchString(prefix[2]) && unicode.IsDigit(rune(code[0])) {
			bounds.Start -= len(prefix[2])
		}
		if spacedSuffixPattern.MatchString(after) && (hasDigit(after) || passage.Words[0].Verification == document.Exact && !labelWordPattern.MatchString(after[1:]+" ")) {
			bounds.End = len(text)
		}
		codes = append(codes, newSpan(passage, bounds))
	}
	return codes
}

// readCode undoes the usual OCR confusions: ¥ for V, $ for S and 1 or l for I in a prefix, and O or S for 0 or 5 among digits.
func readCode(value span) string {
	code := strings.NewReplacer("- ", "-", " -", "-").Replace(value.getText())
	if value.isExact() {
		return code
	}
	if strings.HasSuffix(value.getTextBefore(), "$") {
		code = "S" + code
	}
	code = misreadPrefixPattern.ReplaceAllString(strings.ReplaceAll(code, "¥", "V"), "${2}I${1}${3}")
	return misreadZeroPattern.ReplaceAllStringFunc(code, strings.NewReplacer("O", "0", "o", "0", "S", "5").Replace)
}

func weighInvoiceNumber(layout *document.Layout, candidate *invoiceNumberCandidate) float64 {
	labels := findLabels(layout, candidate.span)
	weight, matched, isLabelled := matchLabels(labels, invoiceNumberRules)
	hasInvoicePrefix := invoicePrefixPattern.MatchString(candidate.code)
	if decimalCodePattern.MatchString(candidate.code) {
		return weighIf(weight == 1 || strings.HasSuffix(matched.text, "tax invoice") || strings.HasSuffix(matched.text, "invoice") && len(matched.text) < 12 && !strings.Contains(candidate.phrase.Text, "$"), 0.65)
	}
	if weight == 0 {
		return max(weighIf(hasInvoicePrefix, 0.6-weighIf(isLabelled, 0.3)), weighIf(!isLabelled && standsBesideTitle(layout, candidate), 0.45))
	}
	if weight <= 0.4 && billerReferencePattern.MatchString(candidate.code) && containsPattern(layout.Passages, bpayPattern) {
		return 0
	}
	if matched.placement == placedInline {
		// "No. 42" or "#42" is the invoice's own number when it stands with the title.
		if matched.text == "no" && slices.ContainsFunc(labels, func(other label) bool { return strings.Contains(other.text, "invoice") }) {
			return 0.9
		}
		return weight
	}
	if (matched.text == "no" || matched.text == "no date") && standsBesideTitle(layout, candidate) {
		return 0.8
	}
	isAloneInCell := cellEndPattern.MatchString(candidate.getTextAfter()) || strings.Contains(matched.text, " no") && len(candidate.code) > 2
	if !isAloneInCell && !hasInvoicePrefix {
		return 0
	}
	isColumnOfInvoices := matched.placement == placedAbove && startsColumnOfCodes(layout, candidate)
	isBareTitle := strings.HasSuffix(matched.text, "invoice") && !hasInvoicePrefix
	return weight - weighIf(isColumnOfInvoices, 0.45) - weighIf(isBareTitle, 0.1) - weighIf(len(candidate.code) < 3 && weight < 1, 0.2)
}

// standsBesideTitle reports whether candidate is alone in its cell, within a few lines of the document's title.
func standsBesideTitle(layout *document.Layout, candidate *invoiceNumberCandidate) bool {
	if candidate.Start > 1 || !cellEndPattern.MatchString(candidate.getTextAfter()) || len(candidate.code) < 2 {
		return false
	}
	return slices.ContainsFunc(layout.Phrases, func(phrase *document.Phrase) bool {
		return phrase.PageIndex == candidate.phrase.PageIndex && phrase.Box.OverlapY(candidate.box) > -3*phrase.Box.Height() &&
			len(phrase.Words) <= 6 && ownTitlePattern.MatchString(phrase.Text)
	})
}

// startsColumnOfCodes reports whether candidate is the first row of a list of invoices, as on a statement.
func startsColumnOfCodes(layout *document.Layout, candidate *invoiceNumberCandidate) bool {
	below := layout.FindBelow(candidate.phrase.PageIndex, candidate.box, 1.5*candidate.getLineHeight())
	return below != nil && maskDigits(below.Text) == maskDigits(candidate.code)
}

// maskDigits returns the shape of a code: "INV-0042" becomes "INV-9999".
func maskDigits(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsDigit(character) {
			return '9'
		}
		return unicode.ToUpper(character)
	}, code)
}
