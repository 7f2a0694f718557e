import { digitsOf, isCurrency } from '../money/currency';

/** A cell that holds an amount, before its currency and its file's decimal mark are known. */
export type WrittenAmount = {
  isNegative: boolean;
  /** Digits, with their points and commas. */
  digits: string;
  /** The currency's sign or code beside it. */
  unit: string;
};

const PLAIN = /^(-?)(\d+(?:[.,]\d+)?)$/;
const EXPONENT = /^-?\d(?:\.\d+)?e[-+]?\d\d?$/i;
const PARTS = /^(\D*?)(\d(?:[\d.,' ]*\d)?|[.,]\d+)(\D*)$/;
const UNIT =
  /^(?:[a-z]{0,3}[$¢£¥₠-₿฿\\]|[円元원]|[\u0600-\u06ff.]+|(?:s?fr|kr|zł|kč|ft|lei|rm|rp|rs|r|tl|euros?|yen|ден|руб|лв|грн)\.?)?$/;
const DEBIT = /(?:^|\s)(?:dr|s)$/;
const CREDIT = /(?:^|\s)(?:cr|h)$/;
const GROUPED = /^[1-9]\d{0,2}(?:(?:\D\d{3})+|(?:\D\d{2})+\D\d{3})$/;

/** `1,234` and `1.234` are a thousand in one file and one and a bit in another. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export const figureIn = (cell: string): WrittenAmount | null => {
  const plain = PLAIN.exec(
    EXPONENT.test(cell) ? Number(cell).toFixed(6) : cell,
  );
  if (plain) {
    return { isNegative: plain[1] === '-', digits: plain[2], unit: '' };
  }
  const parts = PARTS.exec(
    cell
      .normalize('NFKC')
      .replace(/[\u061c\u200e\u200f]/g, '')
      .replace(/’/g, "'")
      .replace(/(\D)\.(?=\d)/, (both, mark) =>
        /[-+($£€\s]/.test(mark) ? both : `${both} `,
      )
      // A whole price, written as `12,-`.
      .replace(/(\d)[.,]-(?=\D*$)/, '$1')
      .toLowerCase(),
  );
  if (!parts) {
    return null;
  }
  const around = `${parts[1]} ${parts[3]}`.trim();
  const unit = around
    .replace(DEBIT, '')
    .replace(CREDIT, '')
    .replace(/[-−–+▲△()'\s]/g, '');
  return UNIT.test(unit) || isCurrency(unit.toUpperCase())
    ? {
        isNegative: /[-−–▲△]|\(.*\)/.test(around) || DEBIT.test(around),
        digits: parts[2],
        unit,
      }
    : null;
};

/** The decimal mark that digits show by themselves. Null when they have none, or cannot tell. */
const ownMarkOf = (digits: string): string | null => {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  return index < 0 ||
    digits.indexOf(digits[index]) !== index ||
    AMBIGUOUS.test(digits)
    ? null
    : digits[index];
};

/** The decimal mark of the first figure that shows one. */
export const decimalMarkOf = (
  figures: readonly WrittenAmount[],
): string | null => {
  const telling = figures.find(({ digits }) => ownMarkOf(digits));
  return telling ? ownMarkOf(telling.digits) : null;
};

/** A figure in minor units, rounded half up. Null when its marks make no number. */
export const minorUnitsOf = (
  { digits, isNegative }: WrittenAmount,
  currency: string,
  decimalMark: string | null,
): number | null => {
  const places = digitsOf(currency);
  const likelyMark = decimalMark ?? (places === 3 ? digits.at(-4) : null);
  const mark = AMBIGUOUS.test(digits) ? likelyMark : ownMarkOf(digits);
  const [whole, fraction = ''] = mark ? digits.split(mark) : [digits];
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) {
    return null;
  }
  const units =
    Number(
      whole.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0'),
    ) + (fraction.charAt(places) >= '5' ? 1 : 0);
  return isNegative ? -units : units;
};

/** A bare `$`, `kr` or `¥` stands for several currencies. Shift_JIS shows its yen sign as a backslash. */
const SIGNS = new Map(
  Object.entries({
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    円: 'JPY',
    '\\': 'JPY',
    yen: 'JPY',
    '₩': 'KRW',
    원: 'KRW',
    '₹': 'INR',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '฿': 'THB',
    zł: 'PLN',
    kč: 'CZK',
    r$: 'BRL',
    us$: 'USD',
    'د.ا.': 'JOD',
  }),
);

/** The one currency that a code or sign stands for. */
export const currencyNamed = (unit: string): string | null => {
  const code = unit.normalize('NFKC').replace(/\.$/, '').toUpperCase();
  return isCurrency(code) ? code : (SIGNS.get(unit.toLowerCase()) ?? null);
};
