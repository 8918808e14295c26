const preset = require('@react-native/jest-preset');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

const resolveReactNative = require(preset.resolver);

// Jest takes one resolver, and these two libraries each bring their own.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (name, {extensions}) =>
      resolveReactNative(name, {...options, extensions}),
  });
