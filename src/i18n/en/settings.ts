import type { Catalog } from '../Catalog';
import type { settings as source } from '../es/settings';

export const settings: Catalog<typeof source> = {
  theme: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  currency: {
    title: 'Currency',
    description: 'The currency of the unit price when you start a calculation.',
    USD: 'Dollars (US$)',
    PEN: 'Soles (S/)',
  },
  insurance: {
    title: 'Insurance',
    description:
      'The insurance percentage when you start a calculation. It applies to the FOB value plus freight.',
    field: 'Insurance percentage',
    invalid: 'Enter a percentage from 0 to 100.',
  },
  taxRegime: {
    title: 'Tax regime',
    description: 'It applies to new calculations. Each saved quote keeps its own.',
    standard: {
      short: 'No tax credit',
      label: 'Private buyer or Nuevo RUS',
      description: 'Import IGV and IPM are part of your cost.',
    },
    igvFiler: {
      short: 'I file IGV',
      label: 'I file IGV (RER, MYPE or General)',
      description: 'IGV and IPM are a tax credit, and your selling price includes 18 % IGV.',
    },
  },
  language: { title: 'Language', system: 'Same as the phone', es: 'Español', en: 'English' },
  notifications: {
    title: 'Notifications',
    granted: 'On',
    denied: 'Blocked',
    undetermined: 'Not set up',
  },
  shortDisclaimer: 'Results are estimates. SUNAT determines the final amount.',
  about: {
    title: 'About Arribo',
    tagline: 'Price, track and sell what you import into Peru.',
    version: 'Version {{version}}',
    disclaimer: {
      title: 'Results are estimates',
      body: 'SUNAT determines the final amount at the exchange rate of the payment date, and rounds each tax, so it can differ by a dollar or two. Arribo gives no legal, tax or customs advice, and is not affiliated with SUNAT or DHL.',
    },
    privacy: {
      title: 'Your data is yours',
      body: 'Your quotes, costs and alerts are stored on your phone and in its backups. Our server receives only the numbers that you track and, if you open a store, your email, WhatsApp number, products and photos.',
    },
    price: { title: 'Free', body: 'No ads, no payments and no analytics.' },
    credits: {
      title: 'Sources and credits',
      body: 'Exchange rate by SUNAT. Tracking by Deutsche Post DHL Group. Inter typeface (SIL OFL license) and Lucide icons (ISC license).',
    },
  },
};
