package tracking

import (
	"errors"
	"fmt"
	"time"
)

// The causes of a failed lookup. No error holds a tracking number, because errors are logged.
var (
	ErrInvalidTrackingNumber = errors.New("trackingNumber must be 10 to 39 alphanumerics")
	ErrNotFound              = errors.New("the carrier has no shipment with this tracking number")
	ErrBusy                  = errors.New("the interval between carrier calls has not elapsed")
	ErrQuotaExceeded         = errors.New("the carrier's call quota is exhausted")
	ErrUnavailable           = errors.New("the carrier is unavailable")
	ErrNotConfigured         = errors.New("the carrier's API key is missing or invalid")
)

// RetryAfterError is a refusal that ends after Delay.
type RetryAfterError struct {
	Cause error
	Delay time.Duration
}

func (e *RetryAfterError) Error() string {
	return fmt.Sprintf("%v: retry after %s", e.Cause, e.Delay.Round(time.Millisecond))
}

func (e *RetryAfterError) Unwrap() error { return e.Cause }

// RetryAfter returns Delay, for the Retry-After header.
func (e *RetryAfterError) RetryAfter() time.Duration { return e.Delay }
