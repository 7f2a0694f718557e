import {
  type ColumnDefinitionBuilder as Column,
  type Kysely,
  type Migration,
  sql,
} from 'kysely';

const key = (column: Column): Column => column.primaryKey().notNull();
const required = (column: Column): Column => column.notNull();
const ofUser = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');

/** Released, so never edited: a change to the tables is a new migration. */
export const initial: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    const index = (table: string, ...columns: string[]) =>
      schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns);
    const sparseIndex = (table: string, ...columns: string[]) =>
      index(table, ...columns).where(sql.ref(columns[0]), 'is not', null);

    const steps = [
      schema
        .createTable('settings')
        .addColumn('name', 'text', key)
        .addColumn('value', 'text', required),
      schema
        .createTable('users')
        .addColumn('id', 'text', key)
        .addColumn('email', 'text', column => column.notNull().unique())
        .addColumn('display_name', 'text', required)
        .addColumn('password_hash', 'text')
        .addColumn('partner_id', 'text')
        .addColumn('linked_at', 'bigint')
        .addColumn('subscription_expires_at', 'bigint')
        .addColumn('seq', 'bigint', required)
        .addColumn('created_at', 'bigint', required),
      schema
        .createTable('identities')
        .addColumn('platform', 'text', required)
        .addColumn('subject', 'text', required)
        .addColumn('user_id', 'text', ofUser)
        .addPrimaryKeyConstraint('identities_key', ['platform', 'subject']),
      schema
        .createTable('sessions')
        .addColumn('id', 'text', key)
        .addColumn('user_id', 'text', ofUser)
        .addColumn('token_hash', 'text', column => column.notNull().unique())
        .addColumn('previous_hash', 'text', column => column.unique())
        .addColumn('expires_at', 'bigint', required),
      index('sessions', 'user_id'),
      schema
        .createTable('invites')
        .addColumn('code', 'text', key)
        .addColumn('from_user_id', 'text', ofUser)
        .addColumn('expires_at', 'bigint', required)
        .addColumn('used_by', 'text', column =>
          column.references('users.id').onDelete('cascade'),
        ),
      schema
        .createTable('records')
        .addColumn('entity', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('owner_id', 'text', ofUser)
        .addColumn('guest_id', 'text')
        .addColumn('seq', 'bigint', required)
        .addColumn('updated_at', 'text', required)
        .addColumn('event_id', 'text')
        .addColumn('image_key', 'text')
        .addColumn('history', 'text')
        .addColumn('body', 'text')
        .addPrimaryKeyConstraint('records_key', ['id', 'entity']),
      index('records', 'owner_id', 'seq'),
      sparseIndex('records', 'guest_id', 'seq'),
      sparseIndex('records', 'event_id'),
      sparseIndex('records', 'image_key'),
      schema
        .createTable('withdrawals')
        .addColumn('user_id', 'text', ofUser)
        .addColumn('entity', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('seq', 'bigint', required)
        .addColumn('updated_at', 'text', required)
        .addPrimaryKeyConstraint('withdrawals_key', [
          'id',
          'entity',
          'user_id',
        ]),
      index('withdrawals', 'user_id', 'seq'),
      schema
        .createTable('media')
        .addColumn('path', 'text', key)
        .addColumn('owner_id', 'text', ofUser)
        .addColumn('content_type', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('bytes', 'bytea', required),
      index('media', 'owner_id'),
      schema
        .createTable('catalogue')
        .addColumn('code', 'text', key)
        .addColumn('name', 'text', required)
        .addColumn('brand', 'text', required)
        .addColumn('category', 'text', required),
      schema
        .createTable('counters')
        .addColumn('key', 'text', key)
        .addColumn('uses', 'integer', required)
        .addColumn('expires_at', 'bigint', required),
      index('counters', 'expires_at'),
    ];
    for (const step of steps) {
      await step.execute();
    }
  },
};
