import type { Config } from '../config';
import type { UserRow } from '../database/tables';

/** What a row counts for besides its record, so that tombstones are not free. */
const ROW_BYTES = 100;

export const sizeOf = (body: string | null): number =>
  ROW_BYTES + Buffer.byteLength(body ?? '');

/** Takes bytes from an account's quota, or answers false. A write that needs no more than before always fits. */
export type TakeRoom = (growth: number) => boolean;

/** The user's row holds the count, so no write adds up their records. */
export const roomOf = (user: UserRow, config: Config): TakeRoom => {
  let left = config.RECORD_QUOTA_MB * 2 ** 20 - user.record_bytes;
  return growth => {
    const fits = growth <= Math.max(left, 0);
    left -= fits ? growth : 0;
    return fits;
  };
};
