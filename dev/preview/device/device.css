@import '../fonts.css';

:root {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
  /* react-native-web puts a Modal at 9999. */
  --system-layer: 10000;
  -webkit-font-smoothing: antialiased;
}

/* A desktop browser has no safe area, so elements that ask for it get a phone's. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--status-bar-height) !important;
}

[style*='env(safe-area-inset-bottom)'] {
  padding-bottom: var(--home-bar-height) !important;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a field. */
input,
textarea {
  outline: none;
}

/* On a phone a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

#system-ui {
  font: 15px/1.4 Inter-Regular;
  color: #1c1c1e;

  button {
    padding: 12px 16px;
    border: 0;
    background: none;
    font: inherit;
    color: inherit;
    cursor: pointer;
  }

  .status-bar,
  .home-bar {
    position: fixed;
    z-index: var(--system-layer);
    pointer-events: none;
  }

  .status-bar {
    inset: 0 28px auto 36px;
    display: flex;
    align-items: center;
    gap: 6px;
    height: var(--status-bar-height);
    /* White, blended by difference, contrasts with both themes. */
    color: white;
    mix-blend-mode: difference;

    &::before {
      content: '9:41';
      flex: 1;
      font: 16px Inter-SemiBold;
    }
  }

  .home-bar {
    inset: auto 33% 8px;
    height: 5px;
    border-radius: 3px;
    background: #8e8e93;
  }

  .notifications {
    position: fixed;
    z-index: var(--system-layer);
    inset: var(--status-bar-height) 8px auto;
    display: grid;
    gap: 8px;

    article {
      display: flex;
      align-items: start;
      border-radius: 20px;
      background: #fafafc;
      box-shadow: 0 8px 32px #0004;
    }

    .content {
      display: grid;
      flex: 1;
      text-align: start;
    }

    small {
      color: #636366;
    }

    strong {
      font: 15px/1.4 Inter-SemiBold;
    }
  }

  dialog {
    width: auto;
    max-width: none;
    margin: auto 8px 8px;
    padding: 24px;
    border: 0;
    border-radius: 36px;
    background: #fafafc;
    color: inherit;

    &::backdrop {
      background: #0006;
    }

    h2 {
      margin: 0;
      font: 17px Inter-SemiBold;
    }

    p {
      max-height: 50dvh;
      overflow: auto;
      overflow-wrap: anywhere;
      white-space: pre-wrap;
    }

    footer {
      display: flex;
      gap: 8px;
    }

    button {
      flex: 1;
      border-radius: 24px;
      background: #e5e5ea;
      font-family: Inter-SemiBold;
    }

    .confirm {
      background: #0a66d6;
      color: white;
    }
  }
}

/*
 * On a phone a covered page keeps its layout. React Navigation's web stack removes it, which makes
 * FlashList measure each row as 0 high and render all of them.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
