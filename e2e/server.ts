import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { callerOf, changeOf, clientOf } from '../server/testing/client';

export const PASSWORD = 'correct horse battery';

const CLI = path.join(__dirname, '../dist/server/cli.js');

/** Starts the built server on a free port and a throw-away data folder. */
export const startServer = async (settings = {}) => {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'life-organizer-'));
  const child = spawn(process.execPath, [CLI], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /(http:\S+)\/app\//.exec(line);
      if (address) {
        resolve(address[1]);
      }
    });
    exited.then(() =>
      reject(new Error('The server did not start. Run `npm run build`.')),
    );
  });

  /** A new account in yen with weeks from Monday, as a client of the API. */
  const register = async ({
    displayName = 'Owner',
    currency = 'JPY',
    weekStart = 1,
  } = {}) => {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const { body } = await callerOf(url)('POST', '/auth/register', {
      email,
      password: PASSWORD,
      displayName,
    });
    const client = clientOf(url, body);
    await client.put('preferences', { id: client.id, currency, weekStart });
    return client;
  };

  const stop = async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  };

  return { url, dataDir, pid: child.pid, register, stop };
};

/** Stores many records at once: `{ costs: [{ amount: 500 }, …] }`. Fields left out get defaults. */
export const seed = async (client, records) => {
  const changes = Object.entries<object[]>(records).flatMap(([entity, rows]) =>
    rows.map(fields =>
      changeOf(entity, client.make(entity, fields), Date.now() - 60_000),
    ),
  );
  for (let start = 0; start < changes.length; start += 500) {
    const { results } = await client.sync(changes.slice(start, start + 500));
    const refused = results.find(result => result.status !== 'applied');
    if (refused) {
      throw new Error(`Not seeded: ${JSON.stringify(refused)}`);
    }
  }
};

/** An account's records of one entity, as the server has them. */
export const stored = async (client, entity) =>
  (await client.call('GET', `/${entity}`)).body.records;
