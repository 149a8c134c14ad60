// Libraries that name a global which phones lack, and never reach it there.
// Read the use in the library's source before adding to this list.
const ERROR_REPORTING = ['reportError', 'ErrorEvent', 'dispatchEvent'];
const WINDOW_EVENTS = ['addEventListener', 'removeEventListener'];

// By the start of the file's path inside node_modules.
const GUARDED_USES = {
  // Each of these tests for the global first.
  polyfills: ['print'],
  '@tanstack/query-core/build/modern/focusManager': [
    ...WINDOW_EVENTS,
    'document',
  ],
  '@tanstack/query-core/build/modern/onlineManager': WINDOW_EVENTS,
  'formik/dist/': ['document'],
  'react/cjs/react.production': ERROR_REPORTING,
  'react-native/Libraries/Renderer/': ERROR_REPORTING,
  'react-native-gesture-handler/src/useIsomorphicLayoutEffect': ['document'],
  'react-redux/dist/': ['document'],
  'scheduler/cjs/': ['MessageChannel'],

  // Only in a browser.
  'react-native/Libraries/Pressability/HoverState': ['document'],
  // Cookies only in a browser, and streams only in the fetch adapter, where phones use XHR.
  'axios/dist/': ['location', 'document', 'cookieStore', 'ReadableStream'],

  // prepareForFonts, in src/native/pdfFonts.js, sets it before these load.
  'fontkit/dist/': ['TextDecoder'],
  'restructure/': ['TextDecoder'],
  // Tests for TextDecoder. Only its asynchronous calls, which we never make, start a worker.
  'fflate/': ['TextDecoder', 'Worker', 'postMessage'],
  // Tests for each, but for a Buffer that is made only when a caller asks for one.
  '@exodus/bytes/': ['TextDecoder', 'TransformStream', 'Buffer'],

  // These define the global themselves.
  'react-native/src/private/webapis/dom/events/EventTarget': ['event'],
  'react-native-get-random-values/': ['crypto'],
  // Tests for randomUUID, and falls back to getRandomValues.
  'uuid/dist/esm-browser/': ['crypto'],
};

export const isGuarded = ({file, name}) =>
  Object.entries(GUARDED_USES).some(
    ([start, names]) => file.startsWith(start) && names.includes(name),
  );
