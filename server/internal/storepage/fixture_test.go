package storepage_test

import (
	"bytes"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/clock"
	"arribo/server/internal/storefront"
	"arribo/server/internal/storepage"
	"arribo/server/test/testdatabase"
)

const (
	baseURL   = "https://arribo.example"
	storePath = "/@tecno-sur"
)

// fixture is a published store, changed through storefront.Service as its owner would change it.
type fixture struct {
	t          *testing.T
	db         *gorm.DB
	router     *echo.Echo
	service    *storefront.Service
	ownerID    uuid.UUID
	storeInput storefront.StoreInput
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	db := testdatabase.Open(t)
	base := &fixture{t: t, db: db, service: storefront.NewService(db, clock.System{})}
	return base.startReplica().createStore("tecno-sur")
}

// startReplica returns a fixture of the same store with another handler and page cache.
func (f *fixture) startReplica() *fixture {
	f.t.Helper()
	handler, err := storepage.NewHandler(storefront.NewPublicCatalog(f.db), baseURL)
	require.NoError(f.t, err)
	replica := *f
	replica.router = echo.New()
	handler.Register(replica.router)
	return &replica
}

// createStore returns a fixture of a new owner's store on the same handler.
func (f *fixture) createStore(username string) *fixture {
	f.t.Helper()
	store := *f
	store.ownerID = uuid.New()
	store.storeInput = storefront.StoreInput{Username: username, Name: "Tecno Sur", ContactNumber: "987654321", Published: new(true)}
	require.NoError(f.t, f.db.Exec("INSERT INTO accounts (id, email) VALUES (?, ?)", store.ownerID, username+"@example.com").Error)
	store.saveStore()
	return &store
}

func (f *fixture) saveStore() {
	f.t.Helper()
	_, err := f.service.SaveStore(f.t.Context(), f.ownerID, f.storeInput)
	require.NoError(f.t, err)
}

// createProduct creates a visible product at S/ 89.00 with 10 in stock, then applies changes.
func (f *fixture) createProduct(name string, changes ...storefront.ProductChanges) storefront.Product {
	f.t.Helper()
	fields := storefront.ProductChanges{Name: &name, PricePen: parsePrice("89"), Stock: new(10)}
	product, err := f.service.CreateProduct(f.t.Context(), f.ownerID, fields, nil)
	require.NoError(f.t, err)
	for _, change := range changes {
		f.updateProduct(product, change)
	}
	return product
}

// createProducts creates "Producto 1" to "Producto count", which the listing shows in that order.
func (f *fixture) createProducts(count int) {
	f.t.Helper()
	for number := count; number > 0; number-- {
		f.createProduct(fmt.Sprintf("Producto %d", number))
	}
}

func (f *fixture) updateProduct(product storefront.Product, changes storefront.ProductChanges) {
	f.t.Helper()
	_, err := f.service.UpdateProduct(f.t.Context(), f.ownerID, product.ID, changes)
	require.NoError(f.t, err)
}

func (f *fixture) createPhoto() uuid.UUID {
	f.t.Helper()
	id := uuid.New()
	require.NoError(f.t, f.db.Exec("INSERT INTO photos (id, owner_id, width, height) VALUES (?, ?, 800, 600)", id, f.ownerID).Error)
	return id
}

type response struct {
	*httptest.ResponseRecorder
	*goquery.Document
}

func (f *fixture) get(target string) response {
	f.t.Helper()
	return f.getWithHeader(target, http.Header{})
}

func (f *fixture) getWithHeader(target string, header http.Header) response {
	f.t.Helper()
	request := httptest.NewRequestWithContext(f.t.Context(), http.MethodGet, target, nil)
	request.Header = header
	recorder := httptest.NewRecorder()
	f.router.ServeHTTP(recorder, request)
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(recorder.Body.Bytes()))
	require.NoError(f.t, err)
	return response{ResponseRecorder: recorder, Document: document}
}

func (r response) getText(selector string) string {
	return strings.TrimSpace(r.Find(selector).First().Text())
}

func (r response) getAttribute(selector, name string) string {
	return r.Find(selector).AttrOr(name, "")
}

func (r response) getOpenGraphValue(name string) string {
	return r.getAttribute(`meta[property="og:`+name+`"]`, "content")
}

func (r response) listTexts(selector string) []string {
	return r.Find(selector).Map(func(_ int, element *goquery.Selection) string { return element.Text() })
}

func (r response) listProductNames() []string {
	return r.listTexts(".card h3")
}

func parsePrice(text string) *decimal.Decimal {
	return new(decimal.RequireFromString(text))
}

func buildProductPath(product storefront.Product) string {
	return storePath + "/products/" + product.ID.String()
}

func decodeWhatsAppMessage(t *testing.T, link string) string {
	t.Helper()
	encodedMessage, hasPrefix := strings.CutPrefix(link, "https://wa.me/51987654321?text=")
	require.True(t, hasPrefix, "expected a link to the store's chat, got %q", link)
	require.Regexp(t, `^[\w.~%-]+$`, encodedMessage, "expected every reserved character to be percent-encoded")
	message, err := url.PathUnescape(encodedMessage)
	require.NoError(t, err)
	return message
}
