module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: 'packagejson', alias: {'~': './src'}}],
    [
      'transform-inline-environment-variables',
      {include: ['DECKHAND_SERVER_URL']},
    ],
    'react-native-worklets/plugin',
  ],
};
