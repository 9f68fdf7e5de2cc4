package ocr

import (
	"fmt"
	"image"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/poppler"
	"billwren/internal/extraction/raster"
)

// scanDPI renders a test page, which is 6 by 10 inches, at a size that Read does not enlarge.
const scanDPI = 250

// drawText returns the PDF operators that print text at 10 points in one of the fonts Sans, Serif and Mono.
func drawText(font string, x, y float64, text string) string {
	return fmt.Sprintf("BT /%s 10 Tf %.2f %.2f Td (%s) Tj ET\n", font, x, y, text)
}

// renderPage returns a page with content, below a paragraph that gives it an orientation and a letter height.
func renderPage(t *testing.T, content string, dpi int) *raster.Image {
	t.Helper()
	content = drawText("Sans", 40, 680, "Thank you for shopping at the Coolabah Dairy this month.") +
		drawText("Sans", 40, 660, "Please find the details of the latest order below.") + content
	// Poppler rebuilds the missing cross-reference table.
	file := fmt.Sprintf(`%%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 1 /Kids [3 0 R] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 432 720] /Contents 4 0 R /Resources << /Font <<
/Sans << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>
/Serif << /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >>
/Mono << /Type /Font /Subtype /Type1 /BaseFont /Courier >> >> >> >> endobj
4 0 obj << /Length %d >> stream
%s
endstream endobj
trailer << /Root 1 0 R >>
%%%%EOF
`, len(content), content)
	rendered, err := poppler.RenderPGM(t.Context(), []byte(file), 1, 10*dpi)
	require.NoError(t, err)
	grey, err := raster.DecodePGM(rendered)
	require.NoError(t, err)
	return grey
}

// readWords returns the words of grey after a second reading of all of them.
func readWords(t *testing.T, grey *raster.Image) []document.Word {
	t.Helper()
	scan, err := Read(t.Context(), ScaleToWorkingSize(grey), 1)
	require.NoError(t, err)
	require.NotNil(t, scan)
	require.NoError(t, scan.Reread(t.Context(), []document.Box{{Right: math.MaxInt32, Bottom: math.MaxInt32}}, false))
	return scan.BuildPage().Words
}

func readTexts(t *testing.T, grey *raster.Image) []string {
	t.Helper()
	return strings.Fields(joinTexts(readWords(t, grey)))
}

// findWord returns the first of words that ends in suffix.
func findWord(t *testing.T, words []document.Word, suffix string) document.Word {
	t.Helper()
	index := slices.IndexFunc(words, func(word document.Word) bool { return strings.HasSuffix(word.Text, suffix) })
	require.GreaterOrEqual(t, index, 0, "no word ends in %q: %s", suffix, joinTexts(words))
	return words[index]
}

// buildRegion returns a region with one letter for each of rectangles.
func buildRegion(rectangles ...image.Rectangle) *region {
	built := &region{}
	for _, rectangle := range rectangles {
		built.letters = append(built.letters, raster.Component{Rectangle: rectangle, PeakInk: raster.White})
		built.bounds = built.bounds.Union(rectangle)
	}
	return built
}
