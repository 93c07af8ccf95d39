export const ARTICLE_IDS = ['routes', 'terms', 'withoutRuc'] as const;

export type ArticleId = (typeof ARTICLE_IDS)[number];

export const ARTICLE_SECTION_IDS = {
  routes: ['exemptRoute', 'simplifiedRoute', 'fullDeclaration', 'limit', 'payment'],
  terms: ['fob', 'freight', 'insurance', 'cif', 'adValorem', 'igv', 'ipm', 'clearanceFee'],
  withoutRuc: ['rucAllowance', 'rucExemptParcels', 'taxRegime'],
} as const satisfies Record<ArticleId, readonly string[]>;

/** Each section of an article can also be shown alone, as the explanation of a term. */
export type TermId = (typeof ARTICLE_SECTION_IDS)[ArticleId][number];
