import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** Serves a production build of the preview on a free port. It builds if outDir does not exist. */
export async function startPreview(serverUrl: string, outDir: string) {
  const vite = await import('vite');
  const root = path.join(ROOT_DIRECTORY, 'dev/preview');
  const config = { root, logLevel: 'warn', build: { outDir }, preview: { port: 0 } } as const;

  if (!existsSync(outDir)) {
    process.env.API_BASE_URL = serverUrl;
    await vite.build(config);
  }
  const server = await vite.preview(config);
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}
