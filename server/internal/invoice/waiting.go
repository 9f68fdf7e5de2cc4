package invoice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/account"
	"billwren/internal/calendar"
	"billwren/internal/database"
)

const (
	// maxWaitingCount bounds the counts, so that their cost does not grow with the list.
	maxWaitingCount = 100

	// These repeat the definition of invoices_waiting_idx, which the planner matches as text.
	waitingCondition = `NOT is_locked AND status NOT IN ('discarded', 'paid_externally')`
	waitingSortDate  = `coalesce(due_date, DATE '9999-12-31')`

	undatedSortDate calendar.Date = "9999-12-31"
)

// WaitingList is one page of the invoices that have no confirmed payment. The counts stop at 100.
type WaitingList struct {
	database.Page[Invoice]
	WaitingCount int
	OverdueCount int
	// Originals maps the ID of each duplicate on the page to the invoice that it repeats.
	Originals map[uuid.UUID]*Invoice
}

type waitingKey struct {
	SortDate calendar.Date
	ID       uuid.UUID
}

// ListWaitingInvoices returns the business's unpaid invoices by due date, undated ones last.
func (s *Service) ListWaitingInvoices(ctx context.Context, actor account.Actor, request database.PageRequest) (WaitingList, error) {
	lastKey := waitingKey{SortDate: "0001-01-01"}
	if _, err := request.DecodeCursor(&lastKey); err != nil {
		return WaitingList{}, err
	}
	db := s.db.WithContext(ctx)
	var invoices []Invoice
	err := selectWaitingInvoices(db, actor.BusinessID).
		Where("("+waitingSortDate+", id) > (?::date, ?)", lastKey.SortDate, lastKey.ID).
		Limit(request.GetLimit() + 1).Find(&invoices).Error
	if err != nil {
		return WaitingList{}, fmt.Errorf("list waiting invoices of business id=%s: %w", actor.BusinessID, err)
	}

	// Overdue invoices sort first, so the first rows give both counts.
	var counts struct{ WaitingCount, OverdueCount int }
	err = db.Table("(?) AS waiting", selectWaitingInvoices(db, actor.BusinessID).Select("due_date").Limit(maxWaitingCount)).
		Select("count(*) AS waiting_count, count(*) FILTER (WHERE due_date < ?) AS overdue_count", calendar.ConvertToDate(s.clock.Now())).
		Scan(&counts).Error
	if err != nil {
		return WaitingList{}, fmt.Errorf("count waiting invoices of business id=%s: %w", actor.BusinessID, err)
	}
	originals, err := findOriginals(db, invoices...)
	if err != nil {
		return WaitingList{}, err
	}
	return WaitingList{
		Page:         database.BuildPage(invoices, request, getWaitingKey),
		WaitingCount: counts.WaitingCount,
		OverdueCount: counts.OverdueCount,
		Originals:    originals,
	}, nil
}

func selectWaitingInvoices(db *gorm.DB, businessID uuid.UUID) *gorm.DB {
	return db.Model(&Invoice{}).Where("business_id = ?", businessID).Where(waitingCondition).Order(waitingSortDate + ", id")
}

func getWaitingKey(invoice Invoice) any {
	if invoice.DueDate == nil {
		return waitingKey{SortDate: undatedSortDate, ID: invoice.ID}
	}
	return waitingKey{SortDate: *invoice.DueDate, ID: invoice.ID}
}
