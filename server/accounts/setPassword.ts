import type { Db } from '../database/tables';
import { hashPassword } from './passwords';
import { revokeSessions } from './sessions';

/** Signs out every session but the one named. */
export const setPassword = async (
  db: Db,
  userId: string,
  password: string,
  keptSessionId: string = '',
): Promise<void> => {
  const hash = await hashPassword(password);
  await db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({ password_hash: hash })
      .where('id', '=', userId)
      .execute();
    await revokeSessions(trx, userId, keptSessionId);
  });
};
