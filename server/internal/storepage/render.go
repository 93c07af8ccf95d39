package storepage

import (
	"bytes"
	"cmp"
	"embed"
	"fmt"
	"html/template"
	"net/url"

	"github.com/labstack/echo/v4"

	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

const layoutTemplateName = "layout.gohtml"

//go:embed templates
var templateFiles embed.FS

// renderer turns stores and products into HTML documents.
type renderer struct {
	baseURL         string
	assets          *assetBundle
	listingTemplate *template.Template
	productTemplate *template.Template
	errorTemplate   *template.Template
}

// pageView is the data that the layout of every page needs.
type pageView struct {
	Text  *messages
	Title string
	// AlternateText and AlternateURL are those of the same page in the other language.
	AlternateText *messages
	AlternateURL  string
	IsIndexable   bool
}

// linkPreview is the Open Graph data of a page. Its URLs are absolute.
type linkPreview struct {
	Type        string
	Title       string
	Description string
	URL         string
	ImageURL    string
}

// storeView is the data that the listing and the product page show of their store.
type storeView struct {
	Username          string
	Name              string
	Description       string
	URL               string
	LogoURL           string
	Initials          string
	ContactNumber     string
	ContactURL        string
	PaymentMethods    []storefront.PaymentMethod
	ComplaintsBookURL string
	Cart              cartConfig
}

func newRenderer(baseURL string, assets *assetBundle) *renderer {
	functions := template.FuncMap{
		"buildAssetPath": assets.buildPath,
		"getPreviewSide": func() int { return photo.PreviewSide },
	}
	parsePage := func(fileName string) *template.Template {
		return template.Must(template.New(layoutTemplateName).Funcs(functions).
			ParseFS(templateFiles, "templates/"+layoutTemplateName, "templates/partials/*", "templates/"+fileName))
	}
	return &renderer{
		baseURL:         baseURL,
		assets:          assets,
		listingTemplate: parsePage("listing.gohtml"),
		productTemplate: parsePage("product.gohtml"),
		errorTemplate:   parsePage("error.gohtml"),
	}
}

func newPageView(locale locale, path string, query url.Values) pageView {
	alternate := locale.getAlternate()
	return pageView{Text: locale.text, AlternateText: alternate.text, AlternateURL: alternate.buildURL(path, query)}
}

func (r *renderer) newStoreView(locale locale, store storefront.Store) storeView {
	path := buildStorePath(store.Username)
	return storeView{
		Username:          store.Username,
		Name:              store.Name,
		Description:       store.Description,
		URL:               locale.buildURL(path, nil),
		LogoURL:           buildLogoPath(store, photo.SizeThumbnail),
		Initials:          extractInitials(store.Name),
		ContactNumber:     formatPhoneNumber(store.ContactNumber),
		ContactURL:        buildMessageURL(store.ContactNumber, fmt.Sprintf(locale.text.ContactMessageFormat, store.Name)),
		PaymentMethods:    store.PaymentMethods,
		ComplaintsBookURL: store.ComplaintsBookURL,
		Cart: cartConfig{
			StoreID:      store.ID,
			CheckURL:     locale.buildURL(path+"/cart.json", nil),
			MaxLineCount: maxCartLineCount,
			Messages:     locale.text.CartScript,
		},
	}
}

// selectPreviewImageURL returns the URL of the first path that is not empty, or of the default image.
func (r *renderer) selectPreviewImageURL(paths ...string) string {
	return r.baseURL + cmp.Or(cmp.Or(paths...), r.assets.buildPath("link-preview.jpg"))
}

// buildLogoPath returns "" when the store has no logo.
func buildLogoPath(store storefront.Store, size photo.Size) string {
	if store.LogoPhotoID == nil {
		return ""
	}
	return photo.BuildPath(*store.LogoPhotoID, size)
}

func executeTemplate(page *template.Template, view any) (*document, error) {
	var body bytes.Buffer
	if err := page.Execute(&body, view); err != nil {
		return nil, fmt.Errorf("render %T: %w", view, err)
	}
	return newDocument(echo.MIMETextHTMLCharsetUTF8, body.Bytes()), nil
}
