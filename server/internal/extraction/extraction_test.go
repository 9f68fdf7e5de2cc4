package extraction_test

import (
	"image"
	"image/color"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/extraction"
)

const drawFullPagePicture = "q 595 0 0 842 0 0 cm /Picture Do Q\n"

var (
	letterheadLines = []string{"Coolabah Dairy Pty Ltd", "ABN 51 824 753 556", "BSB 062-184 Account 00123456"}
	bodyLines       = []string{"Tax invoice INV-0042", "Due date 04/03/2027", "Subtotal $100.00", "GST $10.00", "Total due $110.00"}
	invoiceContent  = drawLines(780, letterheadLines...) + drawLines(600, bodyLines...)
	invoiceValues   = []any{"Coolabah Dairy Pty Ltd", "51824753556", "062184", "00123456", "INV-0042", new(int64(11000)), new(int64(1000)), "2027-03-04"}
)

func listValues(result *extraction.Result) []any {
	return []any{result.SupplierName, result.SupplierABN, result.BSB, result.AccountNumber, result.InvoiceNumber, result.AmountCents, result.GSTCents, result.DueDate}
}

func renderContent(t *testing.T, content string) image.Image {
	t.Helper()
	return renderFirstPage(t, testPDF{contentStreams: []string{content}}.encodeFile(t), nil)
}

func TestTextPDFIsRead(t *testing.T) {
	expected := []any{"Yarrowin Hospitality Supplies Pty Ltd", "12590990940", "032256", "71357802", "INV-55015", new(int64(80101)), new(int64(11191)), "2026-12-11"}

	assert.Equal(t, expected, listValues(extractFile(t, readFixture(t, "text-invoice.pdf"))))
}

func TestClearTextPDFNeedsNoReview(t *testing.T) {
	actual := extractFile(t, readFixture(t, "text-invoice.pdf")).FieldConfidence

	require.Len(t, actual, 8)
	for field, confidence := range actual {
		assert.GreaterOrEqual(t, confidence, extraction.ReviewThreshold, field)
	}
}

func TestPhotoIsRead(t *testing.T) {
	expected := []any{"Bluegum Flat Hospitality Supplies Pty Ltd", "69984853156", "082264", "030708727", "INV-0729", new(int64(85072)), new(int64(12552)), "2026-09-06"}

	assert.Equal(t, expected, listValues(extractFile(t, readFixture(t, "photo-invoice.jpg"))))
}

func TestImageIsReadAtAnyRotation(t *testing.T) {
	upright := renderContent(t, invoiceContent)
	for _, anticlockwiseDegrees := range []int{90, 180, 270} {
		rotated := imaging.Rotate(upright, float64(anticlockwiseDegrees)+7, color.Gray{Y: 90})

		actual := extractFile(t, encodeImage(t, rotated, imaging.JPEG))

		assert.Equal(t, invoiceValues, listValues(actual))
		assert.Equal(t, []int{anticlockwiseDegrees}, actual.PageRotations)
	}
}

func TestDarkModeScreenshotIsRead(t *testing.T) {
	screenshot := encodeImage(t, imaging.Invert(renderContent(t, invoiceContent)), imaging.PNG)

	assert.Equal(t, invoiceValues, listValues(extractFile(t, screenshot)))
}

func TestFieldOnALaterPageKeepsItsPageNumber(t *testing.T) {
	file := testPDF{contentStreams: []string{drawLines(780, bodyLines...), drawLines(780, letterheadLines...)}}.encodeFile(t)

	actual := extractFile(t, file)

	assert.Equal(t, []int{2, 2}, []int{actual.PageCount, actual.FieldLocations[extraction.FieldBSB].Page})
}

