import type { Context } from '../context';
import { forgetPartner, unlink } from '../partner/unlink';
import { withPair } from '../records/pair';
import { orphanSessions } from './sessions';

/** Records, images, sessions, invites and platform identities go with the user's row. */
export const deleteAccount = async (
  context: Context,
  userId: string,
): Promise<void> => {
  await withPair(context, userId, async pair => {
    await unlink(pair, context.now());
    await orphanSessions({ ...context, db: pair.db }, userId);
    await pair.db.deleteFrom('users').where('id', '=', userId).execute();
  });
  await forgetPartner(context, userId);
  await context.scrub();
};
