package extraction_test

import (
	"context"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"image/color"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/extraction"
)

// buildPNGHeader returns a PNG that declares its size and has no pixels, so decoding it would fail.
func buildPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32([]byte("IHDR"), width), height)
	chunk = append(chunk, 8, 0, 0, 0, 0)
	return binary.BigEndian.AppendUint32(append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...), crc32.ChecksumIEEE(chunk))
}

func TestUnreadableFileFailsWithItsReason(t *testing.T) {
	textPDF, photo := readFixture(t, "text-invoice.pdf"), readFixture(t, "photo-invoice.jpg")
	passwordHash := strings.Repeat("5a", 32)
	encryption := "/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <" + passwordHash + "> /U <" + passwordHash + "> >>"
	hugeImage := "BI /W 20000 /H 20000 /BPC 1 /CS /G ID 0 EI"
	for name, testCase := range map[string]struct {
		file     []byte
		expected extraction.FailureReason
	}{
		"password":          {testPDF{contentStreams: []string{invoiceContent}, trailerEntries: encryption}.encodeFile(t), extraction.ReasonPasswordProtected},
		"truncated PDF":     {textPDF[:len(textPDF)/2], extraction.ReasonDamaged},
		"truncated JPEG":    {photo[:len(photo)/2], extraction.ReasonDamaged},
		"blank PDF":         {testPDF{contentStreams: []string{""}}.encodeFile(t), extraction.ReasonBlank},
		"blank image":       {encodeImage(t, imaging.New(900, 1200, color.White), imaging.PNG), extraction.ReasonBlank},
		"empty file":        {nil, extraction.ReasonBlank},
		"too many pages":    {testPDF{contentStreams: slices.Repeat([]string{invoiceContent}, extraction.MaxPageCount+1)}.encodeFile(t), extraction.ReasonTooManyPages},
		"huge PNG":          {buildPNGHeader(30000, 30000), extraction.ReasonTooManyPixels},
		"huge image in PDF": {testPDF{contentStreams: []string{hugeImage}}.encodeFile(t), extraction.ReasonTooManyPixels},
		"signature logo":    {buildPNGHeader(240, 60), extraction.ReasonTooFewPixels},
		"other type":        {[]byte("Invoice,Total\n42,110.00\n"), extraction.ReasonUnsupportedType},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := extraction.Extract(t.Context(), testCase.file, payerHints)

			var failure *extraction.Failure
			require.ErrorAs(t, err, &failure)
			assert.Equal(t, testCase.expected, failure.Reason)
			assert.NotEmpty(t, failure.Message())
		})
	}
}

func TestPDFAtThePageLimitIsRead(t *testing.T) {
	file := testPDF{contentStreams: slices.Repeat([]string{invoiceContent}, extraction.MaxPageCount)}.encodeFile(t)

	assert.Equal(t, extraction.MaxPageCount, extractFile(t, file).PageCount)
}

func TestExpiredDeadlineIsATimeoutFailure(t *testing.T) {
	ctx, cancel := context.WithDeadline(t.Context(), time.Unix(0, 0))
	defer cancel()

	_, err := extraction.Extract(ctx, readFixture(t, "text-invoice.pdf"), payerHints)

	var failure *extraction.Failure
	require.ErrorAs(t, err, &failure)
	assert.Equal(t, extraction.ReasonTimeout, failure.Reason)
}

func TestMissingProgramIsNotAFailureOfTheFile(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := extraction.Extract(t.Context(), readFixture(t, "text-invoice.pdf"), payerHints)

	require.Error(t, err)
	assert.False(t, errors.As(err, new(*extraction.Failure)))
}

func TestCheckProgramsNamesMissingLanguageData(t *testing.T) {
	t.Setenv("TESSDATA_PREFIX", t.TempDir())

	assert.ErrorContains(t, extraction.CheckPrograms(), "TESSDATA_PREFIX")
}
