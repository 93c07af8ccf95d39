package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"arribo/server/internal/ratelimit"
)

const codeRequestTimeout = 10 * time.Second

var (
	emailIntervalRule = ratelimit.Rule{Name: "sign-in-email-interval", Limit: 1, Window: time.Minute}
	emailDailyRule    = ratelimit.Rule{Name: "sign-in-email-daily", Limit: 10, Window: 24 * time.Hour}
)

// CodeRequest asks for a sign-in code.
type CodeRequest struct {
	Email    string
	Language string
	ClientID string
}

// RequestCode emails a new code, which replaces the previous one. It never reads the accounts
// table, so neither its result nor its duration reveals whether an account exists.
func (s *Service) RequestCode(ctx context.Context, request CodeRequest) error {
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	// A client that disconnects must not get a refund for a message that is delivered anyway.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), codeRequestTimeout)
	defer cancel()

	if err := s.consumeRequestLimits(ctx, email, request.ClientID); err != nil {
		return err
	}
	if err := s.mailer.SendSignInCode(ctx, CodeMessage{Email: email, Code: code, Language: request.Language}); err != nil {
		return errors.Join(ErrMailUnavailable, err,
			s.limiter.Refund(ctx, emailIntervalRule, email), s.limiter.Refund(ctx, emailDailyRule, email))
	}
	// Storing comes last so that a failed, refunded delivery grants no further attempts.
	return s.storeCode(ctx, email, code)
}

func (s *Service) consumeRequestLimits(ctx context.Context, email, clientID string) error {
	clientRule := ratelimit.Rule{Name: "sign-in-client-codes", Limit: s.options.ClientHourlyCodeLimit, Window: time.Hour}
	if err := s.limiter.Consume(ctx, clientRule, clientID); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, emailIntervalRule, email); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, emailDailyRule, email); err != nil {
		return errors.Join(err, s.limiter.Refund(ctx, emailIntervalRule, email))
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, email, code string) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&signInCode{
		EmailHash: s.hashValues(email),
		CodeHash:  s.hashValues(email, code),
		ExpiresAt: s.clock.Now().Add(CodeLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return nil
}
