// Package control drives a development server from outside: its clock, its stand-ins and new businesses.
package control

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"billwren/dev/devclock"
	"billwren/dev/fakebank"
	"billwren/dev/fakemail"
	"billwren/dev/fakeprocessor"
	"billwren/dev/fakepush"
	"billwren/internal/account"
	"billwren/internal/app"
	"billwren/internal/database"
	"billwren/internal/wallet"
)

// openingBalanceAgeDays keeps an opening balance out of this week's and this month's change.
const openingBalanceAgeDays = 40

// Controller holds a server and the stand-ins that it talks to.
type Controller struct {
	App       *app.App
	Clock     *devclock.Clock
	Bank      *fakebank.Bank
	Mail      *fakemail.Server
	Push      *fakepush.Server
	Processor *fakeprocessor.Processor
}

// RunDueWork runs what is due, lets the bank answer the payouts, and runs what those answers caused.
func (c *Controller) RunDueWork(ctx context.Context) error {
	return errors.Join(c.App.RunDueWork(ctx), c.Bank.ProcessPayouts(ctx), c.App.Worker.DrainOutbox(ctx))
}

// CreditOpeningBalance credits a new business's wallet with a transfer dated 40 days before now.
func CreditOpeningBalance(db *gorm.DB, now time.Time, business account.Business, amountCents int64) error {
	if amountCents == 0 {
		return nil
	}
	pastWallets := wallet.NewService(db, clockwork.NewFakeClockAt(now.AddDate(0, 0, -openingBalanceAgeDays)))
	return db.Transaction(func(tx *gorm.DB) error {
		_, err := pastWallets.CreditBankTransfer(tx, business.ID, wallet.BankTransfer{
			ID: database.NewID(), AmountCents: amountCents, PayerName: business.Name, Reference: business.TransferReference,
		})
		return err
	})
}
