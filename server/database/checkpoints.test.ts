import { mkdtempSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { checkpointWhenIdle } from './checkpoints';

it('moves a long log into the database only once writes pause', () => {
  jest.useFakeTimers();
  const folder = mkdtempSync(path.join(os.tmpdir(), 'life-organizer-'));
  const file = new Sqlite(path.join(folder, 'data.sqlite'));
  const megabytes = () => Math.floor(statSync(file.name).size / 2 ** 20);
  try {
    file.pragma('journal_mode = WAL');
    file.exec('create table blobs (bytes blob)');
    checkpointWhenIdle(file);

    for (let turn = 0; turn < 3; turn += 1) {
      file.exec('insert into blobs values (zeroblob(1048576))');
      jest.advanceTimersToNextTimer();
    }
    expect(megabytes()).toBe(0);
    jest.advanceTimersToNextTimer();
    expect(megabytes()).toBe(3);

    file.close();
    jest.advanceTimersToNextTimer();
    expect(jest.getTimerCount()).toBe(0);
  } finally {
    jest.useRealTimers();
    rmSync(folder, { recursive: true });
  }
});
