import { categoryKey, isBuiltIn } from '../costs/categories';
import { digitsOf } from '../money/currency';
import { readAmount } from '../money/typed';
import {
  type ReceiptDraft,
  receiptDraftSchema,
  type ReceiptHints,
} from './draft';

/** Models wrap their JSON in a code fence or a sentence. */
const objectIn = (text: string): Record<string, unknown> | null => {
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
};

const minorUnits = (total: unknown, currency: string): number | null => {
  if (typeof total === 'string') {
    const typed = readAmount(total, currency, '.');
    return typed.ok ? typed.value : null;
  }
  return typeof total === 'number'
    ? Number((total * 10 ** digitsOf(currency)).toFixed(3))
    : null;
};

/** A model's answer as a draft, with null for each field that does not hold. Null if it is no JSON. */
export const draftFromAnswer = (
  text: string,
  hints: ReceiptHints,
): ReceiptDraft | null => {
  const answer = objectIn(text);
  if (!answer) {
    return null;
  }
  const draft = receiptDraftSchema.parse({
    ...answer,
    currency: answer.currency ?? hints.currency,
  });
  const category = draft.category && categoryKey(draft.category);
  return receiptDraftSchema.parse({
    ...draft,
    amount: draft.currency && minorUnits(answer.total, draft.currency),
    category: category && isBuiltIn(category) ? category : null,
  });
};
