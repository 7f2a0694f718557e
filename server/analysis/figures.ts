/** A number in a text, and the percent or currency sign beside it, if any. */
type Figure = { value: string; sign: string };

/** From two up: "one" and 一 are ordinary words too often. */
const SMALL_NUMBERS = [
  'two three four five six seven eight nine ten eleven twelve'.split(' '),
  [...'二三四五六七八九十'],
];
const LARGER_NUMBERS =
  '(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|twice|half|doubled?|tripled?';
const SCALES: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  million: 1e6,
  千: 1e3,
  万: 1e4,
  億: 1e8,
};
const SIGNS: Record<string, string> = {
  円: '¥',
  yen: '¥',
  percent: '%',
  パーセント: '%',
};

const DIGITS = "\\p{Nd}+(?:[.,'’]\\p{Nd}+)*";
const WORD = `\\b(?:${SMALL_NUMBERS[0].join('|')}|${LARGER_NUMBERS})\\b`;
const KANJI =
  '一?[二三四五六七八九十百千万][一二三四五六七八九十百千万]*(?=[円回件日人倍割個度週年%]|か月)';
const FIGURE = new RegExp(
  `(\\p{Sc} ?)?(${DIGITS}|${WORD}|${KANJI})(?: ?(k\\b|thousand|million|[千万億]))?(?: ?(\\p{Sc}(?! ?\\d)|[%倍割]|${Object.keys(SIGNS).join('|')}))?`,
  'gu',
);
const LIST_NUMBER = /^\s*\d[.)] /gm;

/** A mark before exactly three digits groups them; any other is the decimal mark. */
const valueOf = (written: string, scale = 1): string => {
  const small = Math.max(...SMALL_NUMBERS.map(words => words.indexOf(written)));
  const value =
    small >= 0
      ? small + 2
      : Number(written.replace(/[.,'’](?=\d{3}\b)/g, '').replace(',', '.'));
  return Number.isNaN(value) ? written : (value * scale).toFixed(3);
};

const figuresIn = (text: string): Figure[] =>
  [...text.normalize('NFKC').toLowerCase().matchAll(FIGURE)].map(
    ([, before, written, scale, after = '']) => ({
      value: valueOf(written, SCALES[scale]),
      sign: before?.trim() ?? SIGNS[after] ?? after,
    }),
  );

/**
 * Whether each figure of a text is one of the source's. Money must be money there, in the same
 * currency, and a percentage a percentage, unless the source has bare numbers only.
 */
export const keepsToFigures = (text: string, source: string): boolean => {
  const given = figuresIn(source);
  const hasSigns = given.some(({ sign }) => sign);
  return figuresIn(text.replace(LIST_NUMBER, '')).every(({ value, sign }) =>
    given.some(
      figure =>
        figure.value === value && (!sign || !hasSigns || figure.sign === sign),
    ),
  );
};
