import { rememberByText } from '../remember';
import { figureIn } from './amounts';
import { figuresAt, type FileLayout } from './layout';
import { INCOME_TEXT, type Marker, MARKER_OF, wordOf } from './words';

/** Makes a reader of what a row's marker columns say. */
export const markersOf = ({
  markers,
}: FileLayout): ((cells: readonly string[]) => (Marker | undefined)[]) => {
  const markerOf = rememberByText(cell => MARKER_OF.get(wordOf(cell)));
  return cells => markers.map(at => markerOf(cells[at] ?? ''));
};

export const moneyColumnOf = ({ columns }: FileLayout): number =>
  columns.amount ?? columns.out ?? -1;

/** Whether any amount has a minus. Without one, only markers tell money in from money out. */
export const hasSigns = (layout: FileLayout): boolean => {
  const at = moneyColumnOf(layout);
  return layout.rows.some(({ cells }) => {
    const cell = cells[at] ?? '';
    return /[^\d.,]/.test(cell) && figureIn(cell)?.isNegative;
  });
};

/** How many of the rows with a marker are asked for their sign. */
const VOTERS = 200;

/** -1 if most of these rows are negative, 0 if there are none, and else 1. */
const usualSign = (layout: FileLayout, rows: readonly string[][]): number => {
  const figures = figuresAt(rows, moneyColumnOf(layout));
  const negative = figures.filter(figure => figure.isNegative).length;
  return negative > figures.length / 2 ? -1 : Math.sign(figures.length);
};

const signOfMarked = (layout: FileLayout, marker: Marker): number => {
  const marked = markersOf(layout);
  const rows = layout.rows
    .filter(({ cells }) => marked(cells).includes(marker))
    .slice(0, VOTERS)
    .map(({ cells }) => cells);
  return usualSign(layout, rows);
};

/** Whether money in has the sign of money out, so that only its marker tells it. */
export const isToldByMarkers = (layout: FileLayout): boolean =>
  signOfMarked(layout, 'in') === signOfMarked(layout, 'out');

export type MoneyDirection = {
  costsArePositive: boolean;
  /** Only their number speaks for the positive amounts, which may as well be income. */
  isDirectionGuessed: boolean;
};

/**
 * Whether costs are the positive amounts, as on many cards. Markers tell best, then rows that are
 * plainly income, then the kind of file, and last that costs outnumber the rest.
 */
export const directionOf = (layout: FileLayout): MoneyDirection => {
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
  const isAccount = [
    columns.balance,
    columns.account,
    columns.counted,
    columns.id,
  ].some(column => column !== undefined);
  const lead =
    signOfMarked(layout, 'out') ||
    -signOfMarked(layout, 'in') ||
    Number(layout.isCard) ||
    -usualSign(
      layout,
      sample.filter(cells =>
        INCOME_TEXT.test(cells[columns.payee ?? -1] ?? ''),
      ),
    );
  const isDirectionGuessed =
    lead === 0 && !isAccount && positive >= 2 * negative;
  return {
    costsArePositive: lead > 0 || isDirectionGuessed,
    isDirectionGuessed,
  };
};
