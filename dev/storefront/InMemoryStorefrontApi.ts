import { ApiError } from '../../src/api/ApiError';
import type { ApiSchemas } from '../../src/api/types';
import type { PickedImage } from '../../src/services/ImagePicker';
import type { PhotoSource, Product, Store, StorefrontApi } from '../../src/services/StorefrontApi';
import type { TextStorage } from '../../src/services/TextStorage';
import { type Account, InMemoryAccounts } from './InMemoryAccounts';
import { getOwnedProduct, getOwnedStore } from './ownership';
import { applyProductChanges, createEmptyProduct } from './productRules';
import { buildStore, findUsernameError, normalizeUsername } from './storeRules';
import { getPhotoUrl } from './urls';

/** The store routes without a server. test/contract runs one suite against both. */
export class InMemoryStorefrontApi implements StorefrontApi {
  constructor(
    private readonly tokenStorage: TextStorage,
    readonly accounts = new InMemoryAccounts(),
  ) {}

  async requestSignInCode(email: string): Promise<void> {
    this.accounts.issueCode(email);
  }

  async verifySignInCode(email: string, code: string): Promise<ApiSchemas['Session']> {
    return { token: this.accounts.verifyCode(email, code) };
  }

  async deleteSession(): Promise<void> {
    const account = await this.getAccount();
    account.tokens.delete((await this.tokenStorage.read()) ?? '');
  }

  async deleteAccount(): Promise<void> {
    const account = await this.getAccount();
    if (account.store) await this.deleteStore();
    this.accounts.deleteAccount(account);
  }

  async getUsernameAvailability(name: string): Promise<ApiSchemas['UsernameAvailability']> {
    const caller = this.accounts.findByToken(await this.tokenStorage.read());
    const username = normalizeUsername(name);
    const reason = findUsernameError(username, caller, this.accounts);
    if (!reason) return { username, available: true, suggestions: [] };
    if (reason === 'reserved') return { username, available: false, reason, suggestions: [] };

    const suggestions = [`${username}-pe`, `tienda-${username}`, `${username}-importa`].filter(
      (suggestion) => !findUsernameError(suggestion, caller, this.accounts),
    );
    return { username, available: false, reason, suggestions };
  }

  async getStore(): Promise<Store | null> {
    const account = await this.getAccount();
    return account.store;
  }

  async saveStore(input: ApiSchemas['StoreInput']): Promise<Store> {
    const account = await this.getAccount();
    account.store = buildStore(input, account, this.accounts);
    return account.store;
  }

  async deleteStore(): Promise<void> {
    const account = await this.getAccount();
    const store = getOwnedStore(account);
    if (store.usernameLocked) account.heldUsernames.add(store.username);
    account.store = null;
    account.products = [];
  }

  async listProducts(): Promise<Product[]> {
    const account = await this.getAccount();
    getOwnedStore(account);
    return account.products;
  }

  async createProduct(input: ApiSchemas['ProductInput'], idempotencyKey: string): Promise<Product> {
    const account = await this.getAccount();
    const store = getOwnedStore(account);
    const existingId = account.productIdByIdempotencyKey.get(idempotencyKey);
    const existingProduct = account.products.find(({ id }) => id === existingId);
    if (existingProduct) return existingProduct;

    const visible = input.visible ?? Number(input.pricePen) > 0;
    const product = applyProductChanges(
      createEmptyProduct(store.id),
      { ...input, visible },
      account,
    );
    account.products = [product, ...account.products];
    account.productIdByIdempotencyKey.set(idempotencyKey, product.id);
    return product;
  }

  async updateProduct(id: string, changes: ApiSchemas['ProductChanges']): Promise<Product> {
    const account = await this.getAccount();
    const updated = applyProductChanges(getOwnedProduct(account, id), changes, account);
    account.products = account.products.map((product) => (product.id === id ? updated : product));
    return updated;
  }

  async deleteProduct(id: string): Promise<void> {
    const account = await this.getAccount();
    const deleted = getOwnedProduct(account, id);
    account.products = account.products.filter((product) => product !== deleted);
  }

  async uploadPhoto(
    _image: PickedImage,
    onProgress: (fraction: number) => void,
  ): Promise<ApiSchemas['Photo']> {
    const account = await this.getAccount();
    const id = crypto.randomUUID();
    account.photoIds.add(id);
    onProgress(1);
    return { id, url: getPhotoUrl(id, 'large') };
  }

  async getPhotoSource(id: string, size: ApiSchemas['PhotoSize']): Promise<PhotoSource> {
    return { uri: getPhotoUrl(id, size) };
  }

  private async getAccount(): Promise<Account> {
    const account = this.accounts.findByToken(await this.tokenStorage.read());
    if (!account) throw new ApiError({ code: 'unauthorized', message: 'token has no session' });
    return account;
  }
}
