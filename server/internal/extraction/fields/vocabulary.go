package fields

import (
	"regexp"
	"slices"
	"strings"
)

var (
	abbreviationPattern = regexp.MustCompile(`\b[a-z](?:\. ?[a-z]){2}\b|\b(?:a/c|[bc]/f)\b|\bp[./]o\b`)
	tokenPattern        = regexp.MustCompile(`[\p{L}\d]+|#`)
	numberSignReplacer  = strings.NewReplacer("a/n", "account no", "n°", "no ", "nº", "no ", "№", " no ")
	separatorRemover    = strings.NewReplacer(".", "", " ", "", "/", "")
)

// synonyms maps the spellings of a label word, and its usual OCR errors, to the one that patterns use.
// A word that maps to "" carries no meaning in a label.
var synonyms = buildSynonyms(map[string]string{
	"no":       "# number numbers num nbr nr nos n0 id",
	"invoice":  "inv invc lnvoice",
	"account":  "acc acct ac accnt aic alc acnt",
	"amount":   "amt",
	"balance":  "bal",
	"incl":     "inc ine including inclusive",
	"includes": "included include",
	"excl":     "ex exc excluding exclusive",
	"ref":      "reference",
	"net":      "nett",
	"payment":  "pmt pymt",
	"customer": "cust",
	"bsb":      "858 8sb bs8 b5b bss esb bsp 85b",
	"gst":      "g5t cst gsi 6st ost",
	"abn":      "a8n aen abm",
	"total":    "totals tot",
	"date":     "dt dte",
	"docket":   "dkt dckt",
	"document": "doc",
	"":         "the a an is are of aud au",
})

// labelWords are the words that a label is corrected to when OCR misreads one of their letters.
var labelWords = strings.Fields("invoice account amount balance total subtotal number payable payment reference outstanding including previous")

// realNeighbours are real words one edit away from a member of labelWords.
var realNeighbours = strings.Fields("invoiced invoices accounts amounts mount lumber member payments preference")

func buildSynonyms(spellingsByWord map[string]string) map[string]string {
	words := map[string]string{}
	for word, spellings := range spellingsByWord {
		for _, spelling := range strings.Fields(spellings) {
			words[spelling] = word
		}
	}
	return words
}

// normaliseLabel reduces text to lower-case words in one spelling: "A/C Number:" becomes "account no".
func normaliseLabel(text string) string {
	text = abbreviationPattern.ReplaceAllStringFunc(numberSignReplacer.Replace(strings.ToLower(text)), separatorRemover.Replace)
	var words []string
	for _, token := range joinSplitWords(tokenPattern.FindAllString(text, -1)) {
		for _, word := range splitJoinedWords(token) {
			if _, isKnown := synonyms[word]; !isKnown {
				word = correctSpelling(word)
			}
			if synonym, isKnown := synonyms[word]; isKnown {
				word = synonym
			}
			if word != "" {
				words = append(words, word)
			}
		}
	}
	return strings.Join(words, " ")
}

// joinableWords are the label words that splitJoinedWords recognises.
var joinableWords = buildWordSet(`tax invoice inv account acc acct due amount total balance issue bsb no number date gst name payable
plus less paid claim this inc incl ex excl aud payment pay by to net sub terms bill abn our ref 10`)

// joinSplitWords restores the label words that letter spacing or OCR breaks apart: "dat", "e" becomes "date".
func joinSplitWords(tokens []string) []string {
	const maxFragmentCount = 8
	var words []string
	for len(tokens) > 0 {
		count := min(len(tokens), maxFragmentCount)
		for ; count > 1; count-- {
			if word := strings.Join(tokens[:count], ""); joinableWords[word] || slices.Contains(labelWords, word) {
				break
			}
		}
		words, tokens = append(words, strings.Join(tokens[:count], "")), tokens[count:]
	}
	return words
}

// splitJoinedWords restores the spaces that OCR drops in tightly set labels: "totalgst" becomes "total", "gst".
func splitJoinedWords(token string) []string {
	if joinableWords[token] || len(token) < 5 || len(token) > 24 {
		return []string{token}
	}
	for length := len(token) - 2; length >= 2; length-- {
		if !joinableWords[token[:length]] {
			continue
		}
		if rest := splitJoinedWords(token[length:]); joinableWords[rest[0]] {
			return append([]string{token[:length]}, rest...)
		}
	}
	return []string{token}
}

func correctSpelling(word string) string {
	if len(word) < 5 || slices.Contains(realNeighbours, word) {
		return word
	}
	for _, labelWord := range labelWords {
		if len(word) >= len(labelWord)-1 && len(word) <= len(labelWord)+1 && computeEditDistance(word, labelWord) <= 1 {
			return labelWord
		}
	}
	return word
}

// computeEditDistance returns the Levenshtein distance between the bytes of first and second.
func computeEditDistance(first, second string) int {
	distances := make([]int, len(second)+1)
	for index := range distances {
		distances[index] = index
	}
	for firstIndex := range len(first) {
		diagonal := distances[0]
		distances[0] = firstIndex + 1
		for secondIndex := range len(second) {
			substitution := diagonal
			if first[firstIndex] != second[secondIndex] {
				substitution++
			}
			diagonal = distances[secondIndex+1]
			distances[secondIndex+1] = min(substitution, diagonal+1, distances[secondIndex]+1)
		}
	}
	return distances[len(second)]
}
