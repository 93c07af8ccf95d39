package storepage

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func renderKilobytePage(ctx context.Context) (*document, error) {
	return &document{body: make([]byte, 1000)}, ctx.Err()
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
	_, err := cache.getOrRender(t.Context(), pageKey{}, func(context.Context) (*document, error) { return nil, assert.AnError })
	require.ErrorIs(t, err, assert.AnError)

	_, err = cache.getOrRender(t.Context(), pageKey{}, renderKilobytePage)

	assert.NoError(t, err)
}

func TestPageCacheFinishesRenderingWhenTheClientDisconnects(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := newPageCache(10_000).getOrRender(ctx, pageKey{}, renderKilobytePage)

	assert.NoError(t, err)
}
