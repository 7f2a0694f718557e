import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { ENTITY_PATHS } from '@domain/entities';

import { changeOf, PASSWORD, startServer } from '../testing';
import { ON_POSTGRES } from '../testing/storage';

const MARK = 'written-by-the-leaver';

/** Every byte of the data folder, or on PostgreSQL every row. */
const everything = async ({ context: { db }, storage: { env } }) => {
  if (!ON_POSTGRES) {
    return readdirSync(env.DATA_DIR)
      .map(name => readFileSync(path.join(env.DATA_DIR, name), 'latin1'))
      .join();
  }
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    rows.push((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
  }
  return JSON.stringify(rows);
};

it('leaves nothing of a deleted account, and the partner carries on', async () => {
  const server = await startServer({ onDisk: true });
  try {
    const user = await server.register({
      email: `${MARK}@example.com`,
      displayName: MARK,
    });
    const partner = await server.register();
    await server.link(partner, user);
    await server.call('POST', '/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    const event = await user.put('events', {
      sharedWith: [partner.id],
    });
    await user.put('costs', { eventId: event.id, note: MARK });
    const kept = await partner.put('costs', { eventId: event.id });
    for (const entity of ENTITY_PATHS) {
      await user.put(entity, {
        title: MARK,
        name: MARK,
        note: MARK,
        text: MARK,
      });
    }
    for (let round = 0; round < 5; round += 1) {
      for (const [writer, note] of [
        [user, MARK.repeat(round * 20)],
        [partner, ''],
      ]) {
        await writer.sync(
          Array.from({ length: 50 }, () =>
            changeOf('costs', writer.make('costs', { note }), 1),
          ),
        );
      }
    }
    await server.context.db
      .insertInto('media')
      .values({
        path: MARK,
        owner_id: user.id,
        content_type: 'image/jpeg',
        created_at: 1,
        bytes: Buffer.from(MARK.repeat(5000)),
      })
      .execute();
    expect((await everything(server)).includes(MARK)).toBe(true);

    expect((await user.call('DELETE', '/account')).status).toBe(204);
    const left = await everything(server);
    expect([left.includes(MARK), left.includes(user.id)]).toEqual([
      false,
      false,
    ]);
    expect((await user.call('GET', '/account')).status).toBe(401);
    const { refreshToken } = user;
    expect(
      (await server.call('POST', '/auth/refresh', { refreshToken })).status,
    ).toBe(401);

    expect((await partner.sync()).user.partnerId).toBeNull();
    expect(partner.held.size).toBe(253);
    expect((await partner.put('costs', { ...kept, amount: 1 })).amount).toBe(1);
  } finally {
    await server.close();
  }
});
