export const CODE_TYPES = ['ean13', 'ean8', 'upc', 'other'] as const;

type CodeType = (typeof CODE_TYPES)[number];
type CodeProblem = 'codeLength' | 'badCheckDigit';

/** Spaces, dashes, and the long-vowel mark that a Japanese keyboard types for a dash. */
const SEPARATORS = /[\s\-\u200b-\u2015\u2212\u30fc]/g;

const isDigits = (code: string): boolean => /^\d+$/.test(code);

/** A code as typed or scanned, made plain: `４ 901234-567894` is `4901234567894`. */
export const cleanCode = (text: string): string => {
  const plain = text.normalize('NFKC').trim();
  const joined = plain.replace(SEPARATORS, '');
  return isDigits(joined) ? joined : plain;
};

/** The GS1 check digit that follows `body`. */
export const checkDigitOf = (body: string): string => {
  const sum = [...body]
    .reverse()
    .reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
};

const hasCheckDigit = (code: string): boolean =>
  isDigits(code) && checkDigitOf(code.slice(0, -1)) === code.slice(-1);

/** Puts back the zeros that a UPC-E leaves out; its last digit says where. */
const restoreZeros = (six: string): string => {
  const last = Number(six[5]);
  if (last <= 2) {
    return `${six.slice(0, 2)}${last}0000${six.slice(2, 5)}`;
  }
  return last <= 4
    ? `${six.slice(0, last)}00000${six.slice(last, 5)}`
    : `${six.slice(0, 5)}0000${last}`;
};

/** The twelve-digit form of a UPC-E, or null if the code is not one. */
const expandUpcE = (code: string): string | null => {
  if (!/^[01]\d{7}$/.test(code)) {
    return null;
  }
  const long = `${code[0]}${restoreZeros(code.slice(1, 7))}${code[7]}`;
  return hasCheckDigit(long) ? long : null;
};

/** The UPC-E codes that stand for a twelve-digit one. */
const shortenUpcA = (long: string): string[] =>
  [
    `${long.slice(0, 3)}${long.slice(8, 11)}${long[3]}`,
    `${long.slice(0, 4)}${long.slice(9, 11)}3`,
    `${long.slice(0, 5)}${long[10]}4`,
    `${long.slice(0, 6)}${long[10]}`,
  ]
    .map(body => `${body}${long[11]}`)
    .filter(short => expandUpcE(short) === long);

/** One spelling per code, as Open Food Facts pads it: to 8 digits, or else to 13. */
export const codeKey = (text: string): string => {
  const code = cleanCode(text);
  if (!isDigits(code)) {
    return code.toUpperCase();
  }
  const digits = code.replace(/^0+/, '');
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
};

/**
 * The keys under which a code's product may be filed, its own first. Eight digits can be
 * both an EAN-8 and a UPC-E, so the other form of a UPC only ever comes second.
 */
export const keysOf = (text: string): string[] => {
  const key = codeKey(text);
  const long = expandUpcE(key);
  const short = /^0\d{12}$|^\d{8}$/.test(key)
    ? shortenUpcA(key.padStart(13, '0').slice(1))
    : [];
  return [...new Set([key, ...(long ? [long] : []), ...short].map(codeKey))];
};

const SHAPES: Record<Exclude<CodeType, 'other'>, RegExp> = {
  ean13: /^\d{13}$/,
  ean8: /^\d{8}$/,
  upc: /^(0?\d{12}|[01]\d{7})$/,
};

/** Why a clean code is not one of a type. */
export const codeProblem = (
  code: string,
  type: CodeType,
): CodeProblem | null => {
  if (type === 'other') {
    return null;
  }
  if (!SHAPES[type].test(code)) {
    return 'codeLength';
  }
  const isUpcE = type === 'upc' && code.length === 8;
  return (isUpcE ? expandUpcE(code) : hasCheckDigit(code))
    ? null
    : 'badCheckDigit';
};

/** The type that a code looks like, whether or not its check digit is right. */
export const likelyTypeOf = (text: string): CodeType => {
  const code = cleanCode(text);
  const types: CodeType[] = code.startsWith('0')
    ? ['upc', 'ean8']
    : ['ean13', 'ean8', 'upc'];
  const failing = (problem: CodeProblem | null): CodeType | undefined =>
    types.find(type => codeProblem(code, type) === problem);
  return failing(null) ?? failing('badCheckDigit') ?? 'other';
};

/** Has the length of an EAN or UPC, but not its check digit. */
export const isMistyped = (text: string): boolean =>
  codeProblem(cleanCode(text), likelyTypeOf(text)) !== null;

/** The type of a code that is known to be right as it stands. */
export const codeTypeOf = (text: string): CodeType =>
  isMistyped(text) ? 'other' : likelyTypeOf(text);
