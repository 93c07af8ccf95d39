package storepage_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNonCanonicalPathRedirects(t *testing.T) {
	f := newFixture(t)
	productPath := buildProductPath(f.createProduct("Reloj"))
	for target, expected := range map[string]string{
		"/@Tecno-Sur":                    storePath,
		"/@tecno-sur/":                   storePath,
		"/@tecno-sur.":                   storePath,
		"/%40tecno-sur":                  storePath,
		"/@TECNO-SUR/?page=2":            storePath + "?page=2",
		"/@tecno-sur/catalogo":           storePath,
		"/@tecno-sur/products":           storePath,
		productPath + "/":                productPath,
		"/%40" + productPath[len("/@"):]: productPath,
	} {
		t.Run(target, func(t *testing.T) {
			assert.Equal(t, expected, f.get(target).Header().Get("Location"))
		})
	}
}

func TestLanguageNegotiation(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct{ query, acceptLanguage, expected string }{
		{"", "", "es"},
		{"", "es-PE,es;q=0.9,en;q=0.8", "es"},
		{"", "es-419,en;q=0.8", "es"},
		{"", "en-US,en;q=0.9,es;q=0.8", "en"},
		{"", "en-GB", "en"},
		{"", "pt-BR", "es"},
		{"", "qu-PE", "es"},
		{"", "*", "es"},
		{"", ";;;", "es"},
		{"?lang=en", "es-PE", "en"},
		{"?lang=es", "en-US", "es"},
		{"?lang=fr", "en-US", "en"},
	} {
		t.Run(testCase.query+" "+testCase.acceptLanguage, func(t *testing.T) {
			page := f.getWithHeader(storePath+testCase.query, http.Header{"Accept-Language": {testCase.acceptLanguage}})

			assert.Equal(t, testCase.expected, page.getAttribute("html", "lang"))
			assert.Contains(t, page.Header().Values("Vary"), "Accept-Language")
		})
	}
}

func TestLanguageSwitchKeepsTheSearch(t *testing.T) {
	page := newFixture(t).get(storePath + "?q=reloj")

	assert.Equal(t, storePath+"?lang=en&q=reloj", page.getAttribute(".language-switch", "href"))
}

func TestPageIsCompressedWhenTheClientAcceptsGzip(t *testing.T) {
	f := newFixture(t)

	page := f.getWithHeader(storePath, http.Header{"Accept-Encoding": {"gzip, br"}})

	require.Equal(t, "gzip", page.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(page.Body)
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, f.get(storePath).Body.String(), string(actual))
}

func TestEveryPageHasAStrictContentSecurityPolicy(t *testing.T) {
	f := newFixture(t)
	for _, path := range []string{storePath, buildProductPath(f.createProduct("Reloj")), "/@nadie"} {
		policy := f.get(path).Header().Get("Content-Security-Policy")

		assert.Contains(t, policy, "default-src 'none'", path)
		assert.NotRegexp(t, `unsafe|\*|:`, policy, path)
	}
}

func TestAssetOfThisReleaseIsImmutable(t *testing.T) {
	f := newFixture(t)

	asset := f.get(f.get(storePath).getAttribute("link[rel=stylesheet]", "href"))

	assert.Equal(t, "text/css; charset=utf-8", asset.Header().Get("Content-Type"))
	assert.Contains(t, asset.Header().Get("Cache-Control"), "immutable")
}

func TestAssetOfAnotherReleaseIsServedWithoutCaching(t *testing.T) {
	asset := newFixture(t).get("/assets/store/0000000000000000/store.css")

	assert.Equal(t, http.StatusOK, asset.Code)
	assert.Equal(t, "no-cache", asset.Header().Get("Cache-Control"))
}

func TestUnknownAssetIsA404(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, newFixture(t).get("/assets/store/0000000000000000/missing.css").Code)
}
