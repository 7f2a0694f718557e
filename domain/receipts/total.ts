import { sum } from 'simple-statistics';

import { hasDecimals } from './figures';
import type { FigureRole } from './roles';
import {
  isTotal,
  type LabelledFigure,
  labelledFiguresOf,
  ROUNDING,
} from './rows';
import { Tally } from './tally';

const WEIGHTS = {
  lastTotal: 4,
  earlierTotal: 1,
  disputedTotal: 2.5,
  loneSubtotal: 2,
  paidLessChange: 3,
  paidExactly: 2,
  addsUp: 2,
  repeated: 0.5,
  impossible: -3,
};

const valuesOf = (rows: LabelledFigure[], role: FigureRole): number[] =>
  rows.filter(row => row.role === role).map(row => row.value);

/** The totals above the payment, and one that follows a tip. */
const totalsOf = (rows: LabelledFigure[]): LabelledFigure[] => {
  const first = rows.findIndex(isTotal);
  const paid = rows.findIndex(
    (row, index) => index > first && /tendered|change/.test(row.role),
  );
  return rows
    .filter(
      (row, index) =>
        isTotal(row) &&
        (paid < 0 || index < paid || rows[index - 1].role === 'added'),
    )
    .filter(row => row.value > 0);
};

/** Adds the last total where it is lost or not printed, but the payment matches what follows the one before. */
const withImpliedTotal = (rows: LabelledFigure[]): LabelledFigure[] => {
  const total = totalsOf(rows).pop();
  const start = total ? rows.indexOf(total) : rows.length;
  const end = rows.findIndex(
    (row, at) => at > start && row.role === 'tendered',
  );
  if (!total || end < 0) {
    return rows;
  }
  const between = rows.slice(start, end);
  const value = rows[end].value - (valuesOf(rows, 'change')[0] ?? 0);
  const gap = Math.abs(total.value + sum(valuesOf(between, 'added')) - value);
  const implied: LabelledFigure = { role: 'due', value, isBlurred: false };
  return value !== total.value && gap === sum(valuesOf(between, 'rounding'))
    ? [...rows.slice(0, end), implied, ...rows.slice(end)]
    : rows;
};

/** Whether a later total is this one rounded, or with the tax between them added. */
const leadsTo = (
  row: LabelledFigure,
  later: LabelledFigure,
  rows: LabelledFigure[],
): boolean => {
  const between = rows.slice(rows.indexOf(row), rows.indexOf(later));
  return [0, sum(valuesOf(between, 'added'))].some(
    added => Math.abs(row.value + added - later.value) < ROUNDING,
  );
};

/** A larger total above the last, with no discount to explain the fall. Other evidence must decide. */
const rivalOf = (
  last: LabelledFigure,
  totals: LabelledFigure[],
  rows: LabelledFigure[],
): LabelledFigure | undefined =>
  valuesOf(rows, 'discount').some(Boolean)
    ? undefined
    : totals
        .slice(0, totals.indexOf(last))
        .filter(row => !row.isBlurred && row.value >= last.value + ROUNDING)
        .pop();

const weighLabels = (rows: LabelledFigure[], tally: Tally<number>): void => {
  const totals = totalsOf(rows);
  const final = totals[totals.length - 1];
  const due = totals.filter(row => row.role === 'due').pop();
  const last = due && !leadsTo(due, final, rows) ? due : final;
  const rival = last && rivalOf(last, totals, rows);
  for (const row of totals) {
    const undisputed = row === last ? WEIGHTS.lastTotal : WEIGHTS.earlierTotal;
    const isDisputed = rival && (row === last || row === rival);
    const weight = isDisputed ? WEIGHTS.disputedTotal : undisputed;
    tally.add(row.value, row.isBlurred ? weight / 3 : weight);
  }
  const subtotal = valuesOf(rows, 'subtotal').pop();
  if (!last && subtotal && !rows.some(row => row.role === 'added')) {
    tally.add(subtotal, WEIGHTS.loneSubtotal);
  }
};

