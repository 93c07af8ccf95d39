package storepage_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

var navigationHeader = http.Header{"Accept": {"text/html,application/xhtml+xml,*/*;q=0.8"}}

func TestAddressWithoutTheAtSignRedirectsToTheStore(t *testing.T) {
	page := newFixture(t).getWithHeader("/Tecno-Sur/", navigationHeader)

	assert.Equal(t, http.StatusFound, page.Code)
	assert.Equal(t, storePath, page.Header().Get("Location"))
}

func TestUnknownPathShowsABrowserThe404Page(t *testing.T) {
	f := newFixture(t)
	for _, path := range []string{"/", "/@", "/nadie", "/otra/ruta"} {
		page := f.getWithHeader(path, navigationHeader)

		assert.Equal(t, http.StatusNotFound, page.Code, path)
		assert.Equal(t, "Tienda no disponible", page.getText("h1"), path)
	}
}

func TestErrorPageLinksStayOnTheSameHost(t *testing.T) {
	page := newFixture(t).getWithHeader("//example.com/x", navigationHeader)

	assert.Equal(t, "/example.com/x", page.getAttribute("a.button", "href"))
	assert.Equal(t, "/example.com/x?lang=en", page.getAttribute("a.quiet-link", "href"))
}
