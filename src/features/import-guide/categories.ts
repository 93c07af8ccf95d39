/** The date on which the rules in this feature were last compared with their sources. */
export const GUIDE_REVIEW_DATE = '2027-01-09';

/** The flat rate of courier and postal shipments, which overrides the product's own rate. */
export const COURIER_AD_VALOREM_PCT = '4';

export const PERMIT_AGENCIES = {
  phones: 'MTC',
  radioDevices: 'MTC',
  cosmetics: 'DIGEMID',
  medical: 'DIGEMID',
  consumerHealth: 'DIGESA',
  agricultural: 'SENASA',
  weapons: 'SUCAMEC',
} as const;

export type PermitId = keyof typeof PERMIT_AGENCIES;

interface CategoryRules {
  /** The product's own ad valorem in the 2022 tariff. Absent where no rate is confirmed. */
  tariffPct?: '0' | '6' | '11';
  permitId?: PermitId;
  /** Wireless models are radio devices, some of which need an MTC permit. */
  hasWirelessModels?: true;
  isProhibited?: true;
}

const CATEGORY_RULES = {
  phones: { tariffPct: '0', permitId: 'phones' },
  radioDevices: { permitId: 'radioDevices' },
  laptops: { tariffPct: '0' },
  computerParts: { tariffPct: '0', hasWirelessModels: true },
  earphones: { tariffPct: '0', hasWirelessModels: true },
  speakers: { tariffPct: '0', hasWirelessModels: true },
  chargers: { tariffPct: '0' },
  books: { tariffPct: '0' },
  cosmetics: { tariffPct: '6', permitId: 'cosmetics' },
  perfume: { tariffPct: '6', permitId: 'cosmetics' },
  hygiene: { permitId: 'cosmetics' },
  toys: { tariffPct: '6', permitId: 'consumerHealth' },
  consoles: { tariffPct: '6' },
  bags: { tariffPct: '6' },
  watches: { tariffPct: '6', hasWirelessModels: true },
  sunglasses: { tariffPct: '6' },
  costumeJewelry: { tariffPct: '6' },
  plasticArticles: { tariffPct: '6' },
  lithiumBatteries: { tariffPct: '6' },
  televisions: { tariffPct: '6' },
  clothing: { tariffPct: '11' },
  householdTextiles: { tariffPct: '11' },
  footwear: { tariffPct: '11' },
  medicines: { permitId: 'medical' },
  supplements: { permitId: 'medical' },
  medicalDevices: { permitId: 'medical' },
  schoolSupplies: { permitId: 'consumerHealth' },
  packagedFood: { permitId: 'consumerHealth' },
  plants: { permitId: 'agricultural' },
  animalProducts: { permitId: 'agricultural' },
  pesticides: { permitId: 'agricultural' },
  weapons: { permitId: 'weapons' },
  usedClothing: { isProhibited: true },
  usedCarParts: { isProhibited: true },
  foreignPisco: { isProhibited: true },
} satisfies Record<string, CategoryRules>;

export type CategoryId = keyof typeof CATEGORY_RULES;

export const CATEGORY_IDS = Object.keys(CATEGORY_RULES) as [CategoryId, ...CategoryId[]];

export function getCategoryRules(categoryId: CategoryId): CategoryRules {
  return CATEGORY_RULES[categoryId];
}

/** Returns an empty string for a category without a permit. */
export function getPermitAgency(categoryId: CategoryId): string {
  const { permitId } = getCategoryRules(categoryId);
  return permitId ? PERMIT_AGENCIES[permitId] : '';
}

export function getCategoryStatus(
  categoryId: CategoryId,
): 'prohibited' | 'permit' | 'unrestricted' {
  const { isProhibited, permitId } = getCategoryRules(categoryId);
  if (isProhibited) {
    return 'prohibited';
  }
  return permitId ? 'permit' : 'unrestricted';
}
