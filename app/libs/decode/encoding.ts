import { analyse } from 'chardet';

/** Those that a phone can decode, as chardet names them. */
const ENCODINGS = /^(UTF-8|UTF-16[BL]E|Shift_JIS|ISO-8859-1|windows-1252)$/;
const LATIN = /^(ISO-8859-1|windows-1252)$/;

const SAMPLE_BYTES = 2 ** 14;

/** From this confidence on, chardet has found well-formed UTF-8 beyond ASCII. */
const WELL_FORMED = 80;

/**
 * chardet's guesses, the best first. It is slow, so it gets a sample, from where the text stops
 * being ASCII. English words lift its score for Latin above any other, so Latin does not
 * overrule UTF-8, and leaves Shift_JIS in the running.
 */
export const encodingsOf = (bytes: Uint8Array): string[] => {
  const first = bytes.findIndex(byte => byte > 127);
  const start = first < SAMPLE_BYTES / 2 ? 0 : first;
  const guesses = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const confidenceIn = (encoding: string): number =>
    guesses.find(({ name }) => name === encoding)?.confidence ?? 0;
  const best = guesses.find(({ name }) => ENCODINGS.test(name))?.name;
  if (!best || confidenceIn('UTF-8') >= WELL_FORMED) {
    return ['UTF-8'];
  }
  return first >= 0 && LATIN.test(best) && confidenceIn('Shift_JIS') > 0
    ? [best, 'Shift_JIS']
    : [best];
};
