// The app's own Metro settings, for a check that bundles both phones in turn.
const path = require('node:path');
const config = require('../../metro.config.cjs');

module.exports = {
  ...config,
  transformerPath: require.resolve('./sharedTransform.cjs'),
  // Each spares work on every module, and changes no result.
  transformer: {
    ...config.transformer,
    enableBabelRCLookup: false,
    unstable_renameRequire: false,
  },
  serializer: {
    ...config.serializer,
    // A fault is then traced to its file with no source map.
    createModuleIdFactory: () => file =>
      path.relative(config.projectRoot, file).replaceAll(path.sep, '/'),
  },
};
