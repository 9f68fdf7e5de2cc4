package statement

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeFormula(t *testing.T) {
	expectedByText := map[string]string{
		"=1+1":         "'=1+1",
		"+61 Plumbing": "'+61 Plumbing",
		"-2+3":         "'-2+3",
		"@SUM(A1)":     "'@SUM(A1)",
		"\t\r =1+1":    "'=1+1",
		"＝1+1":         "'＝1+1",
		"A+ Plumbing":  "A+ Plumbing",
		"":             "",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, escapeFormula(text))
	}
}
