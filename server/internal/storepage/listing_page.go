package storepage

import (
	"cmp"
	"fmt"
	"unicode/utf8"

	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

const (
	// priorityCardCount is the grid's first row on a phone, whose photos get the bandwidth first.
	priorityCardCount = 2
	// maxTaglineLength is the number of characters that fit on two lines beside the logo of a phone page.
	maxTaglineLength = 48
)

type listingView struct {
	pageView
	Store   storeView
	Cart    cartConfig
	Preview linkPreview
	// HasTagline is true when the store's description is short enough to go beside the logo.
	HasTagline      bool
	SearchText      string
	MaxSearchLength int
	// SearchMessageURL asks the seller for SearchText on WhatsApp.
	SearchMessageURL string
	// IsLanguageExplicit makes the search form submit the language.
	IsLanguageExplicit bool
	Heading            string
	MatchCount         int
	Cards              []productCard
	// PageLabel is empty when there is one page, and each URL when there is no such page.
	PageLabel       string
	PreviousPageURL string
	NextPageURL     string
}

func (r *renderer) renderListing(locale locale, store storefront.Store, listing storefront.PublicListing, searchText string) (*document, error) {
	path := storefront.BuildPath(store.Username)
	view := listingView{
		pageView:           newPageView(locale, path, buildListingQuery(searchText, listing.PageNumber)),
		Store:              newStoreView(locale, store),
		Cart:               newCartConfig(locale, store, listing.Products),
		Preview:            r.newListingPreview(locale.text, store, listing),
		HasTagline:         store.Description != "" && utf8.RuneCountInString(store.Description) <= maxTaglineLength,
		SearchText:         searchText,
		MaxSearchLength:    maxSearchLength,
		IsLanguageExplicit: locale.isExplicit,
		Heading:            locale.text.CatalogTitle,
		MatchCount:         listing.MatchCount,
	}
	view.Title = store.Name
	view.IsIndexable = searchText == ""
	if searchText != "" {
		view.Heading = fmt.Sprintf(locale.text.SearchTitleFormat, searchText)
		view.Title = view.Heading + " · " + store.Name
		view.SearchMessageURL = buildMessageURL(store.ContactNumber, fmt.Sprintf(locale.text.SearchMessageFormat, searchText))
	}

	for index, product := range listing.Products {
		card := newProductCard(locale, store.Username, product)
		card.HasPriority = index < priorityCardCount
		view.Cards = append(view.Cards, card)
	}

	if listing.PageCount > 1 {
		view.PageLabel = fmt.Sprintf(locale.text.PageFormat, listing.PageNumber, listing.PageCount)
	}
	if listing.PageNumber > 1 {
		view.Title += " · " + view.PageLabel
		view.PreviousPageURL = locale.buildURL(path, buildListingQuery(searchText, listing.PageNumber-1))
	}
	if listing.PageNumber < listing.PageCount {
		view.NextPageURL = locale.buildURL(path, buildListingQuery(searchText, listing.PageNumber+1))
	}
	return executeTemplate(r.listingTemplate, view)
}

func (r *renderer) newListingPreview(text *messages, store storefront.Store, listing storefront.PublicListing) linkPreview {
	imagePaths := []string{buildLogoPath(store, photo.SizePreview)}
	for _, product := range listing.Products {
		imagePaths = append(imagePaths, buildCoverPath(product, photo.SizePreview))
	}
	return linkPreview{
		Type:        "website",
		Title:       store.Name,
		Description: cmp.Or(store.Description, fmt.Sprintf(text.StoreSummaryFormat, store.Name)),
		URL:         r.baseURL + appendQuery(storefront.BuildPath(store.Username), buildListingQuery("", listing.PageNumber)),
		ImageURL:    r.selectPreviewImageURL(imagePaths...),
	}
}
