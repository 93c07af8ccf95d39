import { test as base, expect } from '../fixtures';
import { publishSampleStore, type SampleStore } from './publishSampleStore';
import { type PublishedStore, publishStore } from './publishStore';

interface TestFixtures {
  /** An empty published store that the test may change. */
  store: PublishedStore;
}

interface WorkerFixtures {
  /** Makes the sample store's photos as heavy as a camera's. */
  hasPhotoGrain: boolean;
  /** A full store that tests share and only read. */
  sampleStore: SampleStore;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  store: async ({ serverUrl }, use) => use(await publishStore(serverUrl)),

  hasPhotoGrain: [false, { scope: 'worker', option: true }],

  sampleStore: [
    async ({ serverUrl, browser, hasPhotoGrain }, use) =>
      use(await publishSampleStore(serverUrl, browser, { hasGrain: hasPhotoGrain })),
    { scope: 'worker', timeout: 300_000 },
  ],

  page: async ({ page }, use) => {
    await page.route('https://wa.me/**', (route) =>
      route.fulfill({ contentType: 'text/plain', body: 'WhatsApp stand-in' }),
    );
    await use(page);
  },
});

export { expect };
