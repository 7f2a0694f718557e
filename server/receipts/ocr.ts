import type { ReceiptDraft, ReceiptHints } from '@domain/receipts/draft';
import { languageOf, type ReceiptLanguage } from '@domain/receipts/lines';
import { parseReceipt } from '@domain/receipts/parse';

import { openImage } from '../media/images';
import { imageOf, type GreyImage, prepareImage } from './greyImage';
import { resetLines } from './resetLines';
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
  page: GreyImage,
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

type Job = { page: GreyImage; hints: ReceiptHints; signal: AbortSignal };

/**
 * Reads until the result is firm, or time is up with something read. With `mustFit`, it
 * gives null after a first reading that holds none of the language's receipt words.
 */
const readIn = async (
  language: ReceiptLanguage,
  { page, hints, signal }: Job,
  mustFit: boolean,
): Promise<ReceiptDraft | null> => {
  const texts: string[] = [];
  await withTesseract(language, signal, async recognise => {
    for (const pass of PASSES) {
      const text = await recognise(await render(page, pass, SCALES[language]));
      if (mustFit && texts.length === 0 && languageOf(text) !== language) {
        return;
      }
      texts.push(text);
      if (texts.length > 1 && parseReceipt(texts, hints).isFirm) {
        return;
      }
    }
  }).catch(error => {
    if (!signal.aborted || texts.length === 0) {
      throw error;
    }
  });
  return texts.length > 0 ? parseReceipt(texts, hints).draft : null;
};

/** Reads a photo on this machine, trying first the language that the hints point to. */
export const readWithOcr = async (
  bytes: Buffer,
  hints: ReceiptHints,
  signal: AbortSignal,
): Promise<ReceiptDraft> => {
  const job = {
    page: await prepareImage(await openImage(bytes)),
    hints,
    signal,
  };
  const isJapan = hints.currency
    ? hints.currency === 'JPY'
    : hints.locale?.startsWith('ja');
  const [likely, other]: ReceiptLanguage[] = isJapan
    ? ['ja', 'en']
    : ['en', 'ja'];
  return (
    (await readIn(likely, job, true)) ??
    (await readIn(other, job, true)) ??
    ((await readIn(likely, job, false)) as ReceiptDraft)
  );
};
