const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const { join, sep } = require('node:path');

const config = getDefaultConfig(__dirname);

const OUTPUT_FOLDERS = ['dist', '.data', '.cache', 'test-results'];

config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...OUTPUT_FOLDERS.map((folder) => new RegExp(`^${escapeRegExp(join(__dirname, folder) + sep)}`)),
];

// Paper loads a second icon set, with a font of 1.3 MB. We have one set.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace('/MaterialCommunityIcons', '/MaterialIcons'),
    platform,
  );

// The web build inlines the app's config, and Metro would not notice a change to it.
config.cacheVersion = process.env.BACKEND_URL ?? '';

module.exports = config;
