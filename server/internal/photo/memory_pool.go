package photo

import (
	"context"
	"runtime"

	"golang.org/x/sync/semaphore"
)

const maxDecodesPerPool = 4

// memoryPool admits conversions in arrival order, as many at once as fit in its capacity.
type memoryPool struct {
	capacityBytes int64
	reservations  *semaphore.Weighted
}

func newMemoryPool(capacityBytes int64) *memoryPool {
	return &memoryPool{capacityBytes: capacityBytes, reservations: semaphore.NewWeighted(capacityBytes)}
}

// reserve waits until requiredBytes are free, or the whole pool if that is less.
func (p *memoryPool) reserve(ctx context.Context, requiredBytes int64) (release func(), err error) {
	reservedBytes := min(max(requiredBytes, p.capacityBytes/maxDecodesPerPool), p.capacityBytes)
	if p.reservations.Acquire(ctx, reservedBytes) != nil {
		return nil, context.Cause(ctx)
	}
	return func() {
		// Otherwise the next decode allocates before the collector has freed this one.
		runtime.GC()
		p.reservations.Release(reservedBytes)
	}, nil
}
