package fields

import (
	"regexp"
	"slices"

	"billwren/internal/extraction/document"
)

const (
	bsbLength        = 6
	minAccountLength = 6
	maxAccountLength = 9
	// minBankOCRConfidence is strict because bank details have no checksum and are printed once.
	minBankOCRConfidence = 0.8
	// maxAccountDistance is in lines from the BSB. It keeps the customer's account number out.
	maxAccountDistance = 9
	// maxBankCandidateCount bounds the search. It allows for one account on each page of the longest PDF.
	maxBankCandidateCount = 40
	reliableWeight        = 0.85
)

var (
	bsbRules = []rule{
		newRule(1, `\bbsb( no| code)?( and)?( (bank )?account( no| details)?)?$`),
		newRule(1, `\bbank state branch( no| code)?$`),
		newRule(0.85, `\b(branch|bank) (no|code)$|\bbsb (anz|nab|cba|westpac|boq)$`),
		newRule(0, `\bbsb( no)?( \d+)+ account( no)?$`),
		newRule(0.7, `\bbranch$|^bank$|\brouting( no| code)?$|\bbsb( \w+){1,6}$`),
		newRule(0, `\b(abn|acn|ph|phone|tel|fax|mob|mobile|call|enquiries|faults|orders|bpay|biller code|ref|invoice( no)?|order( no)?|licen[cs]e( no)?|sort code)$`),
	}
	accountRules = []rule{
		newRule(0, `\b(quot(e|ing)|customer|client|your|member|debtor|trade|trading|billing|supply|service|tenant) account( no| code)?$`),
		newRule(1.1, `\bbank account( no)?$`),
		newRule(0, `\byour \w+ account( no)?$|^bpay$`),
		newRule(1, `^(bsb|and|our|new|to|into|eft|cheque|savings|business|beneficiary|payee|deposit|office|trust|anz|nab|cba|westpac|boq) account( no)?$`),
		// Any other qualifier may name the customer's account with the supplier.
		newRule(0.6, `^[a-z]+ account( no)?$`),
		newRule(1, `\baccount( no)?( no)?$`),
		newRule(0, `\b(abn|acn|ph|phone|tel|fax|mob|mobile|call|code|ref|crn|invoice|order|licen[cs]e|bsb|payid|customer|job|quote|matter|policy|box)( no)?$`),
		newRule(0.85, `^no$|\d no$`),
		newRule(0.6, `\bno$|\baccount( \w+){1,5}$`),
	}
	trailingAccountLabelPattern = regexp.MustCompile(`(?i)^ (\((acc|a/c)[^()]*\)|is (the|our|my) acc)`)
	trailingBSBLabelPattern     = regexp.MustCompile(`(?i)^ (\(bsb\)|is (the|our|my) bsb)`)
	shortPhonePattern           = regexp.MustCompile(`^13\d \d{3}$`)
	hyphenatedBSBPattern        = regexp.MustCompile(`^\d{3}-\d{3}$`)
	bsbShapePattern             = regexp.MustCompile(`^\d{3} ?[- ] ?\d{3}$`)
	bankContextPattern          = regexp.MustCompile(`(?i)\b(bank\w*|bsb|eft|deposit|d/dep|direct credit|transfer|anz|nab|cba|commbank|commonwealth|westpac|macquarie|bendigo|suncorp|st\.? george|boq)\b`)
	// bsbPrefixPattern matches the institution codes in common use.
	bsbPrefixPattern = regexp.MustCompile(`^(0[1-9]|1[0-9]|2[1-6]|3[0-5]|4[0-8]|5[1-7]|6[1-7]|7[0-8]|8[0-8]|9[0-8])`)
)

// bankDetails is a BSB with the account number printed nearest to it.
type bankDetails struct {
	bsb, account             *number
	bsbWeight, accountWeight float64
	// preference is what the surrounding text says about paying into this account.
	preference float64
	isDoubtful bool
}

