import type { ApiSchemas } from '../../api/types';
import type { PickedImage } from '../../services/ImagePicker';
import type { Product, Store } from '../../services/StorefrontApi';
import { createQueryFn } from '../../state/queryApi';
import type { AppContext } from '../../state/thunk';
import { selectSession, type SessionRootState } from '../auth/sessionSlice';
import { deleteProductCosts } from './productCostRepository';
import type { Storefront, StoreInput } from './store';
import { storefrontQueries } from './storefrontQueries';
import { deleteProduct, deleteStore, saveProduct } from './storefrontWrites';

interface ProductUpdate {
  id: string;
  changes: ApiSchemas['ProductChanges'];
}

interface PhotoUpload {
  image: PickedImage;
  onProgress: (fraction: number) => void;
}

type CacheUpdate<Result> = (storefront: Storefront | null, result: Result) => Storefront | null;

const { util } = storefrontQueries;

/** Like createQueryFn, and applies the result to the cached storefront instead of refetching it. */
function createWriteFn<Result, Argument>(
  operation: (context: AppContext, argument: Argument) => Promise<Result>,
  updateCache: CacheUpdate<Result>,
): ReturnType<typeof createQueryFn<Result, Argument>> {
  return async (argument, api) => {
    const { email } = selectSession(api.getState() as SessionRootState);
    const outcome = await createQueryFn(operation)(argument, api);

    if ('data' in outcome) {
      // A read that began before the write would overwrite the update with older data.
      await api.dispatch(util.getRunningQueryThunk('getStorefront', email));
      api.dispatch(
        util.updateQueryData('getStorefront', email, (cached) => updateCache(cached, outcome.data)),
      );
    } else if (outcome.error.code !== 'unauthorized') {
      // The server may have applied the write, or refused it because the cache is out of date.
      api.dispatch(util.invalidateTags(['Storefront']));
    }
    return outcome;
  };
}

const replaceStore: CacheUpdate<Store> = (storefront, store) => ({
  store,
  products: storefront?.products ?? [],
});

const upsertProduct: CacheUpdate<Product> = (storefront, product) => {
  if (!storefront) return null;
  const index = storefront.products.findIndex(({ id }) => id === product.id);
  if (index === -1) storefront.products.unshift(product);
  else storefront.products[index] = product;
  return storefront;
};

const removeProduct: CacheUpdate<string> = (storefront, productId) =>
  storefront && {
    ...storefront,
    products: storefront.products.filter(({ id }) => id !== productId),
  };

export const storefrontMutations = storefrontQueries.injectEndpoints({
  endpoints: (build) => ({
    saveStore: build.mutation({
      queryFn: createWriteFn(
        ({ services }, input: StoreInput) => services.storefrontApi.saveStore(input),
        replaceStore,
      ),
    }),
    deleteStore: build.mutation({ queryFn: createWriteFn(deleteStore, () => null) }),
    saveProduct: build.mutation({
      queryFn: createWriteFn(saveProduct, upsertProduct),
      invalidatesTags: ['ProductCost'],
    }),
    updateProduct: build.mutation({
      queryFn: createWriteFn(
        ({ services }, { id, changes }: ProductUpdate) =>
          services.storefrontApi.updateProduct(id, changes),
        upsertProduct,
      ),
    }),
    deleteProduct: build.mutation({
      queryFn: createWriteFn(deleteProduct, removeProduct),
      invalidatesTags: ['ProductCost'],
    }),
    deleteProductCosts: build.mutation({
      queryFn: createQueryFn(({ db }, productIds: string[]) => deleteProductCosts(db, productIds)),
      invalidatesTags: ['ProductCost'],
    }),
    uploadPhoto: build.mutation({
      queryFn: createQueryFn(({ services }, { image, onProgress }: PhotoUpload) =>
        services.storefrontApi.uploadPhoto(image, onProgress),
      ),
    }),
  }),
});

export const {
  useSaveStoreMutation,
  useDeleteStoreMutation,
  useSaveProductMutation,
  useDeleteProductMutation,
  useDeleteProductCostsMutation,
  useUploadPhotoMutation,
} = storefrontMutations;
