const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

// React Native's CLI requires its own defaults as the base, and Expo's modules require Expo's.
module.exports = mergeConfig(
  getDefaultConfig(__dirname),
  getExpoConfig(__dirname),
);
