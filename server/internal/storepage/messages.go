package storepage

import (
	"fmt"

	"arribo/server/internal/storefront"
)

// messages is the text of the pages in one language. A field that ends in Format is a fmt format.
type messages struct {
	LanguageCode    string
	LanguageName    string
	OpenGraphLocale string

	Contact             string
	PaymentMethodsTitle string
	PaymentMethods      map[storefront.PaymentMethod]string
	HowToOrderTitle     string
	HowToOrder          string
	ContactTitle        string
	ComplaintsBook      string
	MadeWith            string
	StoreSummaryFormat  string

	Search            string
	SubmitSearch      string
	ClearSearch       string
	CatalogTitle      string
	ProductCount      pluralMessage
	SearchTitleFormat string
	Pagination        string
	PageFormat        string
	PreviousPage      string
	NextPage          string

	SoldOut            string
	InStock            string
	LowStock           pluralMessage
	AddToOrder         string
	OrderOne           string
	AskOnWhatsApp      string
	BackToStore        string
	Description        string
	Photos             string
	PhotoFormat        string
	OtherProductsTitle string

	ContactMessageFormat string
	OrderMessageFormat   string
	StockMessageFormat   string
	SearchMessageFormat  string

	EmptyStore         stateMessage
	NoResults          stateMessage
	StoreUnavailable   stateMessage
	ProductUnavailable stateMessage
	ServerFailure      stateMessage

	Cart       cartMessages
	CartScript cartScriptMessages
}

// stateMessage is the text of an empty or error state.
type stateMessage struct {
	Title  string
	Body   string
	Action string
}

type cartMessages struct {
	Title      string
	Review     string
	Close      string
	Order      string
	Total      string
	Hint       string
	Quantity   string
	Increase   string
	Decrease   string
	Remove     string
	Clear      string
	Undo       string
	Changed    string
	CheckError string
	Empty      stateMessage
}

// cartScriptMessages is the text that the cart script completes, by replacing each {placeholder}.
type cartScriptMessages struct {
	OneUnit         string `json:"oneUnit"`
	UnitCount       string `json:"unitCount"`
	UnitPrice       string `json:"unitPrice"`
	StockLimit      string `json:"stockLimit"`
	LineLimit       string `json:"lineLimit"`
	InvalidQuantity string `json:"invalidQuantity"`
	Unavailable     string `json:"unavailable"`
	SoldOut         string `json:"soldOut"`
	Reduced         string `json:"reduced"`
	Repriced        string `json:"repriced"`
}

type pluralMessage struct {
	One         string
	OtherFormat string
}

// FormatCount returns the form of the message for count.
func (m pluralMessage) FormatCount(count int) string {
	if count == 1 {
		return m.One
	}
	return fmt.Sprintf(m.OtherFormat, count)
}
