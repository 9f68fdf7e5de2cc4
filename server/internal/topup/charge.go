package topup

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/apperror"
	"billwren/internal/wallet"
)

// chargeAbandoned is the status of a charge that the processor had no record of after its last submission.
const chargeAbandoned ChargeStatus = "abandoned"

// charge is a row of charges. Its status changes only under the wallet lock.
type charge struct {
	ID           uuid.UUID
	BusinessID   uuid.UUID
	EntryID      uuid.UUID
	AmountCents  int64
	Status       ChargeStatus
	PaymentToken *string
	CardToken    *string
	SavesCard    bool
	PollAfter    *time.Time
	CreatedAt    time.Time
}

func buildCharge(chargeID uuid.UUID, entry wallet.Entry) charge {
	return charge{
		ID: chargeID, BusinessID: entry.BusinessID, EntryID: entry.ID,
		AmountCents: entry.AmountCents, Status: ChargePending, CreatedAt: entry.CreatedAt,
	}
}

func getCharge(tx *gorm.DB, chargeID uuid.UUID) (charge, error) {
	var stored charge
	if err := tx.Where("id = ?", chargeID).Take(&stored).Error; err != nil {
		return charge{}, fmt.Errorf("read charge id=%s: %w", chargeID, err)
	}
	return stored, nil
}

// validateReport refuses a report from the processor that does not describe this charge.
func (c charge) validateReport(report ProcessorCharge) error {
	isKnownStatus := report.Status == ChargePending || report.Status == ChargeSucceeded || report.Status == ChargeDeclined
	if !isKnownStatus || report.ID != c.ID || report.AmountCents != c.AmountCents {
		return apperror.NewInvalid("charge_mismatch", fmt.Sprintf(
			"Charge %s has amountCents=%d, but the report has id=%s status=%q amountCents=%d.",
			c.ID, c.AmountCents, report.ID, report.Status, report.AmountCents))
	}
	return nil
}

// applyOutcome gives a pending charge and its ledger entry the final status of outcome. The processor's first
// final status stands, so repeated and reordered reports change nothing.
func (s *Service) applyOutcome(tx *gorm.DB, stored charge, outcome ProcessorCharge) error {
	if outcome.Status == ChargePending {
		return nil
	}
	lockedWallet, err := s.wallets.LockWallet(tx, stored.BusinessID)
	if err != nil {
		return err
	}
	if stored, err = getCharge(tx, stored.ID); err != nil {
		return err
	}
	if stored.Status == chargeAbandoned && outcome.Status == ChargeSucceeded {
		if stored, err = s.reopenCharge(tx, stored); err != nil {
			return err
		}
	}
	if stored.Status != ChargePending {
		if stored.Status != outcome.Status {
			s.logger.Error("card processor contradicted a final charge status",
				"chargeID", stored.ID, "storedStatus", stored.Status, "reportedStatus", outcome.Status)
		}
		return nil
	}
	err = tx.Exec(`UPDATE charges SET status = ?, payment_token = NULL, card_token = NULL, poll_after = NULL WHERE id = ?`,
		outcome.Status, stored.ID).Error
	if err != nil {
		return fmt.Errorf("set status=%s of charge id=%s: %w", outcome.Status, stored.ID, err)
	}

	switch outcome.Status {
	case ChargeDeclined:
		return s.wallets.FailTopup(tx, stored.BusinessID, stored.EntryID, wallet.TopupFailure{Reason: "Your card was declined.", IsDeclined: true})
	case chargeAbandoned:
		return s.wallets.FailTopup(tx, stored.BusinessID, stored.EntryID,
			wallet.TopupFailure{Reason: "We couldn't reach the card network. Your card wasn't charged."})
	}
	// The money has moved, so a malformed card must not prevent the credit.
	if stored.SavesCard && outcome.Card != nil && outcome.Card.isValid() {
		if _, err := saveCard(tx, lockedWallet, *outcome.Card); err != nil {
			return err
		}
	}
	return s.wallets.SettleTopup(tx, stored.BusinessID, stored.EntryID)
}

// reopenCharge gives an abandoned charge a new pending entry, since its failed entry cannot change. The processor
// can still act on a submission that timed out, and the card has then been charged.
func (s *Service) reopenCharge(tx *gorm.DB, stored charge) (charge, error) {
	entry, err := s.wallets.CreatePendingTopup(tx, stored.BusinessID,
		wallet.Topup{AmountCents: stored.AmountCents, Description: "Card top-up, confirmed late"})
	if err != nil {
		return charge{}, err
	}
	stored.EntryID, stored.Status = entry.ID, ChargePending
	if err := tx.Select("entry_id", "status").Updates(&stored).Error; err != nil {
		return charge{}, fmt.Errorf("reopen charge id=%s: %w", stored.ID, err)
	}
	return stored, nil
}
