import { t } from 'i18next';

import {
  changeSentence,
  countedName,
  joined,
  leftOutText,
  rangeName,
} from '@components/reportWords';
import { format } from '@config/format';
import { hasMoney, inPaidCurrency } from '@domain/money/total';
import type { CostSummary } from '@domain/reports/costs';
import type { Report } from '@hooks/useReport';

type SpendingHeadline = {
  caption: string;
  figure: string;
  aside: string;
  change: string;
  ahead: string;
};

/** The words with which every report of spending begins. */
export const spendingHeadline = (
  { period, viewer, counting }: Report,
  { spent, previous, ahead }: CostSummary,
): SpendingHeadline => ({
  caption: joined(
    countedName(period, viewer.today),
    spent.isShared && t(`insights.basis.${counting.basis}`),
  ),
  figure: format.total({ ...inPaidCurrency(spent), leftOut: [] }),
  aside: leftOutText(inPaidCurrency(spent)),
  change: previous
    ? changeSentence(
        previous.change,
        { ...spent, ...previous },
        rangeName(previous.range),
      )
    : '',
  ahead: hasMoney(ahead)
    ? t('insights.costs.ahead', { amount: format.total(ahead) })
    : '',
});
