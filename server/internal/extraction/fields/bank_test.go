package fields_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/fields"
)

func TestBankDetailsAreFoundByTheirLabels(t *testing.T) {
	for name, text := range map[string]string{
		"stacked":                          "BSB: 062-184\nAccount number: 0012 3456",
		"account first":                    "Account No   00123456\nBSB          062 184",
		"one line":                         "BSB 062184 A/C 00123456 Ref 55120",
		"one label":                        "BSB/Acc: 062-184 / 00123456",
		"one label and one run":            "BSB & Account No: 062-184 00123456",
		"headings":                         "Bank   BSB       Account    Phone\nCBA    062-184   00123456   0491 570 159",
		"sentence that wraps":              "You can transfer the money to our bank account, BSB 062\n184 and account number 00123456, thanks.",
		"account that wraps":               "You can transfer the money to BSB 062-184 and account 0012\n3456 using the invoice number.",
		"beside BPAY":                      "BPAY                 Bank deposit\nBiller code 280247   BSB 062-184\nRef 32243523         Acct # 00123456",
		"under an account name":            "BSB: 062-184\nAccount name: Route 66 Pty Ltd\nAccount: 00123456",
		"near a customer account":          "Customer account: 7086732\nBSB: 062-184\nAccount: 00123456",
		"label in parentheses":             "BSB (Branch): 062-184\nAccount No. (AUD): 00123456",
		"without spaces":                   "BSB:062184,ACC:00123456",
		"repeated on a slip":               "BSB 062-184 Acc 00123456\n\n\n\n\n\n\nBSB 062184 Acc 0012 3456",
		"bank and BSB":                     "Bank/BSB: CBA 062-184\nAcct: 00123456",
		"account, then BSB in parentheses": "Pay to account 00123456 (BSB 062-184).",
		"hash labels":                      "BSB# 062-184   Acc# 00123456",
		"label with a verb":                "Our BSB is 062-184 and the account number is 00123456.",
		"dotted BSB":                       "B.S.B: 062.184\nA/C No: 0012-3456",
		"account with bank name":           "BSB 062-184\nCBA account no 00123456",
		"your-account heading":             "Your account number   7086732\n\nBSB   062-184\nBank account   00123456",
		"labels without spaces":            "BSB062184 AC00123456",
		"respectively":                     "Our BSB and account number are 062-184 and 00123456 respectively.",
		"labels after the values":          "062 184    bsb\n\n\n00123456   account",
		"list under a heading":             "            Your ref\nReference   204270\nBSB         062184\nAccount     00123456",
		"under a BPAY row":                 "Method          Biller code or BSB   Reference or account\nBPAY            096147               929555143\nDirect credit   062-184              00123456",
		"wrapped after No.":                "Funds may be sent to our general account (BSB 062-184, Account No.\n00123456), quoting your client code.",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text)

			assert.Equal(t, []string{"062184", "00123456"}, []string{actual.BSB.Value, actual.AccountNumber.Value})
			assert.GreaterOrEqual(t, min(actual.BSB.Confidence, actual.AccountNumber.Confidence), reviewThreshold)
		})
	}
}

func TestDoubtfulBankDetailsAreFoundAndFlagged(t *testing.T) {
	for name, text := range map[string]string{
		"no labels":                      "Direct deposit: Westpac 062-184 00123456",
		"no labels or separator":         "EFT to CBA 062184 00123456",
		"beside a trust account":         "Trust account    Office account\nBSB 032-001      BSB 062-184\nAcc 99887766     Acc 00123456",
		"beside a closed account":        "Our old account BSB 032-001 Acc 99887766 is closed.\n\nNew account: BSB 062-184 Acc 00123456",
		"two accounts under one BSB":     "BSB 062-184\nAcc 00123456\n\n\n\n\n\nBSB 062-184\nAcc 99887766",
		"labels after their own value":   "Bank transfer: 062-184 (BSB) 00123456 (account)",
		"after a closed account":         "Our previous account (BSB 032-001, account 99887766) is closed. Please pay to BSB 062-184, account 00123456.",
		"changed from and to":            "Our details have changed from BSB 032-001 Acc 99887766 to BSB 062-184 Acc 00123456.",
		"ahead of a closed account":      "BSB 032-001 Acc 99887766 is now closed.\n\n\n\nBSB 062-184 Acc 00123456",
		"wrapped after a closed account": "Our previous account (BSB 032-001, account 99887766) is closed. Please pay to BSB 062-184, account\n00123456.",
		"direct credit":                  "Direct credit to 062184-00123456",
		"account for US dollars":         "USD payments: BSB 083-004 Account 99887766\n\nAUD payments: BSB 062-184 Account 00123456",
		"bank account and account":       "Account no: 7086732\nBSB: 062-184\nBank account no: 00123456",
		"labels after both values":       "Send to 062-184 / 00123456 (BSB / account)",
		"columns that share labels":      "          Trust account   Office account\nBank      Macquarie       CBA\nBSB       182-222         062-184\nAccount   99887766        00123456",
		"previous and current columns":   "       Previous   Current\nBSB    484 799    062 184\nAcct   99887766   00123456",
		"rows by currency":               "Ccy   Bank   BSB       Account\nUSD   HSBC   342-011   99887766\nAUD   CBA    062-184   00123456",
		"BSB in parentheses":             "Bendigo Bank\nA/c (062-184) 00123456",
		"after the payer's account":      "Our drawing on your nominated account (BSB 032-001, Account 99887766) failed.\n\n\nOur BSB 062-184\nOur Account 00123456",
		"labels in a sentence":           "I bank with CBA: 062 184 is the BSB and 00123456 is the account.",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text)

			assert.Equal(t, []string{"062184", "00123456"}, []string{actual.BSB.Value, actual.AccountNumber.Value})
			assert.Less(t, actual.AccountNumber.Confidence, reviewThreshold)
		})
	}
}

