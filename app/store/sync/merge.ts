import { applyChanges, type Difference } from '../ledger/apply';
import type { Put } from '../ledger/puts';
import { toFollow, withCurrentRecords } from '../queue';
import type { AccountState } from '../slices/account';
import {
  type Edit,
  type RecordsState,
  type Rejection,
  withoutEdits,
} from '../slices/records';
import type { Answer } from './answer';
import { editsToResend } from './restore';

type Merged = { records: RecordsState; pulled: Difference[] };

const keyOf = ({ entity, id }: Put): string => entity + id;

const rejectionsOf = (
  sent: readonly Edit[],
  { results }: Answer,
): Rejection[] =>
  results.flatMap(({ status, reason = 'invalid', problem }, index) => {
    if (status !== 'rejected') {
      return [];
    }
    const edit = withCurrentRecords({ ...sent[index], bundle: undefined });
    return { ...edit, reason, ...(problem && { problem }) };
  });

/** The state after the server's answer to `sent`. An answer with no news returns the same state. */
export const mergeAnswer = (
  state: RecordsState,
  sent: readonly Edit[],
  answer: Answer,
  device: AccountState['device'],
): Merged => {
  const { cursor, more, restored, user } = answer;
  const rejections = rejectionsOf(sent, answer);
  const refusedIds = new Set(rejections.map(({ change }) => change.id));

  let queue = withoutEdits(state.queue, sent);
  if (restored) {
    const resent = editsToResend(state.ledger, device, user.id, refusedIds);
    queue = queue.concat(toFollow(state.queue, resent));
  }

  // The server's copy is taken unless an edit still waits.
  const waiting = new Set(
    answer.changes.length > 0 ? queue.map(edit => keyOf(edit.change)) : [],
  );
  const changes =
    waiting.size === 0
      ? answer.changes
      : answer.changes.filter(change => !waiting.has(keyOf(change)));

  const pulled: Difference[] = [];
  const notePulled = (difference: Difference): void => {
    if (!refusedIds.has((difference.after ?? difference.before)?.id ?? '')) {
      pulled.push(difference);
    }
  };
  const wasDownloaded = state.checkpoint.isDownloaded && !restored;
  const ledger = applyChanges(state.ledger, changes, {
    onChange: wasDownloaded ? notePulled : undefined,
  });

  const isDownloaded = wasDownloaded || !more;
  const isSame =
    ledger === state.ledger &&
    queue === state.queue &&
    cursor === state.checkpoint.cursor &&
    isDownloaded === state.checkpoint.isDownloaded;
  if (isSame) {
    return { records: state, pulled };
  }
  const rejected =
    rejections.length > 0 ? state.rejected.concat(rejections) : state.rejected;
  return {
    records: {
      ledger,
      queue,
      rejected,
      checkpoint: { ...state.checkpoint, cursor, isDownloaded },
    },
    pulled,
  };
};
