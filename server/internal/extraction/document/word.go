package document

import (
	"strconv"
	"strings"
)

// Verification tells how far the characters of a word can be trusted. A higher value is more reliable.
type Verification int

// The levels of Verification.
const (
	// Disputed marks an OCR word whose repeated readings differ.
	Disputed Verification = iota
	// ReadOnce marks an OCR word that has one reading.
	ReadOnce
	// Confirmed marks an OCR word whose repeated readings all agree.
	Confirmed
	// Exact marks a word from the text layer of a PDF.
	Exact
)

// Word is a run of characters without white space.
type Word struct {
	Text string `json:"text"`
	Box  Box    `json:"box"`
	// Confidence is the recogniser's own estimate, from 0 to 1.
	Confidence   float64      `json:"confidence"`
	Verification Verification `json:"verification"`
}

// Page is the words of one upright page, in the unit of Width and Height.
type Page struct {
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
	Words  []Word  `json:"words"`
}

// The columns of the TSV format that pdftotext and Tesseract share.
const (
	columnLevel      = 0
	columnPage       = 1
	columnLeft       = 6
	columnConfidence = 10
	columnText       = 11
	columnCount      = 12
	wordLevel        = "5"
)

// ParseTSV returns the words in the TSV output of pdftotext or Tesseract, by page number.
// The format has no quoting, so a CSV reader would misread a word such as 12".
func ParseTSV(output []byte, verification Verification) map[int][]Word {
	wordsByPage := map[int][]Word{}
	for row := range strings.Lines(string(output)) {
		columns := strings.SplitN(row, "\t", columnCount)
		if len(columns) < columnCount || columns[columnLevel] != wordLevel {
			continue
		}
		text := normaliseCharacters(columns[columnText])
		numbers, isNumeric := parseNumbers(columns[:columnText])
		if text == "" || !isNumeric {
			continue
		}
		left, top, width, height := numbers[columnLeft], numbers[columnLeft+1], numbers[columnLeft+2], numbers[columnLeft+3]
		pageNumber := int(numbers[columnPage])
		wordsByPage[pageNumber] = append(wordsByPage[pageNumber], Word{
			Text:         text,
			Box:          Box{left, top, left + width, top + height},
			Confidence:   numbers[columnConfidence] / 100,
			Verification: verification,
		})
	}
	return wordsByPage
}

func parseNumbers(columns []string) ([]float64, bool) {
	numbers := make([]float64, len(columns))
	for index, column := range columns {
		number, err := strconv.ParseFloat(column, 64)
		if err != nil {
			return nil, false
		}
		numbers[index] = number
	}
	return numbers, true
}

var characterReplacer = strings.NewReplacer(
	"‐", "-", "‑", "-", "‒", "-", "–", "-", "—", "-", "−", "-", "\u00ad", "-",
	"‘", "'", "’", "'", "“", `"`, "”", `"`, "№", "No.", "Nº", "No", "N°", "No", "ﬁ", "fi", "ﬂ", "fl", "ﬀ", "ff", "ﬃ", "ffi", "ﬄ", "ffl",
	"\u200b", "", "\ufeff", "", "\x00", "",
)

// normaliseCharacters replaces typographic variants by ASCII, so that each pattern needs one spelling.
func normaliseCharacters(text string) string {
	return strings.Join(strings.Fields(characterReplacer.Replace(strings.ToValidUTF8(text, "\ufffd"))), " ")
}
