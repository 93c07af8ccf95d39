import type { Page } from '@playwright/test';

/** Waits until page opens the chat of a store from publishStore, and returns the prefilled text. */
export async function readWhatsAppMessage(page: Page) {
  await page.waitForURL((url) => url.href.startsWith('https://wa.me/51987654321?'));
  return new URL(page.url()).searchParams.get('text');
}
