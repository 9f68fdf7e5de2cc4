package simulation

import (
	"crypto/rand"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakebank"
	"billwren/internal/payment"
	"billwren/internal/topup"
)

// advanceClock sometimes stops at a boundary of the day, and sometimes runs nothing afterwards, as in downtime.
func (s *simulation) advanceClock(*business) {
	meanStep := simulatedDuration / time.Duration(max(*operationCount*advanceClockWeight/100, 1))
	now := s.h.Clock.Now()
	next := now.Add(time.Duration(s.random.Int64N(int64(2 * meanStep)))).Truncate(time.Second)
	boundary := convertToDate(next).getTimeAt(pickElement(s.random, []int{0, 6})).Add(-time.Duration(s.random.IntN(3)) * time.Second)
	if boundary.After(now) && s.drawChance(30) {
		next = boundary
	}
	s.h.SetTime(next)
	if s.drawChance(85) {
		s.runPeriodicTasks()
	}
}

func (s *simulation) runPeriodicTasks() {
	ctx := s.t.Context()
	require.NoError(s.t, s.h.App.Wallets.StartDeferredRefills(ctx))
	result, err := s.h.App.Payments.RunDueDebits(ctx)
	require.NoError(s.t, err)
	require.NoError(s.t, s.h.App.Payments.RemindOverduePlans(ctx))
	s.counts["scheduled debit paid"] += result.PaidCount
	s.counts["scheduled debit failed"] += result.FailedCount
	for _, b := range s.businesses {
		if b.startRefillIfNeeded() {
			s.recordCount("refill deferred by the daily limit")
		}
		b.runDebits()
		b.sendReminders()
	}
}

func (s *simulation) runJobs(*business) {
	s.requireOnlyTimeouts(s.h.App.Worker.DrainOutbox(s.t.Context()))
	s.requireOnlyTimeouts(s.h.App.Topups.PollStaleCharges(s.t.Context()))
}

// interruptProcessor makes submissions time out until the server gives up on the business's new charges. Each
// abandoned refill starts another, which reaches the daily limit.
func (s *simulation) interruptProcessor(b *business) {
	s.setRefill(b)
	s.createTopup(b)
	s.processor.isDown = true
	defer func() { s.processor.isDown = false }()
	const maxRoundCount = 60
	isUncreated := func(charge *modelCharge) bool { return !charge.isCreated }
	for round := 0; round < maxRoundCount && slices.ContainsFunc(b.pendingCharges, isUncreated); round++ {
		s.h.Clock.Advance(5 * time.Minute)
		s.runJobs(b)
	}
}

func (s *simulation) requireOnlyTimeouts(err error) {
	if joined, isJoined := err.(interface{ Unwrap() []error }); isJoined {
		for _, part := range joined.Unwrap() {
			s.requireOnlyTimeouts(part)
		}
	} else if response, isResponse := errors.AsType[*topup.ProcessorError](err); !isResponse || response.StatusCode != http.StatusGatewayTimeout {
		require.NoError(s.t, err)
	}
}

func (s *simulation) deliverEvents(*business) {
	s.processor.processBacklog()
}

// answerPayouts lets the bank accept, reject or withhold its answer, by account.
func (s *simulation) answerPayouts(*business) {
	for _, accountNumber := range accountNumbers {
		switch draw := s.random.IntN(10); {
		case draw < 1:
			s.bankOutcomes[accountNumber] = fakebank.OutcomeReject
		case draw < 4:
			s.bankOutcomes[accountNumber] = fakebank.OutcomeTimeout
		default:
			s.bankOutcomes[accountNumber] = fakebank.OutcomeAccept
		}
	}
	s.applyBankOutcomes()
}

