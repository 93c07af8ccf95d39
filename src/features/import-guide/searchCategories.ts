import { importGuide as englishCatalog } from '../../i18n/en/importGuide';
import { importGuide as spanishCatalog } from '../../i18n/es/importGuide';
import { CATEGORY_IDS, getPermitAgency, type CategoryId } from './categories';
import { listKeywords } from './categoryKeywords';
import { matchStems } from './matchStems';
import { splitIntoStems } from './splitIntoStems';
import { suggestCategory } from './suggestCategory';

const SEARCH_INDEX = CATEGORY_IDS.map((categoryId) => ({
  categoryId,
  stems: splitIntoStems(
    [
      spanishCatalog.categories[categoryId],
      englishCatalog.categories[categoryId],
      ...listKeywords(categoryId, 'es'),
      ...listKeywords(categoryId, 'en'),
      getPermitAgency(categoryId),
    ].join(' '),
  ),
}));

/**
 * Returns the categories whose names, keywords or agency, in either language, have a word starting
 * with each word of `query`. The category that `query` suggests as a product name comes first.
 */
export function searchCategories(query: string): CategoryId[] {
  const queryStems = splitIntoStems(query);
  const matchingIds = SEARCH_INDEX.filter(({ stems }) => matchStems(stems, queryStems)).map(
    ({ categoryId }) => categoryId,
  );
  return prependSuggestion(matchingIds, query);
}

export function prependSuggestion(categoryIds: CategoryId[], productName: string): CategoryId[] {
  const suggestedId = suggestCategory(productName);
  return suggestedId ? [...new Set([suggestedId, ...categoryIds])] : categoryIds;
}
