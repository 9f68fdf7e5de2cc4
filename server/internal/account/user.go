package account

import (
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/apperror"
)

const maxEmailLength = 254

// User is a person who can sign in.
type User struct {
	ID uuid.UUID
	// Email is nil once the person is erased.
	Email            *string
	BiometricEnabled bool
	PushToken        *string
	CreatedAt        time.Time
}

// NormaliseEmail returns address trimmed and in lower case, or refuses a malformed one.
func NormaliseEmail(address string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(address))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailLength || !strings.Contains(domain, ".") {
		return "", apperror.NewInvalidField("email", "Enter an email address, like name@business.com.au.")
	}
	return email, nil
}

// GetUser returns the user with the given ID.
func GetUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	var user User
	if err := tx.Take(&user, "id = ?", id).Error; err != nil {
		return User{}, fmt.Errorf("read user id=%s: %w", id, err)
	}
	return user, nil
}
