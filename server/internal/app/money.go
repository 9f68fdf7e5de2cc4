package app

import (
	"context"
	"fmt"
	"strings"
	"time"

	"billwren/internal/aba"
	"billwren/internal/calendar"
	"billwren/internal/payment"
	"billwren/internal/wallet"
)

func (a *App) wireMoney() error {
	var extraHolidays []calendar.Date
	for _, text := range a.Config.ExtraHolidays {
		date, err := calendar.ParseDate(strings.TrimSpace(text))
		if err != nil {
			return fmt.Errorf("EXTRA_HOLIDAYS must be dates separated by commas: %w", err)
		}
		extraHolidays = append(extraHolidays, date)
	}
	a.BusinessCalendar = calendar.NewBusinessCalendar(extraHolidays)
	a.Wallets = wallet.NewService(a.DB, a.Clock)
	a.Payments = payment.NewService(a.DB, a.Clock, a.Wallets, a.BusinessCalendar, a.Config.InstalmentFeePercent)
	a.Worker.RegisterPeriodicTask("start deferred refills", time.Minute, a.Wallets.StartDeferredRefills)
	a.Worker.RegisterPeriodicTask("run due debits", time.Minute, a.runDueDebits)
	a.Worker.RegisterPeriodicTask("remind overdue plans", time.Minute, a.Payments.RemindOverduePlans)
	return nil
}

func (a *App) runDueDebits(ctx context.Context) error {
	result, err := a.Payments.RunDueDebits(ctx)
	if result != (payment.RunResult{}) {
		a.Logger.InfoContext(ctx, "debit run finished", "paidCount", result.PaidCount, "failedCount", result.FailedCount)
	}
	return err
}

// BuildOriginator returns the operator's bank identity for ABA files, from the ABA_ settings.
func (a *App) BuildOriginator() (aba.Originator, error) {
	removeSeparators := strings.NewReplacer("-", "", " ", "").Replace
	originator := aba.Originator{
		BankCode:           strings.ToUpper(a.Config.ABABankCode),
		UserName:           a.Config.ABAUserName,
		UserID:             a.Config.ABAUserID,
		BSB:                removeSeparators(a.Config.ABABSB),
		AccountNumber:      removeSeparators(a.Config.ABAAccountNumber),
		HasBalancingRecord: a.Config.ABAHasBalancingRecord,
	}
	if err := originator.Validate(); err != nil {
		return aba.Originator{}, fmt.Errorf("check ABA_BANK_CODE, ABA_USER_NAME, ABA_USER_ID, ABA_BSB and ABA_ACCOUNT_NUMBER:\n%w", err)
	}
	return originator, nil
}
