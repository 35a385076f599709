const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default cache is shared between checkouts and can serve another one's code.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.join(__dirname, '.cache/metro') })];

module.exports = config;
