import {
  buildExemptInput,
  buildItem,
  buildQuoteInput,
  buildSimplifiedInput,
} from '../../../test/builders/quoteInput';
import { createI18n } from '../../i18n/createI18n';
import { calculateQuote, type QuoteInput } from './calculateQuote';
import { buildSummaryText, type SummaryOptions } from './buildSummaryText';

function buildSpanishSummary(input: QuoteInput, options: Partial<SummaryOptions> = {}) {
  const t = createI18n('es').getFixedT(null, 'calculator');
  return buildSummaryText(
    t,
    { input, result: calculateQuote(input) },
    { supplier: '', includesMargin: false, ...options },
  );
}

it('has costs that add up, and no selling price or margin, by default', () => {
  expect(buildSpanishSummary(buildSimplifiedInput()).split('\n')).toEqual([
    '*Cotización de importación*',
    '',
    '• Audífonos Bluetooth: 50 × US$ 10.00',
    '   Costo por unidad: S/ 48.88',
    '',
    'Producto: S/ 1,750.00',
    'Flete y seguro: S/ 203.88',
    'Impuestos: S/ 490.07',
    '*Costo total: S/ 2,443.95* (US$ 698.27)',
    '',
    'Valor FOB: US$ 500.00',
    'A pagar en aduana: S/ 490.07',
    'Ruta simplificada: paga ad valorem, IGV e IPM.',
    '',
    'Estimado con Arribo, con el dólar a S/ 3.500.',
  ]);
});

it('adds the selling price and the profit when includesMargin is set', () => {
  const text = buildSpanishSummary(buildExemptInput(), { includesMargin: true });

  expect(text).toContain('Venta: S/ 120.00 (margen 48.96 %)');
  expect(text).toContain('*Ganancia total: S/ 587.50* (48.96 %)');
});

it('lists each item, numbering those without a name', () => {
  const items = [buildItem(), buildItem({ productName: '', quantity: 200, unitPrice: '0.125' })];

  const itemLines = buildSpanishSummary(buildQuoteInput({ items })).match(/^•.*/gm);

  expect(itemLines).toEqual(['• Reloj deportivo: 1 × US$ 100.00', '• Producto 2: 200 × US$ 0.125']);
});

it('says that an order over the simplified limit needs a full declaration', () => {
  const input = buildQuoteInput({ items: [buildItem({ unitPrice: '2100' })] });

  expect(buildSpanishSummary(input)).toContain('necesita una declaración completa');
});

it.each([
  ['an exempt', buildExemptInput()],
  ['an uninsured', buildSimplifiedInput({ insuranceMode: 'uninsured' })],
])('names no insurance for %s order', (_description, input) => {
  expect(buildSpanishSummary(input)).toMatch(/^Flete: /m);
});

it("explains why an IGV filer's customs payment exceeds the taxes in the cost", () => {
  const text = buildSpanishSummary(buildSimplifiedInput({ taxRegime: 'igvFiler' }));

  expect(text).toContain('Incluye S/ 372.82 de IGV e IPM, que son crédito fiscal y no un costo.');
});

it('states both exchange rates when there is a paymentExchangeRate', () => {
  const text = buildSpanishSummary(buildSimplifiedInput({ paymentExchangeRate: '3.62' }));

  expect(text).toContain('con el dólar a S/ 3.620 (S/ 3.500 en aduana).');
});
