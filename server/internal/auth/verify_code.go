package auth

import (
	"context"
	"crypto/hmac"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"arribo/server/internal/ratelimit"
)

// CodeVerification is one attempt to sign in.
type CodeVerification struct {
	Email    string
	Code     string
	ClientID string
}

// VerifyCode exchanges a sign-in code for a session token, and creates the account if it is new.
func (s *Service) VerifyCode(ctx context.Context, verification CodeVerification) (token string, err error) {
	email, err := parseEmail(verification.Email)
	if err != nil {
		return "", err
	}
	code, err := parseCode(verification.Code)
	if err != nil {
		return "", err
	}
	clientRule := ratelimit.Rule{Name: "sign-in-client-verifications", Limit: s.options.ClientHourlyVerifyLimit, Window: time.Hour}
	if err := s.limiter.Consume(ctx, clientRule, verification.ClientID); err != nil {
		return "", err
	}
	stored, err := s.consumeAttempt(ctx, email)
	if err != nil {
		return "", err
	}
	if !hmac.Equal(stored.CodeHash, s.hashValues(email, code)) {
		return "", ErrInvalidCode
	}
	// The interval limits unsolicited mail, and this caller has proved to own the address.
	if err := s.limiter.Refund(ctx, emailIntervalRule, email); err != nil {
		return "", err
	}
	session, err := s.redeemCode(ctx, email, stored)
	if err != nil {
		return "", err
	}
	return s.signToken(session)
}

// consumeAttempt counts an attempt and reads the code in one statement, so concurrent guesses
// cannot exceed maxCodeAttempts.
func (s *Service) consumeAttempt(ctx context.Context, email string) (signInCode, error) {
	var stored signInCode
	result := s.db.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("email_hash = ? AND expires_at > ? AND attempt_count < ?", s.hashValues(email), s.clock.Now(), maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return signInCode{}, fmt.Errorf("count sign-in attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return signInCode{}, ErrInvalidCode
	}
	return stored, nil
}

// redeemCode creates a session for the one caller that gets to delete the code.
func (s *Service) redeemCode(ctx context.Context, email string, stored signInCode) (session Session, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Where("email_hash = ? AND code_hash = ?", stored.EmailHash, stored.CodeHash).Delete(&signInCode{})
		if result.Error != nil {
			return fmt.Errorf("delete sign-in code: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrInvalidCode
		}
		accountID, err := s.upsertAccount(tx, email)
		if err != nil {
			return err
		}
		session, err = s.createSession(tx, accountID)
		return err
	})
	return session, err
}
