package invoice

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormaliseInvoiceNumber(t *testing.T) {
	testCases := []struct {
		first, second string
		expectedMatch bool
	}{
		{"INV-0042", "inv 42", true},
		{"#0042", "42", true},
		{"INV-2027-001", "INV2027001", true},
		{"INV-2027-001", "inv 2027/1", true},
		{"000", "0", true},
		{"INV-100", "INV-10", false},
		{"INV-101", "INV-11", false},
		{"INV-42", "CN-42", false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.first+" and "+testCase.second, func(t *testing.T) {
			firstCompact, firstSegmented := normaliseInvoiceNumber(testCase.first)
			secondCompact, secondSegmented := normaliseInvoiceNumber(testCase.second)

			assert.Equal(t, testCase.expectedMatch, firstCompact == secondCompact || firstSegmented == secondSegmented)
		})
	}
}

func TestNormaliseSupplierName(t *testing.T) {
	testCases := []struct {
		first, second string
		expectedMatch bool
	}{
		{"Wattle Dairy Pty. Ltd.", "WATTLE  DAIRY", true},
		{"Wattle Dairy P/L", "The Wattle Dairy Proprietary Limited", true},
		{"O'Brien & Sons", "O’Brien and Sons", true},
		{"Café Noir", "Cafe Noir", true},
		{"Wattle Dairy", "W\u0430ttle D\u0430iry", true},
		{"Wattle Dairy", "Wattle Bakery", false},
		{"The Company", "Limited", false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.first+" and "+testCase.second, func(t *testing.T) {
			assert.Equal(t, testCase.expectedMatch, normaliseSupplierName(testCase.first) == normaliseSupplierName(testCase.second))
		})
	}
}
