package plaintext

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormaliseLine(t *testing.T) {
	testCases := map[string]struct{ text, expected string }{
		"collapses white space":         {"  Harbour\u00a0 Lane\r\nCafe\t", "Harbour Lane Cafe"},
		"replaces a NUL":                {"Harbour\x00Lane", "Harbour Lane"},
		"removes invisible formatting":  {"\ufeffHar\u200bbour\u202e", "Harbour"},
		"composes accents":              {"Cafe\u0301", "Café"},
		"keeps punctuation and scripts": {`O'Brien & Sons <東京> 100%`, `O'Brien & Sons <東京> 100%`},
		"replaces invalid UTF-8":        {"Caf\xe9", "Caf\ufffd"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, NormaliseLine(testCase.text))
		})
	}
}

func TestRemoveSeparatorsKeepsLeadingZerosAndLetters(t *testing.T) {
	assert.Equal(t, "062184x", RemoveSeparators(" 062\u2013184 - x\n"))
}
