// Builds the phone app's source for a browser.
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const fromRoot = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

const FOLDERS =
  'assets components hooks native redux routes screens services sync theme utils'.split(
    ' ',
  );
const EXTENSIONS = ['.web.js', '.web.mjs', '.js', '.mjs', '.json'];

const offlineStart = () =>
  VitePWA({
    injectRegister: 'script-defer',
    manifest: {
      name: 'Contractor Field Service',
      short_name: 'Field Service',
      theme_color: '#10375C',
      background_color: '#F7F9FC',
      icons: [{src: 'icon.svg', sizes: 'any', type: 'image/svg+xml'}],
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,ttf,png,svg}'],
      // Few need the HEIC converter. It is kept from its first use.
      globIgnores: ['**/heic-to-*.js'],
      runtimeCaching: [
        {
          urlPattern: /\/assets\/heic-to-/,
          handler: 'CacheFirst',
          options: {cacheName: 'heic', expiration: {maxEntries: 1}},
        },
      ],
      maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
      navigateFallback: 'index.html',
      inlineWorkboxRuntime: true,
      // A waiting worker would keep the old build until every tab had closed.
      skipWaiting: true,
      clientsClaim: true,
    },
  });

export default defineConfig(({mode}) => ({
  root: fromRoot('web'),
  base: '/app/',
  plugins: [offlineStart()],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^moment-timezone$/,
        replacement:
          'moment-timezone/builds/moment-timezone-with-data-10-year-range.js',
      },
      // moment-timezone requires this build, and two copies would not share zones.
      {find: /^moment$/, replacement: 'moment/moment.js'},
      {find: '~domain', replacement: fromRoot('domain')},
      ...FOLDERS.map(name => ({
        find: `~${name}`,
        replacement: fromRoot(`src/${name}`),
      })),
    ],
  },
  build: {
    outDir: fromRoot('dist/app'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3500,
    license: {fileName: 'licenses.txt'},
    rolldownOptions: {
      checks: {moduleLevelDirective: false},
      moduleTypes: {'.js': 'jsx'},
      output: {
        codeSplitting: {
          groups: [
            {name: 'start', tags: ['$initial'], priority: 1},
            // One file, since the app fetches every screen once the dashboard shows.
            {name: 'screens', test: /src\/screens\/(?!reports\/ChartLines)/},
          ],
        },
      },
      transform: {jsx: {runtime: 'automatic'}},
    },
  },
}));
