import type { BrowserContext } from '@playwright/test';

const ASSET_TYPES = ['script', 'stylesheet', 'font', 'image'];

/** Returns a list that receives each console error, uncaught exception and missing asset. */
export function collectBrowserErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack || String(webError.error())),
  );
  context.on('console', (message) => {
    // Chromium logs each failed request, including the API errors that the app handles.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
  context.on('response', (response) => {
    if (response.status() >= 400 && ASSET_TYPES.includes(response.request().resourceType())) {
      errors.push(`${response.url()}: status ${response.status()}`);
    }
  });
  return errors;
}
