package storepage

import (
	"fmt"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCatalogsHaveNoEmptyMessage(t *testing.T) {
	emptyFieldPattern := regexp.MustCompile(`\w+:""`)
	for _, catalog := range catalogs {
		assert.Empty(t, emptyFieldPattern.FindAllString(fmt.Sprintf("%#v", *catalog), -1), catalog.LanguageCode)
	}
}

func TestCatalogsHaveTheSamePlaceholders(t *testing.T) {
	placeholderPattern := regexp.MustCompile(`%[sd]|\{\w+\}`)

	assert.Equal(t,
		placeholderPattern.FindAllString(fmt.Sprint(spanishMessages), -1),
		placeholderPattern.FindAllString(fmt.Sprint(englishMessages), -1))
}
