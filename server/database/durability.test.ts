import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { changeOf, PASSWORD, startServer } from '../testing';
import { callerOf, clientOf } from '../testing/client';
import { spawnServer } from '../testing/command';
import { createStorage, ON_POSTGRES } from '../testing/storage';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

const costsOf = (user, count) =>
  Array.from({ length: count }, () =>
    changeOf('costs', user.make('costs', { note: 'x'.repeat(200) }), 1),
  );

it(
  `keeps every answered write through ${ROUNDS} kills under load`,
  async () => {
    const storage = await createStorage();
    let server = await spawnServer(storage.env);
    try {
      const { body: grant } = await callerOf(server.url)(
        'POST',
        '/auth/register',
        {
          email: 'you@example.com',
          password: PASSWORD,
        },
      );
      const answered = [];
      const writeUntilKilled = async (device, size, onAnswer) => {
        for (;;) {
          const changes = costsOf(device, size);
          const answer = await device
            .call('POST', '/sync', { cursor: device.cursor, changes })
            .catch(() => null);
          if (!answer) {
            return;
          }
          expect(answer.status).toBe(200);
          device.cursor = answer.body.cursor;
          answered.push(...changes.map(({ id }) => id));
          onAnswer();
        }
      };

      let reader = clientOf(server.url, grant);
      for (let round = 0; round < ROUNDS; round += 1) {
        const { cursor, held } = reader;
        const writers = [];
        await new Promise(firstAnswer => {
          for (const size of [1, 1, 5, 20]) {
            const device = Object.assign(clientOf(server.url, grant), {
              cursor,
            });
            writers.push(writeUntilKilled(device, size, firstAnswer));
          }
        });
        await sleep(20 + ((round * 37) % 150));
        await server.stop('SIGKILL');
        await Promise.all(writers);

        server = await spawnServer(storage.env);
        reader = Object.assign(clientOf(server.url, grant), { cursor, held });
        await reader.sync();
        expect(answered.filter(id => !held.has(id))).toEqual([]);
      }

      const newPhone = clientOf(server.url, grant);
      await newPhone.sync();
      expect(answered.filter(id => !newPhone.held.has(id))).toEqual([]);
      expect(await server.stop('SIGTERM')).toBe(0);
    } finally {
      await server.stop('SIGKILL');
      await storage.remove();
    }
  },
  60_000 + ROUNDS * 20_000,
);

/** SQLite is really left no pages. PostgreSQL is made to raise its `disk_full`. */
const DISK = ON_POSTGRES
  ? {
      fill: `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
        create trigger no_room before update on users execute function no_room()`,
      free: 'drop trigger no_room on users',
    }
  : {
      fill: 'pragma max_page_count = 1',
      free: 'pragma max_page_count = 100000',
    };

it('answers a full disk with an error, keeps reading, and recovers', async () => {
  const server = await startServer({ onDisk: true });
  try {
    const user = await server.register();
    await user.put('costs');
    const changes = costsOf(user, 300);
    await sql.raw(DISK.fill).execute(server.context.db);
    const answer = await user.call('POST', '/sync', { cursor: null, changes });
    expect([answer.status, answer.body.error]).toEqual([507, 'storageFull']);
    await user.sync();
    expect(user.held.size).toBe(1);

    await sql.raw(DISK.free).execute(server.context.db);
    await user.sync(changes);
    expect(user.held.size).toBe(301);
  } finally {
    await server.close();
  }
});
