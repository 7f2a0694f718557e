import type { Kysely, Migration } from 'kysely';

/** Rows that are there already get no shelf, so a device works theirs out. */
export const shelves: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema.alterTable('records').addColumn('shelf', 'text').execute();
  },
};
