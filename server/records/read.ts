import type { AnyRecord, Entity } from '@domain/entities';
import { currentRecord } from '@domain/entities/stored';

import type { Db } from '../database/tables';
import { fromRow, type Stored } from './stored';

const PAGE_SIZE = 500;

export const readStored = async (
  db: Db,
  entity: Entity,
  id: string,
): Promise<Stored | undefined> => {
  const row = await db
    .selectFrom('records')
    .selectAll()
    .where(eb => eb.and({ id, entity }))
    .executeTakeFirst();
  return row && fromRow(row);
};

/** In the order of their last change, so a record that changes during paging comes again and none is missed. */
export const listRecords = async (
  db: Db,
  userId: string,
  entity: Entity,
  after: number,
): Promise<{ records: AnyRecord[]; next: string | null }> => {
  const seenAs = (column: 'owner_id' | 'guest_id') =>
    db
      .selectFrom(
        db
          .selectFrom('records')
          .select(['seq', 'body'])
          .where(column, '=', userId)
          .where('seq', '>', after)
          .where('entity', '=', entity)
          .where('body', 'is not', null)
          .orderBy('seq')
          .limit(PAGE_SIZE + 1)
          .as('page'),
      )
      .selectAll();
  const rows = await seenAs('owner_id')
    .unionAll(seenAs('guest_id'))
    .orderBy('seq')
    .execute();
  return {
    records: rows
      .slice(0, PAGE_SIZE)
      .map(row => currentRecord(entity, JSON.parse(row.body as string))),
    next: rows.length > PAGE_SIZE ? String(rows[PAGE_SIZE - 1].seq) : null,
  };
};