func (s *simulation) applyBankOutcomes() {
	for accountNumber, outcome := range s.bankOutcomes {
		s.bank.SetOutcome(accountNumber, outcome)
	}
	s.bank.AnswerPayouts()
	for _, b := range s.businesses {
		for _, p := range slices.Clone(b.openPayouts) {
			switch outcome := s.bankOutcomes[p.accountNumber]; {
			case outcome == fakebank.OutcomeReject && !p.isPaidByBank:
				s.recordCount("payout rejected")
				p.rejectPayout()
			case outcome == fakebank.OutcomeTimeout:
				s.recordCount("payout unanswered")
				p.isPaidByBank = true
			default:
				s.recordCount("payout accepted")
				p.isPaidByBank = true
				p.acceptPayout()
			}
		}
	}
}

// returnPayout has the bank return one of its recent transfers, possibly for a second time. An acceptance that
// arrives after the return must be refused.
func (s *simulation) returnPayout(*business) {
	transfers := s.bank.ListTransfers()
	if len(transfers) == 0 {
		return
	}
	transfer := pickElement(s.random, transfers[max(len(transfers)-20, 0):])
	require.NoError(s.t, s.bank.ReturnPayout(s.t.Context(), transfer.PayoutID, "Account closed"))
	_, err := s.h.App.Payments.SettlePayouts(s.t.Context(), []uuid.UUID{transfer.PayoutID})
	require.ErrorContains(s.t, err, "was rejected")
	if transfer.IsReturned {
		s.recordCount("payout return repeated")
		return
	}
	p := s.paymentsByReference[transfer.Reference]
	s.recordCount("payout returned while " + p.state)
	p.rejectPayout()
}

// finishDueWork makes the processor and the bank reliable until nothing waits for either.
func (s *simulation) finishDueWork() {
	s.processor.isReliable = true
	defer func() { s.processor.isReliable = false }()
	// A charge can need a submission, a decision and a poll, and its outcome can start a refill that needs the same.
	const maxRoundCount = 20
	for range maxRoundCount {
		s.h.Clock.Advance(11 * time.Minute)
		s.runPeriodicTasks()
		s.runJobs(nil)
		s.processor.processBacklog()
		if !slices.ContainsFunc(s.businesses, func(b *business) bool { return len(b.pendingCharges) > 0 }) {
			break
		}
	}
	for _, accountNumber := range accountNumbers {
		s.bankOutcomes[accountNumber] = fakebank.OutcomeAccept
	}
	s.applyBankOutcomes()
	s.runJobs(nil)
}

// settleEveryPayment requires that no payment is stuck: with enough funds, the owner can complete them all.
func (s *simulation) settleEveryPayment() {
	for _, b := range s.businesses {
		s.creditTransfer(b, 10_000_000_00)
	}
	// A plan that the limit holds back is retried in a later round, once the others are repaid.
	for hasOpenPayment := true; hasOpenPayment; {
		hasOpenPayment = false
		for _, b := range s.businesses {
			hasOpenPayment = s.repayPayments(b) || hasOpenPayment
		}
		s.finishDueWork()
	}
}

// repayPayments retries and pays what it can, and returns whether the business had an open payment.
func (s *simulation) repayPayments(b *business) bool {
	openPayments := slices.DeleteFunc(slices.Clone(b.payments), func(p *modelPayment) bool { return !p.isOpen() })
	repaidCount := 0
	for _, model := range openPayments {
		p := s.paymentsByReference[model.reference]
		if p.isRejected && p.retryPayment(s.getToday()) {
			_, err := s.h.App.Payments.RetryPayment(s.t.Context(), b.owner, rand.Text(), p.id, payment.RetryRequest{})
			require.NoError(s.t, err)
		}
		if unpaid := p.listUnpaid(); p.payNow(unpaid) {
			_, err := s.h.App.Payments.PayRemaining(s.t.Context(), b.owner, rand.Text(), p.id, sumCents(unpaid))
			require.NoError(s.t, err)
		}
		if len(p.listUnpaid()) == 0 {
			repaidCount++
		}
	}
	require.True(s.t, len(openPayments) == 0 || repaidCount > 0, "businessIndex=%d has %d stuck payments", b.index, len(openPayments))
	return len(openPayments) > 0
}
