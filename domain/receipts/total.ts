import { type Figure, figureOn, hasDecimals } from './figures';
import { type Role, roleOf } from './roles';
import { Tally } from './tally';

type Row = Figure & { role: Role };

/** Cash rounding moves a total by less than this many minor units. */
const ROUNDING = 10;

const WEIGHTS = {
  lastTotal: 4,
  earlierTotal: 1,
  loneSubtotal: 2,
  paidLessChange: 3,
  paidExactly: 2,
  addsUp: 2,
  repeated: 0.5,
  impossible: -3,
};

const NEGATIVE = / -[$€£¥]?\d[\d.,]*$/;

const isTotal = ({ role }: Row): boolean => role === 'total' || role === 'due';

const rowsOf = (lines: string[], digits: number, decimals: boolean): Row[] => {
  const rows: Row[] = [];
  let isInTaxTable = false;
  lines.forEach((line, index) => {
    let role = roleOf(line);
    isInTaxTable ||= role === 'taxTable' && rows.some(isTotal);
    // A figure in large type often lands on a line of its own, below its label.
    const next = lines[index + 1] ?? '';
    const isAlone = role !== 'item' && /^\D{0,4}\d[\d,. ]*\D{0,3}$/.test(next);
    const figure =
      figureOn(line, digits, decimals) ??
      (isAlone ? figureOn(next, digits, decimals) : null);
    if (figure) {
      if (role === 'rounding' && figure.value >= 100 && !figure.isBlurred) {
        role = 'due';
      }
      const isAside = role === 'total' && (isInTaxTable || NEGATIVE.test(line));
      rows.push({ ...figure, role: isAside ? 'aside' : role });
    }
  });
  // A card slip or an online order may name only what was paid.
  const isSlip = !rows.some(row => isTotal(row) || row.role === 'change');
  return rows.map(row =>
    row.role === 'paid' ? { ...row, role: isSlip ? 'total' : 'tendered' } : row,
  );
};

const valuesOf = (rows: Row[], role: Role): number[] =>
  rows.filter(row => row.role === role).map(row => row.value);

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

/** The totals above the payment, and one that follows a tip. */
const totalsOf = (rows: Row[]): Row[] => {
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

const weighLabels = (rows: Row[], tally: Tally<number>): void => {
  const totals = totalsOf(rows);
  const final = totals[totals.length - 1];
  const due = totals.filter(row => row.role === 'due').pop();
  const isRounded = due && Math.abs(due.value - final.value) < ROUNDING;
  const last = due && !isRounded ? due : final;
  for (const row of totals) {
    const weight = row === last ? WEIGHTS.lastTotal : WEIGHTS.earlierTotal;
    tally.add(row.value, row.isBlurred ? weight / 3 : weight);
  }
  const subtotal = valuesOf(rows, 'subtotal').pop();
  if (!last && subtotal && !rows.some(row => row.role === 'added')) {
    tally.add(subtotal, WEIGHTS.loneSubtotal);
  }
};

const weighPayment = (rows: Row[], tally: Tally<number>): void => {
  const totals = rows.filter(isTotal).map(row => row.value);
  const printed = rows.filter(row => row.role !== 'tendered');
  const change = valuesOf(rows, 'change')[0] ?? 0;
  const below = rows.slice(rows.indexOf(totalsOf(rows).pop() as Row) + 1);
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
const sumsOf = (rows: Row[]): number[] => {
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
const addNearSums = (rows: Row[], tally: Tally<number>): void => {
  const totals = totalsOf(rows);
  sumsOf(rows)
    .filter(value => totals.some(row => differsByOneDigit(row.value, value)))
    .forEach(value => tally.add(value, 0));
};

/** Weighs each candidate by what the rest of one reading says of it. */
const weighAgreement = (rows: Row[], tally: Tally<number>): void => {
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
  const tables = readings.map(lines => rowsOf(lines, digits, decimals));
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
