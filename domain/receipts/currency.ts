import { digitsOf, isCurrency } from '../money/currency';
import type { ReceiptHints } from './draft';
import { Tally } from './tally';

const SIGNS: [RegExp, string][] = [
  [/\bRM ?\d+\. ?\d|\.\d\d ?RM\b|\(RM\)|(Tax|Amount|Price|[AP]M) RM$/, 'MYR'],
  [/\bS[DO]N\W{0,2}BH[DO]\b/i, 'MYR'],
  [/\bPTE\W{0,2}LTD\b/i, 'SGD'],
  [/€ ?\d+[.,]\d\d|\d[.,]\d\d ?€/, 'EUR'],
  [/(^|\s)£ ?\d+[.,]\d\d\b/, 'GBP'],
  [/₹ ?\d/, 'INR'],
  [/₩ ?\d/, 'KRW'],
  [/฿ ?\d/, 'THB'],
  [/₱ ?\d/, 'PHP'],
  [/\bRp\.? ?\d/, 'IDR'],
  [/\bUS\$ ?\d/, 'USD'],
  [/\bS\$ ?\d/, 'SGD'],
  [/\bHK\$ ?\d/, 'HKD'],
  [/\bNZ\$ ?\d/, 'NZD'],
  [/\bAU?\$ ?\d/, 'AUD'],
  [/\bCA?\$ ?\d/, 'CAD'],
  [/\d ?円|合計|小計|消費税|領収/, 'JPY'],
  [/(^|\s)¥ ?\d[\d,]*\d(\s|$)/, 'JPY'],
];

/** Currency codes that are also words on a receipt. */
const WORDS = /^(ALL|BAM|BOB|COP|CUP|GEL|MAD|MOP|PEN|RON|RUB|SOS|TOP|TRY|X..)$/;
const CODE = /\b([A-Z]{3}) ?\d[\d,]*[.,]\d\d|\d[.,]\d\d ?([A-Z]{3})\b/;
const DOLLAR = /(^|[\s:])\$ ?\d+[.,]\d\d/;

/** The currencies written with a bare `$`, whose codes start with their region's. */
const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD MXN BND FJD ARS CLP COP'.split(
  ' ',
);

export const regionOf = (locale: string = ''): string | undefined =>
  /[-_]([a-z]{2})(?:[-_]|$)/i.exec(locale)?.[1].toUpperCase();

const dollarFor = ({ currency, locale }: ReceiptHints): string =>
  DOLLARS.find(code => code === currency) ??
  DOLLARS.find(code => code.slice(0, 2) === regionOf(locale)) ??
  'USD';

const currencyOn = (line: string, hints: ReceiptHints): string | undefined => {
  const match = CODE.exec(line);
  const code = match?.[1] ?? match?.[2] ?? '';
  if (isCurrency(code) && !WORDS.test(code)) {
    return code;
  }
  const signed = SIGNS.find(([sign]) => sign.test(line))?.[1];
  return signed ?? (DOLLAR.test(line) ? dollarFor(hints) : undefined);
};

/** The currency printed on a receipt. A stray sign is often a smudge, so one must recur or be on the total. */
export const printedCurrency = (
  readings: string[][],
  hints: ReceiptHints,
): string | null => {
  const lines = readings.flat();
  const tally = new Tally<string>();
  const hasCents =
    lines.filter(line => /\d\.\d\d(\s|$)/.test(line)).length >
    readings.length * 2;
  for (const line of lines) {
    const code = currencyOn(line, hints);
    if (code && !(hasCents && digitsOf(code) === 0)) {
      const isTelling =
        code === hints.currency ||
        /total|amount|due|計|bhd|pte|\(\w+\)/i.test(line);
      tally.add(code, isTelling ? 2 : 1);
    }
  }
  return tally.winner(readings.length + 1, 1);
};
