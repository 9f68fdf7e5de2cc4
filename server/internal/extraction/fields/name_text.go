package fields

import (
	"regexp"
	"strings"
	"unicode"
)

const legalSuffix = `(?:(?:p[tl]y|proprietary)[.,]? ?(?:[l1i]td|limited)\b\.?|p/l\b|ltd\b\.?|limited\b|inc\b\.?|incorporated\b|llc\b|llp\b|gmbh\b|plc\b)`

var (
	legalSuffixPattern = regexp.MustCompile(`(?i)[ ,]+` + legalSuffix + `$`)
	// companyPattern finds a company's name inside a sentence.
	companyPattern = regexp.MustCompile(`(?:[\p{Lu}][\pL\d'.-]* )(?:(?:[\p{Lu}\d(][\pL\d'.()-]*|&|and) ){0,6}(?i:` + legalSuffix + `)`)
	// nameSeparatorPattern splits a letterhead line into its parts.
	nameSeparatorPattern = regexp.MustCompile(`(?i) [|•·*«»/~-] |[|•·]| <|, |\. (?-i:[A-Z][a-z]+) (?:lic\w*|no)\b|\. liability\b| sent you\b|\(? ?\b(?:a\.? ?[bc]\.? ?n(?:[.: ]*\d[\d ]+|\b\.?)|bsb\b|ph(?:one)?[:.]|tel[:.]|afsl\b|lic(?:ence)?\b|(?:tax )?invoice\b)|\(?\b(?:t/as?|(?:trading|practising) as|atf|a\.t\.f\.?|as trustees? (?:for|of)|as agents? for)\b:?`)
	// ownersCorporationPattern matches the name of a strata scheme, which holds a dash and a plan number.
	ownersCorporationPattern = regexp.MustCompile(`(?i)\b(the )?(owners|owners corporation|body corporate)\b.{0,40}\b(plan|sp|ps|cts)( no\.?)? ?\d+[a-z]?\b`)
	qualificationsPattern    = regexp.MustCompile(`( (MBBS|FRAC[A-Z]+|BDSc?|PhD|LLB|F?CPA|CA|JP|\(Prop\.?\)))+$`)
	// aliasPattern matches a second name in parentheses, and not the "(Gold Coast)" of a company's name.
	aliasPattern         = regexp.MustCompile(` \([^()]+( [^()]+){2}\)$`)
	tradingAsPattern     = regexp.MustCompile(`(?i)\b(t/as?|(trading|practising) as):? ?$`)
	supplierLabelPattern = regexp.MustCompile(`(?i)^((bill |invoice |tax invoice )?from|supplier|vendor|seller|creditor|merchant|service provider|(issued|supplied|sold|billed|prepared) by|claimant|(sub)?contractor|biller|(business|company|trading) name)( name| details)? ?(:|$)|^( is )?(issued|supplied|sold|billed|prepared) by `)
	payeeLabelPattern    = regexp.MustCompile(`(?i)\b(payable to|(account|acct?|a/c)\.? (name|holder)|in the name of|in favour of|made out to|for the credit of|payee|beneficiary( name)?|cheques? to|(remit|pay|payments?) to)\b ?:? ?`)
	accountKindPattern   = regexp.MustCompile(`(?i)[ -]+((law practice|statutory|office|general|operating|business|rental|trust|trading) )+(account|acct?|a/c)$`)
	// sentenceAfterNamePattern matches where a sentence resumes after a name.
	sentenceAfterNamePattern = regexp.MustCompile(` (within|by|at|before|via|using|quoting|and (post|send|mail)|or)\b.*| \(.*`)
	namePrefixPattern        = regexp.MustCompile(`(?i)^ ?((©|\(c\)|copyright) ?(20\d\d)? ?|(to(?-i: the)?|name|(questions\? )?contact|prop(rietor)?\.?|for and on behalf of|on behalf of|for|thank you for choosing|from):? )`)
	addressPattern           = regexp.MustCompile(`(?i)\b(g?po box|locked bag|(level|suite|unit|shop|lot) \d)|\b\d+[a-z]?,? (\S+ ){1,3}(st|street|rd|road|ave|avenue|dr|drive|lane|ln|pde|parade|hwy|highway|cl|close|ct|court|cres|crescent|way|pl|place|tce|terrace|blvd|boulevard|circuit|cct|esplanade|square)\b|\b(nsw|vic|qld|wa|sa|tas|act|nt|victoria|queensland),? \d{4}\b`)
	nonNamePattern           = regexp.MustCompile(`(?i)[@$%:#=?!]|^\(.*\)$|^liability\b|www\.|https?|\w\.(com|net|org|au|example)\b|\d{4}|\d{3} \d{3}|\d[/.-]\d|^\d+ |^(dear|hi|hello|please|thank|thanks|your|we|this|all|re|attn|page|mr|mrs|ms)\b|\b(is|are|will|must|has|have|was|you)\b`)
	bankNamePattern          = regexp.MustCompile(`(?i)^(anz|nab|cba|boq|ing|westpac|commbank|commonwealth|macquarie|bankwest|suncorp|bendigo|st\.? george|bpay|visa|mastercard|paypal|australia post|post billpay)( pty ltd)?$|\bbank(ing)?\b|\bcredit union\b`)
	nonAlphanumeric          = regexp.MustCompile(`[^\pL\d]`)
)

