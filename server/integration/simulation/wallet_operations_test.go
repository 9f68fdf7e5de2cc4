package simulation

import (
	"crypto/rand"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"

	"billwren/internal/account"
	"billwren/internal/topup"
	"billwren/internal/wallet"
)

// createTopup uses an odd number of dollars and setRefill an even number, so that the processor can tell them apart.
func (s *simulation) createTopup(b *business) {
	request := topup.Request{AmountCents: (11+2*s.random.Int64N(1200))*100 + b.index, CardID: &b.cardID}
	if s.drawChance(50) {
		request.CardID, request.PaymentToken = nil, "token"
	}
	s.sendRequest(b, func() bool {
		b.startCharge(request.AmountCents, false)
		return true
	}, func(actor account.Actor, key string) error {
		_, err := s.h.App.Topups.CreateTopup(s.t.Context(), actor, key, request)
		return err
	})
}

func (s *simulation) setRefill(b *business) {
	triggerCents := (10 + 2*s.random.Int64N(600)) * 100
	settings := wallet.RefillSettings{
		IsOn: s.drawChance(70), TriggerCents: triggerCents, AmountCents: triggerCents + 200*s.random.Int64N(300) + b.index, CardID: &b.cardID,
	}
	require.NoError(s.t, s.h.App.Wallets.UpdateRefillSettings(s.t.Context(), b.owner, settings))
	b.isRefillOn, b.refillTriggerCents, b.refillAmountCents = settings.IsOn, settings.TriggerCents, settings.AmountCents
	b.applyWalletRules()
}

func (s *simulation) setAlert(b *business) {
	b.alertThresholdCents = pickElement(s.random, []int64{0, b.balanceCents, b.balanceCents + 1, s.random.Int64N(3000_00)})
	b.applyWalletRules()
	require.NoError(s.t, s.h.App.Wallets.UpdateAlertSettings(s.t.Context(), b.owner, wallet.AlertSettings{ThresholdCents: b.alertThresholdCents}))
}

// receiveTransfer reports a new transfer, one without the reference, or an earlier one again.
func (s *simulation) receiveTransfer(b *business) {
	switch draw := s.random.IntN(10); {
	case draw < 2 && len(s.transfers) > 0:
		s.recordCount("transfer repeated")
		s.recordTransfer(pickElement(s.random, s.transfers))
	case draw < 3:
		s.recordCount("transfer unmatched")
		s.recordTransfer(topup.TransferNotice{TransactionID: rand.Text(), VirtualAccount: b.stored.VirtualAccount, Reference: "rent", AmountCents: 500_00})
	default:
		s.creditTransfer(b, s.drawTransferAmount(b))
	}
}

// drawTransferAmount often brings the balance to an unpaid amount exactly, or to one cent less.
func (s *simulation) drawTransferAmount(b *business) int64 {
	index := slices.IndexFunc(b.payments, func(p *modelPayment) bool {
		return p.isOpen() && len(p.listUnpaid()) > 0 && p.listUnpaid()[0].amountCents > b.balanceCents+1
	})
	if index >= 0 && s.drawChance(40) {
		return b.payments[index].listUnpaid()[0].amountCents - b.balanceCents - s.random.Int64N(2)
	}
	return 1 + s.random.Int64N(6000_00)
}

func (s *simulation) creditTransfer(b *business, amountCents int64) {
	notice := topup.TransferNotice{
		TransactionID: rand.Text(), VirtualAccount: b.stored.VirtualAccount, AmountCents: amountCents,
		Reference: "Top up: " + strings.ToLower(b.stored.TransferReference),
	}
	s.transfers = append(s.transfers, notice)
	s.recordTransfer(notice)
	b.changeBalance(amountCents)
}

func (s *simulation) recordTransfer(notice topup.TransferNotice) {
	_, err := s.h.App.Topups.RecordTransfer(s.t.Context(), notice)
	require.NoError(s.t, err)
}
