import { isBuiltin } from 'node:module';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

import { dependencies } from '../package.json';

test('the built server imports only packages that are installed with it', async () => {
  const { metafile } = await build({
    absWorkingDir: path.join(__dirname, '../dist/server'),
    entryPoints: ['*.js'],
    outdir: 'unwritten',
    write: false,
    bundle: true,
    packages: 'external',
    format: 'esm',
    metafile: true,
  });
  const imported = Object.values(metafile.inputs)
    .flatMap(file => file.imports)
    .filter(target => target.external && !isBuiltin(target.path))
    .map(target => /^(@[^/]+\/)?[^/]+/.exec(target.path)[0]);

  expect(imported).toContain('tesseract.js');
  expect(imported.filter(name => !(name in dependencies))).toEqual([]);
});
