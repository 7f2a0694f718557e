import isEqual from 'fast-deep-equal';

import { paymentsOf } from '../costs/repeating';
import { addDays } from '../dates/days';
import { type AnyRecord, type Entity, ENTITY_PATHS } from '../entities';
import type { Cost } from '../entities/cost';
import type { RepeatingCost } from '../entities/repeatingCost';
import type { Wish } from '../entities/wish';
import type { TextFile } from '../import/files';
import { isLocked } from '../ledger/links';
import { type Ledger, recordsById, type Table } from '../ledger/table';
import { photosOf } from '../photos';
import type { Couple } from '../sharing/household';
import { restoredWish } from '../sharing/wishes';
import { isDerivedStamp } from '../sync/stamps';
import { between, forEachOf, type Work } from '../work';
import { idMapOf, type Move, movedRecord } from './ids';
import { exporterOf, madePrivate } from './private';
import {
  type Exported,
  type ExportRefusal,
  readExports,
  type Unreadable,
} from './read';

/** What importing an export would do. */
export type Restore = {
  /** In the order to save them. One with a stored id replaces what the app wrote there by itself. */
  records: { entity: Entity; record: AnyRecord }[];
  /** Payments that the user had deleted. Their repeating costs would write them again. */
  deletedCostIds: string[];
  leftOut: {
    /** The account has them already. */
    held: number;
    /** The partner's wishes, and their records on what is still shared. */
    partners: number;
    /** Costs on an event that is settled in the account. */
    settled: number;
    photos: number;
  };
  unreadable: Unreadable[];
};

/** A settled event takes no costs, so it follows its own. A repeating cost follows its payments. */
const IN_ORDER: Entity[] = [...new Set(['costs' as const, ...ENTITY_PATHS])];

const tableOf = (
  ledger: Ledger,
  entity: Entity,
): ReadonlyMap<string, AnyRecord> =>
  recordsById(ledger[entity] as Table<AnyRecord>);

/** Nothing from another account reaches today's partner by itself. */
const suitedTo = (
  { partnerId }: Couple,
  entity: Entity,
  record: AnyRecord,
): AnyRecord => {
  if (entity === 'repeating-costs') {
    const { pastTerms, ...terms } = record as RepeatingCost;
    return {
      ...terms,
      household: false,
      pastTerms: pastTerms.map(past => ({ ...past, household: false })),
    };
  }
  return entity === 'wishes'
    ? restoredWish(record as Wish, partnerId !== null)
    : record;
};

/** What the app wrote by itself, such as a new account's preferences, gives way to the file. */
const givesWay = (held: AnyRecord, record: AnyRecord): boolean =>
  isDerivedStamp(Date.parse(held.updatedAt)) &&
  !isEqual(held, { ...record, updatedAt: held.updatedAt });

/** The days for which the files hold all the costs. */
const daysCovered = ({ origin, records }: Exported): [string, string] => {
  const days = origin ? [] : records.costs.map(({ date }) => date).sort();
  return origin
    ? ['', origin.day]
    : [days[0] ? addDays(days[0], -1) : '', days[days.length - 1] ?? ''];
};

const deletedPayments = (
  exported: Exported,
  added: Restore['records'],
  { held }: Move,
): string[] => {
  const [after, through] = daysCovered(exported);
  const ids = new Set(added.map(({ record }) => record.id));
  return added
    .filter(({ entity }) => through && entity === 'repeating-costs')
    .flatMap(({ record }) =>
      paymentsOf(record as RepeatingCost, through, after),
    )
    .map(({ id }) => id)
    .filter(id => !ids.has(id) && !held.has(id));
};

/** Works out how this app's own export comes into an account, so that nothing is there twice. */
export function* restoreOf(
  files: readonly TextFile[],
  ledger: Ledger,
  user: Couple,
): Work<Restore | ExportRefusal> {
  const exported = yield* between(0, 0.6, readExports(files));
  if ('refusal' in exported) {
    return exported;
  }
  const move: Move = {
    from: exported.origin?.userId ?? exporterOf(exported.records, user.id),
    to: user.id,
    held: new Set(
      ENTITY_PATHS.flatMap(entity => [...tableOf(ledger, entity).keys()]),
    ),
  };
  const isElsewhere = move.from !== move.to;
  const lists = madePrivate(exported.records, move, ledger, user);
  yield 0.6;
  const idOf = idMapOf(lists, move);
  const all = IN_ORDER.flatMap(entity =>
    lists[entity].map(record => ({ entity, record })),
  );

  const records: Restore['records'] = [];
  const leftOut = { held: 0, partners: 0, settled: 0, photos: 0 };
  const take = ({ entity, record: original }: (typeof all)[number]): void => {
    const moved = movedRecord(entity, original, move, idOf);
    const record = isElsewhere ? suitedTo(user, entity, moved) : moved;
    const held = tableOf(ledger, entity).get(record.id);
    const isReplaced =
      held && isElsewhere && held.id !== original.id && givesWay(held, record);
    if (held && !isReplaced) {
      leftOut.held += 1;
    } else if (original.ownerId !== move.from) {
      leftOut.partners += 1;
    } else if (entity === 'costs' && isLocked(ledger, record as Cost)) {
      leftOut.settled += 1;
    } else {
      records.push({ entity, record });
      leftOut.photos += isElsewhere ? photosOf(entity, original).length : 0;
    }
  };
  yield* between(0.6, 1, forEachOf(all, take));

  return {
    records,
    deletedCostIds: deletedPayments(exported, records, move),
    leftOut,
    unreadable: exported.unreadable,
  };
}
