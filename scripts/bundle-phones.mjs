/** Bundles the app for both phones with Metro and compiles it with Hermes, as a release build does. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = path.join(import.meta.dirname, '..');
const out = path.join(root, '.cache', 'phones');

const inPackage = (name, file) =>
  path.join(
    path.dirname(
      createRequire(import.meta.url).resolve(`${name}/package.json`),
    ),
    file,
  );

const run = (program, args) =>
  execFileSync(program, args, { cwd: root, stdio: 'inherit' });

mkdirSync(out, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = path.join(out, `${platform}.js`);
  const bytecode = path.join(out, `${platform}.hbc`);
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--assets-dest=${path.join(out, platform)}`,
  ]);
  run(inPackage('hermes-compiler', `hermesc/${HERMESC[process.platform]}`), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecode}`,
    bundle,
  ]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}
