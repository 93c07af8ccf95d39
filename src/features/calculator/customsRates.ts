export interface TaxRates {
  igvPct: string;
  ipmPct: string;
}

/** Inclusive upper limits of FOB per shipment (D.S. 192-2020-EF). */
export const FOB_LIMITS_USD = { exempt: '200', simplified: '2000' } as const;

export const AD_VALOREM_PRESETS_PCT: readonly string[] = ['0', '4', '6', '11'];
export const MAX_AD_VALOREM_PCT = 30;

export const DEFAULT_TAX_RATES: TaxRates = { igvPct: '16', ipmPct: '2' };

/** Ley 32387 moves part of the same 18 % from IGV to IPM each year. Newest first. */
const STATUTORY_SCHEDULE = [
  { firstYear: 2029, taxRates: { igvPct: '14', ipmPct: '4' } },
  { firstYear: 2028, taxRates: { igvPct: '14.5', ipmPct: '3.5' } },
  { firstYear: 2027, taxRates: { igvPct: '15', ipmPct: '3' } },
  { firstYear: 2026, taxRates: { igvPct: '15.5', ipmPct: '2.5' } },
];

export function getStatutoryTaxRates(declarationYear: number): TaxRates {
  const period = STATUTORY_SCHEDULE.find(({ firstYear }) => declarationYear >= firstYear);
  return period?.taxRates ?? DEFAULT_TAX_RATES;
}
