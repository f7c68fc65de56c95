const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is inlined by Babel, so transforms cached for another address must not be reused.
  cacheVersion: process.env.DECKHAND_SERVER_URL ?? 'development',
  resolver: {blockList: [/[/\\]\.venv[/\\]/]},
});
