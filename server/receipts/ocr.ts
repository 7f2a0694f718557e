import type { ReceiptDraft, ReceiptHints } from '@domain/receipts/draft';
import { languageOf, type ReceiptLanguage } from '@domain/receipts/lines';
import { parseReceipt } from '@domain/receipts/parse';

import { openImage } from '../media/images';
import { imageOf, type Page, preparePage } from './page';
import { resetLines } from './reset';
import { withTesseract } from './tesseract';

type Pass = {
  /** Sets the lines again at this height. Without it, the page is read as it lies. */
  lineHeight?: number;
  /** The width at which the page is read as it lies. */
  width: number;
  stretch?: number;
  /** Joins the dots of thermal and dot-matrix print. */
  blur?: number;
};

/** Each rendering makes other mistakes, so the readings outvote them. */
const PASSES: Pass[] = [
  { lineHeight: 22, width: 700 },
  { lineHeight: 30, width: 1200, blur: 0.8 },
  { width: 900 },
  { lineHeight: 24, width: 1500, stretch: 1.3, blur: 0.6 },
];

/** Kanji need more pixels than Latin letters. */
const SCALES = { en: 1, ja: 1.4 };

const render = async (
  page: Page,
  { lineHeight, width, stretch = 1, blur }: Pass,
  scale: number,
): Promise<Buffer> => {
  const reset =
    lineHeight && (await resetLines(page, lineHeight * scale, stretch));
  const image = reset
    ? imageOf(reset)
    : imageOf(page).resize(Math.round(width * scale), 4_500, { fit: 'inside' });
  return image
    .blur(blur ?? false)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
};

/** Reads until the result is firm. Stops after one reading that `isWorthMore` turns down. */
const readIn = (
  language: ReceiptLanguage,
  page: Page,
  hints: ReceiptHints,
  signal: AbortSignal,
  isWorthMore: (text: string) => boolean,
): Promise<string[]> =>
  withTesseract(language, signal, async recognise => {
    const texts: string[] = [];
    for (const pass of PASSES) {
      texts.push(await recognise(await render(page, pass, SCALES[language])));
      const isDone =
        texts.length > 1
          ? parseReceipt(texts, hints).isFirm
          : !isWorthMore(texts[0]);
      if (isDone) {
        break;
      }
    }
    return texts;
  });

/** Reads a photo on this machine, trying first the language that the hints point to. */
export const readWithOcr = async (
  bytes: Buffer,
  hints: ReceiptHints,
  signal: AbortSignal,
): Promise<ReceiptDraft> => {
  const page = await preparePage(await openImage(bytes));
  const isJapan = hints.currency
    ? hints.currency === 'JPY'
    : hints.locale?.startsWith('ja');
  const languages: ReceiptLanguage[] = isJapan ? ['ja', 'en'] : ['en', 'ja'];
  for (const language of languages) {
    const texts = await readIn(
      language,
      page,
      hints,
      signal,
      text => languageOf(text) === language,
    );
    if (texts.length > 1) {
      return parseReceipt(texts, hints).draft;
    }
  }
  const texts = await readIn(languages[0], page, hints, signal, () => true);
  return parseReceipt(texts, hints).draft;
};
