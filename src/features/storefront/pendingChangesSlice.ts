import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_QUANTITY } from '../../lib/money';
import type { Product, Store } from '../../services/StorefrontApi';
import type { Thunk } from '../../state/thunk';
import { toStoreInput, type Storefront } from './store';
import { storefrontMutations } from './storefrontMutations';

/** Changes that a tap shows at once, before the server confirms them. */
type Changes = Partial<Pick<Product, 'stock' | 'visible'> & Pick<Store, 'published'>>;

/** By the id of a product or of the store. */
type ChangesById = Record<string, Changes>;

type ChangeThunk = Thunk<Promise<void>, { pendingChanges: ChangesById }>;

const initialState: ChangesById = {};

export const pendingChangesSlice = createSlice({
  name: 'pendingChanges',
  initialState,
  reducers: {
    addChanges(state, { payload }: PayloadAction<{ id: string; changes: Changes }>) {
      state[payload.id] = { ...state[payload.id], ...payload.changes };
    },
    clearChanges(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  selectors: {
    selectPendingChanges: (state) => state,
  },
});

export const { selectPendingChanges } = pendingChangesSlice.selectors;
const { addChanges, clearChanges } = pendingChangesSlice.actions;
const { saveStore, updateProduct } = storefrontMutations.endpoints;

export function applyPendingChanges(
  { store, products }: Storefront,
  changesById: ChangesById,
): Storefront {
  function applyChanges<Entity extends Product | Store>(entity: Entity): Entity {
    const changes = changesById[entity.id];
    return changes ? { ...entity, ...changes } : entity;
  }
  return { store: applyChanges(store), products: products.map(applyChanges) };
}

/**
 * Sends one request at a time for an id, so that they cannot arrive out of order. Changes made
 * meanwhile are merged into the next request. A failure drops the unconfirmed changes and rejects.
 */
function queueChanges(
  id: string,
  changes: Changes,
  sendChanges: (changes: Changes) => Promise<unknown>,
): ChangeThunk {
  return async (dispatch, getState) => {
    const getPendingChanges = () => selectPendingChanges(getState())[id];
    const isSending = getPendingChanges() !== undefined;
    dispatch(addChanges({ id, changes }));
    if (isSending) return;

    try {
      let unsentChanges = getPendingChanges();
      while (unsentChanges) {
        await sendChanges(unsentChanges);
        const latestChanges = getPendingChanges();
        unsentChanges = latestChanges === unsentChanges ? undefined : latestChanges;
      }
    } finally {
      dispatch(clearChanges(id));
    }
  };
}

function changeProduct(id: string, newChanges: Changes): ChangeThunk {
  return (dispatch) =>
    dispatch(
      queueChanges(id, newChanges, (changes) =>
        dispatch(updateProduct.initiate({ id, changes }, { track: false })).unwrap(),
      ),
    );
}

export function setProductVisible({ id }: Product, visible: boolean): ChangeThunk {
  return changeProduct(id, { visible });
}

export function adjustStock(product: Product, difference: number): ChangeThunk {
  return (dispatch, getState) => {
    // A second tap can arrive before the first one has rendered.
    const currentStock = selectPendingChanges(getState())[product.id]?.stock ?? product.stock;
    const stock = Math.min(Math.max(currentStock + difference, 0), MAX_QUANTITY);
    return dispatch(changeProduct(product.id, { stock }));
  };
}

export function setStorePublished(store: Store, published: boolean): ChangeThunk {
  return (dispatch) =>
    dispatch(
      queueChanges(store.id, { published }, (changes) =>
        dispatch(
          saveStore.initiate({ ...toStoreInput(store), ...changes }, { track: false }),
        ).unwrap(),
      ),
    );
}
