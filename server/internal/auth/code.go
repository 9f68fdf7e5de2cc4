package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"errors"
	"fmt"
	"html/template"
	"math/big"
	"net/url"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"billwren/internal/account"
	"billwren/internal/apperror"
	"billwren/internal/database"
	"billwren/internal/mail"
	"billwren/internal/outbox"
	"billwren/internal/plaintext"
)

// OutboxKindSendCode is the job that emails a code. The target is the sign-in request's ID.
const OutboxKindSendCode = "auth.send_code"

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
)

var (
	codePattern = regexp.MustCompile(`^[0-9]{6}$`)

	errCodeMalformed = apperror.NewInvalid("code_incorrect", "Enter the 6-digit code from the email.")
	errCodeIncorrect = apperror.NewInvalid("code_incorrect", "That code isn't right. Check the latest email and try again.")
	errCodeExpired   = apperror.NewInvalid("code_expired", "That code has expired or been used. Ask for a new one.")
	errCodeExhausted = apperror.NewInvalid("code_expired", "Too many wrong tries. Ask for a new code.")
	errNoAccount     = apperror.NewForbidden("account_not_found", "No account found. Sign up on the web")
)

type signInRequest struct {
	Email        string `gorm:"primaryKey"`
	ID           uuid.UUID
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode replaces any earlier code for address and queues the email. It never reads the users
// table, so neither its result nor its duration shows whether the address has an account.
func (s *Service) RequestCode(ctx context.Context, address, clientIP string) error {
	email, err := account.NormaliseEmail(address)
	if err != nil {
		return err
	}
	err = s.enforceRateLimits(ctx,
		rateLimit{"code ip " + getNetworkKey(clientIP), s.settings.SignInLimitPerIP, rateLimitWindow},
		rateLimit{"code address " + email, s.settings.SignInLimitPerAddress, rateLimitWindow},
		rateLimit{"code address daily " + email, s.settings.SignInLimitPerAddress * dailyLimitFactor, 24 * time.Hour})
	if err != nil {
		return err
	}
	now, requestID := s.clock.Now(), database.NewID()
	var batch database.Batch
	batch.Add(`
		INSERT INTO sign_in_requests (email, id, attempt_count, expires_at) VALUES (?, ?, 0, ?)
		ON CONFLICT (email) DO UPDATE SET id = excluded.id, code_hash = NULL, attempt_count = 0, expires_at = excluded.expires_at`,
		email, requestID, now.Add(codeLifetime))
	outbox.AddToBatch(&batch, now, outbox.Message{Kind: OutboxKindSendCode, TargetID: requestID})
	if err := batch.Exec(s.db.WithContext(ctx)); err != nil {
		return fmt.Errorf("store sign-in request: %w", err)
	}
	return nil
}

// SendCode generates and emails the code of a sign-in request that is still current. Generating it here
// keeps the plain code out of the outbox and Redis.
func (s *Service) SendCode(ctx context.Context, job outbox.Job) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	var emails []string
	err = s.db.WithContext(ctx).Raw(`UPDATE sign_in_requests SET code_hash = ? WHERE id = ? AND expires_at > ? RETURNING email`,
		s.hashCode(job.TargetID, code), job.TargetID, s.clock.Now()).Scan(&emails).Error
	if err != nil {
		return fmt.Errorf("store code hash of sign-in request id=%s: %w", job.TargetID, err)
	}
	if len(emails) == 0 {
		return nil
	}
	return s.mail.SendMessage(ctx, buildCodeMessage(emails[0], code))
}

// VerifyCode consumes a correct code and returns the user that it signs in.
func (s *Service) VerifyCode(ctx context.Context, address, typedCode, clientIP string) (account.User, error) {
	email, err := account.NormaliseEmail(address)
	if err != nil {
		return account.User{}, err
	}
	code := plaintext.RemoveSeparators(typedCode)
	if !codePattern.MatchString(code) {
		return account.User{}, errCodeMalformed
	}
	err = s.enforceRateLimits(ctx,
		rateLimit{"verify ip " + getNetworkKey(clientIP), s.settings.SignInLimitPerIP * maxAttemptCount, rateLimitWindow})
	if err != nil {
		return account.User{}, err
	}
	if err := s.consumeCode(ctx, email, code); err != nil {
		return account.User{}, err
	}
	user, err := account.FindMemberByEmail(s.db.WithContext(ctx), email)
	if errors.Is(err, account.ErrUserNotFound) {
		return account.User{}, errNoAccount
	}
	return user, err
}

// consumeCode counts the attempt before it compares, so simultaneous guesses cannot exceed the limit.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	db := s.db.WithContext(ctx)
	var request signInRequest
	attempt := db.Model(&request).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > ?", email, s.clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if attempt.Error != nil {
		return fmt.Errorf("count sign-in attempt: %w", attempt.Error)
	}
	if attempt.RowsAffected == 0 {
		return errCodeExpired
	}
	isCorrect := subtle.ConstantTimeCompare(request.CodeHash, s.hashCode(request.ID, code)) == 1
	if request.AttemptCount > maxAttemptCount || (!isCorrect && request.AttemptCount == maxAttemptCount) {
		return errCodeExhausted
	}
	if !isCorrect {
		return errCodeIncorrect
	}
	deletion := db.Exec(`DELETE FROM sign_in_requests WHERE id = ?`, request.ID)
	if deletion.Error != nil {
		return fmt.Errorf("delete sign-in request id=%s: %w", request.ID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return errCodeExpired
	}
	return nil
}

func (s *Service) hashCode(requestID uuid.UUID, code string) []byte {
	return s.hashText("code " + requestID.String() + code)
}

// buildCodeMessage links into the app, which posts the code. A mail scanner that follows the link
// therefore consumes nothing.
func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:          email,
		Subject:     "Your Billwren sign-in code",
		Heading:     "Sign in to Billwren",
		Paragraphs:  []string{"Enter this code in the app. It works once and expires in 10 minutes."},
		Code:        code,
		ActionLabel: "Sign in on this phone",
		ActionURL:   template.URL("billwren://sign-in?email=" + url.QueryEscape(email) + "&code=" + code),
		Footnote:    "Never share this code. Billwren will never ask you for it. If you didn't try to sign in, you can ignore this email.",
	}
}
