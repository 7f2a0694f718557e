/** A number on a line, in minor units. A blurred one lost its decimal mark or gained a digit. */
export type Figure = { value: number; isBlurred: boolean };

const LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  S: '5',
  B: '8',
};

const NOT_MONEY =
  /\d+(?:[.,]\d+)? ?[%点個]|\d{1,4}([/.-])\d{1,2}\1\d{2,4}|\d{1,2}:\d\d:\d\d/g;

const asDigits = (text: string): string =>
  text.replace(/[OolISB]/g, letter => LOOKALIKES[letter]);

const mend = (line: string): string =>
  line
    .replace(/\bRM([\dOolISB]+)(?=[ .,:-]{1,3}\d)/g, (_, n) => asDigits(n))
    .replace(/\b[\dOolISB]+[.,] ?[\dOoSB]{2}\b/g, number =>
      /\d/.test(number) ? asDigits(number) : number,
    )
    .replace(NOT_MONEY, ' ');

const WHOLE = "\\d{1,3}(?:(?:[,.'] ?\\d{3})+|(?:,\\d\\d)+,\\d{3})|\\d+";

const lastMatch = (text: string, pattern: string): string | undefined =>
  text.match(new RegExp(`(?:${pattern})(?!\\d)`, 'g'))?.pop();

const digitsIn = (text: string): number => Number(text.replace(/\D/g, ''));

const withDecimals = (digits: number): string =>
  `(?:\\d{1,3}(?: \\d{3})+(?=,)|${WHOLE}|\\B) ?[.,] ?\\d{${digits}}`;

export const hasDecimals = (line: string, digits: number): boolean =>
  digits > 0 && lastMatch(mend(line), withDecimals(digits)) !== undefined;

/**
 * The last number on a line. `digits` is the currency's count of decimals, and
 * `printsDecimals` tells whether this receipt writes them.
 */
export const figureOn = (
  line: string,
  digits: number,
  printsDecimals: boolean,
): Figure | null => {
  const text = mend(line);
  if (!printsDecimals) {
    const whole = lastMatch(text.replace(/(\d)[.,]00(?!\d)/g, '$1'), WHOLE);
    return whole && !hasDecimals(text.replace(/[.,]00(?!\d)/g, ''), 2)
      ? { value: digitsIn(whole) * 10 ** digits, isBlurred: false }
      : null;
  }
  const clear = lastMatch(text, withDecimals(digits));
  const number =
    clear ??
    new RegExp(`\\d+\\.\\d{${digits}}`).exec(text)?.[0] ??
    lastMatch(text, `\\d+[ :-]{0,3}\\d{${digits}}`);
  return number ? { value: digitsIn(number), isBlurred: !clear } : null;
};
