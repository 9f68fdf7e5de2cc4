package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/apperror"
	"billwren/internal/money"
)

// credit is a business's standing for instalment plans.
type credit struct {
	// AvailableCents is the instalment limit less the unpaid principal of open plans, and at least 0.
	AvailableCents       int64
	HasOverdueInstalment bool
}

// loadCredit returns the business's credit, which can be relied on only under the wallet lock.
func loadCredit(tx *gorm.DB, businessID uuid.UUID) (credit, error) {
	return queryCredit(tx, businessID, true)
}

// loadCreditForRetry omits every plan that the bank has rejected, since each is checked at its own retry.
// Otherwise two rejected plans could block each other for ever: neither can be cancelled before a retry.
func loadCreditForRetry(tx *gorm.DB, businessID uuid.UUID) (credit, error) {
	return queryCredit(tx, businessID, false)
}

func queryCredit(tx *gorm.DB, businessID uuid.UUID, countsRejectedPlans bool) (credit, error) {
	var result credit
	err := tx.Raw(`
		SELECT greatest(instalment_limit_cents - unpaid.principal_cents, 0)::bigint AS available_cents, has_overdue_instalment
		FROM businesses, (
			SELECT coalesce(sum(amount_cents - fee_cents), 0) AS principal_cents, coalesce(bool_or(is_overdue), false) AS has_overdue_instalment
			FROM instalments WHERE business_id = @business AND is_outstanding AND is_plan
				AND (@countsRejected OR payment_id NOT IN (`+failedPaymentIDsQuery+` AND failure_reason = 'bank_rejected'))
		) AS unpaid
		WHERE businesses.id = @business`,
		map[string]any{"business": businessID, "countsRejected": countsRejectedPlans}).Take(&result).Error
	if err != nil {
		return credit{}, fmt.Errorf("load instalment credit businessID=%s: %w", businessID, err)
	}
	return result, nil
}

// checkNewPlan returns the refusal of a new plan for principalCents, or nil.
func (c credit) checkNewPlan(principalCents int64) *apperror.Error {
	if c.HasOverdueInstalment {
		return apperror.NewConflict("instalment_overdue", "You have an overdue instalment. Pay it before you start a new plan.")
	}
	return c.checkLimit(principalCents)
}

func (c credit) checkLimit(principalCents int64) *apperror.Error {
	if principalCents <= c.AvailableCents {
		return nil
	}
	message := fmt.Sprintf("This plan is over your instalment limit. You have %s available.", money.FormatCents(c.AvailableCents))
	return apperror.NewConflict("instalment_limit_exceeded", message).WithDetails(map[string]any{"availableCents": c.AvailableCents})
}
