import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// The require() call for this package is unreachable after dev/preview/configurePlatform.js has run.
const external = ['react-native-linear-gradient'];
// sqlite-wasm fetches sqlite3.wasm by its unhashed filename.
const output = {assetFileNames: 'assets/[name][extname]'};

const server = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

/** Applies the worklets Babel plugin, which Metro applies through babel.config.js. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet|\/src)\/.*\.jsx?$/,
        code: /worklet|useAnimated|useDerivedValue|Gesture\./,
      },
      async handler(source, filename) {
        const {code, map} = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code, map};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  return {
    root: 'dev/preview',
    cacheDir: '../../node_modules/.vite',
    define,
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        external,
        resolve: {extensions},
        plugins: [createWorkletsPlugin()],
      },
    },
    worker: {
      format: 'es',
      rolldownOptions: {output, checks: {pluginTimings: false}},
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 10_000,
      rolldownOptions: {external, output, checks: {pluginTimings: false}},
    },
    server,
    preview: server,
  };
});
