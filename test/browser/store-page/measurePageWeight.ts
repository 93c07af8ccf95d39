import type { Page } from '@playwright/test';

export const MAX_PAGE_BYTES = 30_000;

/** Opens url and returns the compressed bytes of its HTML, CSS and JavaScript. */
export async function measurePageWeight(page: Page, url: string) {
  await page.goto(url);
  return page.evaluate(() => {
    const entries = [
      ...performance.getEntriesByType('navigation'),
      ...performance.getEntriesByType('resource').filter(({ name }) => /\.(css|js)$/.test(name)),
    ] as PerformanceResourceTiming[];
    return entries.reduce((total, entry) => total + entry.encodedBodySize, 0);
  });
}
