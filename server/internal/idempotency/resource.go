package idempotency

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SetResourceID replaces the resource of a key that tx has claimed. It serves a request that learns only under a
// later lock that it changes an existing resource instead of creating one.
func SetResourceID(tx *gorm.DB, businessID uuid.UUID, key string, resourceID uuid.UUID) error {
	err := tx.Exec(`UPDATE idempotency_keys SET resource_id = ? WHERE business_id = ? AND key = ?`,
		resourceID, businessID, key).Error
	if err != nil {
		return fmt.Errorf("set resource of idempotency key resourceID=%s: %w", resourceID, err)
	}
	return nil
}
