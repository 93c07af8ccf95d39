package storepage

import (
	"maps"
	"net/url"

	"github.com/labstack/echo/v4"
	"golang.org/x/text/language"
)

const languageParameter = "lang"

// The two lists have the same order. The first language is the default.
var (
	catalogs        = []*messages{&spanishMessages, &englishMessages}
	languageMatcher = language.NewMatcher([]language.Tag{language.Spanish, language.English})
)

// locale is the language of a page and the way in which the visitor chose it.
type locale struct {
	text *messages
	// isExplicit is true when the URL names the language. The page's links then name it too, which
	// keeps the choice without a cookie.
	isExplicit bool
}

func negotiateLocale(c echo.Context) locale {
	for _, text := range catalogs {
		if c.QueryParam(languageParameter) == text.LanguageCode {
			return locale{text: text, isExplicit: true}
		}
	}
	_, index := language.MatchStrings(languageMatcher, c.Request().Header.Get("Accept-Language"))
	return locale{text: catalogs[index]}
}

// getAlternate returns the locale that the page's language switch selects.
func (l locale) getAlternate() locale {
	if l.text == &spanishMessages {
		return locale{text: &englishMessages, isExplicit: true}
	}
	return locale{text: &spanishMessages, isExplicit: true}
}

// buildURL returns a relative URL that opens in this locale. query may be nil.
func (l locale) buildURL(path string, query url.Values) string {
	localizedQuery := url.Values{}
	maps.Copy(localizedQuery, query)
	if l.isExplicit {
		localizedQuery.Set(languageParameter, l.text.LanguageCode)
	}
	return appendQuery(path, localizedQuery)
}
