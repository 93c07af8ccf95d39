package storepage_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/storefront"
)

func TestUnknownStoreIsA404InBothLanguages(t *testing.T) {
	f := newFixture(t)
	for _, path := range []string{"/@nadie", "/@a%00b", "/@%C3%B1and%C3%BA", "/@nadie/otra/ruta"} {
		t.Run(path, func(t *testing.T) {
			page := f.get(path)

			assert.Equal(t, http.StatusNotFound, page.Code)
			assert.Equal(t, "no-store", page.Header().Get("Cache-Control"))
			assert.Equal(t, "Tienda no disponible", page.getText("h1"))
			assert.Contains(t, page.getText("main [lang=en]"), "Store unavailable")
		})
	}
}

func TestStoreGoesOfflineOnTheNextRequestOfEveryReplica(t *testing.T) {
	for name, takeOffline := range map[string]func(f *fixture){
		"unpublished": func(f *fixture) {
			f.storeInput.Published = new(false)
			f.saveStore()
		},
		"suspended": func(f *fixture) { require.NoError(f.t, f.service.SetSuspended(f.t.Context(), "tecno-sur", true)) },
		"deleted":   func(f *fixture) { require.NoError(f.t, f.service.DeleteStore(f.t.Context(), f.ownerID)) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			replica := f.startReplica()
			paths := []string{storePath, buildProductPath(f.createProduct("Reloj")), storePath + "/cart.json"}
			for _, path := range paths {
				require.Equal(t, http.StatusOK, f.get(path).Code)
				require.Equal(t, http.StatusOK, replica.get(path).Code)
			}

			takeOffline(f)

			for _, path := range paths {
				for _, page := range []response{f.get(path), replica.get(path)} {
					assert.Equal(t, http.StatusNotFound, page.Code, path)
					assert.Equal(t, "Tienda no disponible", page.getText("h1"), path)
					assert.NotContains(t, page.Body.String(), "Tecno Sur", path)
				}
			}
		})
	}
}

func TestUnchangedPageRevalidatesWith304OnAnyReplica(t *testing.T) {
	f := newFixture(t)
	first := f.get(storePath)

	second := f.startReplica().getWithHeader(storePath, http.Header{"If-None-Match": {first.Header().Get("ETag")}})

	assert.Equal(t, "no-cache", first.Header().Get("Cache-Control"))
	assert.Equal(t, http.StatusNotModified, second.Code)
	assert.Zero(t, second.Body.Len())
}

func TestRevalidationReturnsANewPrice(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct("Reloj")
	entityTag := f.get(storePath).Header().Get("ETag")
	f.updateProduct(product, storefront.ProductChanges{PricePen: parsePrice("99")})

	page := f.getWithHeader(storePath, http.Header{"If-None-Match": {entityTag}})

	assert.Equal(t, "S/ 99.00", page.getText(".card .amount"))
}

func TestRecreatedStoreDoesNotGetTheCachedPageOfTheDeletedOne(t *testing.T) {
	f := newFixture(t)
	f.get(storePath)
	require.NoError(t, f.service.DeleteStore(t.Context(), f.ownerID))
	f.storeInput.Name = "Tecno Norte"
	f.saveStore()

	assert.Equal(t, "Tecno Norte", f.get(storePath).getText("h1"))
}

func TestCachedPageCostsOneQuery(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Reloj")
	f.get(storePath)

	assert.Equal(t, 1, f.countQueries(storePath+"?utm_source=instagram"))
}

func TestUncachedListingOfOnePageCostsThreeQueries(t *testing.T) {
	f := newFixture(t)
	f.createProducts(storefront.PublicPageSize)

	assert.Equal(t, 3, f.countQueries(storePath))
}

func (f *fixture) countQueries(target string) (queryCount int) {
	f.t.Helper()
	countQuery := func(*gorm.DB) { queryCount++ }
	require.NoError(f.t, f.db.Callback().Query().Register("count_query", countQuery))
	require.NoError(f.t, f.db.Callback().Row().Register("count_query", countQuery))
	f.get(target)
	return queryCount
}

func TestDatabaseFailureShowsAnErrorPageInsteadOfTheCachedPage(t *testing.T) {
	f := newFixture(t)
	f.get(storePath + "?q=reloj")
	pool, err := f.db.DB()
	require.NoError(t, err)
	require.NoError(t, pool.Close())

	page := f.get(storePath + "?q=reloj")

	assert.Equal(t, http.StatusServiceUnavailable, page.Code)
	assert.Equal(t, "No pudimos cargar la tienda", page.getText("h1"))
	assert.Equal(t, storePath+"?q=reloj", page.getAttribute("a.button", "href"))
	assert.NotContains(t, page.Body.String(), "sql")
}
