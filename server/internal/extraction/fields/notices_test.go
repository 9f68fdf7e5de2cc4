package fields_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/fields"
)

func TestNoticesAreFound(t *testing.T) {
	for text, expected := range map[string]fields.Notices{
		"Total due  $64.20 CR":                                             {IsCredit: true},
		"Credit Note\n\nTotal  $64.20":                                     {IsCredit: true},
		"Total due  USD 110.00":                                            {IsForeignCurrency: true},
		"Total  $110.00\n\nAll amounts are in NZD":                         {IsForeignCurrency: true},
		"Total  $110.00\n\nPAID IN FULL":                                   {IsPaid: true},
		"Total        $110.00\nPaid         $110.00\nBalance due    $0.00": {IsPaid: true},
		"Total  $110.00\n\nThis amount will be direct debited":             {IsDirectDebit: true},
		"Total  $110.00\n\nBPAY Biller code 704824":                        {IsBPAYOnly: true},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, findInText(text).Notices)
		})
	}
}

func TestOrdinaryWordingRaisesNoNotice(t *testing.T) {
	for name, text := range map[string]string{
		"row of payments":        "Total         $330.00\nPaid          $220.00\nBalance due   $110.00",
		"offer of direct debit":  "Total  $110.00\n\nIf you set up direct debit, bills will be debited on the due date.",
		"BPAY and a bank":        "Total  $110.00\n\nBPAY 704824\nBSB 062-184 Acc 00123456",
		"goods valued in USD":    "Goods value USD 8,410.00\n\nTotal AUD   110.00",
		"retention of title":     "Total  $110.00\n\nGoods remain ours until this invoice is paid in full.",
		"credit note as an item": "Goods               $150.00\nCredit note CN-12   -$40.00\nTotal due           $110.00",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Zero(t, findInText(text).Notices)
		})
	}
}

func TestCreditLeavesNothingToPay(t *testing.T) {
	actual := findInText("Total due  $64.20 CR").Amount

	assert.Zero(t, actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestShortInvoiceLooksLikeAnInvoice(t *testing.T) {
	assert.True(t, findInText("Invoice 12\n\nTotal $110").IsInvoice)
}

func TestTermsAndConditionsDoNotLookLikeAnInvoice(t *testing.T) {
	actual := findInText(`Coolabah Dairy Pty Ltd ABN 51 824 753 556
		Terms of Trade

		1. Each invoice is payable within 14 days.
		2. Overdue accounts incur a fee of $25.00 plus GST.
		3. Our total liability is limited to $100.00.
		4. Pay into BSB 062-184 account 00123456.`)

	assert.False(t, actual.IsInvoice)
}

func TestCreditNoteIsRecognisedByAnyFormOfItsTitle(t *testing.T) {
	for _, title := range []string{"CREDIT NOTE - COPY", "Credit Note No: CN 1042", "Credit Note CN-1042 for invoice INV-42", "ADJUSTMENT NOTE - TAX INVOICE"} {
		assert.True(t, findInText(title+"\n\nTotal   $110.00").Notices.IsCredit, title)
	}
}
