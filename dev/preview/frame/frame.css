@import '../fonts.css';

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #1d2927);
  --control: light-dark(#ebefec, #2f3e3b);
  --muted: light-dark(#55645f, #9aaca6);
  --primary: light-dark(#0b5c50, #5fd6b8);
}

body {
  margin: 0;
  background: light-dark(#e3e9e5, #121b1a);
  color: light-dark(#0f1f1c, #ecf3f0);
  font: 14px/20px Inter-Regular;
}

main {
  box-sizing: border-box;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  min-height: 100dvh;
  padding: 16px;
}

iframe {
  max-height: calc(100dvh - 52px);
  border: 10px solid #050807;
  border-radius: 54px;
  box-shadow:
    0 0 0 2px #4a5653,
    0 24px 64px #0004;
}

h1 {
  margin: 0 0 4px;
  font: 21px/26px Inter-Bold;
  letter-spacing: -0.5px;
}

h2 {
  margin: 0;
  color: var(--muted);
  font: 13px/18px Inter-SemiBold;
}

.controls,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.controls {
  width: 300px;
}

section {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
input[type='number'] {
  flex: 1;
  min-width: 0;
  padding: 9px 12px;
  border: 1px solid var(--control);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  background: var(--control);
  font-family: Inter-SemiBold;
  cursor: pointer;

  &:hover {
    border-color: var(--primary);
  }

  &:active,
  &:disabled {
    opacity: 0.6;
  }

  &[aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
  }
}

[role='switch'] {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--surface) 9px, transparent 10px) left / 24px no-repeat
    var(--muted);
  transition: background 0.15s;
  cursor: pointer;

  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}

output {
  color: var(--muted);
  overflow-wrap: anywhere;

  &:empty {
    display: none;
  }
}

a {
  color: var(--primary);
  font-family: Inter-SemiBold;
}
