/** The browser preview, a dev tool. Phones are bundled by Metro. */
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import openApi from './server/openapi.json' with {type: 'json'};

const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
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

const apiPrefixes = new Set(
  Object.keys(openApi.paths).map(path => path.split('/')[1]),
);
const apiPattern = `^/(${['socket\\.io', ...apiPrefixes].join('|')})([/?]|$)`;
const proxy = {
  [apiPattern]: {target: `http://127.0.0.1:${API_PORT}`, ws: true},
};

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig(({command}) => ({
  root: 'dev/preview',
  cacheDir: '../../node_modules/.vite',
  plugins: [workletsPlugin, react()],
  define: {global: 'globalThis', __DEV__: String(command === 'serve')},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: '~', replacement: fileURLToPath(new URL('src', import.meta.url))},
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: {'.js': 'jsx'},
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
  server: {
    port: PREVIEW_PORT,
    strictPort: true,
    proxy,
    // Transforms the app while the API is still starting.
    warmup: {clientFiles: ['./previewEntry.tsx']},
  },
  preview: {port: PREVIEW_PORT, strictPort: true, proxy},
}));
