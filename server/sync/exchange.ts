import { Readable } from 'node:stream';

import type { Change, ChangeResult, SyncAnswer } from '@domain/sync/wire';

import { readUserRow, toUser } from '../accounts/users';
import type { Context } from '../context';
import { readEpoch } from '../database/settings';
import { unlinkAgain } from '../partner/unlink';
import { type Edit, parseChange } from '../records/edit';
import { malformed } from '../records/judge';
import { copyFor, isSeenBy } from '../records/stored';
import { writeEdits, type Written } from '../records/write';
import { readPage } from './feed';
import type { Layout } from './layouts';
import { refuseOldApp } from './oldApps';

/** It says when the user's link last changed, which a restored server may not know. */
type Cursor = { epoch: string; linkChangedAt: number; seq: number };

/** A change that names what it is about. The rest of it may be wrong. */
type Named = { entity: string; id: string };

type SyncRequest = {
  cursor: Cursor | null;
  changes: Named[];
  /** The required features that the app knows. Null for another program, which gets every record. */
  knows: string[] | null;
};

/** For each record that was not written as asked: the copy that the caller may see, else a null record. */
const correctionsOf = (
  edits: Edit[],
  { verdicts, pending }: Written,
  now: string,
): Change[] => {
  const corrections = new Map<string, Change>();
  for (const [index, edit] of edits.entries()) {
    const { entity, id } = edit;
    const stored = pending.find(entity, id);
    const seen =
      stored && isSeenBy(pending.userId, stored) ? stored : undefined;
    if (seen ? verdicts[index].status !== 'applied' : !edit.resent) {
      corrections.set(entity + id, {
        entity,
        id,
        updatedAt: seen?.updatedAt ?? edit.updatedAt ?? now,
        record: copyFor(pending.userId, seen),
      });
    }
  }
  return [...corrections.values()];
};

/** Writes a device's changes and answers with what it lacks. */
export const exchange = async (
  context: Context,
  userId: string,
  { cursor, changes, knows }: SyncRequest,
  layout: Layout,
): Promise<
  Pick<SyncAnswer, 'cursor' | 'more'> & { body: Readable | string }
> => {
  const epoch = await readEpoch(context.db);
  const parsed = changes.map(parseChange);
  const edits = parsed.filter(edit => 'entity' in edit);
  if (cursor && cursor.epoch !== epoch.id) {
    await unlinkAgain(context, userId, cursor.linkChangedAt);
  }
  const written =
    edits.length > 0
      ? await writeEdits(context, userId, edits, epoch.restoredAt)
      : null;
  const verdicts = (written?.verdicts ?? []).values();
  const results = parsed.map((edit, index) => ({
    entity: changes[index].entity,
    id: changes[index].id,
    ...('entity' in edit ? verdicts.next().value : malformed(edit.problem)),
  }));

  const user = await readUserRow(context.db, userId);
  const isRestored =
    cursor !== null &&
    (cursor.epoch !== epoch.id ||
      cursor.seq > (written?.echo.after ?? user.seq));
  let after = cursor && !isRestored ? cursor.seq : 0;
  if (cursor && !isRestored && after === written?.echo.after) {
    after = written.echo.upTo;
  }
  const page = await readPage(context.db, layout, [userId, after, user.seq]);
  if (knows) {
    await refuseOldApp(context.db, knows, [userId, after, page.upTo]);
  }

  const serverTime = new Date(context.now()).toISOString();
  const answer: SyncAnswer = {
    results: results as ChangeResult[],
    cursor: `${epoch.id}_${user.linked_at ?? 0}.${page.upTo}`,
    more: page.upTo < user.seq,
    ...(isRestored && { restored: true }),
    user: toUser(user, context.now()),
    serverTime,
    changes: written ? correctionsOf(edits, written, serverTime) : [],
  };
  const body =
    page.parts.length > 0
      ? Readable.from(layout.join(answer, page.parts))
      : JSON.stringify(answer);
  return { body, cursor: answer.cursor, more: answer.more };
};