// documentWords are the words of headings and labels. A phrase made only of them is not a name.
var documentWords = buildWordSet(`tax invoice statement account bill billed billing to from for by and or on in of no ref date due total subtotal amount
balance gst abn acn payment pay paid payable advice remittance slip details detail description qty quantity unit price rate item items code terms
conditions customer client supplier order purchase number page how options method methods bank direct deposit credit card eft bpay cheque mail
phone email fax web original copy duplicate summary charges new previous progress claim note notes notice rates receipt delivery deliver ship
sold issue issued name address contact australia job service services period incl excl overdue reminder final rent rental renewal fee fees
professional memorandum costs monthly electricity gas water internet online person transfer electronic funds recipient created pro forma proforma
docket sales sale cash work works completed labour materials parts hours project site attention enquiries instalment now draft quote pty ltd
office trust family trustee thank you regards kind cheers sincerely yours faithfully adjustment commercial booking guest matter disbursements
deliverable activity product particulars value cost discount done share back close cancel inbox sheet1 private confidential
accounts receivable department weekly fortnightly quarterly annual estimate sell sent subject claimed tenant levy levies our mon tue wed thu fri sat sun sample example specimen print`)

func buildWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for _, word := range strings.Fields(words) {
		set[word] = true
	}
	return set
}

// computeNameKey returns the form in which two spellings of one name are equal.
func computeNameKey(name string) string {
	name = strings.ToLower(legalSuffixPattern.ReplaceAllString(name, ""))
	name = strings.ReplaceAll(strings.TrimPrefix(name, "the "), " and ", " ")
	return nonAlphanumeric.ReplaceAllString(strings.ReplaceAll(name, "é", "e"), "")
}

// isSameName allows one OCR error in every eight characters of two name keys.
func isSameName(firstKey, secondKey string) bool {
	return computeEditDistance(firstKey, secondKey) <= min(len(firstKey), len(secondKey))/8
}

// mentionsName reports whether text contains name, or is name with OCR errors.
func mentionsName(text, name string) bool {
	textKey, nameKey := computeNameKey(text), computeNameKey(name)
	return nameKey != "" && (len(nameKey) >= 8 && strings.Contains(textKey, nameKey) || isSameName(textKey, nameKey))
}

// looksLikeName reports whether text could be the name of a business or a sole trader.
func looksLikeName(text string) bool {
	words := strings.Fields(text)
	if legalSuffixPattern.MatchString(text) && isCapitalised(text) {
		text = strings.TrimPrefix(text, "Your ")
	}
	if ownersCorporationPattern.MatchString(text) {
		return true
	}
	if len(words) > 9 || nonNamePattern.MatchString(text) || addressPattern.MatchString(text) || bankNamePattern.MatchString(text) {
		return false
	}
	letterCount := 0
	for _, word := range strings.Fields(normaliseLabel(text)) {
		if !documentWords[word] {
			letterCount += len(strings.TrimFunc(word, unicode.IsDigit))
		}
	}
	return letterCount >= 3
}

// isCapitalised reports whether no long word of text starts in lower case, as one does in a slogan or a line item.
func isCapitalised(text string) bool {
	for _, word := range strings.Fields(text)[1:] {
		if len(word) > 3 && unicode.IsLower(rune(word[0])) {
			return false
		}
	}
	return true
}
