package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/clock/clocktest"
	"arribo/server/internal/ratelimit"
	"arribo/server/test/testdatabase"
)

const subject = "seller@example.com"

var onePerMinute = ratelimit.Rule{Name: "one-per-minute", Limit: 1, Window: time.Minute}

type fixture struct {
	limiter *ratelimit.Limiter
	clock   *clocktest.Clock
	db      *gorm.DB
}

// newExhaustedFixture returns a limiter on which subject has no onePerMinute request left.
func newExhaustedFixture(t *testing.T) fixture {
	t.Helper()
	db := testdatabase.Open(t)
	clock := clocktest.New(time.Date(2027, 1, 8, 15, 0, 0, 0, time.UTC))
	limiter := ratelimit.NewLimiter(db, clock, []byte("hash key"))
	require.NoError(t, limiter.Consume(t.Context(), onePerMinute, subject))
	return fixture{limiter: limiter, clock: clock, db: db}
}

func TestConsumePastTheLimitReturnsTheRemainingWindow(t *testing.T) {
	f := newExhaustedFixture(t)
	f.clock.Advance(20 * time.Second)

	err := f.limiter.Consume(t.Context(), onePerMinute, subject)

	var exceeded *ratelimit.ExceededError
	require.ErrorAs(t, err, &exceeded)
	assert.Equal(t, 40*time.Second, exceeded.RetryAfter())
}

func TestConsumeStartsANewWindowAfterExpiry(t *testing.T) {
	f := newExhaustedFixture(t)
	f.clock.Advance(time.Minute)

	require.NoError(t, f.limiter.Consume(t.Context(), onePerMinute, subject))

	assert.ErrorIs(t, f.limiter.Consume(t.Context(), onePerMinute, subject), ratelimit.ErrExceeded)
}

func TestConsumeCountsSubjectsAndRulesSeparately(t *testing.T) {
	f := newExhaustedFixture(t)
	otherRule := ratelimit.Rule{Name: "other", Limit: 1, Window: time.Minute}

	assert.NoError(t, f.limiter.Consume(t.Context(), onePerMinute, "other@example.com"))
	assert.NoError(t, f.limiter.Consume(t.Context(), otherRule, subject))
}

func TestConcurrentRequestsStopExactlyAtTheLimit(t *testing.T) {
	f := newExhaustedFixture(t)
	rule := ratelimit.Rule{Name: "five-per-minute", Limit: 5, Window: time.Minute}
	var allowedCount atomic.Int32

	var group sync.WaitGroup
	for range 50 {
		group.Go(func() {
			if f.limiter.Consume(t.Context(), rule, subject) == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestRefundAllowsOneMoreRequest(t *testing.T) {
	f := newExhaustedFixture(t)

	require.NoError(t, f.limiter.Refund(t.Context(), onePerMinute, subject))

	assert.NoError(t, f.limiter.Consume(t.Context(), onePerMinute, subject))
}

func TestSubjectIsNotStored(t *testing.T) {
	f := newExhaustedFixture(t)

	var storedKey string
	require.NoError(t, f.db.Raw("SELECT key_hash FROM rate_limits").Scan(&storedKey).Error)

	assert.NotEmpty(t, storedKey)
	assert.NotContains(t, storedKey, subject)
}

func TestPurgeExpiredKeepsCurrentWindows(t *testing.T) {
	f := newExhaustedFixture(t)
	f.clock.Advance(time.Minute)
	require.NoError(t, f.limiter.Consume(t.Context(), onePerMinute, "other@example.com"))

	require.NoError(t, f.limiter.PurgeExpired(t.Context()))

	var expiries []time.Time
	require.NoError(t, f.db.Table("rate_limits").Pluck("expires_at", &expiries).Error)
	assert.Equal(t, []time.Time{f.clock.Now().Add(time.Minute)}, expiries)
}

func TestIdentifyClient(t *testing.T) {
	for ipAddress, expected := range map[string]string{
		"203.0.113.7":             "203.0.113.7",
		"::ffff:203.0.113.7":      "203.0.113.7",
		"2001:db8:1:2:aa:bb:cc:1": "2001:db8:1:2::/64",
		"2001:db8:1:3::1":         "2001:db8:1:3::/64",
	} {
		assert.Equal(t, expected, ratelimit.IdentifyClient(ipAddress))
	}
}
