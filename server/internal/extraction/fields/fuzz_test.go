package fields_test

import (
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
)

var (
	bsbFormat     = regexp.MustCompile(`^(\d{6})?$`)
	abnFormat     = regexp.MustCompile(`^(\d{11})?$`)
	accountFormat = regexp.MustCompile(`^\d*$`)
)

func FuzzFind(f *testing.F) {
	f.Add("Coolabah Dairy Pty Ltd T/A Milk Co\nABN 51 824 753 556\nInvoice # INV-42   Date 18/02/27\nTerms Net 14", true)
	f.Add("Item    Net      GST     Gross\nTotal   100.00   10.00   110.00\nLess paid  (10.00)\nBalance due....$100.00 CR", false)
	f.Add("Please transfer the money by 4th March to BSB 062\n184 and account 0012 3456, payable to O'Brien & Co", true)
	f.Fuzz(func(t *testing.T, text string, isExact bool) {
		verification := document.Confirmed
		if isExact {
			verification = document.Exact
		}

		actual := findInOCR(text, verification)

		assert.Regexp(t, bsbFormat, actual.BSB.Value)
		assert.Regexp(t, abnFormat, actual.SupplierABN.Value)
		assert.Regexp(t, accountFormat, actual.AccountNumber.Value)
		assert.GreaterOrEqual(t, min(actual.Amount.Value, actual.GST.Value), int64(0))
		if actual.DueDate.IsFound() {
			_, err := time.Parse(time.DateOnly, actual.DueDate.Value)
			assert.NoError(t, err)
		}
	})
}
