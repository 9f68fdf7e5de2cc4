package seed

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"

	"billwren/internal/account"
	"billwren/internal/app"
	"billwren/internal/topup"
	"billwren/internal/wallet"
)

// customer is a seed business that has been stored.
type customer struct {
	Business
	stored  account.Business
	owner   account.Actor
	members []account.Actor
	cardID  *uuid.UUID
}

func (r *replay) createCustomer(ctx context.Context, business Business) (*customer, error) {
	stored, owner, err := r.App.CreateBusiness(ctx, app.NewBusiness{Name: business.Name, ABN: business.ABN, OwnerEmail: business.Members[0].Email})
	if err != nil {
		return nil, err
	}
	created := &customer{Business: business, stored: stored, owner: owner, members: []account.Actor{owner}}
	for _, member := range business.Members[1:] {
		actor, err := r.App.SetMember(ctx, stored.ID, member.Email, member.Role)
		if err != nil {
			return nil, err
		}
		created.members = append(created.members, actor)
	}
	if business.CardToken != "" {
		card, err := r.App.Topups.CreateCard(ctx, owner, business.CardToken)
		if err != nil {
			return nil, err
		}
		created.cardID = &card.ID
	}
	return created, r.App.Accounts.SetInstalmentLimit(ctx, stored.ID, business.InstalmentLimitCents)
}

func (r *replay) replayCustomerDay(ctx context.Context, customer *customer, day int) error {
	if err := r.addFunds(ctx, customer, day); err != nil {
		return err
	}
	// The settings follow the first transfer, so that the empty wallet triggers no alert or refill.
	if day == -historyDays {
		if err := r.saveSettings(ctx, customer); err != nil {
			return err
		}
	}
	for _, invoice := range customer.Invoices {
		if invoice.occursOn(day) {
			if err := r.receiveInvoice(ctx, customer, invoice); err != nil {
				return err
			}
		}
	}
	if day == -unreadDays {
		for _, member := range customer.members {
			if err := r.App.Notifications.MarkAllRead(ctx, member); err != nil {
				return err
			}
		}
	}
	return nil
}

func (r *replay) addFunds(ctx context.Context, customer *customer, day int) error {
	for _, transfer := range customer.Transfers {
		if !transfer.occursOn(day) {
			continue
		}
		r.advanceClock()
		_, err := r.App.Topups.RecordTransfer(ctx, topup.TransferNotice{
			TransactionID: rand.Text(), VirtualAccount: customer.stored.VirtualAccount, Reference: customer.stored.TransferReference,
			PayerName: customer.Name, AmountCents: r.varyAmount(transfer),
		})
		if err != nil {
			return err
		}
	}
	for _, cardTopup := range customer.CardTopups {
		if !cardTopup.occursOn(day) {
			continue
		}
		r.advanceClock()
		request := topup.Request{AmountCents: r.varyAmount(cardTopup), CardID: customer.cardID}
		if _, err := r.App.Topups.CreateTopup(ctx, customer.owner, rand.Text(), request); err != nil {
			return err
		}
	}
	return nil
}

func (r *replay) saveSettings(ctx context.Context, customer *customer) error {
	if customer.LowThresholdCents > 0 {
		alert := wallet.AlertSettings{ThresholdCents: customer.LowThresholdCents, SendPush: true, SendEmail: true}
		if err := r.App.Wallets.UpdateAlertSettings(ctx, customer.owner, alert); err != nil {
			return err
		}
	}
	if customer.Refill.AmountCents == 0 {
		return nil
	}
	return r.App.Wallets.UpdateRefillSettings(ctx, customer.owner, wallet.RefillSettings{
		IsOn: true, TriggerCents: customer.Refill.TriggerCents, AmountCents: customer.Refill.AmountCents, CardID: customer.cardID,
	})
}
