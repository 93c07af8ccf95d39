import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';

import {
  formatAmountInput,
  hasConflictingCurrency,
  parseMoney,
  parseQuantity,
} from '../../lib/money';
import type { Product } from '../../services/StorefrontApi';
import { allowBlank, createTextSchema, type Translate } from './fieldSchemas';
import { hasPrice } from './product';

/** Returns an amount in soles with at least two decimal places, or null if `text` is invalid. */
export function parsePenAmount(text: string): string | null {
  const amount = parseMoney(text, 'PEN');
  return amount === null ? null : formatAmountInput(amount);
}

/** Unlike a quantity, stock can be 0. */
function parseStock(text: string): number | null {
  return /^0+$/.test(text.trim()) ? 0 : parseQuantity(text);
}

export function createProductFormSchema(t: Translate) {
  const optionalAmount = z
    .string()
    .refine((text) => !hasConflictingCurrency(text, 'PEN'), t('editor.errors.currency'))
    .transform(allowBlank(parsePenAmount))
    .pipe(z.string({ message: t('editor.errors.amount') }));

  return z
    .object({
      name: createTextSchema(t, 80).min(1, t('editor.errors.name')),
      description: createTextSchema(t, 1000),
      pricePen: optionalAmount
        .transform((amount) => amount || '0.00')
        .pipe(z.string().regex(/\.\d{2}$/, t('editor.errors.decimalPlaces'))),
      stock: z
        .string()
        .transform(parseStock)
        .pipe(z.number({ message: t('editor.errors.stock') })),
      visible: z.boolean(),
      unitCostPen: optionalAmount.transform((amount) => amount || null),
      sourceQuoteId: z.string().transform((id) => id || undefined),
    })
    .transform((values) => ({ ...values, visible: values.visible && hasPrice(values.pricePen) }));
}

type ProductFormSchema = ReturnType<typeof createProductFormSchema>;
export type ProductFormValues = z.input<ProductFormSchema>;
export type ProductFormOutput = z.output<ProductFormSchema>;
export type ProductFormControl = Control<ProductFormValues, unknown, ProductFormOutput>;

export const NEW_PRODUCT_VALUES: ProductFormValues = {
  name: '',
  description: '',
  pricePen: '',
  stock: '1',
  visible: true,
  unitCostPen: '',
  sourceQuoteId: '',
};

export function toProductFormValues(product: Product, unitCostPen = ''): ProductFormValues {
  return {
    name: product.name,
    description: product.description,
    pricePen: hasPrice(product.pricePen) ? product.pricePen : '',
    stock: String(product.stock),
    // A product that is hidden for lack of a price becomes visible once it has one.
    visible: product.visible || !hasPrice(product.pricePen),
    unitCostPen,
    sourceQuoteId: product.sourceQuoteId ?? '',
  };
}
