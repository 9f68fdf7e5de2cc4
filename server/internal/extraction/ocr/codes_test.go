package ocr

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
)

// drawCodes returns the PDF operators that print each of codes on its own line.
func drawCodes(font string, codes ...string) (content string) {
	for index, code := range codes {
		content += drawText(font, 40, float64(600-20*index), "Invoice number: "+code)
	}
	return content
}

func TestLeadingIAndOneAreDistinguished(t *testing.T) {
	expected := []string{"I20431", "120431", "I0568602", "SI46551", "I9112177.SYD"}
	for _, font := range []string{"Sans", "Serif", "Mono"} {
		t.Run(font, func(t *testing.T) {
			assert.Subset(t, readTexts(t, renderPage(t, drawCodes(font, expected...), scanDPI)), expected)
		})
	}
}

func TestLetterOAndZeroAreDistinguishedInAProportionalFont(t *testing.T) {
	expected := []string{"PC03-60262", "PO68904", "INV0469", "SO-27453", "RM075", "DK034"}

	assert.Subset(t, readTexts(t, renderPage(t, drawCodes("Sans", expected...), scanDPI)), expected)
}

func TestLetterOBeforeDigitsIsDisputedInAMonospacedFont(t *testing.T) {
	words := buildReading("PO689")
	words[0].Verification = document.Confirmed
	var cells []image.Rectangle
	for index := range 5 {
		cells = append(cells, image.Rect(20*index, 0, 20*index+15, 24))
	}

	buildRegion(cells...).disputeUnprovenWords(words, 1)

	assert.Equal(t, document.Disputed, words[0].Verification)
}

func TestUnderscoreIsRead(t *testing.T) {
	expected := []string{"ROY_98316", "INV_7950_36"}

	assert.Subset(t, readTexts(t, renderPage(t, drawCodes("Sans", expected...), scanDPI)), expected)
}

func TestFaintUnderlineIsNotAnUnderscore(t *testing.T) {
	const underline = "0.65 G 0.6 w 40 598.5 m 160 598.5 l S\n"

	assert.Subset(t, readTexts(t, renderPage(t, drawCodes("Sans", "FP 33857")+underline, scanDPI)), []string{"FP", "33857"})
}
