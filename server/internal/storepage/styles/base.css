* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.007em;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: -0.012em;
}

h3 {
  font: inherit;
}

ul {
  list-style: none;
}

img {
  display: block;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}

a,
button {
  cursor: pointer;
  touch-action: manipulation;
}

a:active,
button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 72rem;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.panel {
  border-radius: var(--radius-card);
  background: var(--surface);
}

.amount {
  font-size: 1.0625rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.wide-only {
  display: none;
}

@media (min-width: 48em) {
  .wide-only {
    display: inline;
  }
}
