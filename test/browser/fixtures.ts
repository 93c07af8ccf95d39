import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { setStandInRate } from '../../dev/serverControls';
import { collectBrowserErrors } from './collectBrowserErrors';
import { PreviewApp } from './PreviewApp';
import { startPreview } from './startPreview';

export const DEFAULT_RATE = 3.5;

interface TestFixtures {
  app: PreviewApp;
  /** Sets the SUNAT stand-in's sell rate until the test ends. */
  setRate: (rate: number) => Promise<void>;
}

interface WorkerFixtures {
  serverUrl: string;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverUrl: [process.env.TEST_SERVER_URL, { scope: 'worker' }],

  previewUrl: [
    async ({ serverUrl }, use, { project }) => {
      // Playwright empties outputDir before a run, so each run builds once.
      const { url, stop } = await startPreview(serverUrl, path.join(project.outputDir, 'preview'));
      await use(url);
      await stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  context: async ({ context }, use) => {
    const errors = collectBrowserErrors(context);
    await use(context);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  app: ({ previewUrl, page }, use) => use(new PreviewApp(page, previewUrl)),

  setRate: async ({ serverUrl }, use) => {
    await use((rate) => setStandInRate(serverUrl, rate));
    await setStandInRate(serverUrl, DEFAULT_RATE);
  },
});

export { expect };
