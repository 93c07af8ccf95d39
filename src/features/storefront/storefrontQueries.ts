import { createQueryFn } from '../../state/queryApi';
import type { AppContext } from '../../state/thunk';
import { authApi } from '../auth/authApi';
import { confirmAccountExists } from '../auth/sessionSlice';
import { listProductCosts } from './productCostRepository';
import type { Storefront } from './store';

async function fetchStorefront({ services }: AppContext): Promise<Storefront | null> {
  const store = await services.storefrontApi.getStore();
  return store && { store, products: await services.storefrontApi.listProducts() };
}

export const storefrontQueries = authApi
  .enhanceEndpoints({ addTagTypes: ['Storefront', 'ProductCost'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The argument is the account's email. As the cache key, it keeps accounts apart. */
      getStorefront: build.query({
        queryFn: createQueryFn<Storefront | null, string>(fetchStorefront),
        providesTags: ['Session', 'Storefront'],
        keepUnusedDataFor: 0,
        async onQueryStarted(_email, { dispatch, queryFulfilled }) {
          const result = await queryFulfilled.catch(() => null);
          if (result) dispatch(confirmAccountExists());
        },
      }),
      getUsernameAvailability: build.query({
        queryFn: createQueryFn(({ services }, username: string) =>
          services.storefrontApi.getUsernameAvailability(username),
        ),
        providesTags: ['Session', 'Storefront'],
        keepUnusedDataFor: 0,
      }),
      getThumbnailSource: build.query({
        queryFn: createQueryFn(({ services }, photoId: string) =>
          services.storefrontApi.getPhotoSource(photoId, 'thumbnail'),
        ),
        providesTags: ['Session'],
      }),
      listProductCosts: build.query({
        queryFn: createQueryFn(({ db }) => listProductCosts(db)),
        providesTags: ['ProductCost'],
      }),
    }),
  });

export const {
  useGetStorefrontQuery,
  useGetUsernameAvailabilityQuery,
  useGetThumbnailSourceQuery,
  useListProductCostsQuery,
} = storefrontQueries;
