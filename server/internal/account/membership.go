package account

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
	"billwren/internal/event"
)

// Member is a user's membership of one business.
type Member struct {
	UserID uuid.UUID
	Email  string
	Role   Role
}

// SetMember gives the user at address a role in a business, creating the user if there is none.
// It refuses to demote the last owner.
func SetMember(tx *gorm.DB, now time.Time, businessID uuid.UUID, address string, role Role) (Actor, error) {
	if !slices.Contains([]Role{RoleOwner, RoleApprover, RoleViewer}, role) {
		return Actor{}, fmt.Errorf("role=%q is not owner, approver or viewer", role)
	}
	email, err := NormaliseEmail(address)
	if err != nil {
		return Actor{}, err
	}
	members, err := lockMembers(tx, businessID)
	if err != nil {
		return Actor{}, err
	}
	if role != RoleOwner && IsSoleOwner(members, email) {
		return Actor{}, newSoleOwnerError(email)
	}
	var actor Actor
	err = tx.Raw(`
		WITH member AS (
			INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id)
		INSERT INTO memberships (user_id, business_id, role) SELECT id, ?::uuid, ?::text FROM member
		ON CONFLICT (user_id, business_id) DO UPDATE SET role = excluded.role
		RETURNING user_id, business_id, role`,
		database.NewID(), email, now, businessID, string(role)).Scan(&actor).Error
	if err != nil {
		return Actor{}, fmt.Errorf("upsert membership business_id=%s: %w", businessID, err)
	}
	return actor, event.Publish(tx, event.Event{Type: event.TypeAccess, ID: actor.UserID})
}

// RemoveMember ends a membership and returns the user's ID. It refuses to remove the last owner.
func RemoveMember(tx *gorm.DB, businessID uuid.UUID, address string) (uuid.UUID, error) {
	email, err := NormaliseEmail(address)
	if err != nil {
		return uuid.Nil, err
	}
	members, err := lockMembers(tx, businessID)
	if err != nil {
		return uuid.Nil, err
	}
	index := slices.IndexFunc(members, func(member Member) bool { return member.Email == email })
	if index < 0 {
		return uuid.Nil, fmt.Errorf("email=%s is not a member of business id=%s", email, businessID)
	}
	if IsSoleOwner(members, email) {
		return uuid.Nil, newSoleOwnerError(email)
	}
	userID := members[index].UserID
	if err := tx.Exec(`DELETE FROM memberships WHERE user_id = ? AND business_id = ?`, userID, businessID).Error; err != nil {
		return uuid.Nil, fmt.Errorf("delete membership user_id=%s business_id=%s: %w", userID, businessID, err)
	}
	return userID, event.Publish(tx, event.Event{Type: event.TypeAccess, ID: userID})
}

// ListMembers returns a business's members in order of email.
func ListMembers(tx *gorm.DB, businessID uuid.UUID) ([]Member, error) {
	var members []Member
	err := tx.Raw(`
		SELECT user_id, email, role FROM memberships JOIN users ON users.id = user_id
		WHERE business_id = ? ORDER BY email`, businessID).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list members business_id=%s: %w", businessID, err)
	}
	return members, nil
}

// ListUserBusinessIDs returns the businesses that a user belongs to, in ID order, which is the lock order.
func ListUserBusinessIDs(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := tx.Raw(`SELECT business_id FROM memberships WHERE user_id = ? ORDER BY business_id`, userID).Scan(&ids).Error
	if err != nil {
		return nil, fmt.Errorf("list memberships user_id=%s: %w", userID, err)
	}
	return ids, nil
}

// IsSoleOwner reports whether email is the only owner among members.
func IsSoleOwner(members []Member, email string) bool {
	var ownerEmails []string
	for _, member := range members {
		if member.Role == RoleOwner {
			ownerEmails = append(ownerEmails, member.Email)
		}
	}
	return slices.Equal(ownerEmails, []string{email})
}

func lockMembers(tx *gorm.DB, businessID uuid.UUID) ([]Member, error) {
	if _, err := LockBusiness(tx, businessID); err != nil {
		return nil, fmt.Errorf("lock business id=%s: %w", businessID, err)
	}
	return ListMembers(tx, businessID)
}

func newSoleOwnerError(email string) error {
	return fmt.Errorf("email=%s is the only owner: add another owner first", email)
}
