module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: 'packagejson', alias: {'~': './src'}}],
    'react-native-worklets/plugin',
  ],
};
