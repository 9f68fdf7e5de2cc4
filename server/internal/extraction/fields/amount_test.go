package fields_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction/document"
	"billwren/internal/extraction/fields"
)

func TestAmountIsWhatIsStillDue(t *testing.T) {
	for name, text := range map[string]string{
		"total":                         "Subtotal  100.00\nGST        10.00\nTotal     110.00",
		"total without cents":           "Total: $110",
		"after a deposit":               "Total         330.00\nLess deposit  220.00\nBalance due   110.00",
		"after a negative payment":      "Total payable  $330.00\nPayment       -$220.00\nBalance        $110.00",
		"with an earlier balance":       "Total             60.00\nPrevious balance  50.00\nTotal due        110.00",
		"under GST payable":             "Total GST payable   $10.00\nTotal payable      $110.00",
		"under its heading":             "Invoice total   Paid      Amount due\n$330.00         $220.00   $110.00",
		"in a row of totals":            "Item    Net      GST     Gross\nCups    100.00   10.00   110.00\nTotal   100.00   10.00   110.00",
		"in a sentence":                 "Please pay $110.00 by 4 March 2027.",
		"after a date":                  "Amount due by 04/03/2027   $110.00",
		"before the word due":           "$110.00 due 4 March 2027",
		"apart from its symbol":         "Total due   $     110.00",
		"after dot leaders":             "Total due.............$110.00",
		"beside a late price":           "Amount due  $110.00\nAmount due if paid after 4 March  $125.00",
		"beside a card price":           "Total due                  $110.00\nCard surcharge               $1.65\nTotal if paying by card    $111.65",
		"after a credit":                "Total inc GST      $150.00\nCredit applied      $40.00 CR\nTotal outstanding  $110.00",
		"net of a deposit":              "Total                      $330.00\nDeposit received           $220.00\nBalance due after deposit  $110.00",
		"including a late fee":          "Total                            $100.00\nLate fee                          $10.00\nTotal due including late fee     $110.00",
		"this invoice":                  "Contract value   $9,000.00\nThis invoice (inc GST)   $110.00",
		"with GST in its label":         "Total (includes $10.00 GST)   $110.00",
		"with GST after it":             "Total $110.00 (inc. GST $10.00)",
		"beside an overdue heading":     "Overdue amount   $0.00\n\nTotal amount due   $110.00",
		"including overdue":             "Total due (including overdue amounts)   $110.00",
		"total including tax":           "Total excluding tax   $100.00\nTax                    $10.00\nTotal including tax   $110.00",
		"total and GST":                 "Total        $100.00\nGST           $10.00\nTotal + GST  $110.00",
		"remaining to pay":              "Total charges   $330.00\nAlready paid    $220.00\nStill to pay    $110.00",
		"currency in its label":         "TOTAL DUE (AUD)   110.00",
		"final amount":                  "Net   100.00\nGST    10.00\nFinal amount   110.00",
		"total to be paid":              "Total to be paid   $110.00",
		"less, then net":                "Total            330.00\nLess deposit     220.00\nNet payable      110.00",
		"c/f":                           "Invoice total    330.00\nReceipts         220.00\nBalance to pay   110.00",
		"amount with dash":              "Total due - $110.00",
		"payable after discount":        "Total              $120.00\nDiscount            $10.00\nAmount payable     $110.00",
		"total with late word":          "Total amount due (pay by 4 March to avoid late fees)   $110.00",
		"grand total":                   "Total labour   60.00\nTotal parts    40.00\nGST            10.00\nGrand total   110.00",
		"label that wraps":              "Amount payable\nby the tenant     $110.00",
		"label split by letter spacing": "TOTA L DUE   $110.00",
		"spreadsheet currency cells":    "Item     Price        GST         Total\nCups     $   100.00   $   10.00   $   110.00\nLids     $     0.00   $    0.00   $     0.00\nTotals   $   100.00   $   10.00   $   110.00",
		"before a late fee notice":      "Total payable   $110.00\n\nPlease pay now to avoid a $15 late fee.",
		"with a dash for cents":         "Total due   $110.-",
		"after an applied credit note":  "Total             $150.00\nCredits applied    $40.00\nBalance due       $110.00\n\nCredit note CN-86 has been applied.",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text).Amount

			assert.EqualValues(t, 11000, actual.Value)
			assert.GreaterOrEqual(t, actual.Confidence, reviewThreshold)
		})
	}
}

