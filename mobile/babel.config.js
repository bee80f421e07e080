const path = require('node:path');

const layers = ['app', 'core', 'data', 'hooks', 'presentation', 'shared', 'store', 'testing'];
const alias = Object.fromEntries(
  layers.map(layer => [`@${layer}`, path.join(__dirname, 'src', layer)]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias, extensions: ['.ts', '.tsx', '.js'] }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
