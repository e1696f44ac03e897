const { getDefaultConfig } = require('expo/metro-config');

// Without this file, Expo would use the app's configuration and with it the app's project root.
module.exports = getDefaultConfig(__dirname);
