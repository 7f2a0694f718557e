import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  amountText,
  changeSentence,
  doubtText,
  joined,
  leftOutText,
  rangeName,
} from '@components/reportWords';
import { format } from '@config/format';
import { inPaidCurrency } from '@domain/money/total';
import { usualMonth } from '@domain/reports/pace';
import type { CostHistory } from '@domain/subjects/costs';
import { useCategories } from '@hooks/useCategories';

import { Headline } from '../Headline';
import { Facts } from './Facts';
import type { SubjectView } from './view';
import { rhythmFacts, spanName } from './words';

type CostHeadlineProps = { view: SubjectView; history: CostHistory };

/** How much a month, rising or falling, how often, and when last. What is seldom paid for leads with its total. */
export const CostHeadline = ({
  view: { span, conditions, subject, report },
  history: { spent, monthly, sinceFirst, previous, doubt, count, rhythm },
}: CostHeadlineProps): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const { ledger, viewer, counting } = report;
  const paid = inPaidCurrency(spent);
  const total = amountText(paid.amount, paid);
  const months = span.unit === 'month' ? null : monthly;
  const canLead = months && !subject.regular && !subject.projectId;
  const since = canLead && sinceFirst;
  const average =
    months &&
    count > 1 &&
    amountText(Math.round((since || months).average), { ...spent, ...months });
  const leadsByMonth = canLead && average && (since || months).isRegular;
  const aMonth = since
    ? t('subject.aMonthSince', { month: format.month(since.months[0]) })
    : t('subject.aMonth');
  const usual =
    span.unit === 'month'
      ? usualMonth(ledger, viewer, span.anchor, conditions)
      : null;
  const change =
    !since &&
    previous &&
    changeSentence(
      previous.change,
      { ...spent, ...previous },
      span.unit === 'pastYear'
        ? t('subject.yearBefore')
        : rangeName(previous.range),
    );

  return (
    <Headline
      caption={joined(
        spanName(span, viewer.today),
        spent.isShared && t(`insights.basis.${counting.basis}`),
      )}
      figure={leadsByMonth ? average : total}
      aside={leadsByMonth ? aMonth : leftOutText(paid)}
      lines={[
        months?.trend && t(`subject.trend.${months.trend.direction}`),
        leadsByMonth
          ? joined(
              t('insights.events.inAll', { amount: format.total(spent) }),
              change,
            )
          : change,
        !leadsByMonth && average && t('subject.onAverage', { amount: average }),
        !!usual &&
          t('insights.pace.usually', {
            usual: amountText(usual, { ...spent, ...monthly }),
          }),
        subject.exceptCategories &&
          t('subject.without', {
            categories: subject.exceptCategories
              .map(categories.label)
              .join(t('common.and')),
          }),
        doubt?.reason === 'noRate' &&
          !(previous && span.unit === 'month') &&
          (previous
            ? t('subject.noAverage', { period: rangeName(doubt.range) })
            : doubtText(doubt)),
      ]}>
      {!subject.regular && (
        <Facts
          facts={[
            {
              label: t('subject.facts.often'),
              value:
                count > 0 &&
                t('subject.times', { count, number: format.number(count) }),
            },
            ...rhythmFacts(rhythm),
          ]}
        />
      )}
    </Headline>
  );
};
