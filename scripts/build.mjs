import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));

const TARGETS = {
  /** Split into chunks, so that what is behind `import()` loads only when used. */
  async server() {
    const { build } = await import('esbuild');
    const outdir = path.join(root, 'dist/server');
    const { dependencies } = JSON.parse(
      await readFile(path.join(root, 'package.json')),
    );
    await rm(outdir, { recursive: true, force: true });
    await build({
      absWorkingDir: root,
      entryPoints: {
        cli: 'server/cli.ts',
        reader: 'server/receipts/reader.ts',
      },
      tsconfig: 'server/tsconfig.json',
      outdir,
      bundle: true,
      splitting: true,
      // An installed server has only these, so any other package is built in.
      external: Object.keys(dependencies),
      platform: 'node',
      format: 'esm',
      target: 'node20',
    });
    await writeFile(path.join(outdir, 'package.json'), '{"type":"module"}\n');
  },

  async web() {
    const { build } = await import('vite');
    process.chdir(root);
    await build({ configFile: 'web/vite.config.mjs', logLevel: 'warn' });
  },
};

const asked = process.argv.slice(2);
if (asked.some(name => !Object.hasOwn(TARGETS, name))) {
  console.error('Usage: node scripts/build.mjs [server] [web]');
  process.exit(2);
}
for (const name of asked.length > 0 ? asked : Object.keys(TARGETS)) {
  await TARGETS[name]();
}
