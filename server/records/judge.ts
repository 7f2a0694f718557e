import isEqual from 'fast-deep-equal';

import type { Problem } from '@domain/entities/problems';
import type { Values } from '@domain/entities/shape';
import { keepOmittedIn } from '@domain/entities/stored';
import { isDerivedStamp } from '@domain/sync/stamps';
import type { ChangeResult, RejectionReason } from '@domain/sync/wire';

import type { PendingWrites } from './pendingWrites';
import type { Edit } from './edit';
import { checkSent, policyOf } from './policies';
import type { TakeRoom } from './quota';
import {
  fieldStampOf,
  MAX_AHEAD_MS,
  namedFields,
  type Stamp,
  stampOf,
  stampsAfter,
} from './stamps';
import { isSeenBy, type Stored } from './stored';

export type Verdict = Omit<ChangeResult, 'entity' | 'id'>;

type Moment = { now: number; restoredAt: number | null; takeRoom: TakeRoom };

const APPLIED: Verdict = { status: 'applied' };
const SUPERSEDED: Verdict = { status: 'superseded' };

const rejected = (reason: RejectionReason): Verdict => ({
  status: 'rejected',
  reason,
});

export const malformed = (problem: Problem): Verdict => ({
  ...rejected('invalid'),
  problem,
});

const differ = (a: Values, b: Values, fields: string[]): boolean =>
  fields.some(field => !isEqual(a[field], b[field]));

/** Only a record from before the last restore can be one that the server had accepted. */
const isResent = (edit: Edit, stamp: Stamp, { restoredAt }: Moment): boolean =>
  Boolean(edit.resent && edit.record) &&
  restoredAt !== null &&
  stamp.time <= restoredAt + MAX_AHEAD_MS;

const mayWrite = (
  edit: Edit,
  stored: Stored | undefined,
  userId: string,
): boolean => {
  if (!stored) {
    // An edit of someone else's record that is gone must not bring it back as one's own.
    const claimed = edit.record?.ownerId ?? userId;
    return claimed === userId || !(edit.fields || edit.resent);
  }
  return (
    stored.ownerId === userId ||
    (isSeenBy(userId, stored) &&
      Boolean(
        edit.record && !edit.resent && policyOf(edit.entity).partnerFields,
      ))
  );
};

/** The record that an edit asks for. `fields` are those that it writes into a stored one. */
const valuesOf = (
  { entity, replaces }: Edit,
  sent: Values,
  before: Values | null,
  fields: string[] | null,
): Values => {
  if (!before || !fields) {
    return { ...sent };
  }
  const values = { ...before };
  for (const field of fields) {
    values[field] = replaces
      ? sent[field]
      : keepOmittedIn(entity, field, sent[field], before[field]);
  }
  return values;
};

const historyAfter = (
  edit: Edit,
  stored: Stored | undefined,
  { stamp, fields }: Claim,
): Stored['history'] => {
  const { ahead } = stamp;
  if (edit.record) {
    const written = fields ?? namedFields(edit);
    return { ahead, stamps: stampsAfter(edit, stored, stamp, written) };
  }
  const remains = stored?.record
    ? policyOf(edit.entity).remains?.(stored.record)
    : stored?.history.remains;
  return { ahead, remains };
};

/** An edit that is new enough to be looked at. */
type Claim = {
  stamp: Stamp;
  /** The record's `updatedAt` once the edit is applied. */
  updatedAt: string;
  /** The fields that it writes into a stored record. Null when it writes or deletes the whole. */
  fields: string[] | null;
  /** The owner's fields that a partner sent along. They must be unchanged, and keep their stamps. */
  foreign: string[];
};

/** Null when the edit is superseded. */
const claimOf = (
  edit: Edit,
  stored: Stored | undefined,
  userId: string,
  now: number,
): Claim | null => {
  const stamp = stampOf(edit, stored, now);
  if (!stamp) {
    return null;
  }
  const isLatest = stamp.time > (stamp.previous ?? -Infinity);
  if (!isLatest && (edit.replaces || isDerivedStamp(stamp.time))) {
    return null;
  }
  if (!stored?.record || !edit.record) {
    return isLatest
      ? { stamp, updatedAt: stamp.text, fields: null, foreign: [] }
      : null;
  }
  const allowed: readonly string[] = policyOf(edit.entity).partnerFields ?? [];
  const isWritable = (field: string): boolean =>
    stored.ownerId === userId || allowed.includes(field);
  const newer = namedFields(edit).filter(
    field => stamp.time > fieldStampOf(stored, field, stamp.previous),
  );
  const fields = newer.filter(isWritable);
  const foreign = newer.filter(field => !isWritable(field));
  const updatedAt = isLatest ? stamp.text : stored.updatedAt;
  return isLatest || fields.length > 0
    ? { stamp, updatedAt, fields, foreign }
    : null;
};

/** Judges one edit, and adds it to the pending writes if it holds. */
export const judge = (
  pending: PendingWrites,
  edit: Edit,
  moment: Moment,
): Verdict => {
  if (edit.problem) {
    return malformed(edit.problem);
  }
  const { entity, id } = edit;
  const stored = pending.find(entity, id);
  const claim = claimOf(edit, stored, pending.userId, moment.now);
  if (!claim) {
    return SUPERSEDED;
  }
  if (!mayWrite(edit, stored, pending.userId)) {
    return rejected('forbidden');
  }

  const { stamp, updatedAt, fields, foreign } = claim;
  const policy = policyOf(entity);
  const ownerId =
    stored?.ownerId ??
    policy.ownerOf?.({ ...edit.record, id }, pending) ??
    pending.userId;
  const before = stored?.record ?? null;
  const values =
    edit.record &&
    Object.assign(
      valuesOf(edit, edit.record, before, fields && fields.concat(foreign)),
      { id, ownerId, updatedAt },
    );
  const checked = values && checkSent(entity, values);
  if (checked && !checked.ok) {
    return malformed(checked.problems[0]);
  }
  const after = checked && checked.record;
  if (before && after && differ(before, after, foreign)) {
    return rejected('forbidden');
  }

  const write = {
    id,
    before,
    after,
    sent: edit.record,
    past: before ?? stored?.history.remains ?? {},
    stamp: stamp.time,
    listed: edit.fields ?? undefined,
    balances: edit.balances ?? undefined,
    isResent: isResent(edit, stamp, moment),
  };
  if (policy.isOutdated?.(write, pending)) {
    return SUPERSEDED;
  }
  const reason = policy.refuse?.(write, pending);
  if (reason) {
    return rejected(reason);
  }
  const record = after && (policy.adjust?.(after, write, pending) ?? after);
  const guestId = stored?.guestId ?? null;
  const history = historyAfter(edit, stored, claim);
  const fits = pending.put(
    { entity, id, ownerId, guestId, updatedAt, record, history },
    ownerId === pending.userId ? moment.takeRoom : undefined,
  );
  // The deletion of what was never stored has nothing to do.
  return fits || !record ? APPLIED : rejected('recordsFull');
};
