/** @import { Cart, Product } from './cartModel.js' */
import { EMPTY_CART, findLine, reconcileLine, setQuantity } from './cartModel.js';
import { loadCart, saveCart } from './cartStorage.js';
import {
  config,
  formatMessage,
  getElement,
  getElements,
  renderCart,
  showInvalidQuantity,
  showToast,
} from './cartView.js';

const CHECK_TIMEOUT_MS = 8000;

const dialog = /** @type {HTMLDialogElement} */ (getElement('#cart-dialog'));
const errorBanner = getElement('#cart-error');
const undoButton = getElement('#cart-undo');

let cart = EMPTY_CART;
let previousCart = EMPTY_CART;
let isOrdering = false;

/** @type {(newCart: Cart) => void} */
function updateCart(newCart) {
  cart = newCart;
  saveCart(config.storeId, cart);
  renderCart(cart);
}

/**
 * Applies an edit by the visitor. An order in progress freezes the cart, so that the message
 * matches the screen.
 * @type {(newCart: Cart) => void}
 */
function editCart(newCart) {
  if (isOrdering) return;
  const removesFocusedControl = dialog.open && newCart.lines.length !== cart.lines.length;
  undoButton.hidden = newCart.lines.length >= cart.lines.length;
  previousCart = cart;
  updateCart(newCart);
  if (removesFocusedControl) getElement('#cart-title').focus();
}

function restoreCart() {
  const savedCart = loadCart(config.storeId);
  if (!savedCart) return;
  cart = savedCart;
  renderCart(cart);
}

/**
 * Updates the cart to the store's current prices and stock.
 * @returns {Promise<string>} The order's WhatsApp link, or '' when nothing can be ordered.
 */
async function checkCart() {
  const { lines } = cart;
  if (lines.length === 0) return '';

  const url = new URL(config.checkUrl, location.href);
  for (const line of lines) url.searchParams.append('line', `${line.id}:${line.quantity}`);
  const response = await fetch(url, { signal: AbortSignal.timeout(CHECK_TIMEOUT_MS) });
  if (response.status === 404) {
    // The store went offline. The reloaded page says so.
    location.reload();
    return '';
  }
  if (!response.ok) throw new Error(`check cart: expected status 200, got ${response.status}`);

  /** @type {{ products: Product[], orderUrl: string }} */
  const { products, orderUrl } = await response.json();
  const productsById = new Map(products.map((product) => [product.id, product]));
  updateCart(
    lines.reduce((result, { id }) => reconcileLine(result, id, productsById.get(id)), cart),
  );
  return orderUrl;
}

function refreshCart() {
  restoreCart();
  // A failure needs no message here: placeOrder checks again and reports it.
  checkCart().catch(() => {});
}

/** @type {(value: boolean) => void} */
function setOrdering(value) {
  isOrdering = value;
  for (const button of getElements('.order-button')) {
    button.setAttribute('aria-busy', String(value));
  }
}

/** Opens WhatsApp, or the dialog when there is a failure or a change that the visitor has not seen. */
async function placeOrder() {
  if (isOrdering) return;
  if (dialog.open) dismissNotices();
  setOrdering(true);
  try {
    const orderUrl = await checkCart();
    if (orderUrl && cart.changes.length === 0) location.assign(orderUrl);
    else openDialog();
  } catch {
    openDialog();
    errorBanner.hidden = false;
  } finally {
    setOrdering(false);
  }
}

function openDialog() {
  if (!dialog.open) dialog.showModal();
  // The list of changes is above the lines.
  getElement('.cart-content').scrollTop = 0;
}

function dismissNotices() {
  errorBanner.hidden = true;
  undoButton.hidden = true;
  updateCart({ ...cart, changes: [] });
}

/** @type {(product: Product) => void} */
function addUnit(product) {
  // A tap can precede the first read, and must not overwrite the saved cart.
  if (cart === EMPTY_CART) restoreCart();
  // A line's data can be newer than the page's, so an existing line takes precedence.
  const line = findLine(cart, product.id) ?? { ...product, quantity: 0 };
  if (line.quantity === 0 && cart.lines.length >= config.maxLineCount) {
    showToast(formatMessage('lineLimit', { count: config.maxLineCount }));
  } else if (line.quantity >= line.maxQuantity) {
    showToast(formatMessage('stockLimit', { count: line.maxQuantity }));
  } else {
    editCart(setQuantity(cart, line, line.quantity + 1));
  }
}

/** @type {(event: Event) => void} */
function handleLineEvent({ type, target }) {
  if (!(target instanceof Element)) return;
  const line = findLine(cart, target.closest('li')?.dataset.id ?? '');
  if (!line) return;

  if (target.closest('.cart-line-increase')) {
    editCart(setQuantity(cart, line, line.quantity + 1));
  } else if (target.closest('.cart-line-decrease')) {
    editCart(setQuantity(cart, line, line.quantity - 1));
  } else if (target.closest('.cart-line-remove')) {
    editCart(setQuantity(cart, line, 0));
  } else if (type === 'change' && target instanceof HTMLInputElement) {
    const isInteger = /^\d+$/.test(target.value.trim());
    editCart(setQuantity(cart, line, isInteger ? Number(target.value) : line.quantity));
    if (!isInteger) showInvalidQuantity(target);
  }
}

/** @type {(selector: string, listener: () => unknown) => void} */
function addClickListeners(selector, listener) {
  for (const element of getElements(selector)) element.addEventListener('click', listener);
}

for (const product of config.products) {
  addClickListeners(`.add-button[data-id="${product.id}"]`, () => addUnit(product));
}
addClickListeners('.order-button', placeOrder);
addClickListeners('#cart-open', openDialog);
addClickListeners('.cart-close', () => dialog.close());
addClickListeners('#cart-clear', () => editCart(EMPTY_CART));
addClickListeners('#cart-undo', () => editCart(previousCart));
getElement('#cart-lines').addEventListener('click', handleLineEvent);
getElement('#cart-lines').addEventListener('change', handleLineEvent);
dialog.addEventListener('close', dismissNotices);
dialog.addEventListener('click', (event) => {
  // The sheet fills the dialog, so only a click on the backdrop targets the dialog itself.
  if (event.target === dialog) dialog.close();
});

// Another tab, or a page visited before the Back button, may have changed the saved cart.
window.addEventListener('storage', restoreCart);
window.addEventListener('pageshow', (event) => {
  if (event.persisted) refreshCart();
});
// The first read of localStorage blocks the page, so it waits for the first paint.
requestAnimationFrame(() => setTimeout(refreshCart));
