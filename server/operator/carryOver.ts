import { deleteAccount } from '../accounts/deleteAccount';
import { deletionMarkOf } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db, UserRow } from '../database/tables';
import { unlinkAgain } from '../partner/unlink';

const carrySignIns = async (
  current: Db,
  copy: Db,
  { id, password_hash }: UserRow,
): Promise<void> => {
  await copy
    .updateTable('users')
    .set({ password_hash })
    .where('id', '=', id)
    .execute();
  await copy.deleteFrom('sessions').where('user_id', '=', id).execute();
  const sessions = current.selectFrom('sessions').where('user_id', '=', id);
  for (const session of await sessions.selectAll().execute()) {
    await copy.insertInto('sessions').values(session).execute();
  }
};

const carryPhotos = async (
  current: Db,
  copy: Db,
  { id }: UserRow,
): Promise<void> => {
  const photosIn = (db: Db) =>
    db.selectFrom('media').where('owner_id', '=', id);
  const held = await photosIn(copy).select('path').execute();
  const paths = new Set(held.map(photo => photo.path));
  for (const { path } of await photosIn(current).select('path').execute()) {
    if (!paths.has(path)) {
      const photo = await photosIn(current)
        .selectAll()
        .where('path', '=', path)
        .executeTakeFirstOrThrow();
      await copy.insertInto('media').values(photo).execute();
    }
  }
};

/**
 * Brings into a backup's copy what has happened to its accounts since, and phones cannot send
 * again: passwords, sign-ins, photos, unlinkings and deletions.
 */
export const carryOver = async (current: Db, copy: Context): Promise<void> => {
  const orphans = await current
    .selectFrom('orphan_tokens')
    .selectAll()
    .execute();
  for (const orphan of orphans) {
    await copy.db
      .insertInto('orphan_tokens')
      .values(orphan)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const hashes = new Set(orphans.map(orphan => orphan.token_hash));
  const accounts = await copy.db.selectFrom('users').select('id').execute();
  for (const { id } of accounts) {
    const user = await current
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (user) {
      await carrySignIns(current, copy.db, user);
      await carryPhotos(current, copy.db, user);
      await unlinkAgain(copy, id, user.linked_at ?? 0);
    } else if (hashes.has(deletionMarkOf(id))) {
      await deleteAccount(copy, id);
    }
  }
};
