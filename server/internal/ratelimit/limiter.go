// Package ratelimit keeps one in-memory token bucket per key.
package ratelimit

import (
	"fmt"
	"math"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"
)

const maxKeyCount = 100_000

// ExceededError reports an exhausted limit.
type ExceededError struct {
	LimitName         string
	RetryAfterSeconds int
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("the limit on %s is exceeded; retry after %d s", e.LimitName, e.RetryAfterSeconds)
}

// Limiter is safe for concurrent use.
type Limiter struct {
	name           string
	burst          int
	refillInterval time.Duration
	buckets        *otter.Cache[string, *rate.Limiter]
}

// New returns a Limiter that gives each key burst tokens, and one more every refillInterval.
func New(name string, burst int, refillInterval time.Duration) *Limiter {
	return &Limiter{
		name:           name,
		burst:          burst,
		refillInterval: refillInterval,
		buckets:        otter.Must(&otter.Options[string, *rate.Limiter]{MaximumSize: maxKeyCount}),
	}
}

// Take consumes tokenCount tokens of key, or consumes none and returns an *ExceededError.
func (l *Limiter) Take(key string, tokenCount int) error {
	bucket, _ := l.buckets.ComputeIfAbsent(key, func() (*rate.Limiter, bool) {
		return rate.NewLimiter(rate.Every(l.refillInterval), l.burst), false
	})
	if bucket.AllowN(time.Now(), tokenCount) {
		return nil
	}
	return l.newExceededError(bucket, tokenCount)
}

// Check returns an *ExceededError if key has no token left. It consumes none.
func (l *Limiter) Check(key string) error {
	if bucket, found := l.buckets.GetIfPresent(key); found && bucket.Tokens() < 1 {
		return l.newExceededError(bucket, 1)
	}
	return nil
}

func (l *Limiter) newExceededError(bucket *rate.Limiter, tokenCount int) error {
	waitSeconds := (float64(tokenCount) - bucket.Tokens()) * l.refillInterval.Seconds()
	return &ExceededError{LimitName: l.name, RetryAfterSeconds: max(1, int(math.Ceil(waitSeconds)))}
}