func findBankDetails(layout *document.Layout, numbers []*number, supplier Supplier, payerName string) (bsb, account Field[string]) {
	var candidates []*bankDetails
	for _, current := range numbers {
		if len(candidates) == maxBankCandidateCount {
			break
		}
		if candidate := readBankDetails(layout, current, numbers); candidate != nil && !isPayerAccount(layout, candidate, payerName) {
			candidates = append(candidates, candidate)
		}
	}
	best := selectBest(candidates, func(candidate *bankDetails) float64 {
		return 1 + candidate.bsbWeight + candidate.accountWeight + candidate.preference
	})
	if best == nil {
		return bsb, findAccountBesideInvalidBSB(layout, numbers)
	}
	// A second set of details is a trust account, a superseded account, a misreading or a forgery.
	ceiling := confidenceCertain
	if best.isDoubtful || len(candidates) == maxBankCandidateCount || slices.ContainsFunc(candidates, best.conflictsWith) {
		ceiling = confidenceLow
	}
	bsb = newField(best.bsb.digits, best.bsb.span, min(ceiling, rateBankNumber(best.bsb, best.bsbWeight, supplier.BSB)))
	if !best.bsb.isExact() && !bsbPrefixPattern.MatchString(bsb.Value) {
		bsb.Confidence = min(bsb.Confidence, confidenceLow)
	}
	if best.account == nil {
		return bsb, account
	}
	account = newField(best.account.digits, best.account.span, min(ceiling, rateBankNumber(best.account, min(best.accountWeight, best.bsbWeight), supplier.AccountNumber)))
	if len(account.Value) < minAccountLength || len(account.Value) > maxAccountLength || hasUncertainEnds(layout, best.account) {
		account.Confidence = min(account.Confidence, confidenceLow)
	}
	return bsb, account
}

func (d *bankDetails) conflictsWith(other *bankDetails) bool {
	hasOtherAccount := d.account != nil && other.account != nil && d.account.digits != other.account.digits
	// A six-digit account number resembles a second BSB.
	isOwnAccount := d.account != nil && other.bsb.digits == d.account.digits
	sharesNumber := other.account == nil || other.account == d.account || other.account.digits == d.bsb.digits
	isPlausible := other.bsbWeight >= reliableWeight || !isOwnAccount && (!sharesNumber || hyphenatedBSBPattern.MatchString(other.bsb.getText()))
	return isPlausible && (d.bsb.digits != other.bsb.digits || hasOtherAccount)
}

// rateBankNumber uses knownDigits, from the supplier's earlier invoices, to rate a number but never to correct it.
func rateBankNumber(value *number, labelWeight float64, knownDigits string) float64 {
	switch {
	case value.digits == knownDigits:
		return confidenceCertain
	case labelWeight < reliableWeight, knownDigits != "":
		return min(confidenceDoubtful, value.rateCharacters(minBankOCRConfidence))
	default:
		return value.rateCharacters(minBankOCRConfidence)
	}
}

