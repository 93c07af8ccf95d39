import type { Language } from '../../lib/Language';
import { CATEGORY_IDS, type CategoryId } from './categories';
import { listKeywords } from './categoryKeywords';
import { splitIntoStems } from './splitIntoStems';

type KeywordIndex = ReadonlyMap<string, CategoryId>;

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(splitIntoStems(words));
}

function createKeywordIndex(language: Language): KeywordIndex {
  return new Map(
    CATEGORY_IDS.flatMap((categoryId) =>
      listKeywords(categoryId, language).map(
        (keyword) => [splitIntoStems(keyword).join(' '), categoryId] as const,
      ),
    ),
  );
}

const SPANISH_KEYWORDS = createKeywordIndex('es');
const ENGLISH_KEYWORDS = createKeywordIndex('en');

/** What follows one of these describes the product and does not name it. */
const PREPOSITIONS = createStemSet('para con sin compatible for with without');

const FILLER_WORDS = createStemSet(
  'set kit pack lote par de x mini nuevo nueva original pro max plus ultra gb ml apple samsung xiaomi sony',
);

/** A name with one of these is an accessory or an imitation of the category that it mentions. */
const EXCLUSION_WORDS = createStemSet(
  'funda case carcasa cover estuche mica vidrio screen pantalla soporte holder stand porta cable ' +
    'correa strap pad mando controller tripod lanyard accesorio sticker llavero artificial ' +
    'mold bottle dispenser organizer bit',
);

const TOY_WORDS = createStemSet('juguete');

/** "segunda" and "second" stand for "de segunda mano" and "second hand". */
const USED_WORDS = createStemSet('usado usada segunda used second secondhand');

function isContentStem(stem: string): boolean {
  return !FILLER_WORDS.has(stem) && !/^\d/.test(stem);
}

function extractNounPhrase(productName: string): string[] {
  const stems = splitIntoStems(productName);
  const prepositionIndex = stems.findIndex((stem) => PREPOSITIONS.has(stem));
  const phrase = prepositionIndex < 0 ? stems : stems.slice(0, prepositionIndex);
  const contentFlags = phrase.map(isContentStem);
  return phrase.slice(contentFlags.indexOf(true), contentFlags.lastIndexOf(true) + 1);
}

function findKeyword(candidates: string[][], index: KeywordIndex): string {
  return candidates.map((stems) => stems.join(' ')).find((keyword) => index.has(keyword)) ?? '';
}

function matchSpanishHead(stems: string[]): CategoryId | undefined {
  const prefixes = stems.map((_stem, index) => stems.slice(0, stems.length - index));
  const categoryId = SPANISH_KEYWORDS.get(findKeyword(prefixes, SPANISH_KEYWORDS));
  return categoryId && stems.some((stem) => TOY_WORDS.has(stem)) ? 'toys' : categoryId;
}

/**
 * The head noun is first in Spanish ("cargador de celular") and last in English ("phone charger").
 * A keyword in any other position is ignored.
 */
function matchHeadNoun(stems: string[]): CategoryId | null {
  const spanishCategoryId = matchSpanishHead(stems) ?? null;
  const englishKeyword = findKeyword(
    stems.map((_stem, index) => stems.slice(index)),
    ENGLISH_KEYWORDS,
  );
  // A final loanword does not make a name English: "cargador laptop", "frasco de perfume".
  const isSpanishName =
    SPANISH_KEYWORDS.has(englishKeyword) && (spanishCategoryId !== null || stems.includes('de'));
  return isSpanishName
    ? spanishCategoryId
    : (ENGLISH_KEYWORDS.get(englishKeyword) ?? spanishCategoryId);
}

export function suggestCategory(productName: string): CategoryId | null {
  const stems = extractNounPhrase(productName);
  if (stems.some((stem) => EXCLUSION_WORDS.has(stem))) {
    return null;
  }
  const categoryId = matchHeadNoun(stems);
  const isApparel = categoryId === 'clothing' || categoryId === 'footwear';
  return isApparel && stems.some((stem) => USED_WORDS.has(stem)) ? 'usedClothing' : categoryId;
}
