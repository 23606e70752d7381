const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.cacheVersion = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '';
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