// readBankDetails returns the details that start with candidate, or nil when it is not a BSB.
func readBankDetails(layout *document.Layout, candidate *number, numbers []*number) *bankDetails {
	weight, isLabelled := weighBSBLabel(candidate)
	leading, rest := candidate.run.SplitAfter(bsbLength)
	if leading == nil {
		return splitUnseparatedDetails(candidate, weight)
	}
	if trailingAccountLabelPattern.MatchString(candidate.getTextAfter()) && len(rest) == 0 {
		return nil
	}
	details := &bankDetails{bsb: newNumber(candidate.phrase, leading), bsbWeight: weight}
	if !isLabelled && resemblesBSB(layout, candidate, details.bsb, numbers) {
		details.bsbWeight = 0.5
	}
	if details.bsbWeight == 0 {
		return nil
	}
	if len(rest.JoinDigits()) >= minNumberLength {
		details.account, details.accountWeight = newNumber(candidate.phrase, rest), details.bsbWeight
	} else {
		details.account, details.accountWeight = findAccountNumber(layout, candidate, numbers)
		if len(rest) > 0 {
			details.bsbWeight = min(details.bsbWeight, 0.6)
		}
	}
	if details.account == nil && weight < reliableWeight {
		return nil
	}
	context := readContext(layout, candidate.span)
	if payerAccountPattern.MatchString(context) && (details.account == nil || containsPattern(layout.Passages, directDebitPattern)) {
		return nil
	}
	isClosed := closureNoticePattern.MatchString(candidate.getTextAfter())
	details.isDoubtful = details.account == nil || isClosed || payerAccountPattern.MatchString(context) ||
		yourAccountPattern.MatchString(context) || retiredAccountPattern.MatchString(context)
	details.preference = measurePreference(context) - weighIf(details.isDoubtful, 0.4)
	return details
}

// resemblesBSB reports whether bsb, the first six digits of an unlabelled candidate, has the shape and the
// neighbours of a BSB.
func resemblesBSB(layout *document.Layout, candidate, bsb *number, numbers []*number) bool {
	text := candidate.getText()
	hasBSBShape := bsbShapePattern.MatchString(bsb.getText()) || len(bsb.run) == 1 && bsbPrefixPattern.MatchString(bsb.digits)
	if !hasBSBShape || shortPhonePattern.MatchString(text) {
		return false
	}
	isPair := bsbShapePattern.MatchString(text) && slices.ContainsFunc(numbers, func(next *number) bool { return followsDirectly(next, candidate) })
	if isPair && hyphenatedBSBPattern.MatchString(text) || precedesAccountNumber(candidate, numbers) {
		return true
	}
	accountWeight, _, _ := matchLabels(candidate.labels, accountRules)
	isWholeAccountNumber := accountWeight >= reliableWeight && len(candidate.digits) <= maxAccountLength
	return (isPair || !isWholeAccountNumber) && bankContextPattern.MatchString(readContext(layout, candidate.span)+candidate.getTextAfter())
}

// weighBSBLabel ignores a BSB label when a nearer label names the number as an account.
func weighBSBLabel(candidate *number) (weight float64, isLabelled bool) {
	if trailingBSBLabelPattern.MatchString(candidate.getTextAfter()) {
		return 0.7, true
	}
	for index := range candidate.labels {
		nearest := candidate.labels[index : index+1]
		if weight, _, isLabelled = matchLabels(nearest, bsbRules); isLabelled {
			return weight, true
		}
		if accountWeight, _, _ := matchLabels(nearest, accountRules); accountWeight >= 1 {
			break
		}
	}
	return 0, false
}

// precedesAccountNumber recognises a BSB whose own label OCR lost.
func precedesAccountNumber(candidate *number, numbers []*number) bool {
	index := slices.Index(numbers, candidate)
	return bsbShapePattern.MatchString(candidate.getText()) && slices.ContainsFunc(numbers[index+1:min(index+4, len(numbers))], func(next *number) bool {
		weight, _, _ := matchLabels(next.labels, accountRules)
		return weight == 1 && measureDistance(candidate.span, next.span) <= 4
	})
}

// splitUnseparatedDetails handles a BSB and an account number printed as one number under a BSB label.
func splitUnseparatedDetails(candidate *number, labelWeight float64) *bankDetails {
	if accountLength := len(candidate.digits) - bsbLength; labelWeight < reliableWeight || accountLength < minAccountLength || accountLength > maxAccountLength {
		return nil
	}
	bsb, account := *candidate, *candidate
	bsb.digits, account.digits = candidate.digits[:bsbLength], candidate.digits[bsbLength:]
	return &bankDetails{bsb: &bsb, account: &account, bsbWeight: 0.6, accountWeight: 0.6}
}
