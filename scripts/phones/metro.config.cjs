// The app's own Metro settings, for a check that bundles both phones in turn.
module.exports = {
  ...require('../../metro.config.cjs'),
  transformerPath: require.resolve('./sharedTransform.cjs'),
};
