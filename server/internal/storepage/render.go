package storepage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/url"

	"github.com/labstack/echo/v4"

	"arribo/server/internal/photo"
)

const (
	layoutTemplateName = "layout.gohtml"
	// fullListingBytes is about the size of the largest page.
	fullListingBytes = 32 << 10
)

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

func executeTemplate(page *template.Template, view any) (*document, error) {
	body := bytes.NewBuffer(make([]byte, 0, fullListingBytes))
	if err := page.Execute(body, view); err != nil {
		return nil, fmt.Errorf("render %T: %w", view, err)
	}
	return newDocument(echo.MIMETextHTMLCharsetUTF8, body.Bytes()), nil
}
