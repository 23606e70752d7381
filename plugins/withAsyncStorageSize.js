const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default is 6 MB. Five years of logs take about 4 MB, and a restore briefly stores two copies. */
const DATABASE_SIZE_MB = 256;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    const sizeProperty = { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) };
    return { ...modConfig, modResults: [...otherProperties, sizeProperty] };
  });
};
