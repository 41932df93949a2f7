import { transformAsync } from '@babel/core';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');
const API_PORT = process.env.PORT ?? '3000';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship their react-native-web implementations in `.web.*` files.
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated finds the values that an animation depends on through this Babel plugin. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: resolve(PROJECT_DIRECTORY, 'build/vite'),
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: JSON.stringify(command === 'serve'),
    global: 'globalThis',
    'process.env.SERVER_URL': JSON.stringify(`http://localhost:${API_PORT}`),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: resolve(PROJECT_DIRECTORY, `build/preview-${PREVIEW_PORT}`),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    port: PREVIEW_PORT,
    strictPort: true,
    fs: { allow: [PROJECT_DIRECTORY] },
  },
  preview: { port: PREVIEW_PORT, strictPort: true },
}));
