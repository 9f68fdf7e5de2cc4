package payment

import (
	"context"
	"fmt"
	"math"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/gosimple/unidecode"
	"gorm.io/gorm"

	"billwren/internal/database"
)

// Filter narrows the payments list. The zero value matches every payment.
type Filter struct {
	State *State
	// Search is part of a supplier name. Case and accents are ignored, and no character is a wildcard.
	Search string
}

// listGroups orders the list: what needs action, what is under way, then history.
var listGroups = map[State]int{
	StateFailed: 0, StateDraft: 0, StateScheduled: 1, StateProcessing: 1, StatePaid: 2, StateCancelled: 2,
}

// listKey is the list's sort key: ListGroup ascending, then the rest descending.
type listKey struct {
	ListGroup int
	ListOrder int
	ID        uuid.UUID
}

var firstListKey = listKey{ListOrder: math.MaxInt32, ID: uuid.Max}

// maxSupplierRanges is the most suppliers whose payments a search reads from separate index ranges. When more
// match, their payments are frequent enough that filtering the list's own index fills a page sooner.
const maxSupplierRanges = 20

// ListPayments returns a page of the business's payments. It reads at most one page from each index range, which
// is a state or, in a narrow search, a state of one matching supplier. So its cost does not grow with history.
func (s *Service) ListPayments(ctx context.Context, businessID uuid.UUID, filter Filter, request database.PageRequest) (database.Page[*Payment], error) {
	after := firstListKey
	if _, err := request.DecodeCursor(&after); err != nil {
		return database.Page[*Payment]{}, err
	}
	sources, conditions := "@ranges", ""
	search := normaliseSearchText(filter.Search)
	var supplierNames []string
	if search != "" {
		var err error
		if supplierNames, err = s.findSearchNames(ctx, businessID, search); err != nil {
			return database.Page[*Payment]{}, err
		}
		if len(supplierNames) > maxSupplierRanges {
			conditions += " AND strpos(search_name, @search) > 0"
		} else {
			sources += " CROSS JOIN unnest(CAST(@names AS text[])) AS matching_name"
			conditions += " AND search_name = matching_name"
		}
	}
	// The other states equal their indexed_state, and omitting the test spares a read of each row.
	if filter.State != nil && listGroups[*filter.State] == listGroups[StateScheduled] {
		conditions += " AND state = @state"
	}
	query := `
		SELECT payments.* FROM (
			SELECT row_set.list_group, candidate.* FROM ` + sources + ` CROSS JOIN LATERAL (
				SELECT list_order, id FROM payments
				WHERE business_id = @business AND indexed_state = row_set.indexed_state
					AND (list_order, id) < (row_set.before_order, row_set.before_id)` + conditions + `
				ORDER BY list_order DESC, id DESC LIMIT @limit
			) AS candidate
			ORDER BY list_group, list_order DESC, id DESC LIMIT @limit
		) AS page JOIN payments USING (id)
		ORDER BY page.list_group, page.list_order DESC, id DESC`

	payments, err := s.readPayments(ctx, businessID, query, map[string]any{
		"business": businessID, "ranges": buildIndexRanges(filter.State, after),
		"search": search, "names": database.NewArray(supplierNames), "state": filter.State, "limit": request.GetLimit() + 1,
	})
	return database.BuildPage(payments, request, func(payment *Payment) any {
		return listKey{ListGroup: listGroups[payment.State], ListOrder: payment.ListOrder, ID: payment.ID}
	}), err
}

// findSearchNames returns the business's supplier names that contain search, up to one more than maxSupplierRanges.
func (s *Service) findSearchNames(ctx context.Context, businessID uuid.UUID, search string) ([]string, error) {
	var names []string
	err := s.db.WithContext(ctx).
		Raw(`SELECT search_name FROM payment_search_names WHERE business_id = ? AND strpos(search_name, ?) > 0 LIMIT ?`,
			businessID, search, maxSupplierRanges+1).Scan(&names).Error
	if err != nil {
		return nil, fmt.Errorf("find supplier names businessID=%s: %w", businessID, err)
	}
	return names, nil
}

// buildIndexRanges returns, for each value of payments.indexed_state that can follow after, where its scan starts.
func buildIndexRanges(stateFilter *State, after listKey) *database.RowSet {
	indexedStates := []State{StateFailed, StateDraft, StateScheduled, StatePaid, StateCancelled}
	if stateFilter != nil {
		indexedStates = []State{*stateFilter}
		if *stateFilter == StateProcessing {
			indexedStates = []State{StateScheduled}
		}
	}
	ranges := database.NewRowSet("indexed_state payment_state, list_group integer, before_order integer, before_id uuid")
	for _, state := range indexedStates {
		if group := listGroups[state]; group == after.ListGroup {
			ranges.Append(state, group, after.ListOrder, after.ID)
		} else if group > after.ListGroup {
			ranges.Append(state, group, firstListKey.ListOrder, firstListKey.ID)
		}
	}
	return ranges
}

// readPayments loads the payments that query selects, for display.
func (s *Service) readPayments(ctx context.Context, businessID uuid.UUID, query string, arguments ...any) ([]*Payment, error) {
	var payments []*Payment
	err := s.readSnapshot(ctx, func(tx *gorm.DB) (err error) {
		if payments, err = loadPayments(tx, query, arguments...); err != nil {
			return err
		}
		return setShortfalls(tx, businessID, payments...)
	})
	return payments, err
}

// normaliseSearchText folds case, accents, typographic punctuation and runs of spaces.
func normaliseSearchText(text string) string {
	var folded strings.Builder
	for _, character := range text {
		transliterated := unidecode.Unidecode(string(character))
		switch {
		case unicode.IsControl(character):
			folded.WriteByte(' ')
		case transliterated == "" && !unicode.IsMark(character):
			// A symbol without a transliteration stays, or a search for it would match every supplier.
			folded.WriteRune(character)
		default:
			folded.WriteString(transliterated)
		}
	}
	return strings.Join(strings.Fields(strings.ToLower(folded.String())), " ")
}
