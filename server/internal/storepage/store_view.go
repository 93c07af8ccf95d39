package storepage

import (
	"fmt"

	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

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
}

func newStoreView(locale locale, store storefront.Store) storeView {
	path := storefront.BuildPath(store.Username)
	return storeView{
		Username:          store.Username,
		Name:              store.Name,
		Description:       store.Description,
		URL:               locale.buildURL(path, nil),
		LogoURL:           buildLogoPath(store, photo.SizeThumbnail),
		Initials:          storefront.ExtractInitials(store.Name),
		ContactNumber:     formatPhoneNumber(store.ContactNumber),
		ContactURL:        buildMessageURL(store.ContactNumber, fmt.Sprintf(locale.text.ContactMessageFormat, store.Name)),
		PaymentMethods:    store.PaymentMethods,
		ComplaintsBookURL: store.ComplaintsBookURL,
	}
}

// buildLogoPath returns "" when the store has no logo.
func buildLogoPath(store storefront.Store, size photo.Size) string {
	if store.LogoPhotoID == nil {
		return ""
	}
	return photo.BuildPath(*store.LogoPhotoID, size)
}
