import type { Day } from '../dates/days';
import { groupBy } from '../group';
import { maxAmountOf } from '../money/currency';
import { forEachOf, type Work } from '../work';
import {
  currencyNamed,
  decimalMarkOf,
  figureIn,
  minorUnitsOf,
} from './amounts';
import {
  hasSigns,
  isToldByMarkers,
  markersOf,
  moneyColumnOf,
} from './direction';
import { figuresAt, type FileLayout } from './layout';
import {
  addsUpToNothing,
  peopleNamed,
  type Sharing,
  sharingOf,
} from './shares';
import {
  APP_WORD,
  BALANCE_TEXT,
  IS_NO,
  type ColumnRole,
  SETTLING_CATEGORY,
  TRANSFER_CATEGORY,
  TRANSFER_PAYEE,
} from './words';

export type Reason =
  'moneyIn' | 'transfer' | 'pending' | 'excluded' | 'notACost' | 'unreadable';

/** One row, read. It can become a cost if it has a day and an amount. */
export type Entry = {
  line: number;
  cells: readonly string[];
  day: Day | null;
  /** In minor units. Money coming in is negative. */
  amount: number;
  currency: string;
  payee: string;
  memo: string;
  category: string;
  /** The file's own id for it. */
  reference: string;
  sharing: Sharing | null;
  /** Why it is left out. Null for a cost. */
  reason: Reason | null;
};

type Settings = { currency: string; me?: string; costsArePositive: boolean };

/** A shorter id is a row's number, which the next export gives to another. */
const SHORTEST_REFERENCE = 12;

const ENTITIES: Record<string, string> = { amp: '&', quot: '"', apos: "'" };

/** Some apps write their text as it would stand in a web page. */
const plainText = (cell: string): string =>
  cell.replace(/&(amp|quot|apos|#0?39);|\s{2,}|[\n\t]/g, (_, name) =>
    name ? (ENTITIES[name] ?? "'") : ' ',
  );

export const cellAt = (cells: readonly string[], at: number = -1): string =>
  at < 0 || at >= cells.length || cells[at] === '-' ? '' : cells[at];

/** Some apps write a transfer as two rows of one day that cancel out, on two accounts: in one category, or each paid to the other. */
const markPairs = (entries: readonly Entry[], account: number): void =>
  groupBy(entries, ({ day, category, amount, payee, cells }) => {
    const link = category || [payee, cells[account]].sort().join();
    return amount ? `${day} ${Math.abs(amount)} ${link}` : null;
  }).forEach(([one, other, third]) => {
    if (
      other?.amount === -one.amount &&
      !third &&
      other.cells[account] !== one.cells[account]
    ) {
      one.reason = other.reason = 'transfer';
    }
  });

export function* readEntries(
  layout: FileLayout,
  days: readonly (Day | null)[],
  { currency: usual, me, costsArePositive }: Settings,
): Work<Entry[]> {
  const { columns, sample, header } = layout;
  const at = moneyColumnOf(layout);
  const decimalMark = decimalMarkOf(
    [at, columns.in, columns.balance].flatMap(place =>
      figuresAt(sample, place),
    ),
  );
  const marked = markersOf(layout);
  const isSigned = hasSigns(layout);
  const isApp =
    // Japanese banks write no signs either.
    (!isSigned && !layout.isJapanese) ||
    sample
      .flatMap(cells => layout.markers.map(place => cellAt(cells, place)))
      .concat(header)
      .some(cell => APP_WORD.test(cell));
  const goesByMarkers =
    columns.amount !== undefined && (!isSigned || isToldByMarkers(layout));
  const names = peopleNamed(layout.people.map(place => header[place]));
  const entries: Entry[] = [];

  yield* forEachOf(layout.rows, ({ line, cells }, index) => {
    const text = (role: ColumnRole): string => cellAt(cells, columns[role]);
    const figure = figureIn(cellAt(cells, at));
    const currency =
      currencyNamed(text('currency') || (figure?.unit ?? '')) ?? usual;
    const units = (place: number | undefined): number => {
      const cell = cellAt(cells, place);
      const found = place === at ? figure : cell && figureIn(cell);
      if (!found) {
        return cell ? NaN : 0;
      }
      return minorUnitsOf(found, currency, decimalMark) ?? NaN;
    };
    const markers = marked(cells);
    const isMarkedIn = goesByMarkers && markers.includes('in');
    const paid =
      units(at) * (costsArePositive === isMarkedIn ? -1 : 1) -
      Math.abs(units(columns.in));
    const amount = paid < 0 ? paid : paid + Math.abs(units(columns.fee));
    const [payee, memo, category] = (
      ['payee', 'memo', 'category'] as const
    ).map(role => plainText(text(role)));
    const day = days[index];
    const balances = layout.people.map((place, person) => ({
      name: names[person] === me ? null : names[person],
      amount: units(place) * Math.sign(amount),
    }));
    const isReadable =
      addsUpToNothing(balances.map(balance => balance.amount)) &&
      Math.abs(amount) <= maxAmountOf(currency) &&
      (!text('currency') || currencyNamed(text('currency')));

    const reasonOf = (): Reason | null => {
      const labels = payee || memo ? [payee || memo, text('date')] : cells;
      if (labels.some(label => BALANCE_TEXT.test(label))) {
        return 'notACost';
      }
      if (markers.includes('pending')) {
        return 'pending';
      }
      if (!day || !isReadable) {
        const isDated = !/^(?:total|sum|$)/i.test(text('date'));
        return isDated && amount !== 0 ? 'unreadable' : 'notACost';
      }
      if (
        markers.includes('transfer') ||
        (isApp && markers.includes('wire')) ||
        !IS_NO.test(text('transfer')) ||
        TRANSFER_CATEGORY.test(category) ||
        TRANSFER_PAYEE.test(payee) ||
        (names.length > 0 && SETTLING_CATEGORY.test(category))
      ) {
        return 'transfer';
      }
      if (
        markers.includes('excluded') ||
        (columns.counted !== undefined && IS_NO.test(text('counted')))
      ) {
        return 'excluded';
      }
      if (amount === 0) {
        return cells.length > at ? 'notACost' : 'unreadable';
      }
      return amount < 0 ? 'moneyIn' : null;
    };

    entries.push({
      line,
      cells,
      day,
      amount: isReadable ? amount : 0,
      currency,
      payee,
      memo: memo === payee ? '' : memo,
      category,
      reference: text('id').length >= SHORTEST_REFERENCE ? text('id') : '',
      sharing: names.length > 0 ? sharingOf(Math.abs(amount), balances) : null,
      reason: reasonOf(),
    });
  });
  if (columns.account !== undefined) {
    markPairs(entries, columns.account);
  }
  return entries;
}
