import { digitsOf } from '../money/currency';
import { printedCurrency } from './currency';
import { dateOf } from './date';
import {
  type ReceiptDraft,
  receiptDraftSchema,
  type ReceiptHints,
} from './draft';
import { linesOf } from './lines';
import { shopOf, tradeCategoryOf } from './shop';
import { totalOf } from './total';

export type ParsedReceipt = {
  draft: ReceiptDraft;
  /** Total and date are both so well supported that another reading would add nothing. */
  isFirm: boolean;
};

/** Draws a cost's fields from one or more OCR readings of the same receipt. */
export const parseReceipt = (
  texts: string[],
  hints: ReceiptHints,
): ParsedReceipt => {
  const readings = texts.map(linesOf);
  const lines = readings.flat();
  const printed = printedCurrency(readings, hints);
  const currency = printed ?? hints.currency;
  const total = totalOf(readings, currency ? digitsOf(currency) : 2);
  const date = dateOf(lines, { ...hints, currency });
  return {
    draft: receiptDraftSchema.parse({
      amount: total.total,
      currency: total.total === null ? printed : currency,
      date: date.date,
      category: tradeCategoryOf(lines),
      note: shopOf(readings),
    }),
    isFirm: total.isFirm && date.isFirm,
  };
};
