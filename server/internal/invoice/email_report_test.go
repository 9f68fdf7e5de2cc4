package invoice

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDescribeFiles(t *testing.T) {
	fileNamesByExpected := map[string][]string{
		"“a.pdf”":                     {"a.pdf"},
		"“a.pdf” and an unnamed file": {"a.pdf", ""},
		"“a”, “b” and “c”":            {"a", "b", "c"},
		"“a”, “b”, “c” and 2 more":    {"a", "b", "c", "d", "e"},
	}
	for expected, fileNames := range fileNamesByExpected {
		var attachments []inboundAttachment
		for _, fileName := range fileNames {
			attachments = append(attachments, inboundAttachment{FileName: fileName})
		}

		assert.Equal(t, expected, describeFiles(attachments))
	}
}