func TestDoubtfulAmountIsFlagged(t *testing.T) {
	for name, text := range map[string]string{
		"two amounts due":                 "Amount due   $110.00\n\n\nPlease pay   $180.00",
		"totals that do not add up":       "Subtotal  100.00\nGST        10.00\nTotal     115.00",
		"deposit with no balance":         "Total          $330.00\nDeposit paid   $220.00",
		"deposit in a sentence":           "Total  $330.00\n\nThanks for your $220.00 deposit.",
		"account balance":                 "Invoice total   $110.00\n\n\nAccount balance   $950.00",
		"unknown label on balance":        "Total          330.00\nVoucher        220.00\nOver to you    110.00",
		"no label":                        "Plumbing   $110.00",
		"foreign currency":                "Total due   USD 110.00",
		"instalments":                     "Total due   $440.00\n\nFirst instalment   $110.00",
		"net amount that does not follow": "Total incl GST   $125.00\nNett amount      $110.00",
		"unexplained larger total":        "Total goods   $950.00\n\n\nOutstanding   $110.00",
		"prompt payment discount":         "Total due   $110.00\nDiscount     $11.00\n\nWith prompt payment discount   $99.00",
		"discount if paid early":          "Amount due                 $110.00\n\nDiscount if paid early       $5.00\nAmount due if paid early   $105.00",
		"unpaid deposit":                  "Subtotal   $100.00\nGST         $10.00\nTotal      $110.00\nDeposit (50%)   $55.00\nTo be paid on delivery   $55.00",
		"current account":                 "Current account   $500.00",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text).Amount

			assert.True(t, actual.IsFound())
			assert.Less(t, actual.Confidence, reviewThreshold)
		})
	}
}

func TestBalanceUnderAnUnknownLabelIsFoundByArithmetic(t *testing.T) {
	actual := findInText("Total          330.00\nVoucher        220.00\nOver to you    110.00").Amount

	assert.EqualValues(t, 11000, actual.Value)
}

func TestOCRAmountIsTrustedWhenTheTotalsAddUp(t *testing.T) {
	actual := findInOCR("Subtotal  100.00\nGST        10.00\nTotal     110.00", document.ReadOnce).Amount

	assert.GreaterOrEqual(t, actual.Confidence, reviewThreshold)
}

