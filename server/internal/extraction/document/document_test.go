package document_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
)

// buildLine sets text in a font 5 points wide, with spaces 2 points wide.
func buildLine(text string) document.Page {
	page := document.Page{Width: 595, Height: 842}
	left := 0.0
	for word := range strings.SplitSeq(text, " ") {
		right := left + 5*float64(len([]rune(word)))
		if word != "" {
			page.Words = append(page.Words, document.Word{Text: word, Box: document.Box{Left: left, Right: right, Bottom: 11}, Verification: document.Exact})
		}
		left = right + 2
	}
	return page
}

func listPhrases(text string) []string {
	var texts []string
	for _, phrase := range document.NewLayout([]document.Page{buildLine(text)}).Phrases {
		texts = append(texts, phrase.Text)
	}
	return texts
}

func TestWideGapSeparatesPhrases(t *testing.T) {
	assert.Equal(t, []string{"Amount due", "$110.00"}, listPhrases("Amount due        $110.00"))
}

func TestLetterSpacedHeadingIsRejoined(t *testing.T) {
	assert.Equal(t, []string{"TAX INVOICE"}, listPhrases("T A X   I N V O I C E"))
}

func TestTextWithoutAUnicodeMappingIsIllegible(t *testing.T) {
	for _, text := range []string{"", "7D[ ,QYRLFH 7RWDO", "Total \ue001\ue002\ue003 \ufffd\ufffd"} {
		assert.False(t, buildLine(text).IsLegible(), text)
	}
}

func TestEnglishTextIsLegible(t *testing.T) {
	assert.True(t, buildLine("Total due $110.00").IsLegible())
}

func TestParseTSVKeepsQuotationMarks(t *testing.T) {
	output := "5\t1\t0\t0\t0\t0\t10\t20\t30\t12\t96\t12\"\n5\t1\t0\t0\t0\t1\t44\t20\t30\t12\t96\tpizza\n"

	actual := document.ParseTSV([]byte(output), document.ReadOnce)[1]

	assert.Equal(t, []string{`12"`, "pizza"}, []string{actual[0].Text, actual[1].Text})
}

func TestOverprintedWordsAreReadOnce(t *testing.T) {
	page := buildLine("Coolabah Dairy")
	for _, word := range page.Words {
		word.Box.Left, word.Box.Right = word.Box.Left+0.5, word.Box.Right+0.5
		page.Words = append(page.Words, word)
	}

	assert.Equal(t, "Coolabah Dairy", document.NewLayout([]document.Page{page}).Phrases[0].Text)
}

func TestFragmentsCloserThanASpaceAreOneWord(t *testing.T) {
	page := buildLine("Coola bah Dairy")
	page.Words[0].Box.Right++

	assert.Equal(t, "Coolabah Dairy", document.NewLayout([]document.Page{page}).Phrases[0].Text)
}

func TestDollarSignJoinsTheFigureOfItsCell(t *testing.T) {
	assert.Equal(t, []string{"$ 100.00", "$ 10.00"}, listPhrases("$        100.00 $        10.00"))
}

func TestLongRunOfLinesIsDividedIntoPassages(t *testing.T) {
	page := document.Page{Width: 595, Height: 842}
	for lineIndex := range 60 {
		for _, word := range buildLine("one line of a sentence that never comes to an end").Words {
			word.Box.Top, word.Box.Bottom = float64(13*lineIndex), float64(13*lineIndex+11)
			page.Words = append(page.Words, word)
		}
	}

	assert.Len(t, document.NewLayout([]document.Page{page}).Passages, 5)
}
