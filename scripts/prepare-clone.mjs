import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This runs before anything is installed, so it uses Node alone.
const root = fileURLToPath(new URL('..', import.meta.url));
const inRoot = (...names) => path.join(root, ...names);
const readJson = (...names) => JSON.parse(readFileSync(inRoot(...names)));

const COMMON_SOURCES = ['domain', 'package.json', 'scripts/build.mjs'];
const SOURCES = {
  server: [...COMMON_SOURCES, 'server', 'app/resources/strings/en'],
  web: [...COMMON_SOURCES, 'app', 'web', 'App.tsx', 'aliases.js'],
};

/** Writes to stderr, which leaves stdout to the command that was asked for. */
const run = (notice, command, args, options) => {
  console.error(notice);
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: ['ignore', process.stderr, process.stderr],
    ...options,
  });
  if (status !== 0) {
    console.error(error?.message ?? `Failed: ${command} ${args.join(' ')}`);
    process.exit(1);
  }
};

/** npm writes its list of what is installed last, so an interrupted install has none. */
const isInstalled = () => {
  if (!existsSync(inRoot('node_modules/.package-lock.json'))) {
    return false;
  }
  const installed = readJson('node_modules/.package-lock.json').packages;
  const locked = readJson('package-lock.json').packages;
  const { dependencies, devDependencies } = locked[''];
  return Object.keys({ ...dependencies, ...devDependencies })
    .map(name => `node_modules/${name}`)
    .every(key => installed[key]?.version === locked[key].version);
};

export const ensureInstalled = () => {
  if (!isInstalled()) {
    run(
      'Installing packages. The first time takes a few minutes.',
      'npm',
      ['ci', '--include=dev', '--no-audit', '--no-fund'],
      { shell: process.platform === 'win32' },
    );
  }
};

const filesIn = name =>
  statSync(inRoot(name)).isDirectory()
    ? readdirSync(inRoot(name))
        .sort()
        .flatMap(child => filesIn(`${name}/${child}`))
    : [name];

const hashOf = sources =>
  sources
    .flatMap(filesIn)
    .filter(file => !file.includes('.test.'))
    .reduce(
      (hash, file) => hash.update(file).update(readFileSync(inRoot(file))),
      createHash('sha256'),
    )
    .digest('hex');

/** Builds each target whose sources changed since its last build here. */
export const ensureBuilt = (targets = Object.keys(SOURCES)) => {
  for (const target of targets) {
    const stamp = inRoot('dist', target, '.sources');
    const hash = hashOf(SOURCES[target]);
    if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== hash) {
      rmSync(stamp, { force: true });
      run(
        `Building dist/${target}.`,
        process.execPath,
        ['scripts/build.mjs', target],
        {
          env: { ...process.env, NODE_ENV: 'production' },
        },
      );
      writeFileSync(stamp, hash);
    }
  }
};