func TestOCRAmountIsFlaggedWhenNothingConfirmsIt(t *testing.T) {
	actual := findInOCR("Total due   $110.00", document.Confirmed).Amount

	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestGSTIsWhatIsPrinted(t *testing.T) {
	for name, text := range map[string]string{
		"mixed supply":           "Milk (GST free)  180.00\nCups              50.00\nGST                5.00\nTotal            235.00",
		"included in total":      "Total  $55.00\nIncludes GST of $5.00",
		"in the total's label":   "Total (includes $5.00 GST)   $55.00",
		"in parentheses":         "Total $55.00 (inc. GST $5.00)",
		"with its rate":          "GST   10%   $5.00\nTotal      $55.00",
		"with its base":          "GST (10% of $50.00)   $5.00\nTotal                $55.00",
		"with full stops":        "G.S.T.   5.00\nTotal   55.00",
		"in a row of totals":     "Item    Net     GST    Gross\nCups    20.00   2.00   22.00\nLids    30.00   3.00   33.00\nTotal   50.00   5.00   55.00",
		"beside taxable sales":   "Total subject to GST   50.00\nTotal GST               5.00\nTotal                  55.00",
		"on taxable items":       "GST on taxable items    5.00\nTotal                 235.00",
		"in a sentence":          "Total $55.00\n\nThe total price includes GST of $5.00.",
		"amount included":        "Total   $55.00\nAmount of GST included in total   $5.00",
		"column without a total": "Work      Fee     GST\nSurvey    30.00   3.00\n\nReport    20.00   2.00\n\nTotal due   $55.00",
		"after its figure":       "Total $55.00\n\nThat is the lot, and $5.00 of it is GST.",
	} {
		t.Run(name, func(t *testing.T) {
			assert.EqualValues(t, 500, findInText(text).GST.Value)
		})
	}
}

func TestGSTIsNeverComputed(t *testing.T) {
	assert.False(t, findInText("Total including GST   $110.00").GST.IsFound())
}

func TestOCRTotalIsFlaggedWhenTheBalanceWasNotRead(t *testing.T) {
	actual := findInOCR("Subtotal  100.00\nGST        10.00\nTotal     110.00\nBalance due", document.Confirmed).Amount

	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestTotalIsPreferredToAnUnrelatedAmount(t *testing.T) {
	for name, text := range map[string]string{
		"account balance":               "This invoice   A/C balance\n110.00         950.00",
		"amount in the description":     "We lodged your activity statement, which shows an instalment of $900.00 due on 28/04/2027.\n\nFee    $100.00\nGST     $10.00\nTotal  $110.00",
		"statement total":               "Invoice total   $110.00\n\n\nTotal outstanding on account   $950.00",
		"ageing row":                    "Total   $110.00\n\n\nCurrent   30 days   60 days   Total due\n110.00    840.00    0.00      950.00",
		"weekly ageing row":             "Total   $110.00\n\n\nCurrent   14 days   21+ days   Total owing\n110.00    840.00    0.00       950.00",
		"unknown label on the sum":      "Total salary   $78,400.00\n\n\nFee                 $100.00\nGST                  $10.00\nAmount chargeable   $110.00",
		"quantity in whole numbers":     "Signs   2\nTotal   110",
		"instalment option":             "Total due   $110.00\n\nOr pay 4 instalments of $27.50 with our payment plan.",
		"free delivery":                 "Total   $110.00\n\nFree delivery when you pay over $500.00",
		"minimum order":                 "Total   $110.00\n\nA handling fee of $15.00 is payable on orders under $200.00.",
		"card fee":                      "Total   $110.00\n\nPay $111.65 by card (1.5% fee)",
		"liability":                     "Total   $110.00\n\nOur total liability is limited to $5,000.00.",
		"other open invoices":           "Invoice total   $110.00\n\nOther unpaid invoices   $840.00",
		"net amount after a credit":     "Total incl GST   $125.00\nCarried over      $15.00\nNett amount      $110.00",
		"sum in a sentence":             "My fees total $100.00, to which GST of $10.00 is added, making $110.00 in all.",
		"GST-free total":                "Total boxes        11.00\nTotal (GST free)  $110.00",
		"one earlier invoice":           "Total   $110.00\n\nOutstanding invoices\nInvoice   Date         Outstanding\n689100    04/01/2027   $212.40",
		"untitled earlier invoices":     "Total   $110.00\n\nInvoice   Date         Outstanding\n689100    04/01/2027   $212.40\n689101    11/01/2027   $188.15",
		"balance at a later stage":      "Project total                 $330.00\nDeposit required now          $110.00\nBalance due on installation   $220.00",
		"running balance":               "This delivery   $110.00\n\nYour account stands at $950.00 including this invoice.",
		"all accounts":                  "Invoice total   $110.00\n\nTotal now owing (all accounts)   $950.00",
		"total by card":                 "Total to be paid by EFT   $110.00\nTotal to be paid by card   $111.65",
		"loan balance":                  "Total   $110.00\n\nLoan balance outstanding   $9,500.00",
		"month to date":                 "Total   $110.00\nMonth to date total due   $950.00",
		"list price":                    "Total RRP   $150.00\nYour price   $110.00",
		"payment due now":               "Total   $330.00\nFirst payment (due now)   $110.00",
		"total of a timesheet":          "Fees ex GST    $100.00\nAdd GST         $10.00\nFees inc GST   $110.00\n\n\n\n\n\n\n\nTotal           $80.00",
		"dollar and cent columns":       "Glass                    110   00\nTOTAL INCLUSIVE OF GST   110   00\n\nTotal includes GST of $10.00",
		"later instalments":             "1st instalment    $110.00\n\n2nd instalment    $108.00",
		"late price after its figure":   "$110.00 due 4 March\n\nPay $125.00 if paid after this date",
		"credits column":                "Item    Charges   Credits\nRoom    330.00\nCard              220.00\nTotal   330.00    220.00\n\n\n\n\n\n\n\nBalance   110.00",
		"sum after the GST in a letter": "The GST comes to $10.00, making $110.00 altogether.",
		"under a long row":              "Total of this bill                $330.00\nLess monies applied from trust   ($220.00)\nBALANCE DUE AND OWING $110.00",
		"revised in a note":             "Total payable   $330.00\n\nYour voucher of $220.00 turned up, so only send $110.00.",
		"share in a letter":             "Total   $330.00\n\nYour share comes to $110.00.",
		"ageing row, oldest first":      "This document   110.00\n\n\n60+ days   30 days   Current   Total owing\n40.00      800.00    110.00    950.00",
		"balance in another column":     "Total     Retainer applied\n$330.00   ($220.00)\n\n                              Leaving   $110.00",
		"labels after the figures":      "330.00   project total\n\n110.00   still to pay",
		"ten, one and eleven":           "Work came to $100.00, the government adds $10.00, hence $110.00.\nWe are insured for $5,000.00.\nKeep $900.00 in mind.",
		"to be paid by a date":          "Total                         330.00\n\n\n\n\n\n\n\n\nPortion to be paid by 4 March   110.00",
		"stub above the total":          "PAY   $110.00\n\n\n\n\n\n\n\n                Invoice total         330.00\n                Overpayment applied   220.00-",
		"equation":                      "$100.00 print + $10.00 GST = $110.00",
		"balance upon completion":       "Total                         $330.00\nDeposit paid                  $220.00\nBalance due upon completion   $110.00",
		"threshold":                     "Subtotal   $100.00\nGST         $10.00\nTotal      $110.00\n\nPlease pay by EFT for any balance over $500.00",
		"earlier payment":               "Thank you for payment   $220.00\nNew charges             $110.00",
		"credit that equals the new charges less the amount due": "Please pay   $110.00\n\nBalance forward    73.00\nPayments          -37.00\n\n\n\n\n\n\n\n                Total        73.00\n                Total due   110.00",
		"funding offer": "Total   $110.00\n\nPayment is required by 04/03/2027. Funding is available at 10 monthly instalments of $12.50.",
	} {
		t.Run(name, func(t *testing.T) {
			assert.EqualValues(t, 11000, findInText(text).Amount.Value)
		})
	}
}

func TestWrongAmountIsNeverTrusted(t *testing.T) {
	for name, text := range map[string]string{
		"total before GST":                "Total   $100.00\nPlus GST   $10.00",
		"total plus GST in words":         "Total   $100.00 + GST",
		"total marked ex GST":             "Total   $100.00 ex GST",
		"deposit ahead of the total":      "Deposit paid   $220.00\n\n\n\nSubtotal       $300.00\nGST             $30.00\nTotal          $330.00",
		"deposit in a note":               "Total due   $330.00\n\nLess $220.00 deposit already paid.",
		"balance in a note":               "Total payable   $330.00\n\nWe have received $220.00, leaving $110.00.",
		"late total":                      "Pay by 4 March    $110.00\nTotal due after 4 March   $125.00",
		"total with a card fee":           "Invoice          $110.00\nCard fee           $1.65\nTotal with fee   $111.65",
		"total with a surcharge":          "Total                     $110.00\nTotal incl. surcharge     $111.65",
		"share of a total":                "Total fee        $330.00\nInsurer pays     $220.00\nYour share       $110.00",
		"gap after a rebate":              "Total            $330.00\nBenefit          $220.00\nGap              $110.00",
		"amount due on the last bill":     "Amount due last month   $950.00\n\nNew charges   $110.00",
		"retention":                       "Total claim inc GST     $121.00\nRetention 10%            $11.00\nThis payment            $110.00",
		"rounded total":                   "Total       $110.02\nRounding     -$0.02\nRounded     $110.00",
		"total after interest":            "Total                 $100.00\nInterest               $10.00\nTotal with interest   $110.00",
		"balance after a late fee":        "Total due                 $100.00\nLate fee                   $10.00\nBalance with late fee     $110.00",
		"negotiated price":                "Total   $150.00\n\nAgreed price $110.00",
		"withholding":                     "Total                $200.00\nPAYG withholding      $90.00\nNet payment          $110.00",
		"change to the total":             "Total                  $100.00\nTotal after change     $110.00",
		"later amount in a note":          "Total due   $330.00\n\n\nAs agreed, only $110.00 is needed now.",
		"later credit note":               "Total due   $330.00\n\nCredit note 123 for $220.00 has been applied to this invoice.",
		"later unknown labels":            "Total due    $330.00\nTrade-in     $220.00\nChangeover   $110.00",
		"later smaller total":             "Total due   $330.00\nRevised total   $110.00",
		"later larger amount":             "Total payable   $100.00\n\nPlus last month's unpaid $10.00 makes $110.00",
		"balance since paid":              "Balance due   $950.00\n\nNew charges   $110.00\nPayment received, thank you   $950.00",
		"prices that exclude GST":         "Total   $100.00\n\nAll prices exclude GST.",
		"GST under a total's label":       "Glass   110   00\n\nTotal includes GST of $10.00",
		"only a label speaks for it":      "Parts and labour   $110.00\n\nPayable   $35.00",
		"shares of two payers":            "Warranty   220.00\nCustomer   110.00\n\n                          Total due   $330.00",
		"earlier note":                    "Your roaster will pay part of this, so your transfer should be $110.00.\n\nSubtotal     $300.00\nGST           $30.00\nAmount due   $330.00",
		"estimate after the total":        "Subtotal   100.00\nGST         10.00\nTotal      110.00\n\nRecommended work\n\n\n\n\n\nSubtotal   300.00\nGST         30.00\nTotal      330.00",
		"column for each payer":           "Work    Neighbour   You\nFence   220.00      110.00\n\nGrand total         330.00",
		"old and new figures":             "           Corrected   First billed\nTotal      110.00      330.00",
		"earlier invoices included":       "Net      100.00\nGST       10.00\nTotal    110.00\nEarlier  840.00\nTo pay   950.00",
		"note without a word for payment": "Just a third for now please, $110.00, and we will order.\n\nSubtotal      $300.00\nGST            $30.00\nBalance due   $330.00",
	} {
		t.Run(name, func(t *testing.T) {
			actual := findInText(text).Amount

			assert.True(t, actual.Value == 11000 || actual.Confidence < reviewThreshold, "cents=%d confidence=%v", actual.Value, actual.Confidence)
		})
	}
}

func TestGSTIsReadFromATaxSummary(t *testing.T) {
	actual := findInText("Code   Rate   GST      Sale Amount\nGST    10%    $10.00   $100.00\n\nTotal   $110.00").GST

	assert.EqualValues(t, 1000, actual.Value)
}

func TestConditionalFeeDoesNotFlagTheAmount(t *testing.T) {
	actual := findInText("Total due   $110.00\n\nA fee of $25.00 applies to each reminder.").Amount

	assert.GreaterOrEqual(t, actual.Confidence, reviewThreshold)
}

func TestAttachedBillOfAThirdPartyGivesNoAmount(t *testing.T) {
	pages := []document.Page{
		buildPage("Tax invoice\nRed Cedar Pty Ltd\nABN 51 824 753 556\n\nTotal   $110.00", document.Exact),
		buildPage("Bayside Water\nABN 78 177 871 634\n\nTotal amount due   $950.00", document.Exact),
	}

	actual := fields.Find(pages, payerHints).Amount

	assert.EqualValues(t, 11000, actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}

func TestIllegibleTotalIsTheFlaggedSumOfSubtotalAndGST(t *testing.T) {
	actual := findInOCR("Subtotal   100.00\nGST         10.00\nTotal      1l0 OO", document.ReadOnce).Amount

	assert.EqualValues(t, 11000, actual.Value)
	assert.Less(t, actual.Confidence, reviewThreshold)
}
