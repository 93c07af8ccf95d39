/**
 * @typedef {object} Product
 * @property {string} id
 * @property {string} name
 * @property {number} priceCents
 * @property {number} maxQuantity 0 when the product is sold out.
 * @property {string} thumbnailUrl Empty when the product has no photo.
 *
 * @typedef {Product & { quantity: number }} Line
 *
 * @typedef {object} Change A difference that the seller made to a line.
 * @property {'unavailable' | 'soldOut' | 'reduced' | 'repriced'} type
 * @property {Line} line The line after the change.
 *
 * @typedef {object} Cart
 * @property {Line[]} lines
 * @property {Change[]} changes Those that the visitor has not reviewed yet.
 */

/** @type {Cart} */
export const EMPTY_CART = { lines: [], changes: [] };

/** @type {(cart: Cart, productId: string) => Line | undefined} */
export function findLine(cart, productId) {
  return cart.lines.find((line) => line.id === productId);
}

/** @type {(cart: Cart) => number} */
export function countUnits(cart) {
  return cart.lines.reduce((count, line) => count + line.quantity, 0);
}

/** @type {(cart: Cart) => number} */
export function calculateTotalCents(cart) {
  return cart.lines.reduce((total, line) => total + line.priceCents * line.quantity, 0);
}

/**
 * Adds or updates the line of `product`, up to its maxQuantity. A quantity of 0 removes it.
 * @type {(cart: Cart, product: Product, quantity: number) => Cart}
 */
export function setQuantity(cart, product, quantity) {
  const newLine = { ...product, quantity: Math.min(quantity, product.maxQuantity) };
  const lines = findLine(cart, product.id)
    ? cart.lines.map((line) => (line.id === product.id ? newLine : line))
    : [...cart.lines, newLine];
  return { ...cart, lines: lines.filter((line) => line.quantity > 0) };
}

/**
 * Updates a line to `product`, the server's current data, and records what changed.
 * `product` is undefined when the store no longer shows it.
 * @type {(cart: Cart, productId: string, product: Product | undefined) => Cart}
 */
export function reconcileLine(cart, productId, product) {
  const oldLine = findLine(cart, productId);
  if (!oldLine) return cart;

  let newCart = setQuantity(cart, product ?? oldLine, product ? oldLine.quantity : 0);
  const line = findLine(newCart, productId);
  if (!line) return recordChange(newCart, product ? 'soldOut' : 'unavailable', oldLine);

  if (line.quantity < oldLine.quantity) newCart = recordChange(newCart, 'reduced', line);
  if (line.priceCents !== oldLine.priceCents) newCart = recordChange(newCart, 'repriced', line);
  return newCart;
}

/**
 * Replaces an earlier change of the same type to the same line, whose figures are outdated.
 * @type {(cart: Cart, type: Change['type'], line: Line) => Cart}
 */
function recordChange(cart, type, line) {
  const otherChanges = cart.changes.filter(
    (change) => change.type !== type || change.line.id !== line.id,
  );
  return { ...cart, changes: [...otherChanges, { type, line }] };
}
