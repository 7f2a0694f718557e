import i18next from 'i18next';

import { format } from '@config/format';
import { hasMoney, inPaidCurrency, type Total } from '@domain/money/total';

/** A total for the right of a row, with a line for each further currency so that the title keeps its room. */
export const totalValue = (
  total: Total | undefined,
): { value?: string; valueNote?: string } => {
  if (!total || !hasMoney(total)) {
    return {};
  }
  const { leftOut, ...first } = inPaidCurrency(total);
  const and = i18next.t('common.and').trimStart();
  return {
    value: format.total({ ...first, leftOut: [] }),
    valueNote: leftOut
      .map(({ amount, currency }) => `${and}${format.money(amount, currency)}`)
      .join('\n'),
  };
};
