import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import type { ApiSchemas } from '../../src/api/types';
import type { Store } from '../../src/services/StorefrontApi';
import { createFieldError } from './createFieldError';
import type { Account, InMemoryAccounts } from './InMemoryAccounts';
import { getOwnedPhotoId } from './ownership';
import { getPhotoUrl, getStoreUrl } from './urls';

const RESERVED_USERNAMES = ['admin', 'api', 'arribo', 'dhl', 'soporte', 'sunat', 'tienda'];
const PAYMENT_METHODS = ['yape', 'plin', 'transfer', 'cash'] as const;

export function normalizeUsername(username: string): string {
  return username.trim().replace(/^@/, '').toLowerCase();
}

/** Returns why caller cannot take username, or undefined if it can. */
export function findUsernameError(
  username: string,
  caller: Account | undefined,
  accounts: InMemoryAccounts,
): ApiSchemas['FieldErrorCode'] | undefined {
  if (username === '') return 'required';
  if (username.length < 3) return 'too_short';
  if (username.length > 30) return 'too_long';
  if (!/^-*[a-z0-9][a-z0-9-]*$/.test(username)) return 'invalid';
  if (RESERVED_USERNAMES.includes(username)) return 'reserved';
  return accounts.isUsernameTaken(username, caller) ? 'taken' : undefined;
}

/** Returns the store that input describes, or throws the server's error for it. */
export function buildStore(
  input: ApiSchemas['StoreInput'],
  owner: Account,
  accounts: InMemoryAccounts,
): Store {
  const username = normalizeUsername(input.username);
  const wasLocked = owner.store?.usernameLocked ?? false;
  if (wasLocked && username !== owner.store?.username) {
    throw createFieldError('username', 'locked', 'username_locked');
  }
  const usernameError = findUsernameError(username, owner, accounts);
  if (usernameError === 'taken') throw createFieldError('username', 'taken', 'username_taken');
  if (usernameError) throw createFieldError('username', usernameError);

  const name = input.name.trim();
  if (name === '') throw createFieldError('name', 'required');
  const phoneNumber = parsePhoneNumberFromString(input.contactNumber, 'PE');
  if (!phoneNumber?.isValid()) throw createFieldError('contactNumber', 'invalid');
  if (input.complaintsBookUrl && !input.complaintsBookUrl.startsWith('https://')) {
    throw createFieldError('complaintsBookUrl', 'invalid');
  }

  const published = input.published ?? owner.store?.published ?? false;
  return {
    ...input,
    id: owner.store?.id ?? crypto.randomUUID(),
    ownerId: owner.id,
    username,
    name,
    // An approximation: the server also skips symbols and connecting words.
    initials: name
      .split(' ', 2)
      .map((word) => word.charAt(0).toUpperCase())
      .join(''),
    contactNumber: phoneNumber.number,
    description: input.description?.trim() ?? '',
    paymentMethods: PAYMENT_METHODS.filter((method) => input.paymentMethods?.includes(method)),
    logoUri:
      input.logoPhotoId && getPhotoUrl(getOwnedPhotoId(owner, input.logoPhotoId), 'thumbnail'),
    published,
    usernameLocked: wasLocked || published,
    suspended: false,
    url: getStoreUrl(username),
  };
}
