const path = require('node:path');

const APP_FOLDERS = [
  'components',
  'config',
  'hooks',
  'libs',
  'resources',
  'routes',
  'screens',
  'services',
  'store',
];

/** The `@` aliases, for Babel, Vite and Jest. tsconfig.json repeats them for the compiler. */
module.exports = {
  '@domain': path.join(__dirname, 'domain'),
  ...Object.fromEntries(
    APP_FOLDERS.map(name => [`@${name}`, path.join(__dirname, 'app', name)]),
  ),
};
