import { ENTITIES, type Entity } from '@domain/entities';
import { currentRecord } from '@domain/entities/stored';
import type { SyncAnswer } from '@domain/sync/wire';

import { type Put, TextPut } from '../ledger/puts';

export type Answer = Omit<SyncAnswer, 'changes'> & { changes: Put[] };

/** Reads an answer laid out as `SYNC_LINES`. One that was cut short throws. */
export const readAnswer = (text: string): Answer => {
  const lastLine = text.trimEnd().lastIndexOf('\n') + 1;
  const answer: Answer = JSON.parse(text.slice(lastLine));
  for (const { entity, record } of answer.changes) {
    if (record && entity in ENTITIES) {
      currentRecord(entity, record);
    }
  }
  let at = 0;
  const upTo = (mark: string): string => {
    const from = at;
    at = text.indexOf(mark, from) + 1;
    if (at === 0) {
      throw new SyntaxError('A line of the answer lacks a field');
    }
    return text.slice(from, at - 1);
  };
  while (at < lastLine) {
    const entity = upTo('\t') as Entity;
    const id = upTo('\t');
    const shelfKey = upTo('\t');
    const json = upTo('\n');
    answer.changes.push(
      json
        ? new TextPut(entity, id, shelfKey, json)
        : { entity, id, record: null },
    );
  }
  return answer;
};