const weighPayment = (rows: LabelledFigure[], tally: Tally<number>): void => {
  const totals = rows.filter(isTotal).map(row => row.value);
  const printed = rows.filter(row => row.role !== 'tendered');
  const change = valuesOf(rows, 'change')[0] ?? 0;
  const below = rows.slice(
    rows.indexOf(totalsOf(rows).pop() as LabelledFigure) + 1,
  );
  const paid = new Set(
    valuesOf(below, 'tendered').map(tendered => tendered - change),
  );
  for (const value of paid) {
    const isPrinted = printed.some(row => row.value === value);
    const unrounded = totals.find(total => Math.abs(total - value) < 3);
    if (value > 0 && (change > 0 || isPrinted)) {
      const weight = change > 0 ? WEIGHTS.paidLessChange : WEIGHTS.paidExactly;
      tally.add(
        isPrinted ? value : (unrounded ?? value),
        isPrinted ? weight : weight / 2,
      );
    }
  }
};

/** The sums that the lines above a total come to. */
const sumsOf = (rows: LabelledFigure[]): number[] => {
  const added = valuesOf(rows, 'added');
  const off = sum(valuesOf(rows, 'discount'));
  const rounding = valuesOf(rows, 'rounding').find(v => v < ROUNDING) ?? 0;
  const extras = [sum(added), ...added].filter(Boolean);
  const bases = valuesOf(rows, 'subtotal').flatMap(subtotal => [
    ...(extras.length === 0 ? [subtotal - off] : []),
    ...extras.map(extra => subtotal + extra - off),
  ]);
  if (rounding > 0) {
    bases.push(...rows.filter(isTotal).map(row => row.value));
  }
  return bases.flatMap(base => [base + rounding, base - rounding]);
};

const differsByOneDigit = (a: number, b: number): boolean =>
  String(a).length === String(b).length &&
  [...String(a)].filter((digit, index) => digit !== String(b)[index]).length ===
    1;

/** A sum that a printed total misses by one digit may be what was printed. */
const addNearSums = (rows: LabelledFigure[], tally: Tally<number>): void => {
  const totals = totalsOf(rows);
  sumsOf(rows)
    .filter(value => totals.some(row => differsByOneDigit(row.value, value)))
    .forEach(value => tally.add(value, 0));
};

/** Weighs each candidate by what the rest of one reading says of it. */
const weighAgreement = (rows: LabelledFigure[], tally: Tally<number>): void => {
  const sums = sumsOf(rows);
  const hasDiscount = valuesOf(rows, 'discount').some(Boolean);
  const subtotals = rows.filter(r => r.role === 'subtotal' && !r.isBlurred);
  const floor = Math.min(...subtotals.map(row => row.value));
  for (const value of tally.values()) {
    const count = rows.filter(row => row.value === value).length;
    tally.add(value, Math.min(Math.max(count - 1, 0), 2) * WEIGHTS.repeated);
    if (sums.includes(value)) {
      tally.add(value, WEIGHTS.addsUp);
    }
    if (!hasDiscount && subtotals.length > 0 && value < floor / 2) {
      tally.add(value, WEIGHTS.impossible);
    }
  }
};

/**
 * The total in minor units. Every reading of the photo adds its evidence: labels, cash
 * less change, and sums. `isFirm` tells that a further reading is not worth making.
 */
export const totalOf = (
  readings: string[][],
  digits: number,
): { total: number | null; isFirm: boolean } => {
  const decimals = readings.flat().some(line => hasDecimals(line, digits));
  const tables = readings.map(lines =>
    withImpliedTotal(labelledFiguresOf(lines, digits, decimals)),
  );
  const tally = new Tally<number>();
  for (const rows of tables) {
    weighLabels(rows, tally);
    weighPayment(rows, tally);
    addNearSums(rows, tally);
  }
  tables.forEach(rows => weighAgreement(rows, tally));
  return {
    total: tally.winner(3.5 + readings.length / 2, 1 + readings.length / 2),
    isFirm: tally.winner(8, 7) !== null,
  };
};
