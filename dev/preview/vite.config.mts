import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './createWorkletsPlugin.mts';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    appType: 'mpa',
    clearScreen: false,
    envPrefix: 'API_BASE_URL',
    define,
    plugins: [createWorkletsPlugin(), react()],
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      // Each icon is a dependency. With a cache from before one was added, the page loads blank first.
      force: true,
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define },
      },
    },
    server: { host: '127.0.0.1' },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      reportCompressedSize: false,
      // The app is one bundle, as it is on a phone.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'device.html', 'baseline.html'],
        moduleTypes,
        // reportReactNativeVersion must run before the libraries, whichever chunk holds them.
        output: { strictExecutionOrder: true },
      },
    },
  };
});
