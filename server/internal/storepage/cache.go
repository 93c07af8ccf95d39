package storepage

import (
	"compress/gzip"
	"context"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/maypok86/otter/v2"

	"arribo/server/internal/storefront"
)

const maxPageCacheBytes = 64 << 20

// pageKey holds everything on which a page's bytes depend. A change to a store increments its
// version, so an outdated entry is never read again and needs no invalidation.
type pageKey struct {
	storeVersion storefront.StoreVersion
	locale       locale
	// Each encoding is its own entry, because nearly every client takes the one that is a tenth of the size.
	isCompressed bool
	// A listing has a searchText and a pageNumber of 1 or more. A product page has a productID.
	searchText string
	pageNumber int
	productID  uuid.UUID
}

func newPageKey(c echo.Context, version storefront.StoreVersion) pageKey {
	return pageKey{storeVersion: version, locale: negotiateLocale(c), isCompressed: acceptsGzip(c)}
}

type renderFunc func(ctx context.Context, key pageKey) (*document, error)

// pageCache holds rendered pages, up to a total size.
type pageCache struct {
	entries    *otter.Cache[pageKey, *document]
	compressor *compressor
}

func newPageCache(maxBytes uint64) *pageCache {
	entries := otter.Must(&otter.Options[pageKey, *document]{
		MaximumWeight: maxBytes,
		Weigher: func(_ pageKey, page *document) uint32 {
			return uint32(cap(page.body))
		},
	})
	// The default level takes three times as long, to save less than 1 KB of a page.
	return &pageCache{entries: entries, compressor: newCompressor(gzip.BestSpeed)}
}

// getOrRender calls render once for all concurrent misses of key. It does not cache errors.
func (c *pageCache) getOrRender(ctx context.Context, key pageKey, render renderFunc) (*document, error) {
	load := func(ctx context.Context, key pageKey) (*document, error) {
		page, err := render(ctx, key)
		if err != nil || !key.isCompressed {
			return page, err
		}
		return c.compressor.compress(page)
	}
	return c.entries.Get(ctx, key, otter.LoaderFunc[pageKey, *document](load))
}
