package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/calendar"
	"billwren/internal/database"
)

const (
	nextInstalmentCount = 3
	dueSoonDays         = 30
)

// NextInstalment is an unpaid plan instalment with the plan's details.
type NextInstalment struct {
	Instalment
	SupplierName    string
	InstalmentCount int
}

type upcomingPlanKey struct {
	IsOnTrack   bool
	NextDueDate calendar.Date
	ID          uuid.UUID
}

// ListUpcomingPlans returns a page of the plans with an unpaid instalment: failed ones first, then by next due date.
func (s *Service) ListUpcomingPlans(ctx context.Context, businessID uuid.UUID, request database.PageRequest) (database.Page[*Payment], error) {
	after := upcomingPlanKey{NextDueDate: "0001-01-01"}
	if _, err := request.DecodeCursor(&after); err != nil {
		return database.Page[*Payment]{}, err
	}
	payments, err := s.readPayments(ctx, businessID, `
		SELECT payments.* FROM (
			SELECT * FROM (
				SELECT payment_id NOT IN (`+failedPaymentIDsQuery+`) AS is_on_track, min(due_date) AS next_due_date, payment_id AS id
				FROM instalments WHERE business_id = @business AND is_outstanding AND is_plan GROUP BY payment_id
			) AS plans
			WHERE (is_on_track, next_due_date, id) > (@afterIsOnTrack, @afterDate, @afterID)
			ORDER BY is_on_track, next_due_date, id LIMIT @limit
		) AS page JOIN payments USING (id)
		ORDER BY is_on_track, next_due_date, id`,
		map[string]any{
			"business": businessID, "afterIsOnTrack": after.IsOnTrack, "afterDate": after.NextDueDate, "afterID": after.ID,
			"limit": request.GetLimit() + 1,
		})
	return database.BuildPage(payments, request, func(payment *Payment) any {
		// Due dates never decrease with Seq, so the first unpaid instalment is the next one due.
		next := payment.filterInstalments((*Instalment).isUnpaid)[0]
		return upcomingPlanKey{IsOnTrack: payment.State != StateFailed, NextDueDate: next.DueDate, ID: payment.ID}
	}), err
}

type completedPlanKey struct {
	RepaidAt time.Time
	ID       uuid.UUID
}

// ListCompletedPlans returns a page of the plans whose instalments are all paid, most recently repaid first.
func (s *Service) ListCompletedPlans(ctx context.Context, businessID uuid.UUID, request database.PageRequest) (database.Page[*Payment], error) {
	after := completedPlanKey{RepaidAt: time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)}
	if _, err := request.DecodeCursor(&after); err != nil {
		return database.Page[*Payment]{}, err
	}
	payments, err := s.readPayments(ctx, businessID, `
		SELECT * FROM payments WHERE business_id = ? AND repaid_at IS NOT NULL AND (repaid_at, id) < (?::timestamptz, ?::uuid)
		ORDER BY repaid_at DESC, id DESC LIMIT ?`,
		businessID, after.RepaidAt, after.ID, request.GetLimit()+1)
	return database.BuildPage(payments, request, func(payment *Payment) any {
		return completedPlanKey{RepaidAt: *payment.RepaidAt, ID: payment.ID}
	}), err
}

// SumInstalmentsDueSoon returns the total of the unpaid plan instalments that are overdue or due within 30 days.
func (s *Service) SumInstalmentsDueSoon(ctx context.Context, businessID uuid.UUID) (int64, error) {
	var totalCents int64
	err := s.db.WithContext(ctx).Raw(`
		SELECT coalesce(sum(amount_cents), 0)::bigint FROM instalments
		WHERE business_id = ? AND is_outstanding AND is_plan AND due_date <= ?`,
		businessID, calendar.ConvertToDate(s.clock.Now()).AddDays(dueSoonDays)).Scan(&totalCents).Error
	if err != nil {
		return 0, fmt.Errorf("sum instalments due soon businessID=%s: %w", businessID, err)
	}
	return totalCents, nil
}

// ListNextInstalments returns the three unpaid plan instalments with the earliest due dates.
func (s *Service) ListNextInstalments(ctx context.Context, businessID uuid.UUID) ([]NextInstalment, error) {
	var instalments []NextInstalment
	err := s.db.WithContext(ctx).Raw(`
		SELECT instalments.*, supplier_name, term_days / ?::integer AS instalment_count
		FROM instalments JOIN payments ON payments.id = payment_id
		WHERE instalments.business_id = ? AND is_outstanding AND is_plan
		ORDER BY `+debitOrder+` LIMIT ?`,
		instalmentIntervalDays, businessID, nextInstalmentCount).Find(&instalments).Error
	if err != nil {
		return nil, fmt.Errorf("list next instalments businessID=%s: %w", businessID, err)
	}
	return instalments, nil
}

// HasOpenPayment reports whether the business has a scheduled, processing or failed payment.
func HasOpenPayment(tx *gorm.DB, businessID uuid.UUID) (bool, error) {
	var hasOpenPayment bool
	err := tx.Raw(`SELECT EXISTS (SELECT FROM payments WHERE business_id = ? AND indexed_state IN ('scheduled', 'failed'))`,
		businessID).Scan(&hasOpenPayment).Error
	if err != nil {
		return false, fmt.Errorf("find open payment businessID=%s: %w", businessID, err)
	}
	return hasOpenPayment, nil
}
