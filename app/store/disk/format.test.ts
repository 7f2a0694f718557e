import { checkRecord, ENTITY_PATHS } from '@domain/entities';
import { shelfKeyOf } from '@domain/ledger/table';

import { memoryKeys, openPhone } from '../testing';
import STORED from '../testing/storedPhone.v1.json';

/** The fixture is what installed apps hold. If this fails, convert the data on load; never edit it. */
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
  const entities = ENTITY_PATHS.filter(entity => phone.rows(entity).length > 0);
  expect(entities).toHaveLength(12);
  for (const entity of entities) {
    for (const [key, { rows }] of Object.entries(records.ledger[entity])) {
      for (const record of rows) {
        expect(checkRecord(entity, record)).toEqual({ ok: true, record });
        expect(shelfKeyOf(entity, record)).toBe(key);
      }
    }
  }
  expect(keys.writes).toEqual([]);
});
