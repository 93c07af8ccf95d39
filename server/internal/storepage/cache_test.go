package storepage

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func renderKilobytePage(context.Context, pageKey) (*document, error) {
	return &document{body: make([]byte, 1000)}, nil
}

func TestPageCacheEvictsPagesPastItsSize(t *testing.T) {
	cache := newPageCache(10_000)

	for pageNumber := range 500 {
		_, err := cache.getOrRender(t.Context(), pageKey{pageNumber: pageNumber}, renderKilobytePage)
		require.NoError(t, err)
	}
	cache.entries.CleanUp()

	assert.Equal(t, 10, cache.entries.EstimatedSize())
}

func TestPageCacheRendersAgainAfterAFailure(t *testing.T) {
	cache := newPageCache(10_000)
	_, err := cache.getOrRender(t.Context(), pageKey{}, func(context.Context, pageKey) (*document, error) { return nil, assert.AnError })
	require.ErrorIs(t, err, assert.AnError)

	_, err = cache.getOrRender(t.Context(), pageKey{}, renderKilobytePage)

	assert.NoError(t, err)
}

func TestPageCacheServesAWaitingRequestWhenTheFirstClientDisconnects(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache := newPageCache(10_000)
		firstContext, disconnect := context.WithCancel(t.Context())
		var firstErr, secondErr error
		go func() {
			_, firstErr = cache.getOrRender(firstContext, pageKey{}, func(ctx context.Context, _ pageKey) (*document, error) {
				<-ctx.Done()
				return nil, ctx.Err()
			})
		}()
		synctest.Wait()
		go func() { _, secondErr = cache.getOrRender(t.Context(), pageKey{}, renderKilobytePage) }()
		synctest.Wait()

		disconnect()
		synctest.Wait()

		require.ErrorIs(t, firstErr, context.Canceled)
		assert.NoError(t, secondErr)
	})
}
