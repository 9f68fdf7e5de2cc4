package account

import (
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/apperror"
	"billwren/internal/database"
	"billwren/internal/plaintext"
)

const maxEmailLength = 254

// ErrUserNotFound is returned when no user matches.
var ErrUserNotFound = errors.New("user not found")

// User is a person who can sign in.
type User struct {
	ID uuid.UUID
	// Email is nil once the person is erased.
	Email            *string
	BiometricEnabled bool
	CreatedAt        time.Time
}

// NormaliseEmail returns address in lower case, without surrounding spaces or the invisible characters
// that pasting adds. It refuses a malformed one.
func NormaliseEmail(address string) (string, error) {
	email := strings.ToLower(plaintext.NormaliseLine(address))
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

// FindMemberByEmail returns the user at a normalised address, if that user belongs to a business.
func FindMemberByEmail(tx *gorm.DB, email string) (User, error) {
	var user User
	err := tx.Take(&user, "email = ? AND EXISTS (SELECT FROM memberships WHERE user_id = users.id)", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("read user by email: %w", err)
	}
	return user, nil
}

// EraseUser removes a user's email and memberships. The anonymous row stays for the financial records
// that reference it.
func EraseUser(tx *gorm.DB, id uuid.UUID) error {
	var batch database.Batch
	batch.Add(`DELETE FROM memberships WHERE user_id = ?`, id)
	batch.Add(`UPDATE users SET email = NULL, biometric_enabled = false WHERE id = ?`, id)
	if err := batch.Exec(tx); err != nil {
		return fmt.Errorf("erase user id=%s: %w", id, err)
	}
	return nil
}
