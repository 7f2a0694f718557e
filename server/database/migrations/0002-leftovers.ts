import type { Kysely, Migration } from 'kysely';

/** What deleting a cost or an account leaves to be cleared up later. */
export const leftovers: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema
      .createTable('loose_media')
      .addColumn('path', 'text', column =>
        column
          .primaryKey()
          .notNull()
          .references('media.path')
          .onDelete('cascade'),
      )
      .addColumn('since', 'bigint', column => column.notNull())
      .execute();
    await schema
      .createTable('orphan_tokens')
      .addColumn('token_hash', 'text', column => column.primaryKey().notNull())
      .addColumn('expires_at', 'bigint', column => column.notNull())
      .execute();
  },
};
