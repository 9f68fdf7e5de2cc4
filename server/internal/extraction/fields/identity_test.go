package fields_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/fields"
)

func TestSupplierNameIsFound(t *testing.T) {
	for name, text := range map[string]string{
		"letterhead":                  "Coolabah Dairy Co\nABN 51 824 753 556\n\nHarbour Lane Cafe Pty Ltd",
		"after the payer":             "Bill to              From\nHarbour Lane Cafe    Coolabah Dairy Co\n14 Harbour Lane      2 King St",
		"only as the payee":           "TAX INVOICE\n\nPlease make cheques payable to Coolabah Dairy Co",
		"trading name":                "The Trustee for Brandt Family Trust T/A Coolabah Dairy Co\nABN 51 824 753 556",
		"footer":                      "TAX INVOICE\n\nCoolabah Dairy Co | ABN 51 824 753 556 | 2 King St",
		"account name":                "Tax Invoice\n\nAccount name   Coolabah Dairy Co\nBank           Bendigo Bank",
		"payee in sentence":           "Invoice\n\nPlease make all payments payable to Coolabah Dairy Co within 7 days.",
		"after the title":             "Tax Invoice - Coolabah Dairy Co\nABN 51 824 753 556",
		"from in the title":           "Invoice from Coolabah Dairy Co\nDate 04/03/2027",
		"before an address":           "Coolabah Dairy Co, 2 King St, Milton QLD 4064\nABN 51 824 753 556",
		"after its ABN":               "Invoice\n\nABN 51 824 753 556 Coolabah Dairy Co",
		"in a row of labels":          "Supplier:   Coolabah Dairy Co\nCustomer:   Someone Else Pty Ltd",
		"label without a colon":       "Tax invoice\n\nSold by Coolabah Dairy Co",
		"division":                    "Coolabah Dairy Co\nA division of Brandt Group\nABN 51 824 753 556",
		"issued by":                   "Tax invoice\n\nThis invoice is issued by Coolabah Dairy Co, ABN 51 824 753 556.",
		"remit to":                    "Tax invoice\n\nRemit to:\nCoolabah Dairy Co\nPO Box 4",
		"before an alias":             "From:\nCoolabah Dairy Co (The Corner Milk Bar)\nABN 51 824 753 556",
		"above a suburb":              "Coolabah Dairy Co\n2 King St\nMid Valley City\n59 Depot Road",
		"above a distant ABN":         "        Sheet1\nCoolabah Dairy Co\nABN                     51 824 753 556",
		"before a licence":            "TAX INVOICE\n\nBrandt Holdings t/a Coolabah Dairy Co. Contractor licence 523490C",
		"beside a department":         "Coolabah Dairy Co\nABN 51 824 753 556\n\nFrom: Accounts Receivable",
		"trading name that wraps":     "T/A Coolabah Dairy\nCo\nABN 51 824 753 556\n\n\n\n\n\n\n\n\n\n\nAccount name: Coolabah Dairy Co",
		"before qualifications":       "From: Coolabah Dairy Co CPA",
		"sender of an app's invoice":  "Coolabah Dairy Co sent you an invoice\n\nDue Sat, Nov 14, 2026",
		"under a signature":           "Tax invoice\n\n\nfor and on behalf of Coolabah Dairy Co (ABN 51 824 753 556)",
		"working for a strata scheme": "Supplier: Coolabah Dairy Co, for the Owners Corporation SP 1234",
		"sender of a printed email":   "From   Coolabah Dairy Co <milk@mail.example>\nSent   Sat 13 Mar 2027",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Coolabah Dairy Co", findInText(text).SupplierName.Value)
		})
	}
}

func TestSupplierNameThatWrapsIsJoined(t *testing.T) {
	actual := findInText("Coolabah Hospitality\nSupplies Pty Ltd\n2 King St").SupplierName

	assert.Equal(t, "Coolabah Hospitality Supplies Pty Ltd", actual.Value)
}

func TestPayerIsNeverTheSupplier(t *testing.T) {
	actual := findInText("Harbour Lane Cafe Pty Ltd\nABN 25 640 218 375\n\nTotal $110.00")

	assert.False(t, actual.SupplierName.IsFound() || actual.SupplierABN.IsFound())
}

func TestCustomerBlockIsSkippedWithoutHints(t *testing.T) {
	page := buildPage("Bill to:\nHarbour Lane Cafe Pty Ltd\nABN 25 640 218 375\n\n\nCoolabah Dairy Pty Ltd\nABN 51 824 753 556", document.Exact)

	actual := fields.Find([]document.Page{page}, fields.Hints{})

	assert.Equal(t, []string{"Coolabah Dairy Pty Ltd", "51824753556"}, []string{actual.SupplierName.Value, actual.SupplierABN.Value})
}

func TestKnownABNGivesTheConfirmedName(t *testing.T) {
	actual := findWithKnownSupplier("C00labah Dalry\nABN 51 824 753 556", document.ReadOnce).SupplierName

	assert.Equal(t, "Coolabah Dairy", actual.Value)
}

