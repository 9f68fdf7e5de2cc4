package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/account"
	"billwren/internal/apperror"
	"billwren/internal/database"
	"billwren/internal/event"
)

var (
	errSessionEnded   = apperror.NewUnauthenticated("unauthenticated", "Your session has ended. Sign in again.")
	errAccountDeleted = apperror.NewUnauthenticated("account_deleted", "Your data has been deleted.")
)

// Identity is an authenticated session.
type Identity struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	// Role is the user's role in the requested business, and empty when the user is not a member of it.
	Role account.Role
}

// CreateSession starts a session for a user whose code was verified, and returns its bearer token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	now, sessionID := s.clock.Now(), database.NewID()
	expiresAt := now.Add(s.settings.SessionLifetime)
	err := s.db.WithContext(ctx).Exec(`INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES (?, ?, ?, ?)`,
		sessionID, userID, now, expiresAt).Error
	if err != nil {
		return "", fmt.Errorf("insert session user_id=%s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.settings.SessionSecret))
}

// Authenticate checks token, and reads its session and its user's role in businessID in one query.
// businessID is uuid.Nil for a request that concerns no business.
func (s *Service) Authenticate(ctx context.Context, token string, businessID uuid.UUID) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.settings.SessionSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return Identity{}, errSessionEnded
	}
	var identity Identity
	result := s.db.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, sessions.user_id, coalesce(role, '') AS role
		FROM sessions LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND business_id = ?
		WHERE sessions.id = ?`, businessID, claims.ID).Scan(&identity)
	if result.Error != nil {
		return Identity{}, fmt.Errorf("read session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Identity{}, s.describeRevokedSession(ctx, claims.Subject)
	}
	return identity, nil
}

// describeRevokedSession tells an erased user apart, so that the app can show that the deletion is done.
func (s *Service) describeRevokedSession(ctx context.Context, userID string) error {
	var isErased bool
	if err := s.db.WithContext(ctx).Raw(`SELECT email IS NULL FROM users WHERE id = ?`, userID).Scan(&isErased).Error; err != nil {
		return fmt.Errorf("read user id=%s: %w", userID, err)
	}
	if isErased {
		return errAccountDeleted
	}
	return errSessionEnded
}

// SignOut revokes a session, with its push token and its event streams.
func (s *Service) SignOut(ctx context.Context, identity Identity) error {
	var batch database.Batch
	batch.Add(`DELETE FROM sessions WHERE id = ?`, identity.SessionID)
	event.AddToBatch(&batch, event.Event{Type: event.TypeAccess, ID: identity.UserID})
	if err := batch.Exec(s.db.WithContext(ctx)); err != nil {
		return fmt.Errorf("delete session user_id=%s: %w", identity.UserID, err)
	}
	return nil
}

// SetPushToken registers the session's phone. Any other session loses the token, so a phone that changes
// hands stops receiving the previous user's pushes.
func (s *Service) SetPushToken(ctx context.Context, identity Identity, pushToken, platform string) error {
	var batch database.Batch
	batch.Add(`UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ? AND id <> ?`, pushToken, identity.SessionID)
	batch.Add(`UPDATE sessions SET push_token = ?, push_platform = ? WHERE id = ?`, pushToken, platform, identity.SessionID)
	if err := batch.Exec(s.db.WithContext(ctx)); err != nil {
		return fmt.Errorf("store push token user_id=%s: %w", identity.UserID, err)
	}
	return nil
}

// EraseCredentials deletes a user's sessions, push tokens and pending sign-in request.
func EraseCredentials(tx *gorm.DB, userID uuid.UUID, email string) error {
	var batch database.Batch
	batch.Add(`DELETE FROM sessions WHERE user_id = ?`, userID)
	batch.Add(`DELETE FROM sign_in_requests WHERE email = ?`, email)
	event.AddToBatch(&batch, event.Event{Type: event.TypeAccess, ID: userID})
	if err := batch.Exec(tx); err != nil {
		return fmt.Errorf("delete credentials user_id=%s: %w", userID, err)
	}
	return nil
}
