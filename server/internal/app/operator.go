package app

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/aba"
	"billwren/internal/account"
	"billwren/internal/notification"
	"billwren/internal/wallet"
)

// NewBusiness describes a customer who signed up outside the app.
type NewBusiness struct {
	Name       string
	ABN        string
	OwnerEmail string
}

// CreateBusiness stores a business with an empty wallet and its first owner, and returns both.
func (a *App) CreateBusiness(ctx context.Context, request NewBusiness) (account.Business, account.Actor, error) {
	var business account.Business
	var owner account.Actor
	now := a.Clock.Now()
	err := a.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		business, err = account.CreateBusiness(tx, now, account.BusinessParams{
			Name: request.Name, ABN: request.ABN, InboundEmailDomain: a.Config.InboundEmailDomain, VirtualBSB: a.Config.VirtualBSB,
		})
		if err != nil {
			return err
		}
		if owner, err = account.SetMember(tx, now, business.ID, request.OwnerEmail, account.RoleOwner); err != nil {
			return err
		}
		return wallet.CreateWallet(tx, business.ID, now)
	})
	return business, owner, err
}

// SetMember adds a member to a business or changes their role.
func (a *App) SetMember(ctx context.Context, businessID uuid.UUID, email string, role account.Role) (account.Actor, error) {
	var member account.Actor
	err := a.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		member, err = account.SetMember(tx, a.Clock.Now(), businessID, email, role)
		return err
	})
	return member, err
}

// RemoveMember ends a membership, and deletes that member's inbox for the business.
func (a *App) RemoveMember(ctx context.Context, businessID uuid.UUID, email string) error {
	return a.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		userID, err := account.RemoveMember(tx, businessID, email)
		if err != nil {
			return err
		}
		return notification.DeleteInbox(tx, userID, businessID)
	})
}

// BuildOriginator returns the operator's bank identity for ABA files, from the ABA_ settings.
func (a *App) BuildOriginator() (aba.Originator, error) {
	originator := aba.Originator{
		BankCode:           strings.ToUpper(a.Config.ABABankCode),
		UserName:           a.Config.ABAUserName,
		UserID:             a.Config.ABAUserID,
		BSB:                a.Config.ABABSB,
		AccountNumber:      a.Config.ABAAccountNumber,
		HasBalancingRecord: a.Config.ABAHasBalancingRecord,
	}
	if err := originator.Validate(); err != nil {
		return aba.Originator{}, fmt.Errorf("check ABA_BANK_CODE, ABA_USER_NAME, ABA_USER_ID, ABA_BSB and ABA_ACCOUNT_NUMBER:\n%w", err)
	}
	return originator, nil
}