func TestOtherNumbersAreNotBankDetails(t *testing.T) {
	for name, text := range map[string]string{
		"customer account and BPAY":      "Account number: 70867323\n\nBPAY Biller code 704824\nRef 3760736452",
		"phone number":                   "Bank enquiries\nPhone 131 662",
		"the payer's own account":        "$110.00 will be debited from your account BSB 062-184 Acc 00123456 on 4 March.",
		"account in the payer's name":    "Account name   Harbour Lane Cafe\nBSB            062-184\nAccount        00123456",
		"account for rebates":            "Rebates are credited by EFT to your account:\nBSB 062-184   Account 00123456",
		"phone above a customer account": "Faults, 24 hours 131 555\nAccount   4785 3011",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text)

			assert.False(t, actual.BSB.IsFound() || actual.AccountNumber.IsFound())
		})
	}
}

func TestTenDigitAccountIsFlaggedAndNeverShortened(t *testing.T) {
	actual := findInText("BSB 062-184\nAccount 0012345678").AccountNumber

	assert.Equal(t, "0012345678", actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestOCRBankDetailsNeedReadingsThatAgree(t *testing.T) {
	for verification, expectedTrust := range map[document.Verification]bool{document.Disputed: false, document.ReadOnce: false, document.Confirmed: true} {
		actual := findInOCR("BSB 062-184\nAccount 00123456", verification)

		assert.Equal(t, expectedTrust, actual.AccountNumber.Confidence >= reviewThreshold, "verification=%d", verification)
	}
}

func findWithKnownSupplier(text string, verification document.Verification) fields.Invoice {
	supplier := fields.Supplier{Name: "Coolabah Dairy", ABN: "51824753556", BSB: "062184", AccountNumber: "00123456"}
	return fields.Find([]document.Page{buildPage(text, verification)}, fields.Hints{Suppliers: []fields.Supplier{supplier}})
}

func TestEarlierInvoicesConfirmADisputedAccountNumber(t *testing.T) {
	actual := findWithKnownSupplier("ABN 51 824 753 556\nBSB 062-184\nAccount 00123456", document.Disputed).AccountNumber

	assert.GreaterOrEqual(t, actual.Confidence, reviewThreshold)
}

func TestChangedAccountNumberIsFlaggedAndNotCorrected(t *testing.T) {
	actual := findWithKnownSupplier("ABN 51 824 753 556\nBSB 062-184\nAccount 00123458", document.Exact).AccountNumber

	assert.Equal(t, "00123458", actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestEarlierInvoicesNeverSupplyBankDetails(t *testing.T) {
	assert.False(t, findWithKnownSupplier("ABN 51 824 753 556\nTotal $110.00", document.Exact).BSB.IsFound())
}

func TestAccountNumberThatMayHaveLostDigitsIsFlagged(t *testing.T) {
	for _, text := range []string{"BSB 062-184\nAccount 001 234\n567", "BSB 062-184\nAccount 001234  56", "BSB 062-184\nAccount 001234S6"} {
		assert.Less(t, findInText(text).AccountNumber.Confidence, reviewThreshold, text)
	}
}

func TestWrongAccountNumberIsNeverTrusted(t *testing.T) {
	for name, text := range map[string]string{
		"customer account above":       "Account No: 7086732\nBSB: 062-184\nNumber: 00123456",
		"customer account beside":      "BSB: 062-184        Account no: 7086732\nBank acct: 00123456",
		"reference that is an account": "BSB 062-184\nAcc 00123456\nReference: account 7086732",
		"reference after the BSB":      "BSB 062-184\nPlease use account number 7086732 as your reference\nBank a/c 00123456",
		"postcode after the account":   "BSB 062-184\nAcc 00123456 2009",
		"masked account":               "BSB 062-184\nAccount XXX123456",
		"account with a suffix":        "BSB 062-184\nAccount 001234/56",
		"refund account":               "Refunds will be paid to your account BSB 032-001 Acc 99887766",
		"your bank details":            "Your bank details\nBSB 032-001\nAccount 99887766",
		"BPAY column":                  "EFT                BPAY\nBSB 062-184        Account 7086732\nNo. 00123456       Biller code 2802",
		"unknown kind of account":      "BSB 062-184\nRental account 7086732\nPay to 00123456",
		"phone after the BSB":          "BSB 062-184 ph 98765432",
		"reference after and":          "Use BSB 062-184 and 20270042 as the reference",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text).AccountNumber

			assert.True(t, actual.Value == "00123456" || actual.Confidence < reviewThreshold, "digits=%s confidence=%v", actual.Value, actual.Confidence)
		})
	}
}

func TestSixDigitAccountIsNotASecondBSB(t *testing.T) {
	actual := findInText("Our previous account (BSB 032-001, account 99887766) is closed. Please pay to BSB 062-184, account 744973.")

	assert.Equal(t, []string{"062184", "744973"}, []string{actual.BSB.Value, actual.AccountNumber.Value})
}

func TestRoutingCodeIsAFlaggedBSB(t *testing.T) {
	actual := findInText("Routing code: 062184\nAccount: 00123456").BSB

	assert.Equal(t, "062184", actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestAccountBesideAMisprintedBSBIsFlagged(t *testing.T) {
	actual := findInText("BSB 0621 845\nAccount 00123456")

	assert.Equal(t, []string{"", "00123456"}, []string{actual.BSB.Value, actual.AccountNumber.Value})
	assert.Less(t, actual.AccountNumber.Confidence, reviewThreshold)
}
