html:has(.cart-dialog[open]) {
  overflow: hidden;
}

.cart-dialog {
  width: 100%;
  max-width: none;
  max-height: none;
  margin: auto 0 0;
  border: 0;
  border-radius: var(--radius-hero) var(--radius-hero) 0 0;
  background: var(--surface);
  color: inherit;
}

.cart-dialog::backdrop {
  background: rgb(4 12 10 / 60%);
}

.cart-sheet {
  display: flex;
  flex-direction: column;
  max-height: 90dvh;
  overflow-y: auto;
}

.cart-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 0 4px;
  padding: 16px 16px 8px 20px;
}

.cart-header h2 {
  margin-right: auto;
  outline: 0;
  font-size: 1.3125rem;
  font-weight: 700;
}

.cart-header .icon-button {
  background: var(--surface-muted);
}

.cart-header .cart-undo {
  color: var(--primary);
}

.cart-content {
  flex: 1 1 auto;
  min-height: 8rem;
  padding-inline: 20px;
  overflow-y: auto;
}

.banner {
  padding: 12px 14px;
  border-radius: var(--radius-field);
  font-size: 0.875rem;
}

.banner strong {
  font-weight: 600;
}

.banner p {
  margin-top: 4px;
  white-space: pre-line;
}

.cart-line + .cart-line {
  border-top: 1px solid var(--border);
}

.cart-line-layout {
  display: grid;
  grid-template-columns: 72px minmax(0, 1fr) auto;
  align-items: start;
  gap: 6px 12px;
  padding-block: 14px;
}

.cart-line .photo {
  --icon-size: 45%;
  grid-row: span 2;
}

.cart-line h3 {
  font-weight: 600;
}

.cart-line-price,
.cart-hint {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.cart-line-remove {
  --icon-size: 18px;
  margin: -10px -12px 0;
  color: var(--text-muted);
}

.cart-line-controls {
  display: flex;
  flex-wrap: wrap;
  grid-column: 2 / -1;
  align-items: center;
  gap: 4px 8px;
}

.cart-line .amount {
  margin-left: auto;
}

.cart-line-message {
  width: 100%;
  color: var(--warning);
  font-size: 0.8125rem;
}

.stepper {
  --icon-size: 16px;
  display: flex;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.stepper input {
  width: 2.75rem;
  border-radius: 8px;
  outline-offset: -2px;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}

.stepper [aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}

.cart-footer {
  display: grid;
  gap: 12px;
  padding: 16px 20px max(16px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
}

.cart-total-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  font-size: 1.0625rem;
  font-weight: 600;
}

.cart-hint {
  text-wrap: balance;
  text-align: center;
}

@media (max-width: 22em) {
  .cart-line-layout {
    grid-template-columns: 56px minmax(0, 1fr) auto;
  }

  .cart-line .photo {
    grid-row: auto;
  }

  .cart-line-controls {
    grid-column: 1 / -1;
    margin-top: 4px;
  }
}

@media (min-width: 48em) {
  .cart-dialog {
    --slide-offset: 40px 0;
    width: 27rem;
    margin: 0 0 0 auto;
    border-radius: var(--radius-hero) 0 0 var(--radius-hero);
  }

  .cart-sheet {
    height: 100dvh;
    max-height: none;
    padding: 8px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .cart-dialog[open] {
    animation: slide-in 200ms ease-out;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: var(--slide-offset, 0 24px);
  }
}
