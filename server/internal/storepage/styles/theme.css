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
