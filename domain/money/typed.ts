import { digitsOf, maxAmountOf, toDecimal } from './currency';

export type TypedProblem =
  | 'empty'
  | 'notANumber'
  | 'separators'
  | 'decimals'
  | 'notPositive'
  | 'tooLarge';

export type Typed =
  { ok: true; value: number } | { ok: false; problem: TypedProblem };

const MAX_LENGTH = 200;

/** Currency signs and words, which may stand before or after a figure. */
const UNIT = String.raw`(?:[a-z]{0,3}[¤$¢£¥₠-₿฿]|円|元|원|kr\.?|zł|kč|rm|rp|rs\.?)`;

const UNITS = new RegExp(`^${UNIT}\\s*|\\s*${UNIT}$`, 'g');

/** Groups of three, or the Indian groups of two before the last three. */
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

/** A factor, such as a tax rate, may be finer than the amount that it makes. */
const FACTOR_DIGITS = 6;

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs touch. */
const latinDigit = (character: string): string => {
  const code = character.codePointAt(0) as number;
  let count = 0;
  while (DIGIT.test(String.fromCodePoint(code - count))) {
    count += 1;
  }
  return count === 0 ? character : String((count - 1) % 10);
};

const refuse = (problem: TypedProblem): Typed => ({ ok: false, problem });

/** Where a figure's decimal mark is, or -1 if all its marks group thousands. */
const decimalIndex = (figure: string, decimalMark: string): number => {
  const index = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const mark = figure[index];
  if (index < 0 || figure.indexOf(mark) !== index) {
    return -1;
  }
  const groupsThousands =
    mark !== decimalMark && /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure);
  return groupsThousands ? -1 : index;
};

/** One figure without a sign, in units of its last allowed decimal. */
const readFigure = (
  figure: string,
  digits: number,
  decimalMark: string,
): Typed => {
  if (!/^[\d.,' ]*\d[\d.,' ]*$/.test(figure)) {
    return refuse('notANumber');
  }
  const index = decimalIndex(figure, decimalMark);
  const whole = (index < 0 ? figure : figure.slice(0, index)).replace(
    /\D/g,
    '_',
  );
  const fraction = index < 0 ? '' : figure.slice(index + 1);
  if (/\D/.test(fraction) || (whole.includes('_') && !GROUPED.test(whole))) {
    return refuse('separators');
  }
  // `870.00` is a whole number of yen, but `1.000` may have meant a thousand.
  const padding = fraction.length === 3 ? /[0-9]/ : /[1-9]/;
  if (padding.test(fraction.slice(digits))) {
    return refuse('decimals');
  }
  const units =
    whole.replace(/_/g, '') + fraction.slice(0, digits).padEnd(digits, '0');
  return { ok: true, value: Number(units) };
};

/** A sum of products, such as `12+3.50` or `3*450`, in units of the last allowed decimal. */
const readSum = (
  text: string,
  digits: number,
  decimalMark: string,
  code: string,
): Typed => {
  if (text.length > MAX_LENGTH) {
    return refuse('tooLarge');
  }
  const plain = [...text.normalize('NFKC')]
    .map(latinDigit)
    .join('')
    // Arabic marks, and the invisible ones that set the direction of writing.
    .replace(/\u066b/g, decimalMark)
    .replace(/\u066c/g, "'")
    .replace(/[\u061c\u200e\u200f]/g, '')
    .toLowerCase()
    .replace(/[−–ー]/g, '-')
    .replace(/’/g, "'")
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    // As a sign, so that the x of MXN is not taken for times.
    .replace(new RegExp(code, 'g'), '¤')
    .trim()
    // A sum that is still being typed, or a price written as `12,-`.
    .replace(/[-+*x×=]$/, '');
  if (!plain) {
    return refuse('empty');
  }
  let total = 0;
  for (const term of plain.split(/(?=[+-])/)) {
    const factors = term.replace(/^[+-]/, '').split(/[*x×]/);
    const decimals =
      factors.length > 1 ? Math.max(digits, FACTOR_DIGITS) : digits;
    let product = 10 ** digits;
    for (const factor of factors) {
      const figure = readFigure(
        factor.trim().replace(UNITS, ''),
        decimals,
        decimalMark,
      );
      if (!figure.ok) {
        return figure;
      }
      product *= figure.value / 10 ** decimals;
    }
    // Fifteen digits leave out the noise of binary fractions, so that a half rounds up.
    const rounded = Math.round(Number(product.toPrecision(15)));
    total += term.startsWith('-') ? -rounded : rounded;
  }
  return Number.isSafeInteger(total)
    ? { ok: true, value: total }
    : refuse('tooLarge');
};

/** Reads a typed amount into minor units. It must be positive unless `signed`. */
export const readAmount = (
  text: string,
  currency: string,
  decimalMark: string,
  signed: boolean = false,
): Typed => {
  const sum = readSum(
    text,
    digitsOf(currency),
    decimalMark,
    currency.toLowerCase(),
  );
  if (sum.ok && !signed && sum.value <= 0) {
    return refuse('notPositive');
  }
  return sum.ok && Math.abs(sum.value) > maxAmountOf(currency)
    ? refuse('tooLarge')
    : sum;
};

/** Reads a typed number, such as a percentage, a distance or a count, by the same rules. */
export const readNumber = (
  text: string,
  decimals: number,
  decimalMark: string,
): Typed => {
  const sum = readSum(text, decimals, decimalMark, '%');
  return sum.ok ? { ok: true, value: sum.value / 10 ** decimals } : sum;
};

/** An amount as its field shows it, which reads back unchanged. */
export const typedAmount = (
  amount: number,
  currency: string,
  decimalMark: string,
): string => toDecimal(amount, currency).replace('.', decimalMark);
