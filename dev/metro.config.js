// The phone's Metro configuration, with react-native-web as the renderer.
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const { createPreviewRoutes } = require('./previewRoutes');

const { APP_PORT = 8090, PORT = 8080 } = process.env;

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  server: {
    port: Number(APP_PORT),
    enhanceMiddleware: metroMiddleware =>
      createPreviewRoutes({
        apiUrl: `http://localhost:${PORT}`,
        bundleUrl: '/dev/index.bundle?platform=web',
      }).use(metroMiddleware),
  },
});
