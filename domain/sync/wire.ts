import type { DateTime } from '../dates/days';
import type { AnyRecord, Entity } from '../entities';
import type { Problem } from '../entities/problems';

export type User = {
  id: string;
  email: string;
  displayName: string;
  partnerId: string | null;
  /** The partner's display name. */
  partnerName: string | null;
  /** When the current link with the partner was made. */
  linkedAt: DateTime | null;
  pushToken: string | null;
  subscriptionActive: boolean;
  subscriptionExpiresAt: DateTime | null;
  createdAt: DateTime;
  /** False for an account made by platform sign-in, until it sets a password. */
  hasPassword: boolean;
};

export type Platform = 'apple' | 'google';

/** What the sign-in screen needs to know of a server. */
export type SignInOptions = {
  registrationOpen: boolean;
  /** Whom to ask for a new password. */
  contact: string | null;
  platforms: Platform[];
};

export type Invite = { code: string; expiresAt: DateTime };

/** Why an invite was not made or not accepted. */
export type LinkError =
  | 'ownCode'
  | 'wrongCode'
  | 'usedCode'
  | 'expiredCode'
  | 'alreadyLinked'
  | 'inviterLinked'
  | 'tooManyAttempts';

/** The answer to registering, signing in and refreshing. */
export type Grant = {
  accessToken: string;
  refreshToken: string;
  user: User;
  serverTime: DateTime;
};

/** One person's net in one currency, as the app showed it when settling. */
export type Balance = {
  currency: string;
  userId: string | null;
  /** A guest's. */
  name?: string | null;
  net: number;
};

export type Change = {
  entity: Entity;
  id: string;
  updatedAt: DateTime;
  /** Null for a deletion. */
  record: AnyRecord | null;
  /** The fields that changed. Left out, it stands for all that the record holds. */
  fields?: string[];
  /** Sent along with settling an event. */
  balances?: Balance[];
  /** Sent again after a restore: the server had accepted this record before. */
  resent?: true;
};

export type RejectionReason =
  | 'invalid'
  | 'forbidden'
  | 'settled'
  | 'balancesChanged'
  | 'notPartner'
  | 'unlinked'
  | 'household'
  | 'estimateChanged'
  | 'partnerApproves'
  | 'recordsFull';

export type ChangeResult = {
  entity: Entity;
  id: string;
  status: 'applied' | 'superseded' | 'rejected';
  reason?: RejectionReason;
  /** What was wrong, when the reason is `invalid`. */
  problem?: Problem;
};

export type SyncAnswer = {
  results: ChangeResult[];
  /**
   * What changed since the cursor, and the server's copy of whatever was superseded
   * or rejected. A change of the caller's that was stored just as sent may be left out.
   */
  changes: Change[];
  cursor: string;
  more: boolean;
  /**
   * The cursor was from before a restore, so `changes` starts from the beginning.
   * The phone sends again what it holds, and erases nothing.
   */
  restored?: true;
  user: User;
  serverTime: DateTime;
};

export type ErrorAnswer = { error: string; message: string };

/** An answer's header that repeats its cursor when more pages follow, so that a device can ask for the next before parsing. */
export const NEXT_CURSOR = 'next-cursor';

/**
 * A request that accepts just this type gets its page of changes as lines, which a device can store
 * unparsed. A line is an entity, an id, a shelf key and a record's JSON, with tabs between; the
 * record is empty if it is gone. The last line is the `SyncAnswer`, whose own `changes` come first.
 * Its number rises whenever `shelfKeyOf` files a record differently.
 */
export const SYNC_LINES = 'text/vnd.life-organizer.lines-1';
