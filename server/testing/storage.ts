import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

const administer = async statement => {
  const { Client } = await import('pg');
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** The settings of an empty database: a temporary folder, and a new PostgreSQL database when TEST_DATABASE_URL is set. */
export const createStorage = async () => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const env = {
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'life-organizer-')),
    DATABASE_URL: '',
  };
  if (ON_POSTGRES) {
    await administer(`create database ${name}`);
    const url = new URL(process.env.TEST_DATABASE_URL);
    url.pathname = name;
    env.DATABASE_URL = url.href;
  }
  return {
    env,
    remove: async () => {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (ON_POSTGRES) {
        await administer(`drop database ${name} with (force)`);
      }
    },
  };
};
