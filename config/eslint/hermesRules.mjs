const message = 'Hermes lacks this API. Node and Chromium have it, so no test would fail.';

const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...MISSING_INTL_CONSTRUCTORS.map((property) => ({ object: 'Intl', property, message })),
    { object: 'crypto', property: 'randomUUID', message },
    { property: 'formatToParts', message },
  ],
};
