package abn_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/abn"
)

func TestIsValidAcceptsTheTaxOfficeExample(t *testing.T) {
	assert.True(t, abn.IsValid("51824753556"))
}

func TestIsValidRejectsMalformedNumbers(t *testing.T) {
	for name, digits := range map[string]string{
		"empty":             "",
		"wrong digit":       "51824753557",
		"transposed digits": "51824753565",
		"10 digits":         "5182475355",
		"12 digits":         "518247535560",
		"letter":            "5l824753556",
		"not normalised":    "51 824 753 556",
	} {
		t.Run(name, func(t *testing.T) {
			assert.False(t, abn.IsValid(digits))
		})
	}
}
