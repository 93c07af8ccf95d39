import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';

import type { Store } from '../../services/StorefrontApi';
import { formatContactNumber, parseContactNumber } from './contactNumber';
import { allowBlank, createTextSchema, type Translate } from './fieldSchemas';
import { parseHttpsUrl } from './parseHttpsUrl';
import { parseUsername } from './username';

export const PAYMENT_METHODS = ['yape', 'plin', 'transfer', 'cash'] as const;

export function createStoreFormSchema(t: Translate) {
  return z.object({
    name: createTextSchema(t, 60).min(1, t('form.nameRequired')),
    username: z
      .string()
      .transform(parseUsername)
      .pipe(z.string({ message: t('username.invalid') })),
    contactNumber: z
      .string()
      .transform(parseContactNumber)
      .pipe(z.string({ message: t('form.contactNumberInvalid') })),
    description: createTextSchema(t, 160),
    paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
    complaintsBookUrl: createTextSchema(t, 500)
      .transform(allowBlank(parseHttpsUrl))
      .pipe(z.string({ message: t('form.complaintsBookInvalid') })),
    published: z.boolean().optional(),
  });
}

type StoreFormSchema = ReturnType<typeof createStoreFormSchema>;
export type StoreFormValues = z.input<StoreFormSchema>;
export type StoreFormOutput = z.output<StoreFormSchema>;
export type StoreFormControl = Control<StoreFormValues, unknown, StoreFormOutput>;

export const NEW_STORE_VALUES: StoreFormValues = {
  name: '',
  username: '',
  contactNumber: '',
  description: '',
  paymentMethods: [],
  complaintsBookUrl: '',
  published: true,
};

/** `published` is left out, so that saving the details keeps its value on the server. */
export function toStoreFormValues(store: Store): StoreFormValues {
  return {
    name: store.name,
    username: store.username,
    contactNumber: formatContactNumber(store.contactNumber) ?? store.contactNumber,
    description: store.description,
    paymentMethods: store.paymentMethods,
    complaintsBookUrl: store.complaintsBookUrl ?? '',
  };
}
