package notification

import (
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
)

// RedactAddress removes an erased person's email address from the notifications of the given businesses.
func RedactAddress(tx *gorm.DB, businessIDs []uuid.UUID, email string) error {
	// The boundaries keep a longer address intact, such as sam@cafe.com.au beside sam@cafe.com.
	pattern := " " + regexp.QuoteMeta(email) + `(?!\.?[[:alnum:]-])`
	err := tx.Exec(`
		UPDATE notifications SET body = regexp_replace(body, @pattern, ' a former member', 'g')
		WHERE (user_id, business_id) IN (SELECT user_id, business_id FROM memberships WHERE business_id = ANY (CAST(@businessIDs AS uuid[])))
			AND body ~ @pattern`,
		map[string]any{"pattern": pattern, "businessIDs": database.NewUUIDArray(businessIDs)}).Error
	if err != nil {
		return fmt.Errorf("redact notifications business_count=%d: %w", len(businessIDs), err)
	}
	return nil
}
