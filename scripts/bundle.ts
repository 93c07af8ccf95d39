import path from 'node:path';

import { buildReleaseBundle, EXAMPLE_API_BASE_URL, PLATFORMS } from './buildReleaseBundle';

const apiBaseUrl = process.env.API_BASE_URL ?? EXAMPLE_API_BASE_URL;
if (process.env.API_BASE_URL === undefined) {
  console.log(`API_BASE_URL is not set: bundling for ${apiBaseUrl}, which reaches no server.`);
}

for (const platform of PLATFORMS) {
  const { bytecodePath, sizeBytes } = buildReleaseBundle(platform, apiBaseUrl);
  console.log(`${path.relative('.', bytecodePath)}: ${(sizeBytes / 1e6).toFixed(2)} MB`);
}
