// Jest takes one resolver, and both React Native and Reanimated ship one.
const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveAsReanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  resolveAsReanimated(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      resolveAsReactNative(name, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
      }),
  });
