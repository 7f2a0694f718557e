import { ensureBuilt, ensureInstalled } from './prepare-clone.mjs';

ensureInstalled();
ensureBuilt();
await import('../dist/server/cli.js');
