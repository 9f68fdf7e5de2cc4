package extraction_test

import (
	"bytes"
	"fmt"
	"image"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"billwren/internal/extraction"
	"billwren/internal/extraction/subprocess"
)

var payerHints = extraction.Hints{PayerName: "Harbour Lane Cafe Pty Ltd", PayerABN: "25640218375"}

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	file, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return file
}

func extractFile(t testing.TB, file []byte) *extraction.Result {
	t.Helper()
	result, err := extraction.Extract(t.Context(), file, payerHints)
	require.NoError(t, err)
	return result
}

func renderFirstPage(t testing.TB, file []byte, pageRotations []int) image.Image {
	t.Helper()
	pageImages, err := extraction.RenderPages(t.Context(), file, pageRotations)
	require.NoError(t, err)
	return decodeImage(t, pageImages[0].JPEG)
}

func decodeImage(t testing.TB, file []byte) image.Image {
	t.Helper()
	decoded, err := imaging.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return decoded
}

func encodeImage(t testing.TB, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

// testPDF describes an A4 PDF that has Helvetica as /Text and an optional JPEG image as /Picture.
type testPDF struct {
	contentStreams []string
	picture        image.Image
	// pageEntries and trailerEntries are added to those dictionaries.
	pageEntries, trailerEntries string
}

// drawLines returns the PDF operators that print lines of text downwards from the height top.
func drawLines(top int, lines ...string) string {
	return fmt.Sprintf("BT /Text 12 Tf 18 TL 60 %d Td (%s) Tj ET\n", top, strings.Join(lines, ") Tj T* ("))
}

func (p testPDF) encodeFile(t testing.TB) []byte {
	t.Helper()
	formatStream := func(entries, content string) string {
		return fmt.Sprintf("<< %s /Length %d >>\nstream\n%s\nendstream", entries, len(content), content)
	}
	objects := []string{"<< /Type /Catalog /Pages 2 0 R >>", "", "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>", "null"}
	if p.picture != nil {
		size := p.picture.Bounds().Size()
		entries := fmt.Sprintf("/Subtype /Image /Width %d /Height %d /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode", size.X, size.Y)
		objects[3] = formatStream(entries, string(encodeImage(t, p.picture, imaging.JPEG)))
	}
	var pageReferences []string
	for _, content := range p.contentStreams {
		objects = append(objects, formatStream("", content), fmt.Sprintf(
			"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents %d 0 R %s "+
				"/Resources << /Font << /Text 3 0 R >> /XObject << /Picture 4 0 R >> >> >>", len(objects)+1, p.pageEntries))
		pageReferences = append(pageReferences, fmt.Sprintf("%d 0 R", len(objects)))
	}
	objects[1] = fmt.Sprintf("<< /Type /Pages /Count %d /Kids [%s] >>", len(pageReferences), strings.Join(pageReferences, " "))

	file := []byte("%PDF-1.4\n")
	crossReferences := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		crossReferences += fmt.Sprintf("%010d 00000 n \n", len(file))
		file = fmt.Appendf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(file, "%strailer\n<< /Size %d /Root 1 0 R %s >>\nstartxref\n%d\n%%%%EOF\n",
		crossReferences, len(objects)+1, p.trailerEntries, len(file))
}

// recogniseLine returns what plain Tesseract reads in an image of one line.
func recogniseLine(t testing.TB, line image.Image) string {
	t.Helper()
	output, err := subprocess.Run(t.Context(), encodeImage(t, line, imaging.PNG), "tesseract", "stdin", "stdout", "--psm", "7")
	require.NoError(t, err)
	return strings.TrimSpace(string(output))
}
