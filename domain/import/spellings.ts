import { KNOWN_HEADERS, wordOf } from './words';

/** One way to decode a file, with a cell that shows how it differs from the other. */
export type Spelling = { text: string; example: string };

const HEAD_LETTERS = 4_000;
const CELL_END = /[,;\t|"\r\n]/;
const JAPANESE_WORD = /[\u3041-\u30ff\u4e00-\u9fff\uff66-\uff9f]{2}/;
const EXAMPLE_LETTERS = 20;

const headerWordsIn = (text: string): number =>
  text
    .slice(0, HEAD_LETTERS)
    .split(CELL_END)
    .filter(cell => KNOWN_HEADERS.has(wordOf(cell))).length;

/** Takes a file's likeliest text, and its text as Shift_JIS if it may be that. Both stay where its header does not decide, and the user must. */
export const spellingsOf = ([
  likely,
  japanese,
]: readonly string[]): Spelling[] => {
  const lead = japanese ? headerWordsIn(likely) - headerWordsIn(japanese) : 1;
  if (lead !== 0 || !JAPANESE_WORD.test(japanese)) {
    return [{ text: lead < 0 ? japanese : likely, example: '' }];
  }
  const line = japanese.split('\n').findIndex(each => JAPANESE_WORD.test(each));
  return [likely, japanese].map(text => ({
    text,
    example: text
      .split('\n', line + 1)
      [line].split(CELL_END)
      .filter(cell => /[^ -~]/.test(cell))
      .join(' ')
      .slice(0, EXAMPLE_LETTERS),
  }));
};

/** Whether some of a file's bytes were no letters in the encoding that it was read in. */
export const hasLostLetters = (text: string): boolean =>
  text.includes('\ufffd');
