const JAPANESE = '\\u3040-\\u30ff\\u4e00-\\u9fff';
const GAP_IN_JAPANESE = new RegExp(`([${JAPANESE}]) (?=[${JAPANESE}])`, 'g');
const JAPANESE_LETTER = new RegExp(`[${JAPANESE}]`, 'g');
const LONGEST_LINE = 160;

/** A receipt's text as tidy lines: half-width digits, single spaces, none within Japanese. */
export const linesOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .split(/[\r\n]+/)
    .map(line =>
      line
        .replace(/[\s|]+/g, ' ')
        .replace(GAP_IN_JAPANESE, '$1')
        .trim()
        .slice(0, LONGEST_LINE),
    )
    .filter(Boolean);

export const japaneseLettersIn = (text: string): number =>
  text.match(JAPANESE_LETTER)?.length ?? 0;

export type ReceiptLanguage = 'en' | 'ja';

/** The language whose receipt words a text holds, if any. */
export const languageOf = (text: string): ReceiptLanguage | null => {
  const tidy = linesOf(text).join('\n');
  if (/[合小]計|領収|消費税|お預|お釣|\d ?円|年 ?\d+ ?月/.test(tidy)) {
    return 'ja';
  }
  return /total|amount|change|invoice|receipt/i.test(tidy) ? 'en' : null;
};
