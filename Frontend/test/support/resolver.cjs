const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

module.exports = (request, options) =>
  resolveWorklets(
    // Metro follows Socket.IO's `browser` field to the transports that a phone uses. Jest does not.
    options.basedir.includes('engine.io-client') ? request.replace(/\.node\.js$/, '.js') : request,
    {
      ...options,
      defaultResolver: (name, inner) =>
        resolveReactNative(name, { ...inner, defaultResolver: options.defaultResolver }),
    },
  );
