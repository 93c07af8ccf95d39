/* Keeps a focused control clear of the cart bar. */
.container :focus {
  scroll-margin-bottom: 7rem;
}

.add-count:empty,
.add-count:not(:empty) + .icon {
  display: none;
}

@media (scripting: none) {
  .add-button {
    display: none;
  }
}

/* Sticky instead of fixed, so that the bar never covers the end of the page. */
.cart-bar {
  --focus: var(--accent);
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  width: 100%;
  margin: auto auto 0;
  padding: 14px 16px max(14px, env(safe-area-inset-bottom));
  border-radius: var(--radius-hero) var(--radius-hero) 0 0;
  background: var(--hero);
  box-shadow: 0 8px 40px rgb(0 0 0 / 28%);
  color: var(--on-hero);
}

.cart-summary {
  display: grid;
  flex: 100 1 auto;
  min-height: 44px;
  padding-left: 4px;
  border-radius: 8px;
  text-align: left;
}

.cart-unit-count {
  --icon-size: 16px;
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--on-hero-muted);
  font-size: 0.8125rem;
}

.cart-total {
  font-size: min(1.3125rem, 11vw);
  font-weight: 700;
  line-height: 1.25;
}

.cart-bar .order-button {
  flex: 1 1 auto;
  padding-inline: 18px;
}

.cart-bar-notice {
  width: 100%;
  padding-left: 4px;
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

.order-button[aria-busy='true'] .icon {
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  stroke: none;
  animation: spin 800ms linear infinite;
}

.toast {
  position: absolute;
  inset: auto 16px calc(100% + 10px);
  width: fit-content;
  margin-inline: auto;
  border-radius: var(--radius-field);
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  pointer-events: none;
}

.toast:not(:empty) {
  padding: 10px 16px;
}

@media (max-width: 24em) {
  .cart-bar {
    padding-inline: 12px;
  }

  .cart-bar .order-button {
    --icon-size: 18px;
    gap: 6px;
    padding-inline: 14px;
    font-size: 0.875rem;
  }

  .cart-bar .cart-total {
    font-size: min(1.125rem, 11vw);
  }
}

@media (min-width: 48em) {
  .cart-bar {
    bottom: 20px;
    max-width: 30rem;
    margin-bottom: 20px;
    padding: 12px 12px 12px 24px;
    border-radius: 38px;
  }
}

/* The bar appears in place, so that its buttons do not move under a quick second tap. */
@media (prefers-reduced-motion: no-preference) {
  .cart-bar {
    animation: fade-in 200ms ease-out;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
