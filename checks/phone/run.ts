/** Runs the phones' release bundles on Hermes: see docs/phone.md. Takes a platform, or does both. */
import './engine.js';

import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { answers } from './answers';

/** A line that `main.js` prints. */
type Report = {
  step?: string;
  problems?: string[];
  answers?: Record<string, string>;
  isDone?: boolean;
};

const HERMES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const OUT = '.cache/phones';

/** Later problems mostly follow from the first ones. */
const SHOWN = 8;

const ADVICE = `
If the app is not at fault, add what is missing:
- a route's parameters, to app/testing/routes.ts
- a native library's answer, to checks/phone/nativeSide.js
- a built-in that the phone has and Hermes 0.12 lacks, to checks/phone/engine.js`;

/** The bundle, behind the stand-ins that it needs from its first line. */
const programFor = (platform: string): string => {
  const file = `${OUT}/checks.${platform}.js`;
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=checks/phone/main.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${file}`,
  ]);
  const parts = ['checks/phone/engine.js', 'checks/phone/nativeSide.js', file];
  writeFileSync(file, parts.map(part => readFileSync(part)).join('\n'));
  return file;
};

const differences = async (
  ofHermes: Record<string, string>,
): Promise<string[]> =>
  Object.entries(await answers()).flatMap(([name, ofNode]) => {
    const other = ofHermes[name] ?? '';
    if (other === ofNode) {
      return [];
    }
    const at = ofNode.split('').findIndex((letter, i) => letter !== other[i]);
    const near = (text: string): string =>
      text.slice(Math.max(0, at - 80), at + 80);
    return [
      `The answer "${name}" differs.\n  Node:   ${near(ofNode)}\n  Hermes: ${near(other)}`,
    ];
  });

const firstLines = (text: string): string =>
  text.split('\n').slice(0, 6).join('\n');

const passes = async (platform: string): Promise<boolean> => {
  const { stdout, stderr, error } = spawnSync(
    `node_modules/hermes-engine-cli/${HERMES[process.platform]}`,
    ['-w', '-lazy', '-Xmicrotask-queue', programFor(platform)],
    { encoding: 'utf8', maxBuffer: Infinity, timeout: 15 * 60_000 },
  );
  if (error) {
    throw error;
  }
  const lines = stdout.split('\n');
  const reports: Report[] = lines
    .filter(line => line.startsWith('{'))
    .map(line => JSON.parse(line));
  const steps = reports.filter(({ step }) => step);
  const problems = steps.flatMap(({ step, problems: found = [] }) =>
    found.slice(0, 2).map(problem => `${step}: ${firstLines(problem)}`),
  );
  if (reports[0]?.answers) {
    problems.unshift(...(await differences(reports[0].answers)));
  }
  if (!reports.some(({ isDone }) => isDone)) {
    const said = [...lines.filter(line => !line.startsWith('{')), stderr];
    const last = steps.at(-1)?.step ?? 'loading';
    problems.push(
      `It stopped after "${last}", or waits for native code.\n${said.join('\n')}`,
    );
  }
  console.log(
    problems.length > 0
      ? [
          `${platform} fails on Hermes.`,
          ...problems.slice(0, SHOWN),
          ADVICE,
        ].join('\n')
      : `${platform}: ${steps.length} steps ran on Hermes, and its answers are Node's`,
  );
  return problems.length === 0;
};

// A zone with daylight saving, for both engines.
process.env.TZ = 'America/New_York';
mkdirSync(OUT, { recursive: true });
const platforms = process.argv[2] ? [process.argv[2]] : ['android', 'ios'];
Promise.all(platforms.map(passes)).then(results => {
  process.exitCode = results.every(Boolean) ? 0 : 1;
});
