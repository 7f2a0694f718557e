import { randomBytes } from 'node:crypto';

import { prepared } from './prepared';
import type { Db } from './tables';

/** The time between two restores. Sync cursors name it. */
type Epoch = { id: string; restoredAt: number | null };

const selectSetting = prepared((db, [name]: [string]) =>
  db.selectFrom('settings').select('value').where('name', '=', name),
);

const readSetting = async (db: Db, name: string): Promise<string> =>
  (await selectSetting(db, [name])).rows[0].value;

const epochRow = (restoredAt: number | null) => ({
  name: 'epoch',
  value: JSON.stringify({ id: randomBytes(6).toString('hex'), restoredAt }),
});

/** Makes the signing secret and the first epoch, unless an earlier start did. */
export const ensureSettings = async (db: Db): Promise<void> => {
  const present = await db.selectFrom('settings').select('name').execute();
  if (present.length === 0) {
    await db
      .insertInto('settings')
      .values([
        { name: 'secret', value: randomBytes(32).toString('hex') },
        epochRow(null),
      ])
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
};

export const readSecret = async (db: Db): Promise<Buffer> =>
  Buffer.from(await readSetting(db, 'secret'), 'hex');

export const readEpoch = async (db: Db): Promise<Epoch> =>
  JSON.parse(await readSetting(db, 'epoch'));

export const startEpoch = async (db: Db, restoredAt: number): Promise<void> => {
  await db
    .updateTable('settings')
    .set(epochRow(restoredAt))
    .where('name', '=', 'epoch')
    .execute();
};
