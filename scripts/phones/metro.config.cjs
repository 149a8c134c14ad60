// The app's own Metro settings, for a check that bundles both phones in turn.
const path = require('node:path');
const config = require('../../metro.config.cjs');

module.exports = {
  ...config,
  transformerPath: require.resolve('./sharedTransform.cjs'),
  // These passes only move and rename calls of require, and take a fifth of the time.
  transformer: {
    ...config.transformer,
    getTransformOptions: async (...given) => {
      const options = await config.transformer.getTransformOptions(...given);
      return {
        ...options,
        transform: {...options.transform, inlineRequires: false},
      };
    },
    unstable_renameRequire: false,
  },
  serializer: {
    ...config.serializer,
    // A fault is then traced to its file with no source map.
    createModuleIdFactory: () => file =>
      path.relative(config.projectRoot, file).replaceAll(path.sep, '/'),
  },
};
