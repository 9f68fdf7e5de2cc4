package invoice

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
	"billwren/internal/notification"
)

// EraseSender removes a lower-case address from the invoices that it emailed to the given businesses,
// and from the notifications about them.
func EraseSender(tx *gorm.DB, businessIDs []uuid.UUID, email string) error {
	const condition = ` WHERE business_id = ANY (?::uuid[]) AND lower(sender_email) = ?`
	var batch database.Batch
	batch.Add(`UPDATE invoices SET sender_email = NULL`+condition, database.NewUUIDArray(businessIDs), email)
	batch.Add(`UPDATE inbound_emails SET sender_email = NULL`+condition, database.NewUUIDArray(businessIDs), email)
	if err := batch.Exec(tx); err != nil {
		return fmt.Errorf("erase invoice sender business_count=%d: %w", len(businessIDs), err)
	}
	return notification.RedactAddress(tx, businessIDs, email)
}
