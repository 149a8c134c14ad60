const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The full time zone table is 700 kB; the app only needs the years around now.
const TEN_YEAR_ZONES =
  'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

const UNWATCHED_FOLDERS = ['bench', 'data', 'dist', 'shots'];

const everythingUnder = folder => {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_FOLDERS.map(everythingUnder),
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === 'moment-timezone' ? TEN_YEAR_ZONES : name,
        platform,
      ),
  },
});
