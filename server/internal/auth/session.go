package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SessionLifetime is how long a session token is valid.
const SessionLifetime = 30 * 24 * time.Hour

// Session is one sign-in on one device. Its token is valid only while its row exists.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// AuthenticateToken returns the session of a token, or ErrUnauthorized.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Session{}, fmt.Errorf("%w: %w", ErrUnauthorized, err)
	}
	var session Session
	err = s.db.WithContext(ctx).Take(&session, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// RevokeSession invalidates a session's token on every replica.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&Session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) createSession(tx *gorm.DB, accountID uuid.UUID) (Session, error) {
	session := Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: s.clock.Now().Add(SessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Session{}, fmt.Errorf("create session: %w", err)
	}
	return session, nil
}

func (s *Service) signToken(session Session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.AccountID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.options.TokenSigningKey)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.options.TokenSigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
