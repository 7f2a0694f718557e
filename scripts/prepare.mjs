import { ensureBuilt } from './prepare-clone.mjs';

// npm runs this after an install, before packing, and when installing from a git URL.
// For a global install it gives its clone no packages, and installs a link to that passing clone.
if (
  process.env.npm_config_global === 'true' &&
  process.cwd().includes('_cacache')
) {
  console.error(
    'npm cannot build a git URL during a global install. Leave out -g, or run `npm pack GIT_URL` and install that tarball with -g.',
  );
  process.exit(1);
}
ensureBuilt();
