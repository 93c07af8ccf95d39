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
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 2px 12px;
  margin-bottom: var(--gap);
  padding: 20px;
  border-radius: var(--radius-hero);
  background: var(--hero);
  color: var(--on-hero);
}

.hero p {
  grid-area: 2 / 1 / auto / -1;
  margin-top: 10px;
  color: var(--on-hero-muted);
  font-size: 0.8125rem;
}

.hero-contact {
  grid-area: 1 / 3;
  min-width: 52px;
  padding: 0;
  background: rgb(255 255 255 / 14%);
}

/* A short description goes beside the logo, under the name. */
.has-tagline :is(.logo, .hero-contact) {
  grid-row: 1 / span 2;
}

.has-tagline h1 {
  align-self: end;
}

.has-tagline p {
  grid-column: 2;
  align-self: start;
  margin-top: 0;
}

@media (max-width: 24em) {
  .hero {
    --logo-size: 48px;
    padding: 16px;
  }

  .hero h1 {
    font-size: 1.1875rem;
  }

  .hero-contact {
    min-width: 44px;
    min-height: 44px;
  }
}

/* Enlarged text does not fit between the logo and the button. */
@media (max-width: 18em) {
  .hero :is(.logo, .hero-contact) {
    grid-row: 1;
  }

  .hero :is(h1, p) {
    grid-area: auto / 1 / auto / -1;
    margin-top: 8px;
  }
}

@media (min-width: 48em) {
  .top-bar {
    padding-block: 10px;
  }

  .hero {
    --logo-size: 96px;
    gap: 6px 24px;
    margin-bottom: 32px;
    padding: 44px 40px;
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
    font-size: clamp(1.75rem, 3.4vw, 2.375rem);
    letter-spacing: -0.032em;
  }

  .hero p {
    max-width: 46rem;
    font-size: 1.0625rem;
  }

  .hero-contact {
    padding-inline: 24px;
    background: var(--accent);
    color: var(--on-accent);
  }
}
