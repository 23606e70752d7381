const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluates a module when it is first used, so launch does not pay for the chart or the CSV parser.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// An export inlines this value, and Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
