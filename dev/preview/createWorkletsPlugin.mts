import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the worklets Babel plugin, from which Reanimated's hooks get their dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.(js|tsx?)$/,
          exclude: /node_modules\/(\.vite|react-native-reanimated)\//,
        },
        // Worklets in other files run as plain functions in a browser.
        code: /from ['"]react-native-reanimated['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
