.section-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  padding-inline: 4px;
}

.section-heading p {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(8.75rem, 22%)), 1fr));
  gap: var(--gap);
}

/* Cards below the fold are styled and laid out as they approach the viewport. */
.product-grid > :nth-child(n + 7) {
  content-visibility: auto;
  contain-intrinsic-height: auto 15rem;
}

.photo {
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-field);
}

img.photo {
  background: var(--surface-muted);
  object-fit: cover;
}

.placeholder {
  --icon-size: 36%;
  display: grid;
  place-items: center;
}

.placeholder .icon {
  height: auto;
  stroke-width: 1.25;
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 8px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card > a {
  flex: 1;
  border-radius: var(--radius-field);
}

/* Extends the link over the whole card. */
.card > a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.card h3 {
  display: -webkit-box;
  margin: 10px 6px 4px;
  overflow: hidden;
  font-size: 0.875rem;
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  padding-left: 6px;
}

.card .add-button {
  margin-left: auto;
  position: relative;
  padding-inline: 8px;
}

.stock-badge {
  position: absolute;
  top: 16px;
  left: 16px;
  max-width: calc(100% - 32px);
  background: var(--surface);
  color: var(--warning);
  font-size: 0.75rem;
  pointer-events: none;
}

.sold-out .photo {
  opacity: 0.55;
  filter: grayscale(0.7);
}

.sold-out .amount {
  color: var(--text-muted);
}

.sold-out .stock-badge {
  background: var(--text);
  color: var(--background);
}

@media (hover: hover) {
  .card {
    transition: box-shadow 150ms;
  }

  .card:hover {
    box-shadow:
      0 0 0 1px var(--border),
      0 12px 28px -12px rgb(0 0 0 / 22%);
  }
}

@media (max-width: 24em) {
  .card .amount {
    font-size: 0.9375rem;
  }
}

@media (min-width: 48em) {
  .section-heading h2 {
    font-size: 1.5rem;
    font-weight: 700;
    letter-spacing: -0.025em;
  }

  .section-heading p,
  .card h3 {
    font-size: 0.9375rem;
  }

  .card .amount {
    font-size: 1.1875rem;
  }
}
