import type { TFunction } from 'i18next';

import { ARTICLE_SECTION_IDS, type TermId } from './articles';
import { matchStems } from './matchStems';
import { splitIntoStems } from './splitIntoStems';

const TERM_IDS = Object.values(ARTICLE_SECTION_IDS).flat();

/** Returns the sections whose title matches `query` or, if there is none, those whose body does. */
export function searchTerms(t: TFunction<'importGuide'>, query: string): TermId[] {
  const queryStems = splitIntoStems(query);
  if (queryStems.length === 0) return [];

  const findMatches = (field: 'title' | 'body') =>
    TERM_IDS.filter((termId) =>
      matchStems(splitIntoStems(t(`sections.${termId}.${field}`)), queryStems),
    );
  const titleMatches = findMatches('title');
  return titleMatches.length > 0 ? titleMatches : findMatches('body');
}