func TestABNThatFailsTheChecksumIsShownAndFlagged(t *testing.T) {
	actual := findInText("ABN 51 824 753 557").SupplierABN

	assert.Equal(t, "51824753557", actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestInvoiceNumberIsFound(t *testing.T) {
	for name, text := range map[string]string{
		"beside its label":                "Order no     88120\nInvoice no   A-0042",
		"under its heading":               "PO number   Invoice number   Date\n88120       A-0042           04/03/2027",
		"in the title":                    "TAX INVOICE A-0042",
		"after a hash":                    "Invoice#A-0042",
		"under the title":                 "TAX INVOICE\nNo. A-0042",
		"under a bare title":              "TAX INVOICE\nA-0042",
		"in a sentence":                   "Please find invoice A-0042 for the work on 4 March.",
		"as a reference":                  "Tax Invoice\n\nAccount: 70867323\nOur ref: A-0042",
		"beside an old one":               "Replaces invoice A-0017\n\nInvoice No.: A-0042",
		"with a date label":               "Invoice No / Date   A-0042 / 04.03.2027",
		"abbreviated":                     "Inv.No.A-0042",
		"deposit invoice":                 "Deposit Invoice A-0042",
		"beside a double title":           "TAX INVOICE / STATEMENT        A-0042",
		"fee note":                        "Fee Note   A-0042\n\nTax Agent No. 67361099",
		"docket":                          "Dkt A-0042\nAcct 31801593",
		"number and date under the title": "Tax Invoice\nNumber/Date\nA-0042 / 21.01.2027",
		"before a note":                   "Invoice . . . .   A-0042 (copy)",
		"beside an external document":     "Tax Invoice\nA-0042\n\n\n\n\nExternal Document No.   57370",
		"label for two values":            "Folio / Invoice   5993 / A-0042",
		"numbered":                        "This is our tax invoice, numbered A-0042, for the lease.",
		"beside a credit note":            "Our invoice\nA-0042\n\n\nCredit note CN7965 used",
		"before another label":            "Invoice No: A-0042 PO",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "A-0042", findInText(text).InvoiceNumber.Value)
		})
	}
}

func TestStreetNumberUnderTheTitleIsNotAnInvoiceNumber(t *testing.T) {
	assert.False(t, findInText("Tax invoice\n204 Depot Close").InvoiceNumber.IsFound())
}

func TestMisreadLettersInAnInvoiceNumberAreRepaired(t *testing.T) {
	assert.Equal(t, "INV-0042", findInOCR("Invoice no 1NV-OO42", document.ReadOnce).InvoiceNumber.Value)
}

func TestInvoiceNumberMisreadAsAnAmountIsRepaired(t *testing.T) {
	assert.Equal(t, "S21215", findInOCR("Invoice no   $21215", document.ReadOnce).InvoiceNumber.Value)
}

func TestMisreadLegalSuffixIsRepaired(t *testing.T) {
	assert.Equal(t, "COOLABAH DAIRY Pty Ltd", findInOCR("COOLABAH DAIRY PIL\nABN 51 824 753 556", document.ReadOnce).SupplierName.Value)
}

func TestLabelledNumberIsNotASupplierName(t *testing.T) {
	assert.False(t, findInText("Business Number 51 824 753 556").SupplierName.IsFound())
}

func TestInvoiceNumberIsFoundUnderUncommonLabels(t *testing.T) {
	for _, text := range []string{"Invoice Nº 48213", "Invoice n°: 48213", "Billing document   48213", "Invoice 48213 for Harbour Lane Cafe"} {
		assert.Equal(t, "48213", findInText(text).InvoiceNumber.Value, text)
	}
}

func TestABNIsFoundUnderUncommonLabels(t *testing.T) {
	for _, text := range []string{"GST Registration: 51824753556", "VAT No: AU51824753556", "Business Registration No. 51824753556"} {
		assert.Equal(t, "51824753556", findInText(text).SupplierABN.Value, text)
	}
}

func TestUnlabelledNumberThatPassesTheABNChecksumIsFlagged(t *testing.T) {
	actual := findInText("Company ID   51824753556").SupplierABN

	assert.Equal(t, "51824753556", actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestSupplierNameIsFoundUnderUncommonLabels(t *testing.T) {
	for _, label := range []string{"Creditor", "Merchant", "Service provider"} {
		assert.Equal(t, "Kestrel Plumbing", findInText("TAX INVOICE\n"+label+": Kestrel Plumbing").SupplierName.Value, label)
	}
}

func TestOwnersCorporationKeepsItsPlanNumber(t *testing.T) {
	actual := findInText("The Owners - Strata Plan 85259\nABN 51 824 753 556").SupplierName

	assert.Equal(t, "The Owners - Strata Plan 85259", actual.Value)
}

func TestDisputedLogoTakesTheSpellingOfTheText(t *testing.T) {
	actual := findInOCR("Kcstrcl\nABN 51 824 753 556\n\nEmail kestrel@mail.test\nAsk for kestrel at the gate", document.Disputed).SupplierName

	assert.Equal(t, "kestrel", actual.Value)
}

func TestBPAYReferenceIsNotAnInvoiceNumber(t *testing.T) {
	assert.False(t, findInText("Rates notice\n\nBiller code: 16631\nRef: 4192928203").InvoiceNumber.IsFound())
}

func TestRepeatedInvoiceNumberStaysFlaggedWhenItsReadingsDiffer(t *testing.T) {
	actual := findInOCR("Invoice no A-0042\n\n\nInvoice no A-0042", document.Disputed).InvoiceNumber

	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestFinancierIsNotTheSupplier(t *testing.T) {
	actual := findInText("This debt has been assigned to Meridian Finance Pty Ltd (ABN 78 177 871 634).\n\n\nCoolabah Dairy Pty Ltd | ABN 51 824 753 556")

	assert.Equal(t, []string{"Coolabah Dairy Pty Ltd", "51824753556"}, []string{actual.SupplierName.Value, actual.SupplierABN.Value})
}

func TestAccountNumberIsNotAnInvoiceNumber(t *testing.T) {
	assert.False(t, findInText("BSB: 062 184\nNumber: 00123456").InvoiceNumber.IsFound())
}
