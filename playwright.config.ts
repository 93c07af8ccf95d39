import { defineConfig } from '@playwright/test';

import { baseConfig } from './test/browser/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'contract', testDir: 'test/contract' },
    { name: 'e2e', testDir: 'test/e2e' },
  ],
});
