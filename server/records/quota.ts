import type { Config } from '../config';
import type { UserRow } from '../database/tables';

/** What a row counts for besides its record, so that tombstones are not free. */
const ROW_BYTES = 100;

export const sizeOf = (body: string | null): number =>
  ROW_BYTES + Buffer.byteLength(body ?? '');

/** What is left of an account's quota during one transaction. */
export type Room = {
  /** False when the write does not fit. One that takes no more room than before always does. */
  take(growth: number): boolean;
};

/** The user's row holds the count, so no write adds up their records. */
export const roomOf = (user: UserRow, config: Config): Room => {
  let left = config.RECORD_QUOTA_MB * 2 ** 20 - user.record_bytes;
  return {
    take: growth => {
      const fits = growth <= Math.max(left, 0);
      left -= fits ? growth : 0;
      return fits;
    },
  };
};
