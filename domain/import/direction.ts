import { figureIn } from './amounts';
import { figuresAt, type Layout } from './layout';
import { INCOME_TEXT, type Marker, MARKER_OF, wordOf } from './words';

/** Makes a reader of what a row's marker columns say. */
export const markersOf = ({
  markers,
}: Layout): ((cells: readonly string[]) => (Marker | undefined)[]) => {
  const known = new Map<string, Marker | undefined>();
  return cells =>
    markers.map(at => {
      const cell = cells[at] ?? '';
      if (!known.has(cell)) {
        known.set(cell, MARKER_OF.get(wordOf(cell)));
      }
      return known.get(cell);
    });
};

export const moneyColumnOf = ({ columns }: Layout): number =>
  columns.amount ?? columns.out ?? -1;

/** Whether any amount has a minus. Without one, only markers tell money in from money out. */
export const hasSigns = (layout: Layout): boolean => {
  const at = moneyColumnOf(layout);
  return layout.rows.some(({ cells }) => {
    const cell = cells[at] ?? '';
    return /[^\d.,]/.test(cell) && figureIn(cell)?.isNegative;
  });
};

export type Direction = {
  costsArePositive: boolean;
  /** Only their number speaks for the positive amounts, which may as well be income. */
  isDirectionGuessed: boolean;
};

/**
 * Whether costs are the positive amounts, as on many cards. Markers tell best, then rows that are
 * plainly income, then the kind of file, and last that costs outnumber the rest.
 */
export const directionOf = (layout: Layout): Direction => {
  const { columns, sample } = layout;
  const at = moneyColumnOf(layout);
  const figures = figuresAt(sample, at).filter(({ digits }) =>
    /[1-9]/.test(digits),
  );
  const negative = figures.filter(figure => figure.isNegative).length;
  const positive = figures.length - negative;
  if (layout.people.length > 0 || !hasSigns(layout)) {
    return { costsArePositive: true, isDirectionGuessed: false };
  }
  if (columns.amount === undefined) {
    return {
      costsArePositive: positive >= negative,
      isDirectionGuessed: false,
    };
  }
  const votes = (isCost: (cells: string[]) => number): number =>
    sample.reduce(
      (sum, cells) =>
        sum + isCost(cells) * (figureIn(cells[at] ?? '')?.isNegative ? -1 : 1),
      0,
    );
  const marked = markersOf(layout);
  const isAccount = [
    columns.balance,
    columns.account,
    columns.counted,
    columns.id,
  ].some(column => column !== undefined);
  const lead =
    votes(
      cells =>
        Number(marked(cells).includes('out')) -
        Number(marked(cells).includes('in')),
    ) ||
    Number(layout.isCard) ||
    votes(cells => -Number(INCOME_TEXT.test(cells[columns.payee ?? -1] ?? '')));
  const isDirectionGuessed =
    lead === 0 && !isAccount && positive >= 2 * negative;
  return {
    costsArePositive: lead > 0 || isDirectionGuessed,
    isDirectionGuessed,
  };
};
