import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  amountText,
  countText,
  joined,
  measureText,
  starsText,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import { type MeasureSum, sumWithin } from '@domain/reports/dimensions';
import type { EventRecord } from '@domain/subjects/events';

import { Headline } from '../Headline';
import { Facts } from './Facts';
import type { View } from './view';
import { rhythmFacts, spanName } from './words';

type EventLeadProps = { view: View; record: EventRecord; sums: MeasureSum[] };

/** How many, how often, how well liked and when last. A numeric detail leads with its sum. */
export const EventLead = ({
  view: { span, subject, report },
  record,
  sums,
}: EventLeadProps): ReactNode => {
  const { t } = useTranslation();
  const { count, days, rating, total, typical, monthly, liking } = record;
  const events = countText(subject.eventKind ?? 'events', count);
  const [first, ...others] = sums.map(sum => sumWithin(sum, record.range));
  const direction = monthly?.trend?.direction;
  const often =
    monthly &&
    count > 2 &&
    (monthly.average >= 1 || monthly.months.length < 12
      ? t('subject.often.month', { number: format.number(monthly.average, 1) })
      : t('subject.often.year', {
          number: format.number(monthly.average * 12, 1),
        }));
  const change =
    (direction === 'rising' || direction === 'falling') &&
    t(`subject.often.${direction}`);

  return (
    <Headline
      caption={joined(
        spanName(span, report.viewer.today),
        total.isShared && t(`insights.basis.${report.counting.basis}`),
      )}
      figure={first ? measureText(first) : events}
      aside={others
        .map(other => t('insights.and', { amount: measureText(other) }))
        .join(' ')}
      lines={[
        first
          ? t('subject.measure.each', {
              events: countText('events', first.ids.length),
              average: measureText({
                ...first,
                value: first.value / first.ids.length,
              }),
            })
          : joined(often, change),
        !first && liking && t(`subject.liking.${liking.direction}`),
      ]}>
      <Facts
        facts={[
          ...rhythmFacts(record.recency),
          {
            label: t('subject.facts.rating'),
            value: rating !== null && starsText(rating),
          },
          {
            label: t('subject.facts.days'),
            value: days > count && countText('days', days),
          },
          {
            label: t('subject.facts.typical'),
            value: count > 1 && typical !== null && amountText(typical, total),
          },
          { label: t('subject.facts.cost'), value: totalText(total) },
        ]}
      />
    </Headline>
  );
};
