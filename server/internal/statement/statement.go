// Package statement exports a wallet's settled entries as CSV for accounting packages.
package statement

import (
	"context"
	"encoding/csv"
	"io"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"billwren/internal/apperror"
	"billwren/internal/calendar"
	"billwren/internal/money"
	"billwren/internal/plaintext"
	"billwren/internal/wallet"
)

const (
	dateLayout = "02/01/2006"
	// formulaPrefixes start a formula in a spreadsheet. Some locales also accept the full-width forms.
	formulaPrefixes = "=+-@＝＋－＠"

	earliestDate calendar.Date = "2000-01-01"
)

var header = []string{"Date", "Amount", "Payee", "Description", "Reference", "GST", "Balance"}

// Period is an inclusive range of Sydney dates.
type Period struct {
	From calendar.Date
	To   calendar.Date
}

// ParsePeriod parses two YYYY-MM-DD dates. Call it before a response starts, since a stream cannot refuse.
func ParsePeriod(fromText, toText string) (Period, error) {
	from, err := calendar.ParseDate(fromText)
	if err != nil {
		return Period{}, apperror.NewInvalidField("from", "Choose a valid start date.")
	}
	to, err := calendar.ParseDate(toText)
	if err != nil {
		return Period{}, apperror.NewInvalidField("to", "Choose a valid end date.")
	}
	if to < from {
		return Period{}, apperror.NewInvalidField("to", "Choose an end date on or after the start date.")
	}
	// No entry is older, and PostgreSQL has no date before year 1 for the opening balance.
	return Period{From: max(from, earliestDate), To: max(to, earliestDate)}, nil
}

// WriteCSV streams the business's entries that settled in period, oldest first.
func WriteCSV(ctx context.Context, output io.Writer, wallets *wallet.Service, businessID uuid.UUID, period Period) error {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(header); err != nil {
		return err
	}
	err := wallets.ForEachSettledEntry(ctx, businessID, period.From, period.To, func(entry wallet.Entry) error {
		return writer.Write(formatRecord(entry))
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatRecord(entry wallet.Entry) []string {
	gst := ""
	if entry.GSTCents != nil {
		gst = money.FormatDecimal(*entry.GSTCents)
	}
	return []string{
		entry.GetDate().Format(dateLayout),
		money.FormatDecimal(entry.AmountCents),
		escapeFormula(entry.Payee),
		escapeFormula(entry.Description),
		escapeFormula(entry.Reference),
		gst,
		money.FormatDecimal(*entry.BalanceAfterCents),
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	text = plaintext.NormaliseLine(text)
	if firstCharacter, _ := utf8.DecodeRuneInString(text); strings.ContainsRune(formulaPrefixes, firstCharacter) {
		return "'" + text
	}
	return text
}
