import { groupBy } from './group';

/** One key for the spellings of a label: `Food`, `food ` and `ＦＯＯＤ` fold alike. */
export const foldLabel = (label: string): string =>
  label.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Keeps the first spelling of each label and drops blank ones. */
export const distinctLabels = (labels: Iterable<string>): string[] =>
  Array.from(
    groupBy(labels, label => foldLabel(label) || null).values(),
    ([first]) => first.trim(),
  );

/** Letters that Unicode does not take apart into a plain one and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  ŧ: 't',
  ə: 'e',
  ς: 'σ',
  ґ: 'г',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
};

const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Accents, the vowel marks of Hebrew and Arabic, invisible characters, and apostrophes of every shape. */
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c2]|[\u064b-\u065f]|[\u00ad\u0640\u200b\u200c'`‘’ʼ′]/g;

const KATAKANA_OFFSET = 0x60;

/** Folds further, for searching: `cafe` finds `Café`, `maslo` `Masło`, `joes` `Joe’s` and `らーめん` `ラーメン`. */
export const foldSearch = (text: string): string =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .normalize('NFC')
    .replace(ODD_LETTER, letter => PLAIN_LETTERS[letter])
    .replace(/[‐‑–—]/g, '-')
    .replace(/[“”„]/g, '"')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    );
