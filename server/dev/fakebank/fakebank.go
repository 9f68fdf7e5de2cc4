// Package fakebank stands in for the operator and their bank in development and tests. It exports the pending
// payouts and answers through the same functions as `billwren payouts`.
package fakebank

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"

	"billwren/internal/aba"
	"billwren/internal/payment"
)

// Outcome is what the bank does with a payout.
type Outcome string

// The outcomes.
const (
	OutcomeAccept Outcome = "accept"
	OutcomeReject Outcome = "reject"
	// OutcomeTimeout pays the supplier, but withholds the answer for as long as it remains the outcome.
	OutcomeTimeout Outcome = "timeout"
)

// RejectReason is the bank's reason for OutcomeReject.
const RejectReason = "Account closed"

var originator = aba.Originator{BankCode: "DEV", UserName: "Billwren", UserID: "000001", BSB: "062000", AccountNumber: "10000001"}

// Transfer is the bank's own record of money that it sent.
type Transfer struct {
	BatchID       uuid.UUID `json:"batchId"`
	PayoutID      uuid.UUID `json:"payoutId"`
	BSB           string    `json:"bsb"`
	AccountNumber string    `json:"accountNumber"`
	Reference     string    `json:"reference"`
	AmountCents   int64     `json:"amountCents"`
	IsReturned    bool      `json:"isReturned"`
}

// recordKey is one line of one file. Like a real bank, this one would pay a payout again if it were in a second file.
type recordKey struct {
	batchID, payoutID uuid.UUID
}

// Bank keeps its records in memory. It is safe for concurrent use.
type Bank struct {
	payments *payment.Service

	mutex       sync.Mutex
	outcomes    map[string]Outcome
	transfers   []Transfer
	paidRecords map[recordKey]bool
}

// New returns a bank that accepts every payout.
func New(payments *payment.Service) *Bank {
	return &Bank{payments: payments, outcomes: map[string]Outcome{"": OutcomeAccept}, paidRecords: map[recordKey]bool{}}
}

// SetOutcome decides what happens to payouts to accountNumber. An empty accountNumber sets the default.
func (b *Bank) SetOutcome(accountNumber string, outcome Outcome) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.outcomes[accountNumber] = outcome
}

// ListTransfers returns what the bank has paid, oldest first.
func (b *Bank) ListTransfers() []Transfer {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return slices.Clone(b.transfers)
}

// ProcessPayouts exports the pending payouts, and applies its outcome to each payout that awaits an answer.
func (b *Bank) ProcessPayouts(ctx context.Context) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if _, err := b.payments.CreatePayoutBatches(ctx, originator); err != nil {
		return err
	}
	payouts, err := b.payments.ListPayouts(ctx, payment.PayoutFilter{Statuses: []payment.PayoutStatus{payment.PayoutSent}})
	if err != nil {
		return err
	}
	var acceptedIDs []uuid.UUID
	var errs []error
	for _, payout := range payouts {
		key := recordKey{*payout.BatchID, payout.ID}
		outcome := cmp.Or(b.outcomes[payout.AccountNumber], b.outcomes[""])
		if outcome == OutcomeReject && !b.paidRecords[key] {
			errs = append(errs, b.payments.RejectPayout(ctx, payout.ID, RejectReason))
			continue
		}
		b.payOnce(key, payout)
		if outcome != OutcomeTimeout {
			acceptedIDs = append(acceptedIDs, payout.ID)
		}
	}
	_, err = b.payments.SettlePayouts(ctx, acceptedIDs)
	return errors.Join(append(errs, err)...)
}

// ReturnPayout returns a transfer that the bank has already paid, as a receiving bank can do days later.
func (b *Bank) ReturnPayout(ctx context.Context, payoutID uuid.UUID, reason string) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	index := slices.IndexFunc(b.transfers, func(transfer Transfer) bool { return transfer.PayoutID == payoutID })
	if index < 0 {
		return fmt.Errorf("the bank has no transfer for payoutID=%s", payoutID)
	}
	if err := b.payments.RejectPayout(ctx, payoutID, reason); err != nil {
		return err
	}
	b.transfers[index].IsReturned = true
	return nil
}

func (b *Bank) payOnce(key recordKey, payout payment.Payout) {
	if b.paidRecords[key] {
		return
	}
	b.paidRecords[key] = true
	b.transfers = append(b.transfers, Transfer{
		BatchID: key.batchID, PayoutID: payout.ID, BSB: payout.BSB, AccountNumber: payout.AccountNumber,
		Reference: payout.Reference, AmountCents: payout.AmountCents,
	})
}
