// Each folder of src/ is imported as ~folder, and the shared rules as ~domain.
const APP_FOLDERS = [
  'assets',
  'components',
  'hooks',
  'native',
  'redux',
  'routes',
  'screens',
  'services',
  'sync',
  'theme',
  'utils',
];

const alias = {
  ...Object.fromEntries(APP_FOLDERS.map(name => [`~${name}`, `./src/${name}`])),
  '~domain': './domain',
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // React Native's preset cannot compile `export * as name from` without it.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {cwd: __dirname, alias}],
  ],
};
