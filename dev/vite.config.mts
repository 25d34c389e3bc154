import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser builds as .web files; the app's source has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_PATHS =
  /\/src\/.*\.tsx?$|node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.[jt]sx?$/;
const WORKLET_CODE = /worklet|reanimated|gesture-handler/;

/** Runs the worklets Babel plugin, whose closure data Reanimated's hooks read. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!WORKLET_PATHS.test(id) || !WORKLET_CODE.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [transformWorklets()],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: ['index.html', 'browser/analysis.worker.ts'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [transformWorklets()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
