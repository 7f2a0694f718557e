import { isDeepStrictEqual } from 'node:util';

import { type AnyRecord, checkRecord, ENTITIES } from '@domain/entities';
import type { Problem } from '@domain/entities/problems';
import type { ChangeResult, RejectionReason } from '@domain/sync/wire';

import type { Batch } from './batch';
import type { Edit } from './edit';
import { policyOf } from './policies';
import {
  latestOf,
  MAX_AHEAD_MS,
  namedFields,
  newerFields,
  type Stamp,
  stampOf,
  stampsAfter,
} from './stamps';
import { isSeenBy, type Stored } from './stored';

export type Verdict = Omit<ChangeResult, 'entity' | 'id'>;

type Moment = { now: number; restoredAt: number | null };

type Values = Record<string, unknown>;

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

const pick = (values: Values, fields: readonly string[]): Values =>
  Object.fromEntries(fields.map(field => [field, values[field]]));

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
  edit: Edit,
  sent: Values,
  stored: Stored | undefined,
  fields: string[] | null,
): Values => {
  if (fields) {
    return { ...stored?.record, ...pick(sent, fields) };
  }
  // Bringing back a deleted record by a rename must not unsettle or reshare it either.
  const remains = ENTITIES[edit.entity].byField && stored?.history.remains;
  return remains
    ? { ...sent, ...remains, ...pick(sent, namedFields(edit)) }
    : sent;
};

const storedAfter = (
  edit: Edit,
  stored: Stored | undefined,
  head: Pick<Stored, 'ownerId' | 'updatedAt' | 'record'>,
  stamp: Stamp,
  fields: string[] | null,
): Stored => {
  const { entity, id } = edit;
  const history: Stored['history'] = { ahead: stamp.ahead };
  const { remains } = policyOf(entity);
  if (!head.record) {
    history.remains =
      stored?.record && remains
        ? pick(stored.record, remains)
        : stored?.history.remains;
  } else if (ENTITIES[entity].byField) {
    history.stamps = stampsAfter(edit, stored, stamp, fields);
  }
  return { entity, id, guestId: stored?.guestId ?? null, history, ...head };
};

/** Judges one edit, and puts it in the batch if it holds. */
export const judge = (batch: Batch, edit: Edit, moment: Moment): Verdict => {
  if (edit.problem) {
    return malformed(edit.problem);
  }
  const { entity, id, record: sent } = edit;
  const policy = policyOf(entity);
  const stored = batch.find(entity, id);
  const before = stored?.record ?? null;

  const stamp = stampOf(edit, stored, moment.now);
  if (!stamp) {
    return SUPERSEDED;
  }
  const isLatest = stamp.time > latestOf(stored);
  let fields =
    stored && before && sent && ENTITIES[entity].byField
      ? newerFields(edit, stored, stamp)
      : null;
  if (!isLatest && !fields?.length) {
    return SUPERSEDED;
  }
  if (!mayWrite(edit, stored, batch.userId)) {
    return rejected('forbidden');
  }

  const ownerId = stored?.ownerId ?? batch.userId;
  const updatedAt = stored && !isLatest ? stored.updatedAt : stamp.text;
  let after: AnyRecord | null = null;
  if (sent) {
    const checked = checkRecord(entity, {
      ...policy.defaults?.(ownerId),
      ...valuesOf(edit, sent, stored, fields),
      id,
      ownerId,
      updatedAt,
    });
    if (!checked.ok) {
      return malformed(checked.problems[0]);
    }
    after = checked.record;
  }

  if (fields && ownerId !== batch.userId) {
    const allowed: readonly string[] = policy.partnerFields ?? [];
    const others = fields.filter(field => !allowed.includes(field));
    if (
      !isDeepStrictEqual(pick(before ?? {}, others), pick(after ?? {}, others))
    ) {
      return rejected('forbidden');
    }
    // The owner's fields keep their stamps, or a partner's whole copy would outrank the owner's edits.
    fields = fields.filter(field => allowed.includes(field));
    if (fields.length === 0) {
      return SUPERSEDED;
    }
  }

  const write = {
    id,
    before,
    after,
    past: before ?? stored?.history.remains ?? {},
    stamp: stamp.time,
    balances: edit.balances ?? undefined,
    isResent: Boolean(
      edit.resent &&
      after &&
      stamp.time <= (moment.restoredAt ?? -Infinity) + MAX_AHEAD_MS,
    ),
  };
  const reason = policy.refuse?.(write, batch);
  if (reason) {
    return rejected(reason);
  }
  const record = after && (policy.adjust?.(after, write, batch) ?? after);
  batch.put(
    storedAfter(edit, stored, { ownerId, updatedAt, record }, stamp, fields),
  );
  return APPLIED;
};
