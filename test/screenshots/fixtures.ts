import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as base, expect } from '../browser/fixtures';
import { BUILD_DIRECTORY } from '../browser/paths';

/** A list of thousands of rows is cut at this height, in points. */
const MAX_HEIGHT = 4000;

interface Fixtures {
  /** The language that the app shows in this run. */
  language: 'es' | 'en';
  /** Writes build/screenshots/AREA/NAME.PROJECT.png. A long screen is whole unless fullPage is false. */
  takeScreenshot: (name: string, options?: { fullPage?: boolean }) => Promise<void>;
}

/** Returns the height of the content that the visible scroll views hide. */
function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const overflows = Array.from(document.body.querySelectorAll('*'))
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"], [inert], textarea'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Waits for fonts and for animations driven by JavaScript, which change the markup as they run. */
function waitUntilStable(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let markup;
    for (let attempt = 0; attempt < 20 && markup !== document.body.innerHTML; attempt += 1) {
      markup = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 100));
    }
  });
}

export const test = base.extend<Fixtures>({
  language: ({ locale }, use) => use(locale.startsWith('es') ? 'es' : 'en'),

  takeScreenshot: ({ page }, use, { file, project }) =>
    use(async (name, { fullPage = true } = {}) => {
      const viewport = page.viewportSize();
      await waitUntilStable(page);
      const overflow = fullPage ? await measureOverflow(page) : 0;
      if (overflow > 0) {
        const height = Math.min(viewport.height + overflow, MAX_HEIGHT);
        await page.setViewportSize({ ...viewport, height });
        await waitUntilStable(page);
      }

      const area = path.basename(file, '.spec.ts');
      await page.screenshot({
        path: path.join(BUILD_DIRECTORY, 'screenshots', area, `${name}.${project.name}.png`),
        fullPage,
        animations: 'disabled',
      });
      await page.setViewportSize(viewport);
    }),
});

export { expect };
