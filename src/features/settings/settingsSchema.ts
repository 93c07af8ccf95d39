import { z } from 'zod/v3';

import { LANGUAGES } from '../../lib/Language';
import { CURRENCIES, parsePercent } from '../../lib/money';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const TAX_REGIMES = ['standard', 'igvFiler'] as const;

/** A setting that is absent or invalid takes its default, and the others keep their values. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS).catch('system'),
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  defaultCurrency: z.enum(CURRENCIES).catch('USD'),
  defaultInsurancePct: z
    .string()
    .refine((text) => parsePercent(text) === text)
    .catch('1.5'),
  taxRegime: z.enum(TAX_REGIMES).catch('standard'),
  /** Null until the user changes a setting. */
  updatedAt: z.string().datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
