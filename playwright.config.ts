import { defineConfig } from '@playwright/test';

import { baseConfig } from './test/browser/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'contract-in-memory', testDir: 'test/contract', use: { implementation: 'in-memory' } },
    { name: 'contract-server', testDir: 'test/contract', use: { implementation: 'server' } },
    { name: 'e2e', testDir: 'test/e2e' },
  ],
});
