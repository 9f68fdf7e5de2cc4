package notification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
)

// RedactAddress removes an erased person's email address from the notifications of the given businesses.
func RedactAddress(tx *gorm.DB, businessIDs []uuid.UUID, email string) error {
	// The leading space keeps a longer address that ends in email intact.
	err := tx.Exec(`
		UPDATE notifications SET body = replace(body, ?, ' a former member')
		WHERE user_id IN (SELECT user_id FROM memberships WHERE business_id = ANY (?::uuid[])) AND strpos(body, ?) > 0
			AND business_id = ANY (?::uuid[])`,
		" "+email, database.NewUUIDArray(businessIDs), " "+email, database.NewUUIDArray(businessIDs)).Error
	if err != nil {
		return fmt.Errorf("redact notifications business_count=%d: %w", len(businessIDs), err)
	}
	return nil
}
