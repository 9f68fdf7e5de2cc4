package payment

import (
	"fmt"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"billwren/internal/apperror"
	"billwren/internal/calendar"
	"billwren/internal/money"
)

// DebitHour is the Sydney hour from which a date's debits are due.
const DebitHour = 6

const (
	instalmentIntervalDays = 30
	maxFirstDateDays       = 60
	maxOverdueRetryDays    = 7
)

var allowedTermDays = []int{30, 60, 90, 120}

// ScheduleItem is one debit of a proposed schedule.
type ScheduleItem struct {
	Seq     int
	DueDate calendar.Date
	// MovedFromDate is the weekend or holiday on which the debit would otherwise fall.
	MovedFromDate *calendar.Date
	// AmountCents includes FeeCents.
	AmountCents int64
	FeeCents    int64
}

// DateChoice is a requested debit date, with the range from which it could be chosen.
type DateChoice struct {
	RequestedDate calendar.Date
	// Date is the first business day on or after RequestedDate.
	Date        calendar.Date
	MinimumDate calendar.Date
	MaximumDate calendar.Date
	// IsDebitImmediate is true when Date is already due, so accepting it debits the wallet at once.
	IsDebitImmediate bool
}

// scheduler computes fees, amounts and dates. It is pure.
type scheduler struct {
	calendar   *calendar.BusinessCalendar
	feePercent decimal.Decimal
}

// getLatestDueDate returns the latest date whose debits are due at now.
func getLatestDueDate(now time.Time) calendar.Date {
	today := calendar.ConvertToDate(now)
	if now.In(calendar.Sydney).Hour() < DebitHour {
		return today.AddDays(-1)
	}
	return today
}

// countInstalments returns the number of debits for mode and termDays. A payment in full ignores termDays.
func countInstalments(mode Mode, termDays *int) (int, error) {
	switch {
	case mode == ModeFull:
		return 1, nil
	case mode != ModeInstalments:
		return 0, apperror.NewInvalidField("mode", "Choose to pay in full or in instalments.")
	case termDays == nil || !slices.Contains(allowedTermDays, *termDays):
		return 0, apperror.NewInvalidField("termDays", "Choose a term of 30, 60, 90 or 120 days.")
	default:
		return *termDays / instalmentIntervalDays, nil
	}
}

func (s scheduler) calculateFee(principalCents int64, instalmentCount int) int64 {
	return money.CalculatePercentage(principalCents, s.feePercent.Mul(decimal.NewFromInt(int64(instalmentCount-1))))
}

// buildSchedule splits principalCents evenly, with the fee on the first debit and the remainder on the last.
func (s scheduler) buildSchedule(principalCents int64, instalmentCount int, requestedDate calendar.Date) []ScheduleItem {
	items := make([]ScheduleItem, instalmentCount)
	for index, amountCents := range money.SplitCents(principalCents, instalmentCount) {
		items[index] = s.buildScheduleItem(index+1, s.getNominalDate(requestedDate, index+1), amountCents)
	}
	items[0].FeeCents = s.calculateFee(principalCents, instalmentCount)
	items[0].AmountCents += items[0].FeeCents
	return items
}

// getNominalDate returns an instalment's date before it moves to a business day. Later instalments count from the
// adjusted first date, never from the previous instalment, so moves do not accumulate.
func (s scheduler) getNominalDate(requestedDate calendar.Date, seq int) calendar.Date {
	if seq == 1 {
		return requestedDate
	}
	return s.calendar.AdjustToBusinessDay(requestedDate).AddDays((seq - 1) * instalmentIntervalDays)
}

func (s scheduler) buildScheduleItem(seq int, nominalDate calendar.Date, amountCents int64) ScheduleItem {
	item := ScheduleItem{Seq: seq, DueDate: s.calendar.AdjustToBusinessDay(nominalDate), AmountCents: amountCents}
	if item.DueDate != nominalDate {
		item.MovedFromDate = &nominalDate
	}
	return item
}

