import { ApiError } from '../../src/api/ApiError';
import type { Product, Store } from '../../src/services/StorefrontApi';
import { TEST_SIGN_IN_CODE } from './testLogin';

export interface Account {
  id: string;
  email: string;
  tokens: Set<string>;
  store: Store | null;
  /** Usernames of the account's deleted stores, which no other account can take. */
  heldUsernames: Set<string>;
  /** Newest first. */
  products: Product[];
  productIdByIdempotencyKey: Map<string, string>;
  photoIds: Set<string>;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The server's side of InMemoryStorefrontApi. Clients that share it see each other's usernames. */
export class InMemoryAccounts {
  private accounts: Account[] = [];
  private readonly emailsWithCode = new Set<string>();
  /** Usernames of deleted accounts, which nobody can take. */
  private readonly ownerlessUsernames = new Set<string>();

  issueCode(email: string): void {
    this.emailsWithCode.add(normalizeEmail(email));
  }

  /** Returns the token of a new session. */
  verifyCode(email: string, code: string): string {
    if (code !== TEST_SIGN_IN_CODE || !this.emailsWithCode.delete(normalizeEmail(email))) {
      throw new ApiError({ code: 'invalid_sign_in_code', message: 'code is wrong or was used' });
    }
    return this.createSession(email);
  }

  /** Returns the token of a new session, and creates the account if it does not exist. */
  createSession(email: string): string {
    const account = this.getOrCreateAccount(normalizeEmail(email));
    const token = crypto.randomUUID();
    account.tokens.add(token);
    return token;
  }

  findByToken(token: string | null): Account | undefined {
    return this.accounts.find(({ tokens }) => token !== null && tokens.has(token));
  }

  findByUsername(username: string): Account | undefined {
    return this.accounts.find(
      ({ store, heldUsernames }) => store?.username === username || heldUsernames.has(username),
    );
  }

  isUsernameTaken(username: string, caller: Account | undefined): boolean {
    const owner = this.findByUsername(username);
    return owner ? owner !== caller : this.ownerlessUsernames.has(username);
  }

  deleteAccount({ id, heldUsernames }: Account): void {
    for (const username of heldUsernames) this.ownerlessUsernames.add(username);
    this.accounts = this.accounts.filter((account) => account.id !== id);
  }

  private getOrCreateAccount(email: string): Account {
    const existingAccount = this.accounts.find((account) => account.email === email);
    if (existingAccount) return existingAccount;

    const account: Account = {
      id: crypto.randomUUID(),
      email,
      tokens: new Set(),
      store: null,
      heldUsernames: new Set(),
      products: [],
      productIdByIdempotencyKey: new Map(),
      photoIds: new Set(),
    };
    this.accounts.push(account);
    return account;
  }
}
