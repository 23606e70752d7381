const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The port is inlined into the bundle, so a cached transform would keep the previous one.
config.cacheVersion = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '';
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
