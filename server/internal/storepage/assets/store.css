/* Header, search, product grid and footer. */

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-block: 4px;
}

.language-switch {
  flex: none;
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--logo-size);
  height: var(--logo-size);
  border-radius: 30%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: calc(var(--logo-size) * 0.38);
  font-weight: 700;
  white-space: nowrap;
}

.hero {
  --focus: var(--accent);
  --logo-size: 56px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: var(--gap);
  padding: 20px;
  border-radius: var(--radius-hero);
  background: var(--hero);
  color: var(--on-hero);
}

.hero-text {
  flex: 1 1 7.5rem;
}

.hero p {
  margin-top: 2px;
  color: var(--on-hero-muted);
  font-size: 0.8125rem;
}

.hero-contact {
  min-width: 52px;
  padding: 0;
  background: rgb(255 255 255 / 14%);
}

.toolbar {
  display: grid;
  gap: 16px;
  margin-bottom: var(--gap);
}

.search {
  display: flex;
  align-items: center;
  min-height: 50px;
  padding-inline: 2px;
  border: 1px solid var(--border);
  border-radius: var(--radius-field);
  background: var(--surface);
  color: var(--text-muted);
}

.search:focus-within {
  border-color: var(--focus);
  box-shadow: 0 0 0 1px var(--focus);
}

/* iOS zooms in on a focused field whose text is under 16 px. */
.search input {
  flex: 1;
  align-self: stretch;
  width: 0;
  outline: 0;
  color: var(--text);
  font-size: 1rem;
  appearance: none;
}

.search input::placeholder {
  color: var(--text-muted);
  opacity: 1;
}

.search input::-webkit-search-cancel-button {
  display: none;
}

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
  margin: 10px 6px 2px;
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

.card-footer > :last-child {
  margin-left: auto;
}

.card-footer .chip {
  padding-inline: 8px;
  font-size: 0.75rem;
}

.card .add-button {
  position: relative;
  padding-inline: 8px;
}

.low-stock {
  position: absolute;
  top: 16px;
  left: 16px;
  max-width: calc(100% - 32px);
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

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 20px;
  margin-top: 24px;
}

.pagination p {
  grid-column: 2;
  color: var(--text-muted);
  text-align: center;
}

.pagination .button {
  padding-inline: 16px;
}

.pagination [rel='prev'] {
  justify-self: end;
}

.pagination [rel='next'] {
  justify-self: start;
}

.store-information {
  display: grid;
  gap: 20px 48px;
  margin-top: 32px;
  padding: 20px 20px 12px;
}

.store-information h2 {
  margin-bottom: 4px;
  font-size: 0.9375rem;
}

.store-information p {
  color: var(--text-muted);
}

.store-information a {
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  min-height: 44px;
  color: var(--primary);
  font-weight: 600;
}

.payment-methods {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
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

  .store-information a:hover {
    text-decoration: underline;
  }
}

@media (max-width: 24em) {
  .card .amount {
    font-size: 0.9375rem;
  }
}

@media (min-width: 48em) {
  .top-bar {
    padding-block: 10px;
  }

  .hero {
    --logo-size: 96px;
    gap: 24px;
    margin-bottom: 32px;
    padding: 48px 40px;
    border-radius: 32px;
    background-image: radial-gradient(
      circle at 86% 130%,
      rgb(255 255 255 / 7%) 160px,
      rgb(255 255 255 / 4.5%) 161px 260px,
      rgb(255 255 255 / 2%) 261px 360px,
      transparent 361px
    );
  }

  .hero h1 {
    font-size: 2.375rem;
    letter-spacing: -0.032em;
  }

  .hero p {
    max-width: 36rem;
    margin-top: 6px;
    font-size: 1.0625rem;
  }

  .hero-contact {
    padding-inline: 24px;
    background: var(--accent);
    color: var(--on-accent);
  }

  .toolbar {
    grid-template-columns: 1fr 22rem;
    align-items: center;
  }

  .toolbar .section-heading {
    order: -1;
    justify-content: start;
  }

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

  .pagination {
    margin-top: 32px;
  }

  .pagination span {
    padding-inline: 4px;
  }

  .store-information {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    margin-top: 56px;
    padding: 32px 40px;
  }

  .store-information p {
    margin-top: 12px;
  }
}
