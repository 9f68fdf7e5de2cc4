package payment

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Detail is a payment with its timeline and its latest payout, which is nil before the first debit.
type Detail struct {
	*Payment
	Events []Event
	Payout *Payout
}

// GetPayment returns one of the business's payments.
func (s *Service) GetPayment(ctx context.Context, businessID, paymentID uuid.UUID) (Detail, error) {
	var detail Detail
	err := s.readSnapshot(ctx, func(tx *gorm.DB) (err error) {
		detail, err = loadDetail(tx, businessID, paymentID)
		return err
	})
	return detail, err
}

// readSnapshot runs read on one snapshot, so that a payment and its instalments agree without the wallet lock.
func (s *Service) readSnapshot(ctx context.Context, read func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func loadDetail(tx *gorm.DB, businessID, paymentID uuid.UUID) (Detail, error) {
	payment, err := loadPayment(tx, businessID, paymentID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Payment: payment}
	err = tx.Raw(`
		SELECT payment_events.*, (SELECT email FROM users WHERE id = actor_id) AS actor_email
		FROM payment_events WHERE payment_id = ? ORDER BY seq`, paymentID).Find(&detail.Events).Error
	if err != nil {
		return Detail{}, fmt.Errorf("load events paymentID=%s: %w", paymentID, err)
	}
	var payouts []Payout
	if err := tx.Where("payment_id = ?", paymentID).Order("attempt DESC").Limit(1).Find(&payouts).Error; err != nil {
		return Detail{}, fmt.Errorf("load payout paymentID=%s: %w", paymentID, err)
	}
	if len(payouts) > 0 {
		detail.Payout = &payouts[0]
	}
	return detail, setShortfalls(tx, businessID, payment)
}

// setShortfalls compares each failed instalment with the current balance, so a top-up clears the shortfall.
func setShortfalls(tx *gorm.DB, businessID uuid.UUID, payments ...*Payment) error {
	var balanceCents *int64
	for _, payment := range payments {
		if !payment.hasFailedWith(FailureInsufficientFunds) {
			continue
		}
		if balanceCents == nil {
			balanceCents = new(int64)
			err := tx.Raw(`SELECT balance_cents FROM wallets WHERE business_id = ?`, businessID).Scan(balanceCents).Error
			if err != nil {
				return fmt.Errorf("read balance businessID=%s: %w", businessID, err)
			}
		}
		failed := payment.filterInstalments(func(instalment *Instalment) bool { return instalment.State == InstalmentFailed })
		payment.ShortfallCents = max(sumInstalments(failed)-*balanceCents, 0)
	}
	return nil
}
