import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import aliases from '../aliases.js';

/** Skia imports a part of React Native that react-native-web keeps elsewhere. */
const skiaAssets = {
  name: 'skia-assets',
  config: () => ({
    resolve: {
      alias: {
        'react-native/Libraries/Image/AssetRegistry':
          'react-native-web/dist/modules/AssetRegistry/index.js',
      },
    },
  }),
};

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  resolve: { alias: aliases },
  plugins: [
    rnw({
      babel: {
        plugins: [
          ['react-native-unistyles/plugin', { root: 'app' }],
          'react-native-worklets/plugin',
        ],
      },
    }),
    skiaAssets,
  ],
  build: {
    rolldownOptions: { checks: { pluginTimings: false } },
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
});
