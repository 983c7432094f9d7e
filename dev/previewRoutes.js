const { readFileSync } = require('node:fs');
const path = require('node:path');
const express = require('express');

const assetsDirectory = path.join(__dirname, '../assets');
const iconFontPath =
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

/** Serves the preview's page, styles and fonts. The caller serves the bundle and its images. */
function createPreviewRoutes({ apiUrl, bundleUrl }) {
  const page = readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('%API_URL%', apiUrl)
    .replace('%BUNDLE_URL%', bundleUrl);
  return express()
    .get('/', (_request, response) => response.send(page))
    .use(express.static(path.join(__dirname, 'public')))
    .use('/brand', express.static(path.join(assetsDirectory, 'brand')))
    .use('/fonts', express.static(path.join(assetsDirectory, 'fonts')))
    .use('/fonts', express.static(path.dirname(iconFontPath)));
}

module.exports = { createPreviewRoutes };
