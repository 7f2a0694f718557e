import { checkRecord, ENTITY_PATHS } from '@domain/entities';
import { shelfKeyOf } from '@domain/ledger/table';

import { memoryKeys, openPhone } from '../testing';
import STORED from '../testing/storedPhone.v1.json';
import STORED_2 from '../testing/storedPhone.v2.json';

// The fixtures are what installed apps hold. If one fails, convert the data on load; never edit it.

const expectValidRecords = (phone, entityCount) => {
  const { ledger } = phone.state().records;
  const entities = ENTITY_PATHS.filter(entity => phone.rows(entity).length > 0);
  expect(entities).toHaveLength(entityCount);
  for (const entity of entities) {
    for (const [key, { rows }] of Object.entries(ledger[entity])) {
      for (const record of rows) {
        expect(checkRecord(entity, record)).toEqual({ ok: true, record });
        expect(shelfKeyOf(entity, record)).toBe(key);
      }
    }
  }
};

it('opens a phone stored in format 1, whole', async () => {
  const keys = memoryKeys(Object.entries(STORED));
  const phone = await openPhone({ now: Date.now }, { keys });
  const { session, account, records } = phone.state();

  expect(session.server).toBe('https://life.example.com');
  expect(account).toMatchObject({
    user: { id: session.userId, email: 'demo@example.com' },
    device: { seen: ['2027-02'] },
  });
  expect(phone.rows('costs').map(cost => cost.note)).toEqual([
    'Synced',
    'Spread',
    'Moved offline',
    'Added offline',
  ]);
  expect(records).toMatchObject({
    queue: [{}, {}, { removed: { note: 'Deleted offline' } }],
    rejected: [
      { reason: 'notPartner', change: { record: { note: 'Rejected' } } },
    ],
    checkpoint: { cursor: expect.any(String), isDownloaded: true },
  });
  expectValidRecords(phone, 12);
  expect(keys.writes).toEqual([]);
});

it('marks it as format 2 with its first save, also offline, so that an older app refuses it', async () => {
  const keys = memoryKeys(Object.entries(STORED));
  const phone = await openPhone({ now: Date.now }, { keys });
  const notesOf = each =>
    each
      .rows('costs')
      .map(cost => cost.note)
      .sort();
  const before = notesOf(phone);
  await phone.add('costs', { note: 'Z' });

  const key = keys.getAllKeys().find(each => each.endsWith('/checkpoint'));
  expect(JSON.parse(keys.getString(key))).toEqual({
    ...JSON.parse(STORED[key]),
    version: 2,
    writer: expect.any(String),
    entities: expect.any(Array),
  });
  const reopened = await phone.restart();
  expect(notesOf(reopened)).toEqual([...before, 'Z']);
  expect(reopened.state().records.queue).toHaveLength(4);
});

it('opens a phone stored in format 2, whole', async () => {
  const keys = memoryKeys(Object.entries(STORED_2));
  const phone = await openPhone({ now: Date.now }, { keys });

  expect(phone.rows('costs')).toMatchObject([
    { note: 'Synced' },
    { note: 'Refund', refund: true },
    { note: 'Moved offline', date: '2026-03-04' },
    { note: 'Added offline' },
  ]);
  expect(phone.state().records.queue).toHaveLength(3);
  expectValidRecords(phone, 15);
});
