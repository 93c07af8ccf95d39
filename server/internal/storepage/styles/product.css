.product-top-bar {
  padding-block: 10px;
}

.back-link {
  --logo-size: 36px;
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: 44px;
  padding-left: 4px;
  border-radius: var(--radius-field);
  font-size: 1.0625rem;
  font-weight: 600;
}

.product {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--gap);
}

.gallery-photos {
  display: flex;
  aspect-ratio: 1;
  overflow: auto hidden;
  overscroll-behavior-x: contain;
  border-radius: var(--radius-hero);
  background: var(--surface);
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.gallery-photos a {
  flex: none;
  width: 100%;
  border-radius: inherit;
  outline-offset: -2px;
  cursor: zoom-in;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.gallery-photos img {
  width: 100%;
  aspect-ratio: 1;
  object-fit: contain;
}

.gallery .placeholder {
  --icon-size: 24%;
  aspect-ratio: 3 / 2;
  border-radius: var(--radius-hero);
}

/* A hidden lazy image is not fetched, so the cover gets the bandwidth until gallery.js shows the rest. */
@media (scripting: enabled) {
  .is-loading .gallery-photos a + a:not(:target),
  .is-loading .gallery-thumbnails img,
  .is-loading + .other-products .photo {
    display: none;
  }

  .is-loading .gallery-thumbnails a::before,
  .is-loading + .other-products .card > a::before {
    content: '';
    display: block;
    aspect-ratio: 1;
    border-radius: var(--radius-field);
    background: var(--surface-muted);
  }
}

.gallery-thumbnails {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 76px));
  gap: 4px;
  margin-top: 8px;
}

.gallery-thumbnails a {
  padding: 2px;
  border: 2px solid transparent;
  border-radius: 18px;
}

.gallery-thumbnails [aria-current='true'] {
  border-color: var(--primary);
}

.gallery-thumbnails img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-field);
  background: var(--surface-muted);
}

.product-details {
  padding: 20px;
}

.product-details h1 {
  font-weight: 600;
}

.product-price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  margin-block: 8px 20px;
}

.product-price .amount {
  font-size: min(2rem, 12vw);
  font-weight: 700;
  letter-spacing: -0.032em;
}

.product-actions {
  display: grid;
  gap: 10px;
}

.product-actions .add-count {
  flex: none;
  min-width: 1.5rem;
  padding: 0.2rem 0.4rem;
  border-radius: var(--radius-pill);
  background: var(--on-primary);
  color: var(--primary);
  font-size: 0.8125rem;
}

.product-description {
  margin-top: 24px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.product-description p {
  margin-top: 8px;
  color: var(--text-muted);
  line-height: 1.55;
  white-space: pre-line;
}

.other-products .section-heading {
  margin-block: 32px var(--gap);
}

@media (prefers-reduced-motion: no-preference) {
  .gallery-photos {
    scroll-behavior: smooth;
  }
}

@media (min-width: 38em) {
  .product {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .gallery {
    position: sticky;
    top: var(--gap);
  }
}

@media (min-width: 60em) {
  .product-details {
    padding: 40px;
    border-radius: var(--radius-hero);
  }

  .product-details h1 {
    font-size: 1.75rem;
  }

  .product-price {
    margin-block: 12px 28px;
  }

  .product-price .amount {
    font-size: 2.375rem;
  }

  .product-description {
    margin-top: 32px;
    padding-top: 28px;
  }

  .other-products .section-heading {
    margin-top: 56px;
  }
}
