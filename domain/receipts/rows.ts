import { type Figure, figureOn } from './figures';
import { namesTax, type FigureRole, roleOf } from './roles';

export type LabelledFigure = Figure & { role: FigureRole };

/** Cash rounding moves a total by less than this many minor units. */
export const ROUNDING = 10;

/** No sales tax is a larger share of a total than this. */
const TAX_SHARE = 0.25;

const NEGATIVE = /( -[$€£¥]?|[$€£¥]-)\d[\d.,]*$|\.\d\d-$|\([$€£]\d[\d.,]*\)$/;

/** What follows a price in brackets, as in `Total 20.35 (VAT 3.39)`, only explains it. */
const REMARK = /(\d[.,]\d{2,3}円?|[¥\\] ?\d+|\d円) ?\([^()]*\)$/;

export const isTotal = ({ role }: LabelledFigure): boolean =>
  role === 'total' || role === 'due';

const isSum = (row: LabelledFigure): boolean =>
  isTotal(row) || row.role === 'subtotal';

/** A label's role, corrected by its figure and by the rows above it. */
const roleInPlace = (
  line: string,
  row: LabelledFigure,
  above: LabelledFigure[],
): FigureRole => {
  const { role, value, isBlurred } = row;
  const firstSum = above.findIndex(isSum);
  if (role === 'rounding' && value >= 100 && !isBlurred) {
    return firstSum < 0 ? 'item' : 'due';
  }
  if (!isTotal(row) || firstSum < 0) {
    return role;
  }
  if (value < ROUNDING && /round|adj/i.test(line)) {
    return 'rounding';
  }
  const isPaid = above.slice(firstSum).some(r => r.role === 'tendered');
  if (isPaid && /^\W*balance\W*(rm)?\W*\d/i.test(line)) {
    return 'change';
  }
  const isTaxSized = above.some(
    sum => isTotal(sum) && !sum.isBlurred && value < sum.value * TAX_SHARE,
  );
  return isTaxSized && namesTax(line) ? 'aside' : role;
};

/** The lines of one reading that hold a figure, each with what that figure is. */
export const labelledFiguresOf = (
  lines: string[],
  digits: number,
  decimals: boolean,
): LabelledFigure[] => {
  const rows: LabelledFigure[] = [];
  let isInTaxTable = false;
  lines.forEach((printed, index) => {
    const line = printed.replace(REMARK, '$1');
    const label = roleOf(line);
    isInTaxTable ||= label === 'taxTable' && rows.some(isTotal);
    // A figure in large type often lands on a line of its own, below its label.
    const next = lines[index + 1] ?? '';
    const isAlone = label !== 'item' && /^\D{0,4}\d[\d,. ]*\D{0,3}$/.test(next);
    const figure =
      figureOn(line, digits, decimals) ??
      (isAlone ? figureOn(next, digits, decimals) : null);
    if (figure) {
      const role = roleInPlace(line, { ...figure, role: label }, rows);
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
