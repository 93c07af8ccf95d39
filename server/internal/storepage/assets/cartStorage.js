/** @import { Cart } from './cartModel.js' */

/** @type {(storeId: string) => string} */
function buildStorageKey(storeId) {
  return `cart:v1:${storeId}`;
}

/**
 * Returns undefined when no valid cart is saved, or the browser blocks storage.
 * @type {(storeId: string) => Cart | undefined}
 */
export function loadCart(storeId) {
  try {
    const cart = JSON.parse(localStorage.getItem(buildStorageKey(storeId)) ?? '{}');
    return Array.isArray(cart.lines) && Array.isArray(cart.changes) ? cart : undefined;
  } catch {
    return undefined;
  }
}

/** @type {(storeId: string, cart: Cart) => void} */
export function saveCart(storeId, cart) {
  try {
    localStorage.setItem(buildStorageKey(storeId), JSON.stringify(cart));
  } catch {
    // Storage is blocked or full. The cart still works until the visitor leaves the page.
  }
}
