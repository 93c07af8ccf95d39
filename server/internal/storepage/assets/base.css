/* Theme and shared parts. The colors are those of the app's theme. */

/* `optional` never swaps the font after the first paint, so text does not move. */
@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: optional;
  src: url('inter.woff2') format('woff2');
}

:root {
  --background: #f4f6f4;
  --surface: #ffffff;
  --surface-muted: #ebefec;
  --border: #dfe5e1;
  --text: #0f1f1c;
  --text-muted: #55645f;
  --primary: #0b5c50;
  --on-primary: #ffffff;
  --primary-muted: #ddf0ea;
  --hero: #0a3a33;
  --on-hero: #ffffff;
  --on-hero-muted: #a9cfc5;
  --accent: #ffc940;
  --on-accent: #2b2000;
  --positive: #0a7040;
  --positive-muted: #dff3e7;
  --negative: #bb271e;
  --negative-muted: #fce8e6;
  --warning: #7d5100;
  --warning-muted: #fff1cc;
  --info: #1b59b3;
  --info-muted: #e3edfc;
  --focus: var(--primary);

  --radius-field: 14px;
  --radius-card: 20px;
  --radius-hero: 24px;
  --radius-pill: 28px;
  --gap: 12px;
  --gutter: max(16px, env(safe-area-inset-left), env(safe-area-inset-right));
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1211;
    --surface: #151f1d;
    --surface-muted: #202c29;
    --border: #2a3835;
    --text: #ecf3f0;
    --text-muted: #9aaca6;
    --primary: #5fd6b8;
    --on-primary: #05241e;
    --primary-muted: #143630;
    --hero: #0f3f38;
    --positive: #63d998;
    --positive-muted: #133323;
    --negative: #ff9188;
    --negative-muted: #3d1b18;
    --warning: #ffd370;
    --warning-muted: #382b0c;
    --info: #8fbaff;
    --info-muted: #152a47;
  }
}

@media (max-width: 22em) {
  :root {
    --gap: 8px;
    --gutter: 10px;
  }
}

@media (min-width: 48em) {
  :root {
    --gap: 20px;
    --gutter: max(32px, env(safe-area-inset-left), env(safe-area-inset-right));
  }
}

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
