import { spawnSync } from 'node:child_process';

import { ensureBuilt, ensureInstalled } from './prepare-clone.mjs';

ensureInstalled();
ensureBuilt();
process.exitCode = spawnSync(
  process.execPath,
  ['--import', 'tsx', 'e2e/screenshots.ts'],
  { stdio: 'inherit' },
).status;
