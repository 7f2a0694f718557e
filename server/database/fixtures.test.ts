import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { checkRecord } from '@domain/entities';
import { shelfKeyOf } from '@domain/ledger/table';

import { PASSWORD, startServer } from '../testing';
import { clientOf } from '../testing/client';
import { createStorage } from '../testing/storage';

const FOLDER = path.join(__dirname, 'fixtures');

const OPENINGS = {
  'in place': storage => startServer({ storage, env: { DATABASE_URL: '' } }),
  'as a backup': async (_storage, file) => {
    const server = await startServer();
    await server.restore(file);
    return server;
  },
};

describe.each(readdirSync(FOLDER))('the data of %s', name => {
  it.each(Object.keys(OPENINGS))('opens whole %s', async opening => {
    const storage = await createStorage();
    const file = path.join(storage.env.DATA_DIR, 'life-organizer.sqlite');
    const old = new Sqlite(file).exec(
      readFileSync(path.join(FOLDER, name), 'utf8'),
    );
    const rows = old
      .prepare('select * from records where body is not null')
      .all();
    old.close();
    expect(rows.length).toBeGreaterThan(12);

    const server = await OPENINGS[opening](storage, file);
    try {
      const shelved = await server.context.db
        .selectFrom('records')
        .selectAll()
        .where('shelf', 'is not', null)
        .execute();
      for (const { entity, shelf, body } of shelved) {
        expect(shelf).toBe(shelfKeyOf(entity, JSON.parse(body)));
      }

      for (const email of ['you@example.com', 'partner@example.com']) {
        const { body: grant } = await server.call('POST', '/auth/login', {
          email,
          password: PASSWORD,
        });
        const user = clientOf(server.url, grant);
        await user.sync();
        const seen = rows.filter(row =>
          [row.owner_id, row.guest_id].includes(user.id),
        );
        expect(user.held.size).toBe(seen.length);
        for (const { entity, id, body } of seen) {
          expect(checkRecord(entity, user.held.get(id))).toMatchObject({
            record: JSON.parse(body),
          });
        }
        expect(
          (
            await user.call(
              'GET',
              '/media/00000000-0000-4000-8000-0000000000aa',
            )
          ).body,
        ).toHaveLength(4);

        const { id: eventId } = [...user.held.values()].find(
          record => record.settled,
        );
        await expect(user.put('costs', { eventId })).rejects.toThrow(/settled/);
        await user.put('tasks');
        expect((await user.sync()).changes).toHaveLength(1);
      }
    } finally {
      await server.close();
      await storage.remove();
    }
  });
});
