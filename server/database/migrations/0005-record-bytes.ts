import { type Kysely, type Migration, sql } from 'kysely';

/** Each account's records are counted once here, and by every write from then on. */
export const recordBytes: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await db.schema
      .alterTable('users')
      .addColumn('record_bytes', 'bigint', column =>
        column.notNull().defaultTo(0),
      )
      .execute();
    await sql`
      update users set record_bytes = (
        select coalesce(sum(100 + coalesce(octet_length(body), 0)), 0)
        from records where owner_id = users.id
      )`.execute(db);
  },
};
