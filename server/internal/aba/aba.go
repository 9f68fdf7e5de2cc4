// Package aba writes ABA (BECS Direct Entry) files, which every Australian bank accepts for bulk payments.
package aba

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/gosimple/unidecode"
)

// Limits of one file, set by the widths of the total record's fields.
const (
	MaxTotalCents = 99_999_999_99
	// MaxCreditCount leaves room for the balancing record.
	MaxCreditCount = 999_998
)

const (
	creditCode      = "50"
	debitCode       = "13"
	recordSeparator = "\r\n"
)

var (
	bankCodePattern            = regexp.MustCompile(`^[A-Z]{3}$`)
	userIDPattern              = regexp.MustCompile(`^\d{1,6}$`)
	bsbPattern                 = regexp.MustCompile(`^\d{6}$`)
	accountNumberPattern       = regexp.MustCompile(`^\d{1,9}$`)
	disallowedCharacterPattern = regexp.MustCompile(`[^A-Za-z0-9 ^_\[\]',?;:=#/.*()&%!$@+-]`)
)

// Originator identifies the operator to its bank.
type Originator struct {
	BankCode string // Three letters, such as CBA.
	UserName string
	UserID   string // The Direct Entry user ID that the bank issued.
	// BSB and AccountNumber are the funding account, which also receives returned payments.
	BSB           string
	AccountNumber string
	// HasBalancingRecord adds a debit of the funding account for the total, which some banks require.
	HasBalancingRecord bool
}

// Credit is one payment to a bank account. Text is transliterated and shortened to fit; a number never is.
type Credit struct {
	BSB           string
	AccountNumber string
	AccountName   string
	Reference     string
	RemitterName  string
	AmountCents   int64
}

// File is the content of one ABA file.
type File struct {
	Originator  Originator
	Description string
	// ProcessingDate is written as its year, month and day in its own location.
	ProcessingDate time.Time
	Credits        []Credit
}

// Validate returns an error that names each field of o that cannot be written.
func (o Originator) Validate() error {
	var errs []error
	if !bankCodePattern.MatchString(o.BankCode) {
		errs = append(errs, errors.New("bank code must be 3 upper-case letters"))
	}
	if cleanText(o.UserName) == "" {
		errs = append(errs, errors.New("user name must not be blank"))
	}
	if !userIDPattern.MatchString(o.UserID) {
		errs = append(errs, errors.New("user ID must be 1 to 6 digits"))
	}
	return errors.Join(append(errs, validateAccount(o.BSB, o.AccountNumber))...)
}

func validateAccount(bsb, accountNumber string) error {
	if !bsbPattern.MatchString(bsb) {
		return errors.New("BSB must be 6 digits")
	}
	if !accountNumberPattern.MatchString(accountNumber) {
		return errors.New("account number must be 1 to 9 digits")
	}
	return nil
}

// EncodeFile returns file as 120-byte ASCII records separated by CRLF.
func EncodeFile(file File) ([]byte, error) {
	originator := file.Originator
	if err := originator.Validate(); err != nil {
		return nil, fmt.Errorf("validate originator: %w", err)
	}
	creditCents, err := sumCredits(file.Credits)
	if err != nil {
		return nil, err
	}

	records := []string{formatHeaderRecord(file)}
	for _, credit := range file.Credits {
		records = append(records, formatDetailRecord(originator, credit, creditCode))
	}
	var debitCents int64
	if originator.HasBalancingRecord {
		debitCents = creditCents
		records = append(records, formatDetailRecord(originator, Credit{
			BSB:           originator.BSB,
			AccountNumber: originator.AccountNumber,
			AccountName:   originator.UserName,
			Reference:     file.Description,
			RemitterName:  originator.UserName,
			AmountCents:   debitCents,
		}, debitCode))
	}
	records = append(records, formatTotalRecord(creditCents, debitCents, len(records)-1))
	return []byte(strings.Join(records, recordSeparator)), nil
}

// sumCredits validates credits and returns their total.
func sumCredits(credits []Credit) (int64, error) {
	if len(credits) == 0 || len(credits) > MaxCreditCount {
		return 0, fmt.Errorf("credit count=%d is outside 1 to %d", len(credits), MaxCreditCount)
	}
	var totalCents int64
	for index, credit := range credits {
		if err := validateAccount(credit.BSB, credit.AccountNumber); err != nil {
			return 0, fmt.Errorf("validate credit index=%d: %w", index, err)
		}
		if credit.AmountCents <= 0 || credit.AmountCents > MaxTotalCents-totalCents {
			return 0, fmt.Errorf("credit index=%d amountCents=%d is not positive or takes the total above %d",
				index, credit.AmountCents, int64(MaxTotalCents))
		}
		totalCents += credit.AmountCents
	}
	return totalCents, nil
}

func formatHeaderRecord(file File) string {
	originator := file.Originator
	return fmt.Sprintf("0%17s01%s%7s%-26.26s%06s%-12.12s%s%40s",
		"", originator.BankCode, "", cleanText(originator.UserName), originator.UserID,
		cleanText(file.Description), file.ProcessingDate.Format("020106"), "")
}

func formatDetailRecord(originator Originator, credit Credit, transactionCode string) string {
	const withholdingCents = 0
	// Banks reject a blank account name or remitter, which a name made only of symbols would become.
	accountName := cmp.Or(cleanText(credit.AccountName), "Payee")
	remitterName := cmp.Or(cleanText(credit.RemitterName), cleanText(originator.UserName))
	return fmt.Sprintf("1%s%9s %s%010d%-32.32s%-18.18s%s%9s%-16.16s%08d",
		formatBSB(credit.BSB), credit.AccountNumber, transactionCode, credit.AmountCents,
		accountName, cleanText(credit.Reference),
		formatBSB(originator.BSB), originator.AccountNumber, remitterName, withholdingCents)
}

func formatTotalRecord(creditCents, debitCents int64, detailCount int) string {
	return fmt.Sprintf("7999-999%12s%010d%010d%010d%24s%06d%40s",
		"", creditCents-debitCents, creditCents, debitCents, "", detailCount, "")
}

func formatBSB(bsb string) string {
	return bsb[:3] + "-" + bsb[3:]
}

// cleanText converts text to the BECS character set. The result is ASCII, so its width equals its byte length.
func cleanText(text string) string {
	allowed := disallowedCharacterPattern.ReplaceAllString(unidecode.Unidecode(text), " ")
	return strings.Join(strings.Fields(allowed), " ")
}
