module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: require('./aliases'), extensions: ['.ts', '.tsx'] },
    ],
    ['react-native-unistyles/plugin', { root: 'app' }],
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