// getDefaultDate returns the last business day that meets dueDate within the allowed range, or else the earliest.
func (s scheduler) getDefaultDate(now time.Time, dueDate *calendar.Date) calendar.Date {
	today := calendar.ConvertToDate(now)
	earliestDate := s.calendar.AdjustToBusinessDay(today)
	if dueDate == nil || *dueDate <= earliestDate {
		return earliestDate
	}
	deadline := min(*dueDate, today.AddDays(maxFirstDateDays))
	return s.calendar.AddBusinessDays(deadline.AddDays(1), -1)
}

func (s scheduler) buildDateChoice(now time.Time, requestedDate calendar.Date, maxDays int) DateChoice {
	today := calendar.ConvertToDate(now)
	date := s.calendar.AdjustToBusinessDay(requestedDate)
	return DateChoice{
		RequestedDate: requestedDate, Date: date, MinimumDate: today, MaximumDate: today.AddDays(maxDays),
		IsDebitImmediate: date <= getLatestDueDate(now),
	}
}

// chooseDate validates that requestedDate is from today to maxDays ahead. An error names the request's field.
func (s scheduler) chooseDate(now time.Time, requestedDate calendar.Date, maxDays int, field string) (DateChoice, error) {
	today := calendar.ConvertToDate(now)
	if requestedDate < today {
		return DateChoice{}, apperror.NewInvalidField(field, "That date has passed. Choose today or a later date.")
	}
	if maximumDate := today.AddDays(maxDays); requestedDate > maximumDate {
		return DateChoice{}, apperror.NewInvalidField(field,
			fmt.Sprintf("Choose a date within %d days, up to %s.", maxDays, maximumDate.FormatLong()))
	}
	return s.buildDateChoice(now, requestedDate, maxDays), nil
}

// DateQuote is what moving a payment's unpaid instalments to a new date would do.
type DateQuote struct {
	DateChoice
	// DebitCents is the total debited on Date.
	DebitCents int64
	Schedule   []ScheduleItem
}

// buildDateQuote re-dates the unpaid instalments of payment. A nil requestedDate is the earliest business day.
// Before any debit the whole schedule moves. After one the supplier has been paid, so the plan keeps its dates and
// only the instalments that would be earlier than the new date move to it.
func (s scheduler) buildDateQuote(payment *Payment, now time.Time, requestedDate *calendar.Date, field string) (DateQuote, error) {
	maxDays := maxFirstDateDays
	if payment.hasDebit() {
		maxDays = maxOverdueRetryDays
	}
	choice := s.buildDateChoice(now, s.getDefaultDate(now, nil), maxDays)
	if requestedDate != nil {
		var err error
		if choice, err = s.chooseDate(now, *requestedDate, maxDays, field); err != nil {
			return DateQuote{}, err
		}
	}

	quote := DateQuote{DateChoice: choice}
	for _, instalment := range payment.filterInstalments((*Instalment).isUnpaid) {
		nominalDate := s.getNominalDate(choice.RequestedDate, instalment.Seq)
		if payment.hasDebit() {
			nominalDate = max(instalment.DueDate, choice.RequestedDate)
		}
		item := s.buildScheduleItem(instalment.Seq, nominalDate, instalment.AmountCents)
		if item.DueDate == choice.Date {
			quote.DebitCents += item.AmountCents
		}
		quote.Schedule = append(quote.Schedule, item)
	}
	return quote, nil
}

// applyDates moves the payment's unpaid instalments to the dates of quote, and makes them upcoming.
func (p *Payment) applyDates(quote DateQuote) {
	if !p.hasDebit() {
		p.FirstDate = quote.Date
	}
	for _, item := range quote.Schedule {
		instalment := p.Instalments[item.Seq-1]
		instalment.DueDate, instalment.State = item.DueDate, InstalmentUpcoming
	}
}
