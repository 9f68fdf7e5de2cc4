package fields_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDueDateIsFound(t *testing.T) {
	for name, text := range map[string]string{
		"day first":                          "Due date: 04/03/2027",
		"under its heading":                  "Issue date   Due date\n18/02/2027   04/03/2027",
		"after a weekday":                    "Payment due Thursday, 4th March 2027",
		"in a sentence":                      "Please settle this account on or before 4 Mar 27.",
		"without a year":                     "Date: 18 Feb 2027\nPay by 4 March",
		"beside a service date":              "Next service due 01/08/2027\nDue 04/03/2027",
		"net terms":                          "Invoice date   18/02/2027\nTerms          Net 14",
		"terms in a sentence":                "Date: 18/02/2027\n\nClaims must be made within 5 days. Payment is due within fourteen (14) days.",
		"terms under a heading":              "Date         Terms\n18/02/2027   14 days",
		"terms after delivery":               "Delivery date: 10/02/2027\nInvoice date: 18/02/2027\nStrictly 14 days",
		"terms with interest":                "Date: 18/02/2027\n\nInterest is charged on accounts unpaid after 60 days.\n\n14 day account",
		"terms in a letter":                  "18 February 2027\n\nPlease pay within two weeks.",
		"business days":                      "Date: 18/02/2027\nTerms: 10 business days",
		"day of the next month":              "Date: 18/02/2027\nTerms: 4th of the following month",
		"month first throughout":             "Date: 02/18/2027\nDue: 03/04/2027",
		"date after the terms":               "Date: 18/02/2027\nTerms: 14 days (due 04/03/2027)",
		"payment due date":                   "Payment Due Date (DD/MM/YYYY): 04/03/2027",
		"after an amount due":                "Amount due: $110.00 on 04/03/2027",
		"spaced digits":                      "Due date   04 03 2027",
		"terms in weeks":                     "Date: 11/02/2027\nPlease pay within three weeks.",
		"beside the date of another amount":  "Date: 18/02/2027\n\nWe lodged your activity statement, which shows an instalment of $900.00 due on 28/04/2027.\n\nFee    $100.00\nGST     $10.00\nTotal  $110.00\n\nTerms: 14 days",
		"date for payment":                   "Date for payment   04/03/2027",
		"payment required":                   "Payment required by 04/03/2027",
		"compact":                            "Due date 04MAR27",
		"N14":                                "Date: 18/02/2027\nTerms: N14",
		"overdue after":                      "Date: 18/02/2027\nOverdue after 04/03/2027",
		"ordinal day of":                     "Payable on the 4th day of March 2027",
		"discount terms":                     "Date: 18/02/2027\nTerms: 2% 7 days, net 14",
		"prior to":                           "We would appreciate payment prior to Thursday 4th March 2027.",
		"tax point":                          "Tax point    18/02/2027\nSettlement   14 days",
		"beside another deadline":            "Your annual safety statement is due on 21/04/2027.\n\nDue date: 04/03/2027",
		"deadline":                           "Deadline : 2027-03-04",
		"question":                           "How much?   When?\n$110.00     4 March 2027",
		"terms from delivery":                "Delivered   18/02/27\nTerms   Nett 14 days",
		"terms without a unit":               "Date 18/02/2027\nTerms (days)   14",
		"abbreviated days":                   "Date 18/02/2027\nTerms: 14D",
		"five days":                          "Date 27/02/2027\nPayment is due within five days.",
		"finalise":                           "Date 18/02/2027\nPlease finalise within 14 days",
		"date payable":                       "Date payable   04/03/2027",
		"payable until":                      "Payable until 04/03/2027",
		"settlement date":                    "Settlement date: 04/03/2027",
		"required without by":                "Payment required: 04/03/2027",
		"end of day":                         "Due by end of day 4 March 2027",
		"up to":                              "Terms of payment: Up to 04.03.2027 without deduction",
		"day of a debit":                     "We will debit $110.00 from your nominated account ending in 753 on 4 Mar 2027.",
		"terms from invoice":                 "Date 18/02/2027\n\n14 DAYS FROM INVOICE",
		"bare terms":                         "Date 18/02/2027\n\n14 days please",
		"beside a commencement date":         "18 February 2027\n\nCommencement date: 25/02/2027\n\nTerms: 14 days",
		"beside a discount's last day":       "Date: 18/02/2027\nTerms: 14 days\n\nA discount may be deducted where payment reaches us by 25/02/2027.",
		"label split by letter spacing":      "DUE DAT E :   04.03.2027",
		"spaced digits and a short year":     "Due date   04 03 27",
		"beside a proposal's date":           "Our proposal Q61 dated 27 Jan 2027\nDate of issue   18 Feb 2027\nTerms: 14 days",
		"unknown label a usual period later": "Date   18/02/2027\nLatest   04/03/2027",
		"days to pay":                        "Sent         Days to pay\n18/02/2027   14",
		"terms that wrap":                    "Date         Terms\n18/02/2027   4th of month\n             following",
		"beside a maintenance date":          "Date: 18/02/2027\n\nThe grease arrestor is due for a pump out by 16/04/2027.\n\nPlease pay within 14 days.",
		"year from the issue date":           "Licence expires 14/7/28\n\n18 February 2027\n\nPayment requested by 4th March please.",
		"before another sentence's date":     "Date: 18/02/2027\n\nThis is payable 14 days after the invoice is served. Retention is held until 22 June 2027.",
		"beside a paid-to date":              "Date: 18/02/2027\nTerms: 14 days\n\nRent paid up to 28/02/2027\n\nIncludes payments received up to 18/02/2027",
		"beside another stacked date":        "                      Due date\nIssue date            04/03/2027\n18/02/2027",
		"after a discount period":            "Date 18/02/2027\n\nTerms of payment\nUp to 25.02.2027 you receive 2 % discount\n\nUp to 04.03.2027 without deduction",
		"space before the comma":             "Due on March 4 , 2027",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "2027-03-04", findInText(text).DueDate.Value)
		})
	}
}

func TestIssueDateIsNotADueDate(t *testing.T) {
	assert.False(t, findInText("Invoice date: 18/02/2027\n\nReturns are accepted within 14 days.").DueDate.IsFound())
}

func TestDueDateBeforeTheIssueDateIsFlagged(t *testing.T) {
	actual := findInText("Invoice date: 18/02/2027\nDue date: 04/03/2021").DueDate

	assert.Less(t, actual.Confidence, reviewThreshold)
}
