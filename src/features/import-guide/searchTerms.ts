import { importGuide as englishCatalog } from '../../i18n/en/importGuide';
import { importGuide as spanishCatalog } from '../../i18n/es/importGuide';
import type { Language } from '../../lib/Language';
import { ARTICLE_SECTION_IDS, type TermId } from './articles';
import { matchStems } from './matchStems';
import { splitIntoStems } from './splitIntoStems';

const TERM_IDS = Object.values(ARTICLE_SECTION_IDS).flat();
const SECTIONS = { es: spanishCatalog.sections, en: englishCatalog.sections };

interface IndexEntry {
  termId: TermId;
  titleStems: string[];
  bodyStems: string[];
}

/** Each index is built at the first search in its language, so that it adds nothing to startup. */
const searchIndexes: Partial<Record<Language, IndexEntry[]>> = {};

function buildSearchIndex(language: Language): IndexEntry[] {
  return TERM_IDS.map((termId) => {
    const { title, body } = SECTIONS[language][termId];
    return { termId, titleStems: splitIntoStems(title), bodyStems: splitIntoStems(body) };
  });
}

/** Returns the sections whose title matches `query` or, if there is none, those whose body does. */
export function searchTerms(language: Language, query: string): TermId[] {
  const queryStems = splitIntoStems(query);
  if (queryStems.length === 0) return [];

  const searchIndex = (searchIndexes[language] ??= buildSearchIndex(language));
  const findMatches = (field: 'titleStems' | 'bodyStems') =>
    searchIndex.filter((entry) => matchStems(entry[field], queryStems)).map(({ termId }) => termId);
  const titleMatches = findMatches('titleStems');
  return titleMatches.length > 0 ? titleMatches : findMatches('bodyStems');
}
