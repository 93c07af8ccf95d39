package storepage

import (
	"net/url"
	"strconv"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"arribo/server/internal/storefront"
)

const (
	searchParameter = "q"
	pageParameter   = "page"

	// maxSearchLength is in characters, and equals the longest product name.
	maxSearchLength = 80
)

func buildProductPath(username string, productID uuid.UUID) string {
	return storefront.BuildPath(username) + "/products/" + productID.String()
}

// buildListingQuery omits default values, so that each listing has one URL.
func buildListingQuery(searchText string, pageNumber int) url.Values {
	query := url.Values{}
	if searchText != "" {
		query.Set(searchParameter, searchText)
	}
	if pageNumber > 1 {
		query.Set(pageParameter, strconv.Itoa(pageNumber))
	}
	return query
}

func appendQuery(path string, query url.Values) string {
	if len(query) == 0 {
		return path
	}
	return path + "?" + query.Encode()
}

// parseSearchText returns the printable words of the search, separated by single spaces.
func parseSearchText(c echo.Context) string {
	characters := []rune(c.QueryParam(searchParameter))
	text := string(characters[:min(len(characters), maxSearchLength)])
	return strings.Join(strings.FieldsFunc(text, isWordSeparator), " ")
}

func isWordSeparator(character rune) bool {
	return character == ' ' || !unicode.IsPrint(character)
}

// parsePageNumber returns 1 when the parameter is absent or not a positive integer.
func parsePageNumber(c echo.Context) int {
	pageNumber, err := strconv.Atoi(c.QueryParam(pageParameter))
	if err != nil {
		return 1
	}
	return max(1, pageNumber)
}
