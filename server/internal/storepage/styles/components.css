.icon {
  flex: none;
  width: var(--icon-size, 20px);
  height: var(--icon-size, 20px);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button,
.icon-button,
.quiet-link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  border-radius: var(--radius-pill);
  font-weight: 600;
}

.button {
  min-height: 52px;
  padding: 8px 22px;
  font-size: 1rem;
  text-align: center;
}

.icon-button {
  flex: none;
}

.quiet-link {
  --icon-size: 16px;
  gap: 6px;
  padding-inline: 6px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

@media (max-width: 22em) {
  .button {
    padding-inline: 18px;
    font-size: 0.9375rem;
  }
}

@media (hover: hover) {
  .button:hover,
  .icon-button:hover {
    filter: brightness(0.94);
  }

  .quiet-link:hover {
    color: var(--text);
  }
}

.chip {
  padding: 4px 10px;
  border-radius: var(--radius-field);
  background: var(--surface-muted);
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.accent {
  background: var(--accent);
  color: var(--on-accent);
}

.positive {
  background: var(--positive-muted);
  color: var(--positive);
}

.secondary,
.tint-0 {
  background: var(--primary-muted);
  color: var(--primary);
}

.warning,
.tint-1 {
  background: var(--warning-muted);
  color: var(--warning);
}

.negative,
.tint-2 {
  background: var(--negative-muted);
  color: var(--negative);
}

.tint-3 {
  background: var(--info-muted);
  color: var(--info);
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 40px 24px;
  text-align: center;
}

.state-icon {
  --icon-size: 36px;
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-block: 12px 24px;
  border-radius: 28px;
  background: var(--primary-muted);
  box-shadow: 0 0 0 12px color-mix(in srgb, var(--primary-muted) 40%, transparent);
  color: var(--primary);
}

.state :is(h2, h3) {
  font-size: 1.1875rem;
  font-weight: 600;
  letter-spacing: -0.015em;
}

.state p {
  max-width: 22rem;
  color: var(--text-muted);
  text-wrap: balance;
}

.state .button {
  width: min(100%, 18rem);
}

.state p + .button {
  margin-top: 16px;
}

.error-state {
  margin-block: auto;
}

.error-state h1 {
  font-size: 1.75rem;
  text-wrap: balance;
}

.credit {
  padding-block: 24px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.credit strong {
  color: var(--primary);
}
