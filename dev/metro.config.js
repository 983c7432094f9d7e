// The phone's Metro configuration, with react-native-web as the renderer.
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const { createPreviewRoutes } = require('./previewRoutes');

const { PORT = 8080 } = process.env;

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
    enhanceMiddleware: metroMiddleware =>
      createPreviewRoutes({
        apiUrl: `http://localhost:${PORT}`,
        bundleUrl: '/dev/index.bundle?platform=web',
      }).use(metroMiddleware),
  },
});
