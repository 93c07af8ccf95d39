/** @import { Cart, Line, Product } from './cartModel.js' */
import { calculateTotalCents, countUnits, findLine } from './cartModel.js';

/**
 * @typedef {object} CartConfig
 * @property {string} storeId
 * @property {string} checkUrl
 * @property {number} maxLineCount
 * @property {Record<string, string>} messages
 * @property {Product[]} products Those that the page shows.
 */

const TOAST_DURATION_MS = 4000;

/** @type {CartConfig} */
export const config = JSON.parse(getElement('#cart-config').textContent);

let toastTimerId = 0;

/** @type {(selector: string, parent?: ParentNode) => HTMLElement} */
export function getElement(selector, parent = document) {
  const element = parent.querySelector(selector);
  if (!(element instanceof HTMLElement)) throw new Error(`no element matches ${selector}`);
  return element;
}

/** @type {(selector: string) => NodeListOf<HTMLElement>} */
export function getElements(selector) {
  return document.querySelectorAll(selector);
}

/** @type {(key: string, values: Record<string, string | number>) => string} */
export function formatMessage(key, values) {
  return config.messages[key].replace(/\{(\w+)\}/g, (_, name) => String(values[name]));
}

/**
 * Groups thousands without Intl, whose first use blocks the page while it loads its locale data.
 * @type {(cents: number) => string}
 */
function formatPen(cents) {
  const remainder = cents % 100;
  const soles = String((cents - remainder) / 100).replace(/\B(?=(\d{3})+$)/g, ',');
  return `S/\u00a0${soles}.${String(remainder).padStart(2, '0')}`;
}

/**
 * Leaves equal text alone, so that a live region does not announce it again.
 * @type {(element: HTMLElement, text: string) => void}
 */
function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

/** @type {(text: string) => void} */
export function showToast(text) {
  const toast = getElement('#cart-toast');
  toast.textContent = text;
  clearTimeout(toastTimerId);
  toastTimerId = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

/**
 * Shows the message under a quantity field until the next render.
 * @type {(input: HTMLInputElement) => void}
 */
export function showInvalidQuantity(input) {
  const row = /** @type {HTMLElement} */ (input.closest('li'));
  setText(getElement('.cart-line-message', row), config.messages.invalidQuantity);
}

/** @type {(cart: Cart) => void} */
export function renderCart(cart) {
  const isEmpty = cart.lines.length === 0;
  const hasChanges = cart.changes.length > 0;
  getElement('#cart-bar').hidden = isEmpty && !hasChanges;
  getElement('#cart-bar-notice').hidden = !hasChanges;
  getElement('#cart-changes').hidden = !hasChanges;
  getElement('#cart-clear').hidden = isEmpty;
  getElement('#cart-footer').hidden = isEmpty;
  getElement('#cart-empty').hidden = !isEmpty;

  const count = countUnits(cart);
  const countText = formatMessage(count === 1 ? 'oneUnit' : 'unitCount', { count });
  setText(getElement('#cart-unit-count'), countText);
  for (const total of getElements('.cart-total')) {
    setText(total, formatPen(calculateTotalCents(cart)));
  }
  for (const button of getElements('.add-button')) {
    const line = findLine(cart, button.dataset.id ?? '');
    setText(getElement('.add-count', button), String(line?.quantity ?? ''));
  }
  renderChanges(cart);
  renderLines(cart);
}

/** @type {(cart: Cart) => void} */
function renderChanges(cart) {
  const sentences = cart.changes.map(({ type, line }) =>
    formatMessage(type, {
      name: line.name,
      count: line.quantity,
      price: formatPen(line.priceCents),
    }),
  );
  setText(getElement('#cart-change-list'), sentences.join('\n'));
}

/**
 * Updates rows in place, so that the focused control keeps its focus.
 * @type {(cart: Cart) => void}
 */
function renderLines(cart) {
  const staleRows = new Map([...getElements('.cart-line')].map((row) => [row.dataset.id, row]));
  for (const line of cart.lines) {
    renderLine(staleRows.get(line.id) ?? appendRow(line), line);
    staleRows.delete(line.id);
  }
  for (const row of staleRows.values()) row.remove();
}

/** @type {(line: Line) => HTMLElement} */
function appendRow(line) {
  const template = /** @type {HTMLTemplateElement} */ (getElement('#cart-line-template'));
  const row = getElement('li', document.importNode(template.content, true));
  row.dataset.id = line.id;
  getElement('#cart-lines').append(row);
  return row;
}

/** @type {(row: HTMLElement, line: Line) => void} */
function renderLine(row, line) {
  const isAtLimit = line.quantity === line.maxQuantity;
  const limitText = isAtLimit ? formatMessage('stockLimit', { count: line.maxQuantity }) : '';
  const priceText = formatMessage('unitPrice', { price: formatPen(line.priceCents) });
  setText(getElement('h3', row), line.name);
  setText(getElement('.cart-line-price', row), priceText);
  setText(getElement('.amount', row), formatPen(line.priceCents * line.quantity));
  setText(getElement('.cart-line-message', row), limitText);
  getElement('[role=group]', row).setAttribute('aria-label', line.name);
  getElement('.cart-line-increase', row).setAttribute('aria-disabled', String(isAtLimit));
  /** @type {HTMLInputElement} */ (getElement('input', row)).value = String(line.quantity);

  const image = getElement('img', row);
  image.hidden = !line.thumbnailUrl;
  getElement('.placeholder', row).hidden = !image.hidden;
  if (line.thumbnailUrl && image.getAttribute('src') !== line.thumbnailUrl) {
    image.setAttribute('src', line.thumbnailUrl);
  }
}
