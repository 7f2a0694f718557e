import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { ensureBuilt, ensureInstalled } from './prepare-clone.mjs';

const EMAIL = 'demo@example.com';
const CLI = fileURLToPath(new URL('../dist/server/cli.js', import.meta.url));

const kindOf = () => {
  try {
    const flag = { type: 'boolean' };
    const { values } = parseArgs({ options: { awkward: flag, new: flag } });
    return Object.keys(values)[0] ?? 'tidy';
  } catch (error) {
    console.error(`${error.message}. The demo takes --awkward or --new.`);
    process.exit(1);
  }
};
const kind = kindOf();

ensureInstalled();
ensureBuilt();

const { require: requireSource } = await import('tsx/cjs/api');
const { localDay } = requireSource('../domain/dates/days.ts', import.meta.url);
const { seedDemo } = requireSource('../domain/demo/seed.ts', import.meta.url);

const folder = mkdtempSync(path.join(tmpdir(), 'life-organizer-demo-'));
const server = spawn(process.execPath, [CLI], {
  env: {
    ...process.env,
    // A free port is also a new origin, so the browser holds nothing of an earlier demo.
    PORT: process.env.PORT || '0',
    DATA_DIR: folder,
    DATABASE_URL: '',
    REGISTRATION_OPEN: 'true',
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.on('close', code => {
  rmSync(folder, { recursive: true, force: true });
  process.exit(process.exitCode ?? code ?? 0);
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => server.kill());
}

const url = await new Promise(resolve =>
  createInterface(server.stdout).on('line', line => {
    const [, found] = line.match(/(http\S+)\/app\//) ?? [];
    if (found) {
      resolve(found);
    }
  }),
);

try {
  const password = `demo-${randomBytes(5).toString('hex')}`;
  const { partner } = await seedDemo(url, {
    email: EMAIL,
    password,
    kind,
    seed: 1,
    today: localDay(Date.now()),
  });
  console.log(`
The demo is running at ${url}/app/

  E-mail:   ${EMAIL}
  Password: ${password}

Its ${kind === 'awkward' ? 'former ' : ''}partner is ${partner.user.email}, with the same password.
Ctrl+C stops it and deletes its data.`);
} catch (error) {
  console.error(`The demo could not be filled: ${error.message}`);
  process.exitCode = 1;
  server.kill();
}