func TestUntrustworthyTextLayerIsReplacedByOCR(t *testing.T) {
	scan := renderContent(t, invoiceContent)
	const invisibleText = "3 Tr\n"
	for name, pdf := range map[string]testPDF{
		"scan with no text":         {picture: scan, contentStreams: []string{drawFullPagePicture}},
		"scan with a wrong OCR":     {picture: scan, contentStreams: []string{drawFullPagePicture + invisibleText + drawLines(744, "BSB 062-784 Account 00123458", "Total due $770.00")}},
		"text on a rotated page":    {pageEntries: "/Rotate 90", contentStreams: []string{invoiceContent}},
		"text that is upside down":  {pageEntries: "/Rotate 180", contentStreams: []string{invoiceContent}},
		"letterhead that is a scan": {picture: imaging.Crop(scan, image.Rect(0, 0, 1414, 300)), contentStreams: []string{"q 595 0 0 126 0 716 cm /Picture Do Q\n" + drawLines(600, bodyLines...)}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, invoiceValues, listValues(extractFile(t, pdf.encodeFile(t))))
		})
	}
}

func TestTermsAndConditionsAreNotAnInvoice(t *testing.T) {
	content := drawLines(780, "Terms and Conditions", "Each invoice is payable within 14 days.", "Overdue accounts incur a fee of $25.00.")

	assert.False(t, extractFile(t, testPDF{contentStreams: []string{content}}.encodeFile(t)).IsInvoice)
}

// insertEXIFOrientation returns jpegFile with a big-endian EXIF segment that holds only the orientation.
func insertEXIFOrientation(jpegFile []byte, orientation byte) []byte {
	segment := append([]byte("\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"), orientation, 0, 0, 0, 0, 0, 0)
	return slices.Concat(jpegFile[:2], segment, jpegFile[2:])
}

func TestLocationFramesTheValueOnTheRenderedPage(t *testing.T) {
	upright := renderContent(t, invoiceContent)
	skewed := imaging.Rotate(upright, 4, color.White)
	for name, file := range map[string][]byte{
		"text PDF":            testPDF{contentStreams: []string{invoiceContent}}.encodeFile(t),
		"sideways PDF":        testPDF{contentStreams: []string{invoiceContent}, pageEntries: "/Rotate 270"}.encodeFile(t),
		"upside-down photo":   encodeImage(t, imaging.Rotate180(skewed), imaging.JPEG),
		"EXIF rotation":       insertEXIFOrientation(encodeImage(t, imaging.Rotate90(skewed), imaging.JPEG), 6),
		"EXIF mirror":         insertEXIFOrientation(encodeImage(t, imaging.Transpose(skewed), imaging.JPEG), 5),
		"wrong EXIF rotation": insertEXIFOrientation(encodeImage(t, skewed, imaging.JPEG), 8),
	} {
		t.Run(name, func(t *testing.T) {
			result := extractFile(t, file)
			page := renderFirstPage(t, file, result.PageRotations)
			location, width, height := result.FieldLocations[extraction.FieldAccountNumber], float64(page.Bounds().Dx()), float64(page.Bounds().Dy())
			area := image.Rect(int(location.X*width), int(location.Y*height), int((location.X+location.Width)*width), int((location.Y+location.Height)*height))

			assert.Equal(t, "00123456", recogniseLine(t, imaging.Crop(page, area.Inset(-3))))
		})
	}
}

func TestBankDetailsOfALowResolutionScanInAPDFAreFlagged(t *testing.T) {
	const widthAt56DPI = 463
	scan := imaging.Resize(renderContent(t, invoiceContent), widthAt56DPI, 0, imaging.Lanczos)

	actual := extractFile(t, testPDF{picture: scan, contentStreams: []string{drawFullPagePicture}}.encodeFile(t))

	assert.Equal(t, "00123456", actual.AccountNumber)
	assert.Less(t, actual.FieldConfidence[extraction.FieldAccountNumber], extraction.ReviewThreshold)
}

func TestAccountNumberCutOffByTheEdgeOfAnImageIsFlagged(t *testing.T) {
	const widthThroughAccountNumber = 550
	page := renderContent(t, invoiceContent)
	cropped := imaging.Crop(page, image.Rect(0, 0, widthThroughAccountNumber, page.Bounds().Dy()))

	actual := extractFile(t, encodeImage(t, cropped, imaging.PNG))

	assert.Contains(t, []string{"001234", "0012345"}, actual.AccountNumber)
	assert.Less(t, actual.FieldConfidence[extraction.FieldAccountNumber], extraction.ReviewThreshold)
}
