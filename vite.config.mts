import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];

// Reanimated hooks read their dependencies from the closure that this Babel plugin emits.
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { emptyOutDir: true, chunkSizeWarningLimit: 4000 },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
}));
